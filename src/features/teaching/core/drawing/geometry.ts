import { convertToRadians } from '../../../../core/angles';
import { clamp, createIndexes } from '../../../../core/math';
import type { Random } from '../../../../core/random';
import { requireDefined } from '../../../../core/requireDefined';

/** x and y in drawing units. y increases downwards, so angles increase clockwise. */
export type Vector = readonly [number, number];
export type Polyline = readonly Vector[];

export const ORIGIN: Vector = [0, 0];

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function interpolatePoint(
  from: Vector,
  to: Vector,
  ratio: number,
): Vector {
  return [
    interpolate(from[0], to[0], ratio),
    interpolate(from[1], to[1], ratio),
  ];
}

export function measureDistance(from: Vector, to: Vector): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureHeadingDeg(from: Vector, to: Vector): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function getPolarPoint(
  radius: number,
  angleDeg: number,
  [x, y]: Vector = ORIGIN,
): Vector {
  const angleRad = convertToRadians(angleDeg);
  return [x + radius * Math.cos(angleRad), y + radius * Math.sin(angleRad)];
}

/** A bell curve that is 1 at `offset` 0 and 1/e at `offset` ±`width`. */
export function calculateGaussian(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

/** Calls `createItem` with `count` evenly spaced values from `from` to `to`, inclusive. */
export function sampleRange<Item>(
  from: number,
  to: number,
  count: number,
  createItem: (value: number, index: number) => Item,
): Item[] {
  // A plain loop, because each picture calls this thousands of times.
  const items: Item[] = [];
  const lastIndex = Math.max(count - 1, 1);
  for (let index = 0; index < count; index++) {
    items.push(createItem(interpolate(from, to, index / lastIndex), index));
  }
  return items;
}

export function sampleArc(
  radius: number,
  fromDeg: number,
  toDeg: number,
  center: Vector = ORIGIN,
): Vector[] {
  const pointCount = Math.ceil(Math.abs(toDeg - fromDeg) / 3) + 1;
  return sampleRange(fromDeg, toDeg, pointCount, angleDeg =>
    getPolarPoint(radius, angleDeg, center),
  );
}

/** Returns the point at `index`, clamped to the ends of `points`. */
export function getPoint(points: Polyline, index: number): Vector {
  return requireDefined(
    points[clamp(index, 0, points.length - 1)],
    'polyline point',
  );
}

/** `ratio` runs from 0 at the first point to 1 at the last, evenly by index. */
export function getPointAtRatio(points: Polyline, ratio: number): Vector {
  const position = ratio * (points.length - 1);
  const index = Math.floor(position);
  return interpolatePoint(
    getPoint(points, index),
    getPoint(points, index + 1),
    position - index,
  );
}

export function getTangentDeg(points: Polyline, index: number): number {
  return measureHeadingDeg(
    getPoint(points, index - 1),
    getPoint(points, index + 1),
  );
}

/** Samples the Catmull-Rom spline through `knots`, with `stepCount` steps between neighbours. */
export function sampleSpline(knots: Polyline, stepCount = 6): Vector[] {
  const lastIndex = knots.length - 1;
  return sampleRange(0, lastIndex, lastIndex * stepCount + 1, position => {
    const index = Math.floor(position);
    const t = position - index;
    const a = getPoint(knots, index - 1);
    const b = getPoint(knots, index);
    const c = getPoint(knots, index + 1);
    const d = getPoint(knots, index + 2);
    const evaluateAxis = (axis: 0 | 1): number =>
      b[axis] +
      0.5 *
        t *
        (c[axis] -
          a[axis] +
          t *
            (2 * a[axis] -
              5 * b[axis] +
              4 * c[axis] -
              d[axis] +
              t * (3 * (b[axis] - c[axis]) + d[axis] - a[axis])));
    return [evaluateAxis(0), evaluateAxis(1)];
  });
}

/** Parses "x,y x,y …", the notation of an SVG `points` attribute. */
export function parsePoints(text: string): Vector[] {
  return text.split(' ').map(pair => {
    const [x = NaN, y = NaN] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** Samples the spline through knots in the notation of `parsePoints`. */
export function parseSpline(text: string, stepCount?: number): Vector[] {
  return sampleSpline(parsePoints(text), stepCount);
}

/** Moves each point along its normal. A positive distance is to the right of travel. */
export function offsetPolyline(
  points: Polyline,
  getDistance: (ratio: number) => number,
): Vector[] {
  return points.map((point, index) =>
    getPolarPoint(
      getDistance(index / (points.length - 1)),
      getTangentDeg(points, index) + 90,
      point,
    ),
  );
}

export function translatePoints(
  points: Polyline,
  dx: number,
  dy: number,
): Vector[] {
  return points.map(([x, y]) => [x + dx, y + dy]);
}

export function reversePoints(points: Polyline): Vector[] {
  return [...points].reverse();
}

export function pickInRange(random: Random, min: number, max: number): number {
  return interpolate(min, max, random());
}

/** Returns `count` points distributed uniformly over a disc. */
export function scatterPoints(
  random: Random,
  count: number,
  center: Vector,
  radius: number,
): Vector[] {
  return createIndexes(count).map(() =>
    getPolarPoint(radius * Math.sqrt(random()), 360 * random(), center),
  );
}
