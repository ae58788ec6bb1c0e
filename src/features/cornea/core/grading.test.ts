import fc from 'fast-check';

import {
  classifyDiameter,
  findDiameterNorm,
  meetsGlaucomaCriterion,
} from './cornealDiameter';
import fixtures from './fixtures/examples.json';
import { gradeCells } from './sunGrading';

const SEED = { seed: 7 };

describe('corneal diameter', () => {
  it.each(fixtures.childhoodGlaucomaDiameter.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(
        meetsGlaucomaCriterion(inputs.ageMonths, inputs.cornealDiameterMm),
      ).toBe(expected.meetsCriterion);
    },
  );

  it.each([
    [0, 8.9, 'microcornea'],
    [0, 9, 'small'],
    [0, 9.5, 'usual'],
    [0, 10.6, 'large'],
    [0, 12, 'megalocornea'],
    [1, 9.8, 'usual'],
    [12, 9.9, 'microcornea'],
    [24, 10.9, 'small'],
    [360, 10, 'small'],
    [360, 12.6, 'usual'],
    [360, 12.9, 'large'],
    [360, 13, 'megalocornea'],
  ])(
    'at %p months classifies %p mm as %p',
    (ageMonths, diameterMm, expectedClass) => {
      expect(classifyDiameter(findDiameterNorm(ageMonths), diameterMm)).toBe(
        expectedClass,
      );
    },
  );

  it('has no norm from 81 years', () => {
    expect([findDiameterNorm(971)?.ageLabel, findDiameterNorm(972)]).toEqual([
      '10 to 80 years',
      undefined,
    ]);
  });

  it('never calls a diameter usual when it meets the glaucoma criterion', () => {
    fc.assert(
      fc.property(
        fc.nat(130),
        fc.integer({ min: 90, max: 140 }),
        (ageMonths, tenthsMm) =>
          !meetsGlaucomaCriterion(ageMonths, tenthsMm / 10) ||
          ['large', 'megalocornea'].includes(
            classifyDiameter(findDiameterNorm(ageMonths), tenthsMm / 10),
          ),
      ),
      { ...SEED, numRuns: 1000 },
    );
  });
});

describe('gradeCells', () => {
  it.each(fixtures.sunCells.examples)('matches $id', ({ inputs, expected }) => {
    expect(gradeCells(inputs.cellCount).grade).toBe(expected.grade);
  });

  it('never falls for more cells', () => {
    fc.assert(
      fc.property(
        fc.nat(60),
        cellCount =>
          parseFloat(gradeCells(cellCount + 1).grade) >=
          parseFloat(gradeCells(cellCount).grade),
      ),
      SEED,
    );
  });
});
