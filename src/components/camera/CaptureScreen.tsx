import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '../../core/math';
import {
  createGuideRect,
  getPhotoRect,
  locateGuideInPhoto,
} from '../../core/photoGeometry';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePreference } from '../../hooks/usePreference';
import type { CameraPosition } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import type { Preference } from '../../store/preferenceDefinitions';
import { colors } from '../../theme';
import type { CameraPhoto, DetectedFace, PixelRect } from '../../types/photo';
import type { MethodSource } from '../../types/result';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { CameraFrame } from './CameraFrame';
import type { CaptureSettings } from './captureSettings';
import { CornerGuides } from './CornerGuides';
import { PictureAlert } from './PictureAlert';
import { ShutterButton } from './ShutterButton';
import { useCamera } from './useCamera';
import type { TemporaryFiles } from './useTemporaryFiles';

export interface Capture {
  photo: CameraPhoto;
  faces: readonly DetectedFace[];
  /** The part of the photo that was inside the guide. */
  guideRect: PixelRect;
  position: CameraPosition;
  capturedAtMs: number;
}

interface CaptureScreenProps {
  title: string;
  method: MethodSource;
  settingsPreference: Preference<CaptureSettings>;
  guideAspectRatio: number;
  /** A `StepPrompt`, shown above the shutter. */
  prompt: ReactNode;
  topControls?: ReactNode;
  fallback?: ReactNode;
  /** Tracks each photo. It belongs to the screen that goes on using the photo. */
  temporaryFiles: TemporaryFiles;
  /** A rejection is shown as a failed capture. */
  onCapture: (capture: Capture) => void | Promise<void>;
  /** Defaults to leaving the route. */
  onBack?: () => void;
}

/** A camera with a guide, a shutter, a flash and a choice of front or back, which takes one still of a face. */
export function CaptureScreen({
  settingsPreference,
  guideAspectRatio,
  prompt,
  fallback,
  temporaryFiles,
  onCapture,
  ...frameProps
}: CaptureScreenProps): ReactElement {
  const { faceDetector } = useServices();
  const [settings, setSettings] = usePreference(settingsPreference);
  const { position, isFlashOn } = settings;
  const camera = useCamera(position);
  const [viewSize, handleLayout] = useLayoutSize();

  const capture = useAsyncAction(async () => {
    const capturedAtMs = Date.now();
    const photo = await camera.capturePhoto({ isFlashOn });
    temporaryFiles.track(photo.uri);
    // Every flow can go on without a face, so a failed detection does not cost the photo.
    const faces = await faceDetector.detectFaces(photo).catch(() => []);
    const guideRect = locateGuideInPhoto(
      photo,
      viewSize ?? getPhotoRect(photo),
      guideAspectRatio,
    );
    await onCapture({ photo, faces, guideRect, position, capturedAtMs });
  });

  const otherPosition = position === 'front' ? 'back' : 'front';
  const switchAction = {
    icon: 'camera-reverse-outline',
    label: `Use the ${otherPosition} camera`,
    onPress: () => setSettings({ ...settings, position: otherPosition }),
    isDisabled: capture.isPending,
  } as const;

  const renderOverlay = (size: Size): ReactNode => (
    <>
      <Svg {...size} aria-hidden>
        <CornerGuides rect={createGuideRect(size, guideAspectRatio)} />
      </Svg>
      {capture.hasFailed && (
        <PictureAlert
          title="Could not take the photo"
          message="Try again. If it keeps failing, free some storage."
        />
      )}
    </>
  );

  return (
    <CameraFrame
      {...frameProps}
      camera={camera}
      onPictureLayout={handleLayout}
      renderOverlay={renderOverlay}
      fallback={
        <>
          {camera.problem !== 'denied' && (
            <Button variant="text" {...switchAction} />
          )}
          {fallback}
        </>
      }
      bottomControls={
        <>
          {prompt}
          <View style={styles.shutterRow}>
            <RoundButton
              icon={isFlashOn ? 'flash' : 'flash-off-outline'}
              iconColor={isFlashOn ? colors.gold : undefined}
              label={`Turn the flash ${isFlashOn ? 'off' : 'on'}`}
              onPress={() =>
                setSettings({ ...settings, isFlashOn: !isFlashOn })
              }
            />
            <ShutterButton
              label="Take photo"
              onPress={capture.run}
              isDisabled={!camera.isReady}
              isBusy={capture.isPending}
            />
            <RoundButton {...switchAction} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
