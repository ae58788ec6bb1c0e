import fc from 'fast-check';

import {
  constrainRect,
  findGuidedFace,
  locateGuideInPhoto,
} from './photoGeometry';
import {
  convertToPhotoPoint,
  convertToViewPoint,
  zoomViewport,
} from './photoViewport';

const PHOTO = { uri: '', widthPx: 3000, heightPx: 4000 };

it('keeps a constrained rectangle inside the photo, with its aspect ratio', () => {
  const offset = fc.integer({ min: -2000, max: 6000 });
  const length = fc.integer({ min: 10, max: 9000 });
  fc.assert(
    fc.property(
      fc.record({ x: offset, y: offset, width: length, height: length }),
      rect => {
        const { x, y, width, height } = constrainRect(rect, PHOTO);
        expect(
          Math.min(x, y, 3000 - x - width, 4000 - y - height),
        ).toBeGreaterThan(-1e-6);
        expect(width / height).toBeCloseTo(rect.width / rect.height, 6);
      },
    ),
    { seed: 6 },
  );
});

it.each([
  { viewSize: { width: 300, height: 300 }, expectedWidthPx: 2520 },
  { viewSize: { width: 300, height: 800 }, expectedWidthPx: 1260 },
])(
  'locates the guide of a covered $viewSize.width × $viewSize.height view',
  ({ viewSize, expectedWidthPx }) => {
    expect(locateGuideInPhoto(PHOTO, viewSize, 2)).toEqual({
      x: expect.closeTo(1500 - expectedWidthPx / 2),
      y: expect.closeTo(2000 - expectedWidthPx / 4),
      width: expect.closeTo(expectedWidthPx),
      height: expect.closeTo(expectedWidthPx / 2),
    });
  },
);

describe('findGuidedFace', () => {
  const guideRect = { x: 500, y: 1600, width: 2000, height: 800 };
  const createFace = y => ({
    rightEye: { x: 1300, y },
    leftEye: { x: 1700, y },
  });

  it('prefers the face nearest to the center of the guide', () => {
    expect(
      findGuidedFace([createFace(1200), createFace(2100)], guideRect),
    ).toEqual(createFace(2100));
  });

  it('ignores a face far from the guide', () => {
    expect(findGuidedFace([createFace(500)], guideRect)).toBeUndefined();
  });
});

describe('viewport', () => {
  const viewport = { center: { x: 1000, y: 2000 }, dpPerPx: 2 };
  const size = { width: 400, height: 600 };

  it('converts between photo and view coordinates', () => {
    expect(convertToViewPoint({ x: 1010, y: 1980 }, viewport, size)).toEqual({
      x: 220,
      y: 260,
    });
    expect(convertToPhotoPoint({ x: 220, y: 260 }, viewport, size)).toEqual({
      x: 1010,
      y: 1980,
    });
  });

  it('keeps the anchor still while zooming', () => {
    const anchor = { x: 1010, y: 1980 };
    expect(
      convertToViewPoint(anchor, zoomViewport(viewport, 8, anchor), size),
    ).toEqual({ x: 220, y: 260 });
  });
});
