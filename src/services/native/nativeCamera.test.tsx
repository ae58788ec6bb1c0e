import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeCamera } from './nativeCamera';
import DeviceOptics from './specs/NativeDeviceOptics';

const mockGetDefaultCamera = jest.fn();
const mockCapturePhotoToFile = jest.fn(async () => ({
  filePath: '/tmp/a.jpg',
}));

jest.mock('react-native-fs', () => ({}));
jest.mock('./specs/NativeDeviceOptics', () => ({
  getFocalLengthRatio: jest.fn(async () => 0.75),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCameraView',
  VisionCamera: {
    createDeviceFactory: async () => ({
      getDefaultCamera: mockGetDefaultCamera,
    }),
  },
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
}));

async function renderCamera(device, zoomFactor = undefined) {
  mockGetDefaultCamera.mockReturnValue(device);
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <nativeCamera.View
      {...props}
      position="front"
      isActive
      zoomFactor={zoomFactor}
      resizeMode="contain"
    />,
  );
  await act(async () => {});
  return props;
}

const getViewProps = () => screen.UNSAFE_getByType('VisionCameraView').props;

const FRONT_DEVICE = {
  id: '1',
  position: 'front',
  hasFlash: false,
  minZoom: 1,
  maxZoom: 3,
};

it('turns mirroring off and follows the interface orientation', async () => {
  await renderCamera(FRONT_DEVICE);
  expect(getViewProps()).toMatchObject({
    mirrorMode: 'off',
    orientationSource: 'interface',
  });
});

it('reports a missing camera', async () => {
  expect((await renderCamera(undefined)).onUnavailable).toHaveBeenCalled();
});

it('returns a file URI with the focal length', async () => {
  const { ref } = await renderCamera(FRONT_DEVICE);
  expect(await ref.current.capture({ isFlashOn: false })).toEqual({
    uri: 'file:///tmp/a.jpg',
    focalLengthRatio: 0.75,
  });
});

it('returns no focal length when the platform gives 0', async () => {
  const { ref } = await renderCamera(FRONT_DEVICE);
  DeviceOptics.getFocalLengthRatio.mockResolvedValueOnce(0);
  expect(
    (await ref.current.capture({ isFlashOn: false })).focalLengthRatio,
  ).toBeNull();
});

it('does not ask a camera without a flash to fire one', async () => {
  const { ref } = await renderCamera(FRONT_DEVICE);
  await ref.current.capture({ isFlashOn: true });
  expect(mockCapturePhotoToFile).toHaveBeenLastCalledWith(
    { flashMode: 'off' },
    {},
  );
});

it('sets the zoom, within the range of the device, only once the camera has started', async () => {
  await renderCamera(FRONT_DEVICE, 4);
  expect(getViewProps().zoom).toBeUndefined();
  act(() => getViewProps().onStarted());
  expect(getViewProps().zoom).toBe(3);
});

it('multiplies the focal length by the zoom', async () => {
  const { ref } = await renderCamera(FRONT_DEVICE, 2);
  expect(
    (await ref.current.capture({ isFlashOn: false })).focalLengthRatio,
  ).toBe(1.5);
});

it('opens the default camera of the requested position', async () => {
  await renderCamera(FRONT_DEVICE);
  expect(mockGetDefaultCamera).toHaveBeenLastCalledWith('front');
  expect(getViewProps().device).toBe(FRONT_DEVICE);
});

it('uses a zoom of 1 when the device reports a zoom range of 0', async () => {
  await renderCamera({ ...FRONT_DEVICE, minZoom: 0, maxZoom: 0 }, 2);
  act(() => getViewProps().onStarted());
  expect(getViewProps().zoom).toBe(1);
});

it('does not report a canceled zoom request as an error', async () => {
  const { onError } = await renderCamera(FRONT_DEVICE);
  getViewProps().onError(
    new Error(
      'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
    ),
  );
  expect(onError).not.toHaveBeenCalled();
});

it('reports a session error', async () => {
  const { onError } = await renderCamera(FRONT_DEVICE);
  const error = new Error('Camera is disabled');
  getViewProps().onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
