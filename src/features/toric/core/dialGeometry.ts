import {
  calculateAxisDifferenceDeg,
  convertToDegrees,
  convertToRadians,
} from '../../../core/angles';
import { createIndexes, type Point } from '../../../core/math';

export const LABELED_AXES_DEG = [0, 30, 60, 90, 120, 150, 180];

/** Nearer the centre than this, a small movement of the finger is a large angle. */
const MIN_DRAG_RADIUS = 24;

/** `angleDeg` is anticlockwise from the right; y grows downwards. */
export function calculateDialPoint(
  center: Point,
  radius: number,
  angleDeg: number,
): Point {
  const angleRad = convertToRadians(angleDeg);
  return {
    x: center.x + radius * Math.cos(angleRad),
    y: center.y - radius * Math.sin(angleRad),
  };
}

function createRadialPath(
  center: Point,
  radii: readonly [number, number],
  angleDeg: number,
): string {
  const points = radii
    .map(radius => calculateDialPoint(center, radius, angleDeg))
    .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${points.join('L')}`;
}

export function createDiameterPath(
  center: Point,
  radius: number,
  angleDeg: number,
): string {
  return createRadialPath(center, [-radius, radius], angleDeg);
}

/** Ticks around the whole circle, from `radius` inwards. */
export function createTickPath(
  center: Point,
  radius: number,
  { stepDeg, length }: { stepDeg: number; length: number },
): string {
  return createIndexes(360 / stepDeg)
    .map(index =>
      createRadialPath(center, [radius - length, radius], index * stepDeg),
    )
    .join('');
}

/** The anticlockwise angle about `center` that a finger sweeps from `start` to `end`. */
export function calculateDragAngleDeg(
  center: Point,
  start: Point,
  end: Point,
): number {
  const isNearCenter = [start, end].some(
    ({ x, y }) => Math.hypot(x - center.x, y - center.y) < MIN_DRAG_RADIUS,
  );
  const calculateBearingDeg = ({ x, y }: Point): number =>
    convertToDegrees(Math.atan2(center.y - y, x - center.x));
  return isNearCenter
    ? 0
    : calculateAxisDifferenceDeg(
        calculateBearingDeg(end),
        calculateBearingDeg(start),
      );
}
