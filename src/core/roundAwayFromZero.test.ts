import { roundAwayFromZero } from './roundAwayFromZero';

it.each([
  [4.5, 5],
  [-4.5, -5],
  [-0.3, 0],
])('rounds %p to %p', (value, expected) => {
  expect(roundAwayFromZero(value)).toBe(expected);
});
