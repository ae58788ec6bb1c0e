import { formatAxis, normalizeAxisDeg } from '../../../core/angles';
import { formatSigned } from '../../../core/formatNumber';
import type { Point } from '../../../core/math';
import {
  calculateMeridianPoint,
  createMeridianPath,
} from '../../../core/meridianPath';
import type { Prescription } from '../../../core/prescription';
import { createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { VectorDrawing } from '../../../types/result';

const WIDTH = 360;
const CENTER_Y = 98;
const ARM_RADIUS = 40;
const LABEL_RADIUS = 65;

interface PowerCross {
  title: string;
  prescription: Prescription;
}

interface Arm {
  meridianDeg: number;
  powerD: number;
  stroke: string;
  textColor: string;
}

/** The sphere acts along the axis; the cylinder adds its power 90° away. */
function listArms({ sphereD, cylinderD, axisDeg }: Prescription): Arm[] {
  return [
    {
      meridianDeg: normalizeAxisDeg(axisDeg),
      powerD: sphereD,
      stroke: colors.espresso,
      textColor: colors.text,
    },
    {
      meridianDeg: normalizeAxisDeg(axisDeg + 90),
      powerD: sphereD + cylinderD,
      stroke: colors.goldDeep,
      textColor: colors.warning,
    },
  ];
}

function createArmLabels(
  center: Point,
  { meridianDeg, powerD, textColor }: Arm,
): NonNullable<VectorDrawing['labels']> {
  const { x, y } = calculateMeridianPoint(center, LABEL_RADIUS, meridianDeg);
  return [
    { text: formatSigned(powerD, 2), x, y: y - 7, size: 14, color: textColor },
    {
      text: formatAxis(meridianDeg),
      x,
      y: y + 8,
      size: 12,
      color: colors.secondary,
    },
  ];
}

/** One power cross, or two side by side, as the examiner sees the eye. */
export function createPowerCrossDrawing(
  crosses: readonly PowerCross[],
): VectorDrawing {
  const layouts = crosses.map(({ title, prescription }, index) => ({
    title,
    arms: listArms(prescription),
    center: { x: (WIDTH * (index + 0.5)) / crosses.length, y: CENTER_Y },
  }));
  return {
    caption: 'Power along each meridian, as you face the patient',
    width: WIDTH,
    height: 176,
    backgroundColor: colors.surface,
    paths: layouts.flatMap(({ center, arms }) => [
      {
        d: createEllipsePath(center.x, center.y, ARM_RADIUS),
        fill: colors.page,
        stroke: colors.inputBorder,
        strokeWidth: 1,
      },
      ...arms.map(({ meridianDeg, stroke }) => ({
        d: createMeridianPath(center, meridianDeg, ARM_RADIUS),
        stroke,
        strokeWidth: 3,
      })),
    ]),
    labels: layouts.flatMap(({ title, center, arms }) => [
      ...arms.flatMap(arm => createArmLabels(center, arm)),
      {
        text: title,
        x: center.x,
        y: CENTER_Y + ARM_RADIUS + 19,
        size: 14,
        color: colors.heading,
      },
    ]),
  };
}
