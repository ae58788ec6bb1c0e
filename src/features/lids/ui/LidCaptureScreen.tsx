import type { ComponentProps, ReactElement } from 'react';

import { CaptureScreen } from '../../../components/camera/CaptureScreen';
import { createCapturePreference } from '../../../components/camera/captureSettings';
import { LID_PHOTO_METHOD } from '../core/methods';

/** The flash makes the light reflex. */
const CAPTURE_SETTINGS = createCapturePreference('lid-measurement', {
  position: 'back',
  isFlashOn: true,
});

export const EYES_ASPECT_RATIO = 2.4;

export function LidCaptureScreen(
  props: Omit<
    ComponentProps<typeof CaptureScreen>,
    'method' | 'settingsPreference' | 'guideAspectRatio'
  >,
): ReactElement {
  return (
    <CaptureScreen
      {...props}
      method={LID_PHOTO_METHOD}
      settingsPreference={CAPTURE_SETTINGS}
      guideAspectRatio={EYES_ASPECT_RATIO}
    />
  );
}
