import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleResult } from '../../../dev/sampleData';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  flushPromises,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createIndexes } from '../../core/math';
import { SAVED_PAGE_SIZE } from './useSavedResults';

// The list batches its rendering on timers.
beforeEach(() => jest.useFakeTimers());

async function renderSaved(overrides, services = createFakeServices()) {
  for (const [index, override] of overrides.entries()) {
    await services.repository.saveResult(createSampleResult(index, override));
    override.imageUris?.forEach(uri => services.device.imageUris.add(uri));
  }
  return renderApp({ services, tab: 'Saved' });
}

function listLabels() {
  return screen.getByTestId('saved-list').props.data.map(item => item.label);
}

it('filters by search text', async () => {
  await renderSaved([{ label: 'Monday' }, { label: 'Tuesday' }]);
  await enterText('Search saved results', ' tues ');
  expect(listLabels()).toEqual(['Tuesday']);
});

it('filters by tool', async () => {
  await renderSaved([
    { label: 'Monday', toolId: 'landolt-c' },
    { label: 'Tuesday', toolId: 'tumbling-e' },
  ]);
  await chooseOption('Tumbling E');
  expect(listLabels()).toEqual(['Tuesday']);
});

it('loads the next page at the end of the list', async () => {
  await renderSaved(createIndexes(SAVED_PAGE_SIZE + 5).map(() => ({})));
  act(() => {
    fireEvent(screen.getByTestId('saved-list'), 'endReached');
  });
  await flushPromises();
  expect(listLabels()).toHaveLength(SAVED_PAGE_SIZE + 5);
});

it('marks an unreadable result and shows the others', async () => {
  await renderSaved([{ content: null }, { label: 'Tuesday' }]);
  expect(screen.getByText('Unreadable result')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday')).toBeOnTheScreen();
});

it('loads the list on Retry after a failed read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.repository, 'listResults')
    .mockRejectedValueOnce(new Error('busy'));
  await renderSaved([{ label: 'Monday' }], services);
  await pressControl('Retry');
  expect(listLabels()).toEqual(['Monday']);
});

it('shares the label, result, inputs and disclaimer as text', async () => {
  const { device } = await renderSaved([{ label: '"Monday" 👁 عين' }]);
  await pressControl('"Monday" 👁 عين');
  await pressControl('Share as text');
  expect(device.sharedContents[0].split('\n')).toEqual(
    expect.arrayContaining([
      '"Monday" 👁 عين',
      'Lens power · Right eye: 20.05 D',
      'Axial length: 23.5 mm',
      'Decision support only. The clinician stays responsible.',
    ]),
  );
});

it('keeps a result when its deletion is cancelled', async () => {
  const { repository } = await renderSaved([{ label: 'Monday' }]);
  await pressControl('Monday');
  await pressControl('Delete result');
  await pressControl('Cancel');
  expect(await repository.listResults({ limit: 5 })).toHaveLength(1);
});

it('deletes the images of a deleted result', async () => {
  const { device } = await renderSaved([
    { label: 'Monday', imageUris: ['a.jpg'] },
    { imageUris: ['b.jpg'] },
  ]);
  await pressControl('Monday');
  await pressControl('Delete result');
  await pressControl('Delete');
  expect([...device.imageUris]).toEqual(['b.jpg']);
});
