import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsForeground } from '../../../hooks/useIsForeground';

/**
 * A value on the UI thread that grows by `ratePerS` each second, while `isRunning` and in the
 * foreground. It sums frame timestamps, so a dropped frame does not slow it. Unlike `withTiming`,
 * a frame callback ignores the system's reduced-motion setting, as a stimulus must.
 */
export function useStimulusClock(
  isRunning: boolean,
  ratePerS: number,
): SharedValue<number> {
  const clock = useSharedValue(0);
  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      clock.set(
        clock.get() + (ratePerS * (timeSincePreviousFrame ?? 0)) / 1000,
      );
    },
    [clock, ratePerS],
  );
  const frameCallback = useFrameCallback(advanceClock, false);
  const isActive = useIsForeground() && isRunning;
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
  return clock;
}
