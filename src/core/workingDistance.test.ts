import { findWorkingDistanceMm } from './workingDistance';

const RANGE = { minMm: 300, maxMm: 6000 };

it('returns the furthest drawable step below a distance that is too long', () => {
  expect(findWorkingDistanceMm(3000, RANGE, mm => mm <= 1080)).toBe(1050);
});

it('returns the nearest drawable step above a distance that is too short', () => {
  expect(findWorkingDistanceMm(300, RANGE, mm => mm >= 410)).toBe(450);
});

it('returns null when only distances outside the range are drawable', () => {
  expect(findWorkingDistanceMm(400, RANGE, mm => mm < 300)).toBeNull();
});
