import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import type { Release } from '../services/Services';
import { useIsForeground } from './useIsForeground';

function useForegroundHold(acquire: () => Release, isEnabled: boolean): void {
  const isHeld = useIsForeground() && isEnabled;
  useEffect(() => (isHeld ? acquire() : undefined), [acquire, isHeld]);
}

export function useKeepAwake(isEnabled = true): void {
  useForegroundHold(useServices().display.holdAwake, isEnabled);
}

/** Brightness is restored on unmount, under another screen and in the background. */
export function useMaxBrightness(isEnabled = true): void {
  useForegroundHold(useServices().display.holdMaxBrightness, isEnabled);
}
