import { toggleSign, validateNumber } from './numberInput';

const RULE = { label: 'Axial length', unit: 'mm', min: 18, max: 35 };

it.each(['18', '35'])('accepts the limit %p', text => {
  expect(validateNumber(text, RULE).status).toBe('valid');
});

it.each(['17.99', '35.01'])('names the field and range for %p', text => {
  expect(validateNumber(text, RULE).message).toBe(
    'Axial length must be between 18 and 35 mm',
  );
});

it('refuses a fraction in a whole-number field', () => {
  expect(validateNumber('20.5', { ...RULE, isInteger: true }).message).toMatch(
    'whole number',
  );
});

it.each([
  ['2', true],
  ['17', false],
  ['40', false],
])('marks %p as a possible prefix: %p', (text, isIncomplete) => {
  expect(validateNumber(text, RULE).isIncomplete).toBe(isIncomplete);
});

it.each([
  ['1.5', '−1.5'],
  ['+1.5', '−1.5'],
  ['-1.5', '+1.5'],
  ['', '−'],
])('toggles the sign of %p to %p', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
