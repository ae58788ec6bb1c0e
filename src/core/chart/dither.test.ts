import fc from 'fast-check';

import { createIndexes } from '../math';
import {
  calculateDitheredGray,
  createLighterRowsPath,
  isLighterRow,
} from './dither';

// From the IEC 61966-2-1 transfer function, with the share of the lighter code in sixteenths.
it.each([
  [0, 0, 0],
  [0.3, 187, 5],
  [0.9, 240, 5],
  [1.5, 251, 7],
  [1.95, 253, 12],
  [2.25, 254, 6],
])('mixes logCS %d from code %d and %d/16', (logCs, code, sixteenths) => {
  const gray = calculateDitheredGray(10 ** -logCs);
  expect(gray.baseCode).toBe(code);
  expect(Math.round(16 * gray.lighterRowFraction)).toBe(sixteenths);
});

it.each([0, -0.1, 1.1, NaN])('rejects a contrast of %d', weberContrast => {
  expect(() => calculateDitheredGray(weberContrast)).toThrow(RangeError);
});

it('keeps any run of rows within one row of the exact share', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 0.999, noNaN: true }),
      fc.nat(3000),
      fc.nat(200),
      (fraction, firstIndex, rowCount) => {
        const lighterCount = createIndexes(rowCount).filter(index =>
          isLighterRow(firstIndex + index, fraction),
        ).length;
        return Math.abs(lighterCount - fraction * rowCount) <= 1;
      },
    ),
    { seed: 1 },
  );
});

it.each([
  [2, 0],
  [2.625, 0],
  [2.625, 0.375],
  [3, -0.25],
])(
  'puts row edges on pixel boundaries at pixel ratio %d and origin offset %d px',
  (pixelRatio, originOffsetPx) => {
    const path = createLighterRowsPath(0.37, {
      topDp: 100.3,
      bottomDp: 220.9,
      widthDp: 390,
      pixelRatio,
      originOffsetPx,
    });
    const edgesPx = [...path.matchAll(/(?:M0 |V)([\d.]+)/g)].map(
      ([, edgeDp]) => Number(edgeDp) * pixelRatio + originOffsetPx,
    );
    expect(edgesPx.length).toBeGreaterThan(100);
    expect(
      edgesPx.filter(edgePx => Math.abs(edgePx - Math.round(edgePx)) > 1e-4),
    ).toEqual([]);
  },
);
