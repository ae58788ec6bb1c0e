import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const APPEARANCES = {
  info: {
    icon: 'information-circle',
    color: colors.heading,
    backgroundColor: colors.well,
  },
  success: {
    icon: 'checkmark-circle',
    color: colors.success,
    backgroundColor: colors.successSurface,
  },
  warning: {
    icon: 'warning',
    color: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  error: {
    icon: 'alert-circle',
    color: colors.error,
    backgroundColor: colors.errorSurface,
  },
} as const;

interface BannerProps {
  kind: keyof typeof APPEARANCES;
  title?: string;
  message?: string;
}

export function Banner({ kind, title, message }: BannerProps): ReactElement {
  const { icon, color, backgroundColor } = APPEARANCES[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon source={icon} size={19} color={color} />
      <View style={styles.text}>
        {title && (
          <Typography variant="bodyStrong" style={{ color }}>
            {title}
          </Typography>
        )}
        {message && (
          <Typography variant="caption" style={{ color }}>
            {message}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 12,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1, justifyContent: 'center' },
});
