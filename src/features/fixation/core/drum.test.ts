import fc from 'fast-check';

import {
  calculateDrumGeometry,
  calculateFrequencyHz,
  findDrumProblem,
  wrapStripeOffsetDp,
} from './drum';

// 6 dp for each mm, and a field of 65 × 100 mm.
const CONDITIONS = {
  stripeWidthDeg: 2,
  speedDegPerS: 20,
  direction: 'right',
  distanceMm: 400,
  scale: { pxPerMm: 18, pixelRatio: 3, isCalibrated: true },
  fieldSize: { width: 390, height: 600 },
};

const findMessage = (changes, unit = 'm') =>
  findDrumProblem({ ...CONDITIONS, ...changes }, unit)?.message;

describe('drum geometry', () => {
  it('makes 2° stripes at 20°/s and 40 cm 14.0 mm wide, at 140 mm/s and 5 Hz', () => {
    const { stripeWidthDp, velocityDpPerS } = calculateDrumGeometry(CONDITIONS);
    expect(stripeWidthDp / 6).toBeCloseTo(14.0, 1);
    expect(velocityDpPerS / 6).toBeCloseTo(140, 0);
    expect(calculateFrequencyHz(CONDITIONS)).toBe(5);
  });

  it.each([
    ['left', true, -1],
    ['right', true, 1],
    ['up', false, -1],
    ['down', false, 1],
  ])('moves %s', (direction, isHorizontal, expectedSign) => {
    const geometry = calculateDrumGeometry({ ...CONDITIONS, direction });
    expect([geometry.isHorizontal, Math.sign(geometry.velocityDpPerS)]).toEqual(
      [isHorizontal, expectedSign],
    );
  });

  it('wraps any travel by whole cycles to within one cycle before the field', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e7, max: 1e7 }),
        fc.integer({ min: 5, max: 900 }),
        (travelDp, cycleDp) => {
          const offsetDp = wrapStripeOffsetDp(travelDp, cycleDp);
          return (
            offsetDp >= -cycleDp &&
            offsetDp < 0 &&
            (travelDp - offsetDp) % cycleDp === 0
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('drum limits', () => {
  it('accepts 12.5 Hz', () => {
    expect(
      findMessage({ stripeWidthDeg: 1, speedDegPerS: 25 }),
    ).toBeUndefined();
  });

  it.each([
    [0.5, 15, '10°/s'],
    [1, 30, '25°/s'],
    [2, 60, '55°/s'],
  ])(
    'refuses %d° stripes at %d°/s and names %s',
    (stripeWidthDeg, speedDegPerS, expectedSpeed) => {
      expect(findMessage({ stripeWidthDeg, speedDegPerS })).toContain(
        `Use ${expectedSpeed} or less`,
      );
    },
  );

  // Two 6° stripes span 65 mm at 310 mm.
  it.each([
    ['m', '30 cm'],
    ['ft', '11.8 in'],
  ])(
    'names a distance in %s at which wide stripes fit',
    (unit, expectedDistance) => {
      expect(findMessage({ stripeWidthDeg: 6 }, unit)).toContain(
        `Test at ${expectedDistance} or closer`,
      );
    },
  );

  it('measures the field in the direction of motion', () => {
    expect(findMessage({ stripeWidthDeg: 6, direction: 'up' })).toBeUndefined();
  });

  it('asks for narrower stripes when no distance works', () => {
    expect(
      findMessage({
        stripeWidthDeg: 8,
        fieldSize: { width: 300, height: 600 },
      }),
    ).toBe('They do not fit even at 20 cm. Use narrower stripes.');
  });
});
