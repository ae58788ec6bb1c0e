import { createRandom } from '../../../../core/random';
import { cacheDrawing } from '../drawing/cacheDrawing';
import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  getPointAtRatio,
  getPolarPoint,
  interpolate,
  parseSpline,
  pickInRange,
  sampleSpline,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import { HAIR } from '../drawing/palette';
import { formatTaper, repeatPath } from '../drawing/paths';
import { fillPath, type Shapes } from '../drawing/shapes';

/** `direction` is −1 for lashes that point up and 1 for lashes that point down. */
export function formatLashes(
  roots: Polyline,
  count: number,
  length: number,
  width: number,
  direction: number,
): string {
  const random = createRandom(count);
  return repeatPath(0.03, 0.67, count, ratio => {
    const root = getPointAtRatio(
      roots,
      ratio + pickInRange(random, -0.008, 0.008),
    );
    const fanDeg =
      interpolate(-62, 48, ratio / 0.67) + pickInRange(random, -9, 9);
    const lashLength =
      length * pickInRange(random, 0.65, 1.1) * (1.1 - 1.1 * ratio ** 1.6);
    const middle = getPolarPoint(
      0.5 * lashLength,
      direction * (90 - 1.5 * fanDeg),
      root,
    );
    const tip = getPolarPoint(
      0.55 * lashLength,
      direction * (90 - 0.75 * fanDeg),
      middle,
    );
    return formatTaper(sampleSpline([root, middle, tip], 3), width);
  });
}

function createBrowShapes(): Shapes {
  const random = createRandom(5);
  const axis = parseSpline(
    '150,-128 100,-146 20,-162 -70,-166 -135,-146 -182,-112',
  );
  const formatHairs = (count: number): string =>
    repeatPath(0, 0.93, count, ratio => {
      const [x, y] = getPointAtRatio(axis, ratio);
      const spread = pickInRange(random, -1, 1);
      const root: Vector = [
        x + 8,
        y + 5 + spread * interpolate(15, 4, ratio ** 2),
      ];
      const headingDeg = interpolate(-95, -212, ratio ** 0.45) + 14 * spread;
      const middle = getPolarPoint(12, headingDeg, root);
      return formatTaper(
        [
          root,
          middle,
          getPolarPoint(pickInRange(random, 8, 17), headingDeg - 16, middle),
        ],
        1.7,
      );
    });
  return [
    drawSoftLine(axis, 30, HAIR.light, 0.6),
    drawGlow([112, -142], [52, 19], HAIR.light, 0.4, { rotationDeg: 16 }),
    fillPath(formatHairs(130), HAIR.light, 0.8),
    fillPath(formatHairs(90), HAIR.shade, 0.75),
  ];
}

export const drawBrow = cacheDrawing(createBrowShapes);
