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

function observeSensor(
  sensor: Observable<SensorData>,
  type: keyof typeof SensorTypes,
): Observable<SensorData> {
  return defer(() => {
    setUpdateIntervalForType(SensorTypes[type], SAMPLE_INTERVAL_MS);
    return sensor;
  });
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
        // Consumers low-pass filter the up vector; a second filter here would delay settling.
        catchError(() => observeSensor(accelerometer, 'accelerometer')),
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
