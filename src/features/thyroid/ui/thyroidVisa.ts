import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import type { Field, FieldOptions } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { EYE_OPTIONS } from '../../../core/eye';
import { formatResultTitle } from '../../../core/resultTitle';
import { VISA_METHOD } from '../core/methods';
import { getSightThreatAlert, hasOpticNeuropathy } from '../core/sightThreat';
import {
  calculateInflammatoryIndex,
  calculateVisaScore,
  INFLAMMATORY_SIGN_LABELS,
  VISA_GRADES,
  type InflammationBand,
} from '../core/visa';
import { createSignFields, SIGHT_THREAT_BANNER_FIELD } from './sharedFields';
import { listVisaLinks } from './thyroidLinks';
import { createVisaDrawing } from './visaDrawing';

const BAND_DESCRIPTIONS: Record<InflammationBand, string> = {
  low: 'Inflammation is under 4, which is usually managed conservatively.',
  intermediate: 'Inflammation is intermediate, at 4 or 5.',
  high: 'Inflammation is above 5, where more active treatment is considered.',
};

/** The value of an option is its points, as text. */
function createGradeField(
  grades: readonly string[],
  options: FieldOptions,
): Field<string> {
  return createChoiceField({
    ...options,
    appearance: 'cards',
    columnCount: grades.length % 2 === 0 ? 2 : 1,
    options: grades.map((label, points) => ({ value: String(points), label })),
  });
}

export default createCalculatorScreen({
  method: VISA_METHOD,
  fields: {
    sightThreat: { ...SIGHT_THREAT_BANNER_FIELD, sectionTitle: 'Vision' },
    eye: createChoiceField({ label: 'Worse eye', options: EYE_OPTIONS }),
    ...createSignFields('Inflammation', INFLAMMATORY_SIGN_LABELS),
    chemosis: createGradeField(VISA_GRADES.chemosis, { label: 'Chemosis' }),
    lidEdema: createGradeField(VISA_GRADES.lidEdema, {
      label: 'Eyelid oedema',
    }),
    visaDiplopia: createGradeField(VISA_GRADES.diplopia, {
      sectionTitle: 'Strabismus',
      label: 'Diplopia',
    }),
    worstDuctionDeg: createNumberField({
      label: 'Worst duction',
      unit: '°',
      min: 0,
      max: 70,
      isHalfWidth: false,
      hint: '0 to 70°; above 45° is unrestricted',
    }),
    appearance: createGradeField(VISA_GRADES.appearance, {
      sectionTitle: 'Appearance',
      label: 'Appearance and exposure',
    }),
  },
  calculate(values) {
    const findings = {
      ...values,
      hasOpticNeuropathy: hasOpticNeuropathy(values.sightThreat),
      chemosisPoints: Number(values.chemosis),
      lidEdemaPoints: Number(values.lidEdema),
      diplopiaPoints: Number(values.visaDiplopia),
      appearancePoints: Number(values.appearance),
    };
    const { sections, totalPoints } = calculateVisaScore(findings);
    return {
      summary: {
        title: formatResultTitle('VISA total', values.eye),
        value: String(totalPoints),
        unit: 'of 20',
        description:
          BAND_DESCRIPTIONS[calculateInflammatoryIndex(findings).band],
        alert: getSightThreatAlert(values.sightThreat),
        readings: sections.map(({ name, points, maximumPoints }) => ({
          label: name,
          value: `${points} of ${maximumPoints}`,
        })),
        drawings: [createVisaDrawing(sections)],
        notes: [
          'More active treatment is also considered with any progression, whatever the score.',
        ],
      },
      links: listVisaLinks(findings),
    };
  },
});
