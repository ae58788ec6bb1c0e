import { fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  enterText,
  flushPromises,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function createTool(id, overrides = {}) {
  return {
    id,
    title: `Tool ${id}`,
    summary: 'A fixture',
    category: 'acuity',
    kind: 'test',
    subspecialties: ['general'],
    keywords: [],
    icon: 'eye-outline',
    loadScreen: async () => ({ default: () => <Text>Content of {id}</Text> }),
    ...overrides,
  };
}

function CrashingScreen() {
  throw new Error('fixture crash');
}

const TOOLS = [
  createTool('A', { keywords: ['Snellen'] }),
  createTool('B', { subspecialties: ['retina'], featuredRanks: { retina: 2 } }),
  createTool('C', {
    subspecialties: ['retina'],
    featuredRanks: { retina: 1 },
    category: 'retina',
  }),
  createTool('D', { loadScreen: async () => ({ default: CrashingScreen }) }),
];

function listTitles(sectionTestId) {
  return within(screen.getByTestId(sectionTestId))
    .queryAllByText(/^Tool /)
    .map(title => title.props.children);
}

it('puts the tools of the subspecialty first, in their featured order', async () => {
  await renderApp({ tools: TOOLS, subspecialty: 'retina' });
  expect(listTitles('for-you')).toEqual(['Tool C', 'Tool B']);
});

it('shows the general tools for a subspecialty that has none', async () => {
  await renderApp({ tools: TOOLS, subspecialty: 'glaucoma' });
  expect(listTitles('for-you')).toEqual(['Tool A', 'Tool D']);
});

it('adds a starred tool to the favourites', async () => {
  await renderApp({ tools: TOOLS });
  await pressControl('Add Tool A to favourites');
  expect(listTitles('favorites')).toEqual(['Tool A']);
});

it('undoes a star that could not be saved, and says so', async () => {
  const { repository } = await renderApp({ tools: TOOLS });
  jest
    .spyOn(repository, 'saveFavoriteToolIds')
    .mockRejectedValue(new Error('disk full'));
  await pressControl('Add Tool A to favourites');
  expect(listTitles('favorites')).toEqual([]);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

it('stores the new order when a favourite is moved', async () => {
  const services = createFakeServices();
  await services.repository.saveFavoriteToolIds(['A', 'B', 'C']);
  await renderApp({ services, tools: TOOLS });
  await pressControl('Reorder');
  fireEvent(screen.getByLabelText('Move Tool C'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await flushPromises();
  expect(await services.repository.listFavoriteToolIds()).toEqual([
    'A',
    'C',
    'B',
  ]);
});

it('lists an opened tool as recently used', async () => {
  await renderApp({ tools: TOOLS });
  await pressControl('Tool A');
  expect(
    within(
      screen.getByTestId('recent', { includeHiddenElements: true }),
    ).getByText('Tool A', { includeHiddenElements: true }),
  ).toBeTruthy();
});

it('finds a tool by a keyword', async () => {
  await renderApp({ tools: TOOLS });
  await enterText('Search tools', 'snel');
  expect(
    screen.getAllByText(/^Tool /).map(title => title.props.children),
  ).toEqual(['Tool A']);
});

it('says when a search matches nothing', async () => {
  await renderApp({ tools: TOOLS });
  await enterText('Search tools', 'zzz');
  expect(screen.getByText('No matching tools')).toBeOnTheScreen();
});

it('opens a tool from its category', async () => {
  await renderApp({ tools: TOOLS });
  await pressControl('Retina');
  await pressControl('Tool C');
  expect(screen.getByText('Content of C')).toBeOnTheScreen();
});

it('keeps the other tools working after one crashes', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ tools: TOOLS });
  await pressControl('Tool D');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  logError.mockRestore();

  await pressControl('Back');
  await pressControl('Tool A');
  expect(screen.getByText('Content of A')).toBeOnTheScreen();
});
