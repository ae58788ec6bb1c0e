import { createSnellenField } from '../../../components/calculator/acuityField';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createBandScaleDrawing } from '../../../components/result/bandScaleDrawing';
import { listOptions } from '../../../components/ui/option';
import type { SnellenAcuity } from '../../../core/acuityNotation';
import { createIndexes } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import { formatResultTitle } from '../../../core/resultTitle';
import type { ResultSummary, VectorDrawing } from '../../../types/result';
import {
  ACTIVITY_SIGN_LABELS,
  calculateActivityScore,
  detectProgression,
  PROGRESSION_LABELS,
  type ActivityScore,
  type ActivitySigns,
  type Progression,
  type VisitMeasurements,
} from '../core/activityScore';
import { ACTIVITY_SCORE_METHOD } from '../core/methods';
import { getSightThreatAlert } from '../core/sightThreat';
import { createSignFields, SIGHT_THREAT_BANNER_FIELD } from './sharedFields';
import { listActivityLinks } from './thyroidLinks';

const PROPTOSIS_RULE = { unit: 'mm', min: 8, max: 40 };
const EXCURSION_RULE = {
  unit: '°',
  min: 0,
  max: 70,
  hint: 'Direction of most loss',
};

function showAtFollowUp<Value>(field: Field<Value>): Field<Value | undefined> {
  return showWhen(texts => texts.visit === 'followUp', field);
}

function readMeasurements(
  proptosisMm?: number,
  excursionDeg?: number,
  acuity?: SnellenAcuity,
): VisitMeasurements {
  return {
    proptosisMm: requireDefined(proptosisMm, 'proptosisMm'),
    excursionDeg: requireDefined(excursionDeg, 'excursionDeg'),
    logMar: requireDefined(acuity, 'acuity').logMar,
  };
}

function formatScore({ score, maximumScore, isActive }: ActivityScore): string {
  return `${score} of ${maximumScore}, ${isActive ? 'active' : 'not active'}`;
}

function createActivityScale({
  score,
  maximumScore,
  minActiveScore,
}: ActivityScore): VectorDrawing {
  return createBandScaleDrawing({
    caption: `The convention for active disease is ${minActiveScore} or more of ${maximumScore}.`,
    start: -0.5,
    bands: [
      { end: minActiveScore - 0.5, label: 'Not active', kind: 'neutral' },
      { end: maximumScore + 0.5, label: 'Active', kind: 'warning' },
    ],
    ticks: createIndexes(maximumScore + 1),
    value: score,
    valueLabel: String(score),
  });
}

function describeFollowUp(
  signs: ActivitySigns,
  progression: Progression,
): Partial<ResultSummary> {
  const baseScore = calculateActivityScore(signs);
  const fullScore = calculateActivityScore(signs, progression);
  const items = listOptions(PROGRESSION_LABELS);
  return {
    readings: [
      { label: '7-item score', value: formatScore(baseScore) },
      { label: '10-item score', value: formatScore(fullScore) },
    ],
    warnings: [
      ...(progression.hasAcuityLoss
        ? ['Acuity has fallen. Exclude optic neuropathy.']
        : []),
      ...(baseScore.isActive === fullScore.isActive
        ? []
        : ['The 7-item and 10-item scores disagree on activity.']),
    ],
    tables: [
      {
        columns: ['Since the previous visit', 'Points'],
        rows: items.map(({ value, label }) => [
          label,
          progression[value] ? '1' : '0',
        ]),
        highlightedRowIndexes: items.flatMap(({ value }, index) =>
          progression[value] ? index : [],
        ),
      },
    ],
  };
}

export default createCalculatorScreen({
  method: ACTIVITY_SCORE_METHOD,
  fields: {
    sightThreat: SIGHT_THREAT_BANNER_FIELD,
    eye: EYE_FIELD,
    visit: createChoiceField({
      label: 'Visit',
      initialText: 'first',
      options: listOptions({
        first: 'First, 7 items',
        followUp: 'Follow-up, 10',
      }),
    }),
    ...createSignFields('Signs of active disease', ACTIVITY_SIGN_LABELS),
    previousProptosisMm: showAtFollowUp(
      createNumberField({
        ...PROPTOSIS_RULE,
        sectionTitle: 'Change over 1 to 3 months',
        label: 'Previous proptosis',
      }),
    ),
    currentProptosisMm: showAtFollowUp(
      createNumberField({ ...PROPTOSIS_RULE, label: 'Current proptosis' }),
    ),
    previousExcursionDeg: showAtFollowUp(
      createNumberField({ ...EXCURSION_RULE, label: 'Previous excursion' }),
    ),
    currentExcursionDeg: showAtFollowUp(
      createNumberField({ ...EXCURSION_RULE, label: 'Current excursion' }),
    ),
    previousAcuity: showAtFollowUp(
      createSnellenField({ label: 'Previous acuity', isHalfWidth: true }),
    ),
    currentAcuity: showAtFollowUp(
      createSnellenField({ label: 'Current acuity', isHalfWidth: true }),
    ),
  },
  calculate(values) {
    const progression =
      values.visit === 'followUp'
        ? detectProgression(
            readMeasurements(
              values.previousProptosisMm,
              values.previousExcursionDeg,
              values.previousAcuity,
            ),
            readMeasurements(
              values.currentProptosisMm,
              values.currentExcursionDeg,
              values.currentAcuity,
            ),
          )
        : undefined;
    const activity = calculateActivityScore(values, progression);
    return {
      summary: {
        title: formatResultTitle('Clinical activity score', values.eye),
        value: String(activity.score),
        unit: `of ${activity.maximumScore}`,
        description: `${activity.isActive ? 'Active' : 'Not active'} (by the scoring convention)`,
        alert: getSightThreatAlert(values.sightThreat),
        drawings: [createActivityScale(activity)],
        notes: ['A low score does not exclude optic neuropathy.'],
        ...(progression && describeFollowUp(values, progression)),
      },
      links: listActivityLinks(values),
    };
  },
});
