import fc from 'fast-check';

import { gradeVanHerick } from './angleGrades';
import {
  convertSchiotzReading,
  PLUNGER_LOADS_G,
  SCHIOTZ_ROWS,
} from './schiotz';
import { CORRECTION_METHOD_IDS, correctPressure } from './thicknessCorrection';

describe('the Schiøtz table', () => {
  // The 1955 calibration as recalled, not checked against print. 17.3 appears in public teaching material.
  it.each([
    [5.5, 0, 41.5, true],
    [5.5, 3, 24.4, true],
    [5.5, 3.5, 22.4, false],
    [5.5, 5, 17.3, false],
    [5.5, 13, 4, false],
    [7.5, 3, 35.8, true],
    [7.5, 5, 25.8, false],
    [7.5, 15, 4, false],
    [10, 5, 37.2, false],
    [10, 17, 4.2, false],
    [15, 0, 127.5, true],
    [15, 5, 61.8, false],
    [15, 8.5, 37.3, false],
    [15, 20, 4.5, false],
  ])(
    'gives, at %p g and a reading of %p, %p mmHg',
    (loadG, reading, pressureMmHg, isLowReading) => {
      expect(convertSchiotzReading(loadG, reading)).toEqual({
        status: 'tabulated',
        pressureMmHg,
        isLowReading,
      });
    },
  );

  it.each([
    [5.5, 13.5, 'belowTable'],
    [7.5, 15.5, 'belowTable'],
    [10, 17.5, 'belowTable'],
    [15, 20.5, 'outOfRange'],
    [15, -0.5, 'outOfRange'],
    [5.5, 5.25, 'outOfRange'],
    [6, 5, 'outOfRange'],
  ])(
    'gives no number at %p g and a reading of %p',
    (loadG, reading, status) => {
      expect(convertSchiotzReading(loadG, reading)).toEqual({ status });
    },
  );

  it('lists every half step from 0 to 20', () => {
    expect(SCHIOTZ_ROWS.map(([reading]) => reading)).toEqual(
      Array.from({ length: 41 }, (_, index) => index / 2),
    );
  });

  // The constants for 5.5 g are recalled. The others are fitted to their columns, so they
  // expose a mistyped cell but do not prove a column.
  it.each([
    [5.5, 2.029, 2.016],
    [7.5, 2.091, 2.178],
    [10, 2.159, 2.304],
    [15, 2.263, 2.448],
  ])(
    'agrees with the calibration equations to 0.3 mmHg at %p g',
    (loadG, intercept, slope) => {
      for (const [reading] of SCHIOTZ_ROWS) {
        const loadedMmHg = loadG / (0.107 + 0.0138 * reading);
        const volumeUl = 10 ** (slope * (intercept - Math.log10(loadedMmHg)));
        const expectedMmHg = loadedMmHg / 10 ** (0.0215 * volumeUl);
        const { pressureMmHg = Math.min(expectedMmHg, 4) } =
          convertSchiotzReading(loadG, reading);
        expect(Math.abs(pressureMmHg - expectedMmHg)).toBeLessThanOrEqual(0.3);
      }
    },
  );

  it('never gives a lower pressure for a lower reading or a heavier load', () => {
    const getPressureMmHg = (loadIndex, stepIndex) =>
      convertSchiotzReading(PLUNGER_LOADS_G[loadIndex], stepIndex / 2)
        .pressureMmHg ?? 0;
    fc.assert(
      fc.property(
        fc.nat(3),
        fc.nat(3),
        fc.nat(40),
        fc.nat(40),
        (loadA, loadB, stepA, stepB) =>
          getPressureMmHg(Math.max(loadA, loadB), Math.min(stepA, stepB)) >=
          getPressureMmHg(Math.min(loadA, loadB), Math.max(stepA, stepB)),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('thickness correction', () => {
  const correct = (methodId, measuredMmHg, cornealThicknessUm) =>
    correctPressure(methodId, { measuredMmHg, cornealThicknessUm });

  // Worked from the recalled coefficients. The 26 mmHg example is from public study notes,
  // which round the slope to 0.07.
  it.each([
    ['dresden', 20, 475, 3.19, 23.19, 0.01],
    ['dresden', 20, 550, 0.02, 20.02, 0.01],
    ['dresden', 20, 600, -2.1, 17.9, 0.01],
    ['ehlers', 20, 450, 5, 25, 0.01],
    ['ehlers', 20, 520, 0, 20, 0.01],
    ['ehlers', 20, 590, -5, 15, 0.01],
    ['ehlers', 26, 600, -5.6, 20.4, 0.15],
    ['doughtyZaman', 20, 485, 2.5, 22.5, 0.01],
    ['doughtyZaman', 20, 535, 0, 20, 0.01],
    ['doughtyZaman', 20, 585, -2.5, 17.5, 0.01],
  ])(
    '%s changes %p mmHg at %p µm by %p',
    (
      methodId,
      measuredMmHg,
      thicknessUm,
      expectedChange,
      expectedMmHg,
      tolerance,
    ) => {
      const { correctionMmHg, adjustedMmHg } = correct(
        methodId,
        measuredMmHg,
        thicknessUm,
      );
      expect(Math.abs(correctionMmHg - expectedChange)).toBeLessThanOrEqual(
        tolerance,
      );
      expect(Math.abs(adjustedMmHg - expectedMmHg)).toBeLessThanOrEqual(
        tolerance,
      );
    },
  );

  it('reproduces each row of the 545 µm chart', () => {
    const expectedChanges = [
      7, 6, 6, 5, 4, 4, 3, 2, 1, 1, 0, -1, -1, -2, -3, -4, -4, -5, -6, -6, -7,
    ];
    expect(
      expectedChanges.map(
        (_, index) => correct('chart545', 20, 445 + 10 * index).correctionMmHg,
      ),
    ).toEqual(expectedChanges);
  });

  it.each([
    [20, 444],
    [20, 646],
    [4.9, 550],
    [60.1, 550],
    [NaN, 550],
  ])('rejects %p mmHg at %p µm', (measuredMmHg, thicknessUm) => {
    expect(() => correct('dresden', measuredMmHg, thicknessUm)).toThrow(
      RangeError,
    );
  });

  it.each([
    [5, null],
    [6, 1],
  ])(
    'withholds only a result of zero or less, from %p mmHg',
    (measuredMmHg, expectedMmHg) => {
      expect(correct('ehlers', measuredMmHg, 590).adjustedMmHg).toBe(
        expectedMmHg,
      );
    },
  );

  it.each([
    ['dresden', 550],
    ['doughtyZaman', 535],
    ['ehlers', 520],
    ['chart545', 545],
  ])('%s warns only beyond 70 µm from %p µm', (methodId, referenceUm) => {
    expect(
      [-71, -70, 70, 71].map(
        offsetUm =>
          correct(methodId, 20, referenceUm + offsetUm).isBeyondLinearRange,
      ),
    ).toEqual([true, false, false, true]);
  });

  it('never gives a smaller correction for a thinner cornea', () => {
    const thicknessUm = fc.integer({ min: 445, max: 645 });
    fc.assert(
      fc.property(
        fc.constantFrom(...CORRECTION_METHOD_IDS),
        thicknessUm,
        thicknessUm,
        (methodId, firstUm, secondUm) =>
          correct(methodId, 20, Math.min(firstUm, secondUm)).correctionMmHg >=
          correct(methodId, 20, Math.max(firstUm, secondUm)).correctionMmHg,
      ),
      { seed: 2 },
    );
  });
});

describe('Van Herick grading', () => {
  // Van Herick et al., Am J Ophthalmol 1969;68:626-629. Grade 3 between 0.5 and 1 is an app rule.
  it.each([
    [0, 0, true, false],
    [0.2, 1, true, false],
    [0.25, 2, true, false],
    [0.26, 3, false, false],
    [0.5, 3, false, false],
    [0.75, 3, false, true],
    [0.99, 3, false, true],
    [1, 4, false, false],
  ])(
    'gives a ratio of %p grade %p',
    (ratio, grade, needsGonioscopy, isInUndefinedInterval) => {
      expect(gradeVanHerick(ratio)).toEqual({
        grade,
        needsGonioscopy,
        isInUndefinedInterval,
      });
    },
  );

  it('never gives a wider grade to a shallower chamber', () => {
    const ratio = fc.nat(30).map(step => step / 20);
    fc.assert(
      fc.property(
        ratio,
        ratio,
        (first, second) =>
          gradeVanHerick(Math.min(first, second)).grade <=
          gradeVanHerick(Math.max(first, second)).grade,
      ),
      { seed: 3 },
    );
  });
});
