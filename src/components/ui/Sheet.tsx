import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, maxWidths, radii, spacing } from '../../theme';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered at the screen's root, in the light tone, outside any context that the screen provides. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function PresentedSheet({
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowLayout();
  const topInset = insets.top + spacing.md;

  function dismissSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.dismiss();
  }

  useEffect(() => {
    // The sheet avoids only a keyboard that its own input opened.
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  useAndroidBack(true, dismissSheet);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onClose}
      // The default groups the whole sheet into one screen-reader element.
      accessible={false}
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{
        marginHorizontal: Math.max(
          0,
          (width - maxWidths.text + 2 * spacing.xl) / 2,
        ),
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <Typography variant="subtitle" role="heading" style={styles.title}>
              {title}
            </Typography>
            <RoundButton icon="close" label="Close" onPress={dismissSheet} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that scrolls when its content is tall. It costs nothing while closed. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  content: { gap: spacing.md, paddingHorizontal: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
