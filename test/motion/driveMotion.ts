import { act } from '@testing-library/react-native';

import { createPose, readRotationRate, readUpVector } from './devicePose';

const SAMPLE_INTERVAL_MS = 20;

/** Moves the device behind the fake motion service. It needs Jest's fake timers. */
export function createMotionDriver({ device }) {
  let angles = { rollDeg: 0, pitchDeg: 0, headingDeg: 0 };

  function emitSample(nextAngles) {
    const pose = createPose(nextAngles);
    const rate = readRotationRate(createPose(angles), pose, SAMPLE_INTERVAL_MS);
    angles = nextAngles;
    act(() => {
      jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
      const timestampMs = Date.now();
      device.upVectorObservers.forEach(observer =>
        observer.onSample({ ...readUpVector(pose), timestampMs }),
      );
      device.rotationRateObservers.forEach(observer =>
        observer.onSample({ ...rate, timestampMs }),
      );
    });
  }

  function holdStill(durationMs = 300) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
      emitSample(angles);
    }
  }

  /** Moves steadily to the given angles, then holds until the filter settles. */
  function moveTo(changes, stepCount = 1) {
    const start = angles;
    const end = { ...start, ...changes };
    emitSample(start);
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
      const interpolate = name =>
        start[name] + ((end[name] - start[name]) * stepIndex) / stepCount;
      emitSample({
        rollDeg: interpolate('rollDeg'),
        pitchDeg: interpolate('pitchDeg'),
        headingDeg: interpolate('headingDeg'),
      });
    }
    holdStill();
  }

  return { moveTo, holdStill };
}

export function reportUnavailable(observers) {
  act(() => observers.forEach(observer => observer.onUnavailable()));
}
