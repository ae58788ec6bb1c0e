import type { Optotype, OptotypeSet } from '../optotypes/optotype';
import { pickRandomItem, shuffleItems, type Random } from '../random';

export const OPTOTYPES_PER_LINE = 5;

const MAX_REPEAT_COUNT = 2;

/** Rejects an adjacent repeat, a third occurrence and an A B A B alternation. */
function canAppend(line: readonly Optotype[], candidate: Optotype): boolean {
  const isAlternation =
    line.length >= 3 &&
    candidate === line.at(-2) &&
    line.at(-1) === line.at(-3);
  return (
    candidate !== line.at(-1) &&
    !isAlternation &&
    line.filter(optotype => optotype === candidate).length < MAX_REPEAT_COUNT
  );
}

/** Draws one line without replacement, or, from a set of four, without a visible pattern. */
export function drawOptotypes(
  { optotypes }: OptotypeSet,
  random: Random,
  count = OPTOTYPES_PER_LINE,
): Optotype[] {
  if (optotypes.length >= count) {
    return shuffleItems(optotypes, random).slice(0, count);
  }
  const line: Optotype[] = [];
  while (line.length < count) {
    line.push(
      pickRandomItem(
        optotypes.filter(optotype => canAppend(line, optotype)),
        random,
      ),
    );
  }
  return line;
}
