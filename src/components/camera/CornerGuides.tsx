import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import type { PixelRect } from '../../types/photo';

const ARM_LENGTH = 26;
const RADIUS = 12;

/** Four gold corners around `rect`, for use inside an Svg. */
export function CornerGuides({
  rect: { x, y, width, height },
}: {
  rect: PixelRect;
}): ReactElement {
  const createCorner = (
    cornerX: number,
    cornerY: number,
    directionX: number,
    directionY: number,
  ): string =>
    `M${cornerX} ${cornerY + directionY * ARM_LENGTH}V${cornerY + directionY * RADIUS}` +
    `Q${cornerX} ${cornerY} ${cornerX + directionX * RADIUS} ${cornerY}H${cornerX + directionX * ARM_LENGTH}`;
  const path = [
    createCorner(x, y, 1, 1),
    createCorner(x + width, y, -1, 1),
    createCorner(x, y + height, 1, -1),
    createCorner(x + width, y + height, -1, -1),
  ].join('');
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.gold}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}
