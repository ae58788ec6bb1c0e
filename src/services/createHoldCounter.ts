import type { Release } from './Services';

/** Calls `activate` on the first hold and `deactivate` when the last one is released. */
export function createHoldCounter(
  activate: () => void,
  deactivate: () => void,
): () => Release {
  const holds = new Set<symbol>();
  return () => {
    const hold = Symbol('hold');
    holds.add(hold);
    if (holds.size === 1) {
      activate();
    }
    return () => {
      if (holds.delete(hold) && holds.size === 0) {
        deactivate();
      }
    };
  };
}
