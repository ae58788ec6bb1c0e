import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/ui/Pill';
import { RoundButton } from '../../../components/ui/RoundButton';
import { spacing } from '../../../theme';
import type { IconSource } from '../../../types/icon';
import { DIRECTIONS, type Direction } from '../core/direction';

const ARROW_ICONS: Record<Direction, IconSource> = {
  left: 'arrow-back',
  up: 'arrow-up',
  down: 'arrow-down',
  right: 'arrow-forward',
};

interface DirectionPadProps {
  /** Names an arrow for screen readers. */
  getLabel: (direction: Direction) => string;
  onPress: (direction: Direction) => void;
  extraAction: { label: string; onPress: () => void };
  isDisabled?: boolean;
}

export function DirectionPad({
  getLabel,
  onPress,
  extraAction,
  isDisabled,
}: DirectionPadProps): ReactElement {
  return (
    <View style={styles.row}>
      {DIRECTIONS.map(direction => (
        <RoundButton
          key={direction}
          icon={ARROW_ICONS[direction]}
          label={getLabel(direction)}
          isDisabled={isDisabled}
          onPress={() => onPress(direction)}
        />
      ))}
      <Pill
        label={extraAction.label}
        onPress={isDisabled ? undefined : extraAction.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
});
