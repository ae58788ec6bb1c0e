import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackAction } from '../../hooks/useBackAction';
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme';
import { RoundButton } from './RoundButton';
import { ToneContext } from './ToneContext';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  /** A round button at the trailing edge. */
  action?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const goBack = useBackAction(onBack);
  const hasRule = useContext(ToneContext) === 'light';
  return (
    <View style={[styles.header, hasRule && styles.rule]}>
      <RoundButton icon="chevron-back" label="Back" onPress={goBack} />
      <Typography
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rule: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
});
