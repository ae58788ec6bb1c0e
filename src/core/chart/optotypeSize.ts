import { convertToRadians } from '../angles';
import {
  convertMmToDp,
  convertMmToPx,
  type DisplayScale,
} from '../displayScale';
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

/** The inverse of `calculateOptotypeHeightMm`. */
export function calculateLogMar(distanceMm: number, heightMm: number): number {
  return Math.log10(heightMm / (distanceMm * TAN_FIVE_ARCMINUTES));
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

export function isBelowResolution(
  distanceMm: number,
  logMar: number,
  scale: DisplayScale,
): boolean {
  return (
    convertMmToPx(calculateOptotypeHeightMm(distanceMm, logMar), scale) <
    MIN_LETTER_HEIGHT_PX
  );
}
