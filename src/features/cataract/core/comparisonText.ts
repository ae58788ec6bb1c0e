import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import {
  formatCompact,
  formatDecimal,
  formatSigned,
} from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import type { DataTable } from '../../../types/result';
import type { VergenceFormula } from './eyeModels';
import type { FormulaComparison, FormulaSelection } from './formulaComparison';
import { FORMULA_NAMES } from './iolPower';
import {
  convertToPersonalizedAcdMm,
  convertToSurgeonFactorMm,
  type Lens,
} from './lensConstants';

/** "Hoffer Q", or "the mean of SRK/T, Hoffer Q and Holladay 1". */
export function formatLeadingFormulas({
  leadingFormulas,
}: FormulaSelection): string {
  const names = leadingFormulas.map(formula => FORMULA_NAMES[formula]);
  return names.length === 1
    ? names.join('')
    : `the mean of ${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}

export function formatLens({ name, aConstant }: Lens): string {
  const constant = `A-constant ${formatCompact(aConstant)}`;
  return name === undefined ? constant : `${name} (${constant})`;
}

export function createRefractionTable(
  title: string,
  comparison: FormulaComparison,
): DataTable {
  const { plan, formulas, rows, closestRowIndex } = comparison;
  const closestRow = requireDefined(
    rows[closestRowIndex],
    'rows[closestRowIndex]',
  );
  // Four full names do not fit a 320 dp screen.
  const formatHeading = (formula: VergenceFormula): string =>
    formula === 'holladay1' && formulas.length > 3
      ? 'Holl. 1'
      : FORMULA_NAMES[formula];
  return {
    title,
    columns: ['IOL', ...formulas.map(formatHeading)],
    rows: rows.map(({ implantedPowerD, refractionsD }) => [
      formatDecimal(implantedPowerD, 1),
      ...refractionsD.map(refractionD => formatSigned(refractionD, 2)),
    ]),
    highlightedRowIndexes: [closestRowIndex],
    footnote: `Closest to the ${formatSignedDiopters(plan.targetRefractionD)} target: the ${formatDecimal(closestRow.implantedPowerD, 1)} D lens, by ${formatLeadingFormulas(comparison)}.`,
  };
}

/** Names each constant that `formulas` need and the lens does not supply. */
export function listConvertedConstantNotes(
  lens: Lens,
  formulas: readonly VergenceFormula[],
): string[] {
  const conversions: string[] = [];
  if (formulas.includes('hofferQ') && lens.personalizedAcdMm === undefined) {
    conversions.push(
      `Hoffer Q pACD ${formatDecimal(convertToPersonalizedAcdMm(lens.aConstant), 2)}`,
    );
  }
  if (formulas.includes('holladay1') && lens.surgeonFactorMm === undefined) {
    conversions.push(
      `Holladay 1 surgeon factor ${formatDecimal(convertToSurgeonFactorMm(lens.aConstant), 2)}`,
    );
  }
  return conversions.length > 0
    ? [`Converted from the A-constant: ${conversions.join(', ')}.`]
    : [];
}

export function formatMeanKeratometry(meanKeratometryD: number): string {
  return `mean K ${formatDiopters(meanKeratometryD)} at index 1.3375`;
}
