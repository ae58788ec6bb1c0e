import { convertToRadians } from '../../../core/angles';
import { createIndexes, type Point } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import type { VectorDrawing } from '../../../types/result';
import { getCap, PILOT_CAP_NUMBER } from './caps';
import { AXIS_LABELS, COLOR_AXES, type ColorAxis } from './colorAxis';
import { AXIS_ANGLE_RANGES } from './scoreArrangement';

const PLOT_COLORS = {
  background: '#FAF8F6',
  grid: '#EAE0D9',
  axis: '#9C8178',
  label: '#6E6058',
  trace: '#3A2A20',
} as const;

const PLOT_SIZE = { width: 360, height: 330 };
const ORIGIN: Point = { x: 156, y: 152 };
const UNITS_PER_CHROMA = 3.3;
const GRID_CHROMAS = [14, 28, 42];
const AXIS_RADIUS = 139;
const AXIS_DASH_COUNT = 28;
const CAP_RADIUS = 9;
const CAP_LABEL_OFFSET = 19;

/** u* increases to the right and v* upwards. */
function locateCap(capNumber: number, radialOffset = 0): Point {
  const { u, v } = getCap(capNumber);
  const scale = UNITS_PER_CHROMA + radialOffset / Math.hypot(u, v);
  return { x: ORIGIN.x + scale * u, y: ORIGIN.y - scale * v };
}

function locateOnAxis(axis: ColorAxis, radius: number): Point {
  const { minDeg, maxDeg } = AXIS_ANGLE_RANGES[axis];
  const angleRad = convertToRadians((minDeg + maxDeg) / 2);
  return {
    x: ORIGIN.x + radius * Math.cos(angleRad),
    y: ORIGIN.y - radius * Math.sin(angleRad),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createCirclePath({ x, y }: Point, radius: number): string {
  return createEllipsePath(x, y, radius);
}

function createDashedAxisPath(axis: ColorAxis): string {
  const pitch = (2 * AXIS_RADIUS) / AXIS_DASH_COUNT;
  return createIndexes(AXIS_DASH_COUNT)
    .map(index => {
      const radius = (index + 0.3) * pitch - AXIS_RADIUS;
      return `M${formatPoint(locateOnAxis(axis, radius))}L${formatPoint(locateOnAxis(axis, radius + 0.4 * pitch))}`;
    })
    .join('');
}

/** The caps by hue angle and chroma, joined in the patient's order, over the three confusion axes. */
export function drawArrangementPlot(order: readonly number[]): VectorDrawing {
  const capNumbers = [PILOT_CAP_NUMBER, ...order];
  return {
    caption:
      'The caps joined in the patient’s order from the pilot (P). Crossings run parallel to the axis of confusion.',
    ...PLOT_SIZE,
    backgroundColor: PLOT_COLORS.background,
    paths: [
      {
        d: GRID_CHROMAS.map(chroma =>
          createCirclePath(ORIGIN, Math.round(chroma * UNITS_PER_CHROMA)),
        ).join(''),
        stroke: PLOT_COLORS.grid,
        strokeWidth: 1,
      },
      {
        d: COLOR_AXES.map(createDashedAxisPath).join(''),
        stroke: PLOT_COLORS.axis,
        strokeWidth: 1,
      },
      {
        d: `M${capNumbers.map(capNumber => formatPoint(locateCap(capNumber))).join('L')}`,
        stroke: PLOT_COLORS.trace,
        strokeWidth: 2,
      },
      ...capNumbers.map(capNumber => ({
        d: createCirclePath(locateCap(capNumber), CAP_RADIUS),
        fill: getCap(capNumber).color,
        stroke: PLOT_COLORS.background,
        strokeWidth: 1.5,
      })),
    ],
    labels: [
      ...capNumbers.map(capNumber => ({
        text: capNumber === PILOT_CAP_NUMBER ? 'P' : String(capNumber),
        ...locateCap(capNumber, CAP_LABEL_OFFSET),
        size: 12,
        color: PLOT_COLORS.trace,
      })),
      ...COLOR_AXES.map(axis => ({
        text: AXIS_LABELS[axis],
        ...locateOnAxis(axis, AXIS_RADIUS + (axis === 'tritan' ? 14 : 28)),
        size: 12,
        color: PLOT_COLORS.label,
      })),
    ],
  };
}
