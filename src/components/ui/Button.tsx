import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from './Icon';
import { memoizePressable } from './memoizePressable';
import { useToneColors } from './ToneContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizePressable(function ButtonContent({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const tone = useToneColors();
  const { backgroundColor, color } = {
    primary: { backgroundColor: tone.accent, color: tone.onAccent },
    secondary: { backgroundColor: tone.well, color: tone.accent },
    destructive: { backgroundColor: colors.error, color: colors.page },
    text: { backgroundColor: 'transparent', color: tone.accent },
  }[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isText && styles.textButton,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon source={icon} size={19} color={color} />
      )}
      <Typography
        variant={isText ? 'label' : 'heading'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Typography>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
