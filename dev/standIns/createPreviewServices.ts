import { MM_PER_INCH } from '../../src/core/displayScale';
import { createHoldCounter } from '../../src/services/createHoldCounter';
import type { Display, Release, Services } from '../../src/services/Services';
import { previewDevice } from '../previewDevice';
import {
  createPreviewFiles,
  createPreviewPreferences,
  createPreviewRepository,
} from './createStorageStandIns';
import {
  previewCamera,
  previewCameraPermission,
  previewFaceDetector,
} from './previewCamera';
import { PreviewGradient } from './PreviewGradient';
import { previewImageProcessor } from './previewImageProcessor';
import { previewMotion } from './previewMotion';
import type { PreviewStorage } from './previewStorage';

/** Layout units per inch of a 460 ppi phone at 3×, and of a 264 ppi tablet at 2×. */
const DP_PER_INCH = { phone: 460 / 3, tablet: 132 };

function createFlagHold(
  flagName: 'isKeptAwake' | 'isBrightnessForced',
): () => Release {
  return createHoldCounter(
    () => previewDevice.update({ [flagName]: true }),
    () => previewDevice.update({ [flagName]: false }),
  );
}

function createPreviewDisplay(): Display {
  const shortSideDp = Math.min(screen.width, screen.height);
  const longSideDp = Math.max(screen.width, screen.height);
  const dpPerInch =
    Math.min(innerWidth, innerHeight) < 600
      ? DP_PER_INCH.phone
      : DP_PER_INCH.tablet;
  return {
    getScreenInfo: () => ({
      deviceModel: 'Browser preview',
      pixelRatio: devicePixelRatio,
      shortSideDp,
      longSideDp,
      reportedPxPerMm: (dpPerInch * devicePixelRatio) / MM_PER_INCH,
    }),
    holdAwake: createFlagHold('isKeptAwake'),
    holdMaxBrightness: createFlagHold('isBrightnessForced'),
  };
}

export function createPreviewServices(storage: PreviewStorage): Services {
  return {
    repository: createPreviewRepository(storage),
    preferences: createPreviewPreferences(storage),
    files: createPreviewFiles(storage),
    sharing: {
      shareText: async text =>
        previewDevice.update({ lastSharedContent: text }),
      shareImage: async () =>
        previewDevice.update({ lastSharedContent: 'A JPEG image' }),
    },
    display: createPreviewDisplay(),
    Gradient: PreviewGradient,
    cameraPermission: previewCameraPermission,
    camera: previewCamera,
    faceDetector: previewFaceDetector,
    imageProcessor: previewImageProcessor,
    motion: previewMotion,
  };
}
