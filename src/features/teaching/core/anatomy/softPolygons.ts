import {
  getPolarPoint,
  interpolatePoint,
  measureDistance,
  ORIGIN,
  parsePoints,
  parseSpline,
  sampleRange,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import { formatPolygon, mergePaths } from '../drawing/paths';
import {
  fillPath,
  strokePath,
  type Paint,
  type Shapes,
} from '../drawing/shapes';

/** One colour of a scene. Its outlines are polygons, so that they can be warped. */
export interface SceneLayer {
  paint: Paint;
  polygons: readonly Polyline[];
}

export interface SceneEffects {
  blurRadius?: number;
  opacity?: number;
  warpPoint?: (point: Vector) => Vector;
}

const BLUR_STROKE_COUNT = 4;
const MAX_WARPED_EDGE_LENGTH = 5;

export function createLayer(paint: Paint, ...polygons: Polyline[]): SceneLayer {
  return { paint, polygons };
}

export function createBox(
  x: number,
  y: number,
  width: number,
  height: number,
): Polyline {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function createOval(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Polyline {
  return sampleRange(0, 360, radiusX > 8 ? 33 : 17, angleDeg => {
    const [unitX, unitY] = getPolarPoint(1, angleDeg, ORIGIN);
    return [x + radiusX * unitX, y + radiusY * unitY];
  });
}

export const createPolygon = parsePoints;
export const createRoundedPolygon = parseSpline;

function subdivideEdges(polygon: Polyline): Vector[] {
  return polygon.flatMap((point, index) => {
    const nextPoint = polygon[(index + 1) % polygon.length] ?? point;
    const stepCount = Math.ceil(
      measureDistance(point, nextPoint) / MAX_WARPED_EDGE_LENGTH,
    );
    return sampleRange(0, 1 - 1 / stepCount, stepCount, ratio =>
      interpolatePoint(point, nextPoint, ratio),
    );
  });
}

function measureThickness(polygon: Polyline): number {
  const measureExtent = (values: number[]): number =>
    Math.max(...values) - Math.min(...values);
  return Math.min(
    measureExtent(polygon.map(([x]) => x)),
    measureExtent(polygon.map(([, y]) => y)),
  );
}

/**
 * Imitates blur without a filter: translucent strokes of increasing width soften each edge,
 * and a layer thinner than the blur fades, as fine detail does.
 */
export function drawSceneLayers(
  layers: readonly SceneLayer[],
  { blurRadius = 0, opacity = 1, warpPoint }: SceneEffects = {},
): Shapes {
  return (
    opacity > 0 &&
    layers.map(({ paint, polygons }) => {
      const path = mergePaths(polygons, polygon =>
        formatPolygon(
          warpPoint ? subdivideEdges(polygon).map(warpPoint) : polygon,
        ),
      );
      if (blurRadius === 0) {
        return fillPath(path, paint, opacity);
      }
      const thickness = measureThickness(polygons[0] ?? []);
      const layerOpacity = opacity * Math.min(1, thickness / (3 * blurRadius));
      return [
        sampleRange(2.4, 0.5, BLUR_STROKE_COUNT, widthRatio =>
          strokePath(path, paint, widthRatio * blurRadius, 0.2 * layerOpacity),
        ),
        fillPath(
          path,
          paint,
          layerOpacity * (thickness > 5 * blurRadius ? 1 : 0.8),
        ),
      ];
    })
  );
}
