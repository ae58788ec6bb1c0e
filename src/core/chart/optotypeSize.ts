import { convertToRadians } from '../angles';
import { convertMmToDp, type DisplayScale } from '../displayScale';
import { LETTER_GRID_SIZE } from '../optotypes/optotype';

const TAN_FIVE_ARCMINUTES = Math.tan(convertToRadians(5 / 60));

/** A letter under this height has strokes of less than one rendered pixel. */
export const MIN_LETTER_HEIGHT_PX = 5;

export function calculateOptotypeHeightMm(
  distanceMm: number,
  logMar: number,
): number {
  return distanceMm * TAN_FIVE_ARCMINUTES * 10 ** logMar;
}

/** Never rounded: whole pixels would be over 5% out for strokes under 10 px. */
export function calculateStrokeDp(
  distanceMm: number,
  logMar: number,
  scale: DisplayScale,
): number {
  return (
    convertMmToDp(calculateOptotypeHeightMm(distanceMm, logMar), scale) /
    LETTER_GRID_SIZE
  );
}
