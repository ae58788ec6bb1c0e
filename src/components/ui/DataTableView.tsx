import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { calculateSum } from '../../core/math';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, radii, spacing } from '../../theme';
import type { DataTable } from '../../types/result';
import { Typography } from './Typography';

/** A generous mean glyph width of the cell text, in dp. */
const CHARACTER_WIDTH_DP = 7.6;
/** Short cells are mostly digits and capitals, which are wider than the mean. */
const SHORT_CELL_ALLOWANCE_DP = 4;
const CELL_PADDING_DP = 6;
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

function getRowStyle(table: DataTable, rowIndex: number): object[] {
  return table.highlightedRowIndexes?.includes(rowIndex)
    ? [styles.rule, styles.highlightedRow]
    : [styles.rule];
}

function StackedRows({ table }: { table: DataTable }): ReactElement {
  return (
    <>
      <Typography
        variant="label"
        color="secondary"
        style={[styles.headerRow, styles.stackedRow]}
      >
        {table.columns[0]}
      </Typography>
      {table.rows.map(([rowHeading, ...cells], rowIndex) => (
        <View
          key={rowIndex}
          accessible
          style={[getRowStyle(table, rowIndex), styles.stackedRow]}
        >
          <Typography variant="bodyStrong">{rowHeading}</Typography>
          {cells.map((cell, index) => (
            <Typography key={index} variant="caption">
              <Typography variant="label" color="secondary">
                {table.columns[index + 1]}:{' '}
              </Typography>
              {cell}
            </Typography>
          ))}
        </View>
      ))}
    </>
  );
}

function GridRows({
  table,
  columnWidths,
}: {
  table: DataTable;
  columnWidths: number[];
}): ReactElement {
  const cellStyles = columnWidths.map(width => [
    styles.cell,
    { flexGrow: width, width },
  ]);
  return (
    <>
      <View style={[styles.gridRow, styles.headerRow]}>
        {table.columns.map((heading, index) => (
          <Typography
            key={index}
            variant="label"
            color="secondary"
            style={cellStyles[index]}
          >
            {heading}
          </Typography>
        ))}
      </View>
      {table.rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          aria-label={row
            .map((cell, index) => `${table.columns[index]} ${cell}`)
            .join(', ')}
          style={[getRowStyle(table, rowIndex), styles.gridRow]}
        >
          {row.map((cell, index) => (
            <Typography
              key={index}
              variant={
                index === 0 || table.highlightedRowIndexes?.includes(rowIndex)
                  ? 'label'
                  : 'caption'
              }
              style={cellStyles[index]}
            >
              {cell}
            </Typography>
          ))}
        </View>
      ))}
    </>
  );
}

/** A table that does not fit stacks each row; only a long table of short values scrolls sideways. */
export function DataTableView({ table }: { table: DataTable }): ReactElement {
  const { fontScale, width: windowWidth } = useWindowLayout();
  const [size, handleLayout] = useLayoutSize();
  const columnWidths = calculateColumnWidths(table, fontScale);
  const tableWidth = calculateSum(columnWidths) + 2 * CELL_PADDING_DP;
  const overflows = tableWidth > (size?.width ?? windowWidth - 2 * spacing.md);

  function renderRows(): ReactElement {
    const gridRows = <GridRows table={table} columnWidths={columnWidths} />;
    if (!overflows) {
      return gridRows;
    }
    return hasProse(table) || table.rows.length <= MAX_STACKED_ROW_COUNT ? (
      <StackedRows table={table} />
    ) : (
      <ScrollView horizontal persistentScrollbar>
        <View>{gridRows}</View>
      </ScrollView>
    );
  }

  return (
    <View style={styles.container}>
      {table.title && (
        <Typography variant="bodyStrong" color="heading" role="heading">
          {table.title}
        </Typography>
      )}
      <View onLayout={handleLayout} style={styles.table}>
        {renderRows()}
      </View>
      {table.footnote && (
        <Typography variant="caption" color="secondary">
          {table.footnote}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  table: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  headerRow: { backgroundColor: colors.surface },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  highlightedRow: { backgroundColor: colors.warningSurface },
  gridRow: {
    flexDirection: 'row',
    paddingHorizontal: CELL_PADDING_DP,
    paddingVertical: 9,
  },
  cell: { paddingHorizontal: CELL_PADDING_DP },
  stackedRow: { gap: 2, paddingHorizontal: 12, paddingVertical: 9 },
});
