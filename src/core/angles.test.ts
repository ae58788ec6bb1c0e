import { calculateAxisDifferenceDeg, formatAxis } from './angles';

it.each([
  [95, 90, 5],
  [2, 178, 4],
  [178, 2, -4],
  [180, 90, 90],
  [90, 180, 90],
])(
  'gives the turn to axis %p from axis %p as %p',
  (toAxisDeg, fromAxisDeg, expectedDeg) => {
    expect(calculateAxisDifferenceDeg(toAxisDeg, fromAxisDeg)).toBe(
      expectedDeg,
    );
  },
);

it.each([
  [0.2, '180°'],
  [-10, '170°'],
  [185, '5°'],
])('writes axis %p as %p', (axisDeg, expectedText) => {
  expect(formatAxis(axisDeg)).toBe(expectedText);
});
