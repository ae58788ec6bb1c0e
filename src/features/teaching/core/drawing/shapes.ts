import {
  getPolarPoint,
  measureHeadingDeg,
  ORIGIN,
  type Vector,
} from './geometry';

export interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

/** In user space. A radial gradient is circular and has no focal point, which Android ignores. */
export type Gradient = { stops: readonly GradientStop[] } & (
  | { kind: 'linear'; from: Vector; to: Vector }
  | { kind: 'radial'; center: Vector; radius: number }
);

export type Paint = string | Gradient;

export interface PathShape {
  kind: 'path';
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  dashLength?: number;
  opacity: number;
}

/** Applied in the order: scale, rotation, translation. */
export interface Transform {
  offset?: Vector;
  scale?: number | Vector;
  rotationDeg?: number;
}

export type Shape =
  | PathShape
  | { kind: 'transform'; transform: Transform; children: Shapes }
  | { kind: 'clip'; path: string; children: Shapes };

/** Painted in order. `false` draws nothing, for conditional parts. */
export type Shapes = Shape | false | readonly Shapes[];

/** A colour, spaced evenly among the stops, or an offset, a colour and an optional opacity. */
type StopInput = string | readonly [number, string, number?];

function parseStops(stops: readonly StopInput[]): GradientStop[] {
  return stops.map((stop, index) =>
    typeof stop === 'string'
      ? { offset: index / (stops.length - 1), color: stop, opacity: 1 }
      : { offset: stop[0], color: stop[1], opacity: stop[2] ?? 1 },
  );
}

export function createLinearGradient(
  from: Vector,
  to: Vector,
  ...stops: StopInput[]
): Gradient {
  return { kind: 'linear', from, to, stops: parseStops(stops) };
}

export function createRadialGradient(
  center: Vector,
  radius: number,
  ...stops: StopInput[]
): Gradient {
  return { kind: 'radial', center, radius, stops: parseStops(stops) };
}

export function fillPath(path: string, fill: Paint, opacity = 1): PathShape {
  return { kind: 'path', path, fill, opacity };
}

export function strokePath(
  path: string,
  stroke: Paint,
  strokeWidth: number,
  opacity = 1,
): PathShape {
  return { kind: 'path', path, stroke, strokeWidth, opacity };
}

export function strokeDashedPath(
  path: string,
  stroke: Paint,
  strokeWidth: number,
  opacity = 1,
): PathShape {
  return {
    ...strokePath(path, stroke, strokeWidth, opacity),
    dashLength: 2.6 * strokeWidth,
  };
}

export function outlinePath(
  path: string,
  fill: Paint,
  stroke: Paint,
  strokeWidth = 0.8,
): PathShape {
  return { kind: 'path', path, fill, stroke, strokeWidth, opacity: 1 };
}

/** `path` must be one closed subpath: the two platforms disagree on the clip rule. */
export function clipShapes(path: string, ...children: Shapes[]): Shape {
  return { kind: 'clip', path, children };
}

export function transformShapes(
  transform: Transform,
  ...children: Shapes[]
): Shape {
  return { kind: 'transform', transform, children };
}

export function getScaleFactors({ scale = 1 }: Transform): Vector {
  return typeof scale === 'number' ? [scale, scale] : scale;
}

export function transformPoint(transform: Transform, [x, y]: Vector): Vector {
  const [scaleX, scaleY] = getScaleFactors(transform);
  const scaled: Vector = [x * scaleX, y * scaleY];
  return getPolarPoint(
    Math.hypot(...scaled),
    measureHeadingDeg(ORIGIN, scaled) + (transform.rotationDeg ?? 0),
    transform.offset,
  );
}

/** Resolves nested lists and conditional parts. Groups keep their children. */
export function flattenShapes(shapes: Shapes): Shape[] {
  if (shapes === false) {
    return [];
  }
  return 'kind' in shapes ? [shapes] : shapes.flatMap(flattenShapes);
}
