import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

it.each([
  ['23.5', 23.5],
  ['23,5', 23.5],
  [' 23.5 ', 23.5],
  ['\u00A023.5\t', 23.5],
  ['+1.25', 1.25],
  ['−1.25', -1.25],
  ['–1.25', -1.25],
  ['- 1.25', -1.25],
  ['.5', 0.5],
  ['23.', 23],
  ['٢٣٫٥', 23.5],
  ['۲۳.۵', 23.5],
  ['２３．５', 23.5],
  ['\u200F-٢', -2],
  ['-0', 0],
])('reads %p as %p', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each([
  '',
  ' ',
  '-',
  '.',
  '23.5.1',
  '1,234.5',
  '1e3',
  '23mm5',
  '23 5',
  '0x10',
  'Infinity',
  'NaN',
  '+-1',
  '1-',
  '9'.repeat(400),
])('refuses %p', text => {
  expect(parseDecimal(text)).toBeNull();
});

it('returns null or a finite number for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    }),
    { seed: 1 },
  );
});
