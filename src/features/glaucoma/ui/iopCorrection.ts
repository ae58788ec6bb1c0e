import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createCheckboxField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import {
  formatCompact,
  formatDecimal,
  formatSigned,
} from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import { CORRECTION_VALIDITY, IOP_CORRECTION_METHOD } from '../core/methods';
import {
  CORRECTION_METHOD_IDS,
  CORRECTION_METHODS,
  correctPressure,
  LINEAR_RANGE_UM,
  PRESSURE_RANGE_MMHG,
  THICKNESS_RANGE_UM,
} from '../core/thicknessCorrection';

const ALTERED_CORNEA_MESSAGE =
  'Thickness corrections are not valid after refractive surgery, or with oedema, scarring or keratoconus.';

export default createCalculatorScreen({
  method: IOP_CORRECTION_METHOD,
  fields: {
    eye: makeOptional(EYE_FIELD),
    measuredMmHg: createNumberField({
      label: 'Pressure',
      unit: 'mmHg',
      ...PRESSURE_RANGE_MMHG,
    }),
    cornealThicknessUm: createNumberField({
      label: 'Corneal thickness',
      unit: 'µm',
      ...THICKNESS_RANGE_UM,
    }),
    hasAlteredCornea: createCheckboxField({
      label: 'Altered cornea',
      description: 'Refractive surgery, oedema, scarring or keratoconus',
    }),
  },
  calculate({ eye, hasAlteredCornea, ...inputs }) {
    if (hasAlteredCornea) {
      return { blockedMessage: ALTERED_CORNEA_MESSAGE };
    }
    const corrections = CORRECTION_METHOD_IDS.map(methodId => ({
      ...CORRECTION_METHODS[methodId],
      ...correctPressure(methodId, inputs),
    }));
    const nonlinearNames = corrections
      .filter(item => item.isBeyondLinearRange)
      .map(item => item.name);
    const warnings = [
      nonlinearNames.length > 0 &&
        `The thickness is more than ${LINEAR_RANGE_UM} µm from the reference, where a linear correction is unproven: ${nonlinearNames.join(', ')}.`,
      corrections.some(item => item.adjustedMmHg === null) &&
        'An adjusted value of zero or less is withheld.',
    ];
    return {
      summary: {
        title: formatResultTitle('Measured pressure', eye),
        value: formatCompact(inputs.measuredMmHg),
        unit: 'mmHg',
        description: `${CORRECTION_VALIDITY} Adjusted for ${formatCompact(inputs.cornealThicknessUm)} µm:`,
        readings: corrections.map(({ name, adjustedMmHg }) => ({
          label: name,
          value:
            adjustedMmHg === null
              ? 'Withheld'
              : `${formatDecimal(adjustedMmHg, 1)} mmHg`,
        })),
        warnings: warnings.filter(warning => warning !== false),
        tables: [
          {
            columns: ['Method', 'Reference, µm', 'Change, mmHg'],
            rows: corrections.map(({ name, referenceUm, correctionMmHg }) => [
              name,
              String(referenceUm),
              formatSigned(correctionMmHg, 1),
            ]),
          },
        ],
        notes: ['For applanation pressures only.', ALTERED_CORNEA_MESSAGE],
      },
    };
  },
});
