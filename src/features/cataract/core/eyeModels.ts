import { convertToRadians } from '../../../core/angles';
import { calculateCornealRadiusMm } from '../../../core/keratometry';
import { clamp } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import {
  convertToPersonalizedAcdMm,
  convertToSurgeonFactorMm,
  type LensConstants,
} from './lensConstants';
import type { EyeModel } from './vergence';

export interface Biometry {
  axialLengthMm: number;
  /** At keratometric index 1.3375. */
  meanKeratometryD: number;
  /** From the corneal epithelium. */
  anteriorChamberDepthMm?: number;
}

type ModelInput = Biometry & LensConstants;

function getAConstant({ aConstant }: LensConstants): number {
  return requireDefined(aConstant, 'aConstant');
}

function calculateTangent(angleDeg: number): number {
  return Math.tan(convertToRadians(angleDeg));
}

/** The height of a spherical cap. A `widthMm` beyond the diameter gives the radius. */
function calculateSagittalHeightMm(radiusMm: number, widthMm: number): number {
  return radiusMm - Math.sqrt(Math.max(0, radiusMm ** 2 - widthMm ** 2 / 4));
}

function calculateSrkTCornealHeightMm({
  axialLengthMm,
  meanKeratometryD,
}: Biometry): number {
  // 1.716 is the biometers' coefficient; the erratum's 1.715 is discontinuous at 24.2 mm.
  const correctedLengthMm =
    axialLengthMm <= 24.2
      ? axialLengthMm
      : -3.446 + 1.716 * axialLengthMm - 0.0237 * axialLengthMm ** 2;
  const cornealWidthMm =
    -5.40948 + 0.58412 * correctedLengthMm + 0.098 * meanKeratometryD;
  return calculateSagittalHeightMm(
    calculateCornealRadiusMm(meanKeratometryD),
    cornealWidthMm,
  );
}

/** A greater corneal height is not physiological, and overestimates the lens position. */
const SRK_T_HEIGHT_LIMIT_MM = 5.5;

export function isSrkTReliable(biometry: Biometry): boolean {
  return calculateSrkTCornealHeightMm(biometry) <= SRK_T_HEIGHT_LIMIT_MM;
}

function createSrkTModel(input: ModelInput): EyeModel {
  const { axialLengthMm, meanKeratometryD } = input;
  const acdConstantMm = 0.62467 * getAConstant(input) - 68.74709;
  return {
    cornealPowerD: 333 / calculateCornealRadiusMm(meanKeratometryD),
    opticalLengthMm: axialLengthMm + 0.65696 - 0.02029 * axialLengthMm,
    lensPositionMm:
      calculateSrkTCornealHeightMm(input) + acdConstantMm - 3.3357,
  };
}

function createHofferQModel(input: ModelInput): EyeModel {
  const { axialLengthMm, meanKeratometryD } = input;
  const [sign, referenceLengthMm] = axialLengthMm <= 23 ? [1, 28] : [-1, 23.5];
  // The erratum clamps the length in the depth prediction only, and leaves the depth unclamped.
  const clampedLengthMm = clamp(axialLengthMm, 18.5, 31);
  const chamberDepthMm =
    (input.personalizedAcdMm ??
      convertToPersonalizedAcdMm(getAConstant(input))) +
    0.3 * (clampedLengthMm - 23.5) +
    calculateTangent(meanKeratometryD) ** 2 +
    0.1 *
      sign *
      (23.5 - clampedLengthMm) ** 2 *
      calculateTangent(0.1 * (referenceLengthMm - clampedLengthMm) ** 2) -
    0.99166;
  return {
    cornealPowerD: meanKeratometryD,
    opticalLengthMm: axialLengthMm,
    lensPositionMm: chamberDepthMm + 0.05,
  };
}

function createHolladay1Model(input: ModelInput): EyeModel {
  const { axialLengthMm, meanKeratometryD } = input;
  const radiusMm = calculateCornealRadiusMm(meanKeratometryD);
  const chamberWidthMm = Math.min(13.5, (12.5 * axialLengthMm) / 23.45);
  return {
    cornealPowerD: 1000 / 3 / radiusMm,
    opticalLengthMm: axialLengthMm + 0.2,
    lensPositionMm:
      0.56 +
      calculateSagittalHeightMm(Math.max(radiusMm, 7), chamberWidthMm) +
      (input.surgeonFactorMm ?? convertToSurgeonFactorMm(getAConstant(input))),
  };
}

function createHaigisModel({
  axialLengthMm,
  meanKeratometryD,
  anteriorChamberDepthMm,
  a0Mm,
  a1,
  a2,
}: ModelInput): EyeModel {
  return {
    cornealPowerD: 331.5 / calculateCornealRadiusMm(meanKeratometryD),
    opticalLengthMm: axialLengthMm,
    lensPositionMm:
      requireDefined(a0Mm, 'a0Mm') +
      requireDefined(a1, 'a1') *
        requireDefined(anteriorChamberDepthMm, 'anteriorChamberDepthMm') +
      requireDefined(a2, 'a2') * axialLengthMm,
  };
}

function createHaigisLModel(input: ModelInput): EyeModel {
  return {
    ...createHaigisModel(input),
    cornealPowerD:
      -5.1625 * calculateCornealRadiusMm(input.meanKeratometryD) +
      82.2603 -
      0.35,
  };
}

function createShammasPlModel(input: ModelInput): EyeModel {
  const { axialLengthMm, meanKeratometryD } = input;
  return {
    cornealPowerD: 1.14 * meanKeratometryD - 6.8,
    opticalLengthMm: axialLengthMm - 0.1 * (axialLengthMm - 23),
    lensPositionMm: 0.5835 * getAConstant(input) - 64.4 + 0.05,
    cornealDivisor: 1.0125,
  };
}

const MODEL_FACTORIES = {
  srkT: createSrkTModel,
  hofferQ: createHofferQModel,
  holladay1: createHolladay1Model,
  haigis: createHaigisModel,
  haigisL: createHaigisLModel,
  shammasPl: createShammasPlModel,
};

export type VergenceFormula = keyof typeof MODEL_FACTORIES;

export interface FormulaInput extends Biometry, LensConstants {
  formula: VergenceFormula;
}

export function createEyeModel(input: FormulaInput): EyeModel {
  return MODEL_FACTORIES[input.formula](input);
}
