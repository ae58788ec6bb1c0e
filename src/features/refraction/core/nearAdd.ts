import type { DataTable } from '../../../types/result';

const AGE_BANDS = [
  {
    minAgeYears: 45,
    endAgeYears: 50,
    label: '45 to 49',
    addRange: '+1.00 to +1.25',
  },
  {
    minAgeYears: 50,
    endAgeYears: 55,
    label: '50 to 54',
    addRange: '+1.50 to +1.75',
  },
  {
    minAgeYears: 55,
    endAgeYears: 60,
    label: '55 to 59',
    addRange: '+2.00 to +2.25',
  },
  {
    minAgeYears: 60,
    endAgeYears: Infinity,
    label: '60 and older',
    addRange: '+2.50 to +3.00',
  },
];

interface AmplitudeEstimates {
  minimumAmplitudeD: number;
  meanAmplitudeD: number;
  maximumAmplitudeD: number;
}

export function calculateHofstetterAmplitudes(
  ageYears: number,
): AmplitudeEstimates {
  return {
    minimumAmplitudeD: Math.max(0, 15 - 0.25 * ageYears),
    meanAmplitudeD: Math.max(0, 18.5 - 0.3 * ageYears),
    maximumAmplitudeD: Math.max(0, 25 - 0.4 * ageYears),
  };
}

/** Unrounded. `usableFraction` is the share of the amplitude that can be sustained. */
export function calculateNearAddD({
  workingDistanceCm,
  amplitudeD,
  usableFraction,
}: {
  workingDistanceCm: number;
  amplitudeD: number;
  usableFraction: number;
}): number {
  return Math.max(0, 100 / workingDistanceCm - usableFraction * amplitudeD);
}

function findAgeBandIndex(ageYears: number): number {
  return AGE_BANDS.findIndex(
    band => ageYears >= band.minAgeYears && ageYears < band.endAgeYears,
  );
}

/** "+1.00 to +1.25", or undefined under 45 years. */
export function getAddRangeForAge(ageYears: number): string | undefined {
  return AGE_BANDS[findAgeBandIndex(ageYears)]?.addRange;
}

export function createAgeAddTable(ageYears = 0): DataTable {
  const bandIndex = findAgeBandIndex(ageYears);
  return {
    title: 'Starting add by age',
    columns: ['Age in years', 'Add'],
    rows: AGE_BANDS.map(band => [band.label, `${band.addRange} D`]),
    highlightedRowIndexes: bandIndex < 0 ? [] : [bandIndex],
    footnote: 'For a phakic eye at a usual reading distance.',
  };
}
