import { createRandom } from '../../../../core/random';
import { drawGlow } from '../drawing/effects';
import {
  getPolarPoint,
  interpolate,
  ORIGIN,
  pickInRange,
  sampleRange,
  sampleSpline,
  type Vector,
} from '../drawing/geometry';
import { BROWN_IRIS, INK, WHITE, type ColorRamp } from '../drawing/palette';
import {
  formatEllipse,
  formatPolygon,
  formatSpindle,
  repeatPath,
} from '../drawing/paths';
import {
  createRadialGradient,
  fillPath,
  strokePath,
  type Shapes,
} from '../drawing/shapes';

const IRIS_RADIUS = 58;

/** The fibres are the costliest part of a front view, and few variants exist. */
const irisCache = new Map<string, Shapes>();

/** The iris and pupil from the front, centred on the origin. 10 units are 1 mm. */
export function drawIris(colors: ColorRamp, pupilRadius = 19): Shapes {
  const key = `${colors.base} ${pupilRadius}`;
  const shapes = irisCache.get(key) ?? createIrisShapes(colors, pupilRadius);
  irisCache.set(key, shapes);
  return shapes;
}

function createIrisShapes(colors: ColorRamp, pupilRadius: number): Shapes {
  const random = createRandom(11);
  const getRadius = (ratio: number): number =>
    interpolate(pupilRadius, IRIS_RADIUS - 2, ratio);
  const formatFibers = (
    count: number,
    fromRatio: number,
    toRatio: number,
    width: number,
  ): string =>
    repeatPath(0, 360 - 360 / count, count, baseDeg => {
      const angleDeg = baseDeg + pickInRange(random, -2.5, 2.5);
      const start = fromRatio + pickInRange(random, 0, 0.14);
      const end = toRatio - pickInRange(random, 0, 0.22);
      return formatSpindle(
        sampleRange(start, end, 4, ratio =>
          getPolarPoint(
            getRadius(ratio),
            angleDeg + pickInRange(random, -0.9, 0.9),
          ),
        ),
        width * pickInRange(random, 0.5, 1.3),
      );
    });
  const collarette = sampleSpline(
    sampleRange(0, 360, 33, (angleDeg, index) =>
      getPolarPoint(
        getRadius(index % 2 ? pickInRange(random, 0.34, 0.46) : 0.27),
        angleDeg,
      ),
    ),
    2,
  );
  return [
    fillPath(
      formatEllipse(ORIGIN, IRIS_RADIUS + 2.5),
      createRadialGradient(
        ORIGIN,
        IRIS_RADIUS + 2.5,
        [0.3, colors.shade],
        [0.58, colors.base],
        [0.8, colors.base],
        [0.9, colors.shade],
        [0.95, colors.deep],
        [1, colors.deep, 0],
      ),
    ),
    fillPath(formatPolygon(collarette), BROWN_IRIS.light, 0.32),
    fillPath(formatFibers(64, 0, 1.05, 1.3), colors.deep, 0.4),
    fillPath(formatFibers(72, 0.2, 0.95, 1.1), colors.light, 0.55),
    fillPath(formatFibers(15, 0.36, 0.82, 3.4), colors.deep, 0.3),
    strokePath(formatPolygon(collarette), colors.light, 0.8, 0.45),
    drawGlow([14, 34], [34, 19], colors.light, 0.4, { rotationDeg: -22 }),
    fillPath(formatEllipse(ORIGIN, pupilRadius + 1.3), BROWN_IRIS.deep, 0.75),
    fillPath(formatEllipse(ORIGIN, pupilRadius), INK),
  ];
}

export function drawCornealReflex(center: Vector): Shapes {
  return [
    drawGlow(center, 14, WHITE, 0.4),
    fillPath(formatEllipse(center, 6.2, 5.6), WHITE, 0.95),
  ];
}
