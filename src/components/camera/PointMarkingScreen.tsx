import { useState, type ReactElement, type ReactNode } from 'react';

import { clampToPhoto, type Segment } from '../../core/photoGeometry';
import {
  findPendingStepIndex,
  listPlacedPoints,
  type MarkedPoints,
  type MarkingStep,
} from '../../core/pointMarking';
import { requireDefined } from '../../core/requireDefined';
import { useKeepAwake } from '../../hooks/useDisplayHolds';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Photo, PixelPoint, PixelRect } from '../../types/photo';
import type { MethodSource } from '../../types/result';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';
import { StepProgress } from '../ui/StepProgress';
import { MethodHeader } from './MethodHeader';
import { PictureAlert } from './PictureAlert';
import { PictureLayout } from './PictureLayout';
import { PointControls } from './PointControls';
import { PointEditor } from './PointEditor';
import { StepPrompt } from './StepPrompt';
import { useViewport } from './useViewport';

export interface StepPresentation {
  /** The part of the photo to show first. It must not depend on the step's own point. */
  focusRect: PixelRect;
  segments?: readonly Segment[];
  /** Why the step's point cannot be accepted. */
  problem?: string | null;
  /** A diagram or a reading, beside the prompt. */
  accessory?: ReactNode;
}

interface PointMarkingScreenProps<Step> {
  title: string;
  method: MethodSource;
  photo: Photo;
  steps: readonly Step[];
  initialPoints?: MarkedPoints;
  presentStep: (step: Step, points: MarkedPoints) => StepPresentation;
  onDone: (points: MarkedPoints) => void;
  /** Called on going back from the first step. */
  onCancel: () => void;
}

/** Guides the user through marking one point for each step, on a still that zooms and has a loupe. */
export function PointMarkingScreen<Step extends MarkingStep>({
  title,
  method,
  photo,
  steps,
  initialPoints = {},
  presentStep,
  onDone,
  onCancel,
}: PointMarkingScreenProps<Step>): ReactElement {
  const [points, setPoints] = useState(initialPoints);
  const [stepIndex, setStepIndex] = useState(() =>
    Math.max(0, findPendingStepIndex(steps, initialPoints)),
  );
  const step = requireDefined(steps[stepIndex], `steps[${stepIndex}]`);
  const isLastStep = stepIndex === steps.length - 1;
  const activePoint = points[step.id] ?? null;
  const otherPoints = { ...points, [step.id]: null };
  const { focusRect, segments, problem, accessory } = presentStep(step, points);
  const [size, handleLayout] = useLayoutSize();
  const control = useViewport(photo, focusRect, size);

  function goBack(): void {
    return stepIndex === 0 ? onCancel() : setStepIndex(stepIndex - 1);
  }

  function completeStep(newPoints: MarkedPoints): void {
    setPoints(newPoints);
    return isLastStep ? onDone(newPoints) : setStepIndex(stepIndex + 1);
  }

  function setActivePoint(point: PixelPoint): void {
    setPoints({ ...points, [step.id]: clampToPhoto(point, photo) });
  }

  useKeepAwake(true);

  const editorProps = { activePoint, onChange: setActivePoint };
  return (
    <Screen tone="dark">
      <MethodHeader title={title} method={method} onBack={goBack} />
      <PictureLayout
        testID="still-view"
        onPictureLayout={handleLayout}
        topControls={
          steps.length > 1 && (
            <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
          )
        }
        bottomControls={
          <>
            <StepPrompt
              title={step.title}
              instruction={step.instruction}
              accessory={accessory}
            />
            {control && <PointControls control={control} {...editorProps} />}
            <ButtonRow
              secondary={
                step.skipLabel === undefined
                  ? undefined
                  : {
                      label: step.skipLabel,
                      onPress: () => completeStep(otherPoints),
                    }
              }
              primary={{
                label: isLastStep ? 'Done' : 'Next',
                isDisabled: !activePoint || Boolean(problem),
                onPress: () => completeStep(points),
              }}
            />
          </>
        }
      >
        {control && (
          <PointEditor
            photo={photo}
            control={control}
            points={listPlacedPoints(otherPoints)}
            segments={segments}
            {...editorProps}
          />
        )}
        {problem && <PictureAlert message={problem} />}
      </PictureLayout>
    </Screen>
  );
}
