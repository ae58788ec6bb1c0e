import fc from 'fast-check';

import { measurePathBounds } from '../../../test/measurePathBounds';
import { PICTURES } from '../optotypes/pictures';
import { TUMBLING_E } from '../optotypes/tumblingE';
import { countFittingOptotypes, getLineStatus, layOutLine } from './lineLayout';
import { calculateLogMar, calculateOptotypeHeightMm } from './optotypeSize';

// 6000 mm × tan(5′) = 8.727 mm, which is 87.27 px and 43.63 dp at this scale.
const SIZE_DP = 43.633;
const GEOMETRY = {
  optotypeSet: TUMBLING_E,
  distanceMm: 6000,
  scale: { pxPerMm: 10, pixelRatio: 2, isCalibrated: true },
  fieldSize: { width: 600, height: 400 },
};
const [RIGHT, DOWN] = TUMBLING_E.optotypes;

function withWidth(width, changes = {}) {
  return { ...GEOMETRY, fieldSize: { width, height: 400 }, ...changes };
}

it.each([
  [6000, 0, 8.727],
  [3000, 1.0, 43.633],
  [400, 0.4, 1.461],
])('sizes %d mm at logMAR %d as %d mm', (distanceMm, logMar, expectedMm) => {
  expect(calculateOptotypeHeightMm(distanceMm, logMar)).toBeCloseTo(
    expectedMm,
    3,
  );
  expect(calculateLogMar(distanceMm, expectedMm)).toBeCloseTo(logMar, 3);
});

describe('fit', () => {
  it.each([
    [43, 0],
    [44, 1],
    [154, 1],
    [155, 2],
    [416, 4],
    [417, 5],
    [2000, 5],
  ])('fits a width of %d dp with %d optotypes', (width, expectedCount) => {
    expect(countFittingOptotypes(withWidth(width), 0)).toBe(expectedCount);
  });

  it('needs twelve strokes for one crowded optotype', () => {
    const crowded = { hasCrowding: true };
    expect(getLineStatus(withWidth(104, crowded), 0)).toBe('tooLarge');
    expect(getLineStatus(withWidth(105, crowded), 0)).toBe('drawable');
  });

  it('is too large when only the height is short', () => {
    const fieldSize = { width: 800, height: 43 };
    expect(getLineStatus({ ...GEOMETRY, fieldSize }, 0)).toBe('tooLarge');
  });

  it('applies the 5 px limit to pixels and not to dp', () => {
    const near = { ...GEOMETRY, distanceMm: 400 };
    expect(getLineStatus(near, 0)).toBe('drawable');
    expect(getLineStatus(near, -0.1)).toBe('belowResolution');
  });

  it('keeps a row of two or more 12 dp from the edges', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 1400 }),
        fc.integer({ min: -3, max: 6 }),
        fc.boolean(),
        (width, tenths, hasCrowding) => {
          const geometry = withWidth(width, { hasCrowding });
          const count = countFittingOptotypes(geometry, tenths / 10);
          fc.pre(count > 1);
          const { optotypePath, crowdingPath } = layOutLine(
            geometry,
            tenths / 10,
            Array(count).fill(RIGHT),
          );
          return measurePathBounds(optotypePath + crowdingPath).left >= 11.999;
        },
      ),
      { seed: 1 },
    );
  });
});

describe('layout', () => {
  it('centres a full line that is nine optotypes wide', () => {
    const { optotypePath } = layOutLine(GEOMETRY, 0, Array(5).fill(RIGHT));
    const { left, width, height } = measurePathBounds(optotypePath);
    expect(height).toBeCloseTo(SIZE_DP, 2);
    expect(width).toBeCloseTo(9 * SIZE_DP, 1);
    expect(left + width / 2).toBeCloseTo(300, 2);
  });

  it('draws a picture 1.5 times as high as a letter, with the same stroke', () => {
    const { size, strokeDp } = layOutLine(
      { ...GEOMETRY, optotypeSet: PICTURES },
      0,
      [PICTURES.optotypes[0]],
    );
    expect(size.height).toBeCloseTo(1.5 * SIZE_DP, 2);
    expect(strokeDp).toBeCloseTo(SIZE_DP / 5, 2);
  });

  it('starts a mirrored line at the right end', () => {
    const { optotypePath } = layOutLine({ ...GEOMETRY, isMirrored: true }, 0, [
      RIGHT,
      DOWN,
    ]);
    const spineX = Number(optotypePath.match(/^M([\d.]+)/)[1]);
    expect(spineX).toBeCloseTo(300 + 1.5 * SIZE_DP, 2);
  });

  it('puts the first optotype of a right-to-left set on the right, unflipped', () => {
    const optotypeSet = { ...TUMBLING_E, isRightToLeft: true };
    expect(
      layOutLine({ ...GEOMETRY, optotypeSet }, 0, [RIGHT, DOWN]).optotypePath,
    ).toBe(layOutLine(GEOMETRY, 0, [DOWN, RIGHT]).optotypePath);
  });

  it('runs a vertical line downwards with its own gap', () => {
    const geometry = { ...GEOMETRY, isVertical: true, gapRatio: 0.5 };
    const { width, height } = measurePathBounds(
      layOutLine(geometry, 0, Array(3).fill(RIGHT)).optotypePath,
    );
    expect(width).toBeCloseTo(SIZE_DP, 2);
    expect(height).toBeCloseTo(4 * SIZE_DP, 2);
  });
});
