import {
  calculateAxisDifferenceDeg,
  convertToDegrees,
} from '../../../core/angles';
import { createIndexes, type Point } from '../../../core/math';
import { createMeridianPath } from '../../../core/meridianPath';

export const LABELED_AXES_DEG = [0, 30, 60, 90, 120, 150, 180];

/** Nearer the centre than this, a small movement of the finger is a large angle. */
const MIN_DRAG_RADIUS = 24;

/** Ticks around the whole circle, from `radius` inwards. */
export function createTickPath(
  center: Point,
  radius: number,
  { stepDeg, length }: { stepDeg: number; length: number },
): string {
  return createIndexes(360 / stepDeg)
    .map(index =>
      createMeridianPath(center, index * stepDeg, radius, radius - length),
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
