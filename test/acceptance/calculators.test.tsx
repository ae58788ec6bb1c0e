import { screen } from '@testing-library/react-native';

import { enterText, renderTool } from '../renderApp';

async function enterSrkValues(axialLengthText: string) {
  await renderTool('srk');
  await enterText('A-constant', '118.4');
  await enterText('Axial length', axialLengthText);
  await enterText('Mean K', '44.0');
}

describe('acceptance', () => {
  it('check 3, Notation conversion: 6/12 shows logMAR 0.30 and decimal 0.50', async () => {
    await renderTool('acuity-converter');
    await enterText('Snellen acuity', '6/12');
    const headline = screen.getByTestId('result-card');
    expect(headline).toHaveAccessibleName('Visual acuity: 0.30 logMAR');
    // A reading's text joins its label and value, which no cell of the tables does.
    expect(screen.root).toHaveTextContent(/Decimal0\.50/);
  });

  it('check 4, SRK: A 118.4, AL 23.5 and K 44.0 give 20.05 D', async () => {
    await enterSrkValues('23.5');
    expect(screen.getByTestId('result-card')).toHaveAccessibleName(
      'Lens power: 20.05 D',
    );
  });

  it('check 5, Out-of-range input: AL 40 blocks the result and shows the range', async () => {
    await enterSrkValues('23.5');
    await enterText('Axial length', '40');
    expect(screen.queryByTestId('result-card')).toBeNull();
    expect(
      screen.getByText('Axial length must be between 18 and 35 mm'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });
});
