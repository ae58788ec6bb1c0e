import { getFellowEye } from '../../../core/eye';
import {
  calculateLength,
  findNearestFace,
  type Segment,
} from '../../../core/photoGeometry';
import type { MarkedPoints } from '../../../core/pointMarking';
import type { DetectedFace, PixelPoint } from '../../../types/photo';
import type { Eye } from '../../../types/records';
import {
  createFaceAxes,
  findNearestEye,
  getFaceAxes,
  getReflexSegment,
  locateFromReflex,
  type FaceAxes,
} from './faceAxes';
import {
  getLandmark,
  getPhotoSide,
  type Landmark,
  type LidStep,
} from './lidSteps';

/** About 2 px per mm in an adult. */
const MIN_SEPARATION_PX = 120;

/** Fractions of the separation of the reflexes. */
const MAX_LANDMARK_OFFSET = 0.6;
const MIN_CORNEAL_WIDTH = 0.1;
const MAX_CORNEAL_WIDTH = 0.45;

/** Two taps on the margins of a closed eye can cross by this much. */
const OVERLAP_TOLERANCE_PX = 1.5;

function describeWrongEye(eye: Eye): string {
  return `That is the patient’s ${getFellowEye(eye)} eye. Their ${eye} eye is on the ${getPhotoSide(eye)} of the photo.`;
}

/** Why `segment` cannot run from a landmark of the right eye to the same landmark of the left. */
export function findSideProblem([right, left]: Segment): string | null {
  return left.x - right.x > Math.abs(left.y - right.y)
    ? null
    : 'The patient’s right eye must be on the left of the photo, with the head upright.';
}

function findReflexProblem(
  eye: Eye,
  point: PixelPoint,
  points: MarkedPoints,
  faces: readonly DetectedFace[],
): string | null {
  const face = findNearestFace(faces, point);
  const faceAxes = face && createFaceAxes([face.rightEye, face.leftEye]);
  const isOnFace =
    faceAxes &&
    calculateLength(
      point,
      faceAxes.reflexes[findNearestEye(faceAxes, point)],
    ) <=
      MAX_LANDMARK_OFFSET * faceAxes.separationPx;
  if (isOnFace && findNearestEye(faceAxes, point) !== eye) {
    return describeWrongEye(eye);
  }
  // The pair is checked at its second point, so that a wrong first point can be moved freely.
  const reflexes = eye === 'left' && getReflexSegment(points);
  if (!reflexes) {
    return null;
  }
  return (
    findSideProblem(reflexes) ??
    (calculateLength(...reflexes) < MIN_SEPARATION_PX
      ? 'The reflexes are too close together. Mark one on each eye, or retake from nearer.'
      : null)
  );
}

/** Compares a point only with those of earlier steps, so that going back is never blocked. */
function findOrderProblem(
  { eye, landmark }: LidStep,
  point: PixelPoint,
  points: MarkedPoints,
  axes: FaceAxes,
): string | null {
  const { upPx, nasalPx } = locateFromReflex(axes, eye, point);
  const locate = (other: Landmark) => {
    const otherPoint = getLandmark(points, eye, other);
    return otherPoint && locateFromReflex(axes, eye, otherPoint);
  };
  const upperLidPx = locate('upperLid')?.upPx ?? Infinity;
  const lowerLidPx = locate('lowerLid')?.upPx ?? -Infinity;

  switch (landmark) {
    case 'lowerLid':
      return upPx > upperLidPx + OVERLAP_TOLERANCE_PX
        ? 'The lower lid must be below the upper lid.'
        : null;
    case 'nasalLimbus':
    case 'innerCanthus':
      return nasalPx <= 0 ? 'This point lies on the side of the nose.' : null;
    case 'outerCanthus':
      return nasalPx >= 0 ? 'This point lies on the side of the ear.' : null;
    case 'temporalLimbus': {
      if (nasalPx >= 0) {
        return 'This point lies on the side of the ear.';
      }
      const nasalLimbus = getLandmark(points, eye, 'nasalLimbus');
      const width =
        nasalLimbus && calculateLength(nasalLimbus, point) / axes.separationPx;
      return width && (width < MIN_CORNEAL_WIDTH || width > MAX_CORNEAL_WIDTH)
        ? 'These two points do not span a cornea. Check both.'
        : null;
    }
    case 'upperLimbus':
      return upPx > upperLidPx || upPx <= 0
        ? 'The upper limbus must be between the reflex and the upper lid.'
        : null;
    case 'lowerLimbus':
      return upPx < lowerLidPx || upPx >= 0
        ? 'The lower limbus must be between the reflex and the lower lid.'
        : null;
    default:
      return null;
  }
}

/** Why the point of `step` cannot be accepted, or null. The steps before it must have no problem. */
export function findPointProblem(
  step: LidStep,
  points: MarkedPoints,
  faces: readonly DetectedFace[],
): string | null {
  const { id, eye, landmark } = step;
  const point = points[id];
  if (!point) {
    return null;
  }
  if (landmark === 'reflex') {
    return findReflexProblem(eye, point, points, faces);
  }
  const axes = getFaceAxes(points);
  if (findNearestEye(axes, point) !== eye) {
    return describeWrongEye(eye);
  }
  const offsetPx = calculateLength(point, axes.reflexes[eye]);
  return offsetPx > MAX_LANDMARK_OFFSET * axes.separationPx
    ? 'That point is too far from the eye.'
    : findOrderProblem(step, point, points, axes);
}

/** The problem of the earliest step that has one, named by its step. */
export function findFirstProblem(
  steps: readonly LidStep[],
  points: MarkedPoints,
  faces: readonly DetectedFace[],
): string | null {
  for (const step of steps) {
    const problem = findPointProblem(step, points, faces);
    if (problem) {
      return `${step.title}: ${problem}`;
    }
  }
  return null;
}
