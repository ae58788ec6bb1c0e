import {
  expectWithinTolerance,
  listOpticsExamples,
} from '../../../../test/fixtures/opticsExamples';
import { calculateKestenbaumAdd } from './kestenbaumAdd';
import { roundPrescription, roundToLensStepD } from './lensStep';
import {
  calculateHofstetterAmplitudes,
  calculateNearAddD,
  getAddRangeForAge,
} from './nearAdd';
import {
  calculateNetPrescription,
  calculateWorkingAllowanceD,
  combineNeutralizingSpheres,
  convertStreakToMeridianDeg,
} from './retinoscopy';

describe('roundToLensStepD', () => {
  it.each([
    [1.125, 1.25],
    [-1.125, -1.25],
    [1.12, 1],
    [-0.1, 0],
  ])('rounds %p to %p', (powerD, expectedPowerD) => {
    expect(roundToLensStepD(powerD)).toBe(expectedPowerD);
  });
});

describe('roundPrescription', () => {
  // Both rows have principal meridians of −7.12 and −8.39 D.
  it.each([
    [
      { sphereD: -7.12, cylinderD: -1.27, axisDeg: 10 },
      { sphereD: -7, cylinderD: -1.5, axisDeg: 10 },
    ],
    [
      { sphereD: -8.39, cylinderD: 1.27, axisDeg: 100 },
      { sphereD: -8.5, cylinderD: 1.5, axisDeg: 100 },
    ],
  ])(
    'rounds %j to the same lens as its transposition',
    (prescription, expectedPrescription) => {
      expect(roundPrescription(prescription)).toEqual(expectedPrescription);
    },
  );
});

describe('retinoscopy', () => {
  it.each(listOpticsExamples('retinoscopy'))('matches $id', example => {
    const { inputs } = example;
    expectWithinTolerance(
      calculateNetPrescription(
        combineNeutralizingSpheres(inputs),
        calculateWorkingAllowanceD(inputs.workingDistanceCm),
      ),
      example,
    );
  });

  it('allows 1.00 D at 100 cm, 1.50 D at 66 and 67 cm, and 2.00 D at 50 cm', () => {
    expect([100, 66, 67, 50].map(calculateWorkingAllowanceD)).toEqual([
      1, 1.5, 1.5, 2,
    ]);
  });

  it('deducts from the sphere only', () => {
    expect(
      calculateNetPrescription({ sphereD: 3, cylinderD: 1, axisDeg: 95 }, 2),
    ).toEqual({
      sphereD: 1,
      cylinderD: 1,
      axisDeg: 95,
    });
  });

  it('tests the horizontal meridian with a vertical streak', () => {
    expect(convertStreakToMeridianDeg(90)).toBe(180);
  });
});

describe('near add', () => {
  it.each(listOpticsExamples('hofstetter'))('matches $id', example => {
    expectWithinTolerance(
      calculateHofstetterAmplitudes(example.inputs.ageYears),
      example,
    );
  });

  it.each(listOpticsExamples('nearAddByAmplitude'))('matches $id', example => {
    expectWithinTolerance(
      { nearAddD: calculateNearAddD(example.inputs) },
      example,
    );
  });

  it.each([
    [44, undefined],
    [45, '+1.00 to +1.25'],
    [50, '+1.50 to +1.75'],
    [59, '+2.00 to +2.25'],
    [60, '+2.50 to +3.00'],
  ])('gives age %p the range %p', (ageYears, expectedRange) => {
    expect(getAddRangeForAge(ageYears)).toBe(expectedRange);
  });
});

describe('calculateKestenbaumAdd', () => {
  it.each(listOpticsExamples('kestenbaumAdd'))(
    'matches $id',
    ({ inputs, expected, tolerance }) => {
      const add = calculateKestenbaumAdd(
        Math.log10(inputs.snellenDenominator / inputs.snellenNumerator),
      );
      const { status = 'calculated', ...expectedValues } = expected;
      expect(add.status).toBe(status);
      expectWithinTolerance(add, { expected: expectedValues, tolerance });
    },
  );

  it.each([
    [800, 'calculated'],
    [810, 'outOfRange'],
  ])('gives 20/%p the status %p', (denominator, expectedStatus) => {
    expect(calculateKestenbaumAdd(Math.log10(denominator / 20)).status).toBe(
      expectedStatus,
    );
  });

  it('takes the distance from the rounded add', () => {
    expect(calculateKestenbaumAdd(1.1)).toEqual({
      status: 'calculated',
      addD: 12.5,
      workingDistanceCm: 8,
    });
  });
});
