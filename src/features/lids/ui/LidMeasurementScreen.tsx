import { useState, type ReactElement } from 'react';

import type { Capture } from '../../../components/camera/CaptureScreen';
import { StepPrompt } from '../../../components/camera/StepPrompt';
import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { Button } from '../../../components/ui/Button';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import {
  findPendingStepIndex,
  selectStepPoints,
  type MarkedPoints,
} from '../../../core/pointMarking';
import type { ToolScreenProps } from '../../../types/tool';
import type { CaliperReading } from '../core/caliper';
import { calculateMmPerPx } from '../core/lidMeasures';
import { listLidSteps, type LidSetup, type LidStep } from '../core/lidSteps';
import { CaliperFlow } from './CaliperFlow';
import { LidCaptureScreen } from './LidCaptureScreen';
import { LidMarkingScreen } from './LidMarkingScreen';
import { LidResultScreen } from './LidResultScreen';
import { LidSetupScreen } from './LidSetupScreen';
import { RulerEntryScreen } from './RulerEntryScreen';

/** `measure` is the first of capture, marking and result that the session has not completed. */
type Stage =
  | { name: 'setup' | 'measure' | 'retake' | 'ruler' }
  | { name: 'adjust'; step: LidStep }
  | { name: 'caliper'; isOnSecondPhoto: boolean };

interface Session {
  setup: LidSetup | null;
  capture: Capture | null;
  points: MarkedPoints;
  calipers: readonly CaliperReading[];
}

const NEW_SESSION: Session = {
  setup: null,
  capture: null,
  points: {},
  calipers: [],
};

export default function LidMeasurementScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const temporaryFiles = useTemporaryFiles();
  const [stage, setStage] = useState<Stage>({ name: 'setup' });
  const [session, setSession] = useState(NEW_SESSION);
  const [savedSession, setSavedSession] = useState<Session | null>(null);
  const { setup, capture, points, calipers } = session;
  const isSaved = session === savedSession;
  const resume = (): void => setStage({ name: 'measure' });
  const showSetup = (): void => setStage({ name: 'setup' });
  const showCamera = (): void => setStage({ name: 'retake' });

  function updateSession(changes: Partial<Session>): void {
    if (capture && changes.capture !== undefined) {
      temporaryFiles.discard(capture.photo.uri);
    }
    setSession({ ...session, ...changes });
    resume();
  }

  function renderStage(): ReactElement {
    if (!setup || stage.name === 'setup') {
      return (
        <LidSetupScreen
          tool={tool}
          initialSetup={setup}
          startLabel={capture ? 'Continue' : 'Open the camera'}
          onStart={newSetup =>
            updateSession({
              setup: newSetup,
              points: selectStepPoints(listLidSteps(newSetup), points),
            })
          }
        />
      );
    }
    const steps = listLidSteps(setup);
    const isMarked = findPendingStepIndex(steps, points) === -1;
    if (!capture || stage.name === 'retake') {
      return (
        <LidCaptureScreen
          title={tool.title}
          prompt={
            <StepPrompt
              title="Both eyes in the guide"
              instruction="Hold the device at eye level. The patient looks at the camera with the brow relaxed."
            />
          }
          fallback={
            <Button
              variant="secondary"
              label="Enter ruler measurements"
              onPress={() => setStage({ name: 'ruler' })}
            />
          }
          temporaryFiles={temporaryFiles}
          onCapture={newCapture =>
            updateSession({ ...NEW_SESSION, setup, capture: newCapture })
          }
          onBack={isMarked ? resume : showSetup}
        />
      );
    }
    if (!isMarked || stage.name === 'adjust') {
      return (
        <LidMarkingScreen
          title={tool.title}
          capture={capture}
          steps={steps}
          adjustedStep={stage.name === 'adjust' ? stage.step : undefined}
          initialPoints={points}
          onDone={newPoints => updateSession({ points: newPoints })}
          onCancel={isMarked ? resume : showCamera}
        />
      );
    }
    if (stage.name === 'caliper') {
      return (
        <CaliperFlow
          capture={stage.isOnSecondPhoto ? null : capture}
          lidPoints={points}
          mmPerPx={calculateMmPerPx(setup, points)}
          onDone={reading =>
            updateSession({ calipers: [...calipers, reading] })
          }
          onCancel={resume}
        />
      );
    }
    return (
      <LidResultScreen
        tool={tool}
        markedPhoto={{ ...capture, setup, points, calipers }}
        secondaryAction={
          isSaved
            ? {
                label: 'New patient',
                onPress: () => updateSession(NEW_SESSION),
              }
            : undefined
        }
        onAdjust={step => setStage({ name: 'adjust', step })}
        onAddCaliper={isOnSecondPhoto =>
          setStage({ name: 'caliper', isOnSecondPhoto })
        }
        onRemoveCaliper={() =>
          updateSession({ calipers: calipers.slice(0, -1) })
        }
        onEditSetup={showSetup}
        onRetake={showCamera}
        onSaved={() => setSavedSession(session)}
      />
    );
  }

  if (stage.name === 'ruler') {
    return <RulerEntryScreen tool={tool} />;
  }
  return (
    <>
      {renderStage()}
      <LeaveGuard
        isEnabled={capture !== null && !isSaved}
        message="The photo and its measurements will be deleted."
      />
    </>
  );
}
