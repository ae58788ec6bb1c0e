import {
  calculateSubtendedSizeMm,
  convertToRadians,
} from '../../../core/angles';
import { convertMmToDp, type DisplayScale } from '../../../core/displayScale';
import { formatDistance } from '../../../core/distance';
import { formatCompact } from '../../../core/formatNumber';
import type { Size } from '../../../core/math';
import { findWorkingDistanceMm } from '../../../core/workingDistance';
import type { DistanceRange, DistanceUnit } from '../../../types/distance';

/** The patient faces the screen, so its left is the patient's left. */
export type DrumDirection = 'left' | 'right' | 'up' | 'down';

export interface DrumSettings {
  stripeWidthDeg: number;
  speedDegPerS: number;
  direction: DrumDirection;
}

export interface DrumConditions extends DrumSettings {
  distanceMm: number;
  scale: DisplayScale;
  fieldSize: Size;
}

export interface DrumGeometry {
  isHorizontal: boolean;
  stripeWidthDp: number;
  /** Positive to the right or downwards. */
  velocityDpPerS: number;
  /** The field's extent in the direction of motion. */
  fieldLengthDp: number;
}

export interface DrumProblem {
  title: string;
  message: string;
}

export const DRUM_COLORS = { dark: '#000000', light: '#FFFFFF' } as const;
export const DRUM_DISTANCE_RANGE: DistanceRange = { minMm: 200, maxMm: 1000 };
export const DEFAULT_DRUM_DISTANCE_MM = 400;
export const STRIPE_WIDTH_RANGE_DEG = { min: 0.5, max: 8, step: 0.5 };
export const SPEED_RANGE_DEG_PER_S = { min: 5, max: 60, step: 5 };

/** A quarter of a cycle per frame at 60 frames a second. */
const FREQUENCY_LIMIT_HZ = 15;

export function calculateFrequencyHz({
  stripeWidthDeg,
  speedDegPerS,
}: DrumSettings): number {
  return speedDegPerS / (2 * stripeWidthDeg);
}

export function formatStripeWidth(stripeWidthDeg: number): string {
  return `${formatCompact(stripeWidthDeg, 1)}°`;
}

export function formatSpeed(speedDegPerS: number): string {
  return `${speedDegPerS}°/s`;
}

export function calculateDrumGeometry({
  stripeWidthDeg,
  speedDegPerS,
  direction,
  distanceMm,
  scale,
  fieldSize,
}: DrumConditions): DrumGeometry {
  const isHorizontal = direction === 'left' || direction === 'right';
  const sign = direction === 'right' || direction === 'down' ? 1 : -1;
  return {
    isHorizontal,
    stripeWidthDp: convertMmToDp(
      calculateSubtendedSizeMm(stripeWidthDeg, distanceMm),
      scale,
    ),
    velocityDpPerS:
      sign * convertMmToDp(distanceMm * convertToRadians(speedDegPerS), scale),
    fieldLengthDp: isHorizontal ? fieldSize.width : fieldSize.height,
  };
}

/** The pattern's offset after it has moved `travelDp`, within one cycle before the field's edge. */
export function wrapStripeOffsetDp(travelDp: number, cycleDp: number): number {
  'worklet';
  return (((travelDp % cycleDp) + cycleDp) % cycleDp) - cycleDp;
}

function describeAmbiguousSpeed({ stripeWidthDeg }: DrumSettings): DrumProblem {
  const { step } = SPEED_RANGE_DEG_PER_S;
  const maxSpeedDegPerS =
    step * (Math.ceil((2 * stripeWidthDeg * FREQUENCY_LIMIT_HZ) / step) - 1);
  return {
    title: 'Too fast for these stripes',
    message: `The screen cannot show their direction reliably. Use ${formatSpeed(maxSpeedDegPerS)} or less, or wider stripes.`,
  };
}

function isCycleWithinField(conditions: DrumConditions): boolean {
  const { stripeWidthDp, fieldLengthDp } = calculateDrumGeometry(conditions);
  return 2 * stripeWidthDp <= fieldLengthDp;
}

/** Why the stripes cannot be shown truly, and a setting that works, or null. */
export function findDrumProblem(
  conditions: DrumConditions,
  unit: DistanceUnit,
): DrumProblem | null {
  if (calculateFrequencyHz(conditions) >= FREQUENCY_LIMIT_HZ) {
    return describeAmbiguousSpeed(conditions);
  }
  if (isCycleWithinField(conditions)) {
    return null;
  }
  const workingDistanceMm = findWorkingDistanceMm(
    conditions.distanceMm,
    DRUM_DISTANCE_RANGE,
    distanceMm => isCycleWithinField({ ...conditions, distanceMm }),
  );
  return {
    title: 'Stripes too wide for this screen',
    message:
      workingDistanceMm === null
        ? `They do not fit even at ${formatDistance(DRUM_DISTANCE_RANGE.minMm, unit)}. Use narrower stripes.`
        : `Test at ${formatDistance(workingDistanceMm, unit)} or closer, or use narrower stripes.`,
  };
}
