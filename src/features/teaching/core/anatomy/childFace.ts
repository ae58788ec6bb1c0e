import { drawGlow, drawSoftLine } from '../drawing/effects';
import { parseSpline, type Vector } from '../drawing/geometry';
import {
  CHILD_SKIN,
  CORNEA,
  HAIR,
  MUCOSA,
  TEAL,
  WHITE,
} from '../drawing/palette';
import { formatSpindle, mergePaths } from '../drawing/paths';
import {
  clipShapes,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { drawFrontEye, type FrontEyeOptions } from './frontEye';

/** The origin is midway between the eyes. The child's right eye is on the left. */
const RIGHT_EYE_CENTER: Vector = [-56, 0];
const LEFT_EYE_CENTER: Vector = [56, 0];
const EYE_SCALE = 0.245;

const FACE_PATH =
  'M0 -150C74 -150 120 -100 119 -24C119 10 118 40 110 66C96 110 48 140 0 140C-48 140 -96 110 -110 66C-118 40 -119 10 -119 -24C-120 -100 -74 -150 0 -150Z';

function drawBothSides(...shapes: Shapes[]): Shapes {
  return [shapes, transformShapes({ scale: [-1, 1] }, shapes)];
}

function drawNoseAndMouth(): Shapes {
  return [
    drawBothSides(
      drawGlow([17, 28], [11, 36], CHILD_SKIN.shade, 0.26, {
        rotationDeg: -10,
      }),

      fillPath(
        formatSpindle(parseSpline('18,42 24,51 23,59 16,62'), 2.4),
        CHILD_SKIN.deep,
        0.4,
      ),
      drawGlow([11, 60], [7.5, 3.6], CHILD_SKIN.deep, 0.95, {
        rotationDeg: -12,
        coreRatio: 0.3,
      }),
      drawGlow([38, 91], [7, 9], CHILD_SKIN.shade, 0.6),
    ),
    drawGlow([0, 64], [24, 8], CHILD_SKIN.shade, 0.75),
    drawGlow([0, 22], [9, 32], CHILD_SKIN.light, 0.7),
    drawGlow([-1, 48], [13, 10], CHILD_SKIN.light, 0.95),
    drawGlow([0, 118], [26, 8], CHILD_SKIN.shade, 0.7),
    drawGlow([0, 134], [26, 13], CHILD_SKIN.light, 0.55),
    fillPath(
      'M-35 91Q-18 90 -8 86Q-3 85 0 87.5Q3 85 8 86Q18 90 35 91Q18 101 0 100Q-18 101 -35 91Z',
      MUCOSA.deep,
      0.45,
    ),
    fillPath(
      'M-35 91Q-16 99 0 98Q16 99 35 91Q22 113 0 112Q-22 113 -35 91Z',
      createLinearGradient(
        [0, 96],
        [0, 113],
        MUCOSA.shade,
        MUCOSA.base,
        MUCOSA.shade,
      ),
      0.7,
    ),
    fillPath(
      formatSpindle(parseSpline('-38,89 -20,96 0,98.5 20,96 38,89'), 2.4),
      CHILD_SKIN.deep,
      0.9,
    ),
    drawGlow([-3, 104], [12, 3], WHITE, 0.4),
  ];
}

function drawFringe(): Shapes {
  const strands = [
    '40,-150 0,-112 -52,-84 -104,-58',
    '30,-162 -24,-136 -78,-104 -118,-50',
    '48,-140 26,-104 -6,-80 -40,-68',
    '10,-170 -50,-154 -100,-116 -126,-60',
    '54,-140 74,-108 98,-78 116,-44',
    '60,-152 94,-128 118,-92 126,-48',
    '44,-146 14,-110 -26,-84 -70,-68',
    '50,-134 44,-104 28,-82 10,-70',
  ].map(knots => parseSpline(knots));
  return [
    fillPath(
      'M-117 6C-142 -40 -140 -178 -8 -182C128 -190 144 -50 117 6C114 -22 108 -44 94 -62C78 -72 64 -88 55 -106C48 -86 34 -70 10 -61L20 -76C2 -64 -22 -58 -48 -58L-34 -68C-54 -60 -78 -55 -98 -52C-110 -36 -114 -16 -117 6Z',
      createRadialGradient(
        [-16, -128],
        170,
        HAIR.light,
        HAIR.base,
        HAIR.shade,
        HAIR.deep,
      ),
    ),
    fillPath(
      mergePaths(strands, points => formatSpindle(points, 3)),
      HAIR.deep,
      0.5,
    ),
    transformShapes(
      { offset: [-3, -6] },
      fillPath(
        mergePaths(strands, points => formatSpindle(points, 2.2)),
        CHILD_SKIN.shade,
        0.3,
      ),
    ),
  ];
}

export function drawChildFace(
  rightEye: FrontEyeOptions = {},
  leftEye: FrontEyeOptions = {},
): Shapes {
  const drawEye = (center: Vector, options: FrontEyeOptions): Shapes =>
    transformShapes(
      { offset: center, scale: EYE_SCALE },
      drawFrontEye({
        isChild: true,
        pupilRadius: 23,
        upperLidHeight: 54,
        lowerLidDepth: 60,
        creaseHeight: 84,
        ...options,
      }),
    );
  return [
    fillPath(
      'M-48 110H48V190H-48Z',
      createLinearGradient(
        [0, 130],
        [0, 190],
        CHILD_SKIN.deep,
        CHILD_SKIN.shade,
        CHILD_SKIN.base,
      ),
    ),
    fillPath(
      'M-170 240Q-160 176 -50 160Q0 204 50 160Q160 176 170 240Z',
      createLinearGradient([0, 160], [0, 230], TEAL.base, TEAL.shade),
    ),
    drawBothSides(
      fillPath(
        'M112 -6C128 -26 142 -8 137 16C134 36 124 56 108 54Z',
        createLinearGradient(
          [112, 0],
          [140, 0],
          CHILD_SKIN.shade,
          CHILD_SKIN.base,
        ),
      ),
      strokePath(
        'M120 2C129 -10 134 2 130 16Q128 30 119 38',
        CHILD_SKIN.deep,
        2.2,
        0.35,
      ),
    ),
    fillPath(
      FACE_PATH,
      createRadialGradient(
        [-6, 4],
        165,
        [0, CHILD_SKIN.light],
        [0.55, CHILD_SKIN.base],
        [1, CHILD_SKIN.shade],
      ),
    ),
    clipShapes(
      FACE_PATH,
      drawSoftLine(
        parseSpline('-130,10 -100,-50 -20,-66 56,-92 100,-56 130,10'),
        30,
        CHILD_SKIN.deep,
        0.35,
      ),
    ),
    transformShapes({ scale: [0.92, 0.9] }, drawNoseAndMouth()),
    drawEye(RIGHT_EYE_CENTER, rightEye),
    drawEye(LEFT_EYE_CENTER, { ...leftEye, isLeftEye: true }),
    drawBothSides(drawGlow([66, 52], [40, 32], MUCOSA.shade, 0.24)),
    drawFringe(),
  ];
}

export function drawChildGlasses(): Shapes {
  const rim =
    'M14 -8C14 -28 30 -31 58 -31C88 -31 102 -26 102 -6C102 22 86 36 58 36C30 36 14 20 14 -8Z';
  const frame = `${rim}M0 -11Q8 -11 14 -6M102 -12L121 -15`;
  return drawBothSides(
    transformShapes(
      { offset: [0, 4] },
      strokePath(frame, CHILD_SKIN.deep, 5.5, 0.22),
    ),
    fillPath(rim, CORNEA.light, 0.13),
    fillPath('M84 -28L94 -24L66 34L56 34Z', WHITE, 0.14),
    strokePath(frame, TEAL.shade, 5.4),
    transformShapes(
      { offset: [0, -1] },
      strokePath(frame, TEAL.light, 1.2, 0.6),
    ),
  );
}

/** An adhesive patch over the child's right eye. */
export function drawEyePatch(): Shapes {
  const outline =
    'M-12 0C-12 -24 -40 -36 -66 -36C-94 -36 -110 -20 -110 0C-110 22 -92 36 -66 36C-40 36 -12 24 -12 0Z';
  const star =
    'M0 -10L2.9 -3.6L9.5 -3.1L4.4 1.5L5.9 8.1L0 4.6L-5.9 8.1L-4.4 1.5L-9.5 -3.1L-2.9 -3.6Z';
  const stars: readonly (readonly [Vector, number])[] = [
    [[-64, 0], 1.3],
    [[-88, -8], 0.6],
    [[-40, -6], 0.6],
    [[-82, 16], 0.5],
    [[-47, 15], 0.45],
    [[-70, -21], 0.45],
  ];
  return [
    transformShapes(
      { offset: [1, 2.5] },
      fillPath(outline, CHILD_SKIN.deep, 0.3),
    ),
    outlinePath(
      outline,
      createRadialGradient([-68, -8], 58, TEAL.light, TEAL.base),
      TEAL.shade,
    ),
    transformShapes(
      { offset: [-10, 0], scale: 0.84 },
      { ...strokePath(outline, WHITE, 1.2, 0.8), dashLength: 3 },
    ),
    stars.map(([offset, scale]) =>
      transformShapes({ offset, scale }, fillPath(star, WHITE)),
    ),
  ];
}
