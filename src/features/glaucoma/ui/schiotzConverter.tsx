import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { formatDecimal } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import { SCHIOTZ_LIMITS, SCHIOTZ_METHOD, SCHIOTZ_TABLE } from '../core/methods';
import {
  convertSchiotzReading,
  PLUNGER_LOADS_G,
  SCALE_READING_RANGE,
  SCHIOTZ_ROWS,
} from '../core/schiotz';

const { min, max, step } = SCALE_READING_RANGE;
const READING_RANGE_TEXT = `${min} to ${max}, in steps of ${step}`;
const HEAVIEST_LOAD_G = Math.max(...PLUNGER_LOADS_G);

export default createCalculatorScreen({
  method: SCHIOTZ_METHOD,
  fields: {
    eye: makeOptional(EYE_FIELD),
    plungerLoadG: createChoiceField({
      label: 'Total plunger load',
      options: PLUNGER_LOADS_G.map(loadG => ({
        value: String(loadG),
        label: `${loadG} g`,
      })),
    }),
    scaleReading: createNumberField({
      label: 'Scale reading',
      min,
      max,
      hint: READING_RANGE_TEXT,
      isHalfWidth: false,
    }),
  },
  calculate({ eye, plungerLoadG, scaleReading }) {
    const loadG = Number(plungerLoadG);
    const result = convertSchiotzReading(loadG, scaleReading);
    if (result.status === 'outOfRange') {
      return {
        blockedMessage: `The table lists readings of ${READING_RANGE_TEXT}.`,
      };
    }
    const isTabulated = result.status === 'tabulated';
    const alternative =
      loadG < HEAVIEST_LOAD_G ? 'a heavier load' : 'another tonometer';
    return {
      summary: {
        title: formatResultTitle('Pressure', eye),
        value: isTabulated ? formatDecimal(result.pressureMmHg, 1) : 'Below 4',
        unit: 'mmHg',
        warnings:
          isTabulated && result.isLowReading
            ? [`The reading is 3 or less. Repeat with ${alternative}.`]
            : [],
        notes: [SCHIOTZ_LIMITS],
      },
    };
  },
  renderReference: ({ partialValues: { scaleReading } }) => (
    <DataTableView
      table={{
        ...SCHIOTZ_TABLE,
        highlightedRowIndexes: [
          SCHIOTZ_ROWS.findIndex(([reading]) => reading === scaleReading),
        ],
      }}
    />
  ),
});
