import fc from 'fast-check';

import { getFellowEye } from '../../../core/eye';
import { transposePrescription } from '../../../core/prescription';
import fixtures from './fixtures/examples.json';
import { checkThresholds, listGuidance } from './glassesAssessment';
import {
  AGE_BANDS,
  findAgeBand,
  findThreshold,
  meetsThreshold,
} from './glassesThresholds';

const OPTIONS = { seed: 7, numRuns: 500 };

function createPowerArbitrary(limitD) {
  return fc
    .integer({ min: -4 * limitD, max: 4 * limitD })
    .map(stepCount => stepCount / 4);
}

const prescriptionArbitrary = fc.record({
  sphereD: createPowerArbitrary(8),
  cylinderD: createPowerArbitrary(4),
  axisDeg: fc.integer({ min: 1, max: 180 }),
});
const caseArbitrary = fc.record({
  band: fc.constantFrom(...AGE_BANDS),
  squint: fc.constantFrom('none', 'esotropia', 'other'),
  right: prescriptionArbitrary,
  left: prescriptionArbitrary,
});

function createPrescription(sphereD, cylinderD = 0, axisDeg = 180) {
  return { sphereD, cylinderD, axisDeg };
}

function listMetConditions(ageMonths, squint, right, left = right) {
  const checks = checkThresholds(findAgeBand(ageMonths), squint, {
    right,
    left,
  });
  return [
    ...new Set(
      checks.filter(check => check.isMet).map(check => check.condition),
    ),
  ];
}

describe('glasses thresholds', () => {
  it.each(fixtures.pediatricGlasses.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const threshold = findThreshold(
        findAgeBand(inputs.ageMonths),
        inputs.condition,
      );
      expect({
        thresholdD: threshold.powerD,
        meetsThreshold: meetsThreshold(inputs.magnitudeD, threshold),
      }).toEqual(expected);
    },
  );

  it.each([
    [48, 2.5, []],
    [48, 2.75, ['hyperopia']],
    [71, 1.5, []],
    [72, 1.5, ['hyperopia']],
    [48, -1, []],
    [48, -1.25, ['myopia']],
    [72, -0.25, ['myopia']],
  ])(
    'applies Leat at %p months to %p D',
    (ageMonths, sphereD, expectedConditions) => {
      expect(
        listMetConditions(ageMonths, 'none', createPrescription(sphereD)),
      ).toEqual(expectedConditions);
    },
  );

  it.each([
    [15, []],
    [16, ['obliqueAstigmatism']],
    [74, ['obliqueAstigmatism']],
    [75, []],
    [105, []],
    [164, ['obliqueAstigmatism']],
    [165, []],
  ])(
    'tests a 1.00 D cylinder at axis %p for obliquity',
    (axisDeg, expectedConditions) => {
      expect(
        listMetConditions(24, 'none', createPrescription(1, -1, axisDeg)),
      ).toEqual(expectedConditions);
    },
  );

  it('uses the hyperopic difference when one eye is myopic and the other hyperopic', () => {
    expect(
      listMetConditions(
        24,
        'none',
        createPrescription(0.5),
        createPrescription(-1),
      ),
    ).toEqual(['anisometropicHyperopia']);
  });

  it('uses the lower hyperopia threshold with esotropia', () => {
    expect(listMetConditions(24, 'esotropia', createPrescription(1.5))).toEqual(
      ['hyperopiaWithEsotropia'],
    );
  });

  it.each(['esotropia', 'other'])(
    'applies no threshold from 48 months with squint %p',
    squint => {
      expect(
        checkThresholds(findAgeBand(48), squint, {
          right: createPrescription(4),
          left: createPrescription(4),
        }),
      ).toBeNull();
    },
  );

  it('gives the same checks in plus and minus cylinder', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ band, squint, right, left }) => {
        expect(
          checkThresholds(band, squint, {
            right: transposePrescription(right),
            left,
          }),
        ).toEqual(checkThresholds(band, squint, { right, left }));
      }),
      OPTIONS,
    );
  });

  it('mirrors the checks when the eyes are swapped', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ band, squint, right, left }) => {
        const expectedChecks = checkThresholds(band, squint, {
          right,
          left,
        })?.map(check => ({
          ...check,
          eye: check.eye && getFellowEye(check.eye),
        }));
        expect(
          new Set(checkThresholds(band, squint, { right: left, left: right })),
        ).toEqual(new Set(expectedChecks));
      }),
      OPTIONS,
    );
  });

  it('never stops meeting a threshold for a larger error', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 200 }),
        createPowerArbitrary(8),
        (ageMonths, sphereD) => {
          const countMet = powerD =>
            listMetConditions(ageMonths, 'none', createPrescription(powerD))
              .length;
          return (
            countMet(sphereD + 0.25 * Math.sign(sphereD)) >= countMet(sphereD)
          );
        },
      ),
      OPTIONS,
    );
  });
});

describe('listGuidance', () => {
  it.each(AGE_BANDS)('gives the full plus with esotropia at $label', band => {
    const guidance = listGuidance(band, 'esotropia').join(' ');
    expect(guidance).toMatch(/full cycloplegic plus/);
    expect(guidance).not.toMatch(/undercorrect|reduce/i);
  });
});
