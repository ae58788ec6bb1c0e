import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textStyles, type ToneColors } from '../../theme';
import { useToneColors } from './ToneContext';

type StatusColor = 'success' | 'warning' | 'error';

export type TextColor = keyof ToneColors | StatusColor;

export interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function useTextColor(color: TextColor): string {
  const palette = {
    success: colors.success,
    warning: colors.warning,
    error: colors.error,
    ...useToneColors(),
  };
  return palette[color];
}

/** All text outside stimuli. */
export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colorValue = useTextColor(color);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colorValue, textAlign: align },
        style,
      ]}
    />
  );
}
