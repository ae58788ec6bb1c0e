import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { convertToDegrees } from '../../src/core/angles';
import type { GradientProps } from '../../src/services/Services';

export function PreviewGradient({
  colors,
  locations,
  start,
  end,
  style,
  children,
}: GradientProps): ReactElement {
  const angleDeg = convertToDegrees(
    Math.atan2(end.x - start.x, start.y - end.y),
  );
  const stops = colors.map((color, index) =>
    locations ? `${color} ${100 * (locations[index] ?? 1)}%` : color,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angleDeg}deg, ${stops.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
