import type { Random } from '../../../../core/random';
import {
  getPoint,
  getPolarPoint,
  interpolate,
  offsetPolyline,
  pickInRange,
  reversePoints,
  sampleRange,
  sampleSpline,
  type Polyline,
  type Vector,
} from './geometry';

function formatCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoint([x, y]: Vector): string {
  return `${formatCoordinate(x)} ${formatCoordinate(y)}`;
}

export function formatPolyline(points: Polyline): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: Polyline): string {
  return `${formatPolyline(points)}Z`;
}

/** The region between two edges that run in the same direction. */
export function formatBand(firstEdge: Polyline, secondEdge: Polyline): string {
  return formatPolygon([...firstEdge, ...reversePoints(secondEdge)]);
}

/** A line whose width varies; `getWidth` receives 0 at the start and 1 at the end. */
export function formatRibbon(
  points: Polyline,
  getWidth: (ratio: number) => number,
): string {
  return formatBand(
    offsetPolyline(points, ratio => getWidth(ratio) / 2),
    offsetPolyline(points, ratio => -getWidth(ratio) / 2),
  );
}

export function formatTaper(
  points: Polyline,
  startWidth: number,
  endWidth = 0,
): string {
  return formatRibbon(points, ratio =>
    interpolate(startWidth, endWidth, ratio),
  );
}

/** A line that is `width` wide in the middle and pointed at both ends. */
export function formatSpindle(points: Polyline, width: number): string {
  return formatRibbon(points, ratio => width * Math.sin(Math.PI * ratio));
}

export function formatEllipse(
  [x, y]: Vector,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 1 `;
  const start = formatPoint([x - radiusX, y]);
  return `M${start}${arc}${formatPoint([x + radiusX, y])}${arc}${start}Z`;
}

/** An annulus. Its inner circle winds in reverse, so that the non-zero rule leaves it unfilled. */
export function formatRing(
  center: Vector,
  outerRadius: number,
  innerRadius: number,
): string {
  return (
    formatEllipse(center, outerRadius) +
    formatEllipse(center, innerRadius).replace(/ 0 0 1 /g, ' 0 0 0 ')
  );
}

export function formatRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** An irregular rounded spot. */
export function formatBlob(
  random: Random,
  center: Vector,
  radius: number,
): string {
  const knots = sampleRange(0, 315, 8, angleDeg =>
    getPolarPoint(radius * pickInRange(random, 0.72, 1.2), angleDeg, center),
  );
  // Repeated knots at both ends give the closed spline a continuous tangent.
  const stepCount = radius > 4 ? 4 : 2;
  const points = sampleSpline(
    [getPoint(knots, 7), ...knots, ...knots.slice(0, 2)],
    stepCount,
  );
  return formatPolygon(points.slice(stepCount, -stepCount));
}

/** Merges one subpath per item into one path, which renders as a single element. */
export function mergePaths<Item>(
  items: readonly Item[],
  formatItem: (item: Item, index: number) => string,
): string {
  return items.map(formatItem).join('');
}

/** Merges one subpath for each of `count` evenly spaced values from `from` to `to`. */
export function repeatPath(
  from: number,
  to: number,
  count: number,
  formatItem: (value: number, index: number) => string,
): string {
  return sampleRange(from, to, count, formatItem).join('');
}
