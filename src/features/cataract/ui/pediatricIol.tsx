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
  EYE_FIELD,
  KERATOMETRIC_INDEX_FIELD,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { PEDIATRIC_IOL_METHOD } from '../core/methods';
import { summarizePediatricPower } from '../core/pediatricSummary';
import {
  convertDaysToAge,
  createWilsonTable,
  type ChildAge,
} from '../core/pediatricTarget';
import {
  AXIAL_LENGTH_RULE,
  createKeratometryFields,
  createTargetField,
  KERATOMETRY_ENTRY_FIELD,
  readKeratometry,
} from './biometryFields';
import { PEDIATRIC_LENS_FIELDS, readLens } from './lensFields';

const AGE_FIELDS = createAgeFields(17);

function isAgeInYears(texts: FieldTexts): boolean {
  return texts.ageUnit !== 'days';
}

/** Null while the age is incomplete. In the first year the target depends on the month. */
function readAge({
  ageYears,
  ageExtraMonths,
  ageDays,
}: {
  ageYears?: number;
  ageExtraMonths?: number;
  ageDays?: number;
}): ChildAge | null {
  if (ageDays !== undefined) {
    return convertDaysToAge(ageDays);
  }
  return ageYears === undefined ||
    (ageYears === 0 && ageExtraMonths === undefined)
    ? null
    : { ageMonths: calculateAgeMonths({ ageYears, ageExtraMonths }) };
}

export default createCalculatorScreen({
  method: PEDIATRIC_IOL_METHOD,
  fields: {
    eye: EYE_FIELD,
    ageUnit: createChoiceField({
      label: 'Age at surgery',
      options: [
        { value: 'years', label: 'Years and months' },
        { value: 'days', label: 'Days' },
      ],
      initialText: 'years',
    }),
    ageYears: showWhen(isAgeInYears, AGE_FIELDS.ageYears),
    ageExtraMonths: showWhen(isAgeInYears, AGE_FIELDS.ageExtraMonths),
    ageDays: showWhen(
      texts => !isAgeInYears(texts),
      createNumberField({
        label: 'Age',
        unit: 'days',
        min: 0,
        max: 365,
        isInteger: true,
        isHalfWidth: false,
      }),
    ),
    axialLengthMm: createNumberField({ ...AXIAL_LENGTH_RULE, min: 15 }),
    targetRefractionD: createTargetField('By age'),
    keratometryEntry: KERATOMETRY_ENTRY_FIELD,
    ...createKeratometryFields(),
    keratometricIndex: KERATOMETRIC_INDEX_FIELD,
    ...PEDIATRIC_LENS_FIELDS,
  },
  calculate(values) {
    const { eye, axialLengthMm, targetRefractionD, keratometricIndex } = values;
    const age = readAge(values);
    if (!age) {
      return { blockedMessage: 'Under 1 year, enter the months as well.' };
    }
    return {
      summary: summarizePediatricPower({
        ...readLens(values),
        ...readKeratometry(values, keratometricIndex),
        eye,
        age,
        axialLengthMm,
        targetRefractionD,
      }),
    };
  },
  renderReference: ({ partialValues }) => (
    <DataTableView
      table={createWilsonTable(readAge(partialValues)?.ageMonths)}
    />
  ),
});
