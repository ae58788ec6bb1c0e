/** Least severe first. */
export const AMD_LEVEL_IDS = [
  'noAgingChange',
  'normalAging',
  'early',
  'intermediate',
  'late',
] as const;

type AmdLevel = (typeof AMD_LEVEL_IDS)[number];

export type DrusenSize = 'none' | 'small' | 'medium' | 'large';

export const AMD_LEVELS: Record<AmdLevel, { name: string; findings: string }> =
  {
    noAgingChange: {
      name: 'No ageing change',
      findings: 'No drusen and no pigmentary abnormality',
    },
    normalAging: {
      name: 'Normal ageing',
      findings:
        'Only small drusen, 63 µm or less, and no pigmentary abnormality',
    },
    early: {
      name: 'Early AMD',
      findings:
        'Medium drusen, over 63 and up to 125 µm, and no pigmentary abnormality',
    },
    intermediate: {
      name: 'Intermediate AMD',
      findings:
        'Large drusen, over 125 µm, or a pigmentary abnormality with at least medium drusen',
    },
    late: {
      name: 'Late AMD',
      findings: 'Neovascular disease or any geographic atrophy',
    },
  };

const LEVELS_BY_DRUSEN: Record<
  DrusenSize,
  { withoutPigment: AmdLevel; withPigment: AmdLevel | null }
> = {
  none: { withoutPigment: 'noAgingChange', withPigment: null },
  small: { withoutPigment: 'normalAging', withPigment: null },
  medium: { withoutPigment: 'early', withPigment: 'intermediate' },
  large: { withoutPigment: 'intermediate', withPigment: 'intermediate' },
};

interface AmdFindings {
  largestDrusen: DrusenSize;
  hasPigmentaryAbnormality: boolean;
  hasAtrophyOrNeovascularization: boolean;
}

/** Returns null for a pigmentary abnormality without medium or large drusen, which fits no level. */
export function classifyAmd({
  largestDrusen,
  hasPigmentaryAbnormality,
  hasAtrophyOrNeovascularization,
}: AmdFindings): AmdLevel | null {
  if (hasAtrophyOrNeovascularization) {
    return 'late';
  }
  const { withPigment, withoutPigment } = LEVELS_BY_DRUSEN[largestDrusen];
  return hasPigmentaryAbnormality ? withPigment : withoutPigment;
}
