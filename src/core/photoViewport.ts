import type { PixelPoint, PixelRect } from '../types/photo';
import type { Point, Size } from './math';
import { getRectCenter } from './photoGeometry';

/** The part of a photo that a view shows. */
export interface Viewport {
  /** The photo pixel at the view's centre. */
  center: PixelPoint;
  dpPerPx: number;
}

/** The largest magnification at which all of `rect` shows. */
export function fitViewport(rect: PixelRect, size: Size): Viewport {
  return {
    center: getRectCenter(rect),
    dpPerPx: Math.min(size.width / rect.width, size.height / rect.height),
  };
}

export function convertToViewPoint(
  { x, y }: PixelPoint,
  { center, dpPerPx }: Viewport,
  size: Size,
): Point {
  return {
    x: size.width / 2 + (x - center.x) * dpPerPx,
    y: size.height / 2 + (y - center.y) * dpPerPx,
  };
}

export function convertToPhotoPoint(
  { x, y }: Point,
  { center, dpPerPx }: Viewport,
  size: Size,
): PixelPoint {
  return {
    x: center.x + (x - size.width / 2) / dpPerPx,
    y: center.y + (y - size.height / 2) / dpPerPx,
  };
}

/** Moves a photo point by a distance on the screen. */
export function translateByDp(
  { x, y }: PixelPoint,
  offsetDp: Point,
  dpPerPx: number,
): PixelPoint {
  return { x: x + offsetDp.x / dpPerPx, y: y + offsetDp.y / dpPerPx };
}

/** Changes the magnification, and keeps the photo pixel `anchor` at its position in the view. */
export function zoomViewport(
  viewport: Viewport,
  dpPerPx: number,
  anchor: PixelPoint,
): Viewport {
  const ratio = viewport.dpPerPx / dpPerPx;
  return {
    dpPerPx,
    center: {
      x: anchor.x + (viewport.center.x - anchor.x) * ratio,
      y: anchor.y + (viewport.center.y - anchor.y) * ratio,
    },
  };
}
