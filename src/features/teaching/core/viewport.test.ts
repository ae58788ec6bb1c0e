import {
  calculateViewport,
  convertToPicturePoint,
  formatViewBox,
  FULL_VIEWPORT,
} from './viewport';

it('shows the picture and both label margins when not zoomed', () => {
  expect(formatViewBox(FULL_VIEWPORT)).toBe('0 -40 400 400');
});

it('treats a scale of 1 as the full viewport', () => {
  expect(
    calculateViewport({ translateX: 0, translateY: 0, scale: 1 }, 300),
  ).toBe(FULL_VIEWPORT);
});

it('shows the middle half at a centred scale of 2', () => {
  const viewport = calculateViewport(
    { translateX: 0, translateY: 0, scale: 2 },
    300,
  );

  expect(formatViewBox(viewport)).toBe('100 60 200 200');
});

it('maps a touch through a zoom into the top right corner', () => {
  const viewport = calculateViewport(
    { translateX: -150, translateY: 150, scale: 2 },
    300,
  );

  expect(convertToPicturePoint({ x: 150, y: 150 }, viewport, 300)).toEqual([
    300, 60,
  ]);
});
