import fc from 'fast-check';

import {
  constrainCrossOffset,
  formatRingRadii,
  layOutSchober,
  measurePhoria,
  summarizeSchober,
} from './schober';

/** 6 dp to the millimetre. */
const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };
const FIELD = { width: 390, height: 560 };
const NEAR_LAYOUT = layOutSchober(400, FIELD, SCALE);

// The cross looks centred when it lies where the red-lens eye points: an esophoric right eye points left.
it.each([
  ['left', 'right', { x: -3, y: 0 }, 'esophoria', 'base out'],
  ['right', 'right', { x: 3, y: 0 }, 'exophoria', 'base in'],
  ['up', 'right', { x: 0, y: -3 }, 'right hyperphoria', 'base down, right eye'],
  ['down', 'right', { x: 0, y: 3 }, 'left hyperphoria', 'base down, left eye'],
  ['left', 'left', { x: -3, y: 0 }, 'exophoria', 'base in'],
  ['right', 'left', { x: 3, y: 0 }, 'esophoria', 'base out'],
  ['up', 'left', { x: 0, y: -3 }, 'left hyperphoria', 'base down, left eye'],
  ['down', 'left', { x: 0, y: 3 }, 'right hyperphoria', 'base down, right eye'],
])(
  'interprets a cross moved %s with the red lens over the %s eye',
  (_, redLensEye, offsetPd, name, prismBase) => {
    const components = Object.values(
      measurePhoria(offsetPd, redLensEye),
    ).filter(Boolean);
    expect(components).toMatchObject([{ amount: '3Δ', name, prismBase }]);
  },
);

it('reports orthophoria for a centred cross', () => {
  expect(summarizeSchober({ x: 0, y: -0 }, NEAR_LAYOUT, 'right').value).toBe(
    'Orthophoria',
  );
});

it('reports both components of an oblique setting', () => {
  expect(summarizeSchober({ x: 4, y: -1.5 }, NEAR_LAYOUT, 'right').value).toBe(
    '4Δ exophoria, 1.5Δ right hyperphoria',
  );
});

it('draws 1Δ as 4 mm at 40 cm', () => {
  expect(NEAR_LAYOUT.dpPerPd).toBeCloseTo(24);
});

it.each([
  [400, '2Δ and 3Δ', false],
  [1000, '2Δ and 3Δ', false],
  [1100, '1Δ and 1.5Δ', true],
  [5000, '0.4Δ and 0.6Δ', true],
])(
  'labels the rings at %i mm on a phone as %s',
  (distanceMm, expectedRadii, expectedIsReduced) => {
    const layout = layOutSchober(distanceMm, FIELD, SCALE);
    expect([formatRingRadii(layout), layout.isReduced]).toEqual([
      expectedRadii,
      expectedIsReduced,
    ]);
  },
);

it('warns when the cross is at the edge of the screen', () => {
  const offsetPd = constrainCrossOffset({ x: 99, y: 0 }, NEAR_LAYOUT);
  expect(
    summarizeSchober(offsetPd, NEAR_LAYOUT, 'right').warnings,
  ).toHaveLength(1);
});

it('keeps the rings and the whole cross on screen', () => {
  const sideDp = fc.integer({ min: 150, max: 1200 });
  fc.assert(
    fc.property(
      fc.integer({ min: 300, max: 6096 }),
      sideDp,
      sideDp,
      (distanceMm, width, height) => {
        const layout = layOutSchober(distanceMm, { width, height }, SCALE);
        const { x, y } = constrainCrossOffset({ x: 999, y: 999 }, layout);
        const calculateExtentDp = offsetPd =>
          2 *
          layout.dpPerPd *
          Math.max(offsetPd + layout.unitPd, 3 * layout.unitPd);
        return calculateExtentDp(x) <= width && calculateExtentDp(y) <= height;
      },
    ),
    { seed: 5 },
  );
});
