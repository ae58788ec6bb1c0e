import {
  CHART_DISTANCE_RANGE,
  convertToMm,
  createDistanceRule,
  formatDistance,
} from './distance';

it.each([
  [CHART_DISTANCE_RANGE, 'm', { unit: 'm', min: 0.3, max: 6 }],
  [CHART_DISTANCE_RANGE, 'ft', { unit: 'ft', min: 1, max: 20 }],
  [{ minMm: 150, maxMm: 500 }, 'm', { unit: 'cm', min: 15, max: 50 }],
  [{ minMm: 150, maxMm: 500 }, 'ft', { unit: 'in', min: 6, max: 20 }],
])('takes %p with unit %p as %p', (range, unit, expectedRule) => {
  expect(createDistanceRule('Distance', range, unit)).toMatchObject(
    expectedRule,
  );
});

it('converts 20 ft to 6096 mm and not to the label 6 m', () => {
  expect(convertToMm(20, 'ft')).toBe(6096);
});

it.each([
  [400, 'm', '40 cm'],
  [3000, 'm', '3.0 m'],
  [2470, 'm', '2.47 m'],
  [3048, 'ft', '10 ft'],
  [400, 'ft', '15.7 in'],
])('writes %p mm in %p as %p', (distanceMm, unit, expectedText) => {
  expect(formatDistance(distanceMm, unit)).toBe(expectedText);
});
