import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  type BarAction,
} from '../../../components/stimulus/ActionBar';
import { RoundButton } from '../../../components/ui/RoundButton';
import { maxWidths, spacing } from '../../../theme';

interface ViewerToolbarProps {
  actions: readonly BarAction[];
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: number) => void;
}

export function ViewerToolbar({
  actions,
  hasPrevious,
  hasNext,
  onStep,
}: ViewerToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <RoundButton
        icon="arrow-back"
        label="Previous topic"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.actions}>
        <ActionBar actions={actions} />
      </View>
      <RoundButton
        icon="arrow-forward"
        label="Next topic"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: maxWidths.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  actions: { flex: 1 },
});
