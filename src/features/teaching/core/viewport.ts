import type { Point } from '../../../core/math';
import type { Vector } from './drawing/geometry';
import { LABEL_MARGIN } from './labelLayout';
import { PICTURE_WIDTH } from './picture';

/** The part of the square stage that is in view. `x` and `y` are fractions of the stage's side. */
export interface Viewport {
  x: number;
  y: number;
  scale: number;
}

export const FULL_VIEWPORT: Viewport = { x: 0, y: 0, scale: 1 };

const MIN_ZOOM_SCALE = 1.01;

/** The translations are in dp and follow a scaling about the stage's centre. */
export function calculateViewport(
  {
    translateX,
    translateY,
    scale,
  }: { translateX: number; translateY: number; scale: number },
  stageSizeDp: number,
): Viewport {
  const calculateOffset = (translationDp: number): number =>
    ((scale - 1) / 2 - translationDp / stageSizeDp) / scale;
  return scale < MIN_ZOOM_SCALE
    ? FULL_VIEWPORT
    : { x: calculateOffset(translateX), y: calculateOffset(translateY), scale };
}

/** Converts a touch, in dp from the stage's top left corner, to picture coordinates. */
export function convertToPicturePoint(
  touch: Point,
  { x, y, scale }: Viewport,
  stageSizeDp: number,
): Vector {
  return [
    PICTURE_WIDTH * (x + touch.x / stageSizeDp / scale),
    PICTURE_WIDTH * (y + touch.y / stageSizeDp / scale) - LABEL_MARGIN,
  ];
}

export function formatViewBox(viewport: Viewport): string {
  const side = PICTURE_WIDTH / viewport.scale;
  return [
    ...convertToPicturePoint({ x: 0, y: 0 }, viewport, 1),
    side,
    side,
  ].join(' ');
}
