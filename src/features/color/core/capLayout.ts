import { createIndexes, type Point, type Size } from '../../../core/math';
import { MOVABLE_CAP_NUMBERS } from './caps';

export interface CapLayout {
  /** The side of each cap's touch target. */
  cellSize: number;
  /** Centres in the tray, pilot first. Rows alternate in direction, so consecutive slots always adjoin. */
  traySlots: Point[];
  /** Centres of the caps that are not in the tray. */
  looseSlots: Point[];
}

interface GridShape {
  trayColumnCount: number;
  looseColumnCount: number;
  isSideBySide: boolean;
}

const LOOSE_SLOT_COUNT = MOVABLE_CAP_NUMBERS.length;
const TRAY_SLOT_COUNT = LOOSE_SLOT_COUNT + 1;
const MAX_CELL_SIZE = 112;
const FIELD_PADDING = 6;
/** Between the tray and the loose caps, in cells. */
const SECTION_GAP = 0.35;

const GRID_SHAPES: readonly GridShape[] = [
  { trayColumnCount: 4, looseColumnCount: 5, isSideBySide: false },
  { trayColumnCount: 6, looseColumnCount: 5, isSideBySide: false },
  { trayColumnCount: 8, looseColumnCount: 8, isSideBySide: false },
  { trayColumnCount: 4, looseColumnCount: 4, isSideBySide: true },
  { trayColumnCount: 6, looseColumnCount: 5, isSideBySide: true },
];

function measureGrid(slotCount: number, columnCount: number): Size {
  return { width: columnCount, height: Math.ceil(slotCount / columnCount) };
}

function layOutShape(shape: GridShape, fieldSize: Size): CapLayout {
  const tray = measureGrid(TRAY_SLOT_COUNT, shape.trayColumnCount);
  const loose = measureGrid(LOOSE_SLOT_COUNT, shape.looseColumnCount);
  const total = shape.isSideBySide
    ? {
        width: tray.width + SECTION_GAP + loose.width,
        height: Math.max(tray.height, loose.height),
      }
    : {
        width: Math.max(tray.width, loose.width),
        height: tray.height + SECTION_GAP + loose.height,
      };
  const cellSize = Math.floor(
    Math.min(
      MAX_CELL_SIZE,
      (fieldSize.width - 2 * FIELD_PADDING) / total.width,
      (fieldSize.height - 2 * FIELD_PADDING) / total.height,
    ),
  );

  /** `side` is −1 for the first section and +1 for the second. */
  function locateSlot(grid: Size, side: number, index: number): Point {
    const rowIndex = Math.floor(index / grid.width);
    const offset = (index % grid.width) - (grid.width - 1) / 2;
    const x = rowIndex % 2 === 0 ? offset : -offset;
    const y = rowIndex - (grid.height - 1) / 2;
    const shiftX = shape.isSideBySide ? (total.width - grid.width) / 2 : 0;
    const shiftY = shape.isSideBySide ? 0 : (total.height - grid.height) / 2;
    return {
      x: fieldSize.width / 2 + cellSize * (x + side * shiftX),
      y: fieldSize.height / 2 + cellSize * (y + side * shiftY),
    };
  }

  return {
    cellSize,
    traySlots: createIndexes(TRAY_SLOT_COUNT).map(index =>
      locateSlot(tray, -1, index),
    ),
    looseSlots: createIndexes(LOOSE_SLOT_COUNT).map(index =>
      locateSlot(loose, 1, index),
    ),
  };
}

/** The grid that gives the largest caps. Loose caps are at the bottom or the right, under the thumb. */
export function layOutCaps(fieldSize: Size): CapLayout {
  return GRID_SHAPES.map(shape => layOutShape(shape, fieldSize)).reduce(
    (best, layout) => (layout.cellSize > best.cellSize ? layout : best),
  );
}

/** The index in the cap order for a cap dropped at `point`, or null if a loose slot is nearest. */
export function findDropIndex(layout: CapLayout, point: Point): number | null {
  const distances = [...layout.traySlots, ...layout.looseSlots].map(slot =>
    Math.hypot(slot.x - point.x, slot.y - point.y),
  );
  const slotIndex = distances.indexOf(Math.min(...distances));
  return slotIndex < TRAY_SLOT_COUNT ? Math.max(0, slotIndex - 1) : null;
}
