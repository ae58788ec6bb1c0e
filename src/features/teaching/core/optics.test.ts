import fc from 'fast-check';

import {
  calculateFocusX,
  EMMETROPIC_EYE,
  solveGlassesPower,
  solveLensPower,
  traceRay,
} from './optics';
import { FLAT_MERIDIAN, STEEP_MERIDIAN } from './topics/refraction';

const RETINA_X = 101;

function getFinalHeight(system, endX) {
  return traceRay(system, 30, endX).pop()[1];
}

it('focuses a single refracting surface at n′r / (n′ − n) behind it', () => {
  const corneaOnly = { ...EMMETROPIC_EYE, lensPower: 0 };

  expect(calculateFocusX(corneaOnly)).toBeCloseTo(-130 + (1.336 * 72) / 0.336);
});

it('brings parallel rays to the retina of the healthy eye', () => {
  expect(getFinalHeight(EMMETROPIC_EYE, RETINA_X)).toBeCloseTo(0);
});

it('keeps rays from a distant object parallel up to the cornea', () => {
  const heights = traceRay(EMMETROPIC_EYE, 30, RETINA_X).map(([, y]) => y);

  expect(heights.slice(0, 3)).toEqual([30, 30, 30]);
});

it.each([
  ['long', 142, -1],
  ['short', 68, 1],
])(
  'corrects a %s eye with glasses of the matching sign',
  (_, retinaX, expectedSign) => {
    expect(
      Math.sign(solveGlassesPower(EMMETROPIC_EYE, retinaX).glassesPower),
    ).toBe(expectedSign);
  },
);

it('traces each corrected ray to the axis at the retina', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 60, max: 150 }),
      fc.integer({ min: 0, max: 20 }),
      (retinaX, vergence) => {
        const system = solveGlassesPower(
          { ...EMMETROPIC_EYE, sourceVergence: -vergence / 10000 },
          retinaX,
        );
        expect(getFinalHeight(system, retinaX)).toBeCloseTo(0);
      },
    ),
    { seed: 1 },
  );
});

it('needs more lens power for a near object', () => {
  const nearSystem = solveLensPower(
    { ...EMMETROPIC_EYE, sourceVergence: -0.002 },
    RETINA_X,
  );

  expect(nearSystem.lensPower).toBeGreaterThan(EMMETROPIC_EYE.lensPower);
});

it('focuses the steep meridian in front of the flat one', () => {
  expect(calculateFocusX(STEEP_MERIDIAN)).toBeLessThan(
    calculateFocusX(FLAT_MERIDIAN),
  );
});

it('gives the toric implant a positive power in its weaker meridian', () => {
  expect(solveLensPower(STEEP_MERIDIAN, RETINA_X).lensPower).toBeGreaterThan(0);
});
