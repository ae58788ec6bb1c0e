import { calculateLength, type Segment } from '../../../core/photoGeometry';
import { getSegment, type MarkedPoints } from '../../../core/pointMarking';
import { requireDefined } from '../../../core/requireDefined';
import type { PixelPoint } from '../../../types/photo';
import type { Eye } from '../../../types/records';
import { getStepId } from './lidSteps';

/** Coordinates that turn with the head, so that a tilt changes no measurement. */
export interface FaceAxes {
  reflexes: Record<Eye, PixelPoint>;
  separationPx: number;
  /** The unit vector from the right reflex to the left. */
  across: PixelPoint;
}

/** `segment` runs from the patient's right to their left. */
export function createFaceAxes([right, left]: Segment): FaceAxes {
  const separationPx = calculateLength(right, left);
  return {
    reflexes: { right, left },
    separationPx,
    across: {
      x: (left.x - right.x) / separationPx,
      y: (left.y - right.y) / separationPx,
    },
  };
}

export function getReflexSegment(points: MarkedPoints): Segment | null {
  return getSegment(
    points,
    getStepId('right', 'reflex'),
    getStepId('left', 'reflex'),
  );
}

/** Throws unless both reflexes are marked. */
export function getFaceAxes(points: MarkedPoints): FaceAxes {
  return createFaceAxes(requireDefined(getReflexSegment(points), 'reflexes'));
}

/** Where `point` is from the reflex of `eye`: towards the brow, and towards the nose. */
export function locateFromReflex(
  { reflexes, across }: FaceAxes,
  eye: Eye,
  point: PixelPoint,
): { upPx: number; nasalPx: number } {
  const x = point.x - reflexes[eye].x;
  const y = point.y - reflexes[eye].y;
  return {
    upPx: x * across.y - y * across.x,
    nasalPx: (eye === 'right' ? 1 : -1) * (x * across.x + y * across.y),
  };
}

export function findNearestEye(axes: FaceAxes, point: PixelPoint): Eye {
  return locateFromReflex(axes, 'right', point).nasalPx < axes.separationPx / 2
    ? 'right'
    : 'left';
}

/** The line through the reflex of `eye` along which the lid distances are measured. */
export function createVerticalGuide(
  { reflexes, across, separationPx }: FaceAxes,
  eye: Eye,
): Segment {
  const createEnd = (upPx: number): PixelPoint => ({
    x: reflexes[eye].x + upPx * across.y,
    y: reflexes[eye].y - upPx * across.x,
  });
  return [createEnd(separationPx / 4), createEnd(-separationPx / 4)];
}
