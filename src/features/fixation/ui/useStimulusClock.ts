import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsForeground } from '../../../hooks/useIsForeground';

/** One ramp longer than any test, because `withRepeat` loses part of a frame at each repetition. */
const RAMP_DURATION_S = 24 * 60 * 60;

/**
 * A value on the UI thread that grows by `ratePerS` each second, while `isRunning` and in the
 * foreground. It follows frame timestamps, so a dropped frame does not slow it.
 */
export function useStimulusClock(
  isRunning: boolean,
  ratePerS: number,
): SharedValue<number> {
  const clock = useSharedValue(0);
  const isActive = useIsForeground() && isRunning;
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    clock.set(
      withTiming(clock.get() + ratePerS * RAMP_DURATION_S, {
        duration: 1000 * RAMP_DURATION_S,
        easing: Easing.linear,
        // The motion is the stimulus, so the system's reduced-motion setting does not apply.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(clock);
  }, [clock, isActive, ratePerS]);
  return clock;
}
