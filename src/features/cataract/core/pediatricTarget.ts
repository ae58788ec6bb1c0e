import { formatSignedDiopters } from '../../../core/formatDiopters';
import type { DataTable } from '../../../types/result';

const DAYS_PER_MONTH = 365.25 / 12;

/** A band starts at the previous band's `endMonths`, which it includes. */
const WILSON_BANDS = (
  [
    [2, 10, 'Under 2 months'],
    [4, 9, '2 to 3 months'],
    [6, 8, '4 to 5 months'],
    [12, 7, '6 to 11 months'],
    [24, 6, '1 year'],
    [48, 5, '2 to 3 years'],
    [60, 4, '4 years'],
    [72, 3, '5 years'],
    [84, 2, '6 years'],
    [96, 1.5, '7 years'],
    [120, 1, '8 to 9 years'],
    [168, 0.5, '10 to 13 years'],
    [216, 0, '14 to 17 years'],
  ] as const
).map(([endMonths, targetRefractionD, label]) => ({
  endMonths,
  targetRefractionD,
  label,
}));

export interface ChildAge {
  ageMonths: number;
  /** Absent when the age is known only in completed months. */
  ageDays?: number;
}

export function convertDaysToAge(ageDays: number): ChildAge {
  return { ageMonths: ageDays / DAYS_PER_MONTH, ageDays };
}

function findWilsonBandIndex(ageMonths: number): number {
  return WILSON_BANDS.findIndex(band => ageMonths < band.endMonths);
}

export function getWilsonTargetD(ageMonths: number): number {
  const band = WILSON_BANDS[findWilsonBandIndex(ageMonths)];
  if (!band) {
    throw new RangeError(`ageMonths must be under 216, received ${ageMonths}`);
  }
  return band.targetRefractionD;
}

/** True under two completed months, where the IATS target changes within a month. */
export function needsAgeInDays({ ageMonths, ageDays }: ChildAge): boolean {
  return ageDays === undefined && ageMonths < 2;
}

/** Null outside the study's ages, and where `needsAgeInDays`. */
export function getIatsTargetD({
  ageMonths,
  ageDays,
}: ChildAge): number | null {
  if (ageDays === undefined) {
    return ageMonths >= 2 && ageMonths < 7 ? 6 : null;
  }
  if (ageDays < 28 || ageDays > 209) {
    return null;
  }
  return ageDays <= 48 ? 8 : 6;
}

export function createWilsonTable(ageMonths?: number): DataTable {
  return {
    title: 'Wilson and Trivedi targets',
    columns: ['Completed age at surgery', 'Target'],
    rows: WILSON_BANDS.map(band => [
      band.label,
      formatSignedDiopters(band.targetRefractionD),
    ]),
    highlightedRowIndexes:
      ageMonths === undefined ? [] : [findWilsonBandIndex(ageMonths)],
  };
}
