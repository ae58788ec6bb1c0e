import fc from 'fast-check';

import { createPose, readUpVector } from '../../test/motion/devicePose';
import { calculateDeviceTilt, isPitchWithinLimit } from './deviceTilt';
import { createUpVectorFilter } from './upVectorFilter';

const calculatePoseTilt = angles =>
  calculateDeviceTilt(readUpVector(createPose(angles)));

describe('calculateDeviceTilt', () => {
  it('gives a positive roll when the top of the device moves to the left', () => {
    const pose = createPose({ rollDeg: 5 });
    expect(pose.y[0]).toBeLessThan(0);
    expect(calculateDeviceTilt(readUpVector(pose)).rollDeg).toBeCloseTo(5);
  });

  it('gives a pitch of 90° for a device that lies screen up', () => {
    expect(calculateDeviceTilt({ x: 0, y: 0, z: 9.81 }).pitchDeg).toBe(90);
  });

  it('recovers any roll and pitch, whatever the heading and vector length', () => {
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        createRange(-179, 179),
        createRange(-85, 85),
        createRange(-180, 180),
        createRange(0.01, 100),
        (rollDeg, pitchDeg, headingDeg, length) => {
          const { x, y, z } = readUpVector(
            createPose({ rollDeg, pitchDeg, headingDeg }),
          );
          const tilt = calculateDeviceTilt({
            x: x * length,
            y: y * length,
            z: z * length,
          });
          expect(tilt.rollDeg).toBeCloseTo(rollDeg, 6);
          expect(tilt.pitchDeg).toBeCloseTo(pitchDeg, 6);
        },
      ),
      { seed: 1 },
    );
  });
});

it.each([
  [30, true],
  [-30, true],
  [30.1, false],
  [-30.1, false],
])('a pitch of %p° is within a limit of 30°: %p', (pitchDeg, expected) => {
  expect(isPitchWithinLimit(calculatePoseTilt({ pitchDeg }), 30)).toBe(
    expected,
  );
});

it.each([60_000, -60_000])(
  'discards earlier samples after a clock jump of %p ms',
  jumpMs => {
    const filterUpVector = createUpVectorFilter();
    filterUpVector({ x: 1, y: 0, z: 0, timestampMs: 0 });
    expect(filterUpVector({ x: 0, y: 1, z: 0, timestampMs: jumpMs })).toEqual({
      x: 0,
      y: 1,
      z: 0,
    });
  },
);
