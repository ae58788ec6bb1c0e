import {
  calculateStrokeDp,
  isBelowResolution,
} from '../../../core/chart/optotypeSize';
import type { DisplayScale } from '../../../core/displayScale';
import { calculateSum, type Size } from '../../../core/math';
import {
  LETTER_GRID_SIZE,
  transformOptotypePath,
} from '../../../core/optotypes/optotype';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { shuffleItems, type Random } from '../../../core/random';

/** `red` and `green` have equal sRGB luminance, so neither field looks clearer by being brighter. */
export const DUOCHROME_COLORS = {
  red: '#FF0000',
  green: '#009400',
  ink: '#000000',
  surround: '#000000',
} as const;

export const LARGEST_LOG_MARS: readonly number[] = [0.5, 0.4, 0.3, 0.2];

const LINE_OFFSETS_LOG_MAR = [0, 0.1, 0.2];
const MAX_LETTER_COUNT = 4;
const FIELD_MARGIN_DP = 6;

export interface DuochromeGeometry {
  largestLogMar: number;
  distanceMm: number;
  fieldSize: Size;
  scale: DisplayScale;
}

export function listLineLogMars(largestLogMar: number): number[] {
  return LINE_OFFSETS_LOG_MAR.map(
    offset => Math.round(10 * (largestLogMar - offset)) / 10,
  );
}

function listLetterHeightsDp({
  largestLogMar,
  distanceMm,
  scale,
}: DuochromeGeometry): number[] {
  return listLineLogMars(largestLogMar).map(
    logMar => LETTER_GRID_SIZE * calculateStrokeDp(distanceMm, logMar, scale),
  );
}

/** Each letter takes twice its size, which leaves one letter between neighbours and half a letter at the edges. */
function countFittingLetters(
  heightDp: number,
  { fieldSize }: DuochromeGeometry,
): number {
  return Math.min(
    MAX_LETTER_COUNT,
    Math.floor(fieldSize.width / 2 / (2 * heightDp)),
  );
}

/** From the first line's top. The gap between two lines is the mean of their heights. */
function listLineTopsDp(heightsDp: readonly number[]): number[] {
  return heightsDp.map(
    (heightDp, index) =>
      2 * calculateSum(heightsDp.slice(0, index)) +
      (heightDp - Math.max(...heightsDp)) / 2,
  );
}

function calculateChartHeightDp(heightsDp: readonly number[]): number {
  return Math.max(...listLineTopsDp(heightsDp)) + Math.min(...heightsDp);
}

export type ChartStatus = 'drawable' | 'tooLarge' | 'belowResolution';

export function getChartStatus(geometry: DuochromeGeometry): ChartStatus {
  const { largestLogMar, distanceMm, fieldSize, scale } = geometry;
  if (
    listLineLogMars(largestLogMar).some(logMar =>
      isBelowResolution(distanceMm, logMar, scale),
    )
  ) {
    return 'belowResolution';
  }
  const heightsDp = listLetterHeightsDp(geometry);
  const isFitting =
    calculateChartHeightDp(heightsDp) + 2 * FIELD_MARGIN_DP <=
      fieldSize.height &&
    heightsDp.every(heightDp => countFittingLetters(heightDp, geometry) > 0);
  return isFitting ? 'drawable' : 'tooLarge';
}

/**
 * Even-odd path data for both fields. The letters are the same on each side, in mirrored order,
 * so that the two sides differ only in colour.
 */
export function createLettersPath(
  geometry: DuochromeGeometry,
  random: Random,
): string {
  const { width, height } = geometry.fieldSize;
  const heightsDp = listLetterHeightsDp(geometry);
  const chartTopDp = (height - calculateChartHeightDp(heightsDp)) / 2;
  const lineTopsDp = listLineTopsDp(heightsDp);
  // Short lines stay beside the boundary, so that both colours are seen without a large gaze shift.
  const blockWidthDp = Math.min(
    width / 2,
    2 * (MAX_LETTER_COUNT + 1) * Math.max(...heightsDp),
  );
  return heightsDp
    .flatMap((heightDp, lineIndex) => {
      const letters = shuffleItems(SLOAN_LETTERS.optotypes, random).slice(
        0,
        countFittingLetters(heightDp, geometry),
      );
      const y = chartTopDp + (lineTopsDp[lineIndex] ?? 0);
      return letters.flatMap(({ path }, index) => {
        const centerOffsetDp =
          blockWidthDp / 2 + (2 * index + 1 - letters.length) * heightDp;
        return [-1, 1].map(side =>
          transformOptotypePath(
            path,
            { x: width / 2 + side * centerOffsetDp - heightDp / 2, y },
            heightDp / LETTER_GRID_SIZE,
            false,
          ),
        );
      });
    })
    .join('');
}
