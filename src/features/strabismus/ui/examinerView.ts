import type { Point } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import type { Eye } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import { PALETTE } from './palette';

/** The x direction of the patient's side in a picture. For an eye, this is also its temporal direction. */
export const SIDE_SIGNS: Record<Eye, number> = { right: -1, left: 1 };

export const EXAMINER_VIEW_NOTE = 'As the examiner sees the patient.';

export const DRAWING_WIDTH = 340;

export function getEyeCenterX(eye: Eye): number {
  return DRAWING_WIDTH / 2 + 83 * SIDE_SIGNS[eye];
}

export function createIrisPaths(
  { x, y }: Point,
  radius: number,
): VectorDrawing['paths'] {
  return [
    { d: createEllipsePath(x, y, radius), fill: PALETTE.iris },
    { d: createEllipsePath(x, y, 0.46 * radius), fill: PALETTE.pupil },
    {
      d: createEllipsePath(x + 0.3 * radius, y - 0.3 * radius, 0.16 * radius),
      fill: PALETTE.sclera,
    },
  ];
}
