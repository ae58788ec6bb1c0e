import { calculateSum, createIndexes, roundToStep } from '../../../core/math';
import { removeRoundingError } from '../../../core/removeRoundingError';
import {
  isSrkTReliable,
  type Biometry,
  type VergenceFormula,
} from './eyeModels';
import {
  calculateIolPower,
  isHaigisFormula,
  predictIolRefraction,
} from './iolPower';
import { hasHaigisConstants, type Lens } from './lensConstants';

const POWER_STEP_D = 0.5;
const POWER_ROW_COUNT = 7;

/** One eye with its implant and target. */
export interface LensPlan extends Biometry, Lens {
  targetRefractionD: number;
  hasMyopicLaser?: boolean;
  /** Corneal astigmatism; 0 when only the mean K is known. */
  astigmatismD: number;
}

export interface FormulaSelection {
  formulas: readonly VergenceFormula[];
  /** The subset of `formulas` whose mean leads the result. */
  leadingFormulas: readonly VergenceFormula[];
}

interface PowerRow {
  implantedPowerD: number;
  /** In the order of `formulas`. */
  refractionsD: number[];
}

export interface FormulaComparison extends FormulaSelection {
  plan: LensPlan;
  powers: { formula: VergenceFormula; powerD: number }[];
  leadingPowerD: number;
  /** Highest power first. */
  rows: PowerRow[];
  closestRowIndex: number;
}

/** Hoffer's 1993 recommendation. */
export function getSuitedFormulas(axialLengthMm: number): VergenceFormula[] {
  if (axialLengthMm < 22) {
    return ['hofferQ'];
  }
  if (axialLengthMm <= 24.5) {
    return ['srkT', 'hofferQ', 'holladay1'];
  }
  return axialLengthMm <= 26 ? ['holladay1'] : ['srkT'];
}

/** The suited formulas, except that SRK/T never leads for an eye in which it is unreliable. */
function selectLeadingFormulas(
  plan: LensPlan,
  canUseHaigis: boolean,
): VergenceFormula[] {
  const formulas = getSuitedFormulas(plan.axialLengthMm).filter(
    formula => formula !== 'srkT' || isSrkTReliable(plan),
  );
  return formulas.length > 0
    ? formulas
    : [canUseHaigis ? 'haigis' : 'holladay1'];
}

export function selectAdultFormulas(plan: LensPlan): FormulaSelection {
  const canUseHaigis =
    hasHaigisConstants(plan) && plan.anteriorChamberDepthMm !== undefined;
  const candidates: VergenceFormula[] = plan.hasMyopicLaser
    ? ['haigisL', 'shammasPl']
    : ['srkT', 'hofferQ', 'holladay1', 'haigis'];
  const formulas = candidates.filter(
    formula => canUseHaigis || !isHaigisFormula(formula),
  );
  return {
    formulas,
    leadingFormulas: plan.hasMyopicLaser
      ? formulas
      : selectLeadingFormulas(plan, canUseHaigis),
  };
}

function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateLeadingPowerD(
  plan: LensPlan,
  { leadingFormulas }: FormulaSelection,
): number {
  return calculateMean(
    leadingFormulas.map(formula => calculateIolPower({ ...plan, formula })),
  );
}

/** A tie gives the first index, which in a power table is the higher power. */
export function findClosestIndex(
  refractionsD: readonly number[],
  targetRefractionD: number,
): number {
  const errorsD = refractionsD.map(refractionD =>
    removeRoundingError(Math.abs(refractionD - targetRefractionD)),
  );
  return errorsD.indexOf(Math.min(...errorsD));
}

export function compareFormulas(
  plan: LensPlan,
  selection: FormulaSelection,
): FormulaComparison {
  const { formulas, leadingFormulas } = selection;
  const leadingPowerD = calculateLeadingPowerD(plan, selection);
  const highestPowerD =
    roundToStep(leadingPowerD, POWER_STEP_D) +
    (POWER_STEP_D * (POWER_ROW_COUNT - 1)) / 2;
  const implantedPowersD = createIndexes(POWER_ROW_COUNT).map(
    index => highestPowerD - POWER_STEP_D * index,
  );
  const predictRefractionsD = (
    selectedFormulas: readonly VergenceFormula[],
    implantedPowerD: number,
  ): number[] =>
    selectedFormulas.map(formula =>
      predictIolRefraction({ ...plan, formula, implantedPowerD }),
    );

  return {
    ...selection,
    plan,
    leadingPowerD,
    powers: formulas.map(formula => ({
      formula,
      powerD: calculateIolPower({ ...plan, formula }),
    })),
    rows: implantedPowersD.map(implantedPowerD => ({
      implantedPowerD,
      refractionsD: predictRefractionsD(formulas, implantedPowerD),
    })),
    closestRowIndex: findClosestIndex(
      implantedPowersD.map(implantedPowerD =>
        calculateMean(predictRefractionsD(leadingFormulas, implantedPowerD)),
      ),
      plan.targetRefractionD,
    ),
  };
}
