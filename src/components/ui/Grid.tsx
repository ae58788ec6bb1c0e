import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createIndexes, splitIntoChunks } from '../../core/math';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Equal-width columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {splitIntoChunks(Children.toArray(children), columnCount).map(
        (cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {createIndexes(columnCount).map(columnIndex => (
              <View key={columnIndex} style={styles.cell}>
                {cells[columnIndex]}
              </View>
            ))}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  cell: { flex: 1 },
});
