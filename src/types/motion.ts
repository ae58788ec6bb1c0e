export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample extends Vector3 {
  /** Wall-clock time, which can jump. */
  timestampMs: number;
}
