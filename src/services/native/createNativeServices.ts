import LinearGradient from 'react-native-linear-gradient';

import { createSqlRepository } from '../../storage/createSqlRepository';
import type { Services } from '../Services';
import { nativeCamera } from './nativeCamera';
import { nativeCameraPermission } from './nativeCameraPermission';
import { createNativeDisplay } from './nativeDisplay';
import { nativeFaceDetector } from './nativeFaceDetector';
import { nativeFiles } from './nativeFiles';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativeMotion } from './nativeMotion';
import { nativePreferences } from './nativePreferences';
import { nativeSharing } from './nativeSharing';
import { openSqliteExecutor } from './openSqliteExecutor';

export function createNativeServices(): Services {
  return {
    repository: createSqlRepository(openSqliteExecutor),
    preferences: nativePreferences,
    files: nativeFiles,
    sharing: nativeSharing,
    display: createNativeDisplay(),
    Gradient: LinearGradient,
    cameraPermission: nativeCameraPermission,
    camera: nativeCamera,
    faceDetector: nativeFaceDetector,
    imageProcessor: nativeImageProcessor,
    motion: nativeMotion,
  };
}
