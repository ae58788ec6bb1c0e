import { useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatHeadline } from '../../core/resultText';
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ToneContext } from '../ui/ToneContext';
import { Typography } from '../ui/Typography';
import type { Outcome } from './resolveOutcome';
import type { FieldFocus } from './useFieldFocus';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** Sits above the keyboard, and keeps the result in view while the form is typed. */
export function KeyboardBar({
  outcome: { result, pending },
  focus,
}: {
  outcome: Outcome;
  focus: FieldFocus;
}): ReactElement {
  return (
    <ToneContext value="dark">
      <View style={styles.bar}>
        <View style={styles.text}>
          <Typography
            variant="overline"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {result ? result.summary.title : pending.title}
          </Typography>
          <Typography
            variant={result ? 'heading' : 'caption'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {result ? formatHeadline(result.summary) : pending.message}
          </Typography>
        </View>
        {focus.hasNextField && (
          <Button variant="text" label="Next" onPress={focus.focusNextField} />
        )}
        <Button variant="text" label="Done" onPress={Keyboard.dismiss} />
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
  text: { flex: 1 },
});
