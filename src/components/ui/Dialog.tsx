import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxWidths, radii, spacing } from '../../theme';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { IsInSheetContext } from './Sheet';
import { ToneContext } from './ToneContext';
import { Typography } from './Typography';

interface DialogProps {
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Shown while mounted. A tap outside does not close it, so typed text is not lost by accident. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ToneContext value="light">
        <IsInSheetContext value={false}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.scrim, { paddingTop: insets.top }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              <View testID="dialog" style={styles.dialog}>
                <Typography variant="subtitle" role="heading">
                  {title}
                </Typography>
                {message && (
                  <Typography color="secondary">{message}</Typography>
                )}
                {children}
                <ButtonRow
                  primary={confirm}
                  secondary={{
                    label: cancelLabel,
                    onPress: onCancel,
                    isDisabled: confirm.isBusy,
                  }}
                />
              </View>
            </ScrollView>
          </KeyboardAvoidingView>
        </IsInSheetContext>
      </ToneContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.xl,
    backgroundColor: colors.page,
  },
});
