import { formatDecimal } from '../../../core/formatNumber';
import type { DataTable } from '../../../types/result';

export const MAX_DIAMETER_AGE_YEARS = 80;
export const ADULT_AGE_MONTHS = 18 * 12;

export interface DiameterNorm {
  ageLabel: string;
  /** Exclusive. */
  endAgeMonths: number;
  usualMinMm: number;
  usualMaxMm: number;
  /** Microcornea is under this diameter. */
  microcorneaMm: number;
  /** Megalocornea is at or above this diameter. */
  megalocorneaMm: number;
}

const DIAMETER_NORMS: readonly DiameterNorm[] = (
  [
    ['Newborn', 1, 9.5, 10.5, 9, 12],
    // No published row: the span of the two neighbouring rows.
    ['1 to 11 months', 12, 9.5, 11.5, 9, 13],
    ['1 year', 24, 10, 11.5, 10, 13],
    ['2 to 9 years', 120, 11, 12, 10, 13],
    ['10 to 80 years', 12 * (MAX_DIAMETER_AGE_YEARS + 1), 10.7, 12.6, 10, 13],
  ] as const
).map(
  ([
    ageLabel,
    endAgeMonths,
    usualMinMm,
    usualMaxMm,
    microcorneaMm,
    megalocorneaMm,
  ]) => ({
    ageLabel,
    endAgeMonths,
    usualMinMm,
    usualMaxMm,
    microcorneaMm,
    megalocorneaMm,
  }),
);

export type DiameterClass =
  'microcornea' | 'small' | 'usual' | 'large' | 'megalocornea';

/** Undefined above `MAX_DIAMETER_AGE_YEARS`. */
export function findDiameterNorm(ageMonths: number): DiameterNorm | undefined {
  return DIAMETER_NORMS.find(norm => ageMonths < norm.endAgeMonths);
}

/** False from 1 to 11 months, where the usual range is the span of two published ranges. */
export function hasPublishedRange(ageMonths: number): boolean {
  return ageMonths < 1 || ageMonths >= 12;
}

export function classifyDiameter(
  norm: DiameterNorm,
  diameterMm: number,
): DiameterClass {
  if (diameterMm < norm.usualMinMm) {
    return diameterMm < norm.microcorneaMm ? 'microcornea' : 'small';
  }
  if (diameterMm > norm.usualMaxMm) {
    return diameterMm >= norm.megalocorneaMm ? 'megalocornea' : 'large';
  }
  return 'usual';
}

/** The corneal diameter criterion of the Childhood Glaucoma Research Network. */
export function meetsGlaucomaCriterion(
  ageMonths: number,
  diameterMm: number,
): boolean {
  if (ageMonths < 1) {
    return diameterMm >= 11;
  }
  return diameterMm > (ageMonths < 12 ? 12 : 13);
}

export function formatUsualRange({
  usualMinMm,
  usualMaxMm,
}: DiameterNorm): string {
  return `${formatDecimal(usualMinMm, 1)} to ${formatDecimal(usualMaxMm, 1)} mm`;
}

export function createDiameterTable(highlightedNorm?: DiameterNorm): DataTable {
  return {
    title: 'Horizontal corneal diameter',
    columns: ['Age', 'Usual range'],
    rows: DIAMETER_NORMS.map(norm => [norm.ageLabel, formatUsualRange(norm)]),
    highlightedRowIndexes: highlightedNorm && [
      DIAMETER_NORMS.indexOf(highlightedNorm),
    ],
    footnote:
      'The adult mean is 11.71 ± 0.42 mm. The row for 1 to 11 months is the span of its two neighbours.',
  };
}

export const DIAMETER_LIMIT_TABLE: DataTable = {
  title: 'Limits',
  columns: ['Finding', 'Diameter'],
  rows: [
    [
      'Childhood glaucoma sign',
      '11 mm or more in a newborn; above 12 mm under 1 year; above 13 mm at any age',
    ],
    ['Megalocornea', '13 mm or more; 12 mm or more in a newborn'],
    ['Microcornea', 'Under 10 mm; under 9 mm in a newborn'],
  ],
};
