import svgpath from 'svgpath';

import type { Point } from '../math';

/** The correct response to a target, as the patient sees it. */
export interface Answer {
  /** "K", "Up", "Duck". */
  name: string;
  /** For a directional optotype: clockwise from rightward. Shown as an arrow. */
  directionDeg?: number;
  /** The written form, where `name` is a transliteration. */
  character?: string;
}

export interface Optotype extends Answer {
  /** SVG path data in stroke widths. Its ink is exactly the set's `gridSize` high. */
  path: string;
}

/**
 * `outline` is filled with the even-odd rule and `fontOutline` with the non-zero rule.
 * `centerLine` is stroked with square corners and `roundCenterLine` with round ones.
 */
export type PathKind =
  'outline' | 'fontOutline' | 'centerLine' | 'roundCenterLine';

export interface OptotypeSet {
  optotypes: readonly Optotype[];
  /** The side of an optotype in stroke widths. One stroke is the resolution angle. */
  gridSize: number;
  pathKind: PathKind;
  isRightToLeft?: boolean;
}

export const LETTER_GRID_SIZE = 5;

export function listOptotypes(
  pathsByName: Readonly<Record<string, string>>,
): Optotype[] {
  return Object.entries(pathsByName).map(([name, path]) => ({ name, path }));
}

/** Turns a letter-sized `rightwardPath` clockwise in equal steps, one for each name. */
export function listRotatedOptotypes(
  rightwardPath: string,
  clockwiseNames: readonly string[],
): Optotype[] {
  const center = LETTER_GRID_SIZE / 2;
  return clockwiseNames.map((name, index) => {
    const directionDeg = (360 * index) / clockwiseNames.length;
    const path = svgpath(rightwardPath)
      .rotate(directionDeg, center, center)
      .round(5)
      .toString();
    return { name, directionDeg, path };
  });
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
