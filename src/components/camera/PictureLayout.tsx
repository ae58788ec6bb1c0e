import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { maxWidths, spacing } from '../../theme';

interface PictureLayoutProps {
  /** Names the view that holds the picture. */
  testID: string;
  onPictureLayout: (event: LayoutChangeEvent) => void;
  topControls?: ReactNode;
  bottomControls?: ReactNode;
  children: ReactNode;
}

/** A picture that takes the space its controls leave. In landscape the controls are beside it. */
export function PictureLayout({
  testID,
  onPictureLayout,
  topControls,
  bottomControls,
  children,
}: PictureLayoutProps): ReactElement {
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      {!isLandscape && topControls && (
        <View style={styles.controls}>{topControls}</View>
      )}
      <View testID={testID} onLayout={onPictureLayout} style={styles.picture}>
        {children}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isLandscape ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={[styles.controls, styles.panelContent]}
      >
        {isLandscape && topControls}
        {bottomControls}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden' },
  controls: {
    width: '100%',
    maxWidth: maxWidths.form,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
  bottomPanel: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: 350, maxWidth: '55%' },
});
