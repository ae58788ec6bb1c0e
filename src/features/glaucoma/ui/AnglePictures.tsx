import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import { convertToRadians } from '../../../core/angles';
import { colors } from '../../../theme';
import { ANGLE_PALETTE } from './anglePalette';

const SIZE = { width: 80, height: 56 };
const CORNEA_WIDTH = 16;

/** The slit beam: the corneal section, the dark chamber, and the beam on the iris. */
export const VanHerickPicture = memoizeByValue(
  function VanHerickPictureContent({
    depthToThicknessRatio,
  }: {
    depthToThicknessRatio: number;
  }): ReactElement {
    const gapWidth = CORNEA_WIDTH * depthToThicknessRatio;
    const corneaX = 28 - gapWidth / 2;
    const createBand = (x: number, width: number): string =>
      `M${x + 4} 5q-8 23 0 46h${width}q-8-23 0-46z`;
    return (
      <Illustration label="Slit beam on the cornea and the iris" {...SIZE}>
        <Rect {...SIZE} rx={8} fill={ANGLE_PALETTE.darkRoom} />
        <Path
          d={createBand(corneaX, CORNEA_WIDTH)}
          fill={ANGLE_PALETTE.corneaBeam}
        />
        <Path
          d={createBand(corneaX + CORNEA_WIDTH + gapWidth, 7)}
          fill={ANGLE_PALETTE.irisBeam}
        />
      </Illustration>
    );
  },
);

const APEX = { x: 15, y: 45 };
const CORNEA_SLOPE_DEG = 42;

/** A section through the angle. The cornea is fixed, and the iris closes towards it. */
export const ShafferPicture = memoizeByValue(function ShafferPictureContent({
  angleDeg,
}: {
  angleDeg: number;
}): ReactElement {
  const formatPoint = (radius: number, slopeDeg: number): string => {
    const slopeRad = convertToRadians(slopeDeg);
    return `${APEX.x + radius * Math.cos(slopeRad)} ${APEX.y - radius * Math.sin(slopeRad)}`;
  };
  const irisSlopeDeg = CORNEA_SLOPE_DEG - angleDeg;
  const corneaEnd = formatPoint(50, CORNEA_SLOPE_DEG);
  const irisBend = formatPoint(34, irisSlopeDeg);
  const irisEndY = APEX.y - 38 * Math.sin(convertToRadians(irisSlopeDeg));
  return (
    <Illustration
      label="Section through the angle between the cornea and the iris"
      {...SIZE}
    >
      <Rect {...SIZE} rx={8} fill={ANGLE_PALETTE.aqueous} />
      <Path
        d={`M${APEX.x} ${APEX.y}L${corneaEnd}q8-6 22-6v-4q-16 0-25 5L9 41z`}
        fill={ANGLE_PALETTE.cornea}
      />
      <Path
        d={`M${APEX.x} ${APEX.y}l6-5.4l-6-5L4 45v7h6z`}
        fill={ANGLE_PALETTE.sclera}
      />
      <Path
        d={`M${APEX.x} ${APEX.y}L${irisBend}Q56 ${irisEndY - 1} 72 ${(irisEndY + APEX.y) / 2}v5Q56 ${irisEndY + 6} ${irisBend.split(' ')[0]} ${irisEndY + 9}L17 51l-6 0z`}
        fill={ANGLE_PALETTE.iris}
      />
      {angleDeg > 0 && (
        <Path
          d={`M${APEX.x} ${APEX.y}L${formatPoint(32, CORNEA_SLOPE_DEG)}A32 32 0 0 1 ${formatPoint(32, irisSlopeDeg)}z`}
          fill={colors.gold}
        />
      )}
    </Illustration>
  );
});
