import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { calculateSum } from '../../core/math';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, radii, spacing } from '../../theme';
import type { DataTable } from '../../types/result';
import { CELL_PADDING_DP, TableHeader, TableRow } from './DataTableRows';
import { memoizeByValue } from './memoizeByValue';
import { Typography } from './Typography';

/** A generous mean glyph width of the cell text, in dp. */
const CHARACTER_WIDTH_DP = 7.6;
/** Short cells are mostly digits and capitals, which are wider than the mean. */
const SHORT_CELL_ALLOWANCE_DP = 4;
/** A longer cell is prose, which wraps at this width. */
const MAX_LINE_CHARACTER_COUNT = 14;

const MAX_STACKED_ROW_COUNT = 10;

/** The narrowest each column can be without breaking a word or a short value. */
function calculateColumnWidths(
  { columns, rows }: DataTable,
  fontScale: number,
): number[] {
  return columns.map((heading, columnIndex) => {
    const cells = rows.map(row => row[columnIndex] ?? '');
    const words = [heading, ...cells].flatMap(text => text.split(' '));
    const characterCount = Math.max(
      ...words.map(word => word.length),
      ...cells.map(cell => Math.min(cell.length, MAX_LINE_CHARACTER_COUNT)),
    );
    return (
      (characterCount * CHARACTER_WIDTH_DP + SHORT_CELL_ALLOWANCE_DP) *
        fontScale +
      2 * CELL_PADDING_DP
    );
  });
}

function hasProse({ rows }: DataTable): boolean {
  return rows.some(row =>
    row.some(cell => cell.length > 2 * MAX_LINE_CHARACTER_COUNT),
  );
}

/** A table that does not fit stacks each row; only a long table of short values scrolls sideways. */
export const DataTableView = memoizeByValue(function DataTableContent({
  table,
}: {
  table: DataTable;
}): ReactElement {
  const { fontScale, width: windowWidth } = useWindowLayout();
  const [size, handleLayout] = useLayoutSize();
  const minWidths = calculateColumnWidths(table, fontScale);
  const overflows =
    calculateSum(minWidths) + 2 * CELL_PADDING_DP >
    (size?.width ?? windowWidth - 2 * spacing.md);
  const isStacked =
    overflows &&
    (hasProse(table) || table.rows.length <= MAX_STACKED_ROW_COUNT);
  const layout = {
    columns: table.columns,
    columnWidths: isStacked ? null : minWidths,
  };
  const rows = (
    <View>
      <TableHeader {...layout} />
      {table.rows.map((cells, index) => (
        <TableRow
          key={index}
          {...layout}
          cells={cells}
          isHighlighted={table.highlightedRowIndexes?.includes(index) ?? false}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.container}>
      {table.title && (
        <Typography variant="bodyStrong" color="heading" role="heading">
          {table.title}
        </Typography>
      )}
      <View onLayout={handleLayout} style={styles.table}>
        {overflows && !isStacked ? (
          <ScrollView horizontal persistentScrollbar>
            {rows}
          </ScrollView>
        ) : (
          rows
        )}
      </View>
      {table.footnote && (
        <Typography variant="caption" color="secondary">
          {table.footnote}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  table: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
