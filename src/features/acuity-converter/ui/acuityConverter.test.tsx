import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  renderTool,
} from '../../../../test/renderApp';

describe('acuity-converter', () => {
  it('shows the table before anything is typed', async () => {
    await renderTool('acuity-converter');
    expect(screen.getByText('20/12.5')).toBeOnTheScreen();
  });

  it('leads with Snellen for a logMAR entry', async () => {
    await renderTool('acuity-converter');
    await chooseOption('logMAR');
    await enterText('logMAR acuity', '−0,1');
    expect(screen.getByTestId('result-card')).toHaveAccessibleName(
      'Visual acuity: 6/4.8 Snellen',
    );
  });

  it('converts a print size at the reading distance', async () => {
    await renderTool('acuity-converter');
    await chooseOption('N size');
    await enterText('Print size in N', '8');
    await enterText('Reading distance', '25');
    expect(screen.getByTestId('result-card')).toHaveAccessibleName(
      'Visual acuity: 0.60 logMAR',
    );
  });
});
