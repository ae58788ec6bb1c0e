import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Typography variant="label" color="heading">
        {label}
      </Typography>
      {children}
      {(error ?? hint) && (
        <Typography
          variant="caption"
          color={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
});
