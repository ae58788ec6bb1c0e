import fc from 'fast-check';

import { getFellowEye } from '../../../core/eye';
import {
  classifyAmblyopia,
  compareAcuities,
  meetsReferralCriteria,
} from './amblyopiaCriteria';
import { findSeverityBand, findTrialEvidence } from './amblyopiaEvidence';
import fixtures from './fixtures/examples.json';

const SEED = { seed: 7 };
const logMarArbitrary = fc
  .integer({ min: -30, max: 200 })
  .map(value => value / 100);

function convertToLogMar(denominatorFt) {
  return Math.log10(denominatorFt / 20);
}

function compareSnellen({
  ageMonths,
  rightSnellenDenominatorFt,
  leftSnellenDenominatorFt,
}) {
  return compareAcuities(ageMonths, {
    notation: 'snellen',
    logMars: {
      right: convertToLogMar(rightSnellenDenominatorFt),
      left: convertToLogMar(leftSnellenDenominatorFt),
    },
  });
}

describe('amblyopia criteria', () => {
  it.each(fixtures.amblyopiaCriteria.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const comparison = compareSnellen(inputs);
      const classification = classifyAmblyopia(comparison);
      const suffix =
        classification === 'unilateral'
          ? { right: 'Right', left: 'Left' }[comparison.worseEye]
          : '';
      expect(classification + suffix).toBe(expected.classification);
    },
  );

  it.each(fixtures.acuityReferral.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(meetsReferralCriteria(compareSnellen(inputs))).toBe(
        expected.shouldRefer,
      );
    },
  );

  it.each([
    [0.14, 0.26, null],
    [0.1, 0.3, 'left'],
    [0.12, 0.31, null],
  ])('compares logMAR %p and %p unrounded', (right, left, expectedEye) => {
    expect(
      compareAcuities(60, { notation: 'logMar', logMars: { right, left } })
        .worseEye,
    ).toBe(expectedEye);
  });

  it('rejects a chart acuity under 36 months', () => {
    expect(() =>
      compareAcuities(35, {
        notation: 'logMar',
        logMars: { right: 0, left: 0 },
      }),
    ).toThrow(RangeError);
  });

  it('mirrors the worse eye and keeps the classification when the eyes are swapped', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 36, max: 240 }),
        fc.constantFrom('snellen', 'logMar'),
        logMarArbitrary,
        logMarArbitrary,
        (ageMonths, notation, right, left) => {
          const original = compareAcuities(ageMonths, {
            notation,
            logMars: { right, left },
          });
          const mirrored = compareAcuities(ageMonths, {
            notation,
            logMars: { right: left, left: right },
          });
          expect([classifyAmblyopia(mirrored), mirrored.worseEye]).toEqual([
            classifyAmblyopia(original),
            original.worseEye && getFellowEye(original.worseEye),
          ]);
        },
      ),
      SEED,
    );
  });
});

describe('amblyopia evidence', () => {
  it.each(fixtures.amblyopiaTreatment.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const band = findSeverityBand(
        convertToLogMar(inputs.snellenDenominatorFt),
      );
      const { patching } = findTrialEvidence(
        inputs.ageMonths,
        inputs.amblyopicEye,
        band,
      );
      expect({
        severity: band.severity,
        patchingHoursPerDay: patching && Number(patching.hoursPerDay),
        patchedEye: patching && patching.eye,
      }).toEqual(expected);
    },
  );

  it.each([
    [35, undefined, /ages 3 to 17/],
    [36, '2', /3 to 6 years/],
    [83, '2', /3 to 6 years/],
    [84, '2 to 6', /7 to 12 years/],
    [155, '2 to 6', /7 to 12 years/],
    [156, '2 to 6', /13 to 17 years/],
    [215, '2 to 6', /13 to 17 years/],
    [216, undefined, /ages 3 to 17/],
  ])(
    'selects the trial for %p months',
    (ageMonths, expectedHours, expectedEvidence) => {
      const { patching, evidence } = findTrialEvidence(
        ageMonths,
        'left',
        findSeverityBand(0.5),
      );
      expect([patching?.hoursPerDay, evidence]).toEqual([
        expectedHours,
        expect.stringMatching(expectedEvidence),
      ]);
    },
  );

  it('never lowers the severity for a worse acuity', () => {
    const order = ['mild', 'moderate', 'severe', 'beyondTrialRange'];
    const getRank = logMar => order.indexOf(findSeverityBand(logMar).severity);
    fc.assert(
      fc.property(
        logMarArbitrary,
        logMarArbitrary,
        (first, second) =>
          getRank(Math.max(first, second)) >= getRank(Math.min(first, second)),
      ),
      SEED,
    );
  });
});
