import { calculateSum } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import type { DataTable } from '../../../types/result';

export const MIN_ECTASIA_AGE_YEARS = 18;

export const TOPOGRAPHY_CLASSES = {
  normal: { label: 'Normal or symmetric bowtie', points: 0 },
  asymmetricBowtie: { label: 'Asymmetric bowtie', points: 1 },
  inferiorSteepening: {
    label: 'Inferior steepening or skewed axis',
    points: 3,
  },
  abnormal: { label: 'Abnormal', points: 4 },
} as const;

export type Topography = keyof typeof TOPOGRAPHY_CLASSES;
export type RiskCategory = 'low' | 'moderate' | 'high';

export interface EctasiaRiskInputs {
  topography: Topography;
  residualStromalBedUm: number;
  ageYears: number;
  cornealThicknessUm: number;
  /** Myopia is negative. */
  sphericalEquivalentD: number;
}

export interface ScoredRow {
  parameter: string;
  /** The band that the input falls in. */
  label: string;
  points: number;
}

interface EctasiaRiskScore {
  totalPoints: number;
  riskCategory: RiskCategory;
  rows: ScoredRow[];
}

interface NumericParameter {
  parameter: string;
  getValue: (inputs: EctasiaRiskInputs) => number;
  isUpperLimitInclusive: boolean;
  /** In ascending order of `upperLimit`. */
  bands: readonly (readonly [
    upperLimit: number,
    points: number,
    label: string,
  ])[];
}

const NUMERIC_PARAMETERS: readonly NumericParameter[] = [
  {
    parameter: 'Residual bed',
    getValue: inputs => inputs.residualStromalBedUm,
    isUpperLimitInclusive: false,
    bands: [
      [240, 4, 'Under 240 µm'],
      [260, 3, '240 to under 260 µm'],
      [280, 2, '260 to under 280 µm'],
      [300, 1, '280 to under 300 µm'],
      [Infinity, 0, '300 µm or more'],
    ],
  },
  {
    parameter: 'Age',
    getValue: inputs => inputs.ageYears,
    isUpperLimitInclusive: false,
    bands: [
      [22, 3, '18 to 21 years'],
      [26, 2, '22 to 25 years'],
      [30, 1, '26 to 29 years'],
      [Infinity, 0, '30 years or more'],
    ],
  },
  {
    parameter: 'Thickness',
    getValue: inputs => inputs.cornealThicknessUm,
    isUpperLimitInclusive: true,
    bands: [
      [450, 4, '450 µm or less'],
      [480, 3, 'Over 450 to 480 µm'],
      [510, 2, 'Over 480 to 510 µm'],
      [Infinity, 0, 'Over 510 µm'],
    ],
  },
  {
    parameter: 'Myopia',
    getValue: inputs => -inputs.sphericalEquivalentD,
    isUpperLimitInclusive: true,
    bands: [
      [8, 0, '8 D or less'],
      [10, 1, 'Over 8 to 10 D'],
      [12, 2, 'Over 10 to 12 D'],
      [14, 3, 'Over 12 to 14 D'],
      [Infinity, 4, 'Over 14 D'],
    ],
  },
];

export const RISK_CATEGORIES: Record<
  RiskCategory,
  { label: string; totals: string; advice: string }
> = {
  low: {
    label: 'Low',
    totals: '0 to 2',
    advice: 'LASIK or surface ablation may proceed',
  },
  moderate: {
    label: 'Moderate',
    totals: '3',
    advice:
      'caution and specific consent; the safety of surface ablation is not established',
  },
  high: {
    label: 'High',
    totals: '4 or more',
    advice: 'no LASIK; the safety of surface ablation is not established',
  },
};

function scoreParameter(
  { parameter, getValue, isUpperLimitInclusive, bands }: NumericParameter,
  inputs: EctasiaRiskInputs,
): ScoredRow {
  const value = getValue(inputs);
  const [, points, label] = requireDefined(
    bands.find(([upperLimit]) =>
      isUpperLimitInclusive ? value <= upperLimit : value < upperLimit,
    ),
    `${parameter} band for value ${value}`,
  );
  return { parameter, label, points };
}

function classifyRisk(totalPoints: number): RiskCategory {
  if (totalPoints <= 2) {
    return 'low';
  }
  return totalPoints === 3 ? 'moderate' : 'high';
}

/** The Randleman Ectasia Risk Score System, for LASIK. */
export function calculateEctasiaRiskScore(
  inputs: EctasiaRiskInputs,
): EctasiaRiskScore {
  if (inputs.ageYears < MIN_ECTASIA_AGE_YEARS) {
    throw new RangeError(
      `ageYears must be at least ${MIN_ECTASIA_AGE_YEARS}, received ${inputs.ageYears}`,
    );
  }
  const rows = [
    {
      parameter: 'Topography',
      ...requireDefined(
        TOPOGRAPHY_CLASSES[inputs.topography],
        `class for topography ${inputs.topography}`,
      ),
    },
    ...NUMERIC_PARAMETERS.map(parameter => scoreParameter(parameter, inputs)),
  ];
  const totalPoints = calculateSum(rows.map(row => row.points));
  return { totalPoints, riskCategory: classifyRisk(totalPoints), rows };
}

export const ECTASIA_SCORE_TABLES: readonly DataTable[] = [
  {
    columns: ['Topography', 'Points'],
    rows: Object.values(TOPOGRAPHY_CLASSES).map(({ label, points }) => [
      label,
      String(points),
    ]),
  },
  ...NUMERIC_PARAMETERS.map(({ parameter, bands }) => ({
    columns: [parameter, 'Points'],
    rows: bands.map(([, points, label]) => [label, String(points)]),
  })),
  {
    columns: ['Total', 'Authors’ advice'],
    rows: Object.values(RISK_CATEGORIES).map(({ label, totals, advice }) => [
      totals,
      `${label} risk: ${advice}`,
    ]),
  },
];
