import { roundAwayFromZero } from '../../../core/roundAwayFromZero';

export const THICKNESS_RANGE_UM = { min: 445, max: 645 };
export const PRESSURE_RANGE_MMHG = { min: 5, max: 60 };

/** Linearity is unproven further than this from a method's reference thickness. */
export const LINEAR_RANGE_UM = 70;

/** Anything smaller is shown as 0.0 or less. */
const MIN_ADJUSTED_MMHG = 0.05;

export const CORRECTION_METHOD_IDS = [
  'dresden',
  'doughtyZaman',
  'ehlers',
  'chart545',
] as const;

type CorrectionMethodId = (typeof CORRECTION_METHOD_IDS)[number];

interface CorrectionMethod {
  name: string;
  formula: string;
  referenceUm: number;
  calculateCorrectionMmHg: (thicknessUm: number) => number;
}

export const CORRECTION_METHODS: Record<CorrectionMethodId, CorrectionMethod> =
  {
    dresden: {
      name: 'Dresden',
      formula: '23.28 − 0.0423 × CCT',
      referenceUm: 550,
      calculateCorrectionMmHg: thicknessUm => 23.28 - 0.0423 * thicknessUm,
    },
    doughtyZaman: {
      name: 'Doughty-Zaman',
      formula: '0.05 × (535 − CCT)',
      referenceUm: 535,
      calculateCorrectionMmHg: thicknessUm => 0.05 * (535 - thicknessUm),
    },
    ehlers: {
      name: 'Ehlers',
      formula: '5 ÷ 70 × (520 − CCT)',
      referenceUm: 520,
      calculateCorrectionMmHg: thicknessUm => (5 * (520 - thicknessUm)) / 70,
    },
    chart545: {
      name: '545 µm chart',
      formula: '0.07 × (545 − CCT), rounded to 1 mmHg',
      referenceUm: 545,
      calculateCorrectionMmHg: thicknessUm =>
        roundAwayFromZero((7 * (545 - thicknessUm)) / 100),
    },
  };

interface CorrectionInputs {
  measuredMmHg: number;
  cornealThicknessUm: number;
}

export interface Correction {
  /** Positive for a thin cornea. */
  correctionMmHg: number;
  /** Null when it would be zero or less. */
  adjustedMmHg: number | null;
  isBeyondLinearRange: boolean;
}

function requireInRange(
  name: string,
  value: number,
  { min, max }: { min: number; max: number },
): void {
  if (!(value >= min && value <= max)) {
    throw new RangeError(
      `${name} must be between ${min} and ${max}, received ${value}`,
    );
  }
}

export function correctPressure(
  methodId: CorrectionMethodId,
  { measuredMmHg, cornealThicknessUm }: CorrectionInputs,
): Correction {
  requireInRange('measuredMmHg', measuredMmHg, PRESSURE_RANGE_MMHG);
  requireInRange('cornealThicknessUm', cornealThicknessUm, THICKNESS_RANGE_UM);
  const { calculateCorrectionMmHg, referenceUm } = CORRECTION_METHODS[methodId];
  const correctionMmHg = calculateCorrectionMmHg(cornealThicknessUm);
  const adjustedMmHg = measuredMmHg + correctionMmHg;
  return {
    correctionMmHg,
    adjustedMmHg: adjustedMmHg < MIN_ADJUSTED_MMHG ? null : adjustedMmHg,
    isBeyondLinearRange:
      Math.abs(cornealThicknessUm - referenceUm) > LINEAR_RANGE_UM,
  };
}
