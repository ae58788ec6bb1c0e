import { convertToRadians } from '../../../core/angles';
import { createIndexes, type Point } from '../../../core/math';
import { colors } from '../../../theme';
import type { VectorDrawing } from '../../../types/result';
import type { HeadPosture } from '../core/headPosture';

type Polyline = readonly (readonly [x: number, y: number])[];
type DrawingPath = VectorDrawing['paths'][number];

const PANEL_WIDTH = 110;
const CENTER_Y = 58;

function createEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Polyline {
  return createIndexes(25).map(index => {
    const angleRad = (2 * Math.PI * index) / 24;
    return [x + radiusX * Math.cos(angleRad), y + radiusY * Math.sin(angleRad)];
  });
}

/** Turns the outlines anticlockwise about (0, 0), then moves that point to `center`. */
function createPathData(
  polylines: readonly Polyline[],
  center: Point,
  angleDeg: number,
): string {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  const formatPoint = ([x, y]: Polyline[number]): string =>
    `${(center.x + x * cosine + y * sine).toFixed(1)} ${(center.y - x * sine + y * cosine).toFixed(1)}`;
  return polylines
    .map(points => `M${points.map(formatPoint).join('L')}`)
    .join('');
}

interface HeadView {
  title: string;
  /** Drawn unrotated. */
  body: readonly Polyline[];
  head: readonly Polyline[];
  features: readonly Polyline[];
  /** Drawn twice: unrotated as the reference, and turning with the head. */
  axis: Polyline;
  hasSideLabels: boolean;
}

// In each view a positive angle of HeadPosture is an anticlockwise turn of the head.
// prettier-ignore
const VIEWS = {
  front: {
    title: 'From the front',
    body: [[[-40, 48], [-36, 39], [-9, 33], [-9, 10], [9, 10], [9, 33], [36, 39], [40, 48]]],
    head: [createEllipse(0, 0, 22, 28)],
    features: [createEllipse(-9, -2, 1.5), createEllipse(9, -2, 1.5), [[-6, 14], [0, 16], [6, 14]]],
    axis: [[0, -18], [0, -46]],
    hasSideLabels: true,
  },
  // The examiner is at the bottom, so the patient's right stays on the left.
  above: {
    title: 'From above',
    body: [createEllipse(0, -2, 42, 12)],
    head: [[[-6, 22], [0, 32], [6, 22]], createEllipse(0, 0, 20, 24)],
    features: [],
    axis: [[0, 0], [0, 46]],
    hasSideLabels: true,
  },
  side: {
    title: 'From the side',
    body: [[[-24, 48], [-13, 32], [-13, 10], [5, 10], [5, 33], [14, 48]]],
    head: [[[21, -4], [30, 8], [19, 11]], createEllipse(0, 0, 23, 28)],
    features: [createEllipse(13, -4, 1.5), [[11, 16], [17, 16]]],
    axis: [[26, -4], [50, -4]],
    hasSideLabels: false,
  },
} as const satisfies Record<string, HeadView>;

function drawView(
  view: HeadView,
  center: Point,
  angleDeg: number,
): DrawingPath[] {
  const outline = { stroke: colors.accent, strokeWidth: 1.3 };
  return [
    { d: createPathData(view.body, center, 0), fill: colors.border },
    ...view.head.map(polyline => ({
      d: createPathData([polyline], center, angleDeg),
      fill: colors.page,
      ...outline,
    })),
    ...view.features.map(polyline => ({
      d: createPathData([polyline], center, angleDeg),
      ...outline,
    })),
    {
      d: createPathData([view.axis], center, 0),
      stroke: colors.inputBorder,
      strokeWidth: 1.3,
    },
    {
      d: createPathData([view.axis], center, angleDeg),
      stroke: colors.goldDeep,
      strokeWidth: 2,
    },
  ];
}

export function createPostureDrawing({
  tiltDeg,
  turnDeg,
  chinDeg,
}: HeadPosture): VectorDrawing {
  const panels = [
    { view: VIEWS.front, angleDeg: tiltDeg },
    ...(turnDeg === null ? [] : [{ view: VIEWS.above, angleDeg: turnDeg }]),
    { view: VIEWS.side, angleDeg: chinDeg },
  ];
  const width = 3 * PANEL_WIDTH;
  const getCenterX = (index: number): number =>
    ((index + 0.5) * width) / panels.length;
  const labelStyle = { size: 11, color: colors.secondary };
  return {
    caption: 'R and L are the patient’s right and left',
    width,
    height: 136,
    backgroundColor: colors.surface,
    paths: panels.flatMap(({ view, angleDeg }, index) =>
      drawView(view, { x: getCenterX(index), y: CENTER_Y }, angleDeg),
    ),
    labels: panels.flatMap(({ view }, index) => {
      const x = getCenterX(index);
      const sideLabels = [
        { text: 'R', x: x - 38, y: 24 },
        { text: 'L', x: x + 38, y: 24 },
      ];
      return [
        { text: view.title, x, y: 121 },
        ...(view.hasSideLabels ? sideLabels : []),
      ].map(label => ({ ...label, ...labelStyle }));
    }),
  };
}
