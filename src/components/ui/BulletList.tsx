import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { memoizeByValue } from './memoizeByValue';
import { Typography } from './Typography';

export const BulletList = memoizeByValue(function BulletListContent({
  items,
}: {
  items: readonly string[];
}): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Typography variant="caption" color="accent" aria-hidden>
            •
          </Typography>
          <Typography variant="caption" color="heading" style={styles.text}>
            {item}
          </Typography>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
