import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { LabeledValue } from '../../types/result';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';

export function InputList({
  inputs,
}: {
  inputs: readonly LabeledValue[];
}): ReactElement | null {
  if (inputs.length === 0) {
    return null;
  }
  return (
    <Section title="Inputs">
      <RowGroup>
        {inputs.map(({ label, value }, index) => (
          <View key={index} accessible style={styles.row}>
            <Typography color="secondary" style={styles.text}>
              {label}
            </Typography>
            <Typography variant="bodyStrong" style={styles.text}>
              {value}
            </Typography>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  text: { flexShrink: 1 },
});
