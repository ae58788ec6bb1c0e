import { drawGlow, drawSoftLine } from '../drawing/effects';
import { ORIGIN, parseSpline } from '../drawing/geometry';
import {
  BLOOD,
  BLUE_IRIS,
  CORNEA,
  LASER,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import { formatEllipse } from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { drawIris } from './iris';
import { createTrunk, formatVessels, growVessels } from './vessels';

/* The front of the eye facing upwards, seen obliquely, in picture coordinates. */
export const DOME_PROFILE =
  'M66 222C84 150 140 122 200 122C260 122 316 150 334 222';
const FLATTENED_PROFILE =
  'M66 222C76 184 94 160 116 149C150 137 250 137 284 149C306 160 324 184 334 222';
const NEAR_LIMBUS = 'A134 52 0 0 1 66 222Z';

const VESSELS = formatVessels(
  growVessels(
    [
      '0,310 22,286 34,262 56,248',
      '70,330 84,306 104,294 112,278',
      '190,334 198,316 190,300 196,286',
      '320,330 306,308 296,296 284,278',
      '400,306 378,288 366,264 346,248',
    ].map(knots => createTrunk(knots, 1.6)),
    {
      seed: 3,
      branchLength: 34,
      canGrowAt: ([x, y]) =>
        y > 240 && Math.hypot((x - 200) / 140, (y - 222) / 58) > 1,
    },
  ),
);

export function drawCorneaDome(isFlattened = false): Shapes {
  const profile = isFlattened ? FLATTENED_PROFILE : DOME_PROFILE;
  return [
    outlinePath(
      'M-40 340C-10 230 70 160 200 160C330 160 410 230 440 340Z',
      createRadialGradient(
        [190, 235],
        240,
        [0.5, SCLERA.light],
        [0.75, SCLERA.base],
        [1, SCLERA.shade],
      ),
      SCLERA.deep,
    ),
    fillPath(VESSELS, BLOOD.base, 0.35),
    transformShapes(
      { offset: [200, 222], scale: [2.28, 0.9] },
      drawIris(BLUE_IRIS),
    ),
    fillPath(
      profile + NEAR_LIMBUS,
      createLinearGradient(
        [0, 122],
        [0, 274],
        [0, CORNEA.base, 0.97],
        [0.34, CORNEA.base, 0.85],
        [0.55, CORNEA.light, 0.3],
        [1, CORNEA.light, 0.15],
      ),
    ),
    strokePath(profile, CORNEA.deep, 1.1),
    drawSoftLine(parseSpline('78,218 92,184 116,160 146,148'), 12, WHITE, 1),
    drawSoftLine(parseSpline('322,222 312,196 298,176'), 7, WHITE, 0.8),
  ];
}

/** The exposed area that the laser reshapes. */
export function drawTreatmentZone(color: string): Shapes {
  return transformShapes(
    { offset: [200, 156], scale: [1, 0.4] },
    outlinePath(
      formatEllipse(ORIGIN, 78),
      createRadialGradient([0, -14], 92, WHITE, color),
      CORNEA.deep,
      1.8,
    ),
    strokePath(
      formatEllipse([0, -8], 54) + formatEllipse([0, -12], 32),
      CORNEA.deep,
      0.9,
      0.35,
    ),
  );
}

export function drawLaserBeam(): Shapes {
  return [
    fillPath(
      'M188 0H212L244 152A44 17 0 0 1 156 152Z',
      createLinearGradient(
        [156, 0],
        [244, 0],
        [0, LASER.shade, 0.3],
        [0.5, LASER.base, 0.75],
        [1, LASER.shade, 0.3],
      ),
    ),
    fillPath('M197 0H203L210 152H190Z', LASER.light, 0.6),
    drawGlow([200, 152], [50, 20], LASER.shade, 0.6),
    drawGlow([200, 152], [24, 10], WHITE, 0.95),
  ];
}

/** A LASIK flap, folded back on its hinge. */
export function drawFlap(): Shapes {
  const outline =
    'M134 140C130 100 96 54 62 48C30 44 26 84 50 124C68 152 104 172 130 170Q120 156 134 140Z';
  return [
    transformShapes(
      { offset: [-2, 3] },
      outlinePath(outline, CORNEA.shade, CORNEA.deep),
    ),
    outlinePath(
      outline,
      createRadialGradient(
        [84, 106],
        74,
        CORNEA.light,
        CORNEA.base,
        CORNEA.shade,
      ),
      CORNEA.deep,
      1,
    ),
    drawSoftLine(parseSpline('62,58 46,72 52,104 74,136'), 9, WHITE, 1),
  ];
}
