import { createIndexes, type Point } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import {
  convertCellToPosition,
  QUADRANT_SIGNS,
  CELLS_PER_QUADRANT,
  type GridRegion,
} from './gridLayout';

// Every path is relative to `origin`, the position of the region's top left corner.

export const LINE_WIDTH_CELLS = 0.05;
export const MARK_WIDTH_CELLS = 0.4;
const FIXATION_RADIUS_CELLS = 0.22;

const FIXATION_CELL: Point = { x: 0, y: 0 };

function locateCell(cell: Point, region: GridRegion, origin: Point): Point {
  const { x, y } = convertCellToPosition(cell, region);
  return { x: origin.x + x, y: origin.y + y };
}

export function createGridLinesPath(
  { cellCount, cellSize }: GridRegion,
  origin: Point,
): string {
  const side = cellCount * cellSize;
  return createIndexes(cellCount + 1)
    .map(
      index =>
        `M${origin.x} ${origin.y + index * cellSize}h${side}M${origin.x + index * cellSize} ${origin.y}v${side}`,
    )
    .join('');
}

export function createFixationPath(region: GridRegion, origin: Point): string {
  const { x, y } = locateCell(FIXATION_CELL, region, origin);
  return createEllipsePath(x, y, FIXATION_RADIUS_CELLS * region.cellSize);
}

/** One open polyline for each list of cells. A single cell becomes a dot under a round line cap. */
export function createPolylinesPath(
  polylines: readonly (readonly Point[])[],
  region: GridRegion,
  origin: Point,
): string {
  return polylines
    .map(cells => {
      const positions = cells.map(cell => {
        const { x, y } = locateCell(cell, region, origin);
        return `${x.toFixed(2)} ${y.toFixed(2)}`;
      });
      return `M${positions.join('L')}${cells.length === 1 ? 'h0.01' : ''}`;
    })
    .join('');
}

/** From the fixation dot to each corner of the grid that lies in `region`. */
export function createDiagonalsPath(region: GridRegion, origin: Point): string {
  const { minCell, cellCount } = region;
  const isInRange = (value: number, min: number): boolean =>
    value >= min && value <= min + cellCount;
  const diagonals = Object.values(QUADRANT_SIGNS)
    .map(({ x, y }) => ({
      x: x * CELLS_PER_QUADRANT,
      y: y * CELLS_PER_QUADRANT,
    }))
    .filter(({ x, y }) => isInRange(x, minCell.x) && isInRange(y, minCell.y))
    .map(corner => [FIXATION_CELL, corner]);
  return createPolylinesPath(diagonals, region, origin);
}
