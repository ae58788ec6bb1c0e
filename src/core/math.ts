export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0, 1, …, `count` − 1. */
export function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Splits `items` into consecutive groups of `size`; the last group may be shorter. */
export function splitIntoChunks<Item>(
  items: readonly Item[],
  size: number,
): Item[][] {
  return createIndexes(Math.ceil(items.length / size)).map(index =>
    items.slice(index * size, (index + 1) * size),
  );
}
