import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Dimensions } from 'react-native';
import { getDeviceId } from 'react-native-device-info';

import type { ScreenInfo } from '../../core/displayScale';
import { createHoldCounter } from '../createHoldCounter';
import type { Display } from '../Services';
import { createBrightnessHold } from './nativeBrightness';
import { calculateReportedPxPerMm } from './reportedDensity';
import DeviceOptics from './specs/NativeDeviceOptics';

function getScreenInfo(): ScreenInfo {
  const { width, height, scale: pixelRatio } = Dimensions.get('screen');
  const deviceModel = getDeviceId();
  return {
    deviceModel,
    pixelRatio,
    // Rounded, so that the stored signature survives any float conversion.
    shortSideDp: Math.round(Math.min(width, height)),
    longSideDp: Math.round(Math.max(width, height)),
    reportedPxPerMm: calculateReportedPxPerMm(
      DeviceOptics.getDisplayDensity(),
      deviceModel,
      pixelRatio,
    ),
  };
}

export function createNativeDisplay(): Display {
  return {
    getScreenInfo,
    holdAwake: createHoldCounter(activateKeepAwake, deactivateKeepAwake),
    holdMaxBrightness: createBrightnessHold(),
  };
}
