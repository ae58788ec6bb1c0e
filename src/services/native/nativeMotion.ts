import { Platform } from 'react-native';
import {
  accelerometer,
  gravity,
  gyroscope,
  SensorTypes,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';
import {
  catchError,
  defer,
  exhaustMap,
  map,
  scan,
  timer,
  withLatestFrom,
  type Observable,
} from 'rxjs';

import type { Motion, MotionObserver, Unsubscribe } from '../motion';
import { convertGravityToUp, rotateToScreenAxes } from './sensorAxes';
import DeviceOptics from './specs/NativeDeviceOptics';

/** Android 12 and later throw on the library's default of 0. */
const SAMPLE_INTERVAL_MS = 20;

/** Polled, because a half turn of the display raises no event. It is shorter than the rotation's animation. */
const ROTATION_POLL_INTERVAL_MS = 150;

/** The weight of each new accelerometer sample, where there is no gravity sensor. */
const LOW_PASS_WEIGHT = 0.4;

function observeSensor(
  sensor: Observable<SensorData>,
  type: keyof typeof SensorTypes,
): Observable<SensorData> {
  return defer(() => {
    setUpdateIntervalForType(SensorTypes[type], SAMPLE_INTERVAL_MS);
    return sensor;
  });
}

function applyLowPass(previous: SensorData, sample: SensorData): SensorData {
  const blend = (axis: 'x' | 'y' | 'z'): number =>
    previous[axis] + LOW_PASS_WEIGHT * (sample[axis] - previous[axis]);
  return {
    x: blend('x'),
    y: blend('y'),
    z: blend('z'),
    timestamp: sample.timestamp,
  };
}

function subscribeInScreenAxes(
  samples: Observable<SensorData>,
  { onSample, onUnavailable }: MotionObserver,
): Unsubscribe {
  const displayRotations = timer(0, ROTATION_POLL_INTERVAL_MS).pipe(
    exhaustMap(() => DeviceOptics.getDisplayRotationDeg()),
  );
  const subscription = samples
    .pipe(withLatestFrom(displayRotations))
    .subscribe({
      next: ([sample, rotationDeg]) =>
        onSample({
          ...rotateToScreenAxes(sample, rotationDeg),
          timestampMs: sample.timestamp,
        }),
      error: () => onUnavailable(),
    });
  return () => subscription.unsubscribe();
}

export const nativeMotion: Motion = {
  subscribeToUpVector: observer =>
    subscribeInScreenAxes(
      observeSensor(gravity, 'gravity').pipe(
        catchError(() =>
          observeSensor(accelerometer, 'accelerometer').pipe(
            scan(applyLowPass),
          ),
        ),
        map(sample => ({
          ...sample,
          ...convertGravityToUp(sample, Platform.OS),
        })),
      ),
      observer,
    ),
  subscribeToRotationRate: observer =>
    subscribeInScreenAxes(observeSensor(gyroscope, 'gyroscope'), observer),
};
