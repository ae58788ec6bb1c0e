import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHeadline } from '../../core/resultText';
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from '../../theme';
import { ToneContext } from '../ui/ToneContext';
import { Typography } from '../ui/Typography';
import type { Outcome } from './resolveOutcome';

interface ResultBarProps {
  outcome: Outcome;
  /** Text buttons at the trailing edge. */
  children: ReactNode;
}

/** The result in one line, for when the keyboard or a long form hides its card. */
export function ResultBar({
  outcome: { result, pending },
  children,
}: ResultBarProps): ReactElement {
  const isUrgent = result?.summary.alert !== undefined;
  return (
    <ToneContext value="dark">
      <View
        testID="result-bar"
        style={[styles.bar, isUrgent && styles.urgentBar]}
      >
        <View style={styles.text}>
          <Typography
            variant="overline"
            color={isUrgent ? 'text' : 'accent'}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {result ? result.summary.title : pending.title}
          </Typography>
          <Typography
            variant={result ? 'heading' : 'caption'}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {result ? formatHeadline(result.summary) : pending.message}
          </Typography>
        </View>
        {children}
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.espresso,
  },
  urgentBar: { backgroundColor: colors.errorDeep },
  text: { flex: 1 },
});
