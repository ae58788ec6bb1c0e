import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createIndexes } from '../../core/math';
import { radii } from '../../theme';
import { useToneColors } from './ToneContext';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({
  stepIndex,
  stepCount,
}: StepProgressProps): ReactElement {
  const { accent, border } = useToneColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {createIndexes(stepCount).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? accent : border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 4, borderRadius: radii.round },
});
