import {
  calculateCameraDistanceMm,
  calculateFocalLengthPx,
  type ImagedLength,
} from '../../../core/cameraDistance';
import { roundToStep } from '../../../core/math';
import type { NumberRule } from '../../../core/numberInput';
import { calculateLength, type Segment } from '../../../core/photoGeometry';
import type { DistanceRange } from '../../../types/distance';
import type { Photo } from '../../../types/photo';

export type DistanceReference = 'eyeSeparation' | 'irisWidth';

export const IRIS_WIDTH_RULE: NumberRule = {
  label: 'Iris width',
  unit: 'mm',
  min: 8,
  max: 16,
};

export const MAX_YAW_DEG = 15;

export const MIN_LENGTH_PX: Record<DistanceReference, number> = {
  eyeSeparation: 40,
  irisWidth: 20,
};

/** The assumed error of each input, from which the uncertainty is propagated. */
export const INPUT_ERRORS = {
  measuredSeparationMm: 1,
  averageSeparationMm: 4,
  irisWidthMm: 0.5,
  segmentPx: 2,
  focalLengthFraction: 0.03,
} as const;

const RESOLUTION_MM = 10;

/** Near enough for a tape and for plenty of pixels; far enough for a 1 cm error to be small. */
export const CALIBRATION_RANGE: DistanceRange = { minMm: 400, maxMm: 1000 };

/** Focal length over the photo's long side: about 14 to 70 mm equivalent. */
export const MIN_FOCAL_LENGTH_RATIO = 0.4;
export const MAX_FOCAL_LENGTH_RATIO = 2;

export interface DistanceEstimate {
  /** Both are whole centimetres. */
  distanceMm: number;
  uncertaintyMm: number;
}

export type SegmentProblem = 'headTurned' | 'tooFewPixels';

export function findSegmentProblem(
  reference: DistanceReference,
  segment: Segment,
  yawDeg: number,
): SegmentProblem | null {
  if (yawDeg >= MAX_YAW_DEG) {
    return 'headTurned';
  }
  return calculateLength(...segment) < MIN_LENGTH_PX[reference]
    ? 'tooFewPixels'
    : null;
}

export function getLengthErrorMm(
  reference: DistanceReference,
  isAverage: boolean,
): number {
  if (reference === 'irisWidth') {
    return INPUT_ERRORS.irisWidthMm;
  }
  return isAverage
    ? INPUT_ERRORS.averageSeparationMm
    : INPUT_ERRORS.measuredSeparationMm;
}

export function estimateDistance(
  imagedLength: ImagedLength,
  lengthErrorMm: number,
  focalLengthPx: number,
): DistanceEstimate {
  const distanceMm = calculateCameraDistanceMm(imagedLength, focalLengthPx);
  const relativeError = Math.hypot(
    lengthErrorMm / imagedLength.lengthMm,
    INPUT_ERRORS.segmentPx / calculateLength(...imagedLength.segment),
    INPUT_ERRORS.focalLengthFraction,
  );
  return {
    distanceMm: roundToStep(distanceMm, RESOLUTION_MM),
    uncertaintyMm:
      Math.ceil((distanceMm * relativeError) / RESOLUTION_MM) * RESOLUTION_MM,
  };
}

export function getLongSidePx({ widthPx, heightPx }: Photo): number {
  return Math.max(widthPx, heightPx);
}

/** A ratio holds at any photo size and orientation. Null if no phone camera could give it. */
export function calibrateFocalLengthRatio(
  imagedLength: ImagedLength,
  distanceMm: number,
): number | null {
  const ratio =
    calculateFocalLengthPx(imagedLength, distanceMm) /
    getLongSidePx(imagedLength.photo);
  return ratio >= MIN_FOCAL_LENGTH_RATIO && ratio <= MAX_FOCAL_LENGTH_RATIO
    ? ratio
    : null;
}
