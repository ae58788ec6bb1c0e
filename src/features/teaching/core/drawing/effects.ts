import { formatHexColor, parseHexColor } from '../../../../core/color';
import {
  getPoint,
  getPolarPoint,
  getTangentDeg,
  interpolate,
  ORIGIN,
  sampleRange,
  type Polyline,
  type Vector,
} from './geometry';
import { WHITE } from './palette';
import {
  formatEllipse,
  formatPolygon,
  formatPolyline,
  formatSpindle,
  mergePaths,
} from './paths';
import {
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from './shapes';

const GLOW_RADIUS = 50;
const GLOW_PATH = formatEllipse(ORIGIN, GLOW_RADIUS);
const SOFT_LINE_LAYER_COUNT = 5;

export function mixColors(from: string, to: string, ratio: number): string {
  const start = parseHexColor(from);
  const end = parseHexColor(to);
  const mixChannel = (index: 0 | 1 | 2): number =>
    interpolate(start[index], end[index], ratio);
  return formatHexColor([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

/**
 * An ellipse that fades to transparent at its edge, in place of a blur filter.
 * It is fully opaque out to `coreRatio` of its radius.
 */
export function drawGlow(
  center: Vector,
  radii: number | Vector,
  color: string,
  opacity: number,
  { rotationDeg = 0, coreRatio = 0 } = {},
): Shapes {
  const [radiusX, radiusY] = typeof radii === 'number' ? [radii, radii] : radii;
  const gradient = createRadialGradient(
    ORIGIN,
    GLOW_RADIUS,
    ...[1, 0.86, 0.5, 0.15, 0].map(
      (stopOpacity, index) =>
        [interpolate(coreRatio, 1, index / 4), color, stopOpacity] as const,
    ),
  );
  return transformShapes(
    {
      offset: center,
      scale: [radiusX / GLOW_RADIUS, radiusY / GLOW_RADIUS],
      rotationDeg,
    },
    fillPath(GLOW_PATH, gradient, opacity),
  );
}

/** A shadow or highlight along a curve, built from translucent layers of decreasing width. */
export function drawSoftLine(
  points: Polyline,
  width: number,
  color: string,
  opacity: number,
): Shapes {
  return sampleRange(1, 0.2, SOFT_LINE_LAYER_COUNT, widthRatio =>
    fillPath(
      formatSpindle(points, width * widthRatio),
      color,
      opacity / SOFT_LINE_LAYER_COUNT,
    ),
  );
}

/** Arrows that point along each of `lines`, outlined in white for any background. */
export function drawArrows(
  lines: readonly Polyline[],
  color: string,
  width = 2.6,
): Shapes {
  const shafts = mergePaths(lines, formatPolyline);
  const heads = mergePaths(lines, points => {
    const end = getPoint(points, points.length - 1);
    const headingDeg = getTangentDeg(points, points.length - 1);
    return formatPolygon(
      [0, 115, -115].map(angleDeg =>
        getPolarPoint(
          (angleDeg === 0 ? 2.6 : 1.9) * width,
          headingDeg + angleDeg,
          end,
        ),
      ),
    );
  });
  return [
    strokePath(shafts, WHITE, width + 1.8, 0.85),
    outlinePath(heads, WHITE, WHITE, 1.8),
    strokePath(shafts, color, width),
    fillPath(heads, color),
  ];
}
