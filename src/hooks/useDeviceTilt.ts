import { useMemo, useState, useSyncExternalStore } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  calculateDeviceTilt,
  isPitchWithinLimit,
  type DeviceTilt,
} from '../core/deviceTilt';
import {
  createObservableValue,
  type ObservableValue,
} from '../core/observableValue';
import { roundAwayFromZero } from '../core/roundAwayFromZero';
import { createUpVectorFilter } from '../core/upVectorFilter';
import type { Vector3 } from '../types/motion';
import { useMotionSamples } from './useMotionSamples';

/** Only the `live` state has angles, so no caller can show a stale or out-of-range one. */
export type TiltState =
  | { status: 'waiting' | 'unavailable' }
  | { status: 'notUpright'; unfilteredUp: Vector3 }
  | ({ status: 'live'; unfilteredUp: Vector3 } & DeviceTilt);

export type TiltStatus = TiltState['status'];

export interface TiltSource {
  /** For overlays: it changes with each sample and causes no render. */
  rollDeg: SharedValue<number>;
  state: ObservableValue<TiltState>;
}

/** The calling component never renders for a sample: readouts subscribe with the hooks below. */
export function useDeviceTilt(
  maxPitchDeg: number,
  isEnabled: boolean,
): TiltSource {
  const rollDeg = useSharedValue(0);
  const [state] = useState(() =>
    createObservableValue<TiltState>({ status: 'waiting' }),
  );
  const [filterUpVector] = useState(createUpVectorFilter);

  useMotionSamples('subscribeToUpVector', isEnabled, {
    onSample(sample) {
      // A zero vector has no direction, and would read as perfectly level.
      if (Math.hypot(sample.x, sample.y, sample.z) === 0) {
        state.set({ status: 'waiting' });
        return;
      }
      const tilt = calculateDeviceTilt(filterUpVector(sample));
      rollDeg.set(tilt.rollDeg);
      state.set(
        isPitchWithinLimit(tilt, maxPitchDeg)
          ? { status: 'live', unfilteredUp: sample, ...tilt }
          : { status: 'notUpright', unfilteredUp: sample },
      );
    },
    onStale: () => state.set({ status: 'waiting' }),
    onUnavailable: () => state.set({ status: 'unavailable' }),
  });

  return useMemo(() => ({ rollDeg, state }), [rollDeg, state]);
}

export function useTiltStatus({ state }: TiltSource): TiltStatus {
  return useSyncExternalStore(state.subscribe, () => state.get().status);
}

/** The angle in whole degrees, or null unless live. It renders only when that value changes. */
export function useRoundedTiltDeg(
  { state }: TiltSource,
  angleName: keyof DeviceTilt,
): number | null {
  return useSyncExternalStore(state.subscribe, () => {
    const tilt = state.get();
    return tilt.status === 'live' ? roundAwayFromZero(tilt[angleName]) : null;
  });
}
