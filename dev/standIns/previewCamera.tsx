import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraViewProps,
  FaceDetector,
  PermissionStatus,
} from '../../src/services/camera';
import type { DetectedFace } from '../../src/types/photo';
import { previewDevice } from '../previewDevice';
import { drawScene, FOCAL_LENGTH_RATIO, SCENE_SIZES } from './drawScene';

const facesByUri = new Map<string, DetectedFace[]>();

function PreviewCameraView({
  ref,
  isActive,
  resizeMode,
  zoomFactor = 1,
  position,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const state = useSyncExternalStore(
    previewDevice.subscribe,
    previewDevice.getState,
  );
  // A photo follows the interface's orientation.
  const { width, height } = useWindowDimensions();
  const size = width > height ? SCENE_SIZES.landscape : SCENE_SIZES.portrait;
  const reportStatus = useEffectEvent((hasCamera: boolean) =>
    hasCamera ? onReady() : onUnavailable(),
  );

  useEffect(() => reportStatus(state.hasCamera), [state.hasCamera, position]);
  useEffect(() => {
    if (canvasRef.current && isActive) {
      drawScene(canvasRef.current, state, zoomFactor);
    }
  }, [state, isActive, zoomFactor, size]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (state.failsCapture || !canvasRef.current) {
        throw new Error('capture rejected because failsCapture is true');
      }
      const faces = drawScene(canvasRef.current, state, zoomFactor);
      const uri = canvasRef.current.toDataURL('image/jpeg', 0.92);
      facesByUri.set(uri, faces);
      return {
        uri,
        focalLengthRatio: state.reportsFocalLength
          ? FOCAL_LENGTH_RATIO * zoomFactor
          : null,
      };
    },
  }));

  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
  } as const;
  return <canvas ref={canvasRef} {...size} style={style} />;
}

export const previewCamera: Camera = { View: PreviewCameraView };

/** Reports where the faces were drawn; it does not look at the pixels. */
export const previewFaceDetector: FaceDetector = {
  detectFaces: async ({ uri }) => facesByUri.get(uri) ?? [],
};

async function readPermission(): Promise<PermissionStatus> {
  return previewDevice.getState().isCameraAllowed ? 'granted' : 'denied';
}

function setDocumentVisibility(visibilityState: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

export const previewCameraPermission: CameraPermission = {
  check: readPermission,
  request: readPermission,
  /** Acts as a user who goes to Settings, allows the camera and comes back. */
  async openSettings() {
    setDocumentVisibility('hidden');
    previewDevice.update({ isCameraAllowed: true });
    setTimeout(() => setDocumentVisibility('visible'), 300);
  },
};
