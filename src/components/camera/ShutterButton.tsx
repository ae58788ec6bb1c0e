import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { Touchable } from '../ui/Touchable';

interface ShutterButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ShutterButton({
  label,
  onPress,
  isDisabled,
  isBusy,
}: ShutterButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={colors.espresso} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.gold,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
