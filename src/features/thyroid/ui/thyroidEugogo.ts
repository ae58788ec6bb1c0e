import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { listOptions } from '../../../components/ui/option';
import { requireDefined } from '../../../core/requireDefined';
import type { ResultSummary } from '../../../types/result';
import {
  classifyEugogoSeverity,
  createEugogoTable,
  listEugogoFeatures,
  type EugogoSeverity,
  type SoftTissueGrade,
} from '../core/eugogo';
import { EUGOGO_METHOD } from '../core/methods';
import { getSightThreatAlert } from '../core/sightThreat';
import { SIGHT_THREAT_FIELD } from './sharedFields';
import { listEugogoLinks } from './thyroidLinks';

const OUTCOMES: Record<
  EugogoSeverity,
  Pick<ResultSummary, 'value' | 'description'>
> = {
  mild: {
    value: 'Mild',
    description:
      'None of the four features is present. Mild disease has little effect on daily life.',
  },
  borderline: {
    value: 'Between mild and moderate-to-severe',
    description:
      'One of the four features is present. Judge by the effect on daily life.',
  },
  moderateToSevere: {
    value: 'Moderate-to-severe',
    description: 'Two or more of the four features are present.',
  },
  sightThreatening: {
    value: 'Sight-threatening',
    description: 'This overrides every other feature.',
  },
};

/** A sight-threatening finding decides the result at once. */
function hideWhenSightThreatening<Value>(
  field: Field<Value>,
): Field<Value | undefined> {
  return showWhen(texts => {
    const state = SIGHT_THREAT_FIELD.parse(texts.sightThreat ?? '');
    return state.status !== 'valid' || state.value === 'none';
  }, field);
}

export default createCalculatorScreen({
  method: EUGOGO_METHOD,
  fields: {
    sightThreat: SIGHT_THREAT_FIELD,
    lidRetractionMm: hideWhenSightThreatening(
      createNumberField({
        label: 'Lid retraction',
        unit: 'mm',
        min: 0,
        max: 10,
      }),
    ),
    exophthalmosAboveNormalMm: hideWhenSightThreatening(
      createNumberField({
        label: 'Excess proptosis',
        unit: 'mm',
        min: 0,
        max: 15,
        hint: 'Above normal for ethnicity and sex, or 0',
      }),
    ),
    softTissue: hideWhenSightThreatening(
      createChoiceField({
        label: 'Soft-tissue involvement',
        options: listOptions<SoftTissueGrade>({
          none: 'None',
          mild: 'Mild',
          moderate: 'Moderate',
          severe: 'Severe',
        }),
      }),
    ),
    gormanDiplopia: hideWhenSightThreatening(
      createChoiceField({
        label: 'Diplopia (Gorman)',
        appearance: 'cards',
        columnCount: 2,
        options: [
          { value: 'none', label: 'None' },
          {
            value: 'intermittent',
            label: 'Intermittent',
            description: 'When tired or on waking',
          },
          {
            value: 'inconstant',
            label: 'Inconstant',
            description: 'At extremes of gaze',
          },
          {
            value: 'constant',
            label: 'Constant',
            description: 'In primary or reading position',
          },
        ],
      }),
    ),
  },
  calculate({ sightThreat, ...values }) {
    const alert = getSightThreatAlert(sightThreat);
    const features = alert
      ? []
      : listEugogoFeatures({
          lidRetractionMm: requireDefined(
            values.lidRetractionMm,
            'lidRetractionMm',
          ),
          exophthalmosAboveNormalMm: requireDefined(
            values.exophthalmosAboveNormalMm,
            'exophthalmosAboveNormalMm',
          ),
          softTissue: requireDefined(values.softTissue, 'softTissue'),
          diplopia: requireDefined(values.gormanDiplopia, 'gormanDiplopia'),
        });
    return {
      summary: {
        title: 'EUGOGO severity',
        ...OUTCOMES[classifyEugogoSeverity(sightThreat, features)],
        alert,
        tables: alert ? [] : [createEugogoTable(features)],
        notes: ['Severity and activity are separate results.'],
      },
      links: listEugogoLinks(sightThreat),
    };
  },
});
