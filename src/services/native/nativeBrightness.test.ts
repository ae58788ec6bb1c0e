import { NativeModules, Platform } from 'react-native';

let level;

NativeModules.RNDeviceBrightness = {
  getBrightnessLevel: jest.fn(async () => level),
  setBrightnessLevel: jest.fn(async newLevel => {
    level = newLevel;
  }),
};

const { getBrightnessLevel, setBrightnessLevel } =
  NativeModules.RNDeviceBrightness;
const { createBrightnessHold } = require('./nativeBrightness');

const flushQueue = () => new Promise(setImmediate);

beforeEach(() => {
  level = 0.4;
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

it('forces the maximum while held', async () => {
  createBrightnessHold()();
  await flushQueue();
  expect(level).toBe(1);
});

it('restores the earlier level on iOS, even when released at once', async () => {
  createBrightnessHold()()();
  await flushQueue();
  expect(setBrightnessLevel.mock.calls).toEqual([[1], [0.4]]);
});

it('stays at the maximum until the last hold is released', async () => {
  const hold = createBrightnessHold();
  const releaseFirst = hold();
  hold();
  releaseFirst();
  await flushQueue();
  expect(level).toBe(1);
});

it('does not take its own forced level for the original when one screen follows another', async () => {
  const hold = createBrightnessHold();
  hold()();
  await flushQueue();
  getBrightnessLevel.mockImplementationOnce(async () => 1);
  hold()();
  await flushQueue();
  getBrightnessLevel.mockReset().mockImplementation(async () => level);
  expect(level).toBe(0.4);
});

it('removes the override on Android without calling a getter', async () => {
  Platform.OS = 'android';
  createBrightnessHold()()();
  await flushQueue();
  expect(level).toBe(-1);
  expect(getBrightnessLevel).not.toHaveBeenCalled();
});
