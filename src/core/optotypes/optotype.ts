import svgpath from 'svgpath';

import type { Point } from '../math';

export interface Optotype {
  /** The correct answer, as the answer key shows it: "K", "Up", "Duck". */
  name: string;
  /** SVG path data in stroke widths, within a square of the set's `gridSize`. */
  path: string;
}

export interface OptotypeSet {
  optotypes: readonly Optotype[];
  /** The side of an optotype in stroke widths. One stroke is the resolution angle. */
  gridSize: number;
  /** `outline` paths are filled with the even-odd rule; `centerLine` paths are stroked. */
  pathKind: 'outline' | 'centerLine';
  isRightToLeft?: boolean;
}

export const LETTER_GRID_SIZE = 5;

/** Turns a letter-sized `path` clockwise about its centre. */
export function rotateLetterPath(path: string, angleDeg: number): string {
  const center = LETTER_GRID_SIZE / 2;
  return svgpath(path).rotate(angleDeg, center, center).round(5).toString();
}

/**
 * Returns `path` in layout coordinates, with its grid origin at `origin`.
 * The size lives in the coordinates because react-native-svg truncates an Svg's size.
 */
export function transformOptotypePath(
  path: string,
  origin: Point,
  strokeDp: number,
  isMirrored: boolean,
): string {
  return svgpath(path)
    .unarc()
    .scale(isMirrored ? -strokeDp : strokeDp, strokeDp)
    .translate(origin.x, origin.y)
    .round(4)
    .toString();
}
