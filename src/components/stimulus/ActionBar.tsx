import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from '../ui/Icon';
import { memoizePressable } from '../ui/memoizePressable';
import { useToneColors } from '../ui/ToneContext';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export interface BarAction {
  icon: IconSource;
  /** One short word where possible: five actions share 288 dp. */
  label: string;
  /** Replaces `label` on a narrow screen. */
  shortLabel?: string;
  onPress: () => void;
  /** Set for a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
}

const ActionButton = memoizePressable(function ActionButtonContent({
  icon,
  label,
  shortLabel = label,
  onPress,
  isActive,
  isDisabled,
}: BarAction): ReactElement {
  const tone = useToneColors();
  const { isNarrow, hasLargeText } = useWindowLayout();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isActive && { backgroundColor: tone.accent }]}
    >
      <Icon
        source={icon}
        size={20}
        color={isActive ? tone.onAccent : tone.accent}
      />
      <Typography
        variant="micro"
        color={isActive ? 'onAccent' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {isNarrow || hasLargeText ? shortLabel : label}
      </Typography>
    </Touchable>
  );
});

export function ActionBar({
  actions,
}: {
  actions: readonly BarAction[];
}): ReactElement {
  const tone = useToneColors();
  return (
    <View
      style={[
        styles.bar,
        { borderColor: tone.border, backgroundColor: tone.surface },
      ]}
    >
      {actions.map(action => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.md + 2,
    borderWidth: 1,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: radii.md - 2,
  },
});
