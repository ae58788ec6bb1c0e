import { convertToRadians } from '../../src/core/angles';
import type {
  Motion,
  MotionObserver,
  Unsubscribe,
} from '../../src/services/motion';
import type { Vector3 } from '../../src/types/motion';
import { previewDevice } from '../previewDevice';

const SAMPLE_INTERVAL_MS = 20;

function calculateUpVector(): Vector3 {
  const { rollDeg, pitchDeg } = previewDevice.getState();
  const roll = convertToRadians(rollDeg);
  const pitch = convertToRadians(pitchDeg);
  return {
    x: Math.sin(roll) * Math.cos(pitch),
    y: Math.cos(roll) * Math.cos(pitch),
    z: Math.sin(pitch),
  };
}

/** Timestamps advance by the nominal interval, so that a late timer does not distort an integral. */
function startSampling(
  observer: MotionObserver,
  readVector: () => Vector3,
): Unsubscribe {
  let timestampMs = Date.now();
  const timer = setInterval(() => {
    if (!previewDevice.getState().hasMotionSensors) {
      clearInterval(timer);
      observer.onUnavailable();
      return;
    }
    timestampMs += SAMPLE_INTERVAL_MS;
    observer.onSample({ ...readVector(), timestampMs });
  }, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

export const previewMotion: Motion = {
  subscribeToUpVector: observer => startSampling(observer, calculateUpVector),
  subscribeToRotationRate(observer) {
    let previousHeadingDeg = previewDevice.getState().headingDeg;
    return startSampling(observer, () => {
      const { headingDeg } = previewDevice.getState();
      const rate =
        convertToRadians(headingDeg - previousHeadingDeg) /
        (SAMPLE_INTERVAL_MS / 1000);
      previousHeadingDeg = headingDeg;
      const { x, y, z } = calculateUpVector();
      return { x: x * rate, y: y * rate, z: z * rate };
    });
  },
};
