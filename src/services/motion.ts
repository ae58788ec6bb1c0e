import type { MotionSample } from '../types/motion';

export interface MotionObserver {
  onSample: (sample: MotionSample) => void;
  /** The device lacks the sensor; no sample follows. */
  onUnavailable: () => void;
}

export type Unsubscribe = () => void;

/** Samples are in screen axes: x to the right of the interface, y to its top, z towards the user. */
export interface Motion {
  /** The upward direction, of any length. */
  subscribeToUpVector(observer: MotionObserver): Unsubscribe;
  /** Radians per second about each axis, by the right-hand rule. */
  subscribeToRotationRate(observer: MotionObserver): Unsubscribe;
}
