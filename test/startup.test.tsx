import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

it('reaches Home without evaluating a tool screen or an illustration', async () => {
  await renderApp();
  screen.getByLabelText('Search tools');

  const featureFiles = Object.keys(require.cache).filter(file =>
    file.includes('/src/features/'),
  );

  expect(featureFiles).toContainEqual(
    expect.stringMatching(/acuity\/tools\.ts$/),
  );
  expect(featureFiles.filter(file => file.includes('/ui/'))).toEqual([]);
});
