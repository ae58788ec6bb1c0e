import type { Point, Size } from '../../../core/math';
import { createLoop, type Track } from './keyframes';

export type TargetPathId = 'still' | 'horizontal' | 'gaze';
export type TargetSize = 'small' | 'medium' | 'large';
export type TargetSpeed = 'slow' | 'medium' | 'fast';

/** Offsets from the centre of the field, from −1 to 1, with y downwards. */
export interface TargetPath {
  x: Track;
  y: Track;
}

export const PLAYBACK_RATES: Record<TargetSpeed, number> = {
  slow: 0.6,
  medium: 1,
  fast: 1.6,
};

/** Fractions of the field's short side. A moving target is smaller, to leave it room to travel. */
const SIZE_FRACTIONS: Record<TargetSize, { still: number; moving: number }> = {
  small: { still: 0.25, moving: 0.2 },
  medium: { still: 0.55, moving: 0.34 },
  large: { still: 0.92, moving: 0.5 },
};

/** Clockwise from the right of the screen. */
const ECCENTRIC_POSITIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: 0 },
  { x: -1, y: -1 },
  { x: 0, y: -1 },
  { x: 1, y: -1 },
];

const GAZE_STEP_S = 1.1;

/** From the centre out to each position, a pause there, and back. */
function createGazeTrack(axis: keyof Point): Track {
  const values = ECCENTRIC_POSITIONS.flatMap(position => [
    0,
    position[axis],
    position[axis],
  ]);
  return createLoop(values.length * GAZE_STEP_S, values);
}

const CENTERED_TRACK = createLoop(1, [0]);

export const TARGET_PATHS: Record<TargetPathId, TargetPath> = {
  still: { x: CENTERED_TRACK, y: CENTERED_TRACK },
  horizontal: { x: createLoop(5, [-1, 1]), y: CENTERED_TRACK },
  gaze: { x: createGazeTrack('x'), y: createGazeTrack('y') },
};

/** A whole number of dp. */
export function calculateTargetSizeDp(
  { width, height }: Size,
  size: TargetSize,
  pathId: TargetPathId,
): number {
  const fraction =
    SIZE_FRACTIONS[size][pathId === 'still' ? 'still' : 'moving'];
  return Math.floor(fraction * Math.min(width, height));
}
