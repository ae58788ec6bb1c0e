import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { getResultLabel, startTest } from '../../../../../test/chartActions';
import { measurePathBounds } from '../../../../../test/measurePathBounds';
import {
  flushPromises,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../../test/renderApp';
import { BLANK_DURATION_MS } from './ResponseFrame';

beforeEach(() => {
  jest.useFakeTimers();
});

function getOptotypePath() {
  return screen.getByTestId('optotypes').props.d;
}

/** An E's path starts on its spine: at the top left for Right, and then clockwise. */
function readDirection() {
  const { left, top } = measurePathBounds(getOptotypePath());
  const [, x, y] = getOptotypePath().match(/^M([\d.]+) ([\d.]+)/);
  if (Number(y) === top) {
    return Number(x) === left ? 'Right' : 'Down';
  }
  return Number(x) === left ? 'Up' : 'Left';
}

function getHeightDp() {
  return measurePathBounds(getOptotypePath()).height;
}

function finishBlank() {
  act(() => jest.advanceTimersByTime(BLANK_DURATION_MS));
}

function enterResponse(buttonName) {
  fireEvent.press(screen.getByLabelText(buttonName));
  finishBlank();
}

async function startAdaptiveTest() {
  const services = await renderTool('adaptive-acuity', {
    pxPerMm: 18,
    preferences: { 'adaptiveAcuity:optotypeSet': 'tumblingE' },
  });
  await startTest({ buttonName: 'Start test' });
  return services;
}

it('shrinks the optotype after a swipe in its direction', async () => {
  await startAdaptiveTest();
  const firstHeightDp = getHeightDp();
  const [translationX, translationY] = {
    Right: [80, 0],
    Down: [0, 80],
    Left: [-80, 0],
    Up: [0, -80],
  }[readDirection()];
  act(() =>
    fireGestureHandler(getByGestureTestId('response-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, translationY },
    ]),
  );
  finishBlank();
  expect(getHeightDp()).toBeLessThan(firstHeightDp);
});

it('ignores a second tap during the blank between optotypes', async () => {
  await startAdaptiveTest();
  fireEvent.press(screen.getByLabelText('Up'));
  enterResponse('Up');
  expect(screen.getByText('2 of 22')).toBeOnTheScreen();
});

it('shows the same optotype again after an undo', async () => {
  await startAdaptiveTest();
  const expectedPath = getOptotypePath();
  enterResponse('Not seen');
  enterResponse('Undo');
  expect(getOptotypePath()).toBe(expectedPath);
});

it('saves a threshold with its interval after 22 answers', async () => {
  const services = await startAdaptiveTest();
  // logMAR 0.3 at 3 m is 8.71 mm, or 52.2 dp.
  for (let trialIndex = 0; trialIndex < 22; trialIndex++) {
    enterResponse(getHeightDp() > 52 ? readDirection() : 'Not seen');
  }
  await flushPromises();
  expect(getResultLabel()).toMatch(
    /^Threshold · Right eye: 0\.(2[7-9]|3[0-3])/,
  );
  const { content } = await saveWithLabel(services, 'Visit 1');
  expect(content.outputs.description).toMatch(/^95% interval/);
});

it('asks before discarding answers', async () => {
  await startAdaptiveTest();
  enterResponse('Not seen');
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('Practice')).toBeOnTheScreen();
});
