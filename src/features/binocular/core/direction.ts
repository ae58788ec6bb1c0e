import type { Point } from '../../../core/math';

/** On the screen, as the patient faces it. */
export type Direction = 'left' | 'up' | 'down' | 'right';

export const DIRECTIONS: readonly Direction[] = ['left', 'up', 'down', 'right'];

export const DIRECTION_VECTORS: Record<Direction, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
