import { createRandom } from '../../../../core/random';
import { cacheDrawing } from '../drawing/cacheDrawing';
import { drawGlow } from '../drawing/effects';
import {
  getPolarPoint,
  ORIGIN,
  pickInRange,
  sampleArc,
  scatterPoints,
} from '../drawing/geometry';
import {
  AQUEOUS,
  CATARACT,
  FUNDUS,
  INK,
  LENS,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import {
  formatBlob,
  formatEllipse,
  formatSpindle,
  formatTaper,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import {
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
  type Transform,
} from '../drawing/shapes';
import { drawFrontEye, drawPeriocularSkin } from './frontEye';

const PUPIL_RADIUS = 45;
const PUPIL_PATH = formatEllipse(ORIGIN, PUPIL_RADIUS);
const OPTIC_RADIUS = 28;

export const DILATED_EYE_TRANSFORM: Transform = {
  offset: [200, 162],
  scale: 1.95,
};

/** A right eye held wide open, with `pupil` seen through its dilated pupil. */
export function drawDilatedEye(...pupil: Shapes[]): Shapes {
  return [
    drawPeriocularSkin(),
    drawFrontEye({
      upperLidHeight: 76,
      lowerLidDepth: 72,
      creaseHeight: 104,
      pupilRadius: PUPIL_RADIUS,
      pupil,
      redness: 0.08,
    }),
  ];
}

export function drawRedReflex(): Shapes {
  return fillPath(
    PUPIL_PATH,
    createRadialGradient(
      [4, 5],
      52,
      FUNDUS.light,
      FUNDUS.base,
      FUNDUS.shade,
      FUNDUS.deep,
    ),
  );
}

const CATARACT_PAINT = createRadialGradient(
  ORIGIN,
  PUPIL_RADIUS,
  CATARACT.shade,
  CATARACT.base,
  CATARACT.light,
  CATARACT.base,
);

export function drawCataract(): Shapes {
  const random = createRandom(7);
  return [
    fillPath(PUPIL_PATH, CATARACT_PAINT),
    fillPath(
      repeatPath(0, 348, 30, angleDeg =>
        formatTaper(
          [PUPIL_RADIUS, pickInRange(random, 12, 34)].map(radius =>
            getPolarPoint(radius, angleDeg + pickInRange(random, -4, 4)),
          ),
          pickInRange(random, 2, 7),
        ),
      ),
      WHITE,
      0.45,
    ),
    fillPath(
      PUPIL_PATH,
      createRadialGradient(ORIGIN, PUPIL_RADIUS, [0.8, INK, 0], [1, INK, 0.4]),
    ),
  ];
}

/** A one-piece implant with C-loop haptics, which point anticlockwise as the surgeon sees them. */
export function drawLensImplant(isToric = false): Shapes {
  const haptic =
    'M-24 -14C-34 -12 -42 -4 -42 8C-42 22 -36 33 -25 40Q-21 41 -23 37C-32 29 -37 20 -36 10C-35 4 -31 3 -27.5 5Z';
  return [
    [0, 180].map(rotationDeg =>
      transformShapes(
        { rotationDeg },
        fillPath(haptic, AQUEOUS.light, 0.6),
        strokePath(haptic, WHITE, 0.7),
      ),
    ),
    outlinePath(
      formatEllipse(ORIGIN, OPTIC_RADIUS),
      createRadialGradient(
        [-5, -6],
        36,
        [0, WHITE, 0.12],
        [0.7, AQUEOUS.base, 0.35],
        [1, AQUEOUS.shade, 0.75],
      ),
      WHITE,
      1,
    ),
    strokePath(formatEllipse(ORIGIN, OPTIC_RADIUS - 2.5), WHITE, 0.4, 0.6),
    fillPath(
      formatSpindle(sampleArc(22, 205, 280), 3) +
        formatSpindle(sampleArc(22, 35, 75), 1.5),
      WHITE,
      0.7,
    ),
    isToric &&
      fillPath(
        mergePaths([-24, -20.5, -17, 17, 20.5, 24], x =>
          formatEllipse([x, 0], 1.2),
        ),
        INK,
      ),
  ];
}

/** Posterior capsule opacification: a haze with clusters of pearl-like cells. */
function createCapsuleOpacityShapes(): Shapes {
  const random = createRandom(12);
  const pearls = mergePaths(
    scatterPoints(random, 190, ORIGIN, PUPIL_RADIUS),
    center => formatBlob(random, center, pickInRange(random, 0.8, 2.8)),
  );
  return [
    fillPath(PUPIL_PATH, SCLERA.base, 0.7),
    drawGlow([8, 6], [30, 22], LENS.light, 0.6),
    fillPath(pearls, WHITE, 0.4),
    strokePath(pearls, CATARACT.deep, 0.3, 0.45),
  ];
}

export const drawCapsuleOpacity = cacheDrawing(createCapsuleOpacityShapes);
