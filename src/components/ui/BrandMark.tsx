import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SLOAN_PATHS } from '../../core/optotypes/sloan';
import { colors } from '../../theme';

/** A gold Landolt ring on espresso. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-2 -2 9 9" aria-hidden>
      <Defs>
        <LinearGradient id={`brand-${size}`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.espressoLight} />
          <Stop offset="1" stopColor={colors.espresso} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-2}
        y={-2}
        width={9}
        height={9}
        rx={2.4}
        fill={`url(#brand-${size})`}
      />
      <Path
        d={SLOAN_PATHS.C}
        transform="rotate(-45 2.5 2.5)"
        fill={colors.gold}
      />
    </Svg>
  );
}
