import { formatCompact, formatSigned } from '../../../core/formatNumber';
import { removeRoundingError } from '../../../core/removeRoundingError';
import type { DataTable } from '../../../types/result';
import { roundToLensStepD } from './lensStep';

const MIN_ADD_D = 2.5;
const MAX_ADD_D = 40;

/** Denominators at 6 m and at 20 ft. */
const TABLE_ACUITIES = [
  [15, 50],
  [18, 60],
  [24, 80],
  [30, 100],
  [36, 120],
  [48, 160],
  [60, 200],
  [120, 400],
  [240, 800],
] as const;

export type KestenbaumAdd =
  | { status: 'calculated'; addD: number; workingDistanceCm: number }
  | { status: 'outOfRange'; isAcuityTooGood: boolean };

/** The reciprocal of the best-corrected distance acuity, from 6/15 to 6/240. */
export function calculateKestenbaumAdd(logMar: number): KestenbaumAdd {
  const exactAddD = removeRoundingError(10 ** logMar);
  if (exactAddD < MIN_ADD_D || exactAddD > MAX_ADD_D) {
    return { status: 'outOfRange', isAcuityTooGood: exactAddD < MIN_ADD_D };
  }
  const addD = roundToLensStepD(exactAddD);
  return { status: 'calculated', addD, workingDistanceCm: 100 / addD };
}

/** Highlights the row whose add is `addD`, if there is one. */
export function createKestenbaumTable(addD?: number): DataTable {
  const addsD = TABLE_ACUITIES.map(
    ([metricDenominator]) => metricDenominator / 6,
  );
  return {
    title: 'Add for common acuities',
    columns: ['6 m', '20 ft', 'Add', 'Distance'],
    rows: TABLE_ACUITIES.map(([metricDenominator, imperialDenominator]) => [
      `6/${metricDenominator}`,
      `20/${imperialDenominator}`,
      formatSigned(metricDenominator / 6, 2),
      `${formatCompact(600 / metricDenominator, 1)} cm`,
    ]),
    highlightedRowIndexes: addsD.flatMap((rowAddD, index) =>
      rowAddD === addD ? [index] : [],
    ),
  };
}
