import type { ChartPage } from '../../../core/chart/chartModel';
import {
  getLineStatus,
  layOutLine,
  type ChartGeometry,
} from '../../../core/chart/lineLayout';
import { createIndexes, type Point } from '../../../core/math';
import type { Optotype, OptotypeSet } from '../../../core/optotypes/optotype';
import { createRandom, pickRandomItem } from '../../../core/random';
import type { SizeRange } from './adaptiveThreshold';

/** −0.40 to 1.50 logMAR, in steps of 0.01. */
const CANDIDATE_LOGMARS = createIndexes(191).map(index => (index - 40) / 100);

/** Null when no size can be drawn. */
export function findDrawableRange(geometry: ChartGeometry): SizeRange | null {
  const logMars = CANDIDATE_LOGMARS.filter(
    logMar => getLineStatus(geometry, logMar) === 'drawable',
  );
  return logMars.length > 0
    ? {
        smallestLogMar: Math.min(...logMars),
        largestLogMar: Math.max(...logMars),
      }
    : null;
}

/** Independent of the previous trial, so that the guess rate is exactly 1 / k. */
export function pickTrialOptotype(
  { optotypes }: OptotypeSet,
  seed: number,
  trialIndex: number,
): Optotype {
  return pickRandomItem(optotypes, createRandom(seed + trialIndex));
}

export function createTrialPage(
  geometry: ChartGeometry,
  logMar: number,
  optotype: Optotype,
): ChartPage {
  const drawing = layOutLine(geometry, logMar, [optotype]);
  return {
    rows: [{ level: logMar, logMar, answers: [optotype], drawing }],
    weberContrast: 1,
  };
}

/** The directional optotype nearest to `translation`, whose y points down the screen. */
export function findSwipedOptotype(
  { optotypes }: OptotypeSet,
  translation: Point,
): Optotype | undefined {
  const stepDeg = 360 / optotypes.length;
  const turnFraction =
    Math.atan2(translation.y, translation.x) / (2 * Math.PI) + 1;
  const directionDeg =
    (Math.round(turnFraction * optotypes.length) * stepDeg) % 360;
  return optotypes.find(optotype => optotype.directionDeg === directionDeg);
}
