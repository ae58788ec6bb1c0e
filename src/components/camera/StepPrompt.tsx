import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { textStyles } from '../../theme';
import { Typography } from '../ui/Typography';

interface StepPromptProps {
  title: string;
  instruction: string;
  /** A small picture or a button at the trailing edge. */
  accessory?: ReactNode;
}

/** What to do now, beside a camera view or a still. */
export function StepPrompt({
  title,
  instruction,
  accessory,
}: StepPromptProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.text}>
        <Typography variant="heading">{title}</Typography>
        <Typography
          variant="caption"
          color="secondary"
          style={styles.instruction}
        >
          {instruction}
        </Typography>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  // Two lines are reserved, so that the picture keeps its size from step to step.
  instruction: { minHeight: 2 * textStyles.caption.lineHeight },
});
