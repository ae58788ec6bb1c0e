import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import { formatDecimal } from '../../../core/formatNumber';
import { removeRoundingError } from '../../../core/removeRoundingError';
import { isSrkTReliable, type Biometry } from './eyeModels';
import {
  calculateLeadingPowerD,
  type FormulaComparison,
  type LensPlan,
} from './formulaComparison';

function filterMessages(candidates: readonly (string | false)[]): string[] {
  return candidates.filter(candidate => candidate !== false);
}

/** Thresholds apply to the value as displayed, so that 23.8 − 23.5 reaches 0.3. */
function roundToHundredths(value: number): number {
  return Math.round(removeRoundingError(100 * value)) / 100;
}

export function listSrkTWarnings(biometry: Biometry): string[] {
  return filterMessages([
    !isSrkTReliable(biometry) &&
      'SRK/T is unreliable for a cornea this steep at this axial length. Prefer another formula.',
  ]);
}

/** Warnings about the calculated powers, at any age. */
export function listPowerWarnings({
  plan,
  formulas,
  powers,
  leadingPowerD,
}: FormulaComparison): string[] {
  const powersD = powers.map(({ powerD }) => roundToHundredths(powerD));
  const spanD = roundToHundredths(Math.max(...powersD) - Math.min(...powersD));
  return [
    ...(formulas.includes('srkT') ? listSrkTWarnings(plan) : []),
    ...filterMessages([
      spanD > 1 &&
        `The formulas differ by ${formatDiopters(spanD)}. Check the biometry and the constants.`,
      leadingPowerD < 5 &&
        'Below +5 D the lens shape changes, and so may its constants.',
      leadingPowerD > 34 && 'Few lenses are made above +34 D.',
    ]),
  ];
}

/** Prompts to repeat a measurement that is unusual at any age. */
export function listMeasurementWarnings(plan: LensPlan): string[] {
  const astigmatismD = roundToHundredths(plan.astigmatismD);
  return filterMessages([
    plan.axialLengthMm > 25 && 'Axial length is over 25 mm. Recheck it.',
    roundToHundredths(plan.meanKeratometryD) < 41 &&
      !plan.hasMyopicLaser &&
      'Mean K is under 41 D. Recheck it, and ask about refractive surgery.',
    astigmatismD > 2.5 &&
      `Corneal astigmatism is ${formatDiopters(astigmatismD)}. Recheck K1 and K2.`,
  ]);
}

/** Adds the short eye, steep cornea and hyperopic target that are usual in a child. */
export function listAdultWarnings(plan: LensPlan): string[] {
  const { axialLengthMm, meanKeratometryD, targetRefractionD } = plan;
  return filterMessages([
    axialLengthMm < 22 && 'Axial length is under 22 mm. Recheck it.',
    ...listMeasurementWarnings(plan),
    roundToHundredths(meanKeratometryD) > 47 &&
      'Mean K is over 47 D. Recheck it.',
    (targetRefractionD < -3 || targetRefractionD > 1) &&
      `A target of ${formatSignedDiopters(targetRefractionD)} is unusual in an adult. Check its sign.`,
  ]);
}

function calculateEmmetropicPowerD(comparison: FormulaComparison): number {
  return calculateLeadingPowerD(
    { ...comparison.plan, targetRefractionD: 0 },
    comparison,
  );
}

export function listInterocularWarnings(
  first: FormulaComparison,
  second: FormulaComparison,
): string[] {
  const calculateDifference = (
    getValue: (comparison: FormulaComparison) => number,
  ): number => roundToHundredths(Math.abs(getValue(first) - getValue(second)));
  const lengthMm = calculateDifference(({ plan }) => plan.axialLengthMm);
  const keratometryD = calculateDifference(({ plan }) => plan.meanKeratometryD);
  const powerD = calculateDifference(calculateEmmetropicPowerD);
  const differences = filterMessages([
    lengthMm >= 0.3 && `${formatDecimal(lengthMm, 2)} mm in axial length`,
    keratometryD > 1 && `${formatDiopters(keratometryD)} in mean K`,
    powerD > 1 && `${formatDiopters(powerD)} in power for emmetropia`,
  ]);
  return filterMessages([
    differences.length > 0 &&
      `The eyes differ by ${differences.join(' and ')}. Recheck both.`,
  ]);
}
