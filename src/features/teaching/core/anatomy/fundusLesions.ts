import { createRandom } from '../../../../core/random';
import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  getPolarPoint,
  ORIGIN,
  parseSpline,
  pickInRange,
  sampleArc,
  sampleRange,
  sampleSpline,
  scatterPoints,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  FUNDUS,
  LIGHT,
  MUCOSA,
  NERVE,
  PAPER,
  RETINA,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import {
  formatBlob,
  formatPolygon,
  formatPolyline,
  formatSpindle,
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
} from '../drawing/shapes';
import { DISC_CENTER, FOVEA } from './fundus';

const RIDGE_RADIUS = 158;

/** Soft-edged spots. `seed` fixes their positions and outlines. */
export function drawSpots(
  seed: number,
  centers: readonly Vector[],
  maxRadius: number,
  color: string,
): Shapes {
  const random = createRandom(seed);
  const path = mergePaths(centers, center =>
    formatBlob(random, center, maxRadius * pickInRange(random, 0.35, 1)),
  );
  return [
    strokePath(path, color, Math.min(3, 0.7 * maxRadius), 0.3),
    fillPath(path, color, 0.85),
  ];
}

export function drawScatteredSpots(
  seed: number,
  count: number,
  center: Vector,
  radius: number,
  maxRadius: number,
  color: string,
): Shapes {
  return drawSpots(
    seed,
    scatterPoints(createRandom(seed), count, center, radius),
    maxRadius,
    color,
  );
}

export function drawDrusen(): Shapes {
  return [
    drawScatteredSpots(3, 46, FOVEA, 46, 3.2, NERVE.base),
    drawSpots(
      1,
      [
        [-38, -18],
        [-2, 24],
        [4, -14],
      ],
      5,
      NERVE.base,
    ),
  ];
}

/** A ring of hard exudates. */
export function drawExudates(center: Vector, radius: number): Shapes {
  const random = createRandom(radius);
  const centers = sampleRange(20, 320, 2 * radius, angleDeg =>
    getPolarPoint(radius * pickInRange(random, 0.8, 1.2), angleDeg, center),
  );
  return drawSpots(2, centers, 1.7, LIGHT.light);
}

/** A fan of looping new vessels. */
export function drawNewVessels(
  center: Vector,
  radius: number,
  fromDeg = 0,
  toDeg = 340,
): Shapes {
  const random = createRandom(radius);
  const loops = repeatPath(
    fromDeg,
    toDeg,
    Math.round((toDeg - fromDeg) / 22),
    angleDeg => {
      const length = radius * pickInRange(random, 0.4, 1.15);
      const knots = [
        [0.1, 0],
        [0.45, -14],
        [0.75, -3],
        [1, -10],
        [1.05, 8],
        [0.7, 16],
        [0.4, 6],
      ] as const;
      return formatPolyline(
        sampleSpline(
          knots.map(([ratio, turnDeg]) =>
            getPolarPoint(
              ratio * length * pickInRange(random, 0.75, 1.2),
              angleDeg + turnDeg + pickInRange(random, -17, 17),
              center,
            ),
          ),
          5,
        ),
      );
    },
  );
  return strokePath(loops, BLOOD.base, 0.6);
}

export function drawMacularBleed(): Shapes {
  return [
    drawGlow(FOVEA, [54, 46], RETINA.light, 0.6, { coreRatio: 0.4 }),
    drawGlow([-8, 20], [36, 20], BLOOD.shade, 0.95, {
      rotationDeg: -24,
      coreRatio: 0.5,
    }),
    drawSpots(
      4,
      [
        [-4, 18],
        [-20, 24],
        [10, 2],
        [-38, 20],
        [-10, 30],
        [6, 18],
      ],
      9,
      BLOOD.shade,
    ),
    drawGlow([-22, -2], [24, 19], PAPER.shade, 0.8, { coreRatio: 0.3 }),
    drawNewVessels([-22, -2], 17),
    drawExudates(FOVEA, 48),
  ];
}

/** The retina beyond the vessels' reach, which is widest on the temporal side. */
export function drawAvascularRetina(hasRidge: boolean): Shapes {
  const border = sampleArc(RIDGE_RADIUS, 100, 260, DISC_CENTER).map(
    ([x, y]): Vector => [x + 1.5 * Math.sin(y / 9), y],
  );
  return [
    fillPath(
      formatPolygon([...border, [-170, -170], [-170, 170]]),
      createRadialGradient(
        DISC_CENTER,
        230,
        [0.68, RETINA.base],
        [1, RETINA.shade],
      ),
    ),
    hasRidge
      ? [
          strokePath(formatPolyline(border), FUNDUS.deep, 12, 0.2),
          strokePath(formatPolyline(border), MUCOSA.light, 7),
          strokePath(formatPolyline(border), WHITE, 2.4, 0.8),
          sampleRange(144, 216, 7, (angleDeg, index) =>
            drawNewVessels(
              getPolarPoint(RIDGE_RADIUS - 14, angleDeg, DISC_CENTER),
              14 + (index % 3),
              angleDeg - 90,
              angleDeg + 90,
            ),
          ),
          drawSpots(
            7,
            [156, 171, 192, 206].map(angleDeg =>
              getPolarPoint(RIDGE_RADIUS - 6, angleDeg, DISC_CENTER),
            ),
            4,
            BLOOD.shade,
          ),
        ]
      : [16, 11, 6].map(width =>
          strokePath(formatPolyline(border), RETINA.base, width, 0.35),
        ),
  ];
}

/** A horseshoe tear. Its apex points along positive x, which must face the posterior pole. */
export function drawHorseshoeTear(offset: Vector, rotationDeg: number): Shapes {
  return transformShapes(
    { offset, rotationDeg },
    outlinePath(
      'M-11 -11C8 -15 16 -6 16 0C16 6 8 15 -11 11C0 8 5 4 5 0C5 -4 0 -8 -11 -11Z',
      BLOOD.shade,
      RETINA.light,
      1.2,
    ),
    drawGlow(ORIGIN, [8, 6], SCLERA.base, 0.7),
  );
}

/** A superotemporal detachment: pale, raised and folded. */
export function drawDetachedRetina(): Shapes {
  const edge = parseSpline(
    '-160,30 -120,22 -86,0 -58,-28 -20,-44 14,-72 32,-112 36,-160',
  );
  const folds = [
    '-140,-10 -110,-16 -84,-34 -66,-56',
    '-60,-44 -40,-66 -34,-96 -40,-126',
    '-14,-62 0,-90 2,-130',
    '-140,-44 -116,-46 -100,-58',
  ].map(knots => parseSpline(knots));
  return [
    drawSoftLine(edge, 26, FUNDUS.deep, 0.7),
    fillPath(
      formatPolygon([...edge, [-160, -160]]),
      createRadialGradient(
        [-80, -80],
        125,
        [0, SCLERA.base, 0.8],
        [0.7, PAPER.shade, 0.72],
        [1, RETINA.light, 0.55],
      ),
    ),
    transformShapes(
      { offset: [3, 3] },
      fillPath(
        mergePaths(folds, points => formatSpindle(points, 7)),
        FUNDUS.deep,
        0.16,
      ),
    ),
    fillPath(
      mergePaths(folds, points => formatSpindle(points, 4)),
      WHITE,
      0.55,
    ),
  ];
}
