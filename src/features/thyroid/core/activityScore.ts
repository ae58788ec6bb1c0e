import { removeRoundingError } from '../../../core/removeRoundingError';
import type { DataTable } from '../../../types/result';

export const ACTIVITY_SIGN_LABELS = {
  hasAcheAtRest: 'Spontaneous pain behind the eye',
  hasAcheWithGaze: 'Pain on attempted gaze',
  hasLidRedness: 'Eyelid redness',
  hasConjunctivalRedness: 'Conjunctival redness',
  hasLidEdema: 'Eyelid swelling',
  hasChemosis: 'Chemosis',
  hasCaruncularEdema: 'Inflamed caruncle or plica',
} as const;

export const PROGRESSION_LABELS = {
  hasProptosisIncrease: 'Proptosis up by 2 mm or more',
  hasExcursionLoss: 'Excursion down by 8° or more',
  hasAcuityLoss: 'Acuity down by 1 Snellen line or more',
} as const;

export type ActivitySigns = Record<keyof typeof ACTIVITY_SIGN_LABELS, boolean>;
export type Progression = Record<keyof typeof PROGRESSION_LABELS, boolean>;

export interface VisitMeasurements {
  proptosisMm: number;
  excursionDeg: number;
  logMar: number;
}

export interface ActivityScore {
  score: number;
  maximumScore: number;
  minActiveScore: number;
  isActive: boolean;
}

/** Under the smallest step of a Snellen chart (20/70 to 20/80), and over the gap between 6/9 and 6/9.5. */
const MIN_LINE_LOSS_LOG_MAR = 0.05;

export function detectProgression(
  previous: VisitMeasurements,
  current: VisitMeasurements,
): Progression {
  return {
    hasProptosisIncrease:
      removeRoundingError(current.proptosisMm - previous.proptosisMm) >= 2,
    hasExcursionLoss:
      removeRoundingError(previous.excursionDeg - current.excursionDeg) >= 8,
    hasAcuityLoss: current.logMar - previous.logMar >= MIN_LINE_LOSS_LOG_MAR,
  };
}

function countItems<Name extends string>(
  labels: Record<Name, string>,
  items: Record<Name, boolean>,
): number {
  return (Object.keys(labels) as Name[]).filter(name => items[name]).length;
}

/** The 7-item score, or with `progression` the 10-item score. */
export function calculateActivityScore(
  signs: ActivitySigns,
  progression?: Progression,
): ActivityScore {
  const score =
    countItems(ACTIVITY_SIGN_LABELS, signs) +
    (progression ? countItems(PROGRESSION_LABELS, progression) : 0);
  const scale = progression
    ? { maximumScore: 10, minActiveScore: 4 }
    : { maximumScore: 7, minActiveScore: 3 };
  return { score, ...scale, isActive: score >= scale.minActiveScore };
}

export const ACTIVITY_TABLE: DataTable = {
  title: 'One point each',
  columns: ['Item', 'Finding'],
  rows: [
    ...Object.values(ACTIVITY_SIGN_LABELS),
    ...Object.values(PROGRESSION_LABELS),
  ].map((label, index) => [String(index + 1), label]),
  footnote:
    'Items 8 to 10 are for follow-up, against a visit 1 to 3 months earlier.',
};
