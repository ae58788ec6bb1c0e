import type { DataTable, ResultSummary } from '../../types/result';
import { countCorrect, type RowScore } from './rowScoring';

/** How the true performance relates to a reported value. */
export type ScoreBound = 'measured' | 'orBetter' | 'orWorse';

export const STOPPED_EARLY_WARNING =
  'The test was finished early, so this is a limit and not a threshold.';

/** Prefixes `text` with ≤ or ≥ for a bound. `betterIs` is the direction of the scale. */
export function formatBound(
  text: string,
  bound: ScoreBound,
  betterIs: 'lower' | 'higher',
): string {
  if (bound === 'measured') {
    return text;
  }
  return `${(bound === 'orBetter') === (betterIs === 'lower') ? '≤' : '≥'} ${text}`;
}

/** Null when the score is open at both ends, and so is neither a value nor a bound. */
export function getScoreBound({
  mayBeBetter,
  mayBeWorse,
}: RowScore): ScoreBound | null {
  if (mayBeBetter) {
    return mayBeWorse ? null : 'orBetter';
  }
  return mayBeWorse ? 'orWorse' : 'measured';
}

export function createRowTable(
  { rows }: RowScore,
  levelColumns: readonly string[],
  formatLevel: (level: number) => string[],
): DataTable {
  return {
    columns: [...levelColumns, 'Correct'],
    rows: rows.map(row => [
      ...formatLevel(row.level),
      `${countCorrect(row)} of ${row.marks.length}`,
    ]),
  };
}

export function summarizeMissingScore(
  title: string,
  table: DataTable,
): ResultSummary {
  return {
    title,
    value: 'No score',
    description:
      'No row was read in full and none was failed. Test again over more rows.',
    tables: [table],
  };
}
