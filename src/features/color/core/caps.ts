import { createIndexes } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';

export interface Cap {
  /** CIELUV coordinates of the physical cap, from which the score is calculated. */
  u: number;
  v: number;
  /** The cap's chromaticity at Y = 0.1977, adapted from illuminant C to D65. */
  color: string;
}

export const PILOT_CAP_NUMBER = 0;

/** Indexed by cap number. */
const CAPS: readonly Cap[] = [
  { u: -21.54, v: -38.39, color: '#4681A2' },
  { u: -23.26, v: -25.56, color: '#438397' },
  { u: -22.41, v: -15.53, color: '#48848B' },
  { u: -23.11, v: -7.45, color: '#468582' },
  { u: -22.45, v: 1.1, color: '#488677' },
  { u: -21.67, v: 7.35, color: '#4B876B' },
  { u: -14.08, v: 18.74, color: '#60845D' },
  { u: -2.72, v: 28.13, color: '#738150' },
  { u: 14.84, v: 31.13, color: '#897A49' },
  { u: 23.87, v: 26.35, color: '#96754C' },
  { u: 31.82, v: 14.76, color: '#A46E5A' },
  { u: 31.42, v: 6.99, color: '#A56C66' },
  { u: 29.79, v: 0.1, color: '#A16D71' },
  { u: 26.64, v: -9.38, color: '#98707F' },
  { u: 22.92, v: -18.65, color: '#957089' },
  { u: 11.2, v: -24.61, color: '#877495' },
];

export const MOVABLE_CAP_NUMBERS: readonly number[] = createIndexes(
  CAPS.length,
).slice(1);

/** Neutral greys, so that the surround biases no hue. */
export const CAP_BOARD_COLORS = {
  background: '#FFFFFF',
  tray: '#E4E4E4',
  emptySlot: '#CCCCCC',
  nextSlot: '#5E5E5E',
  capRim: '#1C1C1C',
} as const;

export function getCap(capNumber: number): Cap {
  return requireDefined(CAPS[capNumber], `cap ${capNumber}`);
}

/** Moves a cap to `orderIndex`, or to the end if that is beyond it. Null takes the cap out of `order`. */
export function moveCap(
  order: readonly number[],
  capNumber: number,
  orderIndex: number | null,
): number[] {
  const newOrder = order.filter(other => other !== capNumber);
  if (orderIndex !== null) {
    newOrder.splice(orderIndex, 0, capNumber);
  }
  return newOrder;
}
