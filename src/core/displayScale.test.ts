import { convertMmToDp, resolveDisplayScale } from './displayScale';

const SCREEN = {
  deviceModel: 'A',
  pixelRatio: 3,
  shortSideDp: 390,
  longSideDp: 844,
  reportedPxPerMm: 18,
};
const CALIBRATION = {
  ...SCREEN,
  id: '1',
  pxPerMm: 17,
  method: 'card',
  updatedAt: '',
};

it('converts millimetres to layout units through the pixel ratio', () => {
  expect(convertMmToDp(10, { pxPerMm: 21, pixelRatio: 2.625 })).toBe(80);
});

it('uses a card calibration made on the same screen', () => {
  expect(resolveDisplayScale(CALIBRATION, SCREEN)).toMatchObject({
    pxPerMm: 17,
    isCalibrated: true,
  });
});

it.each([
  { deviceModel: 'B' },
  { pixelRatio: 3.5 },
  { shortSideDp: 320 },
  { longSideDp: 900 },
])('uses the reported density after the change %p', change => {
  expect(
    resolveDisplayScale(CALIBRATION, { ...SCREEN, ...change }),
  ).toMatchObject({ pxPerMm: 18, isCalibrated: false });
});

it.each([null, 6.3, 60])(
  'uses the nominal density when the reported one is %p',
  reportedPxPerMm => {
    expect(
      resolveDisplayScale(null, { ...SCREEN, reportedPxPerMm }).pxPerMm,
    ).toBeCloseTo(480 / 25.4);
  },
);
