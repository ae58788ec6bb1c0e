import { screen, within } from '@testing-library/react-native';

import { groupByCategory } from '../../src/core/catalog';
import { TOOLS } from '../../src/features/registry';
import {
  flushPromises,
  layOutView,
  PHONE_FIELD,
  pressControl,
  renderApp,
} from '../renderApp';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const failNetworkCall = jest.fn(() => {
  throw new Error('network call in aeroplane mode');
});

beforeEach(() => {
  jest.useFakeTimers();
  NETWORK_APIS.forEach(name => (globalThis[name] = failNetworkCall));
});

describe('check 8, Offline use', () => {
  it.each(
    groupByCategory(TOOLS).flatMap(({ category, tools }) =>
      tools.map(tool => [tool.id, category, tool]),
    ),
  )(
    '%s opens from its category and shows its content',
    async (toolId, category, tool) => {
      await renderApp({ tab: 'Tools' });
      await pressControl(category.title);
      await pressControl(tool.title);
      await flushPromises();

      const content = within(screen.getByTestId(`tool-${toolId}`));
      if (tool.id === 'fluorescein-light') {
        expect(content.getByTestId('stimulus')).toHaveStyle({
          backgroundColor: '#0047AB',
        });
      } else if (content.queryByTestId('stimulus')) {
        layOutView('stimulus', PHONE_FIELD);
        await flushPromises();
        expect(content.getByTestId('stimulus')).not.toBeEmptyElement();
      } else if (content.queryByTestId('camera-view')) {
        expect(content.getByTestId(/^camera-(back|front)$/)).toBeOnTheScreen();
      } else {
        expect(
          content.getByRole('heading', { name: tool.title }),
        ).toBeOnTheScreen();
        expect(content.getAllByText(/\S/).length).toBeGreaterThan(3);
      }
      expect(failNetworkCall).not.toHaveBeenCalled();
    },
  );
});
