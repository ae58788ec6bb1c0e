import {
  createEyeModel,
  type Biometry,
  type FormulaInput,
  type VergenceFormula,
} from './eyeModels';
import { solveLensPowerD, solveRefractionD, type EyeModel } from './vergence';

export const FORMULA_NAMES: Record<VergenceFormula, string> = {
  srkT: 'SRK/T',
  hofferQ: 'Hoffer Q',
  holladay1: 'Holladay 1',
  haigis: 'Haigis',
  haigisL: 'Haigis-L',
  shammasPl: 'Shammas-PL',
};

/** SRK I is a regression for emmetropia, so it takes no target. */
interface Srk1Input extends Biometry {
  formula: 'srk1';
  aConstant: number;
}

export function isHaigisFormula(formula: VergenceFormula): boolean {
  return formula === 'haigis' || formula === 'haigisL';
}

/** False when the constants put the lens behind the retina, or outside 1 to 10 mm for Haigis. */
export function hasValidLensPosition(input: FormulaInput): boolean {
  const { lensPositionMm, opticalLengthMm } = createEyeModel(input);
  return (
    lensPositionMm < opticalLengthMm &&
    (!isHaigisFormula(input.formula) ||
      (lensPositionMm >= 1 && lensPositionMm <= 10))
  );
}

function createValidEyeModel(input: FormulaInput): EyeModel {
  const model = createEyeModel(input);
  if (!hasValidLensPosition(input)) {
    throw new RangeError(
      `lensPositionMm is out of range for ${input.formula}, received ${model.lensPositionMm} with opticalLengthMm ${model.opticalLengthMm}`,
    );
  }
  return model;
}

/**
 * The implant power in dioptres, unrounded. `targetRefractionD` is at the spectacle plane and
 * defaults to 0. Throws a RangeError where `hasValidLensPosition` is false.
 */
export function calculateIolPower(
  input: Srk1Input | (FormulaInput & { targetRefractionD?: number }),
): number {
  return input.formula === 'srk1'
    ? input.aConstant - 2.5 * input.axialLengthMm - 0.9 * input.meanKeratometryD
    : solveLensPowerD(createValidEyeModel(input), input.targetRefractionD ?? 0);
}

/** The spectacle-plane refraction in dioptres, unrounded: the inverse of `calculateIolPower`. */
export function predictIolRefraction(
  input: FormulaInput & { implantedPowerD: number },
): number {
  return solveRefractionD(createValidEyeModel(input), input.implantedPowerD);
}
