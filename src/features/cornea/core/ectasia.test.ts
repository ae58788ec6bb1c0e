import fc from 'fast-check';

import { calculateEctasiaRiskScore } from './ectasiaRiskScore';
import fixtures from './fixtures/examples.json';
import {
  calculateTissueAltered,
  estimateAblationDepthUm,
  formatBed,
  formatTissueAltered,
} from './tissueAltered';

const TOPOGRAPHIES = [
  'normal',
  'asymmetricBowtie',
  'inferiorSteepening',
  'abnormal',
];
const ZERO_POINT_INPUTS = {
  topography: 'normal',
  residualStromalBedUm: 330,
  ageYears: 35,
  cornealThicknessUm: 550,
  sphericalEquivalentD: -4,
};

describe('calculateEctasiaRiskScore', () => {
  it.each(fixtures.ectasiaRiskScore.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(calculateEctasiaRiskScore(inputs)).toMatchObject(expected);
    },
  );

  // The other side of each boundary in Randleman 2008.
  it.each([
    [{ topography: 'inferiorSteepening' }, 3],
    [{ residualStromalBedUm: 240 }, 3],
    [{ residualStromalBedUm: 279.9 }, 2],
    [{ residualStromalBedUm: 300 }, 0],
    [{ ageYears: 21.9 }, 3],
    [{ ageYears: 22 }, 2],
    [{ ageYears: 29 }, 1],
    [{ cornealThicknessUm: 450 }, 4],
    [{ cornealThicknessUm: 480.5 }, 2],
    [{ sphericalEquivalentD: -8 }, 0],
    [{ sphericalEquivalentD: -10.25 }, 2],
    [{ sphericalEquivalentD: -14 }, 3],
    [{ sphericalEquivalentD: 9 }, 0],
  ])('scores %j as %p', (changes, expectedPoints) => {
    expect(
      calculateEctasiaRiskScore({ ...ZERO_POINT_INPUTS, ...changes })
        .totalPoints,
    ).toBe(expectedPoints);
  });

  it('rejects an age under 18', () => {
    expect(() =>
      calculateEctasiaRiskScore({ ...ZERO_POINT_INPUTS, ageYears: 17 }),
    ).toThrow(RangeError);
  });

  it('never falls for a worse finding', () => {
    const inputsArbitrary = fc.record({
      topography: fc.constantFrom(...TOPOGRAPHIES.slice(0, -1)),
      residualStromalBedUm: fc.integer({ min: 220, max: 330 }),
      ageYears: fc.integer({ min: 23, max: 36 }),
      cornealThicknessUm: fc.integer({ min: 440, max: 530 }),
      sphericalEquivalentD: fc.integer({ min: -15, max: 10 }),
    });
    fc.assert(
      fc.property(
        inputsArbitrary,
        fc.constantFrom(...Object.keys(ZERO_POINT_INPUTS)),
        fc.nat(5),
        (inputs, name, decrement) => {
          const worseValue =
            name === 'topography'
              ? TOPOGRAPHIES[TOPOGRAPHIES.indexOf(inputs.topography) + 1]
              : inputs[name] - decrement;
          return (
            calculateEctasiaRiskScore({ ...inputs, [name]: worseValue })
              .totalPoints >= calculateEctasiaRiskScore(inputs).totalPoints
          );
        },
      ),
      { seed: 7, numRuns: 1000 },
    );
  });
});

describe('tissue altered', () => {
  it.each(fixtures.percentTissueAltered.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(calculateTissueAltered(inputs)).toEqual({
        ...expected,
        tissueAlteredPercent: expect.closeTo(expected.tissueAlteredPercent, 4),
      });
    },
  );

  it.each(fixtures.munnerlyn.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(
        estimateAblationDepthUm(inputs.correctionD, inputs.opticalZoneMm),
      ).toBeCloseTo(expected.ablationDepthUm, 4);
    },
  );

  it.each([
    [39.98, '39.9%'],
    [40, '40.0%'],
    [33.3, '33.3%'],
  ])('truncates %p to %p', (percent, expectedText) => {
    expect(formatTissueAltered(percent)).toBe(expectedText);
  });

  it('does not round a bed up to its limit', () => {
    expect(formatBed(299.6)).toBe('299 µm');
  });
});
