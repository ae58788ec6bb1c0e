import { EYES } from '../../../core/eye';
import { removeRoundingError } from '../../../core/removeRoundingError';
import type { Eye } from '../../../types/records';
import type { DataTable } from '../../../types/result';

export const MIN_CHART_AGE_MONTHS = 36;

export interface AcuityPair {
  /** The difference between the eyes is in whole lines for Snellen, and unrounded for logMAR. */
  notation: 'snellen' | 'logMar';
  logMars: Record<Eye, number>;
}

interface AgeLimit {
  minAgeMonths: number;
  ageLabel: string;
  lineIndex: number;
  acuityLabel: string;
}

/** Oldest first. The screening lines and the limits for bilateral amblyopia are the same. */
const AGE_LIMITS: readonly AgeLimit[] = [
  {
    minAgeMonths: 60,
    ageLabel: '5 years and over',
    lineIndex: 2,
    acuityLabel: '6/9 (20/30)',
  },
  {
    minAgeMonths: 48,
    ageLabel: '4 years',
    lineIndex: 3,
    acuityLabel: '6/12 (20/40)',
  },
  {
    minAgeMonths: MIN_CHART_AGE_MONTHS,
    ageLabel: '3 years',
    lineIndex: 4,
    acuityLabel: '6/15 (20/50)',
  },
];

export interface AcuityComparison {
  limit: AgeLimit;
  lineDifference: number;
  /** Set only when the eyes differ by two lines or more. */
  worseEye: Eye | null;
  eyesBeyondLimit: Eye[];
}

type AmblyopiaClassification =
  'notMet' | 'unilateral' | 'bilateral' | 'bilateralAsymmetric';

/** The nearest chart line: 20/30, 20/32 and 6/9 are all line 2. */
export function calculateLineIndex(logMar: number): number {
  return Math.round(removeRoundingError(10 * logMar));
}

export function compareAcuities(
  ageMonths: number,
  { notation, logMars }: AcuityPair,
): AcuityComparison {
  const limit = AGE_LIMITS.find(
    ({ minAgeMonths }) => ageMonths >= minAgeMonths,
  );
  if (!limit) {
    throw new RangeError(
      `ageMonths must be at least ${MIN_CHART_AGE_MONTHS}, received ${ageMonths}`,
    );
  }
  const signedLineDifference =
    notation === 'snellen'
      ? calculateLineIndex(logMars.right) - calculateLineIndex(logMars.left)
      : removeRoundingError(10 * (logMars.right - logMars.left));
  const lineDifference = Math.abs(signedLineDifference);
  const poorerEye = signedLineDifference > 0 ? 'right' : 'left';
  return {
    limit,
    lineDifference,
    worseEye: lineDifference >= 2 ? poorerEye : null,
    eyesBeyondLimit: EYES.filter(
      eye => calculateLineIndex(logMars[eye]) > limit.lineIndex,
    ),
  };
}

/** The acuity criteria only: amblyopia also needs a cause. */
export function classifyAmblyopia({
  worseEye,
  eyesBeyondLimit,
}: AcuityComparison): AmblyopiaClassification {
  if (eyesBeyondLimit.length === 2) {
    return worseEye ? 'bilateralAsymmetric' : 'bilateral';
  }
  return worseEye ? 'unilateral' : 'notMet';
}

export function meetsReferralCriteria({
  worseEye,
  eyesBeyondLimit,
}: AcuityComparison): boolean {
  return worseEye !== null || eyesBeyondLimit.length > 0;
}

export const AGE_LIMIT_TABLE: DataTable = {
  title: 'Acuity limit for age',
  columns: ['Age', 'Limit'],
  rows: AGE_LIMITS.map(({ ageLabel, acuityLabel }) => [
    ageLabel,
    acuityLabel,
  ]).reverse(),
  footnote: 'An eye at the limit is within it.',
};
