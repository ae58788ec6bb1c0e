/** Least severe first. */
export const RETINOPATHY_LEVEL_IDS = [
  'none',
  'mild',
  'moderate',
  'severe',
  'proliferative',
] as const;

type RetinopathyLevel = (typeof RETINOPATHY_LEVEL_IDS)[number];

export const RETINOPATHY_LEVELS: Record<
  RetinopathyLevel,
  { name: string; findings: string }
> = {
  none: { name: 'No apparent retinopathy', findings: 'No abnormality' },
  mild: { name: 'Mild non-proliferative', findings: 'Microaneurysms alone' },
  moderate: {
    name: 'Moderate non-proliferative',
    findings: 'More than microaneurysms, short of severe',
  },
  severe: {
    name: 'Severe non-proliferative',
    findings:
      'Any one of: more than 20 intraretinal haemorrhages in each of 4 quadrants; definite venous beading in 2 or more; prominent IRMA in 1 or more',
  },
  proliferative: {
    name: 'Proliferative',
    findings: 'New vessels, or vitreous or preretinal haemorrhage',
  },
};

/** The 4-2-1 rule. */
const SEVERE_CRITERIA = [
  {
    countName: 'severeHemorrhageQuadrantCount',
    minCount: 4,
    text: 'More than 20 haemorrhages in each of 4 quadrants',
  },
  {
    countName: 'venousBeadingQuadrantCount',
    minCount: 2,
    text: 'Venous beading in 2 or more quadrants',
  },
  {
    countName: 'irmaQuadrantCount',
    minCount: 1,
    text: 'Prominent IRMA in 1 or more quadrants',
  },
] as const;

interface RetinopathyFindings {
  hasMicroaneurysms: boolean;
  /** Any non-proliferative lesion other than a microaneurysm. A quadrant count above 0 implies it. */
  hasOtherLesions: boolean;
  severeHemorrhageQuadrantCount: number;
  venousBeadingQuadrantCount: number;
  irmaQuadrantCount: number;
  hasProliferativeSigns: boolean;
}

export function listSevereCriteriaMet(findings: RetinopathyFindings): string[] {
  return SEVERE_CRITERIA.filter(
    ({ countName, minCount }) => findings[countName] >= minCount,
  ).map(({ text }) => text);
}

/** The most severe level that applies. */
export function classifyRetinopathy(
  findings: RetinopathyFindings,
): RetinopathyLevel {
  if (findings.hasProliferativeSigns) {
    return 'proliferative';
  }
  if (listSevereCriteriaMet(findings).length > 0) {
    return 'severe';
  }
  if (
    findings.hasOtherLesions ||
    SEVERE_CRITERIA.some(({ countName }) => findings[countName] > 0)
  ) {
    return 'moderate';
  }
  return findings.hasMicroaneurysms ? 'mild' : 'none';
}
