import { createSnellenField } from '../../../components/calculator/acuityField';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  showWhen,
  type FieldValues,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { formatCompact, formatSigned } from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import {
  calculateKestenbaumAdd,
  createKestenbaumTable,
  type KestenbaumAdd,
} from '../core/kestenbaumAdd';
import { KESTENBAUM_ADD_METHOD } from '../core/methods';

const ACUITY_LABEL = 'Best-corrected distance acuity';
const MAX_BINOCULAR_ADD_D = 10;

const FIELDS = {
  notation: createChoiceField({
    label: 'Notation',
    options: [
      { value: 'snellen', label: 'Snellen' },
      { value: 'logMar', label: 'logMAR' },
    ],
    initialText: 'snellen',
  }),
  snellen: showWhen(
    texts => texts.notation !== 'logMar',
    createSnellenField({ label: ACUITY_LABEL }),
  ),
  logMar: showWhen(
    texts => texts.notation === 'logMar',
    createNumberField({
      label: ACUITY_LABEL,
      unit: 'logMAR',
      min: 0.4,
      max: 1.6,
      isHalfWidth: false,
    }),
  ),
};

function readAdd({
  snellen,
  logMar = snellen?.logMar,
}: Partial<FieldValues<typeof FIELDS>>): KestenbaumAdd | undefined {
  return logMar === undefined ? undefined : calculateKestenbaumAdd(logMar);
}

export default createCalculatorScreen({
  method: KESTENBAUM_ADD_METHOD,
  fields: FIELDS,
  calculate(values) {
    const add = requireDefined(readAdd(values), 'snellen or logMar');
    if (add.status === 'outOfRange') {
      return {
        blockedMessage: add.isAcuityTooGood
          ? 'The rule covers 6/15 to 6/240 (20/50 to 20/800). For better acuity, use the Near add tool.'
          : 'The rule covers 6/15 to 6/240 (20/50 to 20/800). This acuity would need more than +40 D.',
      };
    }
    return {
      summary: {
        title: 'Starting add',
        value: formatSigned(add.addD, 2),
        unit: 'D',
        description: 'Worn over the distance correction.',
        readings: [
          {
            label: 'Working distance',
            value: `${formatCompact(add.workingDistanceCm, 1)} cm`,
          },
          { label: 'Threshold print', value: '1 M' },
        ],
        notes: [
          'Fluent reading usually needs more: about twice the threshold size.',
          ...(add.addD > MAX_BINOCULAR_ADD_D
            ? ['Above +10 D, viewing is usually monocular.']
            : []),
        ],
      },
    };
  },
  renderReference({ partialValues }) {
    const add = readAdd(partialValues);
    return (
      <DataTableView
        table={createKestenbaumTable(
          add?.status === 'calculated' ? add.addD : undefined,
        )}
      />
    );
  },
});
