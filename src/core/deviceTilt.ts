import type { Vector3 } from '../types/motion';
import { convertToDegrees } from './angles';

export interface DeviceTilt {
  /** In [−180, 180], positive anticlockwise as the user faces the screen. */
  rollDeg: number;
  /** From vertical, in [−90, 90], positive when the screen faces upwards. */
  pitchDeg: number;
}

/** Absorbs floating-point error, so that a pitch exactly at a limit is within it. */
const PITCH_TOLERANCE_DEG = 1e-6;

/**
 * Takes the upward vector in screen axes, of any length. An anticlockwise roll
 * moves the top of the screen to the left, which leaves "up" on its +x side.
 */
export function calculateDeviceTilt({ x, y, z }: Vector3): DeviceTilt {
  return {
    rollDeg: convertToDegrees(Math.atan2(x, y)),
    pitchDeg: convertToDegrees(Math.atan2(z, Math.hypot(x, y))),
  };
}

export function isPitchWithinLimit(
  { pitchDeg }: DeviceTilt,
  maxPitchDeg: number,
): boolean {
  return Math.abs(pitchDeg) <= maxPitchDeg + PITCH_TOLERANCE_DEG;
}
