import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Optotype } from '../../core/optotypes/optotype';
import { colors, radii, spacing } from '../../theme';
import { Typography } from '../ui/Typography';

/** The answers in reading order, as the patient sees them, which a mirror does not change. */
export function AnswerKey({
  optotypes,
}: {
  optotypes: readonly Optotype[];
}): ReactElement {
  return (
    <View testID="answer-key" accessible style={styles.key}>
      <Typography variant="label" color="heading" align="center">
        {optotypes.map(optotype => optotype.name).join(' · ')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
});
