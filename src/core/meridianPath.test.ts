import { calculateMeridianPoint, createMeridianPath } from './meridianPath';

const CENTER = { x: 100, y: 100 };

describe('meridian paths', () => {
  it.each([
    [0, { x: 110, y: 100 }],
    [45, { x: 107.07, y: 92.93 }],
    [90, { x: 100, y: 90 }],
    [180, { x: 90, y: 100 }],
  ])(
    'puts %p° at %p, anticlockwise from the right',
    (angleDeg, expectedPoint) => {
      expect(calculateMeridianPoint(CENTER, 10, angleDeg)).toEqual(
        expectedPoint,
      );
    },
  );

  it('draws a diameter by default', () => {
    expect(createMeridianPath(CENTER, 90, 10)).toBe('M100 110L100 90');
  });
});
