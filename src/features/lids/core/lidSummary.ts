import { EYE_LABELS, EYES } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import type { DataTable, ResultSummary } from '../../../types/result';
import type { EyeMeasures, LidMeasures } from './lidMeasures';

const NOT_MEASURED = '–';

function roundToTenth(valueMm: number): number {
  return (Math.sign(valueMm) * Math.round(10 * Math.abs(valueMm))) / 10;
}

/** Sums the values as they are shown, so that the table adds up. */
function calculateFissureHeightMm({
  mrd1Mm,
  mrd2Mm,
}: EyeMeasures): number | undefined {
  return mrd1Mm === undefined || mrd2Mm === undefined
    ? undefined
    : Math.max(0, roundToTenth(mrd1Mm) + roundToTenth(mrd2Mm));
}

const ROWS: readonly {
  label: string;
  getValueMm: (measures: EyeMeasures) => number | undefined;
}[] = [
  { label: 'MRD1', getValueMm: eye => eye.mrd1Mm },
  { label: 'MRD2', getValueMm: eye => eye.mrd2Mm },
  { label: 'Fissure height', getValueMm: calculateFissureHeightMm },
  { label: 'Fissure width', getValueMm: eye => eye.fissureWidthMm },
  { label: 'Upper scleral show', getValueMm: eye => eye.upperScleralShowMm },
  { label: 'Lower scleral show', getValueMm: eye => eye.lowerScleralShowMm },
  { label: 'Corneal diameter', getValueMm: eye => eye.cornealDiameterMm },
];

function formatMeasure(valueMm: number | undefined): string {
  return valueMm === undefined ? NOT_MEASURED : formatDecimal(valueMm, 1);
}

function createMeasureTable(measures: LidMeasures): DataTable {
  const eyes = EYES.filter(eye => measures[eye]);
  return {
    columns: ['Millimetres', ...eyes.map(eye => EYE_LABELS[eye])],
    rows: ROWS.map(({ label, getValueMm }) => [
      label,
      ...eyes.map(eye => formatMeasure(getValueMm(measures[eye] ?? {}))),
    ]).filter(([, ...cells]) => cells.some(cell => cell !== NOT_MEASURED)),
    footnote:
      'Usual in adults: MRD1 4 to 5, MRD2 about 5, fissure height 8 to 12.',
  };
}

function describeAsymmetry(rightMm: number, leftMm: number): string {
  const differenceMm = roundToTenth(rightMm) - roundToTenth(leftMm);
  if (differenceMm === 0) {
    return 'MRD1 is the same on both sides.';
  }
  const side = differenceMm > 0 ? 'left' : 'right';
  return `MRD1 is ${formatDecimal(Math.abs(differenceMm), 1)} mm less on the ${side}.`;
}

/** Leads with MRD1, which `measures` must have for at least one eye. */
export function summarizeLids(measures: LidMeasures): ResultSummary {
  const rightMm = measures.right?.mrd1Mm;
  const leftMm = measures.left?.mrd1Mm;
  const details = { unit: 'mm', tables: [createMeasureTable(measures)] };
  if (rightMm === undefined || leftMm === undefined) {
    return {
      title: `MRD1 · ${EYE_LABELS[rightMm === undefined ? 'left' : 'right']}`,
      value: formatMeasure(rightMm ?? leftMm),
      ...details,
    };
  }
  return {
    title: 'MRD1',
    value: `R ${formatMeasure(rightMm)} · L ${formatMeasure(leftMm)}`,
    description: describeAsymmetry(rightMm, leftMm),
    ...details,
  };
}
