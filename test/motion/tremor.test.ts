import { listTraceCases, measureTrace, TOLERANCE_DEG } from './tremorTrace';

const results = listTraceCases(50).map(measureTrace);

it('keeps the roll within 0.5° under tremor, at each display rotation and across the wraps', () => {
  expect(
    Math.max(...results.map(result => result.maxErrorDeg)),
  ).toBeLessThanOrEqual(TOLERANCE_DEG);
});

it('settles within 300 ms of a step', () => {
  expect(
    Math.max(...results.map(result => result.settlingMs)),
  ).toBeLessThanOrEqual(300);
});
