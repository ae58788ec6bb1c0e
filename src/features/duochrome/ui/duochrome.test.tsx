import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openResponseSheet() {
  await pressControl('Record');
  await screen.findByText('Record the answer');
}

it('opens without a glasses profile and saves the answer for the chosen eye', async () => {
  const services = await renderTool('duochrome', { hasGlasses: false });
  await openResponseSheet();
  await chooseOption('Left eye');
  await chooseOption('Green clearer');
  await pressControl('Show result');

  const { content } = await saveWithLabel(services, 'Check');

  expect(content.outputs).toMatchObject({
    title: 'Duochrome · Left eye',
    value: 'Green clearer',
  });
});

it('gives no result until an eye is chosen', async () => {
  await renderTool('duochrome');
  await openResponseSheet();
  await chooseOption('Equal');

  expect(screen.getByRole('button', { name: 'Show result' })).toBeDisabled();
});

it('offers a distance at which the letters fit', async () => {
  await renderTool('duochrome', {
    preferences: { 'distanceMm:duochrome': 6000 },
  });
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();

  await pressControl('Test at 5.55 m');

  expect(screen.queryByText('Too large at this distance')).toBeNull();
});
