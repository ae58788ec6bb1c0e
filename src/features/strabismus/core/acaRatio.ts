import { removeRoundingError } from '../../../core/removeRoundingError';

/** In prism dioptres per dioptre, for the gradient method only. */
export const CUSTOMARY_ACA_RANGE = { min: 3, max: 5 };

/** Esodeviation is positive. Null when the two lenses are equal. */
export function calculateGradientAcaRatio(inputs: {
  firstLensD: number;
  firstDeviationPd: number;
  secondLensD: number;
  secondDeviationPd: number;
}): number | null {
  const stimulusChangeD = inputs.firstLensD - inputs.secondLensD;
  return stimulusChangeD === 0
    ? null
    : (inputs.secondDeviationPd - inputs.firstDeviationPd) / stimulusChangeD;
}

/** Esodeviation is positive. */
export function calculateHeterophoriaAcaRatio(inputs: {
  interpupillaryDistanceMm: number;
  distanceDeviationPd: number;
  nearDeviationPd: number;
  nearDistanceCm: number;
}): number {
  const deviationChangePd = inputs.nearDeviationPd - inputs.distanceDeviationPd;
  return (
    inputs.interpupillaryDistanceMm / 10 +
    (deviationChangePd * inputs.nearDistanceCm) / 100
  );
}

/** Compares the ratio at its displayed precision of 0.1, so that the label agrees with the number. */
export function compareWithCustomaryRange(
  acaRatio: number,
): 'Below' | 'Within' | 'Above' {
  const displayedRatio = Math.round(removeRoundingError(10 * acaRatio)) / 10;
  if (displayedRatio < CUSTOMARY_ACA_RANGE.min) {
    return 'Below';
  }
  return displayedRatio > CUSTOMARY_ACA_RANGE.max ? 'Above' : 'Within';
}
