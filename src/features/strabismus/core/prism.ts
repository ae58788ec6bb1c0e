import { convertToDegrees, convertToRadians } from '../../../core/angles';
import { formatDecimal } from '../../../core/formatNumber';
import type { DataTable } from '../../../types/result';

const HIRSCHBERG_PD_PER_MM = { mean: 21, min: 14, max: 24 };

/** The eye deviates in the direction opposite to the displacement of its reflex. */
const DEVIATION_TYPES = {
  temporal: 'esotropia',
  nasal: 'exotropia',
  inferior: 'hypertropia',
  superior: 'hypotropia',
} as const;

export type ReflexDirection = keyof typeof DEVIATION_TYPES;

interface HirschbergEstimate {
  deviationType: (typeof DEVIATION_TYPES)[ReflexDirection];
  deviationPd: number;
  minimumPd: number;
  maximumPd: number;
}

export function convertPrismToDegrees(prismPd: number): number {
  return convertToDegrees(Math.atan(prismPd / 100));
}

export function convertDegreesToPrism(angleDeg: number): number {
  return 100 * Math.tan(convertToRadians(angleDeg));
}

export function estimateHirschbergDeviation(
  displacementMm: number,
  reflexDirection: ReflexDirection,
): HirschbergEstimate {
  return {
    deviationType: DEVIATION_TYPES[reflexDirection],
    deviationPd: HIRSCHBERG_PD_PER_MM.mean * displacementMm,
    minimumPd: HIRSCHBERG_PD_PER_MM.min * displacementMm,
    maximumPd: HIRSCHBERG_PD_PER_MM.max * displacementMm,
  };
}

export const PRISM_TABLE: DataTable = {
  title: 'Prism dioptres and degrees',
  columns: ['Prism', 'Angle'],
  rows: [1, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100].map(prismPd => [
    `${prismPd} Δ`,
    `${formatDecimal(convertPrismToDegrees(prismPd), 1)}°`,
  ]),
};
