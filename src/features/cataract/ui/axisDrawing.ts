import { formatAxis } from '../../../core/angles';
import { createIndexes } from '../../../core/math';
import {
  calculateMeridianPoint,
  createMeridianPath,
} from '../../../core/meridianPath';
import { createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';

type DrawingPath = VectorDrawing['paths'][number];
type DrawingLabel = NonNullable<VectorDrawing['labels']>[number];

const WIDTH = 340;
const CENTER = { x: WIDTH / 2, y: 126 };
const DIAL_RADIUS = 92;
const LINE_RADIUS = 80;
const ARROW_RADIUS = 62;
const LEGEND_Y = 238;
const DASH_COUNT = 11;

/** The lines differ in dash and width as well as in colour. */
const LINE_STYLES = {
  earlier: { stroke: colors.secondary, strokeWidth: 2 },
  later: { stroke: colors.espresso, strokeWidth: 2 },
  result: { stroke: colors.goldDeep, strokeWidth: 4 },
};

export interface AxisLine {
  label: string;
  axisDeg: number;
  kind: keyof typeof LINE_STYLES;
}

interface AxisDiagram {
  eye?: Eye;
  lines: readonly AxisLine[];
  /** A curved arrow, at both ends of the axis. */
  rotation?: { fromAxisDeg: number; anticlockwiseDeg: number };
}

function createLinePath(
  { kind, axisDeg }: AxisLine,
  center = CENTER,
  radius = LINE_RADIUS,
): DrawingPath {
  const dashCount = Math.max(
    2,
    Math.round((DASH_COUNT * radius) / LINE_RADIUS),
  );
  const dashLength = (2 * radius) / (2 * dashCount - 1);
  const d =
    kind === 'earlier'
      ? createIndexes(dashCount)
          .map(index => 2 * index * dashLength - radius)
          .map(start =>
            createMeridianPath(center, axisDeg, start + dashLength, start),
          )
          .join('')
      : createMeridianPath(center, axisDeg, radius);
  return { d, ...LINE_STYLES[kind] };
}

function createArrowPath(fromDeg: number, anticlockwiseDeg: number): string {
  const toDeg = fromDeg + anticlockwiseDeg;
  const start = calculateMeridianPoint(CENTER, ARROW_RADIUS, fromDeg);
  const tip = calculateMeridianPoint(CENTER, ARROW_RADIUS, toDeg);
  const barbs = [-5, 5].map(offset => {
    const barb = calculateMeridianPoint(
      CENTER,
      ARROW_RADIUS + offset,
      toDeg - 6 * Math.sign(anticlockwiseDeg),
    );
    return `M${barb.x} ${barb.y}L${tip.x} ${tip.y}`;
  });
  // An SVG sweep flag of 1 is clockwise on screen.
  const sweepFlag = anticlockwiseDeg > 0 ? 0 : 1;
  return `M${start.x} ${start.y}A${ARROW_RADIUS} ${ARROW_RADIUS} 0 0 ${sweepFlag} ${tip.x} ${tip.y}${barbs.join('')}`;
}

const DIAL_PATHS: DrawingPath[] = [
  {
    d: createEllipsePath(CENTER.x, CENTER.y, DIAL_RADIUS),
    fill: colors.page,
    stroke: colors.inputBorder,
    strokeWidth: 1.5,
  },
  { d: createEllipsePath(CENTER.x, CENTER.y, 74), fill: colors.well },
  { d: createEllipsePath(CENTER.x, CENTER.y, 30), fill: colors.inputBorder },
  {
    d: createIndexes(36)
      .map(index =>
        createMeridianPath(
          CENTER,
          10 * index,
          DIAL_RADIUS,
          DIAL_RADIUS - (index % 3 === 0 ? 9 : 4),
        ),
      )
      .join(''),
    stroke: colors.accentSoft,
    strokeWidth: 1,
  },
];

const DIAL_LABELS: DrawingLabel[] = createIndexes(7).map(index => ({
  text: String(30 * index),
  ...calculateMeridianPoint(CENTER, DIAL_RADIUS + 17, 30 * index),
  size: 13,
  color: colors.secondary,
}));

/** The nose of a right eye is on the examiner's right. */
function createSideLabels(eye: Eye): DrawingLabel[] {
  const texts = eye === 'right' ? ['Temporal', 'Nasal'] : ['Nasal', 'Temporal'];
  return texts.map((text, index) => ({
    text,
    x: index === 0 ? 42 : WIDTH - 42,
    y: CENTER.y + 26,
    size: 13,
    color: colors.secondary,
  }));
}

/** Axes on the eye as the examiner sees it, above a legend. */
export function createAxisDrawing({
  eye,
  lines,
  rotation,
}: AxisDiagram): VectorDrawing {
  const calculateLegendX = (index: number): number =>
    (WIDTH * (index + 0.5)) / lines.length;
  const arrowPaths = rotation
    ? [0, 180].map(offsetDeg => ({
        d: createArrowPath(
          rotation.fromAxisDeg + offsetDeg,
          rotation.anticlockwiseDeg,
        ),
        stroke: colors.espresso,
        strokeWidth: 2,
      }))
    : [];
  return {
    caption: `The ${eye ? `${eye} eye` : 'eye'} as you face the patient`,
    width: WIDTH,
    height: 272,
    backgroundColor: colors.surface,
    paths: [
      ...DIAL_PATHS,
      ...lines.map(line => createLinePath(line)),
      ...arrowPaths,
      ...lines.map((line, index) =>
        createLinePath(
          { ...line, axisDeg: 0 },
          { x: calculateLegendX(index), y: LEGEND_Y },
          18,
        ),
      ),
    ],
    labels: [
      ...DIAL_LABELS,
      ...(eye ? createSideLabels(eye) : []),
      ...lines.map(({ label, axisDeg }, index) => ({
        text: `${label} ${formatAxis(axisDeg)}`,
        x: calculateLegendX(index),
        y: LEGEND_Y + 16,
        size: 13,
        color: colors.text,
      })),
    ],
  };
}
