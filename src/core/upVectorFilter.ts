import type { MotionSample, Vector3 } from '../types/motion';
import { calculateSum } from './math';

/**
 * A moving average settles in one window whatever the size of the step, and this
 * length attenuates physiological tremor (8 to 12 Hz) to a sixth or less.
 */
const WINDOW_MS = 240;

/** Returns a low-pass filter. It averages vectors, not angles, so the ±180° wrap needs no special case. */
export function createUpVectorFilter(): (sample: MotionSample) => Vector3 {
  let samples: MotionSample[] = [];
  return sample => {
    // A negative age means that the wall clock moved backwards.
    samples = [...samples, sample].filter(({ timestampMs }) => {
      const ageMs = sample.timestampMs - timestampMs;
      return ageMs >= 0 && ageMs < WINDOW_MS;
    });
    const calculateMean = (axis: keyof Vector3): number =>
      calculateSum(samples.map(item => item[axis])) / samples.length;
    return {
      x: calculateMean('x'),
      y: calculateMean('y'),
      z: calculateMean('z'),
    };
  };
}
