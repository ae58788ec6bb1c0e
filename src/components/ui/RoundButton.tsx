import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from './Icon';
import { memoizePressable } from './memoizePressable';
import { useToneColors } from './ToneContext';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  iconColor?: string;
  isDisabled?: boolean;
}

export const RoundButton = memoizePressable(function RoundButtonContent({
  icon,
  label,
  onPress,
  iconColor,
  isDisabled,
}: RoundButtonProps): ReactElement {
  const { text, border, surface } = useToneColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { borderColor: border, backgroundColor: surface }]}
    >
      <Icon source={icon} size={20} color={iconColor ?? text} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
