import { convertDpToMm, type DisplayScale } from '../displayScale';
import type { ChartPage } from './chartModel';
import { calculateLogMar } from './optotypeSize';

/** The height of the key's capitals and arrows. */
export const ANSWER_SYMBOL_HEIGHT_DP = 11;

const SMALLEST_LEGIBLE_LOGMAR = -0.3;
const SAFETY_MARGIN_LOGMAR = 0.2;

/**
 * Whether a patient who fails the page might still read its answer key. The key has full
 * contrast, so beside faint targets only a size that nobody resolves is safe.
 */
export function isAnswerKeyLegible(
  { rows, weberContrast }: ChartPage,
  distanceMm: number,
  scale: DisplayScale,
): boolean {
  const keyLogMar = calculateLogMar(
    distanceMm,
    convertDpToMm(ANSWER_SYMBOL_HEIGHT_DP, scale),
  );
  const smallestRowLogMar = Math.min(...rows.map(row => row.logMar));
  return (
    keyLogMar > SMALLEST_LEGIBLE_LOGMAR &&
    (weberContrast < 1 || keyLogMar > smallestRowLogMar - SAFETY_MARGIN_LOGMAR)
  );
}
