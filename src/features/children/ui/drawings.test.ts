import { createPatchDrawing } from './patchDrawing';
import { createZoneDrawing } from './zoneDrawing';

function getLabelX({ labels }, text) {
  return labels.find(label => label.text === text).x;
}

describe('createPatchDrawing', () => {
  it.each([
    ['right', true],
    ['left', false],
  ])(
    'draws a patch on the %s eye as the examiner sees it',
    (eye, isOnPictureLeft) => {
      const drawing = createPatchDrawing(eye);
      expect(getLabelX(drawing, 'Patched') < drawing.width / 2).toBe(
        isOnPictureLeft,
      );
    },
  );
});

describe('createZoneDrawing', () => {
  it.each([
    ['right', ['Temporal', 'III', 'II', 'I', 'Nasal']],
    ['left', ['Nasal', 'I', 'II', 'III', 'Temporal']],
  ])('puts zone III temporally in the %s eye', (eye, expectedOrder) => {
    const labels = [...createZoneDrawing(eye, 2).labels].sort(
      (first, second) => first.x - second.x,
    );
    expect(labels.map(({ text }) => text)).toEqual(expectedOrder);
  });
});
