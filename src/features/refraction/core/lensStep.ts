import { roundToStep } from '../../../core/math';
import type { Prescription } from '../../../core/prescription';
import { removeRoundingError } from '../../../core/removeRoundingError';

/** Rounds to 0.25 D. A tie goes away from zero, so that plus and minus powers round alike. */
export function roundToLensStepD(powerD: number): number {
  const magnitudeD = roundToStep(removeRoundingError(Math.abs(powerD)), 0.25);
  return powerD < 0 ? 0 - magnitudeD : magnitudeD;
}

export function roundPrescription({
  sphereD,
  cylinderD,
  axisDeg,
}: Prescription): Prescription {
  return {
    sphereD: roundToLensStepD(sphereD),
    cylinderD: roundToLensStepD(cylinderD),
    axisDeg,
  };
}
