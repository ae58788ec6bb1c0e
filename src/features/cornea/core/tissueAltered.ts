import { removeRoundingError } from '../../../core/removeRoundingError';

export const HIGH_RISK_TISSUE_PERCENT = 40;
export const BED_LIMITS_UM = { caution: 300, critical: 250 };

export interface CornealLayers {
  cornealThicknessUm: number;
  /** For surface ablation, the epithelium. */
  flapThicknessUm: number;
  ablationDepthUm: number;
}

interface TissueAltered {
  tissueAlteredPercent: number;
  residualStromalBedUm: number;
  isHighRisk: boolean;
}

export function calculateTissueAltered({
  cornealThicknessUm,
  flapThicknessUm,
  ablationDepthUm,
}: CornealLayers): TissueAltered {
  const alteredUm = flapThicknessUm + ablationDepthUm;
  const tissueAlteredPercent = removeRoundingError(
    (100 * alteredUm) / cornealThicknessUm,
  );
  return {
    tissueAlteredPercent,
    residualStromalBedUm: removeRoundingError(cornealThicknessUm - alteredUm),
    isHighRisk: tissueAlteredPercent >= HIGH_RISK_TISSUE_PERCENT,
  };
}

/** Munnerlyn's approximation of the central depth of a myopic correction. */
export function estimateAblationDepthUm(
  correctionD: number,
  opticalZoneMm: number,
): number {
  return (Math.abs(correctionD) * opticalZoneMm ** 2) / 3;
}

/** Truncates, so that 39.98 does not read as the threshold of 40.0. */
export function formatTissueAltered(tissueAlteredPercent: number): string {
  return `${(Math.floor(removeRoundingError(10 * tissueAlteredPercent)) / 10).toFixed(1)}%`;
}

/** Truncates, so that 299.6 does not read as the limit of 300. */
export function formatBed(residualStromalBedUm: number): string {
  return `${Math.floor(residualStromalBedUm)} µm`;
}
