import { formatCompact, formatDecimal, formatSigned } from './formatNumber';

it.each([
  [-0.004, '0.00'],
  [-0, '0.00'],
  [1.005, '1.01'],
  [-1.125, '−1.13'],
])('formatDecimal writes %p as %p', (value, expectedText) => {
  expect(formatDecimal(value, 2)).toBe(expectedText);
});

it.each([
  [1.25, '+1.25'],
  [-1.25, '−1.25'],
  [0.001, '0.00'],
])('formatSigned writes %p as %p', (value, expectedText) => {
  expect(formatSigned(value, 2)).toBe(expectedText);
});

it.each([
  [100, 0, '100'],
  [100, 2, '100'],
  [10.5, 2, '10.5'],
  [0, 2, '0'],
])(
  'formatCompact writes %p to %p digits as %p',
  (value, digitCount, expectedText) => {
    expect(formatCompact(value, digitCount)).toBe(expectedText);
  },
);

it('throws rather than show NaN', () => {
  expect(() => formatDecimal(NaN, 2)).toThrow(
    'value must be finite, received NaN',
  );
});
