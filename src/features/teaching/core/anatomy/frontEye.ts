import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  ORIGIN,
  parsePoints,
  sampleRange,
  sampleSpline,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  BLUE_IRIS,
  BROWN_IRIS,
  CHILD_SKIN,
  HAIR,
  MUCOSA,
  SCLERA,
  SKIN,
  WHITE,
} from '../drawing/palette';
import {
  formatBand,
  formatEllipse,
  formatPolyline,
  formatRectangle,
  formatRibbon,
  formatSpindle,
} from '../drawing/paths';
import {
  clipShapes,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { drawBrow, formatLashes } from './eyeHair';
import { drawCornealReflex, drawIris } from './iris';
import { createTrunk, formatVessels, growVessels } from './vessels';

/*
 * A right eye as the examiner sees it, so the nose is on the right. The origin is the
 * pupil's centre in primary position, and 10 units are 1 mm.
 */
export interface FrontEyeOptions {
  /** From the pupil's centre up to the upper lid margin. */
  upperLidHeight?: number;
  /** From the pupil's centre down to the lower lid margin. */
  lowerLidDepth?: number;
  lowerLid?: 'normal' | 'inverted' | 'everted';
  creaseHeight?: number;
  browLift?: number;
  /** The displacement of the iris; positive x is nasal. */
  gaze?: Vector;
  /** From 0 to 1. */
  redness?: number;
  /** Draws a left eye. The light source stays on the same side. */
  isLeftEye?: boolean;
  /** A child has a relatively larger iris, darker skin in these pictures, and no lower lid fold. */
  isChild?: boolean;
  pupilRadius?: number;
  /** Drawn inside the pupil. */
  pupil?: Shapes;
  /** Drawn on the ocular surface, under the lids. */
  surface?: Shapes;
  /** Drawn on the lids, under the lashes. */
  lidDetail?: Shapes;
}

/** Each knot is x and the fraction of the lid's greatest distance from the line between the canthi. */
const UPPER_PROFILE = parsePoints(
  '-138,0 -112,0.4 -64,0.84 -2,1 56,0.9 100,0.55 128,0.2 141,0.07 144,0',
);
const LOWER_PROFILE = parsePoints(
  '-138,0 -112,0.4 -66,0.85 -8,1 52,0.84 98,0.44 124,0.24 140,0.11 144,0',
);

const SURFACE_VESSELS = formatVessels(
  growVessels(
    [
      createTrunk('-140,4 -116,-2 -94,2 -70,-6', 1.2),
      createTrunk('-128,26 -106,20 -88,26 -66,22', 1.1),
      createTrunk('-112,-40 -94,-30 -80,-32 -62,-24', 1),
      createTrunk('-86,62 -72,52 -58,52 -44,46', 1),
      createTrunk('126,12 106,4 88,8 68,0', 1.2),
      createTrunk('112,38 96,28 80,30 62,24', 1.1),
      createTrunk('100,-36 86,-26 74,-28 60,-22', 1),
      createTrunk('70,62 58,52 48,54 36,52', 1),
    ],
    { seed: 8, branchLength: 30 },
  ),
);

function sampleLidCurve(profile: Polyline, centralY: number): Vector[] {
  return sampleSpline(
    profile.map(([x, ratio]) => [x, 10 + 0.055 * x + ratio * (centralY - 10)]),
  );
}

export function sampleUpperLid(height = 43): Vector[] {
  return sampleLidCurve(UPPER_PROFILE, -height);
}

export function sampleLowerLid(depth = 55): Vector[] {
  return sampleLidCurve(LOWER_PROFILE, depth);
}

function drawGlobe(options: FrontEyeOptions, upperLid: Polyline): Shapes {
  const {
    gaze = ORIGIN,
    redness = 0,
    pupilRadius = 19,
    pupil = false,
    isChild,
    isLeftEye,
    surface = false,
  } = options;
  const irisScale = isChild ? 1.12 : 1;

  const area = formatRectangle(-150, -100, 300, 200);
  return [
    fillPath(
      area,
      createRadialGradient(
        [-6, 10],
        142,
        [0.35, SCLERA.light],
        [0.66, SCLERA.base],
        [0.88, SCLERA.shade],
        [1, MUCOSA.base],
      ),
    ),
    redness > 0 &&
      fillPath(
        area,
        createRadialGradient(
          ORIGIN,
          140,
          [0.3, MUCOSA.base, 0.3],
          [1, MUCOSA.shade, 0.9],
        ),
        redness,
      ),
    fillPath(SURFACE_VESSELS, BLOOD.base, 0.2 + 0.7 * redness),
    transformShapes(
      { offset: gaze, scale: [irisScale - Math.abs(gaze[0]) / 420, irisScale] },
      drawIris(isChild ? BROWN_IRIS : BLUE_IRIS, pupilRadius),
      pupil !== false && clipShapes(formatEllipse(ORIGIN, pupilRadius), pupil),
    ),
    fillPath('M116 -14Q104 14 113 44L150 30V0Z', MUCOSA.base, 0.45),
    fillPath(
      'M123 -2Q113 15 121 34L150 26V6Z',
      createRadialGradient(
        [127, 16],
        18,
        MUCOSA.light,
        MUCOSA.base,
        MUCOSA.shade,
      ),
    ),
    drawGlow([125, 14], [4, 3], WHITE, 0.8),
    sampleRange(34, 5, isChild ? 4 : 10, width =>
      strokePath(
        formatPolyline(upperLid),
        SKIN.deep,
        width,
        isChild ? 0.12 : 0.05,
      ),
    ),
    // The reflex moves about half as far as the iris, so it is off-centre in a squinting eye.
    pupil === false &&
      drawCornealReflex([
        0.45 * gaze[0] + (isLeftEye ? 6 : -6),
        0.45 * gaze[1] - 7,
      ]),
    surface,
  ];
}

export function drawFrontEye(options: FrontEyeOptions = {}): Shapes {
  const {
    upperLidHeight = 43,
    lowerLidDepth = 55,
    lowerLid = 'normal',
    creaseHeight = 76,
    browLift = 0,
    lidDetail = false,
    isChild,
    isLeftEye,
  } = options;
  const skin = isChild ? CHILD_SKIN : SKIN;
  const upperMargin = sampleUpperLid(upperLidHeight);
  const lowerMargin = sampleLowerLid(lowerLidDepth);
  const lashLineDepth =
    lowerLidDepth + { normal: 7, inverted: 0, everted: 28 }[lowerLid];
  const lowerLashLine = sampleLowerLid(lashLineDepth);
  const sampleFold = (points: Polyline, dy: number): Vector[] =>
    points.map(([x, y]) => [1.1 * x - 4, y + dy]);
  const crease = sampleFold(sampleUpperLid(creaseHeight - 14), -14);
  return transformShapes(
    { scale: [isLeftEye ? -1 : 1, 1] },
    drawGlow([6, -22], [215, 135], skin.shade, isChild ? 0.3 : 0.6),
    drawGlow([140, -38], [62, 84], skin.shade, isChild ? 0.35 : 0.65),
    drawGlow([-52, -116], [125, 30], skin.light, 0.7, { rotationDeg: -6 }),
    drawGlow([-20, 150], [160, 56], skin.light, 0.6),
    drawGlow(
      [-4, -(upperLidHeight + creaseHeight) / 2 - 2],
      [96, (creaseHeight - upperLidHeight) / 2 + 8],
      skin.light,
      0.8,
    ),
    drawSoftLine(crease, 24, skin.deep, 0.36),
    fillPath(formatSpindle(crease, 2.6), skin.deep, 0.7),
    drawSoftLine(sampleFold(lowerLashLine, 13), 20, skin.light, 0.6),
    !isChild &&
      drawSoftLine(
        sampleFold(lowerLashLine, 30).slice(4, -2),
        15,
        skin.deep,
        lowerLid === 'inverted' ? 0.42 : 0.12,
      ),
    transformShapes({ offset: [0, -browLift] }, drawBrow()),
    lidDetail,
    lowerLid === 'everted'
      ? [
          fillPath(formatBand(lowerMargin, lowerLashLine), MUCOSA.light),
          fillPath(
            formatBand(lowerMargin, sampleLowerLid(lashLineDepth - 6)),
            createLinearGradient(
              [0, 40],
              [0, lashLineDepth],
              MUCOSA.deep,
              BLOOD.light,
              MUCOSA.shade,
            ),
          ),
          drawSoftLine(
            sampleLowerLid(lashLineDepth - 16).slice(9, 27),
            7,
            WHITE,
            0.5,
          ),
        ]
      : fillPath(formatBand(lowerMargin, lowerLashLine), MUCOSA.light),
    clipShapes(
      formatBand(upperMargin, lowerMargin),
      drawGlobe(options, upperMargin),
    ),
    strokePath(formatPolyline(lowerMargin), MUCOSA.shade, 1.5, 0.9),
    fillPath(
      formatSpindle(sampleLowerLid(lowerLidDepth - 2).slice(8, 32), 1.6),
      WHITE,
      0.75,
    ),
    fillPath(formatSpindle(lowerLashLine, 2), skin.deep, 0.5),
    lowerLid === 'inverted'
      ? fillPath(formatLashes(lowerLashLine, 34, 25, 1.7, -1), HAIR.deep, 0.9)
      : fillPath(formatLashes(lowerLashLine, 34, 16, 1.3, 1), HAIR.base, 0.8),
    strokePath(formatPolyline(upperMargin), skin.deep, 1.6),
    fillPath(
      formatRibbon(
        upperMargin.slice(0, -9),
        ratio => 4.6 * Math.abs(Math.sin(Math.PI * ratio ** 0.6)) ** 0.7,
      ),
      HAIR.deep,
    ),
    fillPath(formatLashes(upperMargin, 62, 29, 2, -1), HAIR.deep, 0.92),
  );
}

/** The skin around one eye, with the side of the nose, large enough to fill a picture. */
export function drawPeriocularSkin(): Shapes {
  return [
    fillPath(formatRectangle(-400, -400, 900, 900), SKIN.base),
    drawGlow([0, -250], [260, 80], SKIN.light, 0.7),
    drawGlow([-270, 0], [110, 300], SKIN.shade, 0.6),
    drawGlow([262, 40], [70, 240], SKIN.light, 0.9),
    drawGlow([186, 110], [40, 140], SKIN.shade, 0.45, { rotationDeg: 8 }),
    drawGlow([-70, 220], [170, 90], MUCOSA.base, 0.35),
  ];
}
