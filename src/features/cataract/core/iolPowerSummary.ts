import { EYE_LABELS } from '../../../core/eye';
import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import { formatDecimal } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { DataTable, ResultSummary } from '../../../types/result';
import {
  listAdultWarnings,
  listInterocularWarnings,
  listPowerWarnings,
} from './biometryWarnings';
import {
  createRefractionTable,
  formatLeadingFormulas,
  formatLens,
  formatMeanKeratometry,
  listConvertedConstantNotes,
} from './comparisonText';
import type { VergenceFormula } from './eyeModels';
import type { FormulaComparison } from './formulaComparison';
import { FORMULA_NAMES, isHaigisFormula } from './iolPower';
import { hasHaigisConstants } from './lensConstants';

const TITLE = 'Lens power';
const NEWER_FORMULAS_NOTE =
  'The newer formulas on a biometer are generally more accurate.';

function markSuitedFormula(
  text: string,
  formula: VergenceFormula,
  { plan, leadingFormulas }: FormulaComparison,
): string {
  return !plan.hasMyopicLaser && leadingFormulas.includes(formula)
    ? `${text} ★`
    : text;
}

function formatBasis(comparison: FormulaComparison): string {
  const reason = comparison.plan.hasMyopicLaser
    ? 'after myopic laser'
    : 'suited to this eye (★)';
  return `${formatLeadingFormulas(comparison)}, ${reason}`;
}

function listWarnings(comparison: FormulaComparison): string[] {
  return [
    ...listPowerWarnings(comparison),
    ...listAdultWarnings(comparison.plan),
  ];
}

function listFormulaNotes({ plan, formulas }: FormulaComparison): string[] {
  const notes = listConvertedConstantNotes(plan, formulas);
  if (formulas.some(isHaigisFormula)) {
    return notes;
  }
  const missingInputs = [
    ...(plan.anteriorChamberDepthMm === undefined ? ['the chamber depth'] : []),
    ...(hasHaigisConstants(plan) ? [] : ['the lens’s a0, a1 and a2']),
  ];
  const name = FORMULA_NAMES[plan.hasMyopicLaser ? 'haigisL' : 'haigis'];
  return [`For ${name}, enter ${missingInputs.join(' and ')}.`, ...notes];
}

export function summarizeOneEye(
  eye: Eye,
  comparison: FormulaComparison,
): ResultSummary {
  const { plan, powers, leadingPowerD } = comparison;
  return {
    title: formatResultTitle(TITLE, eye),
    value: formatDecimal(leadingPowerD, 2),
    unit: 'D',
    description: `${formatLens(plan)}, target ${formatSignedDiopters(plan.targetRefractionD)}. By ${formatBasis(comparison)}.`,
    readings: powers.map(({ formula, powerD }) => ({
      label: markSuitedFormula(FORMULA_NAMES[formula], formula, comparison),
      value: formatDiopters(powerD),
    })),
    warnings: listWarnings(comparison),
    tables: [createRefractionTable('Predicted refraction', comparison)],
    notes: [
      ...(plan.hasMyopicLaser
        ? []
        : ['Assumes no previous refractive surgery.']),
      ...listFormulaNotes(comparison),
      `Calculated with ${formatMeanKeratometry(plan.meanKeratometryD)}.`,
      NEWER_FORMULAS_NOTE,
    ],
  };
}

function createPowerTable(
  right: FormulaComparison,
  left: FormulaComparison,
): DataTable {
  function formatPower(
    formula: VergenceFormula,
    comparison: FormulaComparison,
  ): string {
    const power = comparison.powers.find(
      candidate => candidate.formula === formula,
    );
    return power
      ? markSuitedFormula(formatDiopters(power.powerD), formula, comparison)
      : '–';
  }
  return {
    title: 'Power for the target',
    columns: ['Formula', EYE_LABELS.right, EYE_LABELS.left],
    rows: [...new Set([...right.formulas, ...left.formulas])].map(formula => [
      FORMULA_NAMES[formula],
      formatPower(formula, right),
      formatPower(formula, left),
    ]),
    footnote: `Right eye by ${formatBasis(right)}. Left eye by ${formatBasis(left)}.`,
  };
}

export function summarizeBothEyes(
  right: FormulaComparison,
  left: FormulaComparison,
): ResultSummary {
  const eyes = [
    { label: EYE_LABELS.right, comparison: right },
    { label: EYE_LABELS.left, comparison: left },
  ];
  return {
    title: formatResultTitle(TITLE, 'both'),
    value: `R ${formatDecimal(right.leadingPowerD, 2)} · L ${formatDecimal(left.leadingPowerD, 2)}`,
    unit: 'D',
    description: formatLens(right.plan),
    readings: eyes.map(({ label, comparison }) => ({
      label: `${label} target`,
      value: formatSignedDiopters(comparison.plan.targetRefractionD),
    })),
    warnings: [
      ...listInterocularWarnings(right, left),
      ...eyes.flatMap(({ label, comparison }) =>
        listWarnings(comparison).map(warning => `${label}: ${warning}`),
      ),
    ],
    tables: [
      createPowerTable(right, left),
      ...eyes.map(({ label, comparison }) =>
        createRefractionTable(`${label}: predicted refraction`, comparison),
      ),
    ],
    notes: [
      ...eyes
        .filter(({ comparison }) => !comparison.plan.hasMyopicLaser)
        .map(
          ({ label }) => `${label}: assumes no previous refractive surgery.`,
        ),
      ...new Set([...listFormulaNotes(right), ...listFormulaNotes(left)]),
      ...eyes.map(
        ({ label, comparison }) =>
          `${label}: ${formatMeanKeratometry(comparison.plan.meanKeratometryD)}.`,
      ),
      NEWER_FORMULAS_NOTE,
    ],
  };
}
