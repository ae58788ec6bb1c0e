/** Rounds a half away from zero, so that both signs round alike: `Math.round(-3.5)` is −3. Never returns −0. */
export function roundAwayFromZero(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}
