import { useState, type ReactElement } from 'react';

import { CameraFrame } from '../../../components/camera/CameraFrame';
import { useCamera } from '../../../components/camera/useCamera';
import { createManualEntryAction } from '../../../components/motion/MotionCard';
import { SaveResultDialog } from '../../../components/result/SaveResultDialog';
import { Button } from '../../../components/ui/Button';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { roundAwayFromZero } from '../../../core/roundAwayFromZero';
import type { Size } from '../../../core/math';
import { useDeviceTilt } from '../../../hooks/useDeviceTilt';
import type { ResultDraft, ToricMeasurement } from '../../../types/records';
import type { ToolDefinition } from '../../../types/tool';
import { MAX_PITCH_DEG, VERTICAL_LINE_ANGLE_DEG } from '../core/toricAlignment';
import { TORIC_ALIGNMENT_METHOD } from '../core/toricMethod';
import { AlignmentCard } from './AlignmentCard';
import { AlignmentOverlay } from './AlignmentOverlay';
import { createToricDraft } from './createToricDraft';
import { DialButtons, type DialAction } from './DialButtons';
import { HeadLevelCard, HeadLevelOverlay } from './HeadLevelStep';
import { StageAndEyeControls } from './StageAndEyeControls';
import { TargetDialog } from './TargetDialog';
import { useFrozenFrame } from './useFrozenFrame';
import {
  isEyeSwitch,
  type ToricSetup,
  type UpdateToricSetup,
} from './useToricSetup';

const MAX_ZOOM_FACTOR = 4;

interface ToricCameraScreenProps {
  tool: ToolDefinition;
  setup: ToricSetup;
  onChangeSetup: UpdateToricSetup;
  onManualEntry: () => void;
}

export function ToricCameraScreen({
  tool,
  setup,
  onChangeSetup,
  onManualEntry,
}: ToricCameraScreenProps): ReactElement {
  const { stage, targetAxisDeg } = setup;
  // Null during the head-level step.
  const [isHeadLevelChecked, setIsHeadLevelChecked] = useState<boolean | null>(
    null,
  );
  const [lineAngleDeg, setLineAngleDeg] = useState(VERTICAL_LINE_ANGLE_DEG);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const [draft, setDraft] = useState<ResultDraft | null>(null);
  const [savedFrameUri, setSavedFrameUri] = useState<string>();
  const [zoomFactor, setZoomFactor] = useState(1);
  const isLeveling = isHeadLevelChecked === null;
  const camera = useCamera('back', { zoomFactor: isLeveling ? 1 : zoomFactor });
  const tilt = useDeviceTilt(MAX_PITCH_DEG, camera.problem === null);
  const freezer = useFrozenFrame(camera, tilt);
  const { frame } = freezer;

  function changeSetup(changes: Partial<ToricSetup>): void {
    const switchesEye = isEyeSwitch(setup, changes);
    if (switchesEye) {
      freezer.release();
    }
    // A line snapped to the pre-op target would read as a perfectly aligned lens.
    if (switchesEye || (changes.stage ?? stage) !== stage) {
      setLineAngleDeg(VERTICAL_LINE_ANGLE_DEG);
    }
    onChangeSetup(changes);
  }

  function startSaving(measurement: ToricMeasurement): void {
    setDraft(
      createToricDraft(tool.id, measurement, {
        source: frame ? 'frozen' : 'live',
        isHeadLevelChecked: isHeadLevelChecked === true,
      }),
    );
  }

  // Live, the snapped line meets the target when the device is level.
  const snapAction: DialAction | null =
    stage === 'preop' && targetAxisDeg !== null
      ? {
          label: 'Snap the line to the target',
          caption: 'Snap',
          icon: 'locate-outline',
          onPress: () =>
            setLineAngleDeg(
              targetAxisDeg - roundAwayFromZero(frame?.rollDeg ?? 0),
            ),
        }
      : null;

  const zoomAction: DialAction = {
    label: `Zoom: ${zoomFactor}×`,
    caption: `${zoomFactor}×`,
    icon: 'search-outline',
    onPress: () =>
      setZoomFactor(zoomFactor < MAX_ZOOM_FACTOR ? 2 * zoomFactor : 1),
  };

  function renderOverlay(size: Size): ReactElement {
    return isLeveling ? (
      <HeadLevelOverlay tilt={tilt} size={size} />
    ) : (
      <>
        <AlignmentOverlay
          key={frame?.uri}
          size={size}
          tilt={tilt}
          frame={frame}
          targetAxisDeg={targetAxisDeg}
          lineAngleDeg={lineAngleDeg}
          onChangeLineAngle={setLineAngleDeg}
        />
        <DialButtons
          onTurnLine={turnDeg =>
            setLineAngleDeg(angleDeg => angleDeg + turnDeg)
          }
          leadingAction={frame || freezer.isPending ? null : zoomAction}
          trailingAction={snapAction}
        />
      </>
    );
  }

  return (
    <>
      <CameraFrame
        title={tool.title}
        method={TORIC_ALIGNMENT_METHOD}
        camera={camera}
        onBack={
          isLeveling || frame || camera.problem
            ? undefined
            : () => setIsHeadLevelChecked(null)
        }
        fallback={
          <Button
            variant="secondary"
            {...createManualEntryAction(onManualEntry)}
          />
        }
        topControls={
          <StageAndEyeControls setup={setup} onChange={changeSetup} />
        }
        renderOverlay={renderOverlay}
        bottomControls={
          isLeveling ? (
            <HeadLevelCard
              tilt={tilt}
              onContinue={setIsHeadLevelChecked}
              onManualEntry={onManualEntry}
            />
          ) : (
            <AlignmentCard
              tilt={tilt}
              freezer={freezer}
              canFreeze={camera.isReady}
              setup={setup}
              lineAngleDeg={lineAngleDeg}
              onEditTarget={() => setIsEditingTarget(true)}
              onSave={startSaving}
              onManualEntry={onManualEntry}
            />
          )
        }
      />
      {isEditingTarget && (
        <TargetDialog
          setup={setup}
          onChange={changeSetup}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
      {draft && (
        <SaveResultDialog
          draft={draft}
          onSaved={() => setSavedFrameUri(frame?.uri)}
          onClose={() => setDraft(null)}
        />
      )}
      <LeaveGuard
        isEnabled={frame !== null && frame.uri !== savedFrameUri}
        message="The frozen frame and its reading will be lost."
      />
    </>
  );
}
