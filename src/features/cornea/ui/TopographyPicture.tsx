import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import { createEllipsePath } from '../../../core/shapePath';
import type { Topography } from '../core/ectasiaRiskScore';
import { PALETTE } from './palette';

const CONTOUR_COLORS = [
  PALETTE.steepCornea,
  PALETTE.steeperCornea,
  PALETTE.steepestCornea,
];

/** One half of a bowtie, from the centre of the map. A positive `length` points down. */
function createLobePath(length: number): string {
  const halfWidth = Math.abs(length);
  return `M0 0C${halfWidth} ${1.3 * length} ${-halfWidth} ${1.3 * length} 0 0Z`;
}

/** Contours of increasing steepness. */
const CONTOURS: Record<Topography, readonly string[]> = {
  normal: [
    createLobePath(22) + createLobePath(-22),
    createLobePath(14) + createLobePath(-14),
  ],
  asymmetricBowtie: [
    createLobePath(24) + createLobePath(-14),
    createLobePath(18),
  ],
  inferiorSteepening: [
    createEllipsePath(0, 11, 17, 11),
    createEllipsePath(0, 13, 10, 6),
  ],
  abnormal: [
    createEllipsePath(0, 7, 19, 17),
    createEllipsePath(0, 9, 14, 12),
    createEllipsePath(0, 10, 9, 8),
  ],
};

/** A schematic axial curvature map. */
export const TopographyPicture = memoizeByValue(
  function TopographyPictureContent({
    topography,
  }: {
    topography: Topography;
  }): ReactElement {
    return (
      <Illustration
        label="Schematic curvature map"
        width={54}
        height={54}
        maxWidth={54}
      >
        <G transform="translate(27 27)">
          <Circle r={26} fill={PALETTE.flatCornea} />
          {CONTOURS[topography].map((path, index) => (
            <Path key={index} d={path} fill={CONTOUR_COLORS[index]} />
          ))}
        </G>
      </Illustration>
    );
  },
);
