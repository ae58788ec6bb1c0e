import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from './Icon';
import { IconWell } from './IconWell';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  icon: IconSource;
  title: string;
  subtitle?: string;
  onPress?: () => void;
  /** Replaces the chevron. It lies outside the row's touch target, so it may be a button. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  title,
  subtitle,
  onPress,
  accessory,
  isDestructive,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconWell icon={icon} isDestructive={isDestructive} />
      <View style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'text'}
        >
          {title}
        </Typography>
        {subtitle && (
          <Typography variant="caption" color="secondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {onPress && !accessory && (
        <Icon source="chevron-forward" size={18} color={colors.accentSoft} />
      )}
    </>
  );
  const contentStyle = [
    styles.content,
    !accessory && styles.contentWithoutAccessory,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={subtitle}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: spacing.md,
    paddingVertical: 12,
  },
  contentWithoutAccessory: { paddingRight: spacing.md },
  text: { flex: 1, gap: 1 },
  accessory: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
