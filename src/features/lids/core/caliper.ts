import { calculateLength, type Segment } from '../../../core/photoGeometry';
import {
  getSegment,
  type MarkedPoints,
  type MarkingStep,
} from '../../../core/pointMarking';
import type { Eye } from '../../../types/records';
import { createFaceAxes, findNearestEye, getReflexSegment } from './faceAxes';
import { getStepId } from './lidSteps';

export interface CaliperReading {
  /** In pixels of the first photo, so that it follows a change of scale. */
  lengthPx: number;
  /** Null when the ends are on different sides of the face. */
  eye: Eye | null;
  isOnSecondPhoto: boolean;
}

export const CALIPER_STEPS: readonly MarkingStep[] = [
  {
    id: 'start',
    title: 'Caliper · First point',
    instruction: 'Zoom in and tap one end. Drag to adjust.',
  },
  {
    id: 'end',
    title: 'Caliper · Second point',
    instruction: 'Tap the other end.',
  },
];

/** The inner canthi show with the eyes open or closed, so they carry the scale to a second photo. */
export const CANTHUS_STEPS: readonly MarkingStep[] = [
  {
    id: getStepId('right', 'innerCanthus'),
    title: 'Right eye · Inner canthus',
    instruction:
      'The eye on the left of the photo. Mark the same spot as in the first photo.',
  },
  {
    id: getStepId('left', 'innerCanthus'),
    title: 'Left eye · Inner canthus',
    instruction: 'The distance between the canthi carries the scale over.',
  },
];

export function getCanthalSegment(points: MarkedPoints): Segment | null {
  return getSegment(
    points,
    getStepId('right', 'innerCanthus'),
    getStepId('left', 'innerCanthus'),
  );
}

/** Null until every point that the reading needs is marked. */
export function readCaliper(
  lidPoints: MarkedPoints,
  caliperPoints: MarkedPoints,
  isOnSecondPhoto: boolean,
): CaliperReading | null {
  const segment = getSegment(caliperPoints, 'start', 'end');
  const [firstBaseline, baseline] = isOnSecondPhoto
    ? [getCanthalSegment(lidPoints), getCanthalSegment(caliperPoints)]
    : [getReflexSegment(lidPoints), getReflexSegment(lidPoints)];
  if (!segment || !firstBaseline || !baseline) {
    return null;
  }
  const axes = createFaceAxes(baseline);
  const eye = findNearestEye(axes, segment[0]);
  return {
    lengthPx:
      (calculateLength(...segment) * calculateLength(...firstBaseline)) /
      axes.separationPx,
    eye: eye === findNearestEye(axes, segment[1]) ? eye : null,
    isOnSecondPhoto,
  };
}
