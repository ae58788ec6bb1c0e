import type { CalculatorResult } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { createBandScaleDrawing } from '../../../components/result/bandScaleDrawing';
import { formatDecimal } from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import type { ResultSummary } from '../../../types/result';
import {
  calculateGradientAcaRatio,
  calculateHeterophoriaAcaRatio,
  compareWithCustomaryRange,
  CUSTOMARY_ACA_RANGE,
} from '../core/acaRatio';
import { ACA_RATIO_METHOD } from '../core/methods';

const LENS_RULE = { unit: 'D', min: -6, max: 6, hint: 'Over the correction' };
const DEVIATION_RULE = { unit: 'Δ', min: -100, max: 100, hint: 'Eso +, exo −' };

function createMethodField(
  method: 'gradient' | 'heterophoria',
  options: Parameters<typeof createNumberField>[0],
): Field<number | undefined> {
  return showWhen(texts => texts.method === method, createNumberField(options));
}

function createResult(
  methodLabel: string,
  acaRatio: number,
  details: Partial<ResultSummary>,
): CalculatorResult {
  return {
    summary: {
      title: `AC/A ratio · ${methodLabel}`,
      value: formatDecimal(acaRatio, 1),
      unit: 'Δ/D',
      ...(acaRatio < 0
        ? {
            warnings: [
              'A negative ratio suggests a sign error. Esodeviation is positive and exodeviation negative.',
            ],
          }
        : details),
    },
  };
}

function createGradientResult(acaRatio: number): CalculatorResult {
  const { min, max } = CUSTOMARY_ACA_RANGE;
  const scale = createBandScaleDrawing({
    caption: 'The ratio against the customary range, in Δ/D.',
    start: 0,
    bands: [
      { end: min, label: 'Low', kind: 'neutral' },
      { end: max, label: 'Usual', kind: 'success' },
      { end: 10, label: 'High', kind: 'neutral' },
    ],
    value: acaRatio,
    valueLabel: formatDecimal(acaRatio, 1),
  });
  return createResult('Gradient', acaRatio, {
    description: `${compareWithCustomaryRange(acaRatio)} the customary range of ${min} to ${max} Δ/D.`,
    drawings: [scale],
  });
}

export default createCalculatorScreen({
  method: ACA_RATIO_METHOD,
  fields: {
    method: createChoiceField({
      label: 'Method',
      initialText: 'gradient',
      options: [
        { value: 'gradient', label: 'Gradient' },
        { value: 'heterophoria', label: 'Heterophoria' },
      ],
    }),
    firstLensD: createMethodField('gradient', {
      ...LENS_RULE,
      label: 'First lens',
      initialText: '0',
    }),
    firstDeviationPd: createMethodField('gradient', {
      ...DEVIATION_RULE,
      label: 'First deviation',
    }),
    secondLensD: createMethodField('gradient', {
      ...LENS_RULE,
      label: 'Second lens',
    }),
    secondDeviationPd: createMethodField('gradient', {
      ...DEVIATION_RULE,
      label: 'Second deviation',
    }),
    distanceDeviationPd: createMethodField('heterophoria', {
      ...DEVIATION_RULE,
      label: 'Distance deviation',
    }),
    nearDeviationPd: createMethodField('heterophoria', {
      ...DEVIATION_RULE,
      label: 'Near deviation',
    }),
    interpupillaryDistanceMm: createMethodField('heterophoria', {
      label: 'Pupillary distance',
      unit: 'mm',
      min: 35,
      max: 80,
    }),
    nearDistanceCm: createMethodField('heterophoria', {
      label: 'Near distance',
      unit: 'cm',
      min: 20,
      max: 50,
      initialText: '33',
    }),
  },
  calculate({ method, ...values }) {
    const getValue = (name: keyof typeof values): number =>
      requireDefined(values[name], name);
    if (method === 'heterophoria') {
      const acaRatio = calculateHeterophoriaAcaRatio({
        interpupillaryDistanceMm: getValue('interpupillaryDistanceMm'),
        distanceDeviationPd: getValue('distanceDeviationPd'),
        nearDeviationPd: getValue('nearDeviationPd'),
        nearDistanceCm: getValue('nearDistanceCm'),
      });
      return createResult('Heterophoria', acaRatio, {
        description:
          'This method includes proximal convergence and reads higher, so the gradient range does not apply.',
      });
    }
    const acaRatio = calculateGradientAcaRatio({
      firstLensD: getValue('firstLensD'),
      firstDeviationPd: getValue('firstDeviationPd'),
      secondLensD: getValue('secondLensD'),
      secondDeviationPd: getValue('secondDeviationPd'),
    });
    return acaRatio === null
      ? { blockedMessage: 'The two lenses must differ in power.' }
      : createGradientResult(acaRatio);
  },
});
