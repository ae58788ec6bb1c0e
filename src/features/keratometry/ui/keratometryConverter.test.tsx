import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  renderTool,
} from '../../../../test/renderApp';

describe('keratometry-converter', () => {
  it('converts K at the remembered index', async () => {
    await renderTool('keratometry-converter', {
      preferences: { keratometricIndex: '1.332' },
    });
    await enterText('K', '43');
    expect(screen.getByTestId('result-card')).toHaveAccessibleName(
      'Radius: 7.72 mm',
    );
  });

  it('ignores a typed K when it converts a radius', async () => {
    await renderTool('keratometry-converter', {
      params: { keratometryD: '40' },
    });
    await chooseOption('Radius to K');
    await enterText('Radius', '7.5');
    expect(screen.getByTestId('result-card')).toHaveAccessibleName(
      'K: 45.00 D',
    );
  });
});
