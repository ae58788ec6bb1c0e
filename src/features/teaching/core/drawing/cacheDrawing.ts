import type { Shapes } from './shapes';

/** Returns a function that calls `draw` on first use and then reuses its result. */
export function cacheDrawing(draw: () => Shapes): () => Shapes {
  let shapes: Shapes | undefined;
  return () => (shapes ??= draw());
}
