import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { maxWidths, spacing } from '../../theme';
import { useToneColors } from './ToneContext';
import {
  useScrollViewport,
  type ScrollViewportOptions,
} from './useScrollViewport';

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
  ref,
}: ColumnProps & { ref?: Ref<View> }): ReactElement {
  return (
    <View
      ref={ref}
      style={[styles.column, { maxWidth: maxWidths[width] }, style]}
    >
      {children}
    </View>
  );
}

export function ScrollColumn({
  style,
  scrollRef,
  onViewportChange,
  ...columnProps
}: ColumnProps & ScrollViewportOptions): ReactElement {
  const { scrollProps, contentRef } = useScrollViewport({
    scrollRef,
    onViewportChange,
  });
  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Column
        {...columnProps}
        ref={contentRef}
        style={[styles.scrollContent, style]}
      />
    </ScrollView>
  );
}

/** Actions pinned under a `ScrollColumn`. */
export function FooterColumn({
  style,
  width = 'form',
  children,
}: ColumnProps): ReactElement {
  const { border } = useToneColors();
  return (
    <View style={[styles.footerRule, { borderTopColor: border }]}>
      <Column width={width} style={[styles.footer, style]}>
        {children}
      </Column>
    </View>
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
  footerRule: { borderTopWidth: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
});
