import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createCheckboxField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import { formatDecimal } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import { SULCUS_METHOD } from '../core/methods';
import {
  calculateSulcusPowerD,
  createSulcusTable,
  isInSulcusTable,
} from '../core/sulcusPower';

export default createCalculatorScreen({
  method: SULCUS_METHOD,
  fields: {
    eye: makeOptional(EYE_FIELD),
    bagPowerD: createNumberField({
      label: 'Power in the bag',
      unit: 'D',
      min: -10,
      max: 50,
      isHalfWidth: false,
      hint: '−10 to +50 D, calculated with the constant of the lens that goes in the sulcus',
    }),
    isOpticCaptured: createCheckboxField({
      label: 'Optic capture',
      description: 'The optic is held behind the capsulorhexis',
    }),
  },
  calculate({ eye, bagPowerD, isOpticCaptured }) {
    const sulcusPowerD = calculateSulcusPowerD(bagPowerD, isOpticCaptured);
    return {
      summary: {
        title: formatResultTitle(
          isOpticCaptured ? 'With optic capture' : 'Sulcus power',
          eye,
        ),
        value: formatDecimal(sulcusPowerD, 2),
        unit: 'D',
        readings: [
          { label: 'In the bag', value: formatDiopters(bagPowerD) },
          {
            label: 'Change',
            value:
              sulcusPowerD === bagPowerD
                ? 'None'
                : formatSignedDiopters(sulcusPowerD - bagPowerD),
          },
        ],
        warnings:
          isOpticCaptured || isInSulcusTable(bagPowerD)
            ? []
            : [
                'The table covers +5 to +30 D. This result uses its nearest row.',
              ],
        notes: ['Single-piece acrylic lenses are unsuitable for the sulcus.'],
      },
    };
  },
  renderReference: ({ partialValues: { bagPowerD, isOpticCaptured } }) => (
    <DataTableView
      table={createSulcusTable(isOpticCaptured ? undefined : bagPowerD)}
    />
  ),
});
