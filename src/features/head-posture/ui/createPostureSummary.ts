import { requireDefined } from '../../../core/requireDefined';
import type { ResultSummary } from '../../../types/result';
import {
  describeDeviation,
  rankAngles,
  type HeadPosture,
} from '../core/headPosture';
import { createPostureDrawing } from './createPostureDrawing';

/** Leads with the largest deviation. The angles of `posture` are whole numbers. */
export function createPostureSummary(posture: HeadPosture): ResultSummary {
  const [largestAngle, ...otherAngles] = rankAngles(posture).map(
    ({ axis, angleDeg }) => ({
      value: `${Math.abs(angleDeg)}°`,
      unit: describeDeviation(axis, angleDeg),
    }),
  );
  return {
    title: 'Head posture',
    ...requireDefined(largestAngle, 'largestAngle'),
    description: [
      ...otherAngles.map(({ value, unit }) => `${value} ${unit}`),
      ...(posture.turnDeg === null ? ['Face turn not measured'] : []),
    ].join('\n'),
    drawings: [createPostureDrawing(posture)],
  };
}
