import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DISCLAIMER,
  formatHeadline,
  UNCHECKED_SOURCE_NOTICE,
} from '../../core/resultText';
import { spacing } from '../../theme';
import type { MethodSource, ResultSummary } from '../../types/result';
import { EspressoCard } from '../ui/EspressoCard';
import { memoizeByValue } from '../ui/memoizeByValue';
import { Typography, type TypographyProps } from '../ui/Typography';
import { ReadingsPanel } from './ReadingsPanel';

interface ResultCardProps {
  summary: ResultSummary;
  verification: MethodSource['verification'];
}

function chooseValueVariant(value: string): TypographyProps['variant'] {
  if (value.length <= 8) {
    return 'headline';
  }
  return value.length <= 24 ? 'title' : 'subtitle';
}

export const ResultCard = memoizeByValue(function ResultCardContent({
  summary,
  verification,
}: ResultCardProps): ReactElement {
  const { title, value, unit, description, readings = [] } = summary;
  return (
    <EspressoCard style={styles.card}>
      <View
        testID="result-card"
        accessible
        aria-live="polite"
        aria-label={`${title}: ${formatHeadline(summary)}`}
        style={styles.headline}
      >
        <Typography variant="overline" color="accent">
          {title}
        </Typography>
        <View style={styles.valueRow}>
          <Typography
            variant={chooseValueVariant(value)}
            maxFontSizeMultiplier={1.4}
            style={styles.value}
          >
            {value}
          </Typography>
          {unit && (
            <Typography variant="subtitle" color="accent">
              {unit}
            </Typography>
          )}
        </View>
      </View>
      {description && <Typography color="heading">{description}</Typography>}
      {readings.length > 0 && <ReadingsPanel readings={readings} />}
      <View>
        {verification === 'unchecked' && (
          <Typography variant="label" color="accent">
            {UNCHECKED_SOURCE_NOTICE}
          </Typography>
        )}
        <Typography
          variant="caption"
          color="secondary"
          style={styles.disclaimer}
        >
          {DISCLAIMER}
        </Typography>
      </View>
    </EspressoCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12 },
  headline: { gap: spacing.xs, paddingTop: 2 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
  disclaimer: { fontSize: 12 },
});
