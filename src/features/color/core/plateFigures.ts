import { convertToRadians } from '../../../core/angles';
import { createIndexes, type Point } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';

export type FigureKind = 'digits' | 'shapes';

export const FIGURE_KIND_LABELS: Record<FigureKind, string> = {
  digits: 'Numbers',
  shapes: 'Shapes',
};

/** Coordinates are in plate radii from the centre, with y downwards. */
type Polyline = readonly (readonly [number, number])[];

export interface PlateFigure {
  /** The expected answer. */
  name: string;
  strokes: readonly Polyline[];
}

const STROKE_HALF_WIDTH = 0.105;
const DIGIT_OFFSET = 0.385;
const ARC_STEP_DEG = 24;

/** Angles increase clockwise from the positive x axis. */
function createArc(
  [centerX, centerY]: readonly [number, number],
  [radiusX, radiusY]: readonly [number, number],
  startDeg = 0,
  endDeg = 360,
): Polyline {
  const stepCount = Math.ceil(Math.abs(endDeg - startDeg) / ARC_STEP_DEG);
  return createIndexes(stepCount + 1).map(index => {
    const angleRad = convertToRadians(
      startDeg + ((endDeg - startDeg) * index) / stepCount,
    );
    return [
      centerX + radiusX * Math.cos(angleRad),
      centerY + radiusY * Math.sin(angleRad),
    ];
  });
}

/** Reads "x,y x,y …", as an SVG polyline does. */
function parsePoints(text: string): Polyline {
  return text.split(' ').map(pair => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

const SIX_STROKES = [
  createArc([0, 0.22], [0.225, 0.26]),
  createArc([0.13, 0.16], [0.355, 0.64], 175, 272),
];

// 0, 1, 4 and 8 are left out, because they are easily misread at this resolution.
const DIGIT_STROKES: Record<string, readonly Polyline[]> = {
  2: [
    [
      ...createArc([0, -0.25], [0.215, 0.23], 190, 395),
      ...parsePoints('-0.21,0.47 0.22,0.47'),
    ],
  ],
  3: [
    createArc([-0.01, -0.255], [0.205, 0.225], 210, 450),
    createArc([-0.01, 0.225], [0.23, 0.255], 270, 510),
  ],
  5: [
    [
      ...parsePoints('0.19,-0.47 -0.16,-0.47'),
      ...createArc([-0.03, 0.19], [0.25, 0.29], 230, 500),
    ],
  ],
  6: SIX_STROKES,
  7: [parsePoints('-0.22,-0.47 0.22,-0.47 -0.08,0.48')],
  9: SIX_STROKES.map(stroke => stroke.map(([x, y]) => [-x, -y])),
};

function createNumberFigure(name: string): PlateFigure {
  const strokes = [...name].flatMap((digit, index) =>
    requireDefined(DIGIT_STROKES[digit], `strokes of digit ${digit}`).map(
      (stroke): Polyline =>
        stroke.map(([x, y]) => [
          x + (2 * index + 1 - name.length) * DIGIT_OFFSET,
          y,
        ]),
    ),
  );
  return { name, strokes };
}

const HEART_HALF: Polyline = [
  ...createArc([0.28, -0.2], [0.28, 0.29], 190, 400),
  [0, 0.56],
];

/** The first figure of each kind is on the demonstration plate. */
export const FIGURES: Record<FigureKind, readonly PlateFigure[]> = {
  digits: '25 26 27 29 32 35 37 52 53 57 62 67 73 75 76 79 92 97'
    .split(' ')
    .map(createNumberFigure),
  shapes: [
    { name: 'Circle', strokes: [createArc([0, 0], [0.53, 0.53])] },
    {
      name: 'Square',
      strokes: [
        parsePoints('-0.45,-0.45 0.45,-0.45 0.45,0.45 -0.45,0.45 -0.45,-0.45'),
      ],
    },
    {
      name: 'Triangle',
      strokes: [parsePoints('0,-0.62 0.57,0.37 -0.57,0.37 0,-0.62')],
    },
    {
      name: 'Cross',
      strokes: [parsePoints('0,-0.6 0,0.6'), parsePoints('-0.6,0 0.6,0')],
    },
    {
      name: 'Heart',
      strokes: [HEART_HALF, HEART_HALF.map(([x, y]) => [-x, y])],
    },
  ],
};

/** Returns a test for whether a point, in plate radii, lies on a round-ended stroke of `figure`. */
export function createFigureMask({
  strokes,
}: PlateFigure): (point: Point) => boolean {
  const segments = strokes.flatMap(stroke =>
    stroke.slice(1).map(([endX, endY], index) => {
      const [startX, startY] = requireDefined(stroke[index], 'segment start');
      return { startX, startY, deltaX: endX - startX, deltaY: endY - startY };
    }),
  );
  return ({ x, y }) =>
    segments.some(({ startX, startY, deltaX, deltaY }) => {
      const projection =
        ((x - startX) * deltaX + (y - startY) * deltaY) /
        (deltaX * deltaX + deltaY * deltaY);
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const offsetX = x - startX - fraction * deltaX;
      const offsetY = y - startY - fraction * deltaY;
      return (
        offsetX * offsetX + offsetY * offsetY <=
        STROKE_HALF_WIDTH * STROKE_HALF_WIDTH
      );
    });
}
