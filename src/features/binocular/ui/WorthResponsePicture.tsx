import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import type { Point } from '../../../core/math';
import { createWorthDotsPath, type WorthResponse } from '../core/worth';
import { ILLUSTRATION_COLORS } from './illustrationColors';

const WIDTH = 100;
const HEIGHT = 76;
const CENTER: Point = { x: WIDTH / 2, y: HEIGHT / 2 };
const SINGLE_PATTERN_SIZE = 52;
const DOUBLE_PATTERN_SIZE = 30;
/** How far each of two separated images lies from the centre. */
const SEPARATION: Point = { x: 20, y: 19 };

type ColorPaths = Partial<Record<'red' | 'green' | 'white', string>>;

function createRedPath(center: Point, size: number): string {
  return createWorthDotsPath(['up', 'down'], center, size);
}

function createGreenPath(center: Point, size: number): string {
  return createWorthDotsPath(['left', 'right', 'down'], center, size);
}

function createSeparatedPaths({ x, y }: Point): ColorPaths {
  const getCenter = (sign: number): Point => ({
    x: CENTER.x + sign * x * SEPARATION.x,
    y: CENTER.y + sign * y * SEPARATION.y,
  });
  return {
    red: createRedPath(getCenter(1), DOUBLE_PATTERN_SIZE),
    green: createGreenPath(getCenter(-1), DOUBLE_PATTERN_SIZE),
  };
}

function createResponsePaths(response: WorthResponse): ColorPaths {
  switch (response.kind) {
    case 'fusion':
      return {
        red: createWorthDotsPath(['up'], CENTER, SINGLE_PATTERN_SIZE),
        green: createWorthDotsPath(
          ['left', 'right'],
          CENTER,
          SINGLE_PATTERN_SIZE,
        ),
        white: createWorthDotsPath(['down'], CENTER, SINGLE_PATTERN_SIZE),
      };
    case 'redOnly':
      return { red: createRedPath(CENTER, SINGLE_PATTERN_SIZE) };
    case 'greenOnly':
      return { green: createGreenPath(CENTER, SINGLE_PATTERN_SIZE) };
    case 'alternating':
      return createSeparatedPaths({ x: -1.3, y: 0 });
    case 'diplopia':
      return createSeparatedPaths(response.redOffset);
  }
}

interface WorthResponsePictureProps {
  response: WorthResponse;
  maxWidth?: number;
}

/** What the patient reports, drawn as the patient sees it. */
export function WorthResponsePicture({
  response,
  maxWidth,
}: WorthResponsePictureProps): ReactElement {
  const paths = createResponsePaths(response);
  return (
    <Illustration
      label={`Patient sees ${response.label}`}
      width={WIDTH}
      height={HEIGHT}
      maxWidth={maxWidth}
    >
      <Rect
        width={WIDTH}
        height={HEIGHT}
        rx={8}
        fill={ILLUSTRATION_COLORS.screen}
      />
      {(['red', 'green', 'white'] as const).map(
        color =>
          paths[color] && (
            <Path
              key={color}
              d={paths[color]}
              fill={ILLUSTRATION_COLORS[color]}
            />
          ),
      )}
      {response.kind === 'alternating' && (
        <Path
          d="M38 33h14l-4-4M52 43H38l4 4"
          fill="none"
          stroke={ILLUSTRATION_COLORS.white}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Illustration>
  );
}
