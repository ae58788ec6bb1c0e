import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { maxWidths, spacing } from '../../theme';

interface ColumnProps {
  children: ReactNode;
  width?: keyof typeof maxWidths;
  style?: StyleProp<ViewStyle>;
}

/** Content with the page margins, centred at a maximum width on tablets. */
export function Column({
  children,
  width = 'text',
  style,
}: ColumnProps): ReactElement {
  return (
    <View style={[styles.column, { maxWidth: maxWidths[width] }, style]}>
      {children}
    </View>
  );
}

export function ScrollColumn({
  style,
  ...columnProps
}: ColumnProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Column {...columnProps} style={[styles.scrollContent, style]} />
    </ScrollView>
  );
}

/** Actions pinned under a `ScrollColumn`. */
export function FooterColumn({
  style,
  width = 'form',
  children,
}: ColumnProps): ReactElement {
  return (
    <Column width={width} style={[styles.footer, style]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
});
