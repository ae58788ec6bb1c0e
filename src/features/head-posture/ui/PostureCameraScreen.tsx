import { useState, type ReactElement } from 'react';

import { CameraFrame } from '../../../components/camera/CameraFrame';
import { useCamera } from '../../../components/camera/useCamera';
import { createManualEntryAction } from '../../../components/motion/MotionCard';
import { Button } from '../../../components/ui/Button';
import { useDeviceTilt } from '../../../hooks/useDeviceTilt';
import { ZEROED_HEADING } from '../core/headingTracker';
import { MAX_PITCH_DEG, type HeadPosture } from '../core/headPosture';
import { HEAD_POSTURE_METHOD } from '../core/headPostureMethod';
import { MeasurementCard, ZeroCard } from './PostureCards';
import { PostureOverlay } from './PostureOverlay';
import { useHeading, useHeadingStatus } from './useHeading';

interface PostureCameraScreenProps {
  title: string;
  onRecord: (posture: HeadPosture) => void;
  onManualEntry: () => void;
}

export function PostureCameraScreen({
  title,
  onRecord,
  onManualEntry,
}: PostureCameraScreenProps): ReactElement {
  const camera = useCamera('back');
  const tilt = useDeviceTilt(MAX_PITCH_DEG, camera.problem === null);
  const heading = useHeading(tilt, camera.problem === null);
  const [skipsTurn, setSkipsTurn] = useState(false);
  const isZeroing = useHeadingStatus(heading) === 'notZeroed' && !skipsTurn;

  function returnToZeroing(): void {
    setSkipsTurn(false);
    heading.set({ status: 'notZeroed' });
  }

  return (
    <CameraFrame
      title={title}
      method={HEAD_POSTURE_METHOD}
      camera={camera}
      fallback={
        <Button
          variant="secondary"
          {...createManualEntryAction(onManualEntry)}
        />
      }
      renderOverlay={size => (
        <PostureOverlay
          size={size}
          tilt={tilt}
          guide={isZeroing ? 'shoulders' : 'face'}
        />
      )}
      bottomControls={
        isZeroing ? (
          <ZeroCard
            tilt={tilt}
            onZero={() => heading.set(ZEROED_HEADING)}
            onSkip={() => setSkipsTurn(true)}
            onManualEntry={onManualEntry}
          />
        ) : (
          <MeasurementCard
            tilt={tilt}
            heading={heading}
            onRecord={onRecord}
            onZeroAgain={returnToZeroing}
            onManualEntry={onManualEntry}
          />
        )
      }
    />
  );
}
