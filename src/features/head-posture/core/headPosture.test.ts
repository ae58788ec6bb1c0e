import fc from 'fast-check';

import {
  createPose,
  readRotationRate,
  readUpVector,
} from '../../../../test/motion/devicePose';
import { calculateDeviceTilt } from '../../../core/deviceTilt';
import { advanceHeading, ZEROED_HEADING } from './headingTracker';
import { convertToHeadPosture, getDirection } from './headPosture';

const UP = { x: 0, y: 1, z: 0 };
const createRate = timestampMs => ({ x: 0, y: 0, z: 0, timestampMs });

/** Eases the device from square to the shoulders into `angles` over 2 s, and measures it. */
function measurePosture({ rollDeg = 0, pitchDeg = 0, headingDeg = 0 }) {
  const getPose = timeMs => {
    const fraction = (1 - Math.cos((Math.PI * timeMs) / 2000)) / 2;
    return createPose({
      rollDeg: rollDeg * fraction,
      pitchDeg: pitchDeg * fraction,
      headingDeg: headingDeg * fraction,
    });
  };
  let track = ZEROED_HEADING;
  for (let timestampMs = 0; timestampMs <= 2000; timestampMs += 20) {
    const rate = readRotationRate(
      getPose(timestampMs - 1),
      getPose(timestampMs + 1),
      2,
    );
    track = advanceHeading(
      track,
      { ...rate, timestampMs },
      readUpVector(getPose(timestampMs)),
    );
  }
  return convertToHeadPosture(
    calculateDeviceTilt(readUpVector(getPose(2000))),
    track.headingDeg,
  );
}

// The patient faces +z, so the patient's left is +x. The device is parallel to the face:
// its y axis points to the crown and its z axis along the nose.
describe.each([15, -15])('with the device moved by %p°', angleDeg => {
  it('names the shoulder towards which the crown moves', () => {
    const [crownX] = createPose({ rollDeg: angleDeg }).y;
    expect(
      getDirection('tilt', measurePosture({ rollDeg: angleDeg }).tiltDeg),
    ).toBe(crownX > 0 ? 'left shoulder' : 'right shoulder');
  });

  it('names the side towards which the nose points', () => {
    const [noseX] = createPose({ headingDeg: angleDeg }).z;
    expect(
      getDirection('turn', measurePosture({ headingDeg: angleDeg }).turnDeg),
    ).toBe(noseX > 0 ? 'left' : 'right');
  });

  it('says chin up when the nose points above the horizon', () => {
    const [, noseY] = createPose({ pitchDeg: angleDeg }).z;
    expect(
      getDirection('chin', measurePosture({ pitchDeg: angleDeg }).chinDeg),
    ).toBe(noseY > 0 ? 'up' : 'down');
  });
});

it('separates the three angles of a combined posture to 0.05°', () => {
  const angle = fc.integer({ min: -50, max: 50 });
  fc.assert(
    fc.property(angle, angle, angle, (rollDeg, pitchDeg, headingDeg) => {
      expect(measurePosture({ rollDeg, pitchDeg, headingDeg })).toEqual({
        tiltDeg: expect.closeTo(rollDeg, 1),
        turnDeg: expect.closeTo(headingDeg, 1),
        chinDeg: expect.closeTo(pitchDeg, 1),
      });
    }),
    { seed: 1 },
  );
});

it.each([
  ['a gap between samples', 300, UP],
  ['a backward clock jump', -5000, UP],
  ['a missing up vector', 20, null],
  ['a device that lies flat', 20, { x: 0, y: 0, z: 1 }],
])('loses the zero after %s', (_, timestampMs, up) => {
  const track = advanceHeading(ZEROED_HEADING, createRate(0), UP);
  expect(advanceHeading(track, createRate(timestampMs), up)).toEqual({
    status: 'interrupted',
  });
});

it.each([
  [20, 'tracking'],
  [21, 'expired'],
])('%p ms after 29.98 s the zero is %s', (timestampMs, expected) => {
  const track = {
    ...advanceHeading(ZEROED_HEADING, createRate(0), UP),
    elapsedMs: 29_980,
  };
  expect(advanceHeading(track, createRate(timestampMs), UP).status).toBe(
    expected,
  );
});
