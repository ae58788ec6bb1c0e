import type { ReactElement } from 'react';

import type { Capture } from '../../../components/camera/CaptureScreen';
import { PointMarkingScreen } from '../../../components/camera/PointMarkingScreen';
import { createEyesRect, type Segment } from '../../../core/photoGeometry';
import { getSegment, type MarkingStep } from '../../../core/pointMarking';
import { requireDefined } from '../../../core/requireDefined';
import type { DetectedFace } from '../../../types/photo';
import { CAMERA_DISTANCE_METHOD } from '../core/methods';

const STEPS: readonly MarkingStep[] = [
  {
    id: 'start',
    title: 'One edge of the iris',
    instruction:
      'Zoom in on the eye that looks at the camera. Tap the limbus at 9 o’clock, then drag to adjust.',
  },
  {
    id: 'end',
    title: 'The opposite edge',
    instruction: 'Tap the limbus of the same eye at 3 o’clock.',
  },
];

interface IrisMarkingScreenProps {
  capture: Capture;
  face: DetectedFace | undefined;
  initialSegment: Segment | null;
  onDone: (segment: Segment) => void;
  onCancel: () => void;
}

export function IrisMarkingScreen({
  capture,
  face,
  initialSegment,
  onDone,
  onCancel,
}: IrisMarkingScreenProps): ReactElement {
  const focusRect = face
    ? createEyesRect(face.rightEye, face.leftEye, 2)
    : capture.guideRect;
  return (
    <PointMarkingScreen
      title="Mark the iris"
      method={CAMERA_DISTANCE_METHOD}
      photo={capture.photo}
      steps={STEPS}
      initialPoints={{ start: initialSegment?.[0], end: initialSegment?.[1] }}
      presentStep={(_, points) => {
        const segment = getSegment(points, 'start', 'end');
        return {
          focusRect,
          segments: segment ? [segment] : [],
          problem:
            segment && face && isOnBothEyes(segment, face)
              ? 'Mark both edges on the same eye.'
              : null,
        };
      }}
      onDone={points =>
        onDone(requireDefined(getSegment(points, 'start', 'end'), 'segment'))
      }
      onCancel={onCancel}
    />
  );
}

function isOnBothEyes(
  [start, end]: Segment,
  { rightEye, leftEye }: DetectedFace,
): boolean {
  const midlineX = (rightEye.x + leftEye.x) / 2;
  return (start.x - midlineX) * (end.x - midlineX) < 0;
}
