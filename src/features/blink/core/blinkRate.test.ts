import { calculateBlinksPerMinute, compareWithRange } from './blinkRate';

it.each([
  [12, 30, 24],
  [12, 60, 12],
  [0, 30, 0],
])(
  '%p blinks in %p s is %p per minute',
  (blinkCount, durationSeconds, expectedRate) => {
    expect(calculateBlinksPerMinute(blinkCount, durationSeconds)).toBe(
      expectedRate,
    );
  },
);

it('rejects a duration of zero', () => {
  expect(() => calculateBlinksPerMinute(1, 0)).toThrow(RangeError);
});

it.each([
  ['rest', 'above'],
  ['conversation', 'within'],
])('24 per minute during %s is %s the range', (activity, expected) => {
  expect(compareWithRange(24, activity)).toBe(expected);
});

// Ranges from Doughty, Optom Vis Sci 2001;78:712-725.
it.each([
  ['rest', 8, 21],
  ['conversation', 10.5, 32.5],
  ['reading', 1.4, 14.4],
])('the range for %s includes both %p and %p', (activity, minRate, maxRate) => {
  expect(
    [minRate - 0.1, minRate, maxRate, maxRate + 0.1].map(rate =>
      compareWithRange(rate, activity),
    ),
  ).toEqual(['below', 'within', 'within', 'above']);
});
