import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { IconWell } from '../ui/IconWell';
import { Typography } from '../ui/Typography';

export interface PendingResult {
  title: string;
  message: string;
  isError: boolean;
}

/** Takes the place of the result card, and says what it is waiting for. */
export function PendingResultCard({
  title,
  message,
  isError,
}: PendingResult): ReactElement {
  return (
    <Card style={styles.card}>
      <IconWell
        icon={isError ? 'alert-circle-outline' : 'create-outline'}
        isDestructive={isError}
      />
      <View testID="pending-result" accessible style={styles.text}>
        <Typography variant="bodyStrong" color="heading">
          {title}
        </Typography>
        <Typography variant="caption" color="secondary">
          {message}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 20,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xs / 2 },
});
