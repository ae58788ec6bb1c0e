import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconWell } from '../../components/ui/IconWell';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { formatHeadline, formatTimestamp } from '../../core/resultText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { findTool, useTools } from '../../hooks/useTools';
import { colors, radii, spacing } from '../../theme';
import type { SavedResultListItem } from '../../types/records';

export const SavedResultRow = memo(function SavedResultRowContent({
  item,
}: {
  item: SavedResultListItem;
}): ReactElement {
  const navigation = useRootNavigation();
  const tool = findTool(useTools(), item.toolId);
  const { outputs } = item;
  const details = `${tool?.title ?? item.toolId} · ${formatTimestamp(item.createdAt)}`;
  const headline = outputs
    ? `${outputs.title}: ${formatHeadline(outputs)}`
    : 'Unreadable result';
  return (
    <Touchable
      aria-label={item.label}
      accessibilityHint={`${headline}. ${details}`}
      onPress={() => navigation.navigate('SavedResult', { resultId: item.id })}
      style={styles.row}
    >
      <IconWell
        icon={outputs && tool ? tool.icon : 'alert-circle-outline'}
        isDestructive={!outputs}
      />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{item.label}</Typography>
        <Typography
          variant="label"
          color={outputs ? 'accent' : 'error'}
          numberOfLines={2}
        >
          {headline}
        </Typography>
        <Typography variant="caption" color="secondary">
          {details}
        </Typography>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 1 },
});
