import { requireDefined } from './requireDefined';

/** Returns a uniform value in [0, 1). */
export type Random = () => number;

/* eslint-disable no-bitwise -- mulberry32 is defined on 32-bit integers. */
/** The public-domain mulberry32 generator: one `seed` gives one sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
/* eslint-enable no-bitwise */

export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 31);
}

export function pickRandomItem<Item>(
  items: readonly Item[],
  random: Random,
): Item {
  return requireDefined(
    items[Math.floor(random() * items.length)],
    'random item',
  );
}

export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** A version 4 UUID. Ids never leave the device, so they need no cryptographic source. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    pickRandomItem(
      [...(placeholder === 'x' ? '0123456789abcdef' : '89ab')],
      Math.random,
    ),
  );
}
