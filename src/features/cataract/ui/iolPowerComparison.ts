import type { BlockedResult } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import type { FieldValues } from '../../../components/calculator/field';
import {
  createChoiceField,
  KERATOMETRIC_INDEX_FIELD,
} from '../../../components/calculator/fields';
import { EYE_LABELS, TESTED_EYE_OPTIONS } from '../../../core/eye';
import { requireDefined } from '../../../core/requireDefined';
import type { Eye } from '../../../types/records';
import {
  compareFormulas,
  selectAdultFormulas,
  type FormulaComparison,
} from '../core/formulaComparison';
import { FORMULA_NAMES, hasValidLensPosition } from '../core/iolPower';
import { summarizeBothEyes, summarizeOneEye } from '../core/iolPowerSummary';
import {
  hasPartialHaigisConstants,
  PARTIAL_HAIGIS_MESSAGE,
} from '../core/lensConstants';
import { IOL_POWER_METHOD } from '../core/methods';
import { KERATOMETRY_ENTRY_FIELD, readKeratometry } from './biometryFields';
import { createEyeFields, readEyeValues } from './eyeFields';
import { LENS_FIELDS, readLens } from './lensFields';

const FIELDS = {
  keratometryEntry: KERATOMETRY_ENTRY_FIELD,
  keratometricIndex: KERATOMETRIC_INDEX_FIELD,
  eye: createChoiceField({
    label: 'Eye',
    options: TESTED_EYE_OPTIONS,
    hint: 'Choose the eye, then enter its biometry',
  }),
  ...createEyeFields('right'),
  ...createEyeFields('left'),
  ...LENS_FIELDS,
};

function compareEye(
  values: FieldValues<typeof FIELDS>,
  eye: Eye,
): FormulaComparison | BlockedResult {
  const eyeValues = requireDefined(
    readEyeValues(values, eye),
    `${eye} eye values`,
  );
  const {
    cornealSurgery,
    axialLengthMm,
    anteriorChamberDepthMm,
    targetRefractionD = 0,
  } = eyeValues;
  if (cornealSurgery === 'other') {
    return {
      blockedMessage: `${EYE_LABELS[eye]}: no formula here applies after hyperopic laser, radial keratotomy or other corneal surgery. Use a calculator made for that operation.`,
    };
  }
  const plan = {
    ...readLens(values),
    ...readKeratometry(eyeValues, values.keratometricIndex),
    axialLengthMm,
    anteriorChamberDepthMm,
    targetRefractionD,
    hasMyopicLaser: cornealSurgery === 'myopicLaser',
  };
  const selection = selectAdultFormulas(plan);
  const invalidFormula = selection.formulas.find(
    formula => !hasValidLensPosition({ ...plan, formula }),
  );
  return invalidFormula
    ? {
        blockedMessage: `${EYE_LABELS[eye]}: the ${FORMULA_NAMES[invalidFormula]} constants give an impossible lens position. Check them, and their signs.`,
      }
    : compareFormulas(plan, selection);
}

export default createCalculatorScreen({
  method: IOL_POWER_METHOD,
  fields: FIELDS,
  calculate(values) {
    const { eye } = values;
    if (hasPartialHaigisConstants(values)) {
      return { blockedMessage: PARTIAL_HAIGIS_MESSAGE };
    }
    if (eye !== 'both') {
      const comparison = compareEye(values, eye);
      return 'blockedMessage' in comparison
        ? comparison
        : { summary: summarizeOneEye(eye, comparison) };
    }
    const right = compareEye(values, 'right');
    if ('blockedMessage' in right) {
      return right;
    }
    const left = compareEye(values, 'left');
    return 'blockedMessage' in left
      ? left
      : { summary: summarizeBothEyes(right, left) };
  },
});
