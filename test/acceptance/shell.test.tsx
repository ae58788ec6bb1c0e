import { screen } from '@testing-library/react-native';

import { createSampleResult } from '../../dev/sampleData';
import { createFakeServices } from '../fakes/createFakeServices';
import { measurePathBounds } from '../measurePathBounds';
import {
  choose,
  enterText,
  launchApp,
  openTab,
  press,
  renderApp,
  renderTool,
  saveWithLabel,
} from '../renderApp';

it('check 1, First launch: Continue stays disabled until the acknowledgement is ticked', async () => {
  await launchApp();
  await press('Continue');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await press(/I am a qualified eye-care professional/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('check 2, Card calibration: at 10 px/mm and 6 m the logMAR 0 E is 8.7 mm high', async () => {
  const { device } = await renderTool('tumbling-e', {
    pxPerMm: 10,
    preferences: { 'distanceMm:tumbling-e': 6000 },
  });
  await choose('Line 0.0');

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
  await press('Back');
  await openTab('Saved');

  await press('Test A');
  await press('Rename');
  await enterText('Label', 'Test B');
  await press('Save');
  await press('Back');

  await press('Test B');
  await press('Delete result');
  await press('Delete');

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

  await press('Erase all data');
  await press('Erase everything');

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
