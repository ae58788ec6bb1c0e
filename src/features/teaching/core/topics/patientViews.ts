import { createRandom } from '../../../../core/random';
import { drawStreetScene, type ScenePart } from '../anatomy/streetScene';
import { drawGlow, mixColors } from '../drawing/effects';
import {
  calculateGaussian,
  getPolarPoint,
  interpolate,
  measureDistance,
  parseSpline,
  pickInRange,
  type Vector,
} from '../drawing/geometry';
import {
  BRICK,
  CATARACT,
  FOLIAGE,
  LIGHT,
  ROAD,
  SKIN,
  SKY,
  TEAL,
  WHITE,
} from '../drawing/palette';
import {
  formatBlob,
  formatPolyline,
  formatTaper,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import { createRadialGradient, fillPath, strokePath } from '../drawing/shapes';
import {
  createBottomLabel,
  createTopLabel,
  PICTURE_PATH,
  type Picture,
  type TopicView,
} from '../picture';

const FIXATION: Vector = [200, 152];
const SUN_CENTER: Vector = [358, 32];

export function createSeverityView(
  draw: (severity: number) => Picture,
): TopicView {
  return { name: 'What you see', draw, hasSeverity: true };
}

export function drawNormalVision(): Picture {
  return {
    shapes: drawStreetScene(),
    labels: [
      createTopLabel('Central vision', [200, 120]),
      createBottomLabel('Side vision', [70, 250]),
    ],
  };
}

export function drawCataractVision(severity: number): Picture {
  const random = createRandom(1);
  const glareRadius = interpolate(60, 170, severity);
  const glareRays = repeatPath(0, 345, 24, angleDeg =>
    formatTaper(
      [
        SUN_CENTER,
        getPolarPoint(
          glareRadius * pickInRange(random, 0.5, 1),
          angleDeg,
          SUN_CENTER,
        ),
      ],
      6,
    ),
  );
  return {
    shapes: [
      drawStreetScene(() => ({ blurRadius: interpolate(0.9, 5, severity) })),
      fillPath(PICTURE_PATH, CATARACT.shade, interpolate(0.06, 0.3, severity)),
      fillPath(PICTURE_PATH, CATARACT.light, interpolate(0.12, 0.42, severity)),
      drawGlow(SUN_CENTER, glareRadius, LIGHT.light, 0.95),
      fillPath(glareRays, WHITE, 0.22),
      drawGlow(SUN_CENTER, 0.45 * glareRadius, WHITE, 1),
    ],
    labels: [
      createTopLabel('Misty detail', [186, 128]),
      createTopLabel('Glare', [346, 46]),
      createBottomLabel('Faded colours', [338, 248]),
    ],
  };
}

/** Each patch takes the colour of its surroundings, because the brain fills a scotoma in. */
const FIELD_DEFECTS: readonly {
  center: Vector;
  radii: Vector;
  color: string;
  onset: number;
}[] = [
  {
    center: [74, 96],
    radii: [84, 56],
    color: mixColors(SKY.base, BRICK.base, 0.3),
    onset: -0.3,
  },
  { center: [72, 238], radii: [74, 62], color: ROAD.base, onset: -0.15 },
  { center: [170, 44], radii: [110, 46], color: SKY.base, onset: 0 },
  {
    center: [318, 88],
    radii: [100, 62],
    color: mixColors(SKY.base, ROAD.light, 0.5),
    onset: 0.2,
  },
  { center: [340, 240], radii: [94, 60], color: ROAD.base, onset: 0.35 },
  {
    center: [60, 166],
    radii: [116, 62],
    color: mixColors(FOLIAGE.light, ROAD.base, 0.65),
    onset: 0.4,
  },
  {
    center: [344, 166],
    radii: [108, 56],
    color: mixColors(FOLIAGE.light, ROAD.light, 0.7),
    onset: 0.5,
  },
  {
    center: [200, 296],
    radii: [170, 72],
    color: mixColors(ROAD.base, TEAL.base, 0.45),
    onset: 0.55,
  },
];

/** Patients report blurred and missing patches, not a black tunnel. */
export function drawGlaucomaVision(severity: number): Picture {
  const getProgress = (onset: number): number =>
    Math.min(1, Math.max(0, (severity - onset) / 0.5));
  const opacities: Partial<Record<ScenePart, number>> = {
    child: 1 - getProgress(0),
    car: 1 - getProgress(0.45),
  };
  return {
    shapes: [
      drawStreetScene(part => ({
        blurRadius: part === 'friend' ? 0 : 5 * severity ** 1.5,
        opacity: opacities[part] ?? 1,
      })),
      FIELD_DEFECTS.map(({ center, radii, color, onset }) =>
        drawGlow(center, radii, color, 0.94 * getProgress(onset), {
          coreRatio: 0.3,
        }),
      ),
      fillPath(
        PICTURE_PATH,
        createRadialGradient(
          FIXATION,
          150,
          [0.3, ROAD.light, 0],
          [1, ROAD.light, 0.55],
        ),
        getProgress(0.5),
      ),
    ],
    labels: [
      createTopLabel('Misty patches', [74, 96]),
      createTopLabel('The centre often stays clear', [214, 128]),
      createBottomLabel('Things go missing', [72, 238]),
    ],
  };
}

export function drawMacularVision(severity: number): Picture {
  const amplitude = interpolate(1.6, 5, severity);
  const warpPoint = (point: Vector): Vector => {
    const [x, y] = point;
    const shift =
      amplitude *
      calculateGaussian(
        measureDistance(point, FIXATION),
        interpolate(60, 100, severity),
      );
    return [x + shift * Math.sin(y / 7), y + shift * Math.sin(x / 9)];
  };
  const radius = interpolate(26, 84, severity);
  const smudgeColor = mixColors(
    SKIN.shade,
    ROAD.base,
    interpolate(0.3, 0.85, severity),
  );
  const smudges: readonly Vector[] = [
    [0, 0],
    [-0.3, 0.2],
    [0.32, -0.16],
    [0.12, 0.34],
  ];
  return {
    shapes: [
      drawStreetScene(part => ({
        warpPoint,
        blurRadius: part === 'friend' ? 2.2 * severity : 0,
      })),
      smudges.map(([dx, dy], index) =>
        drawGlow(
          [FIXATION[0] + dx * radius, FIXATION[1] + dy * radius],
          (index === 0 ? 1 : 0.75) * radius,
          smudgeColor,
          interpolate(0.3, 0.95, severity ** 0.7),
          { coreRatio: 0.2 },
        ),
      ),
    ],
    labels: [
      createTopLabel('Lines look wavy', [143, 156]),
      createTopLabel('Blurred centre', [204, 146]),
      createBottomLabel('Side vision remains', [338, 248]),
    ],
  };
}

export function drawFloaterVision(): Picture {
  const random = createRandom(8);
  const threads = mergePaths(
    [
      '52,40 66,22 84,34 76,50 92,54 112,34',
      '232,62 244,78 262,66 258,52 248,60 272,92',
      '136,78 146,70 156,78 152,90 140,90 136,78',
      '300,24 308,48 324,54 330,44',
    ],
    knots => formatPolyline(parseSpline(knots)),
  );
  const spots: readonly Vector[] = [
    [218, 26],
    [226, 38],
    [30, 30],
    [276, 136],
    [186, 66],
  ];
  const floaters =
    threads + mergePaths(spots, center => formatBlob(random, center, 1.8));
  return {
    shapes: [
      drawStreetScene(),
      [6.5, 4.5, 2.8, 1.2].map(width =>
        strokePath(floaters, ROAD.deep, width, 0.13),
      ),
    ],
    labels: [
      createTopLabel('Threads', [84, 34]),
      createTopLabel('Rings', [152, 72]),
      createTopLabel('Specks', [226, 38]),
    ],
  };
}
