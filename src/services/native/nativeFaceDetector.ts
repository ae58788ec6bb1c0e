import type { DetectedFace } from '../../types/photo';
import type { FaceDetector } from '../camera';
import { findNativeFaces } from './findNativeFaces';
import type { NativeFace } from './specs/NativeDeviceOptics';

/** Assigns the eyes by position, because the detectors disagree on whose left "left" is. */
function convertFace({
  bounds,
  firstEye,
  secondEye,
  yawDeg,
}: NativeFace): DetectedFace {
  const [rightEye, leftEye] =
    firstEye.x < secondEye.x ? [firstEye, secondEye] : [secondEye, firstEye];
  return { bounds, rightEye, leftEye, absoluteYawDeg: Math.abs(yawDeg) };
}

export const nativeFaceDetector: FaceDetector = {
  detectFaces: async photo => (await findNativeFaces(photo)).map(convertFace),
};
