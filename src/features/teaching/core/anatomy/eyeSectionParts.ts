import {
  calculateGaussian,
  offsetPolyline,
  parseSpline,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  BLUE_IRIS,
  CHOROID,
  CORNEA,
  MUSCLE,
  NERVE,
  SCLERA,
  VEIN,
  WHITE,
} from '../drawing/palette';
import {
  formatBand,
  formatPolyline,
  formatSpindle,
  repeatPath,
} from '../drawing/paths';
import {
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';

/** Draws `shapes`, which belong to the upper half, and their mirror image in the lower half. */
export function drawBothHalves(...shapes: Shapes[]): Shapes {
  return [shapes, transformShapes({ scale: [1, -1] }, shapes)];
}

export function drawOpticNerve(): Shapes {
  const axis = parseSpline('106,0 130,0 155,2 182,7');
  const getParallel = (distance: number): Vector[] =>
    offsetPolyline(
      axis,
      ratio => distance * (0.78 + 0.22 * Math.min(1, 4 * ratio)),
    );
  return [
    outlinePath(
      'M115 -34C120 -21 128 -19 140 -18.5C156 -18 170 -15 185 -11.5Q188 7 178 25C164 21 150 19 138 19C128 19 120 22 115 34',
      createLinearGradient([122, 0], [185, 0], SCLERA.base, SCLERA.shade),
      SCLERA.deep,
    ),

    outlinePath(
      formatBand(getParallel(-13), getParallel(13)),
      createLinearGradient(
        [150, -13],
        [147, 15],
        NERVE.shade,
        NERVE.light,
        NERVE.base,
        NERVE.shade,
      ),
      NERVE.deep,
      0.5,
    ),
    fillPath(
      'M98.5 -22Q99 -11 100 -7Q106 0 100 7Q99 11 98.5 22L104 21Q106 11 112 10V-10Q106 -11 104 -21Z',
      NERVE.base,
    ),
    strokePath(
      repeatPath(-10, 10, 7, distance => formatPolyline(getParallel(distance))),
      NERVE.deep,
      0.4,
      0.45,
    ),
    strokePath(
      'M99 -7Q103 -1.5 112 -1.5C140 -1.5 160 1 182 5.5',
      BLOOD.base,
      1.7,
    ),
    strokePath('M99 7Q103 1.5 112 1.5C140 1.5 160 4 181.5 8.5', VEIN.base, 1.7),
  ];
}

export function drawIrisAndCiliaryBody(pupilRadius: number): Shapes {
  const irisScale = (58 - pupilRadius) / 37;
  return drawBothHalves(
    outlinePath(
      'M-96 -58C-88 -73 -76 -86 -59 -95.5L-54 -86C-64 -81 -69 -75 -71 -68Q-68 -62 -73 -62Q-71 -55 -77 -57Q-77 -51 -82 -54.5Q-85 -50 -88 -55Q-92 -52 -96 -58Z',
      createLinearGradient(
        [-88, -78],
        [-72, -58],
        MUSCLE.shade,
        MUSCLE.base,
        MUSCLE.light,
      ),
      CHOROID.shade,
      0.7,
    ),
    strokePath(
      'M-93 -60Q-82 -76 -64 -89M-89 -60Q-81 -72 -69 -81M-85 -60Q-80 -67 -74 -72',
      MUSCLE.deep,
      0.5,
      0.55,
    ),
    transformShapes(
      { offset: [0, 58 * (irisScale - 1)], scale: [1, irisScale] },
      outlinePath(
        'M-96.5 -58C-99 -48 -100 -42 -102.5 -34C-104.5 -29 -104 -24 -101.5 -21Q-98.5 -20 -97.5 -24C-95 -34 -92 -44 -91 -55Z',
        createLinearGradient(
          [-103, -40],
          [-93, -37],
          BLUE_IRIS.light,
          BLUE_IRIS.base,
          BLUE_IRIS.shade,
        ),
        BLUE_IRIS.deep,
        0.6,
      ),
      strokePath('M-98 -23C-95 -34 -92 -44 -91.3 -54', BLUE_IRIS.deep, 1.4),
    ),
  );
}

export function drawCornea(front: Polyline, coneHeight: number): Shapes {
  const back = front.map(([x, y]): Vector => [
    x + 7 + (y / 60) ** 2 - 0.24 * coneHeight * calculateGaussian(y - 12, 22),
    y * (0.935 + 0.05 * calculateGaussian(y, 40)),
  ]);
  return [
    outlinePath(
      formatBand(front, back),
      createLinearGradient(
        [0, -60],
        [0, 60],
        [0, SCLERA.base],
        [0.1, CORNEA.shade],
        [0.36, CORNEA.light],
        [0.7, CORNEA.base],
        [0.9, CORNEA.shade],
        [1, SCLERA.base],
      ),
      CORNEA.deep,
    ),
    fillPath(
      formatSpindle(
        offsetPolyline(front.slice(4, 19), () => -2.4),
        2,
      ),
      WHITE,
    ),
  ];
}
