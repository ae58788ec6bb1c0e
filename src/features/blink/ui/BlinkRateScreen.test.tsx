import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  chooseOption,
  pressControl,
  renderTool,
  saveWithLabel,
  setAppState,
} from '../../../../test/renderApp';

async function openCounter({
  switchName = undefined,
  services = createFakeServices(),
} = {}) {
  jest.useFakeTimers();
  await renderTool('blink-rate', { services });
  await chooseOption('At rest');
  await chooseOption('30 s');
  if (switchName) {
    await pressControl(switchName, 'switch');
  }
  await pressControl('Continue');
  return services;
}

async function countBlinks(blinkCount) {
  await pressControl('Start the timer');
  for (let index = 0; index < blinkCount; index++) {
    await pressControl('Count a blink');
  }
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

it('needs an activity before it starts', async () => {
  await renderTool('blink-rate');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('counts taps, less an undo, and saves the rate', async () => {
  const services = await openCounter();
  await countBlinks(13);
  await pressControl('Undo');
  advanceTime(30_000);

  const { content } = await saveWithLabel(services, 'Case A');
  expect(content.outputs).toMatchObject({
    value: '24',
    description: 'Above the adult range at rest',
  });
});

it('gives no rate before the time is up', async () => {
  await openCounter();
  await countBlinks(1);
  advanceTime(29_999);
  expect(screen.getByText('1 s')).toBeOnTheScreen();
});

it('applies no range to a young child', async () => {
  await openCounter({ switchName: 'Child under 10 years' });
  await countBlinks(1);
  advanceTime(30_000);
  expect(screen.getByText(/do not apply under 10 years/)).toBeOnTheScreen();
  expect(screen.queryByText('Adult range')).toBeNull();
});

it('gives no rate for an interrupted count', async () => {
  await openCounter();
  await countBlinks(2);
  await setAppState('background');
  advanceTime(30_000);
  await setAppState('active');
  expect(screen.getByText(/The count was interrupted/)).toBeOnTheScreen();
});

it('asks before a running count is lost', async () => {
  await openCounter();
  await countBlinks(1);
  await pressControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('runs the camera only until the count ends', async () => {
  const { device } = await openCounter({ switchName: 'Show the camera' });
  await countBlinks(1);
  expect(device.isCameraActive).toBe(true);
  advanceTime(30_000);
  expect(device.isCameraActive).toBe(false);
});

it('counts without the camera when it is denied', async () => {
  const services = createFakeServices();
  services.device.permission = 'denied';
  await openCounter({ switchName: 'Show the camera', services });
  await pressControl('Count without the camera');
  expect(
    screen.getByRole('button', { name: 'Start the timer' }),
  ).toBeOnTheScreen();
});
