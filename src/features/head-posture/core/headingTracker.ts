import { convertToDegrees } from '../../../core/angles';
import {
  calculateDeviceTilt,
  isPitchWithinLimit,
} from '../../../core/deviceTilt';
import type { MotionSample, Vector3 } from '../../../types/motion';

const ZERO_TIMEOUT_MS = 30_000;

/** Rotation during a longer gap between samples is unknown. */
const MAX_SAMPLE_GAP_MS = 250;

/** The heading of a camera that points straight up or down is undefined. */
const MAX_TRACKED_PITCH_DEG = 80;

export interface HeadingTrack {
  status: 'tracking';
  /** Since zero, positive anticlockwise as seen from above. */
  headingDeg: number;
  elapsedMs: number;
  previous: { rateDegPerS: number; timestampMs: number } | null;
}

export type HeadingState =
  | HeadingTrack
  | { status: 'notZeroed' | 'expired' | 'interrupted' | 'unavailable' };

export const ZEROED_HEADING: HeadingTrack = {
  status: 'tracking',
  headingDeg: 0,
  elapsedMs: 0,
  previous: null,
};

/**
 * The rate at which the camera's axis swings about the vertical. It omits the z
 * term of `rate · up`, which would count the roll of a pitched device as a turn.
 */
function calculateHeadingRateDegPerS(rate: Vector3, up: Vector3): number {
  const upLength = Math.hypot(up.x, up.y, up.z);
  return convertToDegrees(
    (upLength * (rate.x * up.x + rate.y * up.y)) / (up.x ** 2 + up.y ** 2),
  );
}

/** Integrates one gyroscope sample by the trapezoidal rule. `up` is null without a current up vector. */
export function advanceHeading(
  track: HeadingTrack,
  rate: MotionSample,
  up: Vector3 | null,
): HeadingState {
  const { timestampMs } = rate;
  const intervalMs = timestampMs - (track.previous?.timestampMs ?? timestampMs);
  if (
    !up ||
    !isPitchWithinLimit(calculateDeviceTilt(up), MAX_TRACKED_PITCH_DEG) ||
    Math.abs(intervalMs) > MAX_SAMPLE_GAP_MS
  ) {
    return { status: 'interrupted' };
  }
  const elapsedMs = track.elapsedMs + intervalMs;
  if (elapsedMs > ZERO_TIMEOUT_MS) {
    return { status: 'expired' };
  }
  const rateDegPerS = calculateHeadingRateDegPerS(rate, up);
  const meanRateDegPerS =
    (rateDegPerS + (track.previous?.rateDegPerS ?? 0)) / 2;
  return {
    status: 'tracking',
    headingDeg: track.headingDeg + (meanRateDegPerS * intervalMs) / 1000,
    elapsedMs,
    previous: { rateDegPerS, timestampMs },
  };
}
