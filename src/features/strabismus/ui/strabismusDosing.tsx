import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  showWhen,
  type FieldTexts,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  createYesNoField,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { EYE_OPTIONS } from '../../../core/eye';
import { requireDefined } from '../../../core/requireDefined';
import { HORIZONTAL_DOSE_METHOD, VERTICAL_DOSE_METHOD } from '../core/methods';
import { createDoseTable, findHorizontalPlans } from '../core/surgicalDose';
import { createHorizontalResult, createVerticalResult } from './doseResult';
import { EyePairPicture } from './EyePairPicture';

const DEVIATION_OPTIONS = (
  [
    [
      'esotropia',
      'Esotropia',
      { right: { x: 7, y: 0 }, left: { x: -7, y: 0 } },
    ],
    [
      'exotropia',
      'Exotropia',
      { right: { x: -9, y: 0 }, left: { x: 9, y: 0 } },
    ],
    ['rightHypertropia', 'Right eye higher', { right: { x: 0, y: -6.5 } }],
    ['leftHypertropia', 'Left eye higher', { left: { x: 0, y: -6.5 } }],
  ] as const
).map(([value, label, irisOffsets]) => ({
  value,
  label,
  picture: <EyePairPicture label={label} irisOffsets={irisOffsets} />,
}));

function isEligible(texts: FieldTexts): boolean {
  return texts.isComplexCase !== 'yes';
}

function isHorizontal(texts: FieldTexts): boolean {
  return (
    isEligible(texts) &&
    (texts.deviationType === 'esotropia' || texts.deviationType === 'exotropia')
  );
}

function isVertical(
  deviationType: string | undefined,
): deviationType is 'rightHypertropia' | 'leftHypertropia' {
  return (
    deviationType === 'rightHypertropia' || deviationType === 'leftHypertropia'
  );
}

export default createCalculatorScreen({
  method: HORIZONTAL_DOSE_METHOD,
  fields: {
    isComplexCase: createYesNoField({
      label: 'Restrictive, paralytic or a repeat operation?',
    }),
    deviationType: showWhen(
      isEligible,
      createChoiceField({
        label: 'Deviation',
        appearance: 'cards',
        columnCount: 2,
        options: DEVIATION_OPTIONS,
      }),
    ),
    deviationPd: showWhen(
      isEligible,
      createNumberField({
        label: 'Size of deviation',
        unit: 'Δ',
        min: 0,
        max: 150,
        isHalfWidth: false,
        hint: 'By prism cover test, with the correction worn',
      }),
    ),
    procedure: showWhen(
      isHorizontal,
      createChoiceField({
        label: 'Procedure',
        appearance: 'cards',
        columnCount: 3,
        options: [
          {
            value: 'bilateralRecession',
            label: 'Recess',
            description: 'Both eyes',
          },
          {
            value: 'bilateralResection',
            label: 'Resect',
            description: 'Both eyes',
          },
          {
            value: 'recessResect',
            label: 'Recess and resect',
            description: 'One eye',
          },
        ],
      }),
    ),
    operatedEye: showWhen(
      texts => isHorizontal(texts) && texts.procedure === 'recessResect',
      createChoiceField({ label: 'Eye to operate on', options: EYE_OPTIONS }),
    ),
  },
  selectMethod: ({ deviationType }) =>
    isVertical(deviationType) ? VERTICAL_DOSE_METHOD : undefined,
  calculate({ deviationType, deviationPd, procedure, operatedEye }) {
    if (deviationType === undefined || deviationPd === undefined) {
      return {
        blockedMessage:
          'No dose is given for a restrictive, paralytic or repeat case. The tables assume a first operation for a comitant deviation.',
      };
    }
    if (isVertical(deviationType)) {
      return createVerticalResult(
        deviationType === 'rightHypertropia' ? 'right' : 'left',
        deviationPd,
      );
    }
    const type = requireDefined(procedure, 'procedure');
    return createHorizontalResult(
      deviationType,
      type === 'recessResect'
        ? { type, eye: requireDefined(operatedEye, 'operatedEye') }
        : { type },
      deviationPd,
    );
  },
  renderReference({ partialValues: { deviationType, deviationPd = 0 } }) {
    if (deviationType !== 'esotropia' && deviationType !== 'exotropia') {
      return null;
    }
    const plans = findHorizontalPlans(
      deviationType,
      { type: 'bilateralRecession' },
      deviationPd,
    );
    return (
      <DataTableView
        table={createDoseTable(
          deviationType,
          plans.map(plan => plan.deviationPd),
        )}
      />
    );
  },
});
