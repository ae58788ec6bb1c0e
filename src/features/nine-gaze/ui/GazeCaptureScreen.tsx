import type { ReactElement } from 'react';

import {
  CaptureScreen,
  type Capture,
} from '../../../components/camera/CaptureScreen';
import { createCapturePreference } from '../../../components/camera/captureSettings';
import { StepPrompt } from '../../../components/camera/StepPrompt';
import type { TemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { Button } from '../../../components/ui/Button';
import { useServices } from '../../../services/ServicesContext';
import { CELL_WIDTH_PX, chooseCropRect } from '../core/composite';
import {
  GAZE_ROWS,
  getAspectRatio,
  isTilt,
  POSITION_TEXTS,
  TILT_ROW,
  type PositionId,
  type PositionPhotos,
} from '../core/gazePositions';
import { NINE_GAZE_METHOD } from '../core/methods';
import { PositionGrid } from './PositionGrid';

const CAPTURE_SETTINGS = createCapturePreference('nine-gaze', {
  position: 'back',
  isFlashOn: false,
});

function getInstruction(id: PositionId): string {
  if (isTilt(id)) {
    return 'Keep the device level, with the patient looking at the camera.';
  }
  return GAZE_ROWS[2]?.some(downGazeId => downGazeId === id)
    ? 'Lift the upper lids. Keep the head still and both eyes in the guide.'
    : 'Keep the head still and both eyes in the guide.';
}

interface GazeCaptureScreenProps {
  title: string;
  positionId: PositionId;
  photos: PositionPhotos;
  temporaryFiles: TemporaryFiles;
  onSelect: (id: PositionId) => void;
  /** `uri` is tracked by `temporaryFiles`. */
  onPhoto: (id: PositionId, uri: string) => void;
  onReview: () => void;
  onBack?: () => void;
}

export function GazeCaptureScreen({
  positionId,
  photos,
  onSelect,
  onPhoto,
  onReview,
  ...screenProps
}: GazeCaptureScreenProps): ReactElement {
  const { imageProcessor } = useServices();
  const { temporaryFiles } = screenProps;
  const hasPhotos = Object.keys(photos).length > 0;

  /** Only the crop is kept, so that at most one full-size photo exists at a time. */
  async function cropCapture(capture: Capture): Promise<void> {
    const { photo, faces, guideRect } = capture;
    try {
      const rect = chooseCropRect(positionId, photo, faces, guideRect);
      const { uri } = await imageProcessor.crop(photo, rect, CELL_WIDTH_PX);
      temporaryFiles.track(uri);
      onPhoto(positionId, uri);
    } finally {
      temporaryFiles.discard(photo.uri);
    }
  }

  const reviewButton = hasPhotos && (
    <Button variant="secondary" label="Review" onPress={onReview} />
  );
  return (
    <CaptureScreen
      {...screenProps}
      method={NINE_GAZE_METHOD}
      settingsPreference={CAPTURE_SETTINGS}
      guideAspectRatio={getAspectRatio(positionId)}
      topControls={
        <PositionGrid
          rows={isTilt(positionId) ? [TILT_ROW] : GAZE_ROWS}
          photos={photos}
          selectedId={positionId}
          onSelect={onSelect}
        />
      }
      prompt={
        <StepPrompt
          title={`“${POSITION_TEXTS[positionId].prompt}”`}
          instruction={getInstruction(positionId)}
          accessory={
            hasPhotos && (
              <Button variant="text" label="Review" onPress={onReview} />
            )
          }
        />
      }
      fallback={reviewButton}
      onCapture={cropCapture}
    />
  );
}
