import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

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
  // The dark outline keeps the gold visible on skin.
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={path} stroke={colors.scrim} strokeWidth={5} />
      <Path d={path} stroke={colors.gold} strokeWidth={3} />
    </G>
  );
}
