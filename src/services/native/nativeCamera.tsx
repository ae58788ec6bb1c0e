import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';

import { clamp } from '../../core/math';
import type { Camera, CameraViewProps } from '../camera';
import { convertToUri } from './filePaths';
import DeviceOptics from './specs/NativeDeviceOptics';

/** CameraX rejects a zoom request with this when another replaces it or the camera stops. */
const CANCELED_REQUEST_PATTERN = /OperationCanceledException/;

function DeviceView({
  device,
  ref,
  isActive,
  resizeMode,
  zoomFactor = 1,
  onReady,
  onError,
}: CameraViewProps & { device: CameraDevice }): ReactElement {
  // The default format on iOS is HEIC, which Skia does not decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Android reports a `maxZoom` of 0 while CameraX has no zoom state.
  const zoom = clamp(zoomFactor, device.minZoom, Math.max(device.maxZoom, 1));
  const [isStarted, setIsStarted] = useState(false);

  useImperativeHandle(ref, () => ({
    async capture({ isFlashOn }) {
      const focalLengthRatio = await DeviceOptics.getFocalLengthRatio(
        device.id,
      ).catch(() => 0);
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: isFlashOn && device.hasFlash ? 'on' : 'off' },
        {},
      );
      return {
        uri: convertToUri(filePath),
        focalLengthRatio: focalLengthRatio > 0 ? focalLengthRatio * zoom : null,
      };
    },
  }));

  return (
    <VisionCameraView
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode={resizeMode}
      // The default mirrors front-camera photos, which would swap the eyes.
      mirrorMode="off"
      orientationSource="interface"
      // Android rejects a zoom that is set while the camera is not running.
      zoom={isStarted ? zoom : undefined}
      onStarted={() => {
        setIsStarted(true);
        onReady();
      }}
      onStopped={() => setIsStarted(false)}
      onError={error => {
        if (!CANCELED_REQUEST_PATTERN.test(error.message)) {
          onError(error);
        }
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Finds the device itself, because `useCameraDevice` gives undefined both while loading and for none. */
function NativeCameraView(props: CameraViewProps): ReactElement | null {
  const { position } = props;
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(props.onUnavailable);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      factory => {
        // On Android a `physicalDevices` filter ranks a multi-lens main camera below any auxiliary lens.
        const foundDevice = factory.getDefaultCamera(position);
        return foundDevice ? setDevice(foundDevice) : reportUnavailable();
      },
      error => reportError(error),
    );
  }, [position]);

  return device?.position === position ? (
    <DeviceView {...props} device={device} />
  ) : null;
}

export const nativeCamera: Camera = { View: NativeCameraView };
