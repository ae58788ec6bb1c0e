import { formatLogMar } from '../../../core/acuityNotation';
import { summarizeAcuity } from '../../../core/chart/acuityResult';
import type { DistanceUnit } from '../../../types/distance';
import type { TestedEye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import {
  estimateThreshold,
  type AdaptiveRun,
  type ThresholdEstimate,
} from './adaptiveThreshold';

/** A consistent observer's interval is about half this wide. */
const MAX_EXPECTED_INTERVAL_LOGMAR = 0.5;

const WIDE_INTERVAL_WARNING =
  'The interval is wide, which inconsistent answers can cause. Consider testing again.';

/** The part of an interval beyond the drawable sizes comes from the prior alone, so it is left open. */
function describeInterval(
  { interval: { lowLogMar, highLogMar } }: ThresholdEstimate,
  { range: { smallestLogMar, largestLogMar } }: AdaptiveRun,
): string {
  const lowText =
    lowLogMar < smallestLogMar
      ? `≤ ${formatLogMar(smallestLogMar)}`
      : formatLogMar(lowLogMar);
  const highText =
    highLogMar > largestLogMar
      ? `≥ ${formatLogMar(largestLogMar)}`
      : formatLogMar(highLogMar);
  return `95% interval: ${lowText} to ${highText} logMAR`;
}

export function summarizeAdaptiveRun(
  run: AdaptiveRun,
  eye: TestedEye,
  unit: DistanceUnit,
): ResultSummary {
  const estimate = estimateThreshold(run);
  const { logMar, bound, interval } = estimate;
  const correctCount = run.trials.filter(trial => trial.isCorrect).length;
  const summary = {
    ...summarizeAcuity(logMar, bound, eye, { name: 'Threshold', unit }),
    notes: [`${correctCount} of ${run.trials.length} answers were correct.`],
  };
  if (bound !== 'measured') {
    return summary;
  }
  const isWide =
    interval.highLogMar - interval.lowLogMar > MAX_EXPECTED_INTERVAL_LOGMAR;
  return {
    ...summary,
    description: describeInterval(estimate, run),
    warnings: isWide ? [WIDE_INTERVAL_WARNING] : [],
  };
}
