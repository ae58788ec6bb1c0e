import fc from 'fast-check';

import { measurePathBounds } from '../../../../test/measurePathBounds';
import {
  calculateLuminance,
  decodeSrgb,
  mapRgb,
  parseHexColor,
} from '../../../core/color';
import { createRandom } from '../../../core/random';
import {
  createLettersPath,
  DUOCHROME_COLORS,
  getChartStatus,
  LARGEST_LOG_MARS,
} from './duochromeChart';
import { summarizeDuochrome } from './duochromeResult';

/** 6 dp to the millimetre. */
const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };
const GEOMETRY = {
  largestLogMar: 0.3,
  distanceMm: 3000,
  fieldSize: { width: 390, height: 560 },
  scale: SCALE,
};

it('gives the red and green fields equal luminance', () => {
  const [red, green] = [DUOCHROME_COLORS.red, DUOCHROME_COLORS.green].map(hex =>
    calculateLuminance(mapRgb(parseHexColor(hex), decodeSrgb)),
  );
  expect(green / red).toBeCloseTo(1, 1);
});

it('draws three true-size lines', () => {
  // At 3 m, 6/12, 6/9.5 and 6/7.5 are 8.706, 6.915 and 5.493 mm high. Each gap is the mean of its two lines.
  const expectedHeightMm = 1.5 * 8.706 + 2 * 6.915 + 1.5 * 5.493;
  expect(
    measurePathBounds(createLettersPath(GEOMETRY, createRandom(1))).height,
  ).toBeCloseTo(6 * expectedHeightMm, 1);
});

it('keeps every letter of a drawable chart inside the field', () => {
  const sideDp = fc.integer({ min: 200, max: 1200 });
  fc.assert(
    fc.property(
      fc.constantFrom(...LARGEST_LOG_MARS),
      fc.integer({ min: 300, max: 6000 }),
      sideDp,
      sideDp,
      (largestLogMar, distanceMm, width, height) => {
        const geometry = {
          largestLogMar,
          distanceMm,
          fieldSize: { width, height },
          scale: SCALE,
        };
        fc.pre(getChartStatus(geometry) === 'drawable');
        const bounds = measurePathBounds(
          createLettersPath(geometry, createRandom(1)),
        );
        return bounds.width < width && bounds.height < height;
      },
    ),
    { seed: 5 },
  );
});

it('is too large when one letter does not fit a field', () => {
  expect(
    getChartStatus({ ...GEOMETRY, largestLogMar: 0.5, distanceMm: 6000 }),
  ).toBe('tooLarge');
});

it('is below resolution when the smallest line is under 5 px', () => {
  expect(
    getChartStatus({
      ...GEOMETRY,
      largestLogMar: 0.2,
      distanceMm: 300,
      scale: { ...SCALE, pxPerMm: 10 },
    }),
  ).toBe('belowResolution');
});

it.each([
  ['red', '−0.25 D'],
  ['equal', 'None'],
  ['green', '+0.25 D'],
])('gives the response %s the sphere step %s', (response, expectedStep) => {
  expect(summarizeDuochrome(response, 'right', 3000).readings[0].value).toBe(
    expectedStep,
  );
});

it('states the vergence of the screen', () => {
  expect(summarizeDuochrome('equal', 'right', 3000).notes[0]).toContain(
    '0.33 D more plus',
  );
});
