import { convertToRadians } from '../../core/angles';
import type { Vector3 } from '../../types/motion';

/** Sensor axes are fixed to the device; `displayRotationDeg` is its anticlockwise turn. */
export function rotateToScreenAxes(
  { x, y, z }: Vector3,
  displayRotationDeg: number,
): Vector3 {
  const cosine = Math.cos(convertToRadians(displayRotationDeg));
  const sine = Math.sin(convertToRadians(displayRotationDeg));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}

/** Gravity points up on Android and down on iOS. */
export function convertGravityToUp(
  { x, y, z }: Vector3,
  platform: string,
): Vector3 {
  const sign = platform === 'ios' ? -1 : 1;
  return { x: sign * x, y: sign * y, z: sign * z };
}
