import { getFellowEye } from '../../../core/eye';
import { requireDefined } from '../../../core/requireDefined';
import type { Eye } from '../../../types/records';
import type { DataTable } from '../../../types/result';
import { calculateLineIndex } from './amblyopiaCriteria';

interface SeverityBand {
  severity: 'mild' | 'moderate' | 'severe' | 'beyondTrialRange';
  label: string;
  maxLineIndex: number;
  acuityLabel: string;
  /** For ages 3 to under 7. Null where the trials give no hours. */
  hoursPerDay: string | null;
  evidence: string;
}

const SEVERITY_BANDS: readonly SeverityBand[] = [
  {
    severity: 'mild',
    label: 'Mild',
    maxLineIndex: 2,
    acuityLabel: 'Better than 6/12 (20/40)',
    hoursPerDay: null,
    evidence:
      'This acuity is outside the main trials. Optical correction and review are usual.',
  },
  {
    severity: 'moderate',
    label: 'Moderate',
    maxLineIndex: 6,
    acuityLabel: '6/12 to 6/24 (20/40 to 20/80)',
    hoursPerDay: '2',
    evidence:
      'Patching 2 hours a day was as good as 6 hours. Atropine 1% on the two weekend days was as good as daily.',
  },
  {
    severity: 'severe',
    label: 'Severe',
    maxLineIndex: 13,
    acuityLabel: '6/30 to 6/120 (20/100 to 20/400)',
    hoursPerDay: '6',
    evidence: 'Patching 6 hours a day was as good as full time.',
  },
  {
    severity: 'beyondTrialRange',
    label: 'Beyond the trials',
    maxLineIndex: Infinity,
    acuityLabel: 'Worse than 6/120 (20/400)',
    hoursPerDay: null,
    evidence:
      'The trials give no figure for this acuity. Reconsider structural disease.',
  },
];

export const NO_TRIAL_FOR_AGE =
  'The trials cover ages 3 to 17, so no patching hours are given.';

interface TrialEvidence {
  evidence: string;
  /** The patch or atropine goes on the better-seeing eye. */
  patching: { eye: Eye; hoursPerDay: string } | null;
}

export function findSeverityBand(logMar: number): SeverityBand {
  return requireDefined(
    SEVERITY_BANDS.find(
      band => calculateLineIndex(logMar) <= band.maxLineIndex,
    ),
    `severity band for logMar ${logMar}`,
  );
}

/** For unilateral strabismic or anisometropic amblyopia only. */
export function findTrialEvidence(
  ageMonths: number,
  amblyopicEye: Eye,
  { hoursPerDay, evidence }: SeverityBand,
): TrialEvidence {
  const ageYears = ageMonths / 12;
  const eye = getFellowEye(amblyopicEye);
  if (ageYears < 3 || ageYears >= 18) {
    return { evidence: NO_TRIAL_FOR_AGE, patching: null };
  }
  if (hoursPerDay === null) {
    return { evidence, patching: null };
  }
  if (ageYears < 7) {
    return {
      evidence: `Trials at 3 to 6 years, after glasses. ${evidence}`,
      patching: { eye, hoursPerDay },
    };
  }
  return {
    evidence:
      ageYears < 13
        ? 'At 7 to 12 years, 53% responded to 2 to 6 hours of patching with atropine, against 25% with glasses alone.'
        : 'At 13 to 17 years, 2 to 6 hours of patching helped mainly those never treated before: 47% responded, against 20%.',
    patching: { eye, hoursPerDay: '2 to 6' },
  };
}

export const SEVERITY_TABLE: DataTable = {
  title: 'Trial evidence at 3 to 6 years, after glasses',
  columns: ['Band', 'Amblyopic eye', 'Evidence'],
  rows: SEVERITY_BANDS.map(({ label, acuityLabel, evidence }) => [
    label,
    acuityLabel,
    evidence,
  ]),
};
