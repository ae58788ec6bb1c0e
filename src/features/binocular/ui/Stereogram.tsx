import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getFellowEye } from '../../../core/eye';
import type { Size } from '../../../core/math';
import type { GlassesProfile } from '../../../types/records';
import { mixTargetColors } from '../core/glassesColors';
import type { StereogramSpec } from '../core/stereogram';
import { createStereogramPaths } from '../core/stereogramPaths';

interface StereogramProps extends StereogramSpec, Size {
  pixelRatio: number;
  glasses: GlassesProfile;
}

/** Fills the field from its origin, which layout puts on a whole pixel, so that no dot edge is anti-aliased. */
export const Stereogram = memo(function StereogramSvg({
  width,
  height,
  pixelRatio,
  glasses,
  rowCount,
  dotSizePx,
  disparityPx,
  discPosition,
  seed,
}: StereogramProps): ReactElement {
  const paths = useMemo(
    () =>
      createStereogramPaths({
        rowCount,
        dotSizePx,
        disparityPx,
        discPosition,
        seed,
      }),
    [rowCount, dotSizePx, disparityPx, discPosition, seed],
  );
  const calculateMarginDp = (fieldSideDp: number): number =>
    Math.round((fieldSideDp * pixelRatio - rowCount * dotSizePx) / 2) /
    pixelRatio;
  const lineProps = {
    fill: 'none',
    strokeWidth: dotSizePx,
    transform: `translate(${calculateMarginDp(width)} ${calculateMarginDp(height)}) scale(${1 / pixelRatio})`,
  };
  return (
    <Svg width={width} height={height}>
      <Path
        {...lineProps}
        d={paths[glasses.redLensEye]}
        stroke={glasses.redHex}
      />
      <Path
        {...lineProps}
        d={paths[getFellowEye(glasses.redLensEye)]}
        stroke={glasses.greenHex}
      />
      <Path {...lineProps} d={paths.both} stroke={mixTargetColors(glasses)} />
    </Svg>
  );
});
