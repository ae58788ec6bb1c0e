import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { formatResultTitle } from '../../../core/resultTitle';
import { SUN_GRADING_METHOD } from '../core/methods';
import { gradeCells, SUN_GRADES, SUN_TABLE } from '../core/sunGrading';

const FLARE_OPTIONS = SUN_GRADES.flatMap(({ grade, flareLabel }) =>
  flareLabel === null ? [] : { value: grade, label: grade },
);

export default createCalculatorScreen({
  method: SUN_GRADING_METHOD,
  fields: {
    eye: EYE_FIELD,
    cellCount: createNumberField({
      label: 'Cells in a 1 × 1 mm beam',
      min: 0,
      max: 200,
      isInteger: true,
      isHalfWidth: false,
    }),
    flareGrade: makeOptional(
      createChoiceField({
        label: 'Flare',
        hint: 'Optional. 1+ faint, 2+ iris clear, 3+ iris hazy, 4+ fibrin',
        options: FLARE_OPTIONS,
      }),
    ),
  },
  calculate({ eye, cellCount, flareGrade }) {
    const { grade, cellLabel } = gradeCells(cellCount);
    return {
      summary: {
        title: formatResultTitle('SUN grade', eye),
        value: grade,
        unit: 'cells',
        readings: [
          { label: 'Cells in this grade', value: cellLabel },
          { label: 'Flare', value: flareGrade ?? 'Not graded' },
        ],
      },
    };
  },
  renderReference: () => <DataTableView table={SUN_TABLE} />,
});
