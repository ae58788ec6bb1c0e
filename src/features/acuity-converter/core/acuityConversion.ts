import {
  ACUITY_LINES,
  calculateLetterScore,
  calculateMSize,
  formatDecimalAcuity,
  formatLogMar,
  formatSnellen,
  N_POINTS_PER_M,
  type SnellenAcuity,
} from '../../../core/acuityNotation';
import { formatCompact, formatDecimal } from '../../../core/formatNumber';
import { roundToStep } from '../../../core/math';
import type { DataTable, ResultSummary } from '../../../types/result';

/** At most one notation is present. */
interface AcuityEntry {
  snellen?: SnellenAcuity;
  logMar?: number;
  decimal?: number;
  letterScore?: number;
  mSize?: number;
  nSize?: number;
  readingDistanceCm?: number;
}

interface AcuityLabels {
  logMar: string;
  metric: string;
  imperial: string;
  decimal: string;
  letterScore: string;
  mSize: string;
  nSize: string;
}

/** Unrounded. Undefined when no notation is present, or a print size lacks its distance. */
export function convertToLogMar(entry: AcuityEntry): number | undefined {
  const { snellen, logMar, decimal, letterScore, nSize, readingDistanceCm } =
    entry;
  const mSize = nSize === undefined ? entry.mSize : nSize / N_POINTS_PER_M;
  if (mSize !== undefined) {
    return readingDistanceCm === undefined
      ? undefined
      : Math.log10((100 * mSize) / readingDistanceCm);
  }
  if (decimal !== undefined) {
    return -Math.log10(decimal);
  }
  return letterScore === undefined
    ? (snellen?.logMar ?? logMar)
    : (85 - letterScore) / 50;
}

/** Chart labels are rounded: 6/38 is logMAR 0.802, and its 20 ft label is 20/125, not 20/127. */
function snapToChartLine(logMar: number): number {
  return (
    ACUITY_LINES.find(
      line => formatLogMar(line.logMar) === formatLogMar(logMar),
    )?.logMar ?? logMar
  );
}

/** With the precision of a near card's labels: 0.63, 1.25, 6.3. */
function formatMSize(mSize: number): string {
  if (mSize < 1) {
    return formatCompact(mSize, 2);
  }
  return formatCompact(roundToStep(mSize, mSize < 2 ? 0.05 : 0.1), 2);
}

function formatLetterScore(logMar: number): string {
  const letterCount = Math.round(calculateLetterScore(logMar));
  if (letterCount < 0) {
    return 'Under 0';
  }
  return letterCount > 100 ? 'Over 100' : formatDecimal(letterCount, 0);
}

export function formatAcuityLabels(
  exactLogMar: number,
  readingDistanceCm: number,
): AcuityLabels {
  const logMar = snapToChartLine(exactLogMar);
  const mSize = calculateMSize(logMar, 10 * readingDistanceCm);
  const nSize = N_POINTS_PER_M * mSize;
  return {
    logMar: formatLogMar(logMar),
    metric: formatSnellen(logMar, 'm'),
    imperial: formatSnellen(logMar, 'ft'),
    decimal: formatDecimalAcuity(logMar),
    letterScore: formatLetterScore(logMar),
    mSize: `${formatMSize(mSize)} M`,
    nSize: `N${formatCompact(nSize, nSize < 3 ? 1 : 0)}`,
  };
}

/** Leads with logMAR, or with Snellen when logMAR is what was entered. */
export function summarizeAcuity(
  logMar: number,
  readingDistanceCm: number,
  isLogMarEntered: boolean,
): ResultSummary {
  const labels = formatAcuityLabels(logMar, readingDistanceCm);
  const distance = `${formatCompact(readingDistanceCm)}\u00A0cm`;
  return {
    title: 'Visual acuity',
    ...(isLogMarEntered
      ? { value: labels.metric, unit: 'Snellen' }
      : { value: labels.logMar, unit: 'logMAR' }),
    readings: [
      isLogMarEntered
        ? { label: 'logMAR', value: labels.logMar }
        : { label: '6 m', value: labels.metric },
      { label: '20 ft', value: labels.imperial },
      { label: 'Decimal', value: labels.decimal },
      { label: 'Letters', value: labels.letterScore },
      { label: `At ${distance}`, value: labels.mSize },
      { label: 'Approx.', value: labels.nSize },
    ],
  };
}

/** The index of the chart line within half a line of `logMar`, or −1. */
export function findNearestLineIndex(logMar: number): number {
  return ACUITY_LINES.findIndex(
    line => Math.abs(line.logMar - logMar) <= 0.05 + 1e-9,
  );
}

export function createAcuityTables(
  readingDistanceCm: number,
  highlightedLineIndex: number,
): DataTable[] {
  const lines = ACUITY_LINES.map(line =>
    formatAcuityLabels(line.logMar, readingDistanceCm),
  );
  const highlightedRowIndexes =
    highlightedLineIndex < 0 ? [] : [highlightedLineIndex];
  return [
    {
      title: 'Snellen and decimal',
      columns: ['logMAR', '6 m', '20 ft', 'Decimal'],
      rows: lines.map(line => [
        line.logMar,
        line.metric,
        line.imperial,
        line.decimal,
      ]),
      highlightedRowIndexes,
      footnote:
        'Traditional Snellen lines lie between these: 6/5 is −0.08, 6/9 is 0.18, 6/18 is 0.48 and 6/36 is 0.78.',
    },
    {
      title: `Letter score, and print size at ${formatCompact(readingDistanceCm)} cm`,
      columns: ['logMAR', 'Letters', 'M size', 'N size'],
      rows: lines.map(line => [
        line.logMar,
        line.letterScore,
        line.mSize,
        line.nSize,
      ]),
      highlightedRowIndexes,
      footnote: 'N sizes are approximate.',
    },
  ];
}
