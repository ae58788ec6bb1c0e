/** Rounds to six decimals, so that a difference such as 16.4 − 14.4 equals a threshold of 2. */
export function removeRoundingError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}
