import {
  countCorrect,
  interpolateLevel,
  type RowScore,
} from '../../../core/chart/rowScoring';
import {
  createRowTable,
  formatBound,
  getScoreBound,
  STOPPED_EARLY_WARNING,
  summarizeMissingScore,
  type ScoreBound,
} from '../../../core/chart/scoreText';
import { EYE_LABELS } from '../../../core/eye';
import type { TestedEye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import {
  formatContrastPercent,
  formatLogCs,
  LOG_CS_STEP,
} from './letterContrast';

const TRIPLET_PASS_COUNT = 2;

const BOUND_DESCRIPTIONS: Record<ScoreBound, string | undefined> = {
  measured: undefined,
  orBetter: 'Contrast sensitivity is this good or better.',
  orWorse: 'Contrast sensitivity is no better than this.',
};

const BOUND_WARNINGS: Record<ScoreBound, readonly string[]> = {
  measured: [],
  orBetter: ['The faintest step that the screen can draw was seen.'],
  orWorse: ['The black letters were not read reliably.'],
};

export function summarizeContrastScore(
  score: RowScore,
  eye: TestedEye,
): ResultSummary {
  const title = `Contrast sensitivity · ${EYE_LABELS[eye]}`;
  const table = createRowTable(score, ['logCS', 'Contrast'], level => [
    formatLogCs(level),
    formatContrastPercent(level),
  ]);
  const unclampedLogCs = interpolateLevel(score, LOG_CS_STEP);
  // No step is easier than black, so an error there leaves no unconfirmed credit.
  const bound = getScoreBound({
    ...score,
    mayBeWorse:
      score.easiestLevel === 0 ? unclampedLogCs < 0 : score.mayBeWorse,
  });
  if (bound === null) {
    return summarizeMissingScore(title, table);
  }
  const logCs = Math.max(0, unclampedLogCs);
  const faintestPassedRow = score.rows
    .filter(row => countCorrect(row) >= TRIPLET_PASS_COUNT)
    .at(-1);
  return {
    title,
    value: formatBound(formatLogCs(logCs), bound, 'higher'),
    unit: 'logCS',
    description: BOUND_DESCRIPTIONS[bound],
    readings: [
      {
        label: 'Threshold contrast',
        value: formatBound(formatContrastPercent(logCs), bound, 'lower'),
      },
      {
        label: 'Faintest triplet read',
        value: faintestPassedRow
          ? formatLogCs(faintestPassedRow.level)
          : 'None',
      },
    ],
    warnings: score.isStoppedEarly
      ? [STOPPED_EARLY_WARNING]
      : BOUND_WARNINGS[bound],
    tables: [table],
  };
}
