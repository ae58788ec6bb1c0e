import { calculateMSize, N_POINTS_PER_M } from '../../../core/acuityNotation';
import { formatBound, type ScoreBound } from '../../../core/chart/scoreText';
import { createDecimalReading } from '../../../core/chart/acuityResult';
import { formatCompact, formatDecimal } from '../../../core/formatNumber';
import type { LabeledValue } from '../../../types/result';

/** Two significant figures, as near cards print it: "0.63 M", "1.0 M", "8.0 M". */
export function formatMSize(logMar: number, distanceMm: number): string {
  const mSize = calculateMSize(logMar, distanceMm);
  return `${formatDecimal(mSize, mSize < 0.995 ? 2 : 1)} M`;
}

export function formatNSize(logMar: number, distanceMm: number): string {
  const nSize = N_POINTS_PER_M * calculateMSize(logMar, distanceMm);
  return `N${formatCompact(nSize, nSize < 4.5 ? 1 : 0)}`;
}

export function listNearReadings(
  logMar: number,
  bound: ScoreBound,
  distanceMm: number,
): LabeledValue[] {
  return [
    createDecimalReading(logMar, bound),
    {
      label: 'M size',
      value: formatBound(formatMSize(logMar, distanceMm), bound, 'lower'),
    },
    {
      label: 'N, approximate',
      value: formatBound(formatNSize(logMar, distanceMm), bound, 'lower'),
    },
  ];
}
