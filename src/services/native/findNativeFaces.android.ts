import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';

import type { Photo } from '../../types/photo';
import type { NativeFace } from './specs/NativeDeviceOptics';

/** As a fraction of the image's width. The default of 0.15 loses a face beyond about 1 m. */
const MIN_FACE_SIZE = 0.03;

let detector: ReturnType<typeof createImageFaceDetector> | undefined;

export async function findNativeFaces({ uri }: Photo): Promise<NativeFace[]> {
  detector ??= createImageFaceDetector({
    runLandmarks: true,
    minFaceSize: MIN_FACE_SIZE,
  });
  return detector.detectFaces(uri).flatMap(({ landmarks, bounds, yawAngle }) =>
    landmarks?.LEFT_EYE && landmarks.RIGHT_EYE
      ? {
          bounds,
          firstEye: landmarks.LEFT_EYE,
          secondEye: landmarks.RIGHT_EYE,
          yawDeg: yawAngle,
        }
      : [],
  );
}
