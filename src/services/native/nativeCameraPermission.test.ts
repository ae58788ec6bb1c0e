import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { nativeCameraPermission } from './nativeCameraPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])(
  'prompts on %s while the system still allows it',
  async (platform, expectedPermission) => {
    Platform.OS = platform;
    check.mockResolvedValue('denied');
    request.mockResolvedValue('granted');
    expect(await nativeCameraPermission.request()).toBe('granted');
    expect(request).toHaveBeenCalledWith(expectedPermission);
  },
);

it.each(['blocked', 'unavailable'])(
  'reports %p as denied without a prompt',
  async status => {
    check.mockResolvedValue(status);
    expect(await nativeCameraPermission.request()).toBe('denied');
    expect(request).not.toHaveBeenCalled();
  },
);
