const MODULE_NAMES = {
  gravity: 'RNSensorsGravity',
  accelerometer: 'RNSensorsAccelerometer',
  gyroscope: 'RNSensorsGyroscope',
};

/**
 * Mocks the native modules under react-native-sensors and DeviceOptics, then loads the real
 * library and adapter on top. The library caches availability, so a test that changes
 * `missingSensors` must reset the module registry first.
 */
export function loadNativeMotion({ missingSensors = [] } = {}) {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const display = { rotationDeg: 0 };
  const sensors = {};

  for (const [type, moduleName] of Object.entries(MODULE_NAMES)) {
    const sensor = { isRunning: false, intervalMs: 0 };
    sensors[type] = sensor;
    NativeModules[moduleName] = {
      isAvailable: async () => {
        if (missingSensors.includes(type)) {
          throw new Error(`No ${moduleName} found`);
        }
      },
      setUpdateInterval: intervalMs => (sensor.intervalMs = intervalMs),
      startUpdates() {
        // Android 12 and later refuse a rate above 200 Hz without a permission.
        if (sensor.intervalMs < 5) {
          throw new Error(
            `intervalMs must be 5 or more, received ${sensor.intervalMs}`,
          );
        }
        sensor.isRunning = true;
      },
      stopUpdates: () => (sensor.isRunning = false),
      addListener() {},
      removeListeners() {},
    };
  }
  jest.doMock('../../src/services/native/specs/NativeDeviceOptics', () => ({
    __esModule: true,
    default: { getDisplayRotationDeg: async () => display.rotationDeg },
  }));

  return {
    nativeMotion: require('../../src/services/native/nativeMotion')
      .nativeMotion,
    display,
    sensors,
    emitRawSample(type, vector, timestamp = Date.now()) {
      if (sensors[type].isRunning) {
        DeviceEventEmitter.emit(MODULE_NAMES[type], { ...vector, timestamp });
      }
    },
  };
}
