import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreDispatch, useStoreSelector } from '../../store/store';
import { hideToast } from '../../store/toastSlice';
import { radii, shadows, spacing } from '../../theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 3000;

export function ToastHost(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    toast && (
      <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
        <Banner kind={toast.kind} title={toast.message} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    borderRadius: radii.md,
    pointerEvents: 'none',
    ...shadows.card,
  },
});
