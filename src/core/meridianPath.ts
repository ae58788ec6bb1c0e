import { convertToRadians } from './angles';
import type { Point } from './math';

/**
 * A point in SVG coordinates on the eye as the examiner sees it: 0° is to the right and
 * angles increase anticlockwise, for both eyes. Rounded, because drawings are stored.
 */
export function calculateMeridianPoint(
  center: Point,
  radius: number,
  angleDeg: number,
): Point {
  const angleRad = convertToRadians(angleDeg);
  return {
    x: Math.round(100 * (center.x + radius * Math.cos(angleRad))) / 100,
    y: Math.round(100 * (center.y - radius * Math.sin(angleRad))) / 100,
  };
}

/** SVG path data for a line along `angleDeg`. A negative radius lies beyond `center`. */
export function createMeridianPath(
  center: Point,
  angleDeg: number,
  endRadius: number,
  startRadius = -endRadius,
): string {
  const start = calculateMeridianPoint(center, startRadius, angleDeg);
  const end = calculateMeridianPoint(center, endRadius, angleDeg);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}
