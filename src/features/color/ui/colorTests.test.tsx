import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  chooseOption,
  flushPromises,
  layOutView,
  PHONE_FIELD,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';
import { layOutCaps } from '../core/capLayout';

beforeEach(() => jest.useFakeTimers());

describe('color plates', () => {
  const listPlatePaths = () =>
    within(screen.getByTestId('plate')).UNSAFE_getAllByType('RNSVGPath');

  /** Marks the 16 plates, missing those of `missedAxisLabel`. */
  async function markSeries(missedAxisLabel) {
    layOutView('stimulus', PHONE_FIELD);
    for (let plateIndex = 0; plateIndex < 16; plateIndex++) {
      await pressControl('Show the answer');
      await pressControl(
        screen.queryByText(missedAxisLabel) ? 'Missed' : 'Read',
      );
    }
  }

  it('hides the answer until the plate is tapped', async () => {
    await renderTool('color-plates');
    expect(screen.queryByTestId('plate-answer')).toBeNull();
    await pressControl('Show the answer');
    expect(screen.getByTestId('plate-answer')).toHaveTextContent(
      '25 Demonstration',
    );
  });

  it('hides the answer again on the next plate', async () => {
    await renderTool('color-plates');
    await pressControl('Show the answer');
    await pressControl('Next');
    expect(screen.getByText('2 of 16')).toBeOnTheScreen();
    expect(screen.queryByTestId('plate-answer')).toBeNull();
  });

  it('draws one path for each color', async () => {
    await renderTool('color-plates');
    const colors = listPlatePaths().map(path => path.props.fill.payload);
    expect(new Set(colors).size).toBe(colors.length);
    expect(colors.length).toBeLessThanOrEqual(36);
  });

  it('switches to shapes and remembers them', async () => {
    const { device } = await renderTool('color-plates');
    await pressControl('Numbers');
    await pressControl('Show the answer');
    expect(screen.getByTestId('plate-answer')).toHaveTextContent(/Circle/);
    expect(device.preferences.get('colorPlateFigures')).toBe('"shapes"');
  });

  it('offers no marking until an eye is chosen', async () => {
    await renderTool('color-plates');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Missed' })).toBeNull();
  });

  it('saves a tally by axis for each eye', async () => {
    const services = await renderTool('color-plates');
    await chooseOption('Right eye');
    await markSeries('Deutan');
    await pressControl('Left eye');
    await markSeries('Tritan');
    const { content } = await saveWithLabel(services, 'Plates');
    expect(content.outputs.tables[0].rows).toEqual([
      ['Protan', '5/5', '5/5'],
      ['Deutan', '0/5', '5/5'],
      ['Tritan', '5/5', '0/5'],
      ['Demonstration', '1/1', '1/1'],
    ]);
  });

  it.each([
    ['Back', 'Leave without saving?'],
    ['Restart', 'Start again?'],
  ])('asks before %s discards responses', async (buttonName, expectedTitle) => {
    await renderTool('color-plates');
    await chooseOption('Left eye');
    await pressControl('Read');
    await pressControl(buttonName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('cap arrangement', () => {
  const PROTAN_ORDER = [15, 1, 14, 2, 13, 12, 3, 4, 11, 10, 5, 9, 6, 8, 7];
  const getCapLabel = capNumber =>
    screen.getByTestId(`cap-${capNumber}`).props['aria-label'];

  async function tapCaps(capNumbers) {
    for (const capNumber of capNumbers) {
      act(() => fireGestureHandler(getByGestureTestId(`cap-tap-${capNumber}`)));
      await flushPromises();
    }
  }

  it('saves the score and its plot', async () => {
    const services = await renderTool('color-arrangement');
    await tapCaps(PROTAN_ORDER);
    await chooseOption('Left eye');
    await pressControl('Score');
    const { outputs } = (await saveWithLabel(services, 'Caps')).content;
    expect(outputs).toMatchObject({
      title: 'Cap arrangement · Left eye',
      value: 'Protan pattern',
    });
    expect(outputs.readings).toContainEqual({
      label: 'C-index',
      value: '4.21',
    });
    expect(outputs.drawings).toHaveLength(1);
  });

  it('cannot be scored while caps are loose', async () => {
    await renderTool('color-arrangement');
    await chooseOption('Right eye');
    await tapCaps([1, 2]);
    expect(
      screen.getByRole('button', { name: '13 caps to go' }),
    ).toBeDisabled();
  });

  it('takes a tapped cap out of the tray, and restores it on Undo', async () => {
    await renderTool('color-arrangement');
    await tapCaps([1, 2, 3, 2]);
    expect(getCapLabel(2)).toMatch(/^Loose cap/);
    await pressControl('Undo');
    expect(getCapLabel(2)).toBe('Cap in position 2');
  });

  it('inserts a dragged cap where it is dropped', async () => {
    await renderTool('color-arrangement');
    await tapCaps([2, 3, 1]);
    const translationX = -2 * layOutCaps(PHONE_FIELD).cellSize;
    act(() =>
      fireGestureHandler(getByGestureTestId('cap-drag-1'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.END, translationX, translationY: 0 },
      ]),
    );
    await flushPromises();
    expect([1, 2, 3].map(getCapLabel)).toEqual(
      [1, 2, 3].map(position => `Cap in position ${position}`),
    );
  });

  it('places a cap from a screen reader', async () => {
    await renderTool('color-arrangement');
    fireEvent(screen.getByTestId('cap-7'), 'accessibilityAction');
    expect(getCapLabel(7)).toBe('Cap in position 1');
  });

  it('empties the tray and the eye on a confirmed restart', async () => {
    await renderTool('color-arrangement');
    await chooseOption('Right eye');
    await tapCaps([1]);
    await pressControl('Restart');
    await pressControl('Start again');
    expect(screen.getByText('0 of 15')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Right eye' })).not.toBeChecked();
  });
});
