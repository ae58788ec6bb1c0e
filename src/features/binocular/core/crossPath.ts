import type { Point } from '../../../core/math';

/** The outline of a cross whose arms reach `armLength` from `center`. */
export function createCrossPath(
  center: Point,
  armLength: number,
  thickness: number,
): string {
  const side = armLength - thickness / 2;
  return (
    `M${center.x - thickness / 2} ${center.y - armLength}` +
    `h${thickness}v${side}h${side}v${thickness}h${-side}v${side}` +
    `h${-thickness}v${-side}h${-side}v${-thickness}h${side}Z`
  );
}
