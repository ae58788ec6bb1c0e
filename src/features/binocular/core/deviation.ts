import { getFellowEye } from '../../../core/eye';
import type { Point } from '../../../core/math';
import type { Eye } from '../../../types/records';

export interface Deviation {
  horizontal: 'eso' | 'exo' | null;
  higherEye: Eye | null;
}

/**
 * `redOffset` is where the patient sees the red target relative to the green one: x to their
 * right, y downwards. On a dark background the red-lens eye sees the red target, and an eye's
 * image appears opposite to that eye's deviation.
 */
export function classifyDeviation(
  redOffset: Point,
  redLensEye: Eye,
): Deviation {
  const rightEyeSign = redLensEye === 'right' ? 1 : -1;
  const isUncrossed = rightEyeSign * redOffset.x > 0;
  const horizontal = isUncrossed ? 'eso' : 'exo';
  const higherEye = redOffset.y > 0 ? redLensEye : getFellowEye(redLensEye);
  return {
    horizontal: redOffset.x === 0 ? null : horizontal,
    higherEye: redOffset.y === 0 ? null : higherEye,
  };
}
