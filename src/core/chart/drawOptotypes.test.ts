import { createIndexes } from '../math';
import { SLOAN_LETTERS } from '../optotypes/sloan';
import { TUMBLING_E } from '../optotypes/tumblingE';
import { createRandom } from '../random';
import { drawOptotypes } from './drawOptotypes';

function drawLines(optotypeSet) {
  return createIndexes(2000).map(seed =>
    drawOptotypes(optotypeSet, createRandom(seed))
      .map(({ name }) => name[0])
      .join(''),
  );
}

it('repeats no letter in a line of Sloan letters', () => {
  expect(
    drawLines(SLOAN_LETTERS).filter(line => new Set(line).size !== 5),
  ).toEqual([]);
});

it.each([
  ['an adjacent repeat', /(.)\1/],
  ['an alternation', /(.)(.)\1\2/],
  ['three of one optotype', /(.).*\1.*\1/],
])('never draws %s from four alternatives', (_, pattern) => {
  expect(drawLines(TUMBLING_E).filter(line => pattern.test(line))).toEqual([]);
});

it('draws each of four alternatives equally often in the last position', () => {
  const lines = drawLines(TUMBLING_E);
  for (const initial of 'RDLU') {
    const share = lines.filter(line => line[4] === initial).length / 2000;
    expect(share).toBeCloseTo(0.25, 1);
  }
});
