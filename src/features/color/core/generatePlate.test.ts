import fc from 'fast-check';

import { calculateDeltaE, convertToLab } from '../../../../test/colorVision';
import { calculateSum } from '../../../core/math';
import { createRandom } from '../../../core/random';
import { createColorPaths, generatePlateDots } from './generatePlate';
import { packDiscs } from './packDiscs';
import { FIGURES } from './plateFigures';
import { createColorPairs, TEST_PALETTES } from './platePalettes';
import { createPlateSeries } from './plateSeries';

const PHONE_DIAMETER_DP = 358;
const BLANK_FIGURE = { name: 'Blank', strokes: [] };
const STROKE_RADIUS_DP = 19;

function isWithin(first, second, distance) {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY < distance * distance;
}

/** Each dot of `plate`, with the colour that it has on the same plate without a figure. */
function compareWithBlank(plate, diameterDp = PHONE_DIAMETER_DP) {
  const blankDots = generatePlateDots(
    { ...plate, figure: BLANK_FIGURE },
    diameterDp,
  );
  return generatePlateDots(plate, diameterDp).map((dot, index) => ({
    ...dot,
    blankColor: blankDots[index].color,
    isFigure: dot.color !== blankDots[index].color,
  }));
}

function listFigureDifferences(plate, observer) {
  return compareWithBlank(plate)
    .filter(dot => dot.isFigure)
    .map(dot => calculateDeltaE(dot.color, dot.blankColor, observer));
}

/**
 * Averages one CIELAB channel over a stroke's width, as the eye does, and returns the balanced
 * accuracy of the best threshold between figure and ground: 0.5 is chance and 1 is perfect.
 */
function measureSegmentation(plate, observer, channelIndex) {
  const dots = compareWithBlank(plate);
  const values = dots.map(
    dot => convertToLab(dot.color, observer)[channelIndex],
  );
  const samples = dots
    .map(dot => {
      const nearby = values.filter((_, index) =>
        isWithin(dot, dots[index], STROKE_RADIUS_DP),
      );
      return {
        isFigure: dot.isFigure,
        value: calculateSum(nearby) / nearby.length,
      };
    })
    .sort((first, second) => first.value - second.value);
  const figureCount = dots.filter(dot => dot.isFigure).length;
  let separation = 0;
  let maxSeparation = 0;
  for (const { isFigure } of samples) {
    separation += isFigure ? 1 / figureCount : -1 / (dots.length - figureCount);
    maxSeparation = Math.max(maxSeparation, Math.abs(separation));
  }
  return (1 + maxSeparation) / 2;
}

describe('dichromat simulation', () => {
  // Linear grey 0.30 ± 0.15 along each cone axis, calculated independently with the Brettel model.
  it.each([
    [
      '#B39195',
      '#6C9995',
      { normal: 30.2, protan: 0.2, deutan: 9.6, tritan: 27.4 },
    ],
    [
      '#70A194',
      '#B18796',
      { normal: 37.9, protan: 11.7, deutan: 0.1, tritan: 29.6 },
    ],
    [
      '#9A8FB2',
      '#8F9A6D',
      { normal: 45.4, protan: 42.9, deutan: 37.6, tritan: 0.1 },
    ],
  ])(
    'gives the reference differences between %s and %s',
    (first, second, expected) => {
      for (const [observer, deltaE] of Object.entries(expected)) {
        expect(
          Math.abs(calculateDeltaE(first, second, observer) - deltaE),
        ).toBeLessThan(0.06);
      }
    },
  );
});

describe.each(['digits', 'shapes'])('plates with %s', figureKind => {
  const [demonstration, ...plates] = createPlateSeries(5, figureKind);

  describe.each(plates)(
    '$palette.kind $palette.groundHex, $figure.name',
    plate => {
      it('differs from a blank plate by under 1 in every dot for its dichromat', () => {
        expect(
          Math.max(...listFigureDifferences(plate, plate.palette.kind)),
        ).toBeLessThan(1);
      });

      it('differs from a blank plate by over 20 in every figure dot in normal vision', () => {
        const differences = listFigureDifferences(plate, 'normal');
        expect(differences.length).toBeGreaterThan(100);
        expect(Math.min(...differences)).toBeGreaterThan(20);
      });

      it('separates from its ground by hue', () => {
        const channelIndex = plate.palette.kind === 'tritan' ? 2 : 1;
        expect(
          measureSegmentation(plate, 'normal', channelIndex),
        ).toBeGreaterThan(0.9);
      });

      it('does not separate from its ground in grayscale', () => {
        expect(measureSegmentation(plate, 'grayscale', 0)).toBeLessThan(0.75);
      });
    },
  );

  it.each(['normal', 'protan', 'deutan', 'tritan', 'grayscale'])(
    'shows the demonstration figure to the %s observer',
    observer => {
      expect(measureSegmentation(demonstration, observer, 0)).toBeGreaterThan(
        0.9,
      );
    },
  );
});

describe('palettes', () => {
  it.each(TEST_PALETTES)(
    'keeps every pair of $kind $groundHex on its axis',
    palette => {
      for (const { groundHex, figureHex } of createColorPairs(palette)) {
        expect(
          calculateDeltaE(groundHex, figureHex, palette.kind),
        ).toBeLessThan(1);
        expect(calculateDeltaE(groundHex, figureHex, 'normal')).toBeGreaterThan(
          20,
        );
      }
    },
  );

  it('rejects a color outside the gamut', () => {
    expect(() =>
      createColorPairs({
        kind: 'protan',
        groundHex: '#E09A66',
        figureStep: 0.5,
      }),
    ).toThrow(RangeError);
  });
});

describe('disc packing', () => {
  const checkPackings = check =>
    fc.assert(
      fc.property(
        fc.integer(),
        fc.integer({ min: 100, max: 220 }),
        (seed, plateRadius) =>
          check(packDiscs(plateRadius, 7, createRandom(seed)), plateRadius),
      ),
      { seed: 1, numRuns: 8 },
    );

  it('overlaps no two discs', () => {
    checkPackings(discs =>
      discs.every((first, index) =>
        discs
          .slice(0, index)
          .every(
            second => !isWithin(first, second, first.radius + second.radius),
          ),
      ),
    );
  });

  it('keeps every disc inside the plate', () => {
    checkPackings((discs, plateRadius) =>
      discs.every(
        ({ x, y, radius }) => Math.hypot(x, y) + radius <= plateRadius,
      ),
    );
  });

  it('covers over two thirds of the plate', () => {
    checkPackings(
      (discs, plateRadius) =>
        calculateSum(discs.map(({ radius }) => (radius / plateRadius) ** 2)) >
        2 / 3,
    );
  });

  it('uses four sizes', () => {
    checkPackings(
      discs => new Set(discs.map(({ radius }) => radius)).size === 4,
    );
  });
});

describe('createColorPaths', () => {
  it('joins the dots of each color into one path', () => {
    expect(
      createColorPaths([
        { x: 5, y: 5, radius: 2, color: '#111111' },
        { x: 9, y: 9, radius: 1, color: '#222222' },
        { x: 20.04, y: 5, radius: 1.5, color: '#111111' },
      ]),
    ).toEqual([
      {
        color: '#111111',
        d: 'M3 5a2 2 0 1 0 4 0a2 2 0 1 0 -4 0zM18.5 5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0z',
      },
      { color: '#222222', d: 'M8 9a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z' },
    ]);
  });
});

describe('plate series', () => {
  const listKinds = series => series.map(({ palette }) => palette.kind);

  it('has a demonstration plate and then five plates for each axis', () => {
    const [firstKind, ...kinds] = listKinds(createPlateSeries(1, 'digits'));
    expect(firstKind).toBe('demonstration');
    expect(kinds.sort()).toEqual(
      ['deutan', 'protan', 'tritan'].flatMap(axis => Array(5).fill(axis)),
    );
  });

  it('keeps its order when numbers change to shapes', () => {
    expect(listKinds(createPlateSeries(9, 'shapes'))).toEqual(
      listKinds(createPlateSeries(9, 'digits')),
    );
  });

  it('never shows one figure twice in a row', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom('digits', 'shapes'),
        (seed, figureKind) =>
          createPlateSeries(seed, figureKind).every(
            ({ figure }, index, series) => figure !== series[index - 1]?.figure,
          ),
      ),
      { seed: 1 },
    );
  });

  it.each([...FIGURES.digits, ...FIGURES.shapes])(
    'keeps figure $name clear of the rim',
    ({ strokes }) => {
      expect(
        Math.max(...strokes.flat().map(point => Math.hypot(...point))),
      ).toBeLessThan(0.82);
    },
  );
});
