import { useState, useSyncExternalStore } from 'react';

import { roundAwayFromZero } from '../../../core/roundAwayFromZero';
import {
  createObservableValue,
  type ObservableValue,
} from '../../../core/observableValue';
import type { TiltSource } from '../../../hooks/useDeviceTilt';
import { useMotionSamples } from '../../../hooks/useMotionSamples';
import { advanceHeading, type HeadingState } from '../core/headingTracker';

export type HeadingSource = ObservableValue<HeadingState>;

/** The gyroscope runs before the zero too, so that its absence is known at once. */
export function useHeading(
  tilt: TiltSource,
  isEnabled: boolean,
): HeadingSource {
  const [heading] = useState(() =>
    createObservableValue<HeadingState>({ status: 'notZeroed' }),
  );

  useMotionSamples('subscribeToRotationRate', isEnabled, {
    onSample(rate) {
      const state = heading.get();
      const tiltState = tilt.state.get();
      if (state.status === 'tracking') {
        const up = 'unfilteredUp' in tiltState ? tiltState.unfilteredUp : null;
        heading.set(advanceHeading(state, rate, up));
      }
    },
    onStale() {
      if (heading.get().status === 'tracking') {
        heading.set({ status: 'interrupted' });
      }
    },
    onUnavailable: () => heading.set({ status: 'unavailable' }),
  });

  return heading;
}

export function useHeadingStatus(
  heading: HeadingSource,
): HeadingState['status'] {
  return useSyncExternalStore(heading.subscribe, () => heading.get().status);
}

/** Null until a sample follows the zero, so that a silent gyroscope never reads "0°". */
export function useRoundedHeadingDeg(heading: HeadingSource): number | null {
  return useSyncExternalStore(heading.subscribe, () => {
    const state = heading.get();
    return state.status === 'tracking' && state.previous
      ? roundAwayFromZero(state.headingDeg)
      : null;
  });
}
