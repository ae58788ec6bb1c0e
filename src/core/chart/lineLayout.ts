import { convertMmToPx, type DisplayScale } from '../displayScale';
import type { Point, Size } from '../math';
import {
  transformOptotypePath,
  type Optotype,
  type OptotypeSet,
} from '../optotypes/optotype';
import { OPTOTYPES_PER_LINE } from './drawOptotypes';
import {
  calculateOptotypeHeightMm,
  calculateStrokeDp,
  MIN_LETTER_HEIGHT_PX,
} from './optotypeSize';

export interface ChartGeometry {
  optotypeSet: OptotypeSet;
  distanceMm: number;
  scale: DisplayScale;
  /** The area available to the optotypes, in dp. */
  fieldSize: Size;
  hasCrowding: boolean;
  isMirrored: boolean;
}

export type LineStatus = 'drawable' | 'tooLarge' | 'belowResolution';

export interface LineDrawing {
  strokeDp: number;
  optotypePath: string;
  /** Empty without crowding. */
  crowdingPath: string;
}

/** Crowding bars are one stroke thick, half an optotype from its edge. */
function getCrowdingMarginStrokes({
  hasCrowding,
  optotypeSet,
}: ChartGeometry): number {
  return hasCrowding ? optotypeSet.gridSize / 2 + 1 : 0;
}

/** How many optotypes of the line fit side by side, from 0 to 5. They are never shrunk. */
export function countFittingOptotypes(
  geometry: ChartGeometry,
  logMar: number,
): number {
  const { optotypeSet, fieldSize, distanceMm, scale } = geometry;
  const strokeDp = calculateStrokeDp(distanceMm, logMar, scale);
  const sizeDp = optotypeSet.gridSize * strokeDp;
  const marginsDp = 2 * getCrowdingMarginStrokes(geometry) * strokeDp;
  if (sizeDp + marginsDp > Math.min(fieldSize.width, fieldSize.height)) {
    return 0;
  }
  // n optotypes with one-optotype gaps span 2n − 1 sizes.
  const count = Math.floor(((fieldSize.width - marginsDp) / sizeDp + 1) / 2);
  return Math.min(count, OPTOTYPES_PER_LINE);
}

export function getLineStatus(
  geometry: ChartGeometry,
  logMar: number,
): LineStatus {
  const heightPx = convertMmToPx(
    calculateOptotypeHeightMm(geometry.distanceMm, logMar),
    geometry.scale,
  );
  if (heightPx < MIN_LETTER_HEIGHT_PX) {
    return 'belowResolution';
  }
  return countFittingOptotypes(geometry, logMar) === 0
    ? 'tooLarge'
    : 'drawable';
}

/** Bars above and below each optotype and at both ends, in strokes from the row's corner. */
function createCrowdingBars(count: number, gridSize: number): string {
  const gap = gridSize / 2;
  const rowWidth = (2 * count - 1) * gridSize;
  const bars = [-gap - 1, rowWidth + gap].map(x => `M${x} 0h1v${gridSize}h-1Z`);
  for (let index = 0; index < count; index++) {
    for (const y of [-gap - 1, gridSize + gap]) {
      bars.push(`M${2 * index * gridSize} ${y}h${gridSize}v1h${-gridSize}Z`);
    }
  }
  return bars.join('');
}

/** Lays out `optotypes`, given in reading order, as a row about `center`. */
export function layOutLine(
  geometry: ChartGeometry,
  logMar: number,
  optotypes: readonly Optotype[],
  center: Point,
): LineDrawing {
  const { optotypeSet, isMirrored, hasCrowding } = geometry;
  const strokeDp = calculateStrokeDp(
    geometry.distanceMm,
    logMar,
    geometry.scale,
  );
  const sizeDp = optotypeSet.gridSize * strokeDp;
  // A mirror reverses the order and each shape together.
  const direction = isMirrored ? -1 : 1;
  const rowOrigin = {
    x: center.x - (direction * (2 * optotypes.length - 1) * sizeDp) / 2,
    y: center.y - sizeDp / 2,
  };
  const leftToRightOptotypes = optotypeSet.isRightToLeft
    ? [...optotypes].reverse()
    : optotypes;
  const optotypePaths = leftToRightOptotypes.map(({ path }, index) => {
    const origin = {
      x: rowOrigin.x + direction * 2 * index * sizeDp,
      y: rowOrigin.y,
    };
    return transformOptotypePath(path, origin, strokeDp, isMirrored);
  });
  const crowdingBars = hasCrowding
    ? createCrowdingBars(optotypes.length, optotypeSet.gridSize)
    : '';
  return {
    strokeDp,
    optotypePath: optotypePaths.join(''),
    crowdingPath: transformOptotypePath(
      crowdingBars,
      rowOrigin,
      strokeDp,
      isMirrored,
    ),
  };
}
