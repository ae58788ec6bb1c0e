import { createPose, readRawGravity } from '../../../test/motion/devicePose';
import { loadNativeMotion } from '../../../test/motion/mockNativeSensors';
import { calculateDeviceTilt } from '../../core/deviceTilt';

async function subscribeToSensor(
  subscriptionName,
  { platform = 'android', rotationDeg = 0, missingSensors = [] } = {},
) {
  jest.resetModules();
  jest.useFakeTimers();
  require('react-native').Platform.OS = platform;
  const native = loadNativeMotion({ missingSensors });
  native.display.rotationDeg = rotationDeg;
  const observer = { onSample: jest.fn(), onUnavailable: jest.fn() };
  const unsubscribe = native.nativeMotion[subscriptionName](observer);
  await jest.advanceTimersByTimeAsync(1);
  const getLastSample = () => observer.onSample.mock.lastCall[0];
  return { ...native, observer, unsubscribe, getLastSample };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each([0, 90, 180, 270])(
    'reports roll and pitch in screen axes at display rotation %p°',
    async rotationDeg => {
      const { emitRawSample, getLastSample } = await subscribeToSensor(
        'subscribeToUpVector',
        { platform, rotationDeg },
      );

      emitRawSample(
        'gravity',
        readRawGravity(
          createPose({ rollDeg: rotationDeg + 5, pitchDeg: 10 }),
          platform,
        ),
      );

      expect(calculateDeviceTilt(getLastSample())).toEqual({
        rollDeg: expect.closeTo(5),
        pitchDeg: expect.closeTo(10),
      });
    },
  );

  it('falls back to the accelerometer without a gravity sensor', async () => {
    const { emitRawSample, getLastSample } = await subscribeToSensor(
      'subscribeToUpVector',
      { platform, missingSensors: ['gravity'] },
    );

    emitRawSample(
      'accelerometer',
      readRawGravity(createPose({ rollDeg: -5 }), platform),
    );

    expect(calculateDeviceTilt(getLastSample()).rollDeg).toBeCloseTo(-5);
  });

  it('keeps the sign of the rotation rate and converts it to screen axes', async () => {
    const { emitRawSample, getLastSample } = await subscribeToSensor(
      'subscribeToRotationRate',
      { platform, rotationDeg: 90 },
    );

    // After a quarter turn anticlockwise, the device's x axis points to the top of the interface.
    emitRawSample('gyroscope', { x: 1, y: 0, z: 2 }, 1234);

    expect(getLastSample()).toEqual({
      x: expect.closeTo(0),
      y: 1,
      z: 2,
      timestampMs: 1234,
    });
  });
});

it('follows a half turn of the display', async () => {
  const { emitRawSample, getLastSample, display } = await subscribeToSensor(
    'subscribeToUpVector',
    { rotationDeg: 90 },
  );

  display.rotationDeg = 270;
  await jest.advanceTimersByTimeAsync(150);
  emitRawSample(
    'gravity',
    readRawGravity(createPose({ rollDeg: 270 }), 'android'),
  );

  expect(calculateDeviceTilt(getLastSample()).rollDeg).toBeCloseTo(0);
});

it.each([
  ['subscribeToUpVector', ['gravity', 'accelerometer']],
  ['subscribeToRotationRate', ['gyroscope']],
])(
  '%s reports a missing sensor on every subscription',
  async (name, missingSensors) => {
    const { observer, nativeMotion } = await subscribeToSensor(name, {
      missingSensors,
    });

    nativeMotion[name](observer);
    await jest.advanceTimersByTimeAsync(1);

    expect(observer.onUnavailable).toHaveBeenCalledTimes(2);
  },
);

it('stops the sensor and the rotation poll on unsubscribe', async () => {
  const { sensors, unsubscribe } = await subscribeToSensor(
    'subscribeToUpVector',
  );
  expect(sensors.gravity.isRunning).toBe(true);

  unsubscribe();

  expect(sensors.gravity.isRunning).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('never starts a sensor that is unsubscribed before its availability is known', async () => {
  const { sensors, nativeMotion, observer } = await subscribeToSensor(
    'subscribeToUpVector',
  );

  nativeMotion.subscribeToRotationRate(observer)();
  await jest.advanceTimersByTimeAsync(1);

  expect(sensors.gyroscope.isRunning).toBe(false);
});
