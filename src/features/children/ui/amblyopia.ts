import { createSnellenField } from '../../../components/calculator/acuityField';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  showWhen,
  type FieldTexts,
} from '../../../components/calculator/field';
import {
  calculateAgeMonths,
  createAgeFields,
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { addUrgentBanner } from '../../../components/calculator/urgentField';
import { listOptions } from '../../../components/ui/option';
import { EYE_OPTIONS } from '../../../core/eye';
import { parseDecimal } from '../../../core/parseDecimal';
import { requireDefined } from '../../../core/requireDefined';
import {
  MIN_CHART_AGE_MONTHS,
  type AcuityPair,
} from '../core/amblyopiaCriteria';
import { ACUITY_SCREENING_METHOD, AMBLYOPIA_METHOD } from '../core/methods';
import {
  createAcuitySummary,
  createBehaviorSummary,
  createScreeningSummary,
  type AmblyopiaCause,
} from './amblyopiaSummary';

const LOG_MAR_RULE = { unit: 'logMAR', min: -0.3, max: 2 };

function getCauseAlert(cause: AmblyopiaCause | undefined): string | undefined {
  return cause === 'deprivation'
    ? 'Deprivation needs urgent treatment of its cause.'
    : undefined;
}

function isChartAge(texts: FieldTexts): boolean {
  const ageYears = parseDecimal(texts.ageYears ?? '');
  return ageYears === null || 12 * ageYears >= MIN_CHART_AGE_MONTHS;
}

/** Under 3 years only behaviour is used, whatever the notation control holds. */
function getNotation(texts: FieldTexts): string | undefined {
  return isChartAge(texts) ? texts.notation : 'behavior';
}

export default createCalculatorScreen({
  method: AMBLYOPIA_METHOD,
  fields: {
    purpose: createChoiceField({
      label: 'Purpose',
      initialText: 'assessment',
      options: listOptions({
        assessment: 'Assessment',
        screening: 'Screening',
      }),
    }),
    cause: showWhen(
      texts => texts.purpose === 'assessment',
      addUrgentBanner(
        createChoiceField({
          label: 'Cause',
          appearance: 'cards',
          columnCount: 2,
          options: listOptions<AmblyopiaCause>({
            strabismusOrAnisometropia: 'Strabismus or anisometropia',
            bilateralRefractive: 'Refractive error in both eyes',
            deprivation: 'Deprivation',
            none: 'None found',
          }),
        }),
        getCauseAlert,
      ),
    ),
    ...createAgeFields(99),
    notation: showWhen(
      isChartAge,
      createChoiceField({
        label: 'Acuity',
        hint: 'Best corrected, except when screening',
        initialText: 'snellen',
        options: listOptions({
          snellen: 'Snellen',
          logMar: 'LogMAR',
          behavior: 'Behaviour',
        }),
      }),
    ),
    rightSnellen: showWhen(
      texts => getNotation(texts) === 'snellen',
      createSnellenField({ label: 'Right eye', isHalfWidth: true }),
    ),
    leftSnellen: showWhen(
      texts => getNotation(texts) === 'snellen',
      createSnellenField({ label: 'Left eye', isHalfWidth: true }),
    ),
    rightLogMar: showWhen(
      texts => getNotation(texts) === 'logMar',
      createNumberField({ ...LOG_MAR_RULE, label: 'Right eye' }),
    ),
    leftLogMar: showWhen(
      texts => getNotation(texts) === 'logMar',
      createNumberField({ ...LOG_MAR_RULE, label: 'Left eye' }),
    ),
    poorerEye: showWhen(
      texts =>
        getNotation(texts) === 'behavior' && texts.purpose === 'assessment',
      createChoiceField({
        label: 'Poorer eye by behaviour',
        hint: 'Unequal fixation, unequal objection to occlusion, or 2 octaves on preferential looking',
        options: [...EYE_OPTIONS, { value: 'neither', label: 'Neither' }],
      }),
    ),
  },
  selectMethod: ({ purpose }) =>
    purpose === 'screening' ? ACUITY_SCREENING_METHOD : undefined,
  calculate({ cause, notation, poorerEye, ...values }) {
    const ageMonths = calculateAgeMonths(values);
    const right = values.rightSnellen?.logMar ?? values.rightLogMar;
    const left = values.leftSnellen?.logMar ?? values.leftLogMar;
    const acuities: AcuityPair | null =
      right === undefined || left === undefined
        ? null
        : {
            notation: notation === 'logMar' ? 'logMar' : 'snellen',
            logMars: { right, left },
          };

    // Screening asks for no cause.
    if (cause === undefined) {
      return acuities
        ? {
            summary: createScreeningSummary(ageMonths, acuities),
          }
        : {
            blockedMessage:
              'The screening criteria need a chart acuity, and start at 3 years.',
          };
    }
    const summary = acuities
      ? createAcuitySummary(ageMonths, cause, acuities)
      : createBehaviorSummary(
          ageMonths,
          cause,
          requireDefined(poorerEye, 'poorerEye'),
        );
    return { summary: { ...summary, alert: getCauseAlert(cause) } };
  },
});
