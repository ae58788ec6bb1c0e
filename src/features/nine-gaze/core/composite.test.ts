import { createPinholeScene } from '../../../../test/fakes/createPinholeScene';
import { chooseCropRect, createComposite } from './composite';
import { findNextPosition, getViewDirection } from './gazePositions';

const GUIDE_RECT = { x: 300, y: 1500, width: 2400, height: 1000 };

it('crops to twice the separation of the eyes', () => {
  const { photo, face } = createPinholeScene({
    separationMm: 64,
    offsetMm: { x: 20, y: -40 },
  });
  expect(chooseCropRect('primary', photo, [face], GUIDE_RECT)).toEqual({
    x: 1170,
    y: 1500,
    width: 960,
    height: 400,
  });
});

it('crops to the guide when no face is found', () => {
  expect(
    chooseCropRect('up', createPinholeScene().photo, [], GUIDE_RECT),
  ).toEqual(GUIDE_RECT);
});

it('keeps both eyes in the crop of a 45° head tilt', () => {
  const { photo, face } = createPinholeScene({ tiltDeg: 45 });
  const { y, height } = chooseCropRect('leftTilt', photo, [face], GUIDE_RECT);
  const marginPx = 15 * 7.5;
  expect(face.rightEye.y - y).toBeGreaterThan(marginPx);
  expect(y + height - face.leftEye.y).toBeGreaterThan(marginPx);
});

it('puts the patient’s right on the examiner’s left', () => {
  expect(getViewDirection('upRight')).toEqual({ x: -1, y: -1 });
});

it('labels each position that was not taken', () => {
  const { images, labels } = createComposite({ primary: 'a.jpg' });
  expect(images).toHaveLength(1);
  expect(labels.filter(label => label.text === 'Not taken')).toHaveLength(8);
});

it.each([
  ['primary', { primary: 'a', right: 'b' }, 'upRight'],
  ['downRight', { downRight: 'a' }, 'primary'],
  ['leftTilt', { leftTilt: 'a' }, 'rightTilt'],
  ['leftTilt', { leftTilt: 'a', rightTilt: 'b' }, null],
])(
  'follows %s with the next position that has no photo',
  (id, photos, expectedId) => {
    expect(findNextPosition(id, photos)).toBe(expectedId);
  },
);
