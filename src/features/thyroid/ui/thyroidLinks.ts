import type { ToolLink } from '../../../components/calculator/calculatorDefinition';
import type { Eye } from '../../../types/records';
import type { ToolParams } from '../../../types/tool';
import type { ActivitySigns } from '../core/activityScore';
import type { SightThreat } from '../core/sightThreat';
import type { InflammatoryFindings } from '../core/visa';

/** Signs that both scores record as present or absent, under the same field names. */
const SHARED_SIGN_NAMES = [
  'hasAcheAtRest',
  'hasAcheWithGaze',
  'hasLidRedness',
  'hasConjunctivalRedness',
  'hasCaruncularEdema',
] as const;

interface SharedAnswers extends Record<
  (typeof SHARED_SIGN_NAMES)[number],
  boolean
> {
  sightThreat: SightThreat;
  eye: Eye;
}

const FIRST_ANSWER_DESCRIPTION = 'Continue, with the first answer filled in';

function formatCheckbox(isChecked: boolean): string {
  return isChecked ? 'true' : '';
}

function createSharedParams(answers: SharedAnswers): ToolParams {
  return {
    sightThreat: answers.sightThreat,
    eye: answers.eye,
    ...Object.fromEntries(
      SHARED_SIGN_NAMES.map(name => [name, formatCheckbox(answers[name])]),
    ),
  };
}

function createFirstAnswerLink(
  toolId: string,
  sightThreat: SightThreat,
): ToolLink {
  return {
    toolId,
    description: FIRST_ANSWER_DESCRIPTION,
    params: { sightThreat },
  };
}

export function listActivityLinks(
  answers: SharedAnswers & ActivitySigns,
): ToolLink[] {
  return [
    createFirstAnswerLink('thyroid-eugogo', answers.sightThreat),
    {
      toolId: 'thyroid-visa',
      description: 'Continue, with these signs filled in',
      // VISA grades these two signs, so a present one is left for the clinician to grade.
      params: {
        ...createSharedParams(answers),
        chemosis: answers.hasChemosis ? '' : '0',
        lidEdema: answers.hasLidEdema ? '' : '0',
      },
    },
  ];
}

export function listEugogoLinks(sightThreat: SightThreat): ToolLink[] {
  return ['thyroid-activity', 'thyroid-visa'].map(toolId =>
    createFirstAnswerLink(toolId, sightThreat),
  );
}

export function listVisaLinks(
  answers: SharedAnswers & InflammatoryFindings,
): ToolLink[] {
  return [
    {
      toolId: 'thyroid-activity',
      description: 'Continue, with these signs filled in',
      params: {
        ...createSharedParams(answers),
        hasChemosis: formatCheckbox(answers.chemosisPoints > 0),
        hasLidEdema: formatCheckbox(answers.lidEdemaPoints > 0),
      },
    },
    createFirstAnswerLink('thyroid-eugogo', answers.sightThreat),
  ];
}
