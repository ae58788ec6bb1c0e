import {
  listAnnulusIndexes,
  measureDisparitiesPx,
} from '../../../../test/stereoImage';
import { createStereogramPaths } from './stereogramPaths';

const PANEL = { rowCount: 60, dotSizePx: 6 };
const SIZE = 360;
const SEED_COUNT = 60;

/** Rasterises the paths, and counts how many times each pixel is painted. */
function renderImage(spec) {
  const paths = createStereogramPaths({
    ...PANEL,
    seed: 1,
    discPosition: 'up',
    ...spec,
  });
  const [left, right, paintCounts] = [0, 1, 2].map(
    () => new Uint8Array(SIZE * SIZE),
  );
  const channelsByViewer = {
    left: [left],
    right: [right],
    both: [left, right],
  };
  for (const [viewer, path] of Object.entries(paths)) {
    let x = 0;
    let top = 0;
    for (const [, command, first, second] of path.matchAll(
      /([Mmh])(\d+)(?: ([\d.]+))?/g,
    )) {
      if (command === 'M') {
        top = Number(second) - PANEL.dotSizePx / 2;
        x = 0;
        continue;
      }
      const endX = x + Number(first);
      for (let y = top; command === 'h' && y < top + PANEL.dotSizePx; y++) {
        channelsByViewer[viewer].forEach(channel =>
          channel.fill(1, y * SIZE + x, y * SIZE + endX),
        );
        for (let index = y * SIZE + x; index < y * SIZE + endX; index++) {
          paintCounts[index]++;
        }
      }
      x = endX;
    }
  }
  return {
    size: SIZE,
    left,
    right,
    paintCounts,
    mixed: left.map((value, index) => value + 2 * right[index]),
  };
}

function calculateMean(images, indexes, measurePixel) {
  let sum = 0;
  for (const image of images) {
    for (const index of indexes) {
      sum += +measurePixel(image, index);
    }
  }
  return sum / images.length / indexes.length;
}

describe('cross-correlation', () => {
  it.each([1, 2, 3, 6, 7, 17, 30])(
    'peaks %i px nearer than the background in the disc',
    disparityPx => {
      expect(measureDisparitiesPx(renderImage({ disparityPx }), 60)).toEqual({
        up: disparityPx,
        left: 0,
        down: 0,
        right: 0,
      });
    },
  );

  it.each(['left', 'up', 'down', 'right'])(
    'finds the disc only at position %s',
    discPosition => {
      expect(
        measureDisparitiesPx(renderImage({ disparityPx: 4, discPosition }), 40),
      ).toEqual({
        left: 0,
        up: 0,
        down: 0,
        right: 0,
        [discPosition]: 4,
      });
    },
  );
});

describe.each([1, 4, 17])('with a disparity of %i px', disparityPx => {
  let images;
  beforeAll(() => {
    images = Array.from({ length: SEED_COUNT }, (_, seed) =>
      renderImage({ disparityPx, seed }),
    );
  });

  /** The statistic in the disc and in a band over its edge, relative to the same regions of a blank position. */
  function listRelativeDifferences(measurePixel) {
    return [
      [0, 0.13],
      [0.13, 0.23],
    ].map(([innerRadius, outerRadius]) => {
      const [inDisc, inBlank] = ['up', 'down'].map(position =>
        calculateMean(
          images,
          listAnnulusIndexes(SIZE, position, innerRadius, outerRadius),
          measurePixel,
        ),
      );
      return Math.abs(inDisc / inBlank - 1);
    });
  }

  it.each(['left', 'right'])(
    'has the same dot density at the disc in the %s eye',
    eye => {
      expect(
        Math.max(
          ...listRelativeDifferences((image, index) => image[eye][index]),
        ),
      ).toBeLessThan(0.04);
    },
  );

  it.each(['left', 'right'])(
    'has the same mean run length at the disc in the %s eye',
    eye => {
      const differences = listRelativeDifferences(
        (image, index) => image[eye][index] !== image[eye][index + 1],
      );
      expect(Math.max(...differences)).toBeLessThan(0.04);
    },
  );

  it.each(['left', 'right'])(
    'has no run narrower than a dot in the %s eye',
    eye => {
      const narrowRunFraction = calculateMean(
        images,
        listAnnulusIndexes(SIZE, 'up', 0, 0.23),
        ({ [eye]: pixels }, index) =>
          pixels[index] !== pixels[index + 1] &&
          (pixels[index] === pixels[index + 2] ||
            pixels[index] === pixels[index + 3]),
      );
      expect(narrowRunFraction).toBe(0);
    },
  );

  it('has the same share of single-colour pixels at the disc without glasses', () => {
    const differences = listRelativeDifferences(
      ({ left, right }, index) => left[index] !== right[index],
    );
    expect(Math.max(...differences)).toBeLessThan(0.04);
  });

  it('has the same frequency of long single-colour streaks at the disc without glasses', () => {
    const lagPx = 2 * PANEL.dotSizePx;
    const differences = listRelativeDifferences(
      ({ mixed }, index) =>
        (mixed[index] === 1 || mixed[index] === 2) &&
        mixed[index] === mixed[index + lagPx],
    );
    expect(Math.max(...differences)).toBeLessThan(0.06);
  });

  it('has the same mean colour run length at the disc without glasses', () => {
    const differences = listRelativeDifferences(
      ({ mixed }, index) => mixed[index] !== mixed[index + 1],
    );
    expect(Math.max(...differences)).toBeLessThan(0.04);
  });
});

it('lights half of each eye’s pixels', () => {
  const { left, right } = renderImage({ disparityPx: 4 });
  for (const channel of [left, right]) {
    expect(
      channel.reduce((sum, value) => sum + value, 0) / channel.length,
    ).toBeCloseTo(0.5, 1);
  }
});

it('paints no pixel in two colours', () => {
  expect(
    renderImage({ disparityPx: 4 }).paintCounts.some(count => count > 1),
  ).toBe(false);
});

it('puts every dot edge on a whole pixel for an odd dot size', () => {
  const paths = createStereogramPaths({
    rowCount: 50,
    dotSizePx: 11,
    disparityPx: 3,
    discPosition: 'left',
    seed: 2,
  });
  for (const path of Object.values(paths)) {
    expect(path.replace(/M0 \d+\.5|m\d+ 0h[1-9]\d*/g, '')).toBe('');
  }
});

it('gives a different pattern for each seed', () => {
  const [first, second] = [1, 2].map(seed =>
    createStereogramPaths({
      ...PANEL,
      disparityPx: 4,
      discPosition: 'up',
      seed,
    }),
  );
  expect(first.both).not.toBe(second.both);
});
