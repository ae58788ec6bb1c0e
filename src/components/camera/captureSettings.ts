import { z } from 'zod';

import type { CameraPosition } from '../../services/camera';
import type { Preference } from '../../store/preferenceDefinitions';

export interface CaptureSettings {
  position: CameraPosition;
  isFlashOn: boolean;
}

const captureSettingsSchema = z.object({
  position: z.enum(['front', 'back']),
  isFlashOn: z.boolean(),
});

export function createCapturePreference(
  toolId: string,
  defaultValue: CaptureSettings,
): Preference<CaptureSettings> {
  return {
    key: `captureSettings:${toolId}`,
    schema: captureSettingsSchema,
    defaultValue,
  };
}
