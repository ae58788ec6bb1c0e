import { createRandom, shuffleItems } from '../../../core/random';
import { requireDefined } from '../../../core/requireDefined';
import type { Plate } from './generatePlate';
import { FIGURES, type FigureKind, type PlateFigure } from './plateFigures';
import { DEMONSTRATION_PALETTE, TEST_PALETTES } from './platePalettes';

export const PLATE_COUNT = 1 + TEST_PALETTES.length;

const DEMONSTRATION_SEED = 1;

/**
 * The demonstration plate, then the test plates in an order and with figures set by `seed`.
 * The order does not depend on `figureKind`, and no figure follows itself.
 */
export function createPlateSeries(
  seed: number,
  figureKind: FigureKind,
): Plate[] {
  const random = createRandom(seed);
  const palettes = shuffleItems(TEST_PALETTES, random);
  const allFigures = FIGURES[figureKind];
  const figures = allFigures.slice(0, 1);
  while (figures.length < PLATE_COUNT) {
    const previousFigure = figures[figures.length - 1];
    figures.push(
      ...shuffleItems(
        allFigures.filter(figure => figure !== previousFigure),
        random,
      ),
    );
  }
  const getFigure = (index: number): PlateFigure =>
    requireDefined(figures[index], `figure ${index}`);
  return [
    {
      palette: DEMONSTRATION_PALETTE,
      figure: getFigure(0),
      seed: DEMONSTRATION_SEED,
    },
    ...palettes.map((palette, index) => ({
      palette,
      figure: getFigure(index + 1),
      seed: Math.floor(random() * 2 ** 31),
    })),
  ];
}
