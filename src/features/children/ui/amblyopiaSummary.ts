import { EYE_LABELS } from '../../../core/eye';
import { formatCompact, formatCount } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { LabeledValue, ResultSummary } from '../../../types/result';
import {
  classifyAmblyopia,
  compareAcuities,
  meetsReferralCriteria,
  MIN_CHART_AGE_MONTHS,
  type AcuityComparison,
  type AcuityPair,
} from '../core/amblyopiaCriteria';
import {
  findSeverityBand,
  findTrialEvidence,
  NO_TRIAL_FOR_AGE,
} from '../core/amblyopiaEvidence';
import { createPatchDrawing } from './patchDrawing';

export type AmblyopiaCause =
  'strabismusOrAnisometropia' | 'bilateralRefractive' | 'deprivation' | 'none';

const TITLE = 'Amblyopia criteria';
const NOT_MET = { title: TITLE, value: 'Not met' };

const NO_CAUSE = {
  title: TITLE,
  value: 'Reduced vision without a cause',
  warnings: [
    'The criteria need strabismus, refractive error or deprivation. Look for another diagnosis.',
  ],
};

const OTHER_CAUSE_EVIDENCE =
  'The trial regimens are for unilateral strabismic or anisometropic amblyopia, so no hours are given.';

const PATCHING_NOTES = [
  'Glasses come first, until acuity stops improving: about 18 weeks.',
  'With atropine, check the better eye for reverse amblyopia.',
  'About 25% recur within a year. From 6 hours or more, reduce to 2 hours before stopping, and follow for at least a year.',
];

function listComparisonReadings({
  lineDifference,
  limit,
}: AcuityComparison): LabeledValue[] {
  return [
    {
      label: 'Between the eyes',
      value: formatCount(Number(formatCompact(lineDifference, 1)), 'line'),
    },
    { label: 'Limit for age', value: limit.acuityLabel },
  ];
}

function describeEyesBeyondLimit({
  eyesBeyondLimit,
}: AcuityComparison): string[] {
  return eyesBeyondLimit.map(
    eye => `The ${eye} eye is worse than the limit for age.`,
  );
}

function createUnilateralSummary(
  ageMonths: number,
  cause: AmblyopiaCause,
  eye: Eye,
  logMar: number,
  readings: LabeledValue[],
): ResultSummary {
  const band = findSeverityBand(logMar);
  const headline = {
    title: formatResultTitle('Meets the unilateral criteria', eye),
    value: band.label,
  };
  if (cause !== 'strabismusOrAnisometropia') {
    return { ...headline, description: OTHER_CAUSE_EVIDENCE, readings };
  }
  const { evidence, patching } = findTrialEvidence(ageMonths, eye, band);
  if (!patching) {
    return { ...headline, description: evidence, readings };
  }
  const stalledNotes =
    patching.hoursPerDay === '2'
      ? [
          'When acuity stalled after 12 weeks of 2 hours, 6 hours gained more: 1.2 lines against 0.5 in 10 weeks.',
        ]
      : [];
  return {
    ...headline,
    description: evidence,
    readings: [
      { label: 'Patch goes on', value: EYE_LABELS[patching.eye] },
      { label: 'Trial regimen', value: `${patching.hoursPerDay} h a day` },
      ...readings,
    ],
    drawings: [createPatchDrawing(patching.eye)],
    notes: [...PATCHING_NOTES, ...stalledNotes],
  };
}

export function createAcuitySummary(
  ageMonths: number,
  cause: AmblyopiaCause,
  acuities: AcuityPair,
): ResultSummary {
  const comparison = compareAcuities(ageMonths, acuities);
  const classification = classifyAmblyopia(comparison);
  const readings = listComparisonReadings(comparison);
  const { worseEye } = comparison;
  if (classification === 'notMet') {
    return {
      ...NOT_MET,
      description:
        'The eyes differ by under two lines, and at least one is within the limit for age.',
      readings,
      warnings: describeEyesBeyondLimit(comparison),
    };
  }
  if (cause === 'none') {
    return { ...NO_CAUSE, readings };
  }
  if (classification === 'unilateral' && worseEye) {
    return createUnilateralSummary(
      ageMonths,
      cause,
      worseEye,
      acuities.logMars[worseEye],
      readings,
    );
  }
  return {
    title: 'Meets the bilateral criteria',
    value: worseEye ? 'Bilateral, asymmetric' : 'Bilateral',
    description: `Both eyes are worse than the limit for age${worseEye ? `, the ${worseEye} more so` : ''}. ${
      cause === 'bilateralRefractive'
        ? 'Bilateral refractive amblyopia is treated with glasses.'
        : OTHER_CAUSE_EVIDENCE
    }`,
    readings,
  };
}

export function createBehaviorSummary(
  ageMonths: number,
  cause: AmblyopiaCause,
  poorerEye: Eye | 'neither',
): ResultSummary {
  if (poorerEye === 'neither') {
    return {
      ...NOT_MET,
      description:
        'The two eyes behave equally. That does not exclude reduced vision in both.',
    };
  }
  if (cause === 'none') {
    return NO_CAUSE;
  }
  return {
    title: 'Meets the unilateral criteria',
    value: EYE_LABELS[poorerEye],
    description:
      ageMonths < MIN_CHART_AGE_MONTHS
        ? NO_TRIAL_FOR_AGE
        : 'Severity and trial regimens need a chart acuity.',
  };
}

export function createScreeningSummary(
  ageMonths: number,
  acuities: AcuityPair,
): ResultSummary {
  const comparison = compareAcuities(ageMonths, acuities);
  const reasons = [
    ...describeEyesBeyondLimit(comparison),
    ...(comparison.worseEye ? ['The eyes differ by two lines or more.'] : []),
  ];
  const shouldRefer = meetsReferralCriteria(comparison);
  return {
    title: 'Screening referral criteria',
    value: shouldRefer ? 'Met' : 'Not met',
    description: shouldRefer
      ? reasons.join(' ')
      : 'Each eye is within the limit for age, and they differ by under two lines.',
    readings: listComparisonReadings(comparison),
  };
}
