import type { ScoreBound } from '../../../core/chart/scoreText';
import { calculateSum, clamp, createIndexes } from '../../../core/math';

export const ADAPTIVE_TRIAL_COUNT = 22;

const GRID_STEP_LOGMAR = 0.01;
/** Thresholds beyond the drawable sizes stay possible, which is how a limit is detected. */
const GRID_MARGIN_LOGMAR = 0.5;
/** Observers differ in slope, so the posterior is taken over these logistic scales too. */
const PSYCHOMETRIC_SCALES = [0.06, 0.11];
const LAPSE_RATE = 0.02;
/** Guessing makes a trial most informative slightly above the threshold. */
const PLACEMENT_OFFSET_LOGMAR = 0.02;
/** A weak normal prior: it saves the trials that one early lapse or lucky guess would cost. */
const PRIOR = { meanLogMar: 0.3, deviationLogMar: 0.5 };
const FIRST_TRIAL_LOGMAR = 0.8;
const INTERVAL_TAIL = 0.025;

export interface SizeRange {
  smallestLogMar: number;
  largestLogMar: number;
}

export interface Trial {
  logMar: number;
  isCorrect: boolean;
}

export interface AdaptiveRun {
  range: SizeRange;
  alternativeCount: number;
  trials: readonly Trial[];
  /** Unnormalised posterior weights: for each scale, one for each grid threshold. */
  weightsByScale: readonly (readonly number[])[];
}

export interface ThresholdEstimate {
  /** For a bound, the limit of the range. */
  logMar: number;
  bound: ScoreBound;
  /** The central 95% of the posterior. */
  interval: { lowLogMar: number; highLogMar: number };
}

function getGridLogMar({ smallestLogMar }: SizeRange, index: number): number {
  return smallestLogMar - GRID_MARGIN_LOGMAR + index * GRID_STEP_LOGMAR;
}

function roundToGrid(logMar: number): number {
  return Math.round(logMar * 100) / 100;
}

export function startAdaptiveRun(
  range: SizeRange,
  alternativeCount: number,
): AdaptiveRun {
  const spanLogMar = range.largestLogMar - range.smallestLogMar;
  if (!(spanLogMar >= 0)) {
    throw new RangeError(
      `largestLogMar must be at least smallestLogMar, received ${range.largestLogMar} and ${range.smallestLogMar}`,
    );
  }
  const gridCount =
    Math.round((spanLogMar + 2 * GRID_MARGIN_LOGMAR) / GRID_STEP_LOGMAR) + 1;
  const prior = createIndexes(gridCount).map(index => {
    const zScore =
      (getGridLogMar(range, index) - PRIOR.meanLogMar) / PRIOR.deviationLogMar;
    return Math.exp(-(zScore ** 2) / 2);
  });
  return {
    range,
    alternativeCount,
    trials: [],
    weightsByScale: PSYCHOMETRIC_SCALES.map(() => prior),
  };
}

/** The probability of each grid threshold. */
function calculatePosterior({ weightsByScale }: AdaptiveRun): number[] {
  const weights = weightsByScale.reduce((sums, scaleWeights) =>
    sums.map((sum, index) => sum + (scaleWeights[index] ?? 0)),
  );
  const total = calculateSum(weights);
  return weights.map(weight => weight / total);
}

function calculateMeanLogMar(run: AdaptiveRun): number {
  return calculateSum(
    calculatePosterior(run).map(
      (probability, index) => probability * getGridLogMar(run.range, index),
    ),
  );
}

/** The size of the next optotype, or null when the run is complete. */
export function getNextLogMar(run: AdaptiveRun): number | null {
  if (run.trials.length >= ADAPTIVE_TRIAL_COUNT) {
    return null;
  }
  const logMar =
    run.trials.length === 0
      ? FIRST_TRIAL_LOGMAR
      : roundToGrid(calculateMeanLogMar(run) + PLACEMENT_OFFSET_LOGMAR);
  return clamp(logMar, run.range.smallestLogMar, run.range.largestLogMar);
}

export function recordTrial(run: AdaptiveRun, trial: Trial): AdaptiveRun {
  const guessRate = 1 / run.alternativeCount;
  const weightsByScale = PSYCHOMETRIC_SCALES.map((scale, scaleIndex) => {
    // exp((threshold − size) / scale) is a geometric series along the grid.
    const stepFactor = Math.exp(GRID_STEP_LOGMAR / scale);
    let missOdds = Math.exp(
      (getGridLogMar(run.range, 0) - trial.logMar) / scale,
    );
    return (run.weightsByScale[scaleIndex] ?? []).map(weight => {
      const correctProbability =
        guessRate + (1 - LAPSE_RATE - guessRate) / (1 + missOdds);
      missOdds *= stepFactor;
      return (
        weight * (trial.isCorrect ? correctProbability : 1 - correctProbability)
      );
    });
  });
  return { ...run, trials: [...run.trials, trial], weightsByScale };
}

export function estimateThreshold(run: AdaptiveRun): ThresholdEstimate {
  const { smallestLogMar, largestLogMar } = run.range;
  const posterior = calculatePosterior(run);
  const findQuantile = (share: number): number => {
    let cumulative = 0;
    const index = posterior.findIndex(
      probability => (cumulative += probability) >= share,
    );
    return roundToGrid(getGridLogMar(run.range, index));
  };
  const interval = {
    lowLogMar: findQuantile(INTERVAL_TAIL),
    highLogMar: findQuantile(1 - INTERVAL_TAIL),
  };
  const logMar = roundToGrid(calculateMeanLogMar(run));
  if (logMar <= smallestLogMar) {
    return { logMar: smallestLogMar, bound: 'orBetter', interval };
  }
  if (logMar >= largestLogMar) {
    return { logMar: largestLogMar, bound: 'orWorse', interval };
  }
  return { logMar, bound: 'measured', interval };
}
