import { createLoop, type Track } from '../keyframes';
import {
  fillEllipse,
  fillPath,
  GRID_SIZE,
  pairShapes,
  type Part,
  type Shape,
} from './character';
import { PALETTE } from './palette';

const CENTER_X = GRID_SIZE / 2;

/** One blink, and later a double blink. */
export const BLINK_TRACK: Track = {
  periodS: 5.3,
  keyframes: [
    [0, 1],
    [0.26, 1],
    [0.28, 0.1],
    [0.31, 1],
    [0.78, 1],
    [0.8, 0.1],
    [0.83, 1],
    [0.85, 0.1],
    [0.88, 1],
    [1, 1],
  ],
};

interface EyeGeometry {
  y: number;
  /** From the midline to the centre of each eye. */
  offset: number;
  radius: number;
}

/** Both highlights come from one side, so the eyes are not mirror images. */
function drawPupils({ y, offset, radius }: EyeGeometry): Shape[] {
  return [CENTER_X - offset, CENTER_X + offset].flatMap(x => [
    fillEllipse([x, y], [radius, 1.12 * radius], PALETTE.ink),
    fillEllipse(
      [x + 0.3 * radius, y - 0.4 * radius],
      [0.4 * radius],
      PALETTE.white,
    ),
    fillEllipse(
      [x - 0.36 * radius, y + 0.45 * radius],
      [0.17 * radius],
      PALETTE.white,
    ),
  ]);
}

export function createBlinkingEyes(geometry: EyeGeometry): Part {
  return {
    pivot: [CENTER_X, geometry.y + 0.2 * geometry.radius],
    motion: { scaleY: BLINK_TRACK },
    shapes: drawPupils(geometry),
  };
}

/** Eyes with whites, whose pupils look to each side. */
export function createGlancingEyes(geometry: EyeGeometry): Part {
  const { y, offset, radius } = geometry;
  const glance = 0.24 * radius;
  return {
    pivot: [CENTER_X, y],
    motion: { scaleY: BLINK_TRACK },
    shapes: pairShapes(
      fillEllipse([CENTER_X - offset, y], [radius], PALETTE.white),
    ),
    parts: [
      {
        motion: {
          x: createLoop(
            6.4,
            [0, 0, 0, -1, -1, 1, 1, 0].map(side => side * glance),
          ),
        },
        shapes: drawPupils({ y, offset, radius: 0.66 * radius }),
      },
    ],
  };
}

export function drawCheeks(
  y: number,
  offset: number,
  color: string = PALETTE.blush,
): Shape[] {
  return pairShapes(fillEllipse([CENTER_X - offset, y], [9, 6], color));
}

/** An open smile with a tongue, hinged at its upper lip. */
export function createLaughingMouth(y: number, halfWidth: number): Part {
  const scalePoints = (...values: number[]): string =>
    values.map(value => (value * halfWidth).toFixed(2)).join(' ');
  return {
    pivot: [CENTER_X, y],
    motion: { scaleY: createLoop(2.2, [1, 0.55, 1.1, 0.7, 1.1]) },
    shapes: [
      fillPath(
        `M${CENTER_X - halfWidth} ${y}q${scalePoints(1, 0.25, 2, 0)}c${scalePoints(0, 1.55, -2, 1.55, -2, 0)}z`,
        PALETTE.mouth,
      ),
      fillPath(
        `M${CENTER_X - 0.62 * halfWidth} ${y + 0.95 * halfWidth}q${scalePoints(0.62, -0.66, 1.24, 0)}q${scalePoints(-0.62, 0.46, -1.24, 0)}z`,
        PALETTE.red,
      ),
    ],
  };
}
