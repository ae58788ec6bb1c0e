import fc from 'fast-check';

import { getFellowEye } from '../../../core/eye';
import {
  calculateGradientAcaRatio,
  calculateHeterophoriaAcaRatio,
  compareWithCustomaryRange,
} from './acaRatio';
import fixtures from './fixtures/examples.json';
import { formatMuscle } from './muscle';
import {
  convertDegreesToPrism,
  convertPrismToDegrees,
  estimateHirschbergDeviation,
} from './prism';
import { listCandidateMuscles } from './threeStepTest';

const SEED = { seed: 7 };

describe('listCandidateMuscles', () => {
  it.each(fixtures.threeStepTest.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const names = listCandidateMuscles(inputs).map(muscle =>
        formatMuscle(muscle).replace(/ /g, '').toLowerCase(),
      );
      expect(names).toEqual([expected.pareticMuscle.toLowerCase()]);
    },
  );

  it.each([
    [{}, 8],
    [{ hypertropicEye: 'right' }, 4],
    [{ hypertropicEye: 'right', maxDeviationGaze: 'left' }, 2],
    [
      {
        hypertropicEye: 'right',
        maxDeviationGaze: 'none',
        maxDeviationTilt: 'left',
      },
      2,
    ],
    [
      {
        hypertropicEye: 'left',
        maxDeviationGaze: 'none',
        maxDeviationTilt: 'none',
      },
      4,
    ],
  ])('narrows %j to %p muscles', (answers, expectedCount) => {
    expect(listCandidateMuscles(answers)).toHaveLength(expectedCount);
  });

  it('mirrors the candidates when every answer is mirrored', () => {
    const stepArbitrary = fc.constantFrom('right', 'left', 'none');
    const answersArbitrary = fc.record({
      hypertropicEye: fc.constantFrom('right', 'left'),
      maxDeviationGaze: stepArbitrary,
      maxDeviationTilt: stepArbitrary,
    });
    fc.assert(
      fc.property(answersArbitrary, answers => {
        const mirroredAnswers = Object.fromEntries(
          Object.entries(answers).map(([step, side]) => [
            step,
            side === 'none' ? side : getFellowEye(side),
          ]),
        );
        expect(
          listCandidateMuscles(mirroredAnswers)
            .map(({ eye, code }) => getFellowEye(eye) + code)
            .sort(),
        ).toEqual(
          listCandidateMuscles(answers)
            .map(({ eye, code }) => eye + code)
            .sort(),
        );
      }),
      SEED,
    );
  });
});

describe('AC/A ratio', () => {
  it.each(fixtures.acaGradient.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(calculateGradientAcaRatio(inputs)).toBeCloseTo(
        expected.acaRatio,
        3,
      );
    },
  );

  it.each(fixtures.acaHeterophoria.examples)(
    'matches $id',
    ({ inputs, expected, tolerance }) => {
      expect(
        Math.abs(calculateHeterophoriaAcaRatio(inputs) - expected.acaRatio),
      ).toBeLessThan(tolerance);
    },
  );

  it('returns null for equal lenses', () => {
    expect(
      calculateGradientAcaRatio({
        firstLensD: 1,
        firstDeviationPd: 2,
        secondLensD: 1,
        secondDeviationPd: 9,
      }),
    ).toBeNull();
  });

  it.each([
    [2.94, 'Below'],
    [2.95, 'Within'],
    [5.04, 'Within'],
    [5.05, 'Above'],
  ])('compares %p at its displayed precision', (ratio, expected) => {
    expect(compareWithCustomaryRange(ratio)).toBe(expected);
  });
});

describe('prism conversion', () => {
  it.each(fixtures.prismToDegrees.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(convertPrismToDegrees(inputs.prismPd)).toBeCloseTo(
        expected.angleDeg,
        4,
      );
    },
  );

  it('converts 45 degrees to 100 PD', () => {
    expect(convertDegreesToPrism(45)).toBeCloseTo(100, 9);
  });

  it.each(fixtures.hirschberg.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(
        estimateHirschbergDeviation(
          inputs.displacementMm,
          inputs.reflexDirection,
        ),
      ).toEqual(expected);
    },
  );

  it.each([
    ['inferior', 'hypertropia'],
    ['superior', 'hypotropia'],
  ])('reads a reflex displaced %s as %s', (direction, expectedType) => {
    expect(estimateHirschbergDeviation(1, direction).deviationType).toBe(
      expectedType,
    );
  });
});
