import { normalizeAxisDeg } from '../../../core/angles';
import {
  convertToMinusCylinder,
  type Prescription,
} from '../../../core/prescription';
import { roundPrescription, roundToLensStepD } from './lensStep';

interface NeutralizingSpheres {
  firstNeutralizingPowerD: number;
  /** The meridian that the first lens neutralises. The second is 90° away. */
  firstMeridianDeg: number;
  secondNeutralizingPowerD: number;
}

export function calculateWorkingAllowanceD(workingDistanceCm: number): number {
  return roundToLensStepD(100 / workingDistanceCm);
}

/** A streak is swept across its own length, so it tests the meridian 90° away. */
export function convertStreakToMeridianDeg(streakDeg: number): number {
  return normalizeAxisDeg(streakDeg + 90);
}

/** The gross result in minus cylinder form. */
export function combineNeutralizingSpheres({
  firstNeutralizingPowerD,
  firstMeridianDeg,
  secondNeutralizingPowerD,
}: NeutralizingSpheres): Prescription {
  return convertToMinusCylinder({
    sphereD: firstNeutralizingPowerD,
    cylinderD: secondNeutralizingPowerD - firstNeutralizingPowerD,
    axisDeg: normalizeAxisDeg(firstMeridianDeg),
  });
}

/** Subtracts `deductionD` from the sphere only, and rounds to the lens step. */
export function calculateNetPrescription(
  gross: Prescription,
  deductionD: number,
): Prescription {
  return roundPrescription({ ...gross, sphereD: gross.sphereD - deductionD });
}
