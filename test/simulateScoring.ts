import { getNextPosition, recordMarks } from '../src/core/chart/rowScoring';

/** Completes `initialRun`, asking `isCorrect(level, targetIndex)` about each target. */
export function completeRun(initialRun, isCorrect) {
  let run = { rows: [], ...initialRun };
  for (let next = getNextPosition(run); next; next = getNextPosition(run)) {
    run = recordMarks(run, [isCorrect(next.level, next.firstIndex)]);
  }
  return run;
}

/** An observer who reads `correctCounts[level]` targets of a level, and none of an unlisted one. */
export function createFixedObserver(correctCounts) {
  return (level, targetIndex) => targetIndex < (correctCounts[level] ?? 0);
}
