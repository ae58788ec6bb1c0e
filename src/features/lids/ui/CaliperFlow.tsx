import { useState, type ReactElement } from 'react';

import type { Capture } from '../../../components/camera/CaptureScreen';
import {
  PointMarkingScreen,
  type StepPresentation,
} from '../../../components/camera/PointMarkingScreen';
import { StepPrompt } from '../../../components/camera/StepPrompt';
import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { Typography } from '../../../components/ui/Typography';
import { formatDecimal } from '../../../core/formatNumber';
import { createEyesRect, findGuidedFace } from '../../../core/photoGeometry';
import {
  getSegment,
  type MarkedPoints,
  type MarkingStep,
} from '../../../core/pointMarking';
import { requireDefined } from '../../../core/requireDefined';
import {
  CALIPER_STEPS,
  CANTHUS_STEPS,
  getCanthalSegment,
  readCaliper,
  type CaliperReading,
} from '../core/caliper';
import { LID_PHOTO_METHOD } from '../core/methods';
import { findSideProblem } from '../core/pointProblems';
import { EYES_ASPECT_RATIO, LidCaptureScreen } from './LidCaptureScreen';

const TITLE = 'Caliper';

interface CaliperFlowProps {
  /** The photo that `lidPoints` are on, or null to take a second one. */
  capture: Capture | null;
  lidPoints: MarkedPoints;
  mmPerPx: number;
  onDone: (reading: CaliperReading) => void;
  onCancel: () => void;
}

/** Measures between any two points. */
export function CaliperFlow({
  capture: firstCapture,
  lidPoints,
  mmPerPx,
  onDone,
  onCancel,
}: CaliperFlowProps): ReactElement {
  const temporaryFiles = useTemporaryFiles();
  const [capture, setCapture] = useState(firstCapture);
  const isOnSecondPhoto = firstCapture === null;

  if (!capture) {
    return (
      <LidCaptureScreen
        title={TITLE}
        prompt={
          <StepPrompt
            title="Both eyes in the guide"
            instruction="For lagophthalmos, ask the patient to close their eyes gently."
          />
        }
        temporaryFiles={temporaryFiles}
        onCapture={setCapture}
        onBack={onCancel}
      />
    );
  }

  const face = findGuidedFace(capture.faces, capture.guideRect);
  const focusRect = face
    ? createEyesRect(face.rightEye, face.leftEye, EYES_ASPECT_RATIO)
    : capture.guideRect;

  function presentStep(
    step: MarkingStep,
    points: MarkedPoints,
  ): StepPresentation {
    if (CANTHUS_STEPS.includes(step)) {
      const canthi = step === CANTHUS_STEPS[1] && getCanthalSegment(points);
      return { focusRect, problem: canthi ? findSideProblem(canthi) : null };
    }
    const segment = getSegment(points, 'start', 'end');
    const reading = readCaliper(lidPoints, points, isOnSecondPhoto);
    return {
      focusRect,
      segments: segment ? [segment] : [],
      accessory: reading && (
        <Typography variant="subtitle" color="accent" aria-live="polite">
          {`${formatDecimal(reading.lengthPx * mmPerPx, 1)} mm`}
        </Typography>
      ),
    };
  }

  return (
    <PointMarkingScreen
      title={TITLE}
      method={LID_PHOTO_METHOD}
      photo={capture.photo}
      steps={[...(isOnSecondPhoto ? CANTHUS_STEPS : []), ...CALIPER_STEPS]}
      presentStep={presentStep}
      onDone={points =>
        onDone(
          requireDefined(
            readCaliper(lidPoints, points, isOnSecondPhoto),
            'caliper reading',
          ),
        )
      }
      onCancel={isOnSecondPhoto ? () => setCapture(null) : onCancel}
    />
  );
}
