import {
  calculateVisualAngleDeg,
  convertToRadians,
} from '../../../core/angles';
import {
  convertDpToMm,
  convertMmToDp,
  type DisplayScale,
} from '../../../core/displayScale';
import { clamp, type Point, type Size } from '../../../core/math';

// Grid coordinates are in cells from the fixation dot, as the patient sees the grid:
// x to their right and y downwards, each from −10 to 10.

export const CELLS_PER_QUADRANT = 10;
export const CELLS_PER_GRID = 2 * CELLS_PER_QUADRANT;
const STANDARD_CELL_MM = 5;
/** Leaves room for the fixation dot at a quadrant's corner. */
const FIELD_MARGIN_DP = 8;

export type Quadrant = 'upperLeft' | 'upperRight' | 'lowerLeft' | 'lowerRight';

export const QUADRANTS: readonly Quadrant[] = [
  'upperLeft',
  'upperRight',
  'lowerLeft',
  'lowerRight',
];

export const QUADRANT_LABELS: Record<Quadrant, string> = {
  upperLeft: 'Upper left',
  upperRight: 'Upper right',
  lowerLeft: 'Lower left',
  lowerRight: 'Lower right',
};

/** The direction of each quadrant from the fixation dot. */
export const QUADRANT_SIGNS: Record<Quadrant, Point> = {
  upperLeft: { x: -1, y: -1 },
  upperRight: { x: 1, y: -1 },
  lowerLeft: { x: -1, y: 1 },
  lowerRight: { x: 1, y: 1 },
};

/** `full` is the 10 cm grid, and `fitted` is the whole grid at a smaller size. */
export type GridView = 'full' | 'fitted' | Quadrant;

/** The visible square of the grid, and its scale in the units of the drawing. */
export interface GridRegion {
  /** The grid coordinates of the square's top left corner. */
  minCell: Point;
  cellCount: number;
  cellSize: number;
}

/** A region whose `cellSize` is in dp. */
export interface GridLayout extends GridRegion {
  view: GridView;
  cellMm: number;
}

export const WHOLE_GRID = {
  minCell: { x: -CELLS_PER_QUADRANT, y: -CELLS_PER_QUADRANT },
  cellCount: CELLS_PER_GRID,
} as const;

function calculateAvailableMm(
  { width, height }: Size,
  scale: DisplayScale,
): number {
  return convertDpToMm(Math.min(width, height) - 2 * FIELD_MARGIN_DP, scale);
}

/** The views that this field can show, the default first. */
export function listGridViews(
  fieldSize: Size,
  scale: DisplayScale,
): readonly [GridView, ...GridView[]] {
  const cellCount = calculateAvailableMm(fieldSize, scale) / STANDARD_CELL_MM;
  if (cellCount >= CELLS_PER_GRID) {
    return ['full'];
  }
  return cellCount >= CELLS_PER_QUADRANT
    ? ['upperLeft', 'upperRight', 'lowerLeft', 'lowerRight', 'fitted']
    : ['fitted'];
}

/** Uses the field's default view when it cannot show `requestedView`. */
export function layOutGrid(
  requestedView: GridView,
  fieldSize: Size,
  scale: DisplayScale,
): GridLayout {
  const views = listGridViews(fieldSize, scale);
  const view = views.includes(requestedView) ? requestedView : views[0];
  const cellMm =
    view === 'fitted'
      ? calculateAvailableMm(fieldSize, scale) / CELLS_PER_GRID
      : STANDARD_CELL_MM;
  const sizes = { view, cellMm, cellSize: convertMmToDp(cellMm, scale) };
  if (view === 'full' || view === 'fitted') {
    return { ...sizes, ...WHOLE_GRID };
  }
  const { x, y } = QUADRANT_SIGNS[view];
  return {
    ...sizes,
    minCell: {
      x: Math.min(0, x * CELLS_PER_QUADRANT),
      y: Math.min(0, y * CELLS_PER_QUADRANT),
    },
    cellCount: CELLS_PER_QUADRANT,
  };
}

/** The position of `cell` from the region's top left corner. */
export function convertCellToPosition(
  cell: Point,
  { minCell, cellSize }: GridRegion,
): Point {
  return {
    x: (cell.x - minCell.x) * cellSize,
    y: (cell.y - minCell.y) * cellSize,
  };
}

/** The inverse of `convertCellToPosition`, clamped to the region. */
export function convertPositionToCell(
  position: Point,
  { minCell, cellCount, cellSize }: GridRegion,
): Point {
  return {
    x: minCell.x + clamp(position.x / cellSize, 0, cellCount),
    y: minCell.y + clamp(position.y / cellSize, 0, cellCount),
  };
}

export function calculateOneDegreeDistanceMm(cellMm: number): number {
  return cellMm / Math.tan(convertToRadians(1));
}

export function calculateGridAnglesDeg(
  cellMm: number,
  distanceMm: number,
): { cellDeg: number; gridDeg: number } {
  return {
    cellDeg: calculateVisualAngleDeg(cellMm, distanceMm),
    gridDeg: calculateVisualAngleDeg(cellMm * CELLS_PER_GRID, distanceMm),
  };
}
