import type { MotionSample, Vector3 } from '../types/motion';
import { calculateSum } from './math';

/**
 * A moving average settles in one window whatever the size of the step, and this
 * length attenuates physiological tremor (8 to 12 Hz) to a sixth or less.
 */
const WINDOW_MS = 260;

/**
 * Trapezoidal weights, because Android drops samples and an unweighted mean would alias
 * the tremor. The added millisecond gives a lone sample a weight.
 */
function calculateWeights(samples: readonly MotionSample[]): number[] {
  return samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    return Math.abs(next.timestampMs - previous.timestampMs) + 1;
  });
}

/** Returns a low-pass filter. It averages vectors, not angles, so the ±180° wrap needs no special case. */
export function createUpVectorFilter(): (sample: MotionSample) => Vector3 {
  let samples: MotionSample[] = [];
  return sample => {
    // A negative age means that the wall clock moved backwards.
    samples = [...samples, sample].filter(({ timestampMs }) => {
      const ageMs = sample.timestampMs - timestampMs;
      return ageMs >= 0 && ageMs < WINDOW_MS;
    });
    const weights = calculateWeights(samples);
    const calculateMean = (axis: keyof Vector3): number =>
      calculateSum(
        samples.map((item, index) => item[axis] * (weights[index] ?? 0)),
      ) / calculateSum(weights);
    return {
      x: calculateMean('x'),
      y: calculateMean('y'),
      z: calculateMean('z'),
    };
  };
}
