import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { colors, fonts } from '../../theme';

/** Text inside an Svg, in the app's font, centred on `x` with its baseline at `y`. */
export function DiagramText(props: TextProps): ReactElement {
  return (
    <Text
      fontFamily={fonts.semiBold}
      fontSize={12}
      fill={colors.heading}
      textAnchor="middle"
      {...props}
    />
  );
}
