import { calculateDeviceTilt } from '../../src/core/deviceTilt';
import { createRandom } from '../../src/core/random';
import { createUpVectorFilter } from '../../src/core/upVectorFilter';
import {
  convertGravityToUp,
  rotateToScreenAxes,
} from '../../src/services/native/sensorAxes';
import { createPose, readRawGravity } from './devicePose';

const STEP_TIME_MS = 1000;
const DURATION_MS = 3000;
export const TOLERANCE_DEG = 0.5;

/** Steps on the screen's own axes. The last two cross the 0/180 wrap of the axis and the ±180 wrap of the roll. */
const ROLL_STEPS_DEG = [
  [0, 5],
  [20, -25],
  [0, 90],
  [87, 93],
  [177, -177],
];

export function listTraceCases(seedCount) {
  return ['ios', 'android']
    .flatMap(platform =>
      [0, 90, 180, 270].flatMap(displayRotationDeg =>
        ROLL_STEPS_DEG.flatMap(([startRollDeg, endRollDeg]) =>
          Array.from({ length: seedCount }, () => ({
            platform,
            displayRotationDeg,
            startRollDeg,
            endRollDeg,
          })),
        ),
      ),
    )
    .map((traceCase, seed) => ({ ...traceCase, seed }));
}

/**
 * Runs a roll step with tremor through the axis conversion and the filter. The tremor is 1° peak
 * at 8 to 12 Hz plus uniform noise of ±0.3°, at a pitch of up to ±30°. Android drops samples, so
 * its intervals are 20 or 40 ms.
 */
export function measureTrace({
  platform,
  displayRotationDeg,
  startRollDeg,
  endRollDeg,
  seed,
}) {
  const random = createRandom(seed);
  const frequencyHz = 8 + 4 * random();
  const phaseRad = 2 * Math.PI * random();
  const pitchDeg = 60 * random() - 30;
  const filterUpVector = createUpVectorFilter();
  let settlingMs = 0;
  let maxErrorDeg = 0;
  let isSettled = false;

  for (
    let timeMs = 0;
    timeMs < DURATION_MS;
    timeMs += platform === 'android' && random() < 0.3 ? 40 : 20
  ) {
    const tremorDeg =
      Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000 + phaseRad) +
      0.6 * (random() - 0.5);
    const screenRollDeg = timeMs < STEP_TIME_MS ? startRollDeg : endRollDeg;
    const pose = createPose({
      rollDeg: displayRotationDeg + screenRollDeg + tremorDeg,
      pitchDeg,
    });
    const up = rotateToScreenAxes(
      convertGravityToUp(readRawGravity(pose, platform), platform),
      displayRotationDeg,
    );
    const { rollDeg } = calculateDeviceTilt(
      filterUpVector({ ...up, timestampMs: timeMs }),
    );
    const errorDeg = Math.abs(((rollDeg - endRollDeg + 540) % 360) - 180);
    const sinceStepMs = timeMs - STEP_TIME_MS;
    if (!isSettled) {
      settlingMs = sinceStepMs;
    }
    isSettled = sinceStepMs >= 0 && errorDeg <= TOLERANCE_DEG;
    if (sinceStepMs >= 300) {
      maxErrorDeg = Math.max(maxErrorDeg, errorDeg);
    }
  }
  return { settlingMs, maxErrorDeg };
}
