import { screen } from '@testing-library/react-native';

import { createSampleResult } from '../../dev/sampleData';
import { createFakeServices } from '../fakes/createFakeServices';
import { measurePathBounds } from '../measurePathBounds';
import {
  chooseOption,
  enterText,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  renderTool,
  saveWithLabel,
} from '../renderApp';

it('check 1, First launch: Continue stays disabled until the acknowledgement is ticked', async () => {
  await launchApp();
  await pressControl('Continue');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(/I am a qualified eye-care professional/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('check 2, Card calibration: at 10 px/mm and 6 m the logMAR 0 E is 8.7 mm high', async () => {
  const { device } = await renderTool('tumbling-e', {
    pxPerMm: 10,
    preferences: { 'distanceMm:tumbling-e': 6000 },
  });
  await chooseOption('Line 0.0');

  const heightPx =
    measurePathBounds(screen.getByTestId('optotypes').props.d).height *
    device.screen.pixelRatio;

  expect(Math.abs(heightPx / 10 - 8.7)).toBeLessThanOrEqual(0.2);
});

it('check 9, Saved results: a result that is saved, renamed and deleted leaves the empty state', async () => {
  const services = await renderTool('srk');
  await enterText('A-constant', '118.4');
  await enterText('Axial length', '23.5');
  await enterText('Mean K', '44.0');
  await saveWithLabel(services, 'Test A');
  await pressControl('Back');
  await openTab('Saved');

  await pressControl('Test A');
  await pressControl('Rename');
  await enterText('Label', 'Test B');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Test B');
  await pressControl('Delete result');
  await pressControl('Delete');

  expect(screen.getByText('No saved results yet')).toBeOnTheScreen();
});

it('check 12, Erase all data: confirming returns to first run with nothing stored', async () => {
  const services = createFakeServices();
  const { repository, device } = services;
  await repository.saveFavoriteToolIds(['tumbling-e']);
  await repository.saveResult(
    createSampleResult(0, { imageUris: ['photo.jpg'] }),
  );
  device.imageUris.add('photo.jpg');
  await renderApp({ services, tab: 'Settings' });

  await pressControl('Erase all data');
  await pressControl('Erase everything');

  expect(
    await screen.findByRole('checkbox', { name: /I am a qualified/ }),
  ).not.toBeChecked();
  expect([
    await repository.listFavoriteToolIds(),
    await repository.listResults({ limit: 1 }),
    [...device.imageUris],
    [...device.preferences],
  ]).toEqual([[], [], [], []]);
});
