import {
  convertToDegrees,
  convertToRadians,
  normalizeAxisDeg,
} from '../../../core/angles';
import type { Point } from '../../../core/math';

/** Below this a cylinder displays as 0.00 D, and its meridian is undefined. */
const MIN_CYLINDER_D = 0.005;

export interface Astigmatism {
  /** Negative means that `steepMeridianDeg` is the flat meridian. Results are never negative. */
  cylinderD: number;
  steepMeridianDeg: number;
}

function convertToDoubleAngleVector({
  cylinderD,
  steepMeridianDeg,
}: Astigmatism): Point {
  const angleRad = convertToRadians(2 * steepMeridianDeg);
  return {
    x: cylinderD * Math.cos(angleRad),
    y: cylinderD * Math.sin(angleRad),
  };
}

export function addAstigmatism(
  first: Astigmatism,
  second: Astigmatism,
): Astigmatism {
  const firstVector = convertToDoubleAngleVector(first);
  const secondVector = convertToDoubleAngleVector(second);
  const x = firstVector.x + secondVector.x;
  const y = firstVector.y + secondVector.y;
  return {
    cylinderD: Math.hypot(x, y),
    steepMeridianDeg: normalizeAxisDeg(convertToDegrees(Math.atan2(y, x)) / 2),
  };
}

export function subtractAstigmatism(
  minuend: Astigmatism,
  subtrahend: Astigmatism,
): Astigmatism {
  return addAstigmatism(minuend, {
    ...subtrahend,
    cylinderD: -subtrahend.cylinderD,
  });
}

export function hasMeridian({ cylinderD }: Astigmatism): boolean {
  return Math.abs(cylinderD) >= MIN_CYLINDER_D;
}

export function getFlatMeridianDeg({ steepMeridianDeg }: Astigmatism): number {
  return normalizeAxisDeg(steepMeridianDeg + 90);
}
