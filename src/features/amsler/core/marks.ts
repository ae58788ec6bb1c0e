import type { Point } from '../../../core/math';
import type { Eye } from '../../../types/records';
import { QUADRANT_SIGNS, QUADRANTS } from './gridLayout';
import type { VariantId } from './variants';

export type MarkKind = 'distorted' | 'missing';

export const MARK_KINDS: readonly MarkKind[] = ['distorted', 'missing'];

export const MARK_LABELS: Record<MarkKind, string> = {
  distorted: 'Distorted',
  missing: 'Missing',
};

/** Each has a contrast of at least 3:1 on both white and black. */
export const MARK_COLORS: Record<MarkKind, string> = {
  distorted: '#D97400',
  missing: '#2B7DE9',
};

/** What the patient was looking at. It fixes the visual angle of a cell. */
export interface Presentation {
  variantId: VariantId;
  cellMm: number;
  distanceMm: number;
}

export interface Mark {
  kind: MarkKind;
  /** A polyline in grid coordinates. */
  cells: readonly Point[];
  presentation: Presentation;
}

export interface EyeRecord {
  marks: readonly Mark[];
  /** The latest presentation to this eye. */
  presentation: Presentation;
}

/** An eye without a record was not tested. */
export type EyeRecords = Partial<Record<Eye, EyeRecord>>;

const MIN_POINT_SPACING_CELLS = 0.1;

/** Returns `cells` itself when `cell` is too near its last point, which bounds a mark's stored size. */
export function extendPolyline(
  cells: readonly Point[],
  cell: Point,
): readonly Point[] {
  const lastCell = cells[cells.length - 1];
  return lastCell &&
    Math.hypot(cell.x - lastCell.x, cell.y - lastCell.y) <
      MIN_POINT_SPACING_CELLS
    ? cells
    : [...cells, cell];
}

export function listPolylines(
  marks: readonly Mark[],
  kind: MarkKind,
): (readonly Point[])[] {
  return marks.filter(mark => mark.kind === kind).map(mark => mark.cells);
}

/** The side of `eye`'s visual field on the patient's right (`xSign` 1) or left (−1). */
export function getFieldSide(xSign: number, eye: Eye): 'temporal' | 'nasal' {
  return xSign > 0 === (eye === 'right') ? 'temporal' : 'nasal';
}

const CENTRAL_RADIUS_CELLS = 1;

/** The parts of the visual field that `cells` touch: "central", "upper nasal", … */
export function listFieldAreas(cells: readonly Point[], eye: Eye): string[] {
  const outerCells = cells.filter(
    ({ x, y }) => Math.hypot(x, y) > CENTRAL_RADIUS_CELLS,
  );
  const touchedSigns = QUADRANTS.map(
    quadrant => QUADRANT_SIGNS[quadrant],
  ).filter(sign =>
    // A point on an axis, where a quadrant view clamps it, lies in neither adjacent quadrant.
    outerCells.some(({ x, y }) => x * sign.x > 0 && y * sign.y > 0),
  );
  const quadrantNames =
    touchedSigns.length === QUADRANTS.length
      ? ['all four quadrants']
      : touchedSigns.map(
          ({ x, y }) => `${y < 0 ? 'upper' : 'lower'} ${getFieldSide(x, eye)}`,
        );
  return outerCells.length < cells.length
    ? ['central', ...quadrantNames]
    : quadrantNames;
}
