import { ACUITY_LINES, formatSnellen, parseAcuity } from './acuityNotation';

it.each([
  ['6/12', 0.30103],
  ['20/40', 0.30103],
  ['6/7,5', 0.09691],
  [' 6 / 6 ', 0],
  ['٦/٦٠', 1],
])('reads %p as logMAR %p', (text, expectedLogMar) => {
  expect(parseAcuity(text).logMar).toBeCloseTo(expectedLogMar, 5);
});

it.each([
  '',
  '6',
  '6/',
  '/6',
  '6/0',
  '0/6',
  '-6/12',
  '6/12/2',
  '6/9-2',
  'six/12',
])('refuses %p', text => {
  expect(parseAcuity(text)).toBeNull();
});

it.each(ACUITY_LINES)(
  'labels line $logMar within 2.5% of its exact value',
  ({ logMar, metricDenominator, imperialDenominator, decimalLabel }) => {
    for (const labeledRatio of [
      metricDenominator / 6,
      imperialDenominator / 20,
      1 / Number(decimalLabel),
    ]) {
      expect(Math.abs(labeledRatio / 10 ** logMar - 1)).toBeLessThan(0.025);
    }
  },
);

it('uses the chart label for a standard line', () => {
  expect(formatSnellen(0.9, 'ft')).toBe('20/160');
});

it('calculates the fraction between lines', () => {
  expect(formatSnellen(0.24, 'm')).toBe('6/10.4');
});
