/** The index at which lens power formulas expect K. */
export const STANDARD_KERATOMETRIC_INDEX = 1.3375;

export function calculateCornealRadiusMm(
  keratometryD: number,
  keratometricIndex = STANDARD_KERATOMETRIC_INDEX,
): number {
  return (1000 * (keratometricIndex - 1)) / keratometryD;
}

export function calculateKeratometryD(
  cornealRadiusMm: number,
  keratometricIndex = STANDARD_KERATOMETRIC_INDEX,
): number {
  return (1000 * (keratometricIndex - 1)) / cornealRadiusMm;
}

export interface Keratometry {
  meanKeratometryD: number;
  astigmatismD: number;
}

/**
 * Converts one reading, or two principal meridians, to the standard index.
 * The mean is that of the radii, as on a biometer, and not that of the powers.
 */
export function standardizeKeratometry(
  keratometricIndex: number,
  k1D: number,
  k2D = k1D,
): Keratometry {
  const radius1Mm = calculateCornealRadiusMm(k1D, keratometricIndex);
  const radius2Mm = calculateCornealRadiusMm(k2D, keratometricIndex);
  return {
    meanKeratometryD: calculateKeratometryD((radius1Mm + radius2Mm) / 2),
    astigmatismD: Math.abs(
      calculateKeratometryD(radius1Mm) - calculateKeratometryD(radius2Mm),
    ),
  };
}
