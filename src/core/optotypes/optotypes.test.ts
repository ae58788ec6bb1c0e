import { measurePathArea } from '../../../test/measurePathArea';
import { measurePathBounds } from '../../../test/measurePathBounds';
import { ARABIC_LETTERS } from './arabic';
import { HOTV_LETTERS } from './hotv';
import { LANDOLT_C } from './landoltC';
import { NUMBERS } from './numbers';
import { transformOptotypePath } from './optotype';
import { PICTURES } from './pictures';
import { SLOAN_LETTERS, SLOAN_PATHS } from './sloan';
import { TUMBLING_E } from './tumblingE';

// Rasterised from the construction of each letter on the 5 × 5 grid, to ±0.1 of 25 units.
const SLOAN_INK_AREAS = {
  C: 11.56,
  D: 14.71,
  H: 13,
  K: 12.61,
  N: 14.6,
  O: 12.57,
  R: 15.38,
  S: 15.43,
  V: 10,
  Z: 14.59,
};

function getPath({ optotypes }, name) {
  return optotypes.find(optotype => optotype.name === name).path;
}

it.each(Object.entries(SLOAN_INK_AREAS))(
  'gives Sloan %s an ink area of %d',
  (name, expectedArea) => {
    expect(
      Math.abs(measurePathArea(SLOAN_PATHS[name]) - expectedArea),
    ).toBeLessThan(0.1);
  },
);

it('gives the T an ink area of 9', () => {
  expect(measurePathArea(getPath(HOTV_LETTERS, 'T'))).toBeCloseTo(9);
});

it.each(TUMBLING_E.optotypes)('gives the $name E an ink area of 17', e => {
  expect(measurePathArea(e.path)).toBeCloseTo(17);
});

it.each([
  ['Right', 4.9495, 2],
  ['Down', 3, 4.9495],
  ['Left', 0.0505, 3],
  ['Up', 2, 0.0505],
])('puts the gap of the %s ring on that side', (name, x, y) => {
  const [, startX, startY] = getPath(LANDOLT_C, name).match(
    /^M([\d.]+) ([\d.]+)/,
  );
  expect(Number(startX)).toBeCloseTo(x, 3);
  expect(Number(startY)).toBeCloseTo(y, 3);
});

it.each(
  Object.entries({
    ARABIC_LETTERS,
    HOTV_LETTERS,
    LANDOLT_C,
    NUMBERS,
    PICTURES,
    SLOAN_LETTERS,
    TUMBLING_E,
  }),
)('has distinct names and paths in %s', (_, { optotypes }) => {
  expect(new Set(optotypes.map(({ name }) => name)).size).toBe(
    optotypes.length,
  );
  expect(new Set(optotypes.map(({ path }) => path)).size).toBe(
    optotypes.length,
  );
});

it('extends a mirrored path to the left of its origin', () => {
  const path = transformOptotypePath(SLOAN_PATHS.K, { x: 50, y: 7 }, 2, true);
  expect(measurePathBounds(path)).toEqual({
    left: 40,
    top: 7,
    width: 10,
    height: 10,
  });
});
