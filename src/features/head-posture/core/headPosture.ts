import type { DeviceTilt } from '../../../core/deviceTilt';

export const MAX_PITCH_DEG = 60;

export type PostureAxis = 'tilt' | 'turn' | 'chin';

export interface HeadPosture {
  /** Positive towards the patient's right shoulder. */
  tiltDeg: number;
  /** Positive towards the patient's left; null when it was not measured. */
  turnDeg: number | null;
  /** Positive with the chin up. */
  chinDeg: number;
}

export const AXIS_LABELS: Record<PostureAxis, string> = {
  tilt: 'Tilt',
  turn: 'Turn',
  chin: 'Chin',
};

const DIRECTIONS = {
  tilt: {
    positive: 'right shoulder',
    negative: 'left shoulder',
    zero: 'level',
  },
  turn: { positive: 'left', negative: 'right', zero: 'straight' },
  chin: { positive: 'up', negative: 'down', zero: 'level' },
} as const;

/**
 * The rear camera faces the patient and the device is parallel to the face, so the
 * screen's outward normal is the direction in which the face points.
 *
 * - An anticlockwise roll moves the crown to the examiner's left, the patient's right.
 * - A normal that swings anticlockwise, seen from above, swings to the patient's left.
 * - A normal that points above the horizon is a raised chin.
 */
export function convertToHeadPosture(
  { rollDeg, pitchDeg }: DeviceTilt,
  headingDeg: number | null,
): HeadPosture {
  return { tiltDeg: rollDeg, turnDeg: headingDeg, chinDeg: pitchDeg };
}

/** "right shoulder", "left", "up", or the word for no deviation. */
export function getDirection(axis: PostureAxis, angleDeg: number): string {
  const { positive, negative, zero } = DIRECTIONS[axis];
  if (angleDeg === 0) {
    return zero;
  }
  return angleDeg > 0 ? positive : negative;
}

/** The words after the angle: "head tilt to the right shoulder". */
export function describeDeviation(axis: PostureAxis, angleDeg: number): string {
  const direction = getDirection(axis, angleDeg);
  if (axis === 'chin') {
    return angleDeg === 0 ? 'chin angle' : `chin ${direction}`;
  }
  const name = axis === 'tilt' ? 'head tilt' : 'face turn';
  return angleDeg === 0 ? name : `${name} to the ${direction}`;
}

/** The measured axes, largest deviation first. */
export function rankAngles({
  tiltDeg,
  turnDeg,
  chinDeg,
}: HeadPosture): { axis: PostureAxis; angleDeg: number }[] {
  return [
    { axis: 'tilt' as const, angleDeg: tiltDeg },
    ...(turnDeg === null ? [] : [{ axis: 'turn' as const, angleDeg: turnDeg }]),
    { axis: 'chin' as const, angleDeg: chinDeg },
  ].sort(
    (first, second) => Math.abs(second.angleDeg) - Math.abs(first.angleDeg),
  );
}
