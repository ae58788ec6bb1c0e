import {
  getNextLogMar,
  recordTrial,
} from '../src/features/acuity/core/adaptiveThreshold';

/** A logistic observer with a 2% lapse rate, as a function from logMAR to correctness. */
export function createObserver(
  { thresholdLogMar, scale, alternativeCount },
  random,
) {
  const guessRate = 1 / alternativeCount;
  return logMar =>
    random() <
    guessRate +
      (0.98 - guessRate) / (1 + Math.exp((thresholdLogMar - logMar) / scale));
}

export function completeAdaptiveRun(initialRun, isCorrect) {
  let run = initialRun;
  for (
    let logMar = getNextLogMar(run);
    logMar !== null;
    logMar = getNextLogMar(run)
  ) {
    run = recordTrial(run, { logMar, isCorrect: isCorrect(logMar) });
  }
  return run;
}
