import type { DistanceUnit } from '../../types/distance';
import type { TestedEye } from '../../types/records';
import type { LabeledValue, ResultSummary } from '../../types/result';
import {
  calculateLetterScore,
  formatDecimalAcuity,
  formatLogMar,
  formatSnellen,
} from '../acuityNotation';
import { EYE_LABELS } from '../eye';
import { formatDecimal } from '../formatNumber';
import { interpolateLevel, type RowScore } from './rowScoring';
import {
  createRowTable,
  formatBound,
  getScoreBound,
  STOPPED_EARLY_WARNING,
  summarizeMissingScore,
  type ScoreBound,
} from './scoreText';

const LINE_STEP_LOGMAR = -0.1;

const BOUND_DESCRIPTIONS: Record<ScoreBound, string | undefined> = {
  measured: undefined,
  orBetter: 'Acuity is this good or better.',
  orWorse: 'Acuity is no better than this.',
};

const BOUND_WARNINGS: Record<ScoreBound, readonly string[]> = {
  measured: [],
  orBetter: [
    'The smallest size available was seen. To measure the threshold, test from further away.',
  ],
  orWorse: [
    'The largest size available was not seen reliably. To measure the threshold, test from closer.',
  ],
};

export interface AcuityReport {
  /** What was measured: "Acuity", "Near acuity". */
  name: string;
  unit: DistanceUnit;
  /** Replaces the decimal value and the letter score. */
  listReadings?: (logMar: number, bound: ScoreBound) => LabeledValue[];
}

export function listLineReadings(
  logMar: number,
  unit: DistanceUnit,
): LabeledValue[] {
  return [
    { label: 'logMAR', value: formatLogMar(logMar) },
    { label: 'Snellen', value: formatSnellen(logMar, unit) },
    { label: 'Decimal', value: formatDecimalAcuity(logMar) },
  ];
}

export function createDecimalReading(
  logMar: number,
  bound: ScoreBound,
): LabeledValue {
  return {
    label: 'Decimal',
    value: formatBound(formatDecimalAcuity(logMar), bound, 'higher'),
  };
}

function listDefaultReadings(
  logMar: number,
  bound: ScoreBound,
): LabeledValue[] {
  const letterScore = formatDecimal(calculateLetterScore(logMar), 0);
  return [
    createDecimalReading(logMar, bound),
    { label: 'Letter score', value: formatBound(letterScore, bound, 'higher') },
  ];
}

function formatTitle({ name }: AcuityReport, eye: TestedEye): string {
  return `${name} · ${EYE_LABELS[eye]}`;
}

export function summarizeAcuity(
  logMar: number,
  bound: ScoreBound,
  eye: TestedEye,
  report: AcuityReport,
): ResultSummary {
  const { unit, listReadings = listDefaultReadings } = report;
  return {
    title: formatTitle(report, eye),
    value: formatBound(formatLogMar(logMar), bound, 'lower'),
    unit: 'logMAR',
    description: BOUND_DESCRIPTIONS[bound],
    readings: [
      {
        label: 'Snellen',
        value: formatBound(formatSnellen(logMar, unit), bound, 'higher'),
      },
      ...listReadings(logMar, bound),
    ],
    warnings: BOUND_WARNINGS[bound],
  };
}

/** The letter-by-letter score: each target is worth an equal share of its line. */
export function calculateScoredLogMar(score: RowScore): number {
  return interpolateLevel(score, LINE_STEP_LOGMAR);
}

export function summarizeAcuityScore(
  score: RowScore,
  eye: TestedEye,
  report: AcuityReport,
): ResultSummary {
  const table = createRowTable(score, ['Line', 'Snellen'], level => [
    formatDecimal(level, 1),
    formatSnellen(level, report.unit),
  ]);
  const bound = getScoreBound(score);
  if (bound === null) {
    return summarizeMissingScore(formatTitle(report, eye), table);
  }
  return {
    ...summarizeAcuity(calculateScoredLogMar(score), bound, eye, report),
    ...(score.isStoppedEarly &&
      bound !== 'measured' && { warnings: [STOPPED_EARLY_WARNING] }),
    tables: [table],
  };
}
