import { requireDefined } from '../../../core/requireDefined';
import type { ResultSummary } from '../../../types/result';
import { formatArcsec, type StereoLevel } from './stereoLevels';

/** Three correct in at most four trials: guessing among four positions passes 5.1% of the time. */
const PASS_CORRECT_COUNT = 3;
const FAIL_ERROR_COUNT = 2;

export const DEMONSTRATION_INDEX = -1;

export interface Tally {
  correctCount: number;
  trialCount: number;
}

export interface StereoRun {
  /** An index into the levels, or `DEMONSTRATION_INDEX`. */
  levelIndex: number;
  /** By level index. */
  tallies: Readonly<Record<number, Tally>>;
  isFinished: boolean;
}

const EMPTY_TALLY: Tally = { correctCount: 0, trialCount: 0 };

export const INITIAL_RUN: StereoRun = {
  levelIndex: DEMONSTRATION_INDEX,
  tallies: {},
  isFinished: false,
};

export function getTally(run: StereoRun, levelIndex = run.levelIndex): Tally {
  return run.tallies[levelIndex] ?? EMPTY_TALLY;
}

export function formatTally({ correctCount, trialCount }: Tally): string {
  return `${correctCount} of ${trialCount}`;
}

type Outcome = 'passed' | 'failed' | 'undecided';

function getOutcome(run: StereoRun, levelIndex: number): Outcome {
  const { correctCount, trialCount } = getTally(run, levelIndex);
  if (correctCount >= PASS_CORRECT_COUNT) {
    return 'passed';
  }
  return trialCount - correctCount >= FAIL_ERROR_COUNT ? 'failed' : 'undecided';
}

/** True once any scored level is passed or failed. */
export function hasDecidedLevel(run: StereoRun): boolean {
  return Object.keys(run.tallies)
    .map(Number)
    .some(
      index =>
        index !== DEMONSTRATION_INDEX && getOutcome(run, index) !== 'undecided',
    );
}

/** Selecting a level that is already passed or failed retests it from no trials. */
export function selectLevel(run: StereoRun, levelIndex: number): StereoRun {
  const tally =
    getOutcome(run, levelIndex) === 'undecided'
      ? getTally(run, levelIndex)
      : EMPTY_TALLY;
  return {
    levelIndex,
    tallies: { ...run.tallies, [levelIndex]: tally },
    isFinished: false,
  };
}

/**
 * A correct demonstration starts the levels. A pass moves one level finer and a failure one
 * level coarser; the run finishes when that level is already decided or does not exist.
 */
export function recordAnswer(
  run: StereoRun,
  isCorrect: boolean,
  levelCount: number,
): StereoRun {
  const { levelIndex } = run;
  const { correctCount, trialCount } = getTally(run);
  const tally = {
    correctCount: correctCount + Number(isCorrect),
    trialCount: trialCount + 1,
  };
  const updatedRun = {
    ...run,
    tallies: { ...run.tallies, [levelIndex]: tally },
  };
  if (levelIndex === DEMONSTRATION_INDEX) {
    return isCorrect ? selectLevel(updatedRun, 0) : updatedRun;
  }
  const outcome = getOutcome(updatedRun, levelIndex);
  if (outcome === 'undecided') {
    return updatedRun;
  }
  const nextIndex = levelIndex + (outcome === 'passed' ? 1 : -1);
  const canContinue =
    nextIndex >= 0 &&
    nextIndex < levelCount &&
    getOutcome(updatedRun, nextIndex) === 'undecided';
  return canContinue
    ? { ...updatedRun, levelIndex: nextIndex }
    : { ...updatedRun, isFinished: true };
}

const OUTCOME_LABELS: Record<Outcome, string> = {
  passed: 'Passed',
  failed: 'Failed',
  undecided: 'Incomplete',
};

type Threshold = Pick<ResultSummary, 'value' | 'unit' | 'description'>;

function describeThreshold(
  levels: readonly StereoLevel[],
  outcomes: readonly Outcome[],
): Threshold {
  const passedIndex = outcomes.lastIndexOf('passed');
  const passedLevel = levels[passedIndex];
  if (!passedLevel) {
    const failedLevel = requireDefined(
      levels[outcomes.indexOf('failed')],
      'coarsest failed level',
    );
    return {
      value: 'No level passed',
      description: `The disc was not found reliably at ${formatArcsec(failedLevel)}. Coarser stereopsis is not ruled out.`,
    };
  }
  const finerLevel = levels[passedIndex + 1];
  const value = String(Math.round(passedLevel.arcsec));
  if (finerLevel && outcomes[passedIndex + 1] === 'failed') {
    return {
      value,
      unit: 'arcsec',
      description: `The next level, ${formatArcsec(finerLevel)}, was failed.`,
    };
  }
  return {
    value,
    unit: 'arcsec or better',
    description: finerLevel
      ? 'The next level was not completed.'
      : 'This is the finest level on this screen at this distance.',
  };
}

/** Requires `hasDecidedLevel(run)`. */
export function summarizeStereoRun(
  run: StereoRun,
  levels: readonly StereoLevel[],
): ResultSummary {
  const outcomes = levels.map((_, index) => getOutcome(run, index));
  const isInconsistent = outcomes
    .slice(0, outcomes.lastIndexOf('passed') + 1)
    .includes('failed');
  return {
    title: 'Stereoacuity',
    ...describeThreshold(levels, outcomes),
    warnings: isInconsistent
      ? ['A coarser level was failed. Repeat the test to confirm.']
      : undefined,
    tables: [
      {
        columns: ['Disparity', 'Correct', 'Outcome'],
        rows: levels.flatMap((level, index) => {
          const tally = getTally(run, index);
          return tally.trialCount > 0
            ? [
                [
                  formatArcsec(level),
                  formatTally(tally),
                  OUTCOME_LABELS[getOutcome(run, index)],
                ],
              ]
            : [];
        }),
      },
    ],
  };
}
