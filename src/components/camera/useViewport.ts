import { useState } from 'react';

import { clamp, type Point, type Size } from '../../core/math';
import { clampToPhoto, getPhotoRect } from '../../core/photoGeometry';
import {
  fitViewport,
  translateByDp,
  zoomViewport,
  type Viewport,
} from '../../core/photoViewport';
import type { Photo, PixelPoint, PixelRect } from '../../types/photo';

const MAX_DP_PER_PX = 12;

export interface ViewportControl {
  viewport: Viewport;
  size: Size;
  pan: (offsetDp: Point) => void;
  zoom: (factor: number, anchor: PixelPoint) => void;
}

/** Shows `focusRect` until the user pans or zooms, and again when it changes. Null until `size` is known. */
export function useViewport(
  photo: Photo,
  focusRect: PixelRect,
  size: Size | null,
): ViewportControl | null {
  const focusKey = JSON.stringify(focusRect);
  const [adjustment, setAdjustment] = useState<{
    focusKey: string;
    viewport: Viewport;
  } | null>(null);
  if (!size) {
    return null;
  }

  const minDpPerPx = fitViewport(getPhotoRect(photo), size).dpPerPx;
  const resolveViewport = (current: typeof adjustment): Viewport =>
    current?.focusKey === focusKey
      ? current.viewport
      : fitViewport(focusRect, size);
  // Several gesture events can arrive between two renders, so each builds on the latest state.
  const updateViewport = (update: (viewport: Viewport) => Viewport): void =>
    setAdjustment(current => {
      const { center, dpPerPx } = update(resolveViewport(current));
      return {
        focusKey,
        viewport: { center: clampToPhoto(center, photo), dpPerPx },
      };
    });

  return {
    viewport: resolveViewport(adjustment),
    size,
    pan: ({ x, y }) =>
      updateViewport(({ center, dpPerPx }) => ({
        center: translateByDp(center, { x: -x, y: -y }, dpPerPx),
        dpPerPx,
      })),
    zoom: (factor, anchor) =>
      updateViewport(viewport =>
        zoomViewport(
          viewport,
          clamp(viewport.dpPerPx * factor, minDpPerPx, MAX_DP_PER_PX),
          anchor,
        ),
      ),
  };
}
