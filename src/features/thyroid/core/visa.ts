import { calculateSum } from '../../../core/math';
import type { DataTable } from '../../../types/result';

export const INFLAMMATORY_SIGN_LABELS = {
  hasAcheAtRest: 'Retrobulbar ache at rest',
  hasAcheWithGaze: 'Retrobulbar ache with gaze',
  hasLidRedness: 'Eyelid redness',
  hasConjunctivalRedness: 'Conjunctival redness',
  hasCaruncularEdema: 'Caruncular oedema',
  hasDiurnalVariation: 'Diurnal variation',
} as const;

/** The index of a grade is its points. */
export const VISA_GRADES = {
  chemosis: ['None', 'Behind the grey line', 'In front of the grey line'],
  lidEdema: ['None', 'Without redundant tissue', 'Bulging skin or festoon'],
  diplopia: [
    'None',
    'With gaze',
    'Intermittent in primary position',
    'Constant',
  ],
  restriction: ['Above 45°', '30° to 45°', '15° to under 30°', 'Under 15°'],
  appearance: ['None', 'Mild', 'Moderate', 'Severe'],
} as const;

type InflammatorySigns = Record<keyof typeof INFLAMMATORY_SIGN_LABELS, boolean>;

export interface InflammatoryFindings extends InflammatorySigns {
  chemosisPoints: number;
  lidEdemaPoints: number;
}

interface VisaFindings extends InflammatoryFindings {
  hasOpticNeuropathy: boolean;
  diplopiaPoints: number;
  worstDuctionDeg: number;
  appearancePoints: number;
}

export type InflammationBand = 'low' | 'intermediate' | 'high';

export interface VisaSection {
  name: string;
  points: number;
  maximumPoints: number;
}

export function calculateInflammatoryIndex(findings: InflammatoryFindings): {
  score: number;
  band: InflammationBand;
} {
  const signNames = Object.keys(
    INFLAMMATORY_SIGN_LABELS,
  ) as (keyof InflammatorySigns)[];
  const score =
    signNames.filter(name => findings[name]).length +
    findings.chemosisPoints +
    findings.lidEdemaPoints;
  if (score < 4) {
    return { score, band: 'low' };
  }
  return { score, band: score > 5 ? 'high' : 'intermediate' };
}

export function calculateRestrictionPoints(ductionDeg: number): number {
  return [ductionDeg <= 45, ductionDeg < 30, ductionDeg < 15].filter(Boolean)
    .length;
}

/** The four sections in their order of priority, and their sum. */
export function calculateVisaScore(findings: VisaFindings): {
  sections: VisaSection[];
  totalPoints: number;
} {
  const sections = [
    {
      name: 'Vision',
      points: findings.hasOpticNeuropathy ? 1 : 0,
      maximumPoints: 1,
    },
    {
      name: 'Inflammation',
      points: calculateInflammatoryIndex(findings).score,
      maximumPoints: 10,
    },
    {
      name: 'Strabismus',
      points:
        findings.diplopiaPoints +
        calculateRestrictionPoints(findings.worstDuctionDeg),
      maximumPoints: 6,
    },
    { name: 'Appearance', points: findings.appearancePoints, maximumPoints: 3 },
  ];
  return {
    sections,
    totalPoints: calculateSum(sections.map(section => section.points)),
  };
}

function formatGrades(grades: readonly string[]): string {
  return grades
    .map((grade, points) => `${points} ${grade.toLowerCase()}`)
    .join('; ');
}

export const VISA_TABLE: DataTable = {
  columns: ['Item', 'Points'],
  rows: [
    ['V: optic neuropathy', '0 or 1'],
    ...Object.values(INFLAMMATORY_SIGN_LABELS).map(label => [
      `I: ${label.toLowerCase()}`,
      '0 or 1',
    ]),
    ['I: chemosis', formatGrades(VISA_GRADES.chemosis)],
    ['I: eyelid oedema', formatGrades(VISA_GRADES.lidEdema)],
    ['S: diplopia', formatGrades(VISA_GRADES.diplopia)],
    [
      'S: worst duction',
      VISA_GRADES.restriction
        .map((grade, points) => `${points} if ${grade.toLowerCase()}`)
        .join('; '),
    ],
    ['A: appearance and exposure', formatGrades(VISA_GRADES.appearance)],
  ],
};
