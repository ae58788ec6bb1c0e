import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconSource } from '../../types/icon';
import { memoizeByValue } from './memoizeByValue';
import { useToneColors } from './ToneContext';

interface IconProps {
  source: IconSource;
  size?: number;
  /** Defaults to the surface's accent. */
  color?: string;
}

/** Decorative: the control around it carries the label. */
export const Icon = memoizeByValue(function IconContent({
  source,
  size = 22,
  color,
}: IconProps): ReactElement {
  const { accent } = useToneColors();
  const iconColor = color ?? accent;
  if (typeof source === 'string') {
    return <Ionicons name={source} size={size} color={iconColor} aria-hidden />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {source.fillPath && (
        <Path d={source.fillPath} fill={iconColor} fillRule="evenodd" />
      )}
      {source.strokePath && (
        <Path
          d={source.strokePath}
          fill="none"
          stroke={iconColor}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
