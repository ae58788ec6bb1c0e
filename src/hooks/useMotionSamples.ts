import { useEffect, useEffectEvent } from 'react';

import type { Motion, MotionObserver } from '../services/motion';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** Sensors report every 20 to 40 ms. */
const SAMPLE_TIMEOUT_MS = 500;

interface MotionSampleObserver extends MotionObserver {
  /** The last sample is no longer current: the sensor timed out or was stopped. */
  onStale: () => void;
}

/** Runs one sensor while `isEnabled` and the screen is in the foreground. */
export function useMotionSamples(
  subscriptionName: keyof Motion,
  isEnabled: boolean,
  observer: MotionSampleObserver,
): void {
  const { motion } = useServices();
  const isRunning = useIsForeground() && isEnabled;
  const reportSample = useEffectEvent(observer.onSample);
  const reportStale = useEffectEvent(observer.onStale);
  const reportUnavailable = useEffectEvent(observer.onUnavailable);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = motion[subscriptionName]({
      onSample(sample) {
        const { x, y, z, timestampMs } = sample;
        if ([x, y, z, timestampMs].every(Number.isFinite)) {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(() => reportStale(), SAMPLE_TIMEOUT_MS);
          reportSample(sample);
        }
      },
      onUnavailable() {
        clearTimeout(timeoutId);
        reportUnavailable();
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      reportStale();
    };
  }, [motion, subscriptionName, isRunning]);
}
