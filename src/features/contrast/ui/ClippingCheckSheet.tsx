import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { CHART_COLORS } from '../../../core/chart/chartColors';
import { formatGray } from '../../../core/chart/dither';
import { spacing } from '../../../theme';

/** The five codes below white, which carry every step from 1.35 logCS. */
const NEAR_WHITE_CODES = [250, 251, 252, 253, 254];

interface ClippingCheckSheetProps {
  isOpen: boolean;
  onAnswer: (hasPassed: boolean) => void;
  onClose: () => void;
}

export function ClippingCheckSheet({
  isOpen,
  onAnswer,
  onClose,
}: ClippingCheckSheetProps): ReactElement {
  function submitAnswer(hasPassed: boolean): void {
    onAnswer(hasPassed);
    onClose();
  }

  return (
    <Sheet title="Pale grey check" isOpen={isOpen} onClose={onClose}>
      <Typography color="secondary">
        Some screens show the palest greys as white. Turn off night mode,
        adaptive white point and colour filters, then look closely. Is there a
        grey bar above every number?
      </Typography>
      <View style={styles.bars}>
        {NEAR_WHITE_CODES.map((code, index) => (
          <View key={code} style={styles.column}>
            <View
              testID="near-white-bar"
              style={[styles.bar, { backgroundColor: formatGray(code) }]}
            />
            <Typography variant="caption" color="secondary" align="center">
              {index + 1}
            </Typography>
          </View>
        ))}
      </View>
      <ButtonRow
        primary={{ label: 'I see all five', onPress: () => submitAnswer(true) }}
        secondary={{ label: 'Fewer', onPress: () => submitAnswer(false) }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.sm,
    backgroundColor: CHART_COLORS.background,
  },
  column: { flex: 1, gap: spacing.md },
  bar: { height: 120 },
});
