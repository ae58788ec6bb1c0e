import { formatDistance } from '../../../core/distance';
import type { DistanceRange, DistanceUnit } from '../../../types/distance';
import type { LabeledValue, ResultSummary } from '../../../types/result';
import type { DistanceEstimate } from './distanceEstimate';

export interface DistanceMeasurement extends DistanceEstimate {
  measuredAtMs: number;
  summary: ResultSummary;
  inputs: readonly LabeledValue[];
}

export function summarizeDistance(
  distanceMm: number,
  unit: DistanceUnit,
): ResultSummary {
  const [value = '', valueUnit] = formatDistance(distanceMm, unit).split(' ');
  return { title: 'Testing distance', value, unit: valueUnit };
}

export function summarizeEstimate(
  { distanceMm, uncertaintyMm }: DistanceEstimate,
  unit: DistanceUnit,
  usesAverageSeparation: boolean,
): ResultSummary {
  return {
    ...summarizeDistance(distanceMm, unit),
    description: `± ${formatDistance(uncertaintyMm, unit)}, from the camera to the eyes`,
    warnings: usesAverageSeparation
      ? ['For a child, the average reads too far.']
      : undefined,
  };
}

/** Why a tool that accepts `range` cannot use `distanceMm`, or null. */
export function findRangeProblem(
  distanceMm: number,
  { minMm, maxMm }: DistanceRange,
  unit: DistanceUnit,
): string | null {
  if (distanceMm >= minMm && distanceMm <= maxMm) {
    return null;
  }
  const direction = distanceMm < minMm ? 'farther away' : 'closer';
  return `This test needs ${formatDistance(minMm, unit)} to ${formatDistance(maxMm, unit)}. Move ${direction} and measure again.`;
}
