import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { memoizeByValue } from './memoizeByValue';
import { Typography } from './Typography';

export const CELL_PADDING_DP = 6;

interface TableHeaderProps {
  columns: readonly string[];
  /** Null stacks the cells of each row instead of aligning them in columns. */
  columnWidths: readonly number[] | null;
}

interface TableRowProps extends TableHeaderProps {
  cells: readonly string[];
  isHighlighted: boolean;
}

function createCellStyle(width: number | undefined): object {
  return { flexGrow: width, width, paddingHorizontal: CELL_PADDING_DP };
}

export function TableHeader({
  columns,
  columnWidths,
}: TableHeaderProps): ReactElement {
  return (
    <View
      style={[columnWidths ? styles.gridRow : styles.stackedRow, styles.header]}
    >
      {(columnWidths ? columns : columns.slice(0, 1)).map((heading, index) => (
        <Typography
          key={index}
          variant="label"
          color="secondary"
          style={columnWidths && createCellStyle(columnWidths[index])}
        >
          {heading}
        </Typography>
      ))}
    </View>
  );
}

export const TableRow = memoizeByValue(function TableRowContent({
  columns,
  columnWidths,
  cells,
  isHighlighted,
}: TableRowProps): ReactElement {
  function renderCell(cell: string, index: number): ReactElement {
    if (columnWidths) {
      return (
        <Typography
          key={index}
          variant={index === 0 || isHighlighted ? 'label' : 'caption'}
          style={createCellStyle(columnWidths[index])}
        >
          {cell}
        </Typography>
      );
    }
    return (
      <Typography key={index} variant={index === 0 ? 'bodyStrong' : 'caption'}>
        {index > 0 && (
          <Typography variant="label" color="secondary">
            {columns[index]}:{' '}
          </Typography>
        )}
        {cell}
      </Typography>
    );
  }

  return (
    <View
      accessible
      aria-label={cells
        .map((cell, index) => `${columns[index]} ${cell}`)
        .join(', ')}
      style={[
        columnWidths ? styles.gridRow : styles.stackedRow,
        styles.rule,
        isHighlighted && styles.highlightedRow,
      ]}
    >
      {cells.map(renderCell)}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  highlightedRow: { backgroundColor: colors.warningSurface },
  gridRow: {
    flexDirection: 'row',
    paddingHorizontal: CELL_PADDING_DP,
    paddingVertical: 9,
  },
  stackedRow: { gap: 2, paddingHorizontal: 12, paddingVertical: 9 },
});
