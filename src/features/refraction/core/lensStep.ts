import type { Prescription } from '../../../core/prescription';
import { removeRoundingError } from '../../../core/removeRoundingError';
import { roundAwayFromZero } from '../../../core/roundAwayFromZero';

const LENS_STEP_D = 0.25;

/** A tie goes away from zero, so that plus and minus powers round alike. */
export function roundToLensStepD(powerD: number): number {
  return (
    LENS_STEP_D * roundAwayFromZero(removeRoundingError(powerD) / LENS_STEP_D)
  );
}

/** Rounds each principal meridian, so that plus and minus cylinder forms give the same lens. */
export function roundPrescription({
  sphereD,
  cylinderD,
  axisDeg,
}: Prescription): Prescription {
  const roundedSphereD = roundToLensStepD(sphereD);
  return {
    sphereD: roundedSphereD,
    cylinderD: roundToLensStepD(sphereD + cylinderD) - roundedSphereD,
    axisDeg,
  };
}
