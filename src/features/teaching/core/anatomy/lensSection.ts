import { createRandom } from '../../../../core/random';
import { drawGlow, mixColors } from '../drawing/effects';
import {
  getPolarPoint,
  interpolatePoint,
  pickInRange,
  sampleRange,
  type Vector,
} from '../drawing/geometry';
import { AQUEOUS, CATARACT, LENS, WHITE } from '../drawing/palette';
import {
  formatPolygon,
  formatSpindle,
  formatTaper,
  repeatPath,
} from '../drawing/paths';
import {
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Shapes,
} from '../drawing/shapes';

/** The lens's equator, in the coordinates of the eye section. */
export const LENS_X = -79;

export type CapsuleState = 'clear' | 'cloudy' | 'opened';

export interface LensOptions {
  /** Draws a lens implant, in a capsule in this state, instead of the natural lens. */
  implant?: CapsuleState;
  /** From 0, focused for distance, to 1, focused for reading. */
  accommodation?: number;
  /** From 0, clear, to 1, a dense cataract. */
  cloudiness?: number;
}

export function drawImplantSection(capsule: CapsuleState): Shapes {
  const frontCapsule = 'M-86 -25Q-86 -46 -79 -46M-86 25Q-86 46 -79 46';
  const backCapsule =
    capsule === 'opened'
      ? 'M-79 -46Q-71 -44 -68 -27M-79 46Q-71 44 -68 27'
      : 'M-79 -46C-62 -42 -62 42 -79 46';
  return [
    strokePath(frontCapsule + backCapsule, LENS.light, 1.4),
    capsule !== 'clear' && [
      strokePath(backCapsule, CATARACT.shade, 5.4),
      strokePath(backCapsule, CATARACT.light, 4),
    ],
    strokePath(
      'M-79 -30Q-82 -38 -79 -44M-79 30Q-82 38 -79 44',
      AQUEOUS.deep,
      2,
    ),
    outlinePath(
      'M-80 -32Q-94 0 -80 32H-78Q-64 0 -78 -32Z',
      createRadialGradient([-81, -8], 38, WHITE, AQUEOUS.base, AQUEOUS.shade),
      AQUEOUS.deep,
    ),
  ];
}

export function drawLensSection({
  accommodation = 0,
  cloudiness = 0,
}: LensOptions = {}): Shapes {
  const center: Vector = [LENS_X, 0];
  const sampleOutline = (scale: number): Vector[] =>
    sampleRange(0, 360, 61, angleDeg => {
      const [x, y] = getPolarPoint(scale, angleDeg);
      // The back surface is steeper than the front.
      const depth = x > 0 ? 24 + 9 * accommodation : 18 + 5 * accommodation;
      return [
        LENS_X + x * depth * (0.8 + (0.2 * Math.abs(x)) / scale),
        y * (45 - 4 * accommodation),
      ];
    });
  const mixTone = (clear: string, cloudy: string): string =>
    mixColors(clear, cloudy, cloudiness);
  const lineColor = mixTone(LENS.deep, CATARACT.deep);
  const random = createRandom(3);
  const spokes = repeatPath(0, 57, 20, index => {
    const start = sampleOutline(0.95)[index] ?? center;
    return formatTaper(
      [start, interpolatePoint(start, center, pickInRange(random, 0.25, 0.6))],
      3.4,
    );
  });
  return [
    outlinePath(
      formatPolygon(sampleOutline(1)),
      createRadialGradient(
        [LENS_X + 2, -3],
        46,
        mixTone(LENS.light, CATARACT.shade),
        mixTone(LENS.base, CATARACT.base),
        mixTone(LENS.shade, CATARACT.light),
      ),
      lineColor,
      0.9,
    ),
    strokePath(
      repeatPath(0.36, 0.84, 4, scale => formatPolygon(sampleOutline(scale))),
      lineColor,
      0.45,
      0.45,
    ),
    cloudiness > 0 && [
      drawGlow([LENS_X + 2, 0], [16, 30], CATARACT.deep, 0.6 * cloudiness),
      fillPath(spokes, WHITE, 0.6 * cloudiness),
    ],
    fillPath(formatSpindle(sampleOutline(0.84).slice(32, 44), 3), WHITE, 0.85),
  ];
}
