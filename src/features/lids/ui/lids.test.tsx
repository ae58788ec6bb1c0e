import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createPinholeScene } from '../../../../test/fakes/createPinholeScene';
import {
  layOutStill,
  locateOnStill,
  tapStill,
} from '../../../../test/stillGestures';
import {
  chooseOption,
  enterText,
  flushPromises,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

const scene = createPinholeScene({ tiltDeg: 12 });
const points = scene.projectEyes(
  { mrd1Mm: 4.5, mrd2Mm: 5 },
  { mrd1Mm: -1, mrd2Mm: 7 },
);
const LANDMARKS = [
  'upperLid',
  'lowerLid',
  'nasalLimbus',
  'temporalLimbus',
  'innerCanthus',
  'outerCanthus',
  'upperLimbus',
  'lowerLimbus',
];

async function openCamera(eyeLabel, device = {}) {
  const services = createFakeServices();
  Object.assign(services.device, { faces: [scene.face] }, device);
  await renderTool('lid-measurement', { services });
  await chooseOption(eyeLabel);
  await chooseOption('Right cornea');
  await enterText('Corneal diameter', '11.7');
  await pressControl('Open the camera');
  return services;
}

async function markPoints(photoPoints) {
  for (const point of photoPoints) {
    if (point) {
      await tapStill(point);
    }
    await pressControl(point ? /^(Next|Done)$/ : 'No sclera shows');
  }
}

async function measureEyes(eyes) {
  const services = await openCamera(
    eyes.length === 2 ? 'Both eyes' : 'Right eye',
  );
  await pressControl('Take photo');
  const ids = [
    'right.reflex',
    'left.reflex',
    ...eyes.flatMap(eye => LANDMARKS.map(landmark => `${eye}.${landmark}`)),
  ];
  await markPoints(ids.map(id => points[id]));
  return services;
}

async function dragStill(start, translationX, translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('still-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX, translationY },
      { state: State.END, translationX, translationY },
    ]),
  );
  await flushPromises();
}

it('preselects no eye and no scale', async () => {
  await renderTool('lid-measurement');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(
    screen.getByRole('button', { name: 'Open the camera' }),
  ).toBeDisabled();
});

it('saves both eyes of a tilted head, with a caliper from a second photo and the eye crop', async () => {
  const services = await measureEyes(['right', 'left']);
  const secondScene = createPinholeScene({ depthMm: 300 });
  services.device.faces = [secondScene.face];
  await pressControl('Measure on a new photo');
  await pressControl('Take photo');
  await markPoints(
    [
      [-17.5, 0],
      [17.5, 0],
      [31.5, 2],
      [31.5, 4.5],
    ].map(([x, y]) => secondScene.project(x, y)),
  );

  const { content, imageUris } = await saveWithLabel(services, 'Ptosis');
  expect(content.outputs.value).toBe('R 4.5 · L −1.0');
  expect(content.outputs.tables.map(table => table.rows)).toEqual([
    [
      ['MRD1', '4.5', '−1.0'],
      ['MRD2', '5.0', '7.0'],
      ['Fissure height', '9.5', '6.0'],
      ['Fissure width', '28.0', '28.0'],
      ['Upper scleral show', '0.0', '0.0'],
      ['Lower scleral show', '0.0', '1.7'],
      ['Corneal diameter', '–', '11.7'],
    ],
    [['1, new photo', 'Left eye', '2.5']],
  ]);
  expect(imageUris).toHaveLength(1);

  await pressControl('New patient');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(services.device.temporaryUris.size).toBe(0);
});

it('does not accept a point on the wrong eye', async () => {
  await openCamera('Both eyes');
  await pressControl('Take photo');
  await tapStill(points['left.reflex']);
  expect(screen.getByText(/That is the patient’s left eye/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('moves a point by dragging it, and pans when the drag starts elsewhere', async () => {
  await measureEyes(['right']);
  await pressControl('Adjust a point');
  await pressControl(
    'Upper lid margin',
    'button',
    within(screen.getByTestId('points-right')),
  );
  layOutStill();
  await pressControl('Zoom in');
  const start = locateOnStill(points['right.upperLid']);
  await dragStill({ x: start.x + 100, y: start.y }, 30, 0);
  expect(locateOnStill(points['right.upperLid']).x).toBeCloseTo(start.x + 30);

  const end = locateOnStill(scene.project(-31.5, -3));
  await dragStill(
    { x: start.x + 40, y: start.y + 10 },
    end.x - start.x - 30,
    end.y - start.y,
  );
  expect(screen.getByTestId('loupe')).toBeOnTheScreen();
  await pressControl('Done');
  expect(screen.getByLabelText('MRD1 · Right eye: 3.0 mm')).toBeOnTheScreen();
});

it('keeps the points when the scale is changed', async () => {
  await measureEyes(['right']);
  await pressControl('Change the eyes or scale');
  await chooseOption('Distance estimate');
  await enterText('Interpupillary distance', '56');
  await pressControl('Continue');
  expect(screen.getByLabelText('MRD1 · Right eye: 4.0 mm')).toBeOnTheScreen();
});

it('asks before leaving unsaved measurements, and then deletes the photo', async () => {
  const { device } = await measureEyes(['right']);
  await pressControl('Back');
  await pressControl('Leave');
  expect(device.temporaryUris.size).toBe(0);
});

it('takes ruler measurements when the camera is denied', async () => {
  const services = await openCamera('Both eyes', { permission: 'denied' });
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  await pressControl('Enter ruler measurements');
  await enterText('Left MRD1', '1,5');
  const { content } = await saveWithLabel(services, 'Ruler');
  expect(content.outputs).toMatchObject({
    title: 'MRD1 · Left eye',
    value: '1.5',
  });
});
