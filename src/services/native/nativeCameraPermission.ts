import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type { CameraPermission } from '../camera';

function getPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

export const nativeCameraPermission: CameraPermission = {
  check: async () =>
    (await check(getPermission())) === RESULTS.GRANTED ? 'granted' : 'denied',
  async request() {
    const status = await check(getPermission());
    // The library's `denied` means that the system may still show its prompt.
    const finalStatus =
      status === RESULTS.DENIED ? await request(getPermission()) : status;
    return finalStatus === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
