import { screen, within } from '@testing-library/react-native';

import {
  getAnswerKeyNames,
  getResultLabel,
  markPage,
  startTest,
  openSheet,
} from '../../../../test/chartActions';
import {
  chooseOption,
  enterText,
  layOutView,
  pressControl,
  renderTool,
} from '../../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each([
  ['hotv-chart', 'HOTV · 1.5 m', 4],
  ['picture-chart', 'Pictures · 1.5 m', 8],
])('%s', (toolId, expectedPill, expectedTileCount) => {
  it('keeps its own defaults when only the line is stored', async () => {
    await renderTool(toolId, {
      preferences: { [`chart:${toolId}`]: { lineLogMar: 0.3 } },
    });
    expect(screen.getByText('6/12')).toBeOnTheScreen();
    expect(screen.getByText(expectedPill)).toBeOnTheScreen();
    expect(screen.getByTestId('crowding-bars')).toBeOnTheScreen();
  });

  it('shows every optotype on the matching card', async () => {
    await renderTool(toolId);
    await pressControl('Card');
    layOutView('matching-card', { width: 368, height: 560 });
    expect(
      within(screen.getByTestId('matching-card')).getAllByRole('button'),
    ).toHaveLength(expectedTileCount);
  });

  it('has mirror mode in its settings', async () => {
    await renderTool(toolId);
    await openSheet();
    await pressControl('Mirror', 'switch');
    expect(screen.getByText('Mirrored')).toBeOnTheScreen();
  });
});

it('lays the Arabic marks out from right to left', async () => {
  await renderTool('arabic-chart');
  await startTest();
  expect(screen.getByTestId('marking-row')).toHaveStyle({
    flexDirection: 'row-reverse',
  });
});

it.each(['number-chart', 'arabic-chart', 'picture-chart'])(
  'says that %s is not validated',
  async toolId => {
    await renderTool(toolId);
    await openSheet();
    expect(screen.getByText(/not validated/)).toBeOnTheScreen();
  },
);

describe('near chart', () => {
  it('gives M and N notation at 40 cm', async () => {
    await renderTool('near-chart');
    await chooseOption('Line 0.4');
    expect(screen.getByText('Near chart · 40 cm')).toBeOnTheScreen();
    expect(screen.getByText('1.0 M ≈ N8')).toBeOnTheScreen();
  });

  it('recalculates the M size for another distance', async () => {
    await renderTool('near-chart');
    await chooseOption('Line 0.6');
    await openSheet();
    await enterText('Distance', '25');
    expect(screen.getByText('1.0 M ≈ N8')).toBeOnTheScreen();
  });

  it('draws a sentence without text, so system text size cannot change it', async () => {
    await renderTool('near-chart');
    await pressControl('Text');
    await pressControl('Answers');
    expect(getAnswerKeyNames()[0].split(' ')).toHaveLength(10);
    expect(within(screen.getByTestId('stimulus')).queryByText(/./)).toBeNull();
  });

  it('scores the smallest sentence that was read', async () => {
    await renderTool('near-chart');
    await pressControl('Text');
    await chooseOption('Line 0.5');
    await startTest();
    await markPage();
    await markPage();
    await markPage(1);
    expect(getResultLabel()).toBe('Reading acuity · Right eye: 0.40 logMAR');
    expect(screen.getByText('N8')).toBeOnTheScreen();
  });
});
