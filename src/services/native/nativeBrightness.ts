import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

import { createHoldCounter } from '../createHoldCounter';
import type { Release } from '../Services';

/** On Android this removes the window's override. The getters there can crash, so they are not used. */
const ANDROID_SYSTEM_LEVEL = -1;

/** iOS applies a level after the call resolves, so a read within this time can return the forced one. */
const SETTLE_TIME_MS = 1000;

export function createBrightnessHold(): () => Release {
  let originalLevel: number | null = null;
  let restoredAtMs = -Infinity;
  let queue = Promise.resolve();

  /** Runs steps in order. A failed step leaves the brightness as it is and does not block later ones. */
  function enqueueStep(step: () => Promise<void>): void {
    queue = queue.then(step).catch(() => {});
  }

  async function forceMaximum(): Promise<void> {
    if (Date.now() - restoredAtMs > SETTLE_TIME_MS) {
      originalLevel =
        Platform.OS === 'ios'
          ? await getBrightnessLevel()
          : ANDROID_SYSTEM_LEVEL;
    }
    await setBrightnessLevel(1);
  }

  async function restoreOriginal(): Promise<void> {
    if (originalLevel !== null) {
      restoredAtMs = Date.now();
      await setBrightnessLevel(originalLevel);
    }
  }

  return createHoldCounter(
    () => enqueueStep(forceMaximum),
    () => enqueueStep(restoreOriginal),
  );
}
