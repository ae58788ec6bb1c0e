import { useState, type ReactElement, type ReactNode } from 'react';

import {
  CaptureScreen,
  type Capture,
} from '../../../components/camera/CaptureScreen';
import { StepPrompt } from '../../../components/camera/StepPrompt';
import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { usePreference } from '../../../hooks/usePreference';
import { useStoreDispatch } from '../../../store/store';
import { showToast } from '../../../store/toastSlice';
import { getLongSidePx } from '../core/distanceEstimate';
import { CAMERA_DISTANCE_METHOD } from '../core/methods';
import {
  createFocalLengthPreference,
  DISTANCE_CAPTURE_SETTINGS,
} from './distancePreferences';
import {
  DistanceReviewScreen,
  type DistanceOutputProps,
} from './DistanceReviewScreen';
import { FocalCalibrationScreen } from './FocalCalibrationScreen';

const FACE_GUIDE_ASPECT_RATIO = 0.8;

interface DistanceFlowProps extends DistanceOutputProps {
  /** Shown when there is no camera to use. */
  manualEntry: ReactNode;
}

/** Takes a photo, calibrates the camera if its focal length is unknown, and shows the distance. */
export function DistanceFlow({
  manualEntry,
  ...outputProps
}: DistanceFlowProps): ReactElement {
  const dispatch = useStoreDispatch();
  const temporaryFiles = useTemporaryFiles();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [isRecalibrating, setIsRecalibrating] = useState(false);
  const [{ position }] = usePreference(DISTANCE_CAPTURE_SETTINGS);
  const [calibratedRatio, storeCalibratedRatio] = usePreference(
    createFocalLengthPreference(capture?.position ?? position),
  );

  if (!capture) {
    return (
      <CaptureScreen
        title={outputProps.title}
        method={CAMERA_DISTANCE_METHOD}
        settingsPreference={DISTANCE_CAPTURE_SETTINGS}
        guideAspectRatio={FACE_GUIDE_ASPECT_RATIO}
        prompt={
          <StepPrompt
            title="Photograph the patient"
            instruction={
              isRecalibrating
                ? 'To calibrate, first measure from the camera to the eyes with a tape.'
                : 'Hold the device where it will be for the test. Centre the face, looking at the camera.'
            }
          />
        }
        fallback={manualEntry}
        temporaryFiles={temporaryFiles}
        onCapture={setCapture}
      />
    );
  }

  const { photo } = capture;
  const retake = (): void => {
    temporaryFiles.discard(photo.uri);
    setCapture(null);
  };
  const isReported = photo.focalLengthPx !== null;
  const focalLengthPx =
    photo.focalLengthPx ??
    (calibratedRatio === null || isRecalibrating
      ? null
      : calibratedRatio * getLongSidePx(photo));

  return focalLengthPx === null ? (
    <FocalCalibrationScreen
      capture={capture}
      onSave={ratio => {
        storeCalibratedRatio(ratio);
        setIsRecalibrating(false);
        dispatch(showToast({ kind: 'success', message: 'Camera calibrated' }));
        retake();
      }}
      onRetake={retake}
    />
  ) : (
    <DistanceReviewScreen
      {...outputProps}
      capture={capture}
      focalLengthPx={focalLengthPx}
      onRetake={retake}
      onRecalibrate={
        isReported
          ? undefined
          : () => {
              setIsRecalibrating(true);
              retake();
            }
      }
    />
  );
}
