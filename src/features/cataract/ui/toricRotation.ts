import type {
  BlockedResult,
  CalculatorResult,
} from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  makeOptional,
  showWhen,
  type FieldTexts,
  type FieldValues,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import {
  AXIS_FIELD,
  readPrescription,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import { requireDefined } from '../../../core/requireDefined';
import { TORIC_ROTATION_METHOD } from '../core/methods';
import {
  applyIncision,
  calculateAstigmatismFromRefraction,
  calculateToricRotation,
  predictRefractionAfterRotation,
} from '../core/toricRotation';
import { CYLINDER_RULE, MERIDIAN_RULE } from './astigmatismRules';
import { summarizeToricRotation } from './toricRotationSummary';

function isFromKeratometry(texts: FieldTexts): boolean {
  return texts.source === 'keratometry';
}

function isFromRefraction(texts: FieldTexts): boolean {
  return !isFromKeratometry(texts);
}

const FIELDS = {
  eye: EYE_FIELD,
  iolAxisDeg: createNumberField({ ...MERIDIAN_RULE, label: 'Lens axis now' }),
  iolCylinderAtCorneaD: createNumberField({
    ...CYLINDER_RULE,
    label: 'Lens cylinder',
    hint: '0 to 12 D, at the corneal plane',
  }),
  source: createChoiceField({
    label: 'Calculate from',
    options: [
      { value: 'refraction', label: 'Post-op refraction' },
      { value: 'keratometry', label: 'Keratometry' },
    ],
    initialText: 'refraction',
  }),
  sphereD: showWhen(isFromRefraction, SPHERE_FIELD),
  // Required here: an empty cylinder read as zero would report a misaligned lens as aligned.
  cylinderD: showWhen(
    isFromRefraction,
    createNumberField({ label: 'Cylinder', unit: 'D', min: -12, max: 12 }),
  ),
  axisDeg: showWhen(isFromRefraction, AXIS_FIELD),
  vertexDistanceMm: showWhen(
    isFromRefraction,
    createNumberField({
      label: 'Vertex distance',
      unit: 'mm',
      min: 0,
      max: 20,
      initialText: '12',
    }),
  ),
  cornealCylinderD: showWhen(
    isFromKeratometry,
    createNumberField({ ...CYLINDER_RULE, label: 'Corneal cylinder' }),
  ),
  steepMeridianDeg: showWhen(
    isFromKeratometry,
    createNumberField({ ...MERIDIAN_RULE, label: 'Steep meridian' }),
  ),
  siaD: showWhen(
    isFromKeratometry,
    makeOptional(
      createNumberField({
        label: 'Incision flattening',
        unit: 'D',
        min: 0,
        max: 2,
        placeholder: 'None',
        hint: '0 to 2 D, for pre-op keratometry only',
      }),
    ),
  ),
  incisionMeridianDeg: showWhen(
    isFromKeratometry,
    makeOptional(
      createNumberField({ ...MERIDIAN_RULE, label: 'Incision meridian' }),
    ),
  ),
};

type Values = FieldValues<typeof FIELDS>;

function calculateFromRefraction(
  values: Values,
): CalculatorResult | BlockedResult {
  const refraction = readPrescription({
    ...values,
    sphereD: requireDefined(values.sphereD, 'sphereD'),
  });
  if ('blockedMessage' in refraction) {
    return refraction;
  }
  const vertexDistanceMm = requireDefined(
    values.vertexDistanceMm,
    'vertexDistanceMm',
  );
  const rotation = calculateToricRotation(
    calculateAstigmatismFromRefraction(refraction, vertexDistanceMm, values),
    values,
  );
  const predictedRefraction = predictRefractionAfterRotation(
    refraction,
    vertexDistanceMm,
    rotation.idealResidual,
  );
  return {
    summary: summarizeToricRotation(values, rotation, predictedRefraction),
  };
}

function calculateFromKeratometry(
  values: Values,
): CalculatorResult | BlockedResult {
  const { siaD = 0, incisionMeridianDeg } = values;
  if (siaD > 0 && incisionMeridianDeg === undefined) {
    return { blockedMessage: 'Enter the meridian of the incision.' };
  }
  if (values.siaD === undefined && incisionMeridianDeg !== undefined) {
    return {
      blockedMessage: 'Enter the incision’s flattening, or clear its meridian.',
    };
  }
  const cornea = {
    cylinderD: requireDefined(values.cornealCylinderD, 'cornealCylinderD'),
    steepMeridianDeg: requireDefined(
      values.steepMeridianDeg,
      'steepMeridianDeg',
    ),
  };
  const rotation = calculateToricRotation(
    applyIncision(cornea, siaD, incisionMeridianDeg ?? 0),
    values,
  );
  return {
    summary: summarizeToricRotation(values, rotation),
  };
}

export default createCalculatorScreen({
  method: TORIC_ROTATION_METHOD,
  fields: FIELDS,
  calculate: values =>
    values.source === 'refraction'
      ? calculateFromRefraction(values)
      : calculateFromKeratometry(values),
});
