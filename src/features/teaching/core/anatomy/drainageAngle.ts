import { createRandom } from '../../../../core/random';
import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  getPointAtRatio,
  offsetPolyline,
  ORIGIN,
  parseSpline,
  pickInRange,
  translatePoints,
  type Polyline,
} from '../drawing/geometry';
import {
  AQUEOUS,
  BLUE_IRIS,
  BROWN_IRIS,
  CHOROID,
  CORNEA,
  FUNDUS,
  LENS,
  MUCOSA,
  MUSCLE,
  RETINA,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import {
  formatBand,
  formatEllipse,
  formatPolygon,
  formatPolyline,
  formatRibbon,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';

/* One side of the front of the eye, cornea uppermost, in picture coordinates. The optical axis is the right edge. */
export type AngleState = 'open' | 'obstructed' | 'closed';

const OUTER_WALL = parseSpline(
  '-14,216 22,164 60,122 96,94 166,52 256,26 340,17 414,17',
);
const INNER_WALL = parseSpline(
  '-14,306 40,226 82,180 114,148 182,96 265,64 340,53 414,52',
);
const OPEN_IRIS = parseSpline(
  '104,184 130,180 170,176 220,173 265,171 298,172 320,175',
);
const BOWED_IRIS = parseSpline(
  '104,184 118,158 146,133 194,125 250,145 292,173 320,188',
);

function drawIrisSection(axis: Polyline): Shapes {
  const getWidth = (ratio: number): number =>
    (12 + 9 * Math.sin(Math.PI * ratio ** 1.6)) *
    Math.min(1, 5 * Math.sqrt(1 - ratio));
  const sampleSurface = (fraction: number): Polyline =>
    offsetPolyline(axis, ratio => fraction * getWidth(ratio));
  return [
    outlinePath(formatRibbon(axis, getWidth), BLUE_IRIS.base, BLUE_IRIS.deep),
    drawSoftLine(sampleSurface(-0.2), 10, BLUE_IRIS.light, 0.9),
    strokePath(
      repeatPath(-0.25, 0.2, 3, fraction =>
        formatPolyline(sampleSurface(fraction).slice(2, -3)),
      ),
      BLUE_IRIS.shade,
      0.6,
      0.6,
    ),
    strokePath(formatPolyline(sampleSurface(0.44)), BLUE_IRIS.deep, 3),
  ];
}

function drawCiliaryBody(): Shapes {
  const outline = parseSpline(
    '98,164 110,180 114,196 134,198 146,207 132,214 148,222 146,232 128,231 138,244 128,251 112,244 114,259 100,261 88,256 66,274 36,300 8,334',
  );
  return [
    outlinePath(
      formatPolygon([...outline, [-14, 334], [-14, 290], [60, 190]]),
      createLinearGradient(
        [50, 205],
        [118, 258],
        MUSCLE.shade,
        MUSCLE.base,
        MUSCLE.light,
      ),
      CHOROID.shade,
      1.6,
    ),
    strokePath(
      repeatPath(
        0,
        1,
        6,
        ratio =>
          `M96 170Q${60 + 52 * ratio} ${212 + 10 * ratio} ${6 + 44 * ratio} ${292 - 18 * ratio}`,
      ),
      MUSCLE.deep,
      0.8,
      0.45,
    ),
  ];
}

/** The trabecular meshwork, Schlemm's canal and a collector channel. */
function drawDrain(state: AngleState): Shapes {
  const random = createRandom(4);
  const pores = repeatPath(-19, 17, 9, x =>
    repeatPath(-3.5, 4, 3, y =>
      Math.abs(y) < (24 - x) / 5
        ? formatEllipse([x + pickInRange(random, -1, 1), y], 1.7, 1.2)
        : '',
    ),
  );
  const channel = 'M102 140C90 132 78 138 66 136S44 148 26 174';
  const channelColor = state === 'open' ? AQUEOUS.shade : SCLERA.shade;
  return [
    strokePath(channel, AQUEOUS.deep, 5.4, 0.55),
    strokePath(channel, channelColor, 4),
    transformShapes(
      { offset: [111, 150], rotationDeg: -43 },
      outlinePath(formatEllipse([0, -13], 17, 5.5), channelColor, AQUEOUS.deep),
      outlinePath(
        'M-24 -6Q0 -9 30 -1Q4 7 -22 9Q-26 2 -24 -6Z',
        state === 'obstructed' ? RETINA.deep : RETINA.base,
        RETINA.deep,
      ),
      fillPath(pores, state === 'obstructed' ? BROWN_IRIS.deep : AQUEOUS.light),
    ),
  ];
}

export function drawDrainageAngle(state: AngleState): Shapes {
  const lensOutline = (scale: number): string =>
    formatEllipse(ORIGIN, 214 * scale, 68 * scale ** 1.3);
  const wallGradient = (
    opaqueColor: string,
    clearColor: string,
  ): ReturnType<typeof createLinearGradient> =>
    createLinearGradient([104, 136], [160, 92], opaqueColor, clearColor);
  return [
    fillPath(
      formatPolygon([...INNER_WALL, [414, 330], [-14, 330]]),
      createLinearGradient(
        [0, 60],
        [0, 320],
        AQUEOUS.light,
        [0.7, AQUEOUS.base],
        [1, RETINA.light],
      ),
    ),
    drawGlow([110, 340], [170, 80], FUNDUS.light, 0.7),
    state === 'closed' &&
      drawGlow([196, 180], [105, 56], AQUEOUS.shade, 0.95, { coreRatio: 0.3 }),
    state === 'obstructed' &&
      drawGlow([250, 124], [170, 62], AQUEOUS.shade, 0.8, { rotationDeg: -10 }),
    strokePath(
      mergePaths(
        [
          '142,209 216,232',
          '146,226 202,240',
          '146,228 190,254',
          '134,246 188,262',
          '134,246 198,280',
          '112,256 212,290',
        ],
        knots => formatPolyline(parseSpline(knots, 1)),
      ),
      LENS.deep,
      0.9,
    ),
    transformShapes(
      { offset: [400, 260] },
      outlinePath(
        lensOutline(1),
        createRadialGradient([0, 0], 214, LENS.light, LENS.base, LENS.shade),
        LENS.deep,
        1.4,
      ),
      strokePath(repeatPath(0.4, 0.88, 4, lensOutline), LENS.deep, 0.6, 0.4),
    ),
    drawIrisSection(state === 'closed' ? BOWED_IRIS : OPEN_IRIS),
    drawCiliaryBody(),
    outlinePath(
      formatBand(OUTER_WALL, INNER_WALL),
      wallGradient(SCLERA.light, CORNEA.base),
      wallGradient(SCLERA.deep, CORNEA.deep),
      1.1,
    ),
    strokePath(
      repeatPath(0.2, 0.8, 5, ratio =>
        formatPolyline(
          OUTER_WALL.map((point, index) =>
            getPointAtRatio([point, INNER_WALL[index] ?? point], ratio),
          ),
        ),
      ),
      wallGradient(SCLERA.shade, CORNEA.shade),
      0.7,
      0.7,
    ),
    strokePath(
      formatPolyline(OUTER_WALL),
      wallGradient(MUCOSA.base, CORNEA.shade),
      3,
    ),
    drawSoftLine(translatePoints(OUTER_WALL.slice(22, 38), 3, 9), 9, WHITE, 1),
    drawDrain(state),
  ];
}
