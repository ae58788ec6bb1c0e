import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createIndexes } from '../../core/math';
import { colors, radii, spacing } from '../../theme';
import { RowGroup } from './RowGroup';

/** Stands in for a list that is loading. */
export function SkeletonRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {createIndexes(4).map(index => (
          <View key={index} style={styles.row}>
            <View style={styles.well} />
            <View style={styles.bar} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.md,
  },
  well: {
    width: 44,
    height: 44,
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  bar: {
    width: '55%',
    height: 14,
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
});
