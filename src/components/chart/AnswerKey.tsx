import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ChartPage } from '../../core/chart/chartModel';
import { colors, radii, spacing } from '../../theme';
import { Typography } from '../ui/Typography';
import { AnswerSymbol } from './AnswerSymbol';

interface AnswerKeyProps {
  page: ChartPage;
  formatLevel: (level: number) => string;
}

/** The answers as the patient sees them, which a mirror does not change. */
export function AnswerKey({
  page: { rows, isRightToLeft },
  formatLevel,
}: AnswerKeyProps): ReactElement {
  return (
    <ScrollView
      testID="answer-key"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.key}
      contentContainerStyle={styles.rows}
    >
      {rows.map(({ level, answers }) => (
        <View
          key={level}
          accessible
          aria-label={`Answers for ${formatLevel(level)}: ${answers.map(answer => answer.name).join(', ')}`}
          style={styles.row}
        >
          {rows.length > 1 && (
            <Typography
              variant="micro"
              color="secondary"
              allowFontScaling={false}
            >
              {formatLevel(level)}
            </Typography>
          )}
          <View style={[styles.answers, isRightToLeft && styles.reversed]}>
            {answers.map((answer, index) => (
              <AnswerSymbol key={index} answer={answer} />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', left: 0, right: 0, bottom: 2 },
  rows: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  row: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  answers: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  reversed: { flexDirection: 'row-reverse' },
});
