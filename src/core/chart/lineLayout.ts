import type { DisplayScale } from '../displayScale';
import { clamp, type Point, type Size } from '../math';
import {
  transformOptotypePath,
  type Optotype,
  type OptotypeSet,
  type PathKind,
} from '../optotypes/optotype';
import { OPTOTYPES_PER_LINE } from './drawOptotypes';
import { calculateStrokeDp, isBelowResolution } from './optotypeSize';

/** A dark bezel beside the end of a row would act as a crowding bar. */
export const EDGE_MARGIN_DP = 12;

export interface ChartGeometry {
  optotypeSet: OptotypeSet;
  distanceMm: number;
  scale: DisplayScale;
  /** The area available to the optotypes, in dp. */
  fieldSize: Size;
  hasCrowding?: boolean;
  isMirrored?: boolean;
  /** The gap between optotypes, as a multiple of their size. Defaults to 1. */
  gapRatio?: number;
  /** Runs the line from top to bottom. Not for use with crowding bars. */
  isVertical?: boolean;
}

export type LineStatus = 'drawable' | 'tooLarge' | 'belowResolution';

export interface LineDrawing {
  pathKind: PathKind;
  strokeDp: number;
  optotypePath: string;
  /** Empty without crowding. */
  crowdingPath: string;
  center: Point;
  /** The extent of all ink in dp, crowding bars included. */
  size: Size;
}

/** Crowding bars are one stroke thick, half an optotype from its edge. */
function getCrowdingMarginStrokes({
  hasCrowding,
  optotypeSet,
}: ChartGeometry): number {
  return hasCrowding ? optotypeSet.gridSize / 2 + 1 : 0;
}

function measureLine(
  geometry: ChartGeometry,
  logMar: number,
): { strokeDp: number; sizeDp: number; pitchDp: number; barsDp: number } {
  const { optotypeSet, distanceMm, scale, gapRatio = 1 } = geometry;
  const strokeDp = calculateStrokeDp(distanceMm, logMar, scale);
  const sizeDp = optotypeSet.gridSize * strokeDp;
  return {
    strokeDp,
    sizeDp,
    pitchDp: (1 + gapRatio) * sizeDp,
    barsDp: 2 * getCrowdingMarginStrokes(geometry) * strokeDp,
  };
}

/** The side of one optotype in dp, without crowding bars. */
export function calculateOptotypeSizeDp(
  geometry: ChartGeometry,
  logMar: number,
): number {
  return measureLine(geometry, logMar).sizeDp;
}

/**
 * How many optotypes of the line fit, from 0 to 5. They are never shrunk.
 * Two or more keep `EDGE_MARGIN_DP` at both ends; a single one may fill the field.
 */
export function countFittingOptotypes(
  geometry: ChartGeometry,
  logMar: number,
): number {
  const { width, height } = geometry.fieldSize;
  const { sizeDp, pitchDp, barsDp } = measureLine(geometry, logMar);
  if (sizeDp + barsDp > Math.min(width, height)) {
    return 0;
  }
  const availableDp =
    (geometry.isVertical ? height : width) - barsDp - 2 * EDGE_MARGIN_DP;
  return clamp(
    1 + Math.floor((availableDp - sizeDp) / pitchDp),
    1,
    OPTOTYPES_PER_LINE,
  );
}

export function getLineStatus(
  geometry: ChartGeometry,
  logMar: number,
): LineStatus {
  if (isBelowResolution(geometry.distanceMm, logMar, geometry.scale)) {
    return 'belowResolution';
  }
  return countFittingOptotypes(geometry, logMar) === 0
    ? 'tooLarge'
    : 'drawable';
}

/** Bars above and below each optotype and at both ends, in strokes from the row's corner. */
function createCrowdingBars(
  count: number,
  gridSize: number,
  pitchStrokes: number,
): string {
  const gap = gridSize / 2;
  const rowWidth = (count - 1) * pitchStrokes + gridSize;
  const bars = [-gap - 1, rowWidth + gap].map(x => `M${x} 0h1v${gridSize}h-1Z`);
  for (let index = 0; index < count; index++) {
    for (const y of [-gap - 1, gridSize + gap]) {
      bars.push(`M${index * pitchStrokes} ${y}h${gridSize}v1h${-gridSize}Z`);
    }
  }
  return bars.join('');
}

export function getFieldCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

/** Lays out `optotypes`, given in reading order, as a line about `center`. */
export function layOutLine(
  geometry: ChartGeometry,
  logMar: number,
  optotypes: readonly Optotype[],
  center: Point = getFieldCenter(geometry.fieldSize),
): LineDrawing {
  const { optotypeSet, isMirrored = false, isVertical } = geometry;
  const { strokeDp, sizeDp, pitchDp, barsDp } = measureLine(geometry, logMar);
  const step = isVertical ? { x: 0, y: pitchDp } : { x: pitchDp, y: 0 };
  const width = sizeDp + (optotypes.length - 1) * step.x;
  const height = sizeDp + (optotypes.length - 1) * step.y;
  // A mirror reverses the order and each shape together.
  const direction = isMirrored ? -1 : 1;
  const lineOrigin = {
    x: center.x - (direction * width) / 2,
    y: center.y - height / 2,
  };
  const leftToRightOptotypes = optotypeSet.isRightToLeft
    ? [...optotypes].reverse()
    : optotypes;
  const optotypePaths = leftToRightOptotypes.map(({ path }, index) => {
    const origin = {
      x: lineOrigin.x + direction * index * step.x,
      y: lineOrigin.y + index * step.y,
    };
    return transformOptotypePath(path, origin, strokeDp, isMirrored);
  });
  const crowdingBars = geometry.hasCrowding
    ? createCrowdingBars(
        optotypes.length,
        optotypeSet.gridSize,
        pitchDp / strokeDp,
      )
    : '';
  return {
    pathKind: optotypeSet.pathKind,
    strokeDp,
    optotypePath: optotypePaths.join(''),
    crowdingPath: transformOptotypePath(
      crowdingBars,
      lineOrigin,
      strokeDp,
      isMirrored,
    ),
    center,
    size: { width: width + barsDp, height: height + barsDp },
  };
}
