import { formatAxis } from '../../../core/angles';
import { EYE_LABELS } from '../../../core/eye';
import { formatSigned } from '../../../core/formatNumber';
import {
  calculateMeridianPoint,
  createMeridianPath,
} from '../../../core/meridianPath';
import { formatResultTitle } from '../../../core/resultTitle';
import { colors } from '../../../theme';
import type { ResultDraft, ToricMeasurement } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import { createTickPath, LABELED_AXES_DEG } from '../core/dialGeometry';
import {
  calculateMisalignmentDeg,
  describePosition,
  STAGE_LABELS,
} from '../core/toricAlignment';
import { TORIC_ALIGNMENT_METHOD } from '../core/toricMethod';

const SOURCE_LABELS = {
  live: 'Live view',
  frozen: 'Frozen frame',
  manual: 'Entered by hand',
};

export interface ReadingConditions {
  source: keyof typeof SOURCE_LABELS;
  isHeadLevelChecked: boolean;
}

const CENTER = { x: 150, y: 114 };
const RADIUS = 84;

function createAxisDrawing({
  targetAxisDeg,
  measuredAxisDeg,
}: ToricMeasurement): VectorDrawing {
  return {
    caption: `Target ${formatAxis(targetAxisDeg)} in gold, measured axis ${formatAxis(measuredAxisDeg)} in white, as you face the patient`,
    width: 300,
    height: 214,
    backgroundColor: colors.espresso,
    paths: [
      {
        d:
          createTickPath(CENTER, RADIUS, { stepDeg: 5, length: 4 }) +
          createTickPath(CENTER, RADIUS, { stepDeg: 30, length: 9 }),
        stroke: colors.inputBorder,
        strokeWidth: 0.8,
      },
      {
        d: createMeridianPath(CENTER, targetAxisDeg, RADIUS - 12),
        stroke: colors.gold,
        strokeWidth: 3,
      },
      {
        d: createMeridianPath(CENTER, measuredAxisDeg, RADIUS - 12),
        stroke: colors.page,
        strokeWidth: 1.2,
      },
    ],
    labels: LABELED_AXES_DEG.map(axisDeg => ({
      ...calculateMeridianPoint(CENTER, RADIUS + 14, axisDeg),
      text: String(axisDeg),
      size: 11,
      color: colors.page,
    })),
  };
}

export function createToricDraft(
  toolId: string,
  measurement: ToricMeasurement,
  { source, isHeadLevelChecked }: ReadingConditions,
): ResultDraft {
  const { stage, eye, targetAxisDeg, measuredAxisDeg } = measurement;
  const isManual = source === 'manual';
  const target = { label: 'Target', value: formatAxis(targetAxisDeg) };
  const roll = {
    label: 'Roll',
    value: `${formatSigned(measurement.measuredRollDeg, 0)}°`,
  };
  const difference = {
    label: 'Difference',
    value: `${Math.abs(calculateMisalignmentDeg(measurement))}°`,
  };
  return {
    toolId,
    toricMeasurement: measurement,
    method: TORIC_ALIGNMENT_METHOD,
    inputs: [
      { label: 'Stage', value: STAGE_LABELS[stage] },
      { label: 'Eye', value: EYE_LABELS[eye] },
      { label: 'Target axis', value: target.value },
      { label: 'Read from', value: SOURCE_LABELS[source] },
    ],
    outputs: {
      title: formatResultTitle(`${STAGE_LABELS[stage]} axis`, eye),
      value: formatAxis(measuredAxisDeg),
      description: describePosition(stage, measurement),
      readings: isManual ? [target, difference] : [target, roll, difference],
      warnings:
        isManual || isHeadLevelChecked
          ? []
          : [
              'The head was not checked for level. A tilted head shifts the axis.',
            ],
      drawings: [createAxisDrawing(measurement)],
    },
  };
}
