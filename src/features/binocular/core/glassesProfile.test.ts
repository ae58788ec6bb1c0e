import { suggestGlassesName, validateGlassesName } from './glassesProfile';

it.each([
  ['  ', /Enter a name/],
  ['x'.repeat(41), /40 characters/],
  [' room 2 ', /already has this name/],
])('rejects the name "%s"', (name, expectedMessage) => {
  expect(validateGlassesName(name, ['Room 2'])).toMatch(expectedMessage);
});

it('suggests the first unused name', () => {
  expect(suggestGlassesName(['Clinic glasses', 'Clinic glasses 2'])).toBe(
    'Clinic glasses 3',
  );
});
