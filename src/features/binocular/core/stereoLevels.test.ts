import fc from 'fast-check';

import { fitStereoPanel, formatArcsec, listStereoLevels } from './stereoLevels';

const createScale = (ppi, pixelRatio = 3) => ({
  pxPerMm: ppi / 25.4,
  pixelRatio,
  isCalibrated: true,
});

// Expected angles are atan(n ÷ pxPerMm ÷ distance) × 206265, worked independently.
it('labels 17, 8, 4, 2 and 1 px with their true angles at 460 ppi and 40 cm', () => {
  expect(
    listStereoLevels(400, createScale(460)).map(level => [
      level.disparityPx,
      formatArcsec(level),
    ]),
  ).toEqual([
    [17, '484″'],
    [8, '228″'],
    [4, '114″'],
    [2, '57″'],
    [1, '28″'],
  ]);
});

it('hides levels under half a pixel at 264 ppi and 30 cm', () => {
  expect(listStereoLevels(300, createScale(264)).map(formatArcsec)).toEqual([
    '463″',
    '265″',
    '132″',
    '66″',
  ]);
});

it('lists strictly decreasing, positive, whole disparities', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 300, max: 1000 }),
      fc.integer({ min: 90, max: 700 }),
      (distanceMm, ppi) => {
        const disparitiesPx = listStereoLevels(
          distanceMm,
          createScale(ppi),
        ).map(level => level.disparityPx);
        return (
          disparitiesPx.length > 0 &&
          disparitiesPx.every(
            (px, index) =>
              Number.isInteger(px) && px > (disparitiesPx[index + 1] ?? 0),
          )
        );
      },
    ),
    { seed: 5 },
  );
});

it('fills a phone’s width with 5 arcmin dots', () => {
  expect(
    fitStereoPanel(400, { width: 390, height: 560 }, createScale(460)),
  ).toEqual({ dotSizePx: 11, rowCount: 102 });
});

it('limits a tablet’s panel to 160 rows', () => {
  expect(
    fitStereoPanel(400, { width: 820, height: 960 }, createScale(264, 2))
      ?.rowCount,
  ).toBe(160);
});

it('returns no panel when too few dots fit', () => {
  expect(
    fitStereoPanel(1000, { width: 390, height: 560 }, createScale(460)),
  ).toBeNull();
});
