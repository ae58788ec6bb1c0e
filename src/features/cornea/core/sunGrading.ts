import { requireDefined } from '../../../core/requireDefined';
import type { DataTable } from '../../../types/result';

interface SunGrade {
  grade: string;
  maxCellCount: number;
  cellLabel: string;
  /** Null for 0.5+, which is not a grade of flare. */
  flareLabel: string | null;
}

export const SUN_GRADES: readonly SunGrade[] = [
  { grade: '0', maxCellCount: 0, cellLabel: '0', flareLabel: 'None' },
  { grade: '0.5+', maxCellCount: 5, cellLabel: '1–5', flareLabel: null },
  { grade: '1+', maxCellCount: 15, cellLabel: '6–15', flareLabel: 'Faint' },
  {
    grade: '2+',
    maxCellCount: 25,
    cellLabel: '16–25',
    flareLabel: 'Moderate; iris and lens clear',
  },
  {
    grade: '3+',
    maxCellCount: 50,
    cellLabel: '26–50',
    flareLabel: 'Marked; iris and lens hazy',
  },
  {
    grade: '4+',
    maxCellCount: Infinity,
    cellLabel: 'Over 50',
    flareLabel: 'Intense; fibrin or plastic aqueous',
  },
];

export function gradeCells(cellCount: number): SunGrade {
  return requireDefined(
    SUN_GRADES.find(({ maxCellCount }) => cellCount <= maxCellCount),
    `grade for cellCount ${cellCount}`,
  );
}

export const SUN_TABLE: DataTable = {
  title: 'SUN anterior chamber grades',
  columns: ['Grade', 'Cells', 'Flare'],
  rows: SUN_GRADES.map(({ grade, cellLabel, flareLabel }) => [
    grade,
    cellLabel,
    flareLabel ?? 'No such grade',
  ]),
  footnote:
    'Cells are counted in a 1 × 1 mm slit beam. Cells and flare are graded separately.',
};
