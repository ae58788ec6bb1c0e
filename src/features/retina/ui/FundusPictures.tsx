import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import { createIndexes } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { DrusenSize } from '../core/amd';
import { FUNDUS_PALETTE } from './fundusPalette';

export type RetinopathyFinding =
  'none' | 'microaneurysms' | 'beyondMicroaneurysms' | 'proliferative';
export type LateSigns = 'none' | 'atrophy' | 'neovascular' | 'both';

type Spot = readonly [x: number, y: number];

const SIZE = { width: 80, height: 80, maxWidth: 64 };

function createDots(spots: readonly Spot[], radius: number): string {
  return spots.map(([x, y]) => createEllipsePath(x, y, radius)).join('');
}

// prettier-ignore
const SPOTS = {
  microaneurysms: [[20, 36], [25, 49], [39, 29], [16, 45], [41, 50], [28, 29]],
  hemorrhages: [[13, 30], [34, 55], [45, 11], [68, 47], [40, 69], [29, 12]],
  exudates: [[22, 41], [24, 44], [21, 45], [43, 36], [45, 39], [42, 40]],
  drusen: [[27, 28], [47, 22], [58, 39], [49, 56], [29, 54], [19, 41], [42, 38]],
  pigment: [[36, 27], [39, 29], [52, 46], [50, 49], [54, 49], [30, 44], [33, 46], [40, 57]],
} as const satisfies Record<string, readonly Spot[]>;

const VESSEL_PATH =
  'M57 40C56 20 38 14 14 22M57 40C56 60 38 66 14 58M57 40C60 28 65 23 70 20M57 40C60 52 65 57 70 60M46 21Q38 24 34 30M46 59Q42 56 40 54';
const NEW_VESSEL_PATH =
  'M57 40c-9-3-8-11-3-9s3 9 3 9c0-12 9-13 8-7s-8 7-8 7c12-4 14 4 8 4s-8-4-8-4c6 9-1 13-3 8s3-8 3-8';

/** The fundus as it is seen upright: the disc is nasal, so a right eye has it on the right. */
export const FundusPicture = memoizeByValue(function FundusPictureContent({
  finding,
  eye,
}: {
  finding: RetinopathyFinding;
  eye: Eye;
}): ReactElement {
  const hasOtherLesions =
    finding === 'beyondMicroaneurysms' || finding === 'proliferative';
  return (
    <Illustration label={`Fundus of a ${eye} eye`} {...SIZE}>
      <G transform={eye === 'left' ? 'matrix(-1 0 0 1 80 0)' : undefined}>
        <Circle cx={40} cy={40} r={39} fill={FUNDUS_PALETTE.retina} />
        <Circle cx={32} cy={41} r={9} fill={FUNDUS_PALETTE.macula} />
        <Circle cx={32} cy={41} r={3} fill={FUNDUS_PALETTE.fovea} />
        <Circle cx={57} cy={40} r={6.5} fill={FUNDUS_PALETTE.disc} />
        <Path
          d={VESSEL_PATH}
          fill="none"
          stroke={FUNDUS_PALETTE.vessel}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
        {finding !== 'none' && (
          <Path
            d={createDots(SPOTS.microaneurysms, 1.1)}
            fill={FUNDUS_PALETTE.blood}
          />
        )}
        {hasOtherLesions && (
          <>
            <Path
              d={createDots(SPOTS.hemorrhages, 2.8)}
              fill={FUNDUS_PALETTE.blood}
            />
            <Path
              d={createDots(SPOTS.exudates, 1.3)}
              fill={FUNDUS_PALETTE.deposit}
            />
          </>
        )}
        {finding === 'proliferative' && (
          <>
            <Path
              d={NEW_VESSEL_PATH}
              fill="none"
              stroke={FUNDUS_PALETTE.blood}
              strokeWidth={0.9}
            />
            <Path d="M19 58h28a14 12 0 0 1-28 0" fill={FUNDUS_PALETTE.blood} />
          </>
        )}
      </G>
    </Illustration>
  );
});

const QUADRANT_PATHS = [
  'M13 11V1a10 10 0 0 1 10 10z',
  'M13 13h10a10 10 0 0 1-10 10z',
  'M11 13v10A10 10 0 0 1 1 13z',
  'M11 11H1A10 10 0 0 1 11 1z',
];

/** Shows how many quadrants are affected, not which. */
export const QuadrantPicture = memoizeByValue(function QuadrantPictureContent({
  quadrantCount,
}: {
  quadrantCount: number;
}): ReactElement {
  return (
    <Illustration
      label={`${quadrantCount} of 4 quadrants`}
      width={24}
      height={24}
      maxWidth={26}
    >
      {createIndexes(QUADRANT_PATHS.length).map(index => (
        <Path
          key={index}
          d={QUADRANT_PATHS[index]}
          fill={
            index < quadrantCount ? FUNDUS_PALETTE.vessel : colors.inputBorder
          }
        />
      ))}
    </Illustration>
  );
});

const DRUSEN_RADII: Record<DrusenSize, number> = {
  none: 0,
  small: 1.4,
  medium: 3,
  large: 5.5,
};

interface MaculaPictureProps {
  drusen?: DrusenSize;
  hasPigment?: boolean;
  lateSigns?: LateSigns;
}

/** The macula alone, enlarged. It has no disc, so it serves either eye. */
export const MaculaPicture = memoizeByValue(function MaculaPictureContent({
  drusen = 'none',
  hasPigment,
  lateSigns = 'none',
}: MaculaPictureProps): ReactElement {
  return (
    <Illustration label="Macula" {...SIZE}>
      <Circle cx={40} cy={40} r={39} fill={FUNDUS_PALETTE.retina} />
      <Circle cx={40} cy={40} r={22} fill={FUNDUS_PALETTE.macula} />
      <Circle cx={40} cy={40} r={7} fill={FUNDUS_PALETTE.fovea} />
      {drusen !== 'none' && (
        <Path
          d={createDots(SPOTS.drusen, DRUSEN_RADII[drusen])}
          fill={FUNDUS_PALETTE.deposit}
        />
      )}
      {hasPigment && (
        <Path
          d={createDots(SPOTS.pigment, 2.2)}
          fill={FUNDUS_PALETTE.pigment}
        />
      )}
      {(lateSigns === 'atrophy' || lateSigns === 'both') && (
        <Path
          d="M20 38c-4-10 4-17 11-15c5-7 17-5 18 3c7 3 5 13-1 15c0 9-10 13-15 8c-8 3-15-4-13-11z"
          fill={FUNDUS_PALETTE.atrophy}
          stroke={FUNDUS_PALETTE.fovea}
        />
      )}
      {(lateSigns === 'neovascular' || lateSigns === 'both') && (
        <>
          <Path
            d="M31 47c0-14 22-20 30-7s-3 26-16 24s-14-9-14-17z"
            fill={FUNDUS_PALETTE.blood}
          />
          <Circle cx={45} cy={45} r={10} fill={FUNDUS_PALETTE.membrane} />
        </>
      )}
    </Illustration>
  );
});
