import type {
  DetectedFace,
  Photo,
  PixelPoint,
  PixelRect,
} from '../types/photo';
import { clamp, type Point, type Size } from './math';

export type Segment = readonly [PixelPoint, PixelPoint];

export function calculateLength(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function calculateMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function getRectCenter({ x, y, width, height }: PixelRect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getPhotoRect({ widthPx, heightPx }: Photo): PixelRect {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

export function createCenteredRect(
  center: Point,
  width: number,
  aspectRatio: number,
): PixelRect {
  const height = width / aspectRatio;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function clampToPhoto({ x, y }: Point, photo: Photo): PixelPoint {
  return { x: clamp(x, 0, photo.widthPx), y: clamp(y, 0, photo.heightPx) };
}

/** Moves `rect` inside `photo`, and shrinks it if it must. The aspect ratio is kept. */
export function constrainRect(rect: PixelRect, photo: Photo): PixelRect {
  const scale = Math.min(
    1,
    photo.widthPx / rect.width,
    photo.heightPx / rect.height,
  );
  const { x, y, width, height } = createCenteredRect(
    getRectCenter(rect),
    rect.width * scale,
    rect.width / rect.height,
  );
  return {
    x: clamp(x, 0, photo.widthPx - width),
    y: clamp(y, 0, photo.heightPx - height),
    width,
    height,
  };
}

/** Two eye separations hold both outer canthi with a margin. */
const EYES_WIDTH_PER_SEPARATION = 2;

export function createEyesRect(
  rightEye: PixelPoint,
  leftEye: PixelPoint,
  aspectRatio: number,
): PixelRect {
  return createCenteredRect(
    calculateMidpoint(rightEye, leftEye),
    EYES_WIDTH_PER_SEPARATION * calculateLength(rightEye, leftEye),
    aspectRatio,
  );
}

/** A square that holds one eye with its lids and canthi. */
export function createEyeRect(
  eye: PixelPoint,
  fellowEye: PixelPoint,
): PixelRect {
  return createCenteredRect(eye, 0.7 * calculateLength(eye, fellowEye), 1);
}

/** The face whose eyes are nearest to `point`, if they are within `maxDistancePx` of it. */
export function findNearestFace(
  faces: readonly DetectedFace[],
  point: PixelPoint,
  maxDistancePx = Infinity,
): DetectedFace | undefined {
  const calculateOffsetPx = ({ rightEye, leftEye }: DetectedFace): number =>
    calculateLength(calculateMidpoint(rightEye, leftEye), point);
  return faces
    .filter(face => calculateOffsetPx(face) <= maxDistancePx)
    .sort((a, b) => calculateOffsetPx(a) - calculateOffsetPx(b))[0];
}

/** The face that the user aimed at. One outside the guide is a parent or a bystander. */
export function findGuidedFace(
  faces: readonly DetectedFace[],
  guideRect: PixelRect,
): DetectedFace | undefined {
  return findNearestFace(faces, getRectCenter(guideRect), guideRect.width / 2);
}

const GUIDE_FRACTION = 0.84;

/** The capture guide, centred in a view of `size`. */
export function createGuideRect(size: Size, aspectRatio: number): PixelRect {
  return createCenteredRect(
    { x: size.width / 2, y: size.height / 2 },
    GUIDE_FRACTION * Math.min(size.width, size.height * aspectRatio),
    aspectRatio,
  );
}

/** The part of `photo` under the guide, when the camera's picture covered a view of `viewSize`. */
export function locateGuideInPhoto(
  photo: Photo,
  viewSize: Size,
  aspectRatio: number,
): PixelRect {
  const dpPerPx = Math.max(
    viewSize.width / photo.widthPx,
    viewSize.height / photo.heightPx,
  );
  return createCenteredRect(
    getRectCenter(getPhotoRect(photo)),
    createGuideRect(viewSize, aspectRatio).width / dpPerPx,
    aspectRatio,
  );
}
