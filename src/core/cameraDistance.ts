import type { Photo } from '../types/photo';
import { convertToRadians } from './angles';
import type { NumberRule } from './numberInput';
import {
  calculateLength,
  calculateMidpoint,
  getPhotoRect,
  getRectCenter,
  type Segment,
} from './photoGeometry';

/** Dodgson, Proc SPIE 2004;5291. */
export const ADULT_INTERPUPILLARY_DISTANCE_MM = 63;

/** Rüfer et al., Cornea 2005;24:259-261. */
export const ADULT_CORNEAL_DIAMETER_MM = 11.7;

export const INTERPUPILLARY_DISTANCE_RULE: NumberRule = {
  label: 'Interpupillary distance',
  unit: 'mm',
  min: 30,
  max: 80,
};

/** A known length on the patient, as it appears in a photo. */
export interface ImagedLength {
  photo: Photo;
  segment: Segment;
  lengthMm: number;
  /** The head turn that foreshortens the segment. */
  yawDeg: number;
}

/** The size of one pixel in the plane of the segment. */
function calculateMmPerPx({ segment, lengthMm, yawDeg }: ImagedLength): number {
  return (
    (lengthMm * Math.cos(convertToRadians(yawDeg))) /
    calculateLength(...segment)
  );
}

function calculateOffAxisPx({ photo, segment }: ImagedLength): number {
  return calculateLength(
    calculateMidpoint(...segment),
    getRectCenter(getPhotoRect(photo)),
  );
}

/** The pinhole model, along the line of sight: a face away from the centre is farther than its depth. */
export function calculateCameraDistanceMm(
  imagedLength: ImagedLength,
  focalLengthPx: number,
): number {
  return (
    calculateMmPerPx(imagedLength) *
    Math.hypot(focalLengthPx, calculateOffAxisPx(imagedLength))
  );
}

/** The inverse of `calculateCameraDistanceMm`. Returns 0 if no focal length gives `distanceMm`. */
export function calculateFocalLengthPx(
  imagedLength: ImagedLength,
  distanceMm: number,
): number {
  const rayLengthPx = distanceMm / calculateMmPerPx(imagedLength);
  return Math.sqrt(
    Math.max(0, rayLengthPx ** 2 - calculateOffAxisPx(imagedLength) ** 2),
  );
}
