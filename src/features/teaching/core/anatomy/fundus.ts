import { createRandom } from '../../../../core/random';
import { cacheDrawing } from '../drawing/cacheDrawing';
import { drawGlow } from '../drawing/effects';
import {
  getPolarPoint,
  measureDistance,
  ORIGIN,
  pickInRange,
  sampleSpline,
  scatterPoints,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  FUNDUS,
  MUCOSA,
  NERVE,
  PAPER,
  RETINA,
} from '../drawing/palette';
import { formatEllipse, formatSpindle, mergePaths } from '../drawing/paths';
import {
  clipShapes,
  createRadialGradient,
  fillPath,
  strokePath,
  type Shapes,
} from '../drawing/shapes';
import {
  createTrunk,
  formatVessels,
  growVessels,
  type Vessel,
} from './vessels';

/*
 * A right fundus as the examiner sees it: the disc is nasal, to the right of the fovea,
 * 2.5 disc diameters from it and slightly above it. The origin is the centre of the field.
 */
const FUNDUS_RADIUS = 150;
export const FOVEA: Vector = [-18, 4];
export const DISC_CENTER: Vector = [66, -4];
const DISC_RADIUS = 17;

const FOVEAL_AVASCULAR_RADIUS = 15;

function canGrowAt(point: Vector): boolean {
  return (
    measureDistance(point, FOVEA) > FOVEAL_AVASCULAR_RADIUS &&
    measureDistance(point, DISC_CENTER) > DISC_RADIUS &&
    Math.hypot(...point) < FUNDUS_RADIUS + 4
  );
}

const VEIN_TRUNKS = [
  createTrunk(
    '67,-4 62,-26 50,-56 22,-78 -20,-86 -64,-78 -104,-60 -146,-44',
    4.2,
    1.2,
  ),
  createTrunk(
    '67,-4 63,20 52,52 26,78 -16,90 -60,84 -102,68 -142,56',
    4.2,
    1.2,
  ),
  createTrunk('67,-18 80,-42 96,-68 104,-92 118,-112', 2.8, 1.2),
  createTrunk('68,12 82,36 100,58 112,82 128,98', 2.8, 1.2),
  createTrunk('68,-4 90,-2 114,8 134,10 156,20', 1.9, 0.9),
  createTrunk('44,-64 34,-92 14,-118 -2,-152', 2.2, 1),
  createTrunk('40,67 32,96 16,122 8,152', 2.2, 1),
  createTrunk('0,-84 -16,-62 -24,-40 -22,-14', 1.5, 0.3),
  createTrunk('-36,89 -44,64 -38,42 -28,20', 1.4, 0.3),
  createTrunk('-44,-83 -68,-102 -100,-120', 1.6, 0.8),
];

const ARTERY_TRUNKS = [
  createTrunk(
    '70,-4 72,-24 60,-46 34,-62 -4,-68 -44,-64 -84,-46 -118,-24 -152,-14',
    3,
    0.8,
  ),
  createTrunk(
    '71,-4 72,18 62,42 36,62 -2,72 -44,70 -86,52 -120,32 -152,24',
    3,
    0.8,
  ),
  createTrunk('71,-14 90,-30 114,-44 144,-62', 2.1, 0.9),
  createTrunk('72,8 92,24 118,38 146,54', 2.1, 0.9),
  createTrunk('66,-34 66,-68 58,-102 58,-144', 2, 0.9),
  createTrunk('66,34 68,68 62,102 66,140', 2, 0.9),
  createTrunk('24,-65 -4,-96 -34,-118 -60,-142', 1.8, 0.8),
  createTrunk('20,67 -10,102 -44,118 -72,136', 1.8, 0.8),
  createTrunk('-44,-64 -54,-42 -48,-22 -34,-6', 1.2, 0.3),
  createTrunk('8,70 2,48 -4,32 -10,19', 1.2, 0.3),
  createTrunk('66,-8 46,-15 24,-16 2,-7', 1, 0.3),
  createTrunk('66,2 48,12 28,18 4,13', 0.9, 0.3),
];

function drawVesselTree(
  vessels: readonly Vessel[],
  color: string,
  reflexOpacity: number,
): Shapes {
  return [
    fillPath(formatVessels(vessels), color, 0.88),
    fillPath(
      formatVessels(
        vessels.filter(({ startWidth }) => startWidth >= 2),
        0.22,
      ),
      MUCOSA.light,
      reflexOpacity,
    ),
  ];
}

const drawRetinalVessels = cacheDrawing(() => [
  drawVesselTree(
    growVessels(VEIN_TRUNKS, { seed: 21, branchLength: 56, canGrowAt }),
    BLOOD.shade,
    0.22,
  ),
  drawVesselTree(
    growVessels(ARTERY_TRUNKS, { seed: 9, branchLength: 52, canGrowAt }),
    BLOOD.base,
    0.5,
  ),
]);

function formatChoroidalPattern(): string {
  const random = createRandom(2);
  return mergePaths(scatterPoints(random, 90, ORIGIN, FUNDUS_RADIUS), start => {
    const headingDeg =
      (Math.atan2(start[1], start[0]) * 180) / Math.PI +
      pickInRange(random, -40, 40);
    const middle = getPolarPoint(16, headingDeg, start);
    const end = getPolarPoint(
      18,
      headingDeg + pickInRange(random, -50, 50),
      middle,
    );
    return formatSpindle(sampleSpline([start, middle, end], 3), 5);
  });
}

const drawChoroidalPattern = cacheDrawing(() =>
  fillPath(formatChoroidalPattern(), FUNDUS.shade, 0.09),
);

/** A circular field of view with the fundus's background colour. */
export function drawFundusField(...contents: Shapes[]): Shapes {
  const outline = formatEllipse(ORIGIN, FUNDUS_RADIUS);
  return [
    drawGlow([0, 5], FUNDUS_RADIUS + 14, PAPER.deep, 0.8, { coreRatio: 0.8 }),
    fillPath(
      outline,
      createRadialGradient(
        [24, -2],
        180,
        FUNDUS.light,
        [0.55, FUNDUS.base],
        [1, FUNDUS.shade],
      ),
    ),
    clipShapes(outline, drawChoroidalPattern(), contents),
    fillPath(
      outline,
      createRadialGradient(
        ORIGIN,
        FUNDUS_RADIUS,
        [0.7, FUNDUS.deep, 0],
        [0.9, FUNDUS.deep, 0.2],
        [1, FUNDUS.deep, 0.55],
      ),
    ),
    strokePath(outline, FUNDUS.deep, 1.4),
  ];
}

function drawOpticDisc(center: Vector, radius: number): Shapes {
  return [
    drawGlow(center, 2.2 * radius, RETINA.base, 0.5),
    fillPath(
      formatEllipse(center, radius * 1.08),
      createRadialGradient(
        center,
        radius * 1.08,
        [0.2, NERVE.light],
        [0.42, RETINA.light],
        [0.62, RETINA.base],
        [0.9, NERVE.base],
        [1, RETINA.base, 0],
      ),
    ),
  ];
}

/** `deepLesions` lie under the retinal vessels and `superficialLesions` over them. */
export function drawFundus(
  deepLesions: Shapes = false,
  superficialLesions: Shapes = false,
): Shapes {
  return drawFundusField(
    drawGlow(FOVEA, [54, 48], FUNDUS.shade, 0.75),
    drawGlow(FOVEA, 21, FUNDUS.deep, 0.7),
    drawGlow(FOVEA, 2.4, RETINA.light, 0.8),
    deepLesions,
    drawOpticDisc(DISC_CENTER, DISC_RADIUS),
    drawRetinalVessels(),
    superficialLesions,
  );
}
