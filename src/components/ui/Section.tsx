import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography
          variant="bodyStrong"
          color="heading"
          role="heading"
          style={styles.title}
        >
          {title}
        </Typography>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, paddingLeft: 2 },
  // The touch target overhangs the header, so that sections with and without an action align.
  action: { marginVertical: -12 },
});
