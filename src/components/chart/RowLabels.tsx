import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageRow } from '../../core/chart/chartModel';
import { spacing, textStyles } from '../../theme';
import { Typography } from '../ui/Typography';

const LABEL_HEIGHT_DP = textStyles.micro.lineHeight;

/** The label's own width, and a gap that keeps it from crowding the row. */
const MIN_ROW_MARGIN_DP = 56;

interface RowLabelsProps {
  rows: readonly PageRow[];
  formatLevel: (level: number) => string;
}

function listLabeledRows(rows: readonly PageRow[]): PageRow[] {
  const labeledRows: PageRow[] = [];
  for (const row of rows) {
    const { center, size } = row.drawing;
    const previousY = labeledRows.at(-1)?.drawing.center.y ?? -Infinity;
    if (
      center.x - size.width / 2 >= MIN_ROW_MARGIN_DP &&
      center.y - previousY >= LABEL_HEIGHT_DP
    ) {
      labeledRows.push(row);
    }
  }
  return labeledRows;
}

/** Margin labels for the multi-line view, wherever there is room for one. */
export function RowLabels({
  rows,
  formatLevel,
}: RowLabelsProps): ReactElement | null {
  if (rows.length < 2) {
    return null;
  }
  return (
    <View aria-hidden style={styles.labels}>
      {listLabeledRows(rows).map(({ level, drawing }) => (
        <Typography
          key={level}
          variant="micro"
          color="secondary"
          align="right"
          allowFontScaling={false}
          style={[
            styles.label,
            { top: drawing.center.y - LABEL_HEIGHT_DP / 2 },
          ]}
        >
          {formatLevel(level)}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', left: spacing.xs, width: 28 },
});
