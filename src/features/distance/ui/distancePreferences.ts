import { z } from 'zod';

import { createCapturePreference } from '../../../components/camera/captureSettings';
import type { CameraPosition } from '../../../services/camera';
import type { Preference } from '../../../store/preferenceDefinitions';
import {
  MAX_FOCAL_LENGTH_RATIO,
  MIN_FOCAL_LENGTH_RATIO,
} from '../core/distanceEstimate';

/** The front camera comes first, because a chart's screen already faces the patient. */
export const DISTANCE_CAPTURE_SETTINGS = createCapturePreference(
  'distance-meter',
  { position: 'front', isFlashOn: false },
);

const focalLengthRatioSchema = z
  .number()
  .min(MIN_FOCAL_LENGTH_RATIO)
  .max(MAX_FOCAL_LENGTH_RATIO);

export function createFocalLengthPreference(
  position: CameraPosition,
): Preference<number | null> {
  return {
    key: `focalLengthRatio:${position}`,
    schema: focalLengthRatioSchema,
    defaultValue: null,
  };
}
