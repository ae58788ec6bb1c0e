import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

/** True while this screen is on top and the app is active. Device resources follow it. */
export function useIsForeground(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppActive) && isFocused;
}
