import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` on the top screen, Android's back button calls `onBack` and the screen stays. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
