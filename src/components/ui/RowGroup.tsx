import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

interface RowGroupProps {
  children: ReactNode;
  /** Takes the height of its row in a Grid. */
  fillsCell?: boolean;
}

/** A bordered card whose children are separated by rules. */
export function RowGroup({ children, fillsCell }: RowGroupProps): ReactElement {
  return (
    <View style={[styles.group, fillsCell && styles.cellGroup]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separator}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  cellGroup: { flexGrow: 1, justifyContent: 'center' },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
});
