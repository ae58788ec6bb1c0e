import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  calculateGaussian,
  getPolarPoint,
  sampleArc,
  sampleRange,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import {
  AQUEOUS,
  BLOOD,
  CHOROID,
  FUNDUS,
  LENS,
  NERVE,
  PAPER,
  RETINA,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import {
  formatBand,
  formatPolygon,
  formatPolyline,
  formatTaper,
  repeatPath,
} from '../drawing/paths';
import {
  clipShapes,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformPoint,
  transformShapes,
  type Shapes,
  type Transform,
} from '../drawing/shapes';
import {
  drawImplantSection,
  drawLensSection,
  LENS_X,
  type LensOptions,
} from './lensSection';
import {
  drawBothHalves,
  drawCornea,
  drawIrisAndCiliaryBody,
  drawOpticNerve,
} from './eyeSectionParts';
import { createTrunk, formatVessels, growVessels } from './vessels';

/*
 * A right eye in horizontal section, seen from above: the cornea is on the left and the
 * nasal side, with the optic nerve, at the bottom. The origin is the centre of the globe,
 * and 10 units are 1 mm. The coats are thicker than in life, so that they show on a phone.
 */
const GLOBE_RADIUS = 120;
export const RETINA_RADIUS = 101;
export const CORNEA_RADIUS = 72;
export const CORNEA_APEX_X = -136;

const LIMBUS_DEG = 150;
const ORA_DEG = 122;
const DISC_DEG = 20;
/** A change in axial length moves only what lies behind the ciliary body. */
const STRETCH_START_X = -56;

export interface EyeSectionOptions {
  /** The retina's position on the optical axis, which lengthens or shortens the globe. */
  retinaX?: number;
  /** The forward bulge of a keratoconic cornea. */
  coneHeight?: number;
  pupilRadius?: number;
  lens?: LensOptions;
}

const INNER_VESSELS = growVessels(
  [
    createTrunk('95,35 80,8 62,-30 28,-60 -12,-76 -48,-76', 2.2),
    createTrunk('95,35 66,22 30,-4 -8,-20 -44,-26', 2),
    createTrunk('95,35 68,42 32,40 -6,36 -44,40', 1.8),
    createTrunk('95,35 74,56 42,74 4,82 -36,80', 2),
  ],
  {
    seed: 4,
    branchLength: 46,
    canGrowAt: point => point[0] > -46 && Math.hypot(...point) < RETINA_RADIUS,
  },
);
const INNER_VESSELS_PATH = formatVessels(INNER_VESSELS);

export function getCorneaX(y: number, coneHeight = 0): number {
  const sagitta = CORNEA_RADIUS - Math.sqrt(CORNEA_RADIUS ** 2 - y ** 2);
  return CORNEA_APEX_X + sagitta - coneHeight * calculateGaussian(y - 12, 25);
}

export function sampleCorneaSurface(coneHeight = 0): Vector[] {
  return sampleRange(-60, 60, 41, y => [getCorneaX(y, coneHeight), y]);
}

export function drawEyeSection({
  retinaX = RETINA_RADIUS,
  coneHeight = 0,
  pupilRadius = 21,
  lens,
}: EyeSectionOptions = {}): Shapes {
  const axialScale =
    (retinaX - STRETCH_START_X) / (RETINA_RADIUS - STRETCH_START_X);
  const stretch: Transform = {
    offset: [STRETCH_START_X * (1 - axialScale), 0],
    scale: [axialScale, 1],
  };
  const stretchPoints = (points: Polyline): Vector[] =>
    points.map(point =>
      point[0] > STRETCH_START_X ? transformPoint(stretch, point) : point,
    );
  const sampleCoat = (radius: number, limitDeg: number): Vector[] =>
    stretchPoints(sampleArc(radius, -limitDeg, limitDeg));
  const retinaSurface = stretchPoints(
    sampleRange(-ORA_DEG, ORA_DEG, 123, angleDeg =>
      getPolarPoint(
        RETINA_RADIUS +
          3.2 * calculateGaussian(angleDeg, 3.5) +
          4 * calculateGaussian(Math.abs(angleDeg) - ORA_DEG, 14),
        angleDeg,
      ),
    ),
  );
  const cavityPath = formatPolygon(sampleCoat(112, LIMBUS_DEG));
  const oraSerrata = sampleRange(-92, 92, 47, (y, index): Vector => [
    -57 + 13 * Math.cos(y / 60) + (index % 2) * 3,
    y,
  ]);

  return [
    transformShapes(
      stretch,
      drawGlow([10, 14], [146, 134], PAPER.deep, 0.55, { coreRatio: 0.6 }),
    ),
    fillPath(
      formatPolygon([
        ...sampleCorneaSurface(coneHeight),
        [-80, 60],
        [-80, -60],
      ]),
      createLinearGradient([-136, 0], [-90, 0], AQUEOUS.light, AQUEOUS.base),
    ),
    clipShapes(
      formatPolygon([...sampleCoat(112, 140), [LENS_X, 50], [LENS_X, -50]]),
      fillPath(
        cavityPath,
        createRadialGradient(
          transformPoint(stretch, [8, 14]),
          62 * (1 + axialScale),
          FUNDUS.light,
          [0.5, FUNDUS.base],
          [0.85, FUNDUS.shade],
          FUNDUS.deep,
        ),
      ),
      fillPath(
        formatPolygon([...oraSerrata, [-100, 92], [-100, -92]]),
        CHOROID.shade,
        0.4,
      ),
      transformShapes(
        stretch,
        fillPath(INNER_VESSELS_PATH, BLOOD.shade, 0.6),
        drawGlow([RETINA_RADIUS - 2, 0], [20, 19], FUNDUS.deep, 0.75),
        drawGlow([95, 35], [11, 15], NERVE.light, 0.95, {
          rotationDeg: DISC_DEG,
        }),
      ),
      drawGlow([-76, 0], [50, 84], RETINA.light, 0.5),
      fillPath(
        cavityPath,
        createLinearGradient(
          [-80, 0],
          [-60, 0],
          [0, AQUEOUS.base],
          [1, AQUEOUS.base, 0],
        ),
      ),
      drawSoftLine(stretchPoints(sampleArc(86, -120, -50)), 16, WHITE, 0.22),
    ),
    outlinePath(
      formatBand(
        sampleCoat(GLOBE_RADIUS, LIMBUS_DEG),
        sampleCoat(111.5, LIMBUS_DEG),
      ),
      createLinearGradient([0, -120], [60, 120], SCLERA.light, SCLERA.base),
      SCLERA.deep,
    ),
    fillPath(
      formatBand(sampleCoat(111.5, 128), sampleCoat(106, 124)),
      CHOROID.base,
    ),
    strokePath(formatPolyline(sampleCoat(106.3, ORA_DEG)), CHOROID.deep, 1),
    outlinePath(
      formatBand(sampleCoat(105.8, ORA_DEG), retinaSurface),
      RETINA.base,
      RETINA.light,
      0.5,
    ),
    transformShapes(
      stretch,
      transformShapes({ rotationDeg: DISC_DEG }, drawOpticNerve()),
    ),
    drawBothHalves(
      fillPath(
        repeatPath(-84, -71, 6, x =>
          formatTaper(
            [
              [x, -57 - (x + 84) * 0.45],
              [LENS_X + (x + 78) * 1.3, -38],
            ],
            0.8,
            0.6,
          ),
        ),
        LENS.deep,
        0.9,
      ),
    ),
    lens?.implant ? drawImplantSection(lens.implant) : drawLensSection(lens),
    drawIrisAndCiliaryBody(pupilRadius),
    drawCornea(sampleCorneaSurface(coneHeight), coneHeight),
  ];
}
