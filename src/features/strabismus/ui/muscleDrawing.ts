import { EYE_LABELS, EYES } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import type { Point } from '../../../core/math';
import { createBoxPath, createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import {
  ACTION_LABELS,
  formatMuscle,
  type MuscleDose,
  type RectusCode,
} from '../core/muscle';
import {
  createIrisPaths,
  DRAWING_WIDTH,
  EXAMINER_VIEW_NOTE,
  getEyeCenterX,
  SIDE_SIGNS,
} from './examinerView';
import { PALETTE } from './palette';

const RECTUS_CODES: readonly RectusCode[] = ['MR', 'LR', 'SR', 'IR'];
const GLOBE_RADIUS = 47;
const INSERTION_RADIUS = 28;
const OPERATED_RADIUS = 41;
const MUSCLE_END_RADIUS = 74;
const CALLOUT = { width: 78, height: 42, distance: 103, offsetX: 42 };

type Shapes = Required<Pick<VectorDrawing, 'paths' | 'labels'>>;

/** The unit vector from the centre of the cornea along the muscle. */
function getDirection(eye: Eye, code: RectusCode): Point {
  return {
    LR: { x: SIDE_SIGNS[eye], y: 0 },
    MR: { x: -SIDE_SIGNS[eye], y: 0 },
    SR: { x: 0, y: -1 },
    IR: { x: 0, y: 1 },
  }[code];
}

/** "5.0 mm", or "5.5 / 6.0 mm" for two neighbouring table rows. */
function formatDoses(doses: readonly MuscleDose[]): string {
  return `${doses.map(({ doseMm }) => formatDecimal(doseMm, 1)).join(' / ')}\u00A0mm`;
}

function createMuscleShapes(
  center: Point,
  direction: Point,
  code: RectusCode,
  doses: readonly MuscleDose[],
): Shapes {
  const getPoint = (radius: number, offset = 0): Point => ({
    x: center.x + radius * direction.x + offset * direction.y,
    y: center.y + radius * direction.y + offset * direction.x,
  });
  const formatPoint = (radius: number, offset: number): string => {
    const { x, y } = getPoint(radius, offset);
    return `${x} ${y}`;
  };
  const createStripPath = (startRadius: number): string =>
    `M${formatPoint(startRadius, -14)}L${formatPoint(MUSCLE_END_RADIUS, -11)}Q${formatPoint(MUSCLE_END_RADIUS + 5, 0)} ${formatPoint(MUSCLE_END_RADIUS, 11)}L${formatPoint(startRadius, 14)}Z`;
  const codeLabel = { text: code, ...getPoint(59), size: 12 };
  const action = doses[0]?.action;
  if (!action) {
    return {
      paths: [
        {
          d: createStripPath(INSERTION_RADIUS),
          fill: PALETTE.muscle,
          stroke: PALETTE.muscleOutline,
          strokeWidth: 1,
        },
      ],
      labels: [{ ...codeLabel, color: colors.heading }],
    };
  }

  const color = PALETTE[action];
  const surfaceColor = PALETTE[`${action}Surface`];
  const isRecession = action === 'recess';
  const callout = {
    x: center.x + CALLOUT.offsetX * direction.x,
    y: center.y + CALLOUT.distance * (direction.y || 1),
  };
  const leaderStart = direction.y
    ? getPoint(MUSCLE_END_RADIUS)
    : { x: getPoint(59).x, y: center.y + 12 };
  // A recession leaves its original insertion behind; a resection crosses out the removed length.
  const markPath = isRecession
    ? `M${formatPoint(INSERTION_RADIUS, -14)}L${formatPoint(INSERTION_RADIUS, 14)}M${formatPoint(INSERTION_RADIUS + 3, 0)}L${formatPoint(OPERATED_RADIUS - 3, 0)}M${formatPoint(OPERATED_RADIUS - 6, -3)}L${formatPoint(OPERATED_RADIUS - 3, 0)}L${formatPoint(OPERATED_RADIUS - 6, 3)}`
    : [-11, -4, 3]
        .map(
          offset =>
            `M${formatPoint(INSERTION_RADIUS + 4, offset)}L${formatPoint(OPERATED_RADIUS + 1, offset + 8)}`,
        )
        .join('');
  return {
    paths: [
      {
        d: `M${leaderStart.x} ${leaderStart.y}V${callout.y}`,
        stroke: color,
        strokeWidth: 1,
      },
      {
        d: createStripPath(isRecession ? OPERATED_RADIUS : INSERTION_RADIUS),
        fill: color,
      },
      {
        d: markPath,
        stroke: isRecession ? color : surfaceColor,
        strokeWidth: 1.6,
      },
      {
        d: createBoxPath(
          callout.x,
          callout.y,
          CALLOUT.width,
          CALLOUT.height,
          10,
        ),
        fill: surfaceColor,
        stroke: color,
        strokeWidth: 1,
      },
    ],
    labels: [
      { ...codeLabel, color: colors.page },
      {
        text: ACTION_LABELS[action],
        x: callout.x,
        y: callout.y - 9,
        size: 12,
        color,
      },
      {
        text: formatDoses(doses),
        x: callout.x,
        y: callout.y + 8,
        size: doses.length > 1 ? 12 : 15,
        color: colors.text,
      },
    ],
  };
}

/** The four recti of both eyes. A muscle may occur in `doses` once for each table row. */
export function createMuscleDrawing(
  doses: readonly MuscleDose[],
  conjunction: 'and' | 'or' = 'and',
): VectorDrawing {
  const centerY = doses.some(dose => dose.code === 'SR') ? 158 : 112;
  const descriptions: string[] = [];
  const shapes = EYES.flatMap((eye): Shapes[] => {
    const center = { x: getEyeCenterX(eye), y: centerY };
    const globe = {
      paths: [
        {
          d: createEllipsePath(center.x, center.y, GLOBE_RADIUS),
          fill: PALETTE.sclera,
          stroke: colors.inputBorder,
          strokeWidth: 1.5,
        },
        ...createIrisPaths(center, 19),
      ],
      labels: [
        {
          text: EYE_LABELS[eye],
          x: center.x,
          y: 19,
          size: 14,
          color: colors.text,
        },
      ],
    };
    const muscles = RECTUS_CODES.map(code => {
      const muscleDoses = doses.filter(
        dose => dose.eye === eye && dose.code === code,
      );
      if (muscleDoses[0]) {
        descriptions.push(
          `${muscleDoses[0].action} ${formatMuscle({ eye, code }).toLowerCase()} ${formatDoses(muscleDoses)}`,
        );
      }
      return createMuscleShapes(
        center,
        getDirection(eye, code),
        code,
        muscleDoses,
      );
    });
    return [globe, ...muscles];
  });
  const conjunctionLabel = {
    text: 'or',
    x: DRAWING_WIDTH / 2,
    y: centerY - 50,
    size: 17,
    color: colors.text,
  };

  return {
    caption: `Table figures: ${descriptions.join(conjunction === 'or' ? ', or ' : '; ')}. ${EXAMINER_VIEW_NOTE}`,
    width: DRAWING_WIDTH,
    height: centerY + CALLOUT.distance + CALLOUT.height / 2 + 10,
    backgroundColor: colors.surface,
    paths: shapes.flatMap(shape => shape.paths),
    labels: [
      ...shapes.flatMap(shape => shape.labels),
      ...(conjunction === 'or' ? [conjunctionLabel] : []),
    ],
  };
}
