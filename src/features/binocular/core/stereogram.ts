import { createIndexes } from '../../../core/math';
import { createRandom, type Random } from '../../../core/random';
import type { Eye } from '../../../types/records';
import { DIRECTION_VECTORS, type Direction } from './direction';
import type { StereoPanel } from './stereoLevels';

// Dots have random whole-pixel widths. On a regular lattice, a disparity that is not a
// multiple of the dot width breaks the lattice in one eye's image, and changes the width of
// the colour fringes, so the disc can be found without stereopsis.

/** As fractions of the panel's side. */
const DISC_RADIUS = 0.18;
const DISC_ECCENTRICITY = 0.26;

/**
 * The offset between the eyes' images of the disc, in dots. Without glasses, a red or green
 * streak can be no longer than the local offset. Longer streaks than this are rare anyway, so
 * the disc and the background have the same texture.
 */
const DISC_OFFSET_DOTS = 4;

export interface StereogramSpec extends StereoPanel {
  disparityPx: number;
  discPosition: Direction;
  seed: number;
}

/** A dot ends where the next one in its row starts. */
export interface Dot {
  startPx: number;
  isLit: boolean;
}

/** Each eye's dots, from left to right. They overhang both edges of the panel. */
export type StereoRow = Record<Eye, Dot[]>;

interface Span {
  startPx: number;
  endPx: number;
}

function getMinWidthPx(dotSizePx: number): number {
  return Math.ceil(dotSizePx / 2);
}

/** Widths are uniform around `dotSizePx`. No dot starts within the minimum width of `endPx`. */
function createDots(
  { startPx, endPx }: Span,
  dotSizePx: number,
  random: Random,
): Dot[] {
  const minWidthPx = getMinWidthPx(dotSizePx);
  const widthCount = 2 * (dotSizePx - minWidthPx) + 1;
  const dots: Dot[] = [];
  for (
    let x = startPx;
    x + minWidthPx <= endPx;
    x += minWidthPx + Math.floor(random() * widthCount)
  ) {
    dots.push({ startPx: x, isLit: random() < 0.5 });
  }
  return dots;
}

function shiftDots(dots: readonly Dot[], offsetPx: number): Dot[] {
  return dots.map(({ startPx, isLit }) => ({
    startPx: startPx + offsetPx,
    isLit,
  }));
}

function findDiscSpan(
  { rowCount, dotSizePx, discPosition }: StereogramSpec,
  rowIndex: number,
): Span | null {
  const { x, y } = DIRECTION_VECTORS[discPosition];
  const heightAboveCenter =
    0.5 + DISC_ECCENTRICITY * y - (rowIndex + 0.5) / rowCount;
  if (Math.abs(heightAboveCenter) >= DISC_RADIUS) {
    return null;
  }
  const halfChord = Math.sqrt(DISC_RADIUS ** 2 - heightAboveCenter ** 2);
  const centerX = 0.5 + DISC_ECCENTRICITY * x;
  const sidePx = rowCount * dotSizePx;
  return {
    startPx: (centerX - halfChord) * sidePx,
    endPx: (centerX + halfChord) * sidePx,
  };
}

/**
 * Moves the dots that start in `span` left by `disparityPx`, and refills the uncovered strip.
 * A remainder narrower than any dot joins its neighbour, because slivers would outline the disc.
 */
function shiftDisc(
  dots: Dot[],
  span: Span,
  { disparityPx, dotSizePx }: StereogramSpec,
  random: Random,
): Dot[] {
  const discDots = shiftDots(
    dots.filter(
      ({ startPx }) => startPx >= span.startPx && startPx < span.endPx,
    ),
    -disparityPx,
  );
  const followingDots = dots.filter(({ startPx }) => startPx >= span.endPx);
  const [firstDiscDot] = discDots;
  const [firstFollowingDot] = followingDots;
  if (!firstDiscDot || !firstFollowingDot) {
    return dots;
  }
  const uncoveredSpan = {
    startPx: firstFollowingDot.startPx - disparityPx,
    endPx: firstFollowingDot.startPx,
  };
  return dots
    .filter(
      ({ startPx }) =>
        startPx + getMinWidthPx(dotSizePx) <= firstDiscDot.startPx,
    )
    .concat(
      discDots,
      createDots(uncoveredSpan, dotSizePx, random),
      followingDots,
    );
}

/**
 * The right eye's background lies to the right of the left eye's, behind the screen.
 * Its disc lies `disparityPx` less far to the right, so the disc appears nearer.
 */
export function generateStereoRows(spec: StereogramSpec): StereoRow[] {
  const { rowCount, dotSizePx, disparityPx } = spec;
  const random = createRandom(spec.seed);
  const backgroundOffsetPx = DISC_OFFSET_DOTS * dotSizePx + disparityPx;
  return createIndexes(rowCount).map(rowIndex => {
    const phasePx = Math.floor(random() * 2 * dotSizePx);
    const rowSpan = {
      startPx: -backgroundOffsetPx - phasePx,
      endPx: (rowCount + 1) * dotSizePx,
    };
    const dots = createDots(rowSpan, dotSizePx, random);
    const discSpan = findDiscSpan(spec, rowIndex);
    return {
      left: dots,
      right: shiftDots(
        discSpan ? shiftDisc(dots, discSpan, spec, random) : dots,
        backgroundOffsetPx,
      ),
    };
  });
}
