import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Dimensions } from 'react-native';
import { getDeviceId } from 'react-native-device-info';

import { createNativeDisplay } from './nativeDisplay';
import DeviceOptics from './specs/NativeDeviceOptics';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getDeviceId: jest.fn() }));
jest.mock('./specs/NativeDeviceOptics', () => ({
  getDisplayDensity: jest.fn(),
}));

function readScreenInfo(modelId, density, screen) {
  getDeviceId.mockReturnValue(modelId);
  DeviceOptics.getDisplayDensity.mockReturnValue(density);
  Dimensions.set({ window: screen, screen });
  return createNativeDisplay().getScreenInfo();
}

it.each([
  ['iPhone14,5', { nativeScale: 3 }, 3, 18.11],
  ['iPhone14,4', { nativeScale: 2.88 }, 3, 19.52],
  ['iPad13,1', { nativeScale: 2 }, 2, 10.39],
  ['iPad14,1', { nativeScale: 2 }, 2, 12.83],
  ['raven', { xdpi: 515, ydpi: 511 }, 3.5, 20.28],
])(
  'reports the density of %s in rendered pixels',
  (modelId, density, scale, expectedPxPerMm) => {
    expect(
      readScreenInfo(modelId, density, { width: 390, height: 844, scale })
        .reportedPxPerMm,
    ).toBeCloseTo(expectedPxPerMm, 2);
  },
);

it('reports no density when xdpi and ydpi disagree', () => {
  expect(
    readScreenInfo(
      'board',
      { xdpi: 400, ydpi: 300 },
      { width: 390, height: 844, scale: 3 },
    ).reportedPxPerMm,
  ).toBeNull();
});

it('gives the same screen sides in landscape', () => {
  expect(
    readScreenInfo('board', {}, { width: 914.3, height: 411.4, scale: 2.625 }),
  ).toMatchObject({ shortSideDp: 411, longSideDp: 914 });
});

it('keeps the screen awake until the last hold is released', () => {
  const { holdAwake } = createNativeDisplay();
  const [releaseFirst, releaseSecond] = [holdAwake(), holdAwake()];
  releaseFirst();
  expect([
    activateKeepAwake.mock.calls.length,
    deactivateKeepAwake.mock.calls.length,
  ]).toEqual([1, 0]);
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
