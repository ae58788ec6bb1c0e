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
  KERATOMETRIC_INDEX_FIELD,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import {
  calculateCornealRadiusMm,
  STANDARD_KERATOMETRIC_INDEX,
} from '../../../core/keratometry';
import { calculateSum } from '../../../core/math';
import { KERATOMETRY_METHOD } from '../core/keratometryMethod';
import {
  createKeratometryTable,
  summarizeKeratometry,
} from '../core/keratometrySummary';

const RADIUS_RULE = { unit: 'mm', min: 5, max: 12 };
/** The same corneas as `RADIUS_RULE`, to the nearest dioptre. */
const POWER_RULE = { unit: 'D', min: 28, max: 67 };

function isRadiusEntry(texts: FieldTexts): boolean {
  return texts.enteredQuantity === 'radius';
}

function isPowerEntry(texts: FieldTexts): boolean {
  return !isRadiusEntry(texts);
}

const FIELDS = {
  enteredQuantity: createChoiceField({
    label: 'Convert',
    options: [
      { value: 'power', label: 'K to radius' },
      { value: 'radius', label: 'Radius to K' },
    ],
    initialText: 'power',
  }),
  keratometryD: showWhen(
    isPowerEntry,
    createNumberField({ ...POWER_RULE, label: 'K' }),
  ),
  secondKeratometryD: showWhen(
    isPowerEntry,
    makeOptional(
      createNumberField({
        ...POWER_RULE,
        label: 'Second K',
        placeholder: 'Optional',
      }),
    ),
  ),
  radiusMm: showWhen(
    isRadiusEntry,
    createNumberField({ ...RADIUS_RULE, label: 'Radius' }),
  ),
  secondRadiusMm: showWhen(
    isRadiusEntry,
    makeOptional(
      createNumberField({
        ...RADIUS_RULE,
        label: 'Second radius',
        placeholder: 'Optional',
      }),
    ),
  ),
  keratometricIndex: KERATOMETRIC_INDEX_FIELD,
};

function readRadiiMm(
  values: Partial<FieldValues<typeof FIELDS>>,
  keratometricIndex: number,
): number[] {
  return [
    ...[values.radiusMm, values.secondRadiusMm].filter(
      radiusMm => radiusMm !== undefined,
    ),
    ...[values.keratometryD, values.secondKeratometryD]
      .filter(keratometryD => keratometryD !== undefined)
      .map(keratometryD =>
        calculateCornealRadiusMm(keratometryD, keratometricIndex),
      ),
  ];
}

export default createCalculatorScreen({
  method: KERATOMETRY_METHOD,
  fields: FIELDS,
  calculate(values) {
    const keratometricIndex = Number(values.keratometricIndex);
    return {
      summary: summarizeKeratometry(
        readRadiiMm(values, keratometricIndex),
        keratometricIndex,
        values.enteredQuantity,
      ),
    };
  },
  renderReference({ partialValues }) {
    const keratometricIndex = Number(
      partialValues.keratometricIndex ?? STANDARD_KERATOMETRIC_INDEX,
    );
    const radiiMm = readRadiiMm(partialValues, keratometricIndex);
    const meanRadiusMm =
      radiiMm.length > 0 ? calculateSum(radiiMm) / radiiMm.length : undefined;
    return (
      <DataTableView
        table={createKeratometryTable(keratometricIndex, meanRadiusMm)}
      />
    );
  },
});
