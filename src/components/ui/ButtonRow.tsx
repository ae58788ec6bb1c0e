import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A main action with an optional smaller one before it. They stack when they do not fit. */
export function ButtonRow({
  primary,
  secondary,
}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="secondary" {...secondary} style={styles.secondary} />
      )}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 4, maxWidth: '100%' },
});
