import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/ui/Column';
import { StepProgress } from '../../components/ui/StepProgress';
import { spacing } from '../../theme';

export function OnboardingProgress({
  stepIndex,
}: {
  stepIndex: number;
}): ReactElement {
  return (
    <Column width="form" style={styles.column}>
      <StepProgress stepIndex={stepIndex} stepCount={3} />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { paddingVertical: spacing.sm },
});
