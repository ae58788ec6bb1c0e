import fc from 'fast-check';

import { createPose } from '../../../../test/motion/devicePose';
import { calculateMeridianPoint } from '../../../core/meridianPath';
import { calculateDragAngleDeg } from './dialGeometry';
import { calculateFrameRollDeg } from './frameRoll';
import {
  calculateMeasuredAxisDeg,
  calculateMisalignmentDeg,
  describeCorrection,
  describePosition,
} from './toricAlignment';

const axisDeg = fc.integer({ min: 1, max: 180 });
const rollDeg = fc.integer({ min: -180, max: 180 });
const CENTER = { x: 100, y: 100 };

it('reads the direction in the world of the line that is drawn on the screen', () => {
  fc.assert(
    fc.property(axisDeg, rollDeg, (lineAngleDeg, deviceRollDeg) => {
      const pose = createPose({ rollDeg: deviceRollDeg });
      const end = calculateMeridianPoint({ x: 0, y: 0 }, 1000, lineAngleDeg);
      // Screen y grows downwards; the device's y axis points to its top.
      const [worldX, worldY] = [0, 1].map(
        index => end.x * pose.x[index] - end.y * pose.y[index],
      );
      const measuredRad =
        (calculateMeasuredAxisDeg(lineAngleDeg, deviceRollDeg) * Math.PI) / 180;
      expect(
        worldX * Math.sin(measuredRad) - worldY * Math.cos(measuredRad),
      ).toBeCloseTo(0, 1);
    }),
    { seed: 1 },
  );
});

it('gives a correction that reaches the target when it is followed', () => {
  fc.assert(
    fc.property(
      axisDeg,
      axisDeg,
      rollDeg,
      (targetAxisDeg, lineAngleDeg, startRollDeg) => {
        const readAxes = deviceRollDeg => ({
          targetAxisDeg,
          measuredAxisDeg: calculateMeasuredAxisDeg(
            lineAngleDeg,
            deviceRollDeg,
          ),
        });
        const [, sizeText = '0', direction] =
          /(\d+)° (\w+)/.exec(
            describeCorrection(readAxes(startRollDeg), false),
          ) ?? [];
        const turnDeg =
          direction === 'clockwise' ? -Number(sizeText) : Number(sizeText);
        expect(Math.abs(turnDeg)).toBeLessThanOrEqual(90);
        expect(
          describeCorrection(readAxes(startRollDeg + turnDeg), false),
        ).toBe('On target');
      },
    ),
    { seed: 2 },
  );
});

it.each([
  [2, 178, 4],
  [178, 2, -4],
  [180, 180, 0],
  [180, 90, 90],
  [90, 180, 90],
])(
  'an axis of %p° against a target of %p° is misaligned by %p°',
  (measuredAxisDeg, targetAxisDeg, expectedDeg) => {
    expect(calculateMisalignmentDeg({ measuredAxisDeg, targetAxisDeg })).toBe(
      expectedDeg,
    );
  },
);

it.each([
  [95, 90, 'Lens at 95°, 5° anticlockwise of target'],
  [177, 2, 'Lens at 177°, 5° clockwise of target'],
  [180, 180, 'Lens at 180°, on target'],
])(
  'describes a lens at %p° with a target of %p°',
  (measuredAxisDeg, targetAxisDeg, expected) => {
    expect(describePosition('postop', { measuredAxisDeg, targetAxisDeg })).toBe(
      expected,
    );
  },
);

it.each([
  ['the top end to the left', { x: 100, y: 0 }, { x: 0, y: 0 }, 45],
  ['the bottom end to the left', { x: 100, y: 200 }, { x: 0, y: 200 }, -45],
  ['the left end across the wrap', { x: 0, y: 99 }, { x: 0, y: 101 }, 1.146],
  ['through the centre', { x: 99, y: 99 }, { x: 101, y: 99 }, 0],
])('dragging %s turns the line', (_, start, end, expectedDeg) => {
  expect(calculateDragAngleDeg(CENTER, start, end)).toBeCloseTo(expectedDeg);
});

it.each([
  [[4, 5, 6], 5],
  [[179.5, -179.5], 180],
  [[4, 6.1], null],
  [[5, null], null],
  [[], null],
])(
  'a frame exposed during rolls of %j has a roll of %p',
  (rollsDeg, expectedDeg) => {
    expect(calculateFrameRollDeg(rollsDeg)).toBe(expectedDeg);
  },
);
