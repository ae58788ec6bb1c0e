import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  chooseOption,
  flushPromises,
  layOutView,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

/** With pxPerMm 18, a true cell is 30 dp and a fitted cell is 18 dp. */
const PHONE = { pxPerMm: 18, fieldSize: { width: 376, height: 500 } };

/** Cell (2, −7) in the saved drawing, whose dot is at (160, 174) with 14 units to a cell. */
const EXPECTED_MARK_PATH = expect.objectContaining({ d: 'M188.00 76.00h0.01' });

beforeEach(() => jest.useFakeTimers());

async function touchGrid(x, y) {
  await act(async () => jest.advanceTimersByTime(1));
  act(() =>
    fireGestureHandler(getByGestureTestId('amsler-draw'), [
      { state: State.BEGAN, x, y },
      { state: State.ACTIVE, x, y },
      { state: State.END, x, y },
    ]),
  );
  await flushPromises();
}

async function saveOutputs(services) {
  await pressControl('Record');
  return (await saveWithLabel(services, 'Check')).content.outputs;
}

it.each([
  ['Upper right quadrant', 60, 90],
  ['Whole grid, fitted', 216, 54],
])('saves a mark made on "%s" at its grid cell', async (viewLabel, x, y) => {
  const services = await renderTool('amsler-grid', PHONE);
  await chooseOption('Right eye');
  await chooseOption(viewLabel);
  await touchGrid(x, y);

  const { drawings } = await saveOutputs(services);

  expect(drawings[0].paths).toContainEqual(EXPECTED_MARK_PATH);
});

it('keeps each eye’s marks separate', async () => {
  const services = await renderTool('amsler-grid', PHONE);
  await chooseOption('Right eye');
  await touchGrid(60, 90);
  await chooseOption('Left eye');
  await chooseOption('Missing');
  await touchGrid(60, 90);

  expect((await saveOutputs(services)).readings).toEqual([
    { label: 'Right eye', value: 'Distorted: upper nasal' },
    { label: 'Left eye', value: 'Missing: upper temporal' },
  ]);
});

it('removes the last mark on Undo', async () => {
  const services = await renderTool('amsler-grid', PHONE);
  await chooseOption('Right eye');
  await touchGrid(60, 90);
  await pressControl('Undo');

  expect((await saveOutputs(services)).value).toBe('Nothing marked');
});

it('cannot record before an eye is chosen', async () => {
  await renderTool('amsler-grid', PHONE);

  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});

it('labels the fitted grid with its size and its 1° distance', async () => {
  await renderTool('amsler-grid', PHONE);
  await chooseOption('Whole grid, fitted');

  expect(screen.getByText('6 cm')).toBeOnTheScreen();
  expect(
    screen.getByText('Reduced to fit. Cells are 1° at 17 cm.'),
  ).toBeOnTheScreen();
});

it('keeps the labelled size when hiding the controls enlarges the field', async () => {
  await renderTool('amsler-grid', {
    ...PHONE,
    fieldSize: { width: 750, height: 196 },
  });
  await pressControl('Hide');
  layOutView('stimulus', { width: 750, height: 369 });
  await pressControl('Show controls');

  expect(screen.getByText('3 cm')).toBeOnTheScreen();
});

it('asks before leaving an unsaved drawing', async () => {
  await renderTool('amsler-grid', PHONE);
  await chooseOption('Right eye');
  await touchGrid(60, 90);
  await pressControl('Back');

  expect(screen.getByText('The drawing will be lost.')).toBeOnTheScreen();
});
