import { formatDiopters } from '../../../core/formatDiopters';
import { requireDefined } from '../../../core/requireDefined';
import type { DataTable } from '../../../types/result';

export const CONDITION_LABELS = {
  myopia: 'Myopia',
  hyperopia: 'Hyperopia',
  hyperopiaWithEsotropia: 'Hyperopia with esotropia',
  astigmatism: 'Astigmatism',
  obliqueAstigmatism: 'Oblique astigmatism',
  anisometropicMyopia: 'Myopic difference',
  anisometropicHyperopia: 'Hyperopic difference',
  anisometropicAstigmatism: 'Cylinder difference',
} as const;

export type Condition = keyof typeof CONDITION_LABELS;

export interface Threshold {
  powerD: number;
  /** True when the error must exceed `powerD`, and not only reach it. */
  isExclusive: boolean;
}

export interface AgeBand {
  label: string;
  minAgeMonths: number;
  guideline: 'aao' | 'leat';
}

export const AGE_BANDS: readonly AgeBand[] = [
  { label: 'Under 1 year', minAgeMonths: 0, guideline: 'aao' },
  { label: '1 year', minAgeMonths: 12, guideline: 'aao' },
  { label: '2 years', minAgeMonths: 24, guideline: 'aao' },
  { label: '3 years', minAgeMonths: 36, guideline: 'aao' },
  { label: '4 to 5 years', minAgeMonths: 48, guideline: 'leat' },
  { label: '6 years and over', minAgeMonths: 72, guideline: 'leat' },
];

/** One cell for each of `AGE_BANDS`, in dioptres. Null where the guideline has no such row. */
const THRESHOLDS_D: Record<
  Condition,
  readonly (number | { above: number } | null)[]
> = {
  myopia: [5, 4, 3, 2.5, { above: 1 }, { above: 0 }],
  hyperopia: [6, 5, 4.5, 3.5, { above: 2.5 }, 1.5],
  hyperopiaWithEsotropia: [2, 2, 1.5, 1.5, null, null],
  astigmatism: [3, 2.5, 2, 1.5, 1.5, 0.75],
  obliqueAstigmatism: [1, 1, 1, 1, 1, 0.75],
  anisometropicMyopia: [4, 3, 3, 2.5, 2, 2],
  anisometropicHyperopia: [2.5, 2, 1.5, 1.5, 1, 1],
  anisometropicAstigmatism: [2.5, 2, 2, 1.5, 1.5, 1.5],
};

export function findAgeBand(ageMonths: number): AgeBand {
  return requireDefined(
    AGE_BANDS.filter(band => ageMonths >= band.minAgeMonths).pop(),
    `age band for ageMonths ${ageMonths}`,
  );
}

export function findThreshold(
  band: AgeBand,
  condition: Condition,
): Threshold | null {
  const cell = THRESHOLDS_D[condition][AGE_BANDS.indexOf(band)] ?? null;
  if (cell === null) {
    return null;
  }
  return typeof cell === 'number'
    ? { powerD: cell, isExclusive: false }
    : { powerD: cell.above, isExclusive: true };
}

export function meetsThreshold(
  magnitudeD: number,
  { powerD, isExclusive }: Threshold,
): boolean {
  return isExclusive ? magnitudeD > powerD : magnitudeD >= powerD;
}

/** "≥ 2.50 D", "> 1.00 D" or "Any". */
export function formatThreshold({ powerD, isExclusive }: Threshold): string {
  return powerD === 0
    ? 'Any'
    : `${isExclusive ? '>' : '≥'} ${formatDiopters(powerD)}`;
}

/** One column for each of `bands`, without the rows that they lack. */
export function createThresholdTable(
  title: string,
  bands: readonly AgeBand[],
): DataTable {
  return {
    title,
    columns: [
      'Error',
      ...bands.map(band => (bands.length === 1 ? 'Threshold' : band.label)),
    ],
    rows: (Object.keys(CONDITION_LABELS) as Condition[]).flatMap(condition => {
      const thresholds = bands.flatMap(
        band => findThreshold(band, condition) ?? [],
      );
      return thresholds.length === bands.length
        ? [[CONDITION_LABELS[condition], ...thresholds.map(formatThreshold)]]
        : [];
    }),
    footnote:
      'A difference is between the two eyes, without a squint. An oblique axis is more than 15° from 90° and 180°.',
  };
}
