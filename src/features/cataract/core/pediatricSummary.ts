import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import { formatDecimal, formatSigned } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { DataTable, ResultSummary } from '../../../types/result';
import { listMeasurementWarnings, listPowerWarnings } from './biometryWarnings';
import {
  createRefractionTable,
  formatLens,
  listConvertedConstantNotes,
} from './comparisonText';
import {
  compareFormulas,
  type FormulaSelection,
  type LensPlan,
} from './formulaComparison';
import { calculateIolPower, FORMULA_NAMES } from './iolPower';
import {
  getIatsTargetD,
  getWilsonTargetD,
  needsAgeInDays,
  type ChildAge,
} from './pediatricTarget';

const SELECTION: FormulaSelection = {
  formulas: ['holladay1', 'srkT'],
  leadingFormulas: ['holladay1'],
};

interface PediatricInput extends Omit<LensPlan, 'targetRefractionD'> {
  eye: Eye;
  age: ChildAge;
  /** Replaces the target for the age. */
  targetRefractionD?: number;
}

function createInfantTable(
  plan: LensPlan,
  wilsonTargetD: number,
  iatsTargetD: number,
): DataTable {
  const createRow = (source: string, targetRefractionD: number): string[] => [
    source,
    formatSigned(targetRefractionD, 2),
    ...SELECTION.formulas.map(formula =>
      formatDecimal(
        calculateIolPower({ ...plan, formula, targetRefractionD }),
        2,
      ),
    ),
  ];
  return {
    title: 'Power for each infant target',
    columns: [
      'Source',
      'Target',
      ...SELECTION.formulas.map(formula => FORMULA_NAMES[formula]),
    ],
    rows: [createRow('Wilson', wilsonTargetD), createRow('IATS', iatsTargetD)],
    footnote:
      'In dioptres. IATS is the Infant Aphakia Treatment Study, of unilateral cataract.',
  };
}

export function summarizePediatricPower({
  eye,
  age,
  ...input
}: PediatricInput): ResultSummary {
  const wilsonTargetD = getWilsonTargetD(age.ageMonths);
  const iatsTargetD = getIatsTargetD(age);
  const plan = {
    ...input,
    targetRefractionD: input.targetRefractionD ?? wilsonTargetD,
  };
  const comparison = compareFormulas(plan, SELECTION);
  const targetSource =
    input.targetRefractionD === undefined
      ? 'Wilson and Trivedi’s target for this age'
      : `your own target. The target by age is ${formatSignedDiopters(wilsonTargetD)}`;
  return {
    title: formatResultTitle('Lens power', eye),
    value: formatDecimal(comparison.leadingPowerD, 2),
    unit: 'D',
    description: `${formatLens(plan)}. By Holladay 1, for ${targetSource}.`,
    readings: [
      { label: 'Target', value: formatSignedDiopters(plan.targetRefractionD) },
      {
        label: 'SRK/T, same eye',
        value: formatDiopters(calculateIolPower({ ...plan, formula: 'srkT' })),
      },
    ],
    warnings: [
      ...(plan.axialLengthMm < 18
        ? ['Axial length is under 18 mm, outside the formulas’ usual range.']
        : []),
      ...listMeasurementWarnings(plan),
      ...(plan.targetRefractionD < 0 && wilsonTargetD > 0
        ? [
            'Your target is myopic, and the target by age is hyperopic. Check its sign.',
          ]
        : []),
      ...listPowerWarnings(comparison),
    ],
    tables: [
      ...(iatsTargetD === null
        ? []
        : [createInfantTable(plan, wilsonTargetD, iatsTargetD)]),
      createRefractionTable('Predicted refraction after surgery', comparison),
    ],
    notes: [
      ...(needsAgeInDays(age)
        ? [
            'For the Infant Aphakia Treatment Study target, enter the age in days.',
          ]
        : []),
      'The fellow eye, amblyopia, expected spectacle wear and the parents’ refraction all alter the target.',
      'Errors are large: the mean absolute prediction error in the Infant Aphakia Treatment Study was 1.8 D.',
      ...listConvertedConstantNotes(plan, SELECTION.formulas),
    ],
  };
}
