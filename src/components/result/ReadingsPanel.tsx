import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '../../core/math';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing } from '../../theme';
import type { LabeledValue } from '../../types/result';
import { useToneColors } from '../ui/ToneContext';
import { Typography } from '../ui/Typography';

/** Shorter values and labels allow more columns. */
function chooseColumnCount(readings: readonly LabeledValue[]): number {
  const valueLength = Math.max(...readings.map(({ value }) => value.length));
  const wordLength = Math.max(
    ...readings.flatMap(({ label }) =>
      label.split(' ').map(word => word.length),
    ),
  );
  if (valueLength > 15) {
    return 1;
  }
  return readings.length % 3 === 0 && valueLength <= 8 && wordLength <= 10
    ? 3
    : 2;
}

/** The inset panel of secondary values on a result card. */
export function ReadingsPanel({
  readings,
}: {
  readings: readonly LabeledValue[];
}): ReactElement {
  const { surface, border: borderColor } = useToneColors();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.panel, { backgroundColor: surface, borderColor }]}>
      {splitIntoChunks(
        readings,
        hasLargeText ? 1 : chooseColumnCount(readings),
      ).map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex > 0 && styles.laterRow, { borderColor }]}
        >
          {row.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              style={[
                styles.reading,
                index > 0 && styles.laterReading,
                { borderColor },
              ]}
            >
              <Typography variant="caption" color="secondary" align="center">
                {label}
              </Typography>
              <Typography variant="heading" align="center">
                {value}
              </Typography>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.md, borderWidth: 1 },
  row: { flexDirection: 'row', paddingVertical: 10 },
  laterRow: { borderTopWidth: 1 },
  reading: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  laterReading: { borderLeftWidth: 1 },
});
