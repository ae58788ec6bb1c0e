import {
  expectWithinTolerance,
  listOpticsExamples,
} from '../../test/fixtures/opticsExamples';
import {
  calculateCornealRadiusMm,
  calculateKeratometryD,
  standardizeKeratometry,
} from './keratometry';

describe('keratometry', () => {
  it.each(listOpticsExamples('keratometryToRadius'))('matches $id', example => {
    const { keratometryD, keratometricIndex } = example.inputs;
    expectWithinTolerance(
      {
        cornealRadiusMm: calculateCornealRadiusMm(
          keratometryD,
          keratometricIndex,
        ),
      },
      example,
    );
  });

  it('converts 7.5 mm to 45 D', () => {
    expect(calculateKeratometryD(7.5)).toBeCloseTo(45, 9);
  });

  it('raises a reading at index 1.332 by 337.5 / 332', () => {
    expect(standardizeKeratometry(1.332, 43).meanKeratometryD).toBeCloseTo(
      43.7123,
      4,
    );
  });

  it('averages two meridians as radii', () => {
    // The harmonic mean of 40 and 50; the arithmetic mean is 45.
    expect(standardizeKeratometry(1.3375, 40, 50).meanKeratometryD).toBeCloseTo(
      44.4444,
      4,
    );
  });

  it('gives a positive astigmatism for either order of the meridians', () => {
    expect(standardizeKeratometry(1.3375, 45, 43).astigmatismD).toBeCloseTo(
      2,
      9,
    );
  });
});
