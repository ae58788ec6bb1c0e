import type { DistanceRange, DistanceUnit } from '../types/distance';
import { MM_PER_INCH } from './displayScale';
import { formatCompact, formatDecimal } from './formatNumber';
import type { NumberRule } from './numberInput';

export const CHART_DISTANCE_RANGE: DistanceRange = { minMm: 300, maxMm: 6000 };

/** How long a distance measured by the camera counts as measured. */
export const CAMERA_DISTANCE_VALIDITY_MS = 60_000;

const MM_PER_UNIT = {
  m: 1000,
  cm: 10,
  ft: 12 * MM_PER_INCH,
  in: MM_PER_INCH,
} as const;

export type EntryUnit = keyof typeof MM_PER_UNIT;

export interface DistanceRule extends NumberRule {
  unit: EntryUnit;
}

/** Near tests are typed in centimetres or inches, other tests in metres or feet. */
function getEntryUnit(range: DistanceRange, unit: DistanceUnit): EntryUnit {
  if (range.maxMm > 1000) {
    return unit;
  }
  return unit === 'm' ? 'cm' : 'in';
}

export function convertToMm(value: number, unit: EntryUnit): number {
  return Math.round(value * MM_PER_UNIT[unit]);
}

export function convertFromMm(distanceMm: number, unit: EntryUnit): number {
  return distanceMm / MM_PER_UNIT[unit];
}

/** Imperial limits round to whole units, so that 0.3 to 6 m is typed as 1 to 20 ft. */
export function createDistanceRule(
  label: string,
  range: DistanceRange,
  unit: DistanceUnit,
): DistanceRule {
  const entryUnit = getEntryUnit(range, unit);
  const convertLimit = (limitMm: number): number => {
    const limit = convertFromMm(limitMm, entryUnit);
    return unit === 'm' ? limit : Math.max(1, Math.round(limit));
  };
  return {
    label,
    unit: entryUnit,
    min: convertLimit(range.minMm),
    max: convertLimit(range.maxMm),
  };
}

/** "40 cm", "3.0 m", "2.47 m", "15.7 in" or "10 ft". */
export function formatDistance(distanceMm: number, unit: DistanceUnit): string {
  if (unit === 'ft') {
    const imperialUnit = distanceMm < 900 ? 'in' : 'ft';
    return `${formatCompact(convertFromMm(distanceMm, imperialUnit), 1)} ${imperialUnit}`;
  }
  if (distanceMm < 1000) {
    return `${formatCompact(convertFromMm(distanceMm, 'cm'), 1)} cm`;
  }
  return `${formatDecimal(convertFromMm(distanceMm, 'm'), 2).replace(/0$/, '')} m`;
}

const PRESETS: Record<EntryUnit, readonly number[]> = {
  m: [0.4, 1, 1.5, 2, 3, 4, 6],
  cm: [20, 25, 30, 33, 40, 50],
  ft: [3, 5, 8, 10, 13, 20],
  in: [8, 10, 12, 14, 16, 20],
};

/** Common testing distances within `rule`, in its unit. */
export function listDistancePresets(rule: DistanceRule): number[] {
  return PRESETS[rule.unit].filter(
    preset => preset >= rule.min && preset <= rule.max,
  );
}
