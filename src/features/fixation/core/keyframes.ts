/** A value at a fraction of the period. */
export type Keyframe = readonly [fraction: number, value: number];

export interface Track {
  periodS: number;
  /** In ascending order, from fraction 0 to fraction 1. */
  keyframes: readonly Keyframe[];
}

/** The value of a looping track at `timeS`, eased between keyframes. */
export function sampleTrack(
  { periodS, keyframes }: Track,
  timeS: number,
): number {
  'worklet';
  const fraction = (timeS / periodS) % 1;
  let startFraction = 0;
  let startValue = 0;
  for (const [endFraction, endValue] of keyframes) {
    if (fraction < endFraction) {
      const progress =
        (fraction - startFraction) / (endFraction - startFraction);
      const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
      return startValue + (endValue - startValue) * easedProgress;
    }
    startFraction = endFraction;
    startValue = endValue;
  }
  return startValue;
}

/** Visits `values` at equal intervals, and returns to the first. */
export function createLoop(periodS: number, values: readonly number[]): Track {
  return {
    periodS,
    keyframes: [...values, ...values.slice(0, 1)].map((value, index) => [
      index / values.length,
      value,
    ]),
  };
}
