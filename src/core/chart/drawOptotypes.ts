import type { Optotype, OptotypeSet } from '../optotypes/optotype';
import { pickRandomItem, shuffleItems, type Random } from '../random';

export const OPTOTYPES_PER_LINE = 5;

/** Draws one line without replacement, or, from a smaller set, without adjacent repeats. */
export function drawOptotypes(
  { optotypes }: OptotypeSet,
  random: Random,
): Optotype[] {
  if (optotypes.length >= OPTOTYPES_PER_LINE) {
    return shuffleItems(optotypes, random).slice(0, OPTOTYPES_PER_LINE);
  }
  const line: Optotype[] = [];
  while (line.length < OPTOTYPES_PER_LINE) {
    line.push(
      pickRandomItem(
        optotypes.filter(optotype => optotype !== line.at(-1)),
        random,
      ),
    );
  }
  return line;
}
