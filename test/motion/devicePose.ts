// A rigid-body model of the device, built from rotations and independent of the app's formulas.
// World axes: x to the examiner's right, y up, z from the patient towards the examiner.

const toRadians = angleDeg => (angleDeg * Math.PI) / 180;
const UNIT_VECTORS = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };
const calculateDot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const calculateCross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** Rodrigues' formula: a right-handed rotation about a world axis. */
function rotateVector(vector, axisName, angleDeg) {
  const axis = UNIT_VECTORS[axisName];
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  const cross = calculateCross(axis, vector);
  return vector.map(
    (value, index) =>
      value * cosine +
      cross[index] * sine +
      axis[index] * calculateDot(axis, vector) * (1 - cosine),
  );
}

/**
 * The device's axes in the world. A positive roll is anticlockwise to the examiner, a positive
 * pitch faces the screen upwards, and a positive heading is anticlockwise from above.
 */
export function createPose({ rollDeg = 0, pitchDeg = 0, headingDeg = 0 }) {
  const [x, y, z] = Object.values(UNIT_VECTORS).map(axis =>
    rotateVector(
      rotateVector(rotateVector(axis, 'z', rollDeg), 'x', -pitchDeg),
      'y',
      headingDeg,
    ),
  );
  return { x, y, z };
}

/** The world's upward unit vector in device axes. */
export function readUpVector(pose) {
  return { x: pose.x[1], y: pose.y[1], z: pose.z[1] };
}

/** Radians per second about the device's axes, for a small move from `from` to `to`. */
export function readRotationRate(from, to, intervalMs) {
  const readRate = (movingAxis, towardsAxis) =>
    (calculateDot(to[movingAxis], from[towardsAxis]) -
      calculateDot(from[movingAxis], to[towardsAxis])) /
    2 /
    (intervalMs / 1000);
  return {
    x: readRate('y', 'z'),
    y: readRate('z', 'x'),
    z: readRate('x', 'y'),
  };
}

/** Android reports m/s² pointing up; iOS reports g pointing down. */
export function readRawGravity(pose, platform) {
  const scale = platform === 'ios' ? -1 : 9.81;
  const { x, y, z } = readUpVector(pose);
  return { x: scale * x, y: scale * y, z: scale * z };
}
