import type { DistanceRange } from '../types/distance';
import { createIndexes } from './math';

const SEARCH_STEP_MM = 50;

/** The multiple of 5 cm in `range` that is nearest `distanceMm` and satisfies `isDrawableAt`, or null. */
export function findWorkingDistanceMm(
  distanceMm: number,
  range: DistanceRange,
  isDrawableAt: (candidateMm: number) => boolean,
): number | null {
  const [nearestMm] = createIndexes(Math.floor(range.maxMm / SEARCH_STEP_MM))
    .map(index => (index + 1) * SEARCH_STEP_MM)
    .filter(
      candidateMm => candidateMm >= range.minMm && isDrawableAt(candidateMm),
    )
    .sort(
      (first, second) =>
        Math.abs(first - distanceMm) - Math.abs(second - distanceMm),
    );
  return nearestMm ?? null;
}
