import type { ToolLink } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createNumberField,
  EYE_FIELD,
  KERATOMETRIC_INDEX_FIELD,
} from '../../../components/calculator/fields';
import { formatDiopters } from '../../../core/formatDiopters';
import { formatDecimal } from '../../../core/formatNumber';
import { standardizeKeratometry } from '../../../core/keratometry';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import { listSrkTWarnings } from '../core/biometryWarnings';
import { calculateIolPower } from '../core/iolPower';
import { SRK_METHOD } from '../core/methods';
import { AXIAL_LENGTH_RULE, KERATOMETRY_RULE } from './biometryFields';
import { CONSTANT_FIELDS } from './constantFields';

const DIFFERENCE_LIMIT_D = 0.5;

interface SrkValues {
  eye: Eye | undefined;
  axialLengthMm: number;
  meanKeratometryD: number;
  aConstant: number;
}

/** The comparison keeps biometry by eye, so it carries over only when the eye is known. */
function createComparisonLink({
  eye,
  axialLengthMm,
  meanKeratometryD,
  aConstant,
}: SrkValues): ToolLink {
  return {
    toolId: 'iol-power',
    description: eye
      ? 'Other formulas for this eye'
      : 'Choose an eye first to carry its values over',
    params: {
      namedLens: '',
      aConstant: String(aConstant),
      ...(eye && {
        eye,
        keratometryEntry: 'mean',
        [`${eye}AxialLengthMm`]: String(axialLengthMm),
        [`${eye}MeanKeratometryD`]: String(meanKeratometryD),
      }),
    },
  };
}

export default createCalculatorScreen({
  method: SRK_METHOD,
  fields: {
    eye: makeOptional(EYE_FIELD),
    axialLengthMm: createNumberField(AXIAL_LENGTH_RULE),
    meanKeratometryD: createNumberField({
      label: 'Mean K',
      ...KERATOMETRY_RULE,
    }),
    aConstant: CONSTANT_FIELDS.aConstant,
    keratometricIndex: KERATOMETRIC_INDEX_FIELD,
  },
  calculate(values) {
    const input = {
      ...values,
      ...standardizeKeratometry(
        Number(values.keratometricIndex),
        values.meanKeratometryD,
      ),
    };
    const powerD = calculateIolPower({ ...input, formula: 'srk1' });
    const srkTPowerD = calculateIolPower({ ...input, formula: 'srkT' });
    const differenceD = Math.abs(powerD - srkTPowerD);
    return {
      summary: {
        title: formatResultTitle('Lens power', values.eye),
        value: formatDecimal(powerD, 2),
        unit: 'D',
        readings: [
          { label: 'Target', value: 'Emmetropia' },
          { label: 'SRK/T, same eye', value: formatDiopters(srkTPowerD) },
        ],
        warnings: [
          ...(differenceD > DIFFERENCE_LIMIT_D
            ? [
                `SRK differs from SRK/T by ${formatDiopters(differenceD)}. It is a historical formula, and inaccurate away from an average eye.`,
              ]
            : []),
          ...listSrkTWarnings(input),
        ],
      },
      links: [createComparisonLink(values)],
    };
  },
});
