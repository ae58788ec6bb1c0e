import type { ReactElement } from 'react';

import type { Capture } from '../../../components/camera/CaptureScreen';
import {
  PointMarkingScreen,
  type StepPresentation,
} from '../../../components/camera/PointMarkingScreen';
import { getFellowEye } from '../../../core/eye';
import { createEyeRect, findGuidedFace } from '../../../core/photoGeometry';
import type { MarkedPoints } from '../../../core/pointMarking';
import type { PixelRect } from '../../../types/photo';
import type { Eye } from '../../../types/records';
import { createVerticalGuide, getFaceAxes } from '../core/faceAxes';
import type { LidStep } from '../core/lidSteps';
import { LID_PHOTO_METHOD } from '../core/methods';
import { findFirstProblem, findPointProblem } from '../core/pointProblems';
import { LandmarkDiagram } from './LandmarkDiagram';

/** The detector only aims the view. Every measured point is the user's own. */
function chooseReflexRect({ faces, guideRect }: Capture, eye: Eye): PixelRect {
  const face = findGuidedFace(faces, guideRect);
  return face
    ? createEyeRect(face[`${eye}Eye`], face[`${getFellowEye(eye)}Eye`])
    : guideRect;
}

interface LidMarkingScreenProps {
  title: string;
  capture: Capture;
  steps: readonly LidStep[];
  /** Asks for this step alone, and checks the others against its new point. */
  adjustedStep?: LidStep;
  initialPoints: MarkedPoints;
  onDone: (points: MarkedPoints) => void;
  onCancel: () => void;
}

export function LidMarkingScreen({
  capture,
  steps,
  adjustedStep,
  ...screenProps
}: LidMarkingScreenProps): ReactElement {
  function presentStep(step: LidStep, points: MarkedPoints): StepPresentation {
    const { eye, landmark } = step;
    const presentation = {
      accessory: <LandmarkDiagram step={step} />,
      problem: adjustedStep
        ? findFirstProblem(steps, points, capture.faces)
        : findPointProblem(step, points, capture.faces),
    };
    if (landmark === 'reflex') {
      return { ...presentation, focusRect: chooseReflexRect(capture, eye) };
    }
    const axes = getFaceAxes(points);
    const { reflexes } = axes;
    return {
      ...presentation,
      focusRect: createEyeRect(reflexes[eye], reflexes[getFellowEye(eye)]),
      segments: /^(upper|lower)/.test(landmark)
        ? [createVerticalGuide(axes, eye)]
        : [],
    };
  }

  return (
    <PointMarkingScreen
      {...screenProps}
      method={LID_PHOTO_METHOD}
      photo={capture.photo}
      steps={adjustedStep ? [adjustedStep] : steps}
      presentStep={presentStep}
    />
  );
}
