import { calculateSum } from '../math';
import { requireDefined } from '../requireDefined';

export interface ScoringProtocol {
  /** Targets at each level. */
  rowLength: number;
  /** A row with this many errors ends the test. */
  terminationErrorCount: number;
}

export interface ScoredRow {
  level: number;
  /** True for a correct response, in reading order. */
  marks: readonly boolean[];
}

export interface ScoringRun {
  protocol: ScoringProtocol;
  /** The drawable levels, easiest first. */
  levels: readonly number[];
  startLevel: number;
  /** Consecutive levels, easiest first. */
  rows: readonly ScoredRow[];
  isStoppedEarly?: boolean;
}

export interface ScoringPosition {
  level: number;
  firstIndex: number;
}

export interface RowScore {
  /** The rows that count: from the easiest to the one that ends the test. */
  rows: readonly ScoredRow[];
  rowLength: number;
  easiestLevel: number;
  correctCount: number;
  /** No row was read in full, so the credit for easier rows is unconfirmed. */
  mayBeWorse: boolean;
  /** No row ended the test, so harder rows might have been read. */
  mayBeBetter: boolean;
  isStoppedEarly: boolean;
}

export function countCorrect({ marks }: ScoredRow): number {
  return marks.filter(Boolean).length;
}

function findTerminalIndex({ rows, protocol }: ScoringRun): number {
  return rows.findIndex(
    row =>
      row.marks.length - countCorrect(row) >= protocol.terminationErrorCount,
  );
}

/**
 * The targets to show next, or null at the end. The score credits every row above the
 * easiest one shown, so the run first moves to easier rows until one is read in full.
 */
export function getNextPosition(run: ScoringRun): ScoringPosition | null {
  const { rows, levels, protocol } = run;
  const easiestRow = rows[0];
  const hardestRow = rows.at(-1);
  if (run.isStoppedEarly) {
    return null;
  }
  if (!easiestRow || !hardestRow) {
    return { level: run.startLevel, firstIndex: 0 };
  }
  const partialRow = rows.find(row => row.marks.length < protocol.rowLength);
  if (partialRow) {
    return { level: partialRow.level, firstIndex: partialRow.marks.length };
  }
  const easierLevel = levels[levels.indexOf(easiestRow.level) - 1];
  if (easierLevel !== undefined && easiestRow.marks.includes(false)) {
    return { level: easierLevel, firstIndex: 0 };
  }
  const harderLevel = levels[levels.indexOf(hardestRow.level) + 1];
  return harderLevel !== undefined && findTerminalIndex(run) === -1
    ? { level: harderLevel, firstIndex: 0 }
    : null;
}

/** Appends `marks` at the run's next position. */
export function recordMarks(
  run: ScoringRun,
  marks: readonly boolean[],
): ScoringRun {
  const { level, firstIndex } = requireDefined(
    getNextPosition(run),
    'next scoring position',
  );
  const remainingCount = run.protocol.rowLength - firstIndex;
  if (marks.length < 1 || marks.length > remainingCount) {
    throw new RangeError(
      `marks.length must be from 1 to ${remainingCount}, received ${marks.length}`,
    );
  }
  const earlierMarks = run.rows.find(row => row.level === level)?.marks ?? [];
  const rows = [
    ...run.rows.filter(row => row.level !== level),
    { level, marks: [...earlierMarks, ...marks] },
  ].sort(
    (first, second) =>
      run.levels.indexOf(first.level) - run.levels.indexOf(second.level),
  );
  return { ...run, rows };
}

/** `run` must have at least one mark. */
export function calculateRowScore(run: ScoringRun): RowScore {
  const { rowLength } = run.protocol;
  const terminalIndex = findTerminalIndex(run);
  const rows =
    terminalIndex === -1 ? run.rows : run.rows.slice(0, terminalIndex + 1);
  const easiestRow = requireDefined(rows[0], 'easiest scored row');
  return {
    rows,
    rowLength,
    easiestLevel: easiestRow.level,
    correctCount: calculateSum(rows.map(countCorrect)),
    mayBeWorse: countCorrect(easiestRow) < rowLength,
    mayBeBetter: terminalIndex === -1,
    isStoppedEarly: run.isStoppedEarly ?? false,
  };
}

/** `levelStep` is the signed change from one level to the next harder one. */
export function interpolateLevel(score: RowScore, levelStep: number): number {
  const level =
    score.easiestLevel + levelStep * (score.correctCount / score.rowLength - 1);
  // Scores are multiples of 0.01; adding 0 turns −0 into 0.
  return Math.round(100 * level) / 100 + 0;
}
