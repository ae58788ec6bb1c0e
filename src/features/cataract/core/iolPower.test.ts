import fc from 'fast-check';

import {
  expectWithinTolerance,
  listOpticsExamples,
} from '../../../../test/fixtures/opticsExamples';
import {
  calculateIolPower,
  hasValidLensPosition,
  predictIolRefraction,
} from './iolPower';

const SEEDED = { seed: 3, numRuns: 2000 };
const VERGENCE_FORMULAS = [
  'srkT',
  'hofferQ',
  'holladay1',
  'haigis',
  'haigisL',
  'shammasPl',
];
const EYE = {
  axialLengthMm: 23.5,
  meanKeratometryD: 43.5,
  anteriorChamberDepthMm: 3.37,
  aConstant: 119,
};

const createRange = (min: number, max: number) =>
  fc
    .integer({ min: Math.round(100 * min), max: Math.round(100 * max) })
    .map(hundredths => hundredths / 100);

function createInputArbitrary(formula: string) {
  const isPostLaser = formula === 'haigisL' || formula === 'shammasPl';
  return fc
    .record({
      formula: fc.constant(formula),
      axialLengthMm: createRange(18, 35),
      meanKeratometryD: isPostLaser ? createRange(30, 50) : createRange(35, 55),
      anteriorChamberDepthMm: createRange(1.5, 5.5),
      aConstant: createRange(110, 125),
      personalizedAcdMm: createRange(0.2, 9.1),
      surgeonFactorMm: createRange(-3.4, 5.2),
      a0Mm: createRange(-10, 10),
      a1: createRange(-1, 1.5),
      a2: createRange(-0.5, 1),
      targetRefractionD: createRange(-10, 10),
    })
    .filter(hasValidLensPosition);
}

describe.each(['srk1', ...VERGENCE_FORMULAS])('%s', formula => {
  it.each(listOpticsExamples(formula))('matches $id', example => {
    const input = { formula, ...example.inputs };
    expectWithinTolerance(
      {
        iolPowerD: calculateIolPower(input),
        predictedRefractionD:
          'implantedPowerD' in input ? predictIolRefraction(input) : undefined,
      },
      example,
    );
  });
});

describe.each(VERGENCE_FORMULAS)('%s over the accepted ranges', formula => {
  it('predicts the target for the power calculated for it', () => {
    fc.assert(
      fc.property(createInputArbitrary(formula), input => {
        const refractionD = predictIolRefraction({
          ...input,
          implantedPowerD: calculateIolPower(input),
        });
        return Math.abs(refractionD - input.targetRefractionD) < 1e-9;
      }),
      SEEDED,
    );
  });

  it('predicts more myopia for a stronger lens', () => {
    fc.assert(
      fc.property(
        createInputArbitrary(formula),
        input =>
          predictIolRefraction({
            ...input,
            implantedPowerD: calculateIolPower(input) + 0.5,
          }) < input.targetRefractionD,
      ),
      SEEDED,
    );
  });
});

describe('lens constants', () => {
  // Derived from the published conversions; not external values.
  it.each([
    ['holladay1', 21.27],
    ['hofferQ', 21.25],
  ])('converts the A-constant for %s', (formula, expectedPowerD) => {
    expect(calculateIolPower({ ...EYE, formula })).toBeCloseTo(
      expectedPowerD,
      2,
    );
  });

  it('never converts the A-constant for Haigis', () => {
    expect(() => calculateIolPower({ ...EYE, formula: 'haigis' })).toThrow(
      /a0Mm/,
    );
  });

  it.each([-10, 10])('rejects the Haigis lens position for a0Mm %p', a0Mm => {
    expect(() =>
      calculateIolPower({ ...EYE, formula: 'haigis', a0Mm, a1: 0.4, a2: 0.1 }),
    ).toThrow(RangeError);
  });
});
