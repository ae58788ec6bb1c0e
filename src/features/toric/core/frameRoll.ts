import { calculateAxisDifferenceDeg } from '../../../core/angles';
import { calculateSum } from '../../../core/math';

const MAX_ROLL_RANGE_DEG = 2;

/**
 * The instant of exposure is unknown, so a frame takes the mean of the rolls around it.
 * Returns null if the device moved, or if any roll is null (no current sample).
 */
export function calculateFrameRollDeg(
  rollsDeg: readonly (number | null)[],
): number | null {
  const validRollsDeg = rollsDeg.filter(rollDeg => rollDeg !== null);
  const [firstRollDeg] = validRollsDeg;
  if (firstRollDeg === undefined || validRollsDeg.length < rollsDeg.length) {
    return null;
  }
  const offsetsDeg = validRollsDeg.map(rollDeg =>
    calculateAxisDifferenceDeg(rollDeg, firstRollDeg),
  );
  return Math.max(...offsetsDeg) - Math.min(...offsetsDeg) > MAX_ROLL_RANGE_DEG
    ? null
    : firstRollDeg + calculateSum(offsetsDeg) / offsetsDeg.length;
}
