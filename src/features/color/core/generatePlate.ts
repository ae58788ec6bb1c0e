import { lruMemoize } from '@reduxjs/toolkit';

import { clamp, createIndexes, type Point } from '../../../core/math';
import { createRandom, type Random } from '../../../core/random';
import { requireDefined } from '../../../core/requireDefined';
import { packDiscs, type Disc } from './packDiscs';
import { createFigureMask, type PlateFigure } from './plateFigures';
import {
  createColorPairs,
  LUMINANCE_FACTORS,
  TINT_COUNT,
  type PlatePalette,
} from './platePalettes';

export interface Plate {
  palette: PlatePalette;
  figure: PlateFigure;
  seed: number;
}

export interface PlateDot extends Disc {
  color: string;
}

export interface ColorPath {
  color: string;
  d: string;
}

// Local bindings spare the per-dot loops a global lookup on every call.
const { floor, round, sin } = Math;

/** Dots grow with the square root of the diameter, so a larger plate has more dots and larger ones. */
const DOT_RADIUS_COEFFICIENT = 0.35;
/** Of the diameter. It keeps a stroke about four dots wide on a small plate. */
const MAX_DOT_RADIUS_FRACTION = 0.0185;

const WAVE_COUNT = 16;
/** In plate radii. The range covers the stroke spacing of the figures. */
const WAVELENGTH_RANGE = { min: 0.35, max: 0.9 };
/** The standard deviation of the patches, and the range of the per-dot noise, in luminance levels. */
const PATCH_DEVIATION_LEVELS = 2.3;
const DOT_NOISE_RANGE_LEVELS = 5.5;

/**
 * Band-limited noise of unit variance. The eye averages per-dot noise over a stroke, so
 * patches at the scale of the strokes are what masks a figure's residual luminance.
 */
function createPatchNoise(random: Random): (point: Point) => number {
  const { min, max } = WAVELENGTH_RANGE;
  const waves = createIndexes(WAVE_COUNT).map(index => {
    const angleRad = (Math.PI * (index + random())) / WAVE_COUNT;
    const wavenumber = (2 * Math.PI) / (min + random() * (max - min));
    return {
      wavenumberX: wavenumber * Math.cos(angleRad),
      wavenumberY: wavenumber * Math.sin(angleRad),
      phaseRad: 2 * Math.PI * random(),
    };
  });
  const amplitude = Math.sqrt(2 / WAVE_COUNT);
  return ({ x, y }) =>
    amplitude *
    waves.reduce(
      (sum, { wavenumberX, wavenumberY, phaseRad }) =>
        sum + sin(wavenumberX * x + wavenumberY * y + phaseRad),
      0,
    );
}

const PACKING_SEED = 1;

/** Packing is most of a plate's cost, so the plates of one size share it and each turns it by its own angle. */
const getPackedDiscs = lruMemoize((diameterDp: number): Disc[] => {
  const maxDotRadius = Math.min(
    DOT_RADIUS_COEFFICIENT * Math.sqrt(diameterDp),
    MAX_DOT_RADIUS_FRACTION * diameterDp,
  );
  return packDiscs(diameterDp / 2, maxDotRadius, createRandom(PACKING_SEED));
});

function rotateDiscs(discs: readonly Disc[], angleRad: number): Disc[] {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return discs.map(({ x, y, radius }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    radius,
  }));
}

/**
 * The dots of `plate` in a square of side `diameterDp`. Position, size, tint and luminance are
 * drawn without reference to the figure, so none of them carries information about it.
 */
export function generatePlateDots(
  { palette, figure, seed }: Plate,
  diameterDp: number,
): PlateDot[] {
  const random = createRandom(seed);
  const plateRadius = diameterDp / 2;
  const colorPairs = createColorPairs(palette);
  const isInFigure = createFigureMask(figure);
  const samplePatchNoise = createPatchNoise(random);
  const levelCount = LUMINANCE_FACTORS.length;

  return rotateDiscs(getPackedDiscs(diameterDp), 2 * Math.PI * random()).map(
    ({ x, y, radius }) => {
      const point = { x: x / plateRadius, y: y / plateRadius };
      const level =
        levelCount / 2 +
        PATCH_DEVIATION_LEVELS * samplePatchNoise(point) +
        DOT_NOISE_RANGE_LEVELS * (random() - 0.5);
      const pairIndex =
        floor(TINT_COUNT * random()) * levelCount +
        clamp(floor(level), 0, levelCount - 1);
      const pair = requireDefined(colorPairs[pairIndex], 'color pair');
      return {
        x: x + plateRadius,
        y: y + plateRadius,
        radius,
        color: isInFigure(point) ? pair.figureHex : pair.groundHex,
      };
    },
  );
}

function roundCoordinate(valueDp: number): number {
  return round(valueDp * 10) / 10;
}

/** One path for each colour. */
export function createColorPaths(dots: readonly PlateDot[]): ColorPath[] {
  const pathsByColor = new Map<string, string>();
  for (const dot of dots) {
    const radius = roundCoordinate(dot.radius);
    const arc = `a${radius} ${radius} 0 1 0 `;
    const circle = `M${roundCoordinate(dot.x - radius)} ${roundCoordinate(dot.y)}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
    pathsByColor.set(dot.color, (pathsByColor.get(dot.color) ?? '') + circle);
  }
  return Array.from(pathsByColor, ([color, d]) => ({ color, d }));
}
