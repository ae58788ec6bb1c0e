import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { getAnswerKeyNames, openSheet } from './chartActions';
import { createFakeServices } from './fakes/createFakeServices';
import { measurePathBounds } from './measurePathBounds';
import {
  chooseOption,
  enterText,
  flushPromises,
  pressControl,
  renderTool,
} from './renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

function getOptotypePath() {
  return screen.getByTestId('optotypes').props.d;
}

function getOptotypeHeightDp() {
  return measurePathBounds(getOptotypePath()).height;
}

async function swipeChart(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: 0, translationY },
    ]),
  );
  await flushPromises();
}

describe('acuity chart', () => {
  it('shows the line in logMAR, Snellen and decimal', async () => {
    await renderTool('tumbling-e');
    await chooseOption('Line 0.3');
    expect(screen.getByTestId('readout')).toHaveTextContent(
      '0.30logMAR6/12Snellen0.50Decimal',
    );
  });

  it('shows feet notation when the unit is feet', async () => {
    await renderTool('tumbling-e', { preferences: { distanceUnit: 'ft' } });
    await chooseOption('Line 0.3');
    expect(screen.getByText('20/40')).toBeOnTheScreen();
  });

  it('hands react-native-svg a whole-dp canvas without a viewBox', async () => {
    await renderTool('tumbling-e', {
      fieldSize: { width: 411.43, height: 560.76 },
    });
    const { bbWidth, bbHeight, vbWidth } = within(
      screen.getByTestId('stimulus'),
    ).UNSAFE_getByType('RNSVGSvgView').props;
    expect({ bbWidth, bbHeight, vbWidth }).toEqual({
      bbWidth: 411,
      bbHeight: 560,
      vbWidth: undefined,
    });
  });

  it('keeps the fractional size in the path coordinates', async () => {
    await renderTool('tumbling-e', {
      pxPerMm: 18,
      preferences: { 'distanceMm:tumbling-e': 1000 },
    });
    await chooseOption('Line 0.0');
    expect(getOptotypeHeightDp()).toBeCloseTo((1.45444 * 18) / 3, 3);
  });

  it('moves to the next smaller line on a swipe up', async () => {
    await renderTool('tumbling-e');
    await chooseOption('Line 0.3');
    await swipeChart(-80);
    expect(screen.getByText('6/9.5')).toBeOnTheScreen();
  });

  it('draws new optotypes on a tap', async () => {
    await renderTool('logmar-chart');
    const paths = new Set([getOptotypePath()]);
    for (let tapCount = 0; tapCount < 3; tapCount++) {
      act(() => fireGestureHandler(getByGestureTestId('chart-tap')));
      paths.add(getOptotypePath());
    }
    expect(paths.size).toBeGreaterThan(1);
  });

  it('says when a line is too large', async () => {
    await renderTool('tumbling-e', {
      preferences: { 'distanceMm:tumbling-e': 6000 },
    });
    await chooseOption('Line 1.0');
    expect(screen.getByText('Too large at this distance')).toBeOnTheScreen();
    expect(screen.queryByTestId('optotypes')).toBeNull();
  });

  it('says when a line is below the display resolution', async () => {
    await renderTool('tumbling-e', {
      pxPerMm: 10,
      preferences: { 'distanceMm:tumbling-e': 400 },
    });
    await chooseOption('Line −0.1');
    expect(screen.getByText('Below display resolution')).toBeOnTheScreen();
  });

  it('shows the badge when calibration was skipped', async () => {
    await renderTool('tumbling-e', { pxPerMm: null });
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  });

  it('keeps its size and names the range for an out-of-range distance', async () => {
    await renderTool('tumbling-e');
    const expectedHeightDp = getOptotypeHeightDp();
    await openSheet();
    await enterText('Distance', '4');
    await enterText('Distance', '40');
    expect(
      screen.getByText('Distance must be between 0.3 and 6 m'),
    ).toBeOnTheScreen();
    expect(getOptotypeHeightDp()).toBeCloseTo(expectedHeightDp, 3);
  });

  it('gives the same answer key in mirror mode', async () => {
    await renderTool('tumbling-e');
    await pressControl('Answers');
    const expectedNames = getAnswerKeyNames();
    await pressControl('Mirror');
    expect(getAnswerKeyNames()).toEqual(expectedNames);
  });

  it('shows several lines in the multi-line view', async () => {
    await renderTool('logmar-chart');
    await openSheet();
    await chooseOption('Multi-line');
    expect(screen.getAllByTestId('optotypes')).toHaveLength(6);
  });

  it('keeps messages and answers out of the stimulus view', async () => {
    await renderTool('logmar-chart');
    await pressControl('Answers');
    const stimulus = within(screen.getByTestId('stimulus'));
    expect(stimulus.queryAllByText(/./)).toEqual([]);
    await chooseOption('Line 1.3');
    expect(stimulus.queryAllByText(/./)).toEqual([]);
  });

  it('keeps the answer key open across lines when the patient cannot read it', async () => {
    await renderTool('logmar-chart');
    await pressControl('Answers');
    await chooseOption('Line 0.1');
    expect(screen.getByTestId('answer-key')).toBeOnTheScreen();
  });

  it('closes the answer key on a new line when the patient could read it', async () => {
    await renderTool('near-chart');
    await chooseOption('Line 0.3');
    await pressControl('Answers');
    expect(screen.getByTestId('answer-key')).toBeOnTheScreen();
    await chooseOption('Line 0.2');
    expect(screen.queryByTestId('answer-key')).toBeNull();
  });

  it('reopens with its last settings', async () => {
    const services = await renderTool('tumbling-e');
    await pressControl('Mirror');
    screen.unmount();
    await renderTool('tumbling-e', { services });
    expect(screen.getByText('Mirrored')).toBeOnTheScreen();
  });

  it('does not carry mirror mode into another chart', async () => {
    const services = await renderTool('tumbling-e');
    await pressControl('Mirror');
    screen.unmount();
    await renderTool('landolt-c', { services });
    expect(screen.queryByText('Mirrored')).toBeNull();
  });

  it('falls back to its defaults when the stored settings are unreadable', async () => {
    const services = createFakeServices();
    await services.preferences.write('chart:tumbling-e', '{broken');
    await services.preferences.write('distanceMm:tumbling-e', '"far"');
    await renderTool('tumbling-e', { services });
    expect(screen.getByText('Tumbling E · 3.0 m')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it is open', async () => {
    const { device } = await renderTool('tumbling-e');
    expect(device.isKeptAwake).toBe(true);
    await pressControl('Back');
    expect(device.isKeptAwake).toBe(false);
  });
});
