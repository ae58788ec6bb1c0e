import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import type { Eye } from '../../../types/records';
import {
  ZONE_NUMERALS,
  type RopStage,
  type RopZone,
  type VesselState,
} from '../core/rop';
import { PALETTE } from './palette';
import { createZonePaths } from './zoneDrawing';

const SIZE = 64;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };

export const ZonePicture = memoizeByValue(function ZonePictureContent({
  eye,
  zone,
}: {
  eye: Eye;
  zone: RopZone;
}): ReactElement {
  return (
    <Illustration
      label={`Zone ${ZONE_NUMERALS[zone]} of a ${eye} eye`}
      width={SIZE}
      height={SIZE}
      maxWidth={SIZE}
    >
      {createZonePaths(eye, zone, CENTER, 31).map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Illustration>
  );
});

const VESSELS: Record<
  VesselState,
  { label: string; path: string; strokeWidth: number }
> = {
  none: {
    label: 'Fine, straight vessels',
    path: 'M3 -3Q8 -16 20 -19',
    strokeWidth: 1.1,
  },
  prePlus: {
    label: 'Slightly tortuous vessels',
    path: 'M3 -3q0 -7 5 -8t5 -5t7 -3',
    strokeWidth: 1.7,
  },
  plus: {
    label: 'Dilated, tortuous vessels',
    path: 'M3 -3c-4 -9 9 -2 6 -9s2 -5 5 -3s6 1 5 -5',
    strokeWidth: 2.6,
  },
};

export const VesselPicture = memoizeByValue(function VesselPictureContent({
  vesselState,
}: {
  vesselState: VesselState;
}): ReactElement {
  const { label, path, strokeWidth } = VESSELS[vesselState];
  return (
    <Illustration label={label} width={SIZE} height={SIZE} maxWidth={52}>
      <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
        <Circle r={31} fill={PALETTE.retina} stroke={PALETTE.zoneOutline} />
        {['1 1', '1 -1', '-1 1', '-1 -1'].map(scale => (
          <Path
            key={scale}
            d={path}
            transform={`scale(${scale})`}
            fill="none"
            stroke={PALETTE.vessel}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
        <Circle r={5} fill={PALETTE.disc} stroke={PALETTE.fovea} />
      </G>
    </Illustration>
  );
});

/** The retina in section, above the wall of the eye. */
const STAGE_PATHS: Record<RopStage, string> = {
  1: 'M2 25H46M24 22.5V25',
  2: 'M2 25H17C19 13 29 13 31 25H46',
  3: 'M2 25H17C19 13 29 13 31 25H46M21 17l-4 -7M24 16V6M27 17l4 -7',
  4: 'M2 25H12C18 25 20 8 29 8S38 25 46 25',
  5: 'M2 4C14 4 22 12 24 26C26 12 34 4 46 4',
};

export const StagePicture = memoizeByValue(function StagePictureContent({
  stage,
}: {
  stage: RopStage;
}): ReactElement {
  return (
    <Illustration
      label={`Stage ${stage} in section`}
      width={48}
      height={34}
      maxWidth={48}
    >
      <Path
        d="M2 30H46"
        stroke={PALETTE.zoneOutline}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={STAGE_PATHS[stage]}
        fill="none"
        stroke={PALETTE.vessel}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Illustration>
  );
});
