import type { BlockedResult } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  makeOptional,
  showWhen,
  type FieldTexts,
  type FieldValues,
} from '../../../components/calculator/field';
import {
  createCheckboxField,
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import {
  AXIS_FIELD,
  CYLINDER_FIELD,
  readPrescription,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import {
  calculateSphericalEquivalentD,
  formatPrescription,
  transposePrescription,
  type Prescription,
} from '../../../core/prescription';
import { requireDefined } from '../../../core/requireDefined';
import { formatResultTitle } from '../../../core/resultTitle';
import { RETINOSCOPY_METHOD } from '../core/methods';
import {
  calculateNetPrescription,
  calculateWorkingAllowanceD,
  combineNeutralizingSpheres,
  convertStreakToMeridianDeg,
} from '../core/retinoscopy';
import { createPowerCrossDrawing } from './powerCrossDrawing';

const LENS_RULE = { unit: 'D', min: -30, max: 30 };
const ANGLE_RULE = { unit: '°', min: 0, max: 180, isInteger: true };

function usesCylinder(texts: FieldTexts): boolean {
  return texts.technique === 'cylinder';
}

function usesSpheres(texts: FieldTexts): boolean {
  return !usesCylinder(texts);
}

const FIELDS = {
  eye: makeOptional(EYE_FIELD),
  technique: createChoiceField({
    label: 'Neutralised with',
    options: [
      { value: 'spheres', label: 'Two spheres' },
      { value: 'cylinder', label: 'Sphere and cylinder' },
    ],
    initialText: 'spheres',
    preferenceKey: 'retinoscopyTechnique',
  }),
  angleKind: showWhen(
    usesSpheres,
    createChoiceField({
      label: 'The angle you record',
      options: [
        { value: 'meridian', label: 'Meridian tested' },
        { value: 'streak', label: 'Streak orientation' },
      ],
      initialText: 'meridian',
      preferenceKey: 'retinoscopyAngleKind',
    }),
  ),
  firstNeutralizingPowerD: showWhen(
    usesSpheres,
    createNumberField({ ...LENS_RULE, label: 'First lens' }),
  ),
  firstMeridianDeg: showWhen(
    texts => usesSpheres(texts) && texts.angleKind !== 'streak',
    makeOptional(createNumberField({ ...ANGLE_RULE, label: 'Its meridian' })),
  ),
  firstStreakDeg: showWhen(
    texts => usesSpheres(texts) && texts.angleKind === 'streak',
    makeOptional(createNumberField({ ...ANGLE_RULE, label: 'Its streak' })),
  ),
  secondNeutralizingPowerD: showWhen(
    usesSpheres,
    createNumberField({
      ...LENS_RULE,
      label: 'Second lens',
      hint: '−30 to +30 D, 90° away',
    }),
  ),
  sphereD: showWhen(usesCylinder, SPHERE_FIELD),
  cylinderD: showWhen(usesCylinder, CYLINDER_FIELD),
  axisDeg: showWhen(usesCylinder, AXIS_FIELD),
  hasWorkingLens: createCheckboxField({
    label: 'Working-distance lens in place',
    description: 'And not counted in the powers above',
  }),
  workingDistanceCm: showWhen(
    texts => texts.hasWorkingLens !== 'true',
    createNumberField({
      label: 'Working distance',
      unit: 'cm',
      min: 25,
      max: 150,
      initialText: '67',
      preferenceKey: 'retinoscopyDistanceCm',
    }),
  ),
  cycloplegicDeductionD: makeOptional(
    createNumberField({
      label: 'Cycloplegia',
      hint: '0 to 2 D to deduct',
      unit: 'D',
      min: 0,
      max: 2,
      placeholder: 'None',
    }),
  ),
};

function readGrossResult(
  values: FieldValues<typeof FIELDS>,
): Prescription | BlockedResult {
  const { sphereD, firstStreakDeg } = values;
  if (sphereD !== undefined) {
    return readPrescription({ ...values, sphereD });
  }
  const firstNeutralizingPowerD = requireDefined(
    values.firstNeutralizingPowerD,
    'firstNeutralizingPowerD',
  );
  const secondNeutralizingPowerD = requireDefined(
    values.secondNeutralizingPowerD,
    'secondNeutralizingPowerD',
  );
  const firstMeridianDeg =
    firstStreakDeg === undefined
      ? values.firstMeridianDeg
      : convertStreakToMeridianDeg(firstStreakDeg);
  if (
    firstMeridianDeg === undefined &&
    firstNeutralizingPowerD !== secondNeutralizingPowerD
  ) {
    return {
      blockedMessage: 'The lenses differ, so enter the angle of the first.',
    };
  }
  return combineNeutralizingSpheres({
    firstNeutralizingPowerD,
    secondNeutralizingPowerD,
    firstMeridianDeg: firstMeridianDeg ?? 180,
  });
}

function formatDeductions(
  allowanceD: number,
  cycloplegicDeductionD: number,
): string {
  const deductions = [
    ...(allowanceD > 0
      ? [`${formatDiopters(allowanceD)} for the working distance`]
      : []),
    ...(cycloplegicDeductionD > 0
      ? [`${formatDiopters(cycloplegicDeductionD)} for cycloplegia`]
      : []),
  ];
  return deductions.length > 0
    ? `After deducting ${deductions.join(' and ')}.`
    : 'Nothing is deducted.';
}

export default createCalculatorScreen({
  method: RETINOSCOPY_METHOD,
  fields: FIELDS,
  calculate(values) {
    const { eye, workingDistanceCm, cycloplegicDeductionD = 0 } = values;
    const gross = readGrossResult(values);
    if ('blockedMessage' in gross) {
      return gross;
    }
    const allowanceD =
      workingDistanceCm === undefined
        ? 0
        : calculateWorkingAllowanceD(workingDistanceCm);
    const net = calculateNetPrescription(
      gross,
      allowanceD + cycloplegicDeductionD,
    );
    return {
      summary: {
        title: formatResultTitle('Net retinoscopy', eye),
        value: formatPrescription(net),
        description: formatDeductions(allowanceD, cycloplegicDeductionD),
        readings:
          net.cylinderD === 0
            ? []
            : [
                {
                  label: 'Transposed',
                  value: formatPrescription(transposePrescription(net)),
                },
                {
                  label: 'Spherical equivalent',
                  value: formatSignedDiopters(
                    calculateSphericalEquivalentD(net),
                  ),
                },
              ],
        drawings: [
          createPowerCrossDrawing([
            { title: 'Gross', prescription: gross },
            { title: 'Net', prescription: net },
          ]),
        ],
      },
    };
  },
});
