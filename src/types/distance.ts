export type DistanceUnit = 'm' | 'ft';

export type DistanceSource = 'manual' | 'camera';

/** The testing distances that a tool accepts, inclusive. */
export interface DistanceRange {
  minMm: number;
  maxMm: number;
}
