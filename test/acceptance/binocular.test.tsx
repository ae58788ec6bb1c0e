import { screen, within } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';

it('check 6, Home order: binocular tools come first for the strabismus subspecialty', async () => {
  await renderApp({ subspecialty: 'strabismus' });

  const toolNames = within(screen.getByTestId('for-you'))
    .getAllByRole('button')
    .map(
      button => button.props.accessibilityLabel ?? button.props['aria-label'],
    )
    .filter(name => !/favourites|See all/i.test(name));

  expect(toolNames.slice(0, 3)).toEqual([
    'Worth 4 Dot',
    'Random-dot stereo',
    'Schober test',
  ]);
});

it('check 11, Red/green tests: Worth 4 Dot prompts for calibration when there is no glasses profile', async () => {
  await renderApp({ subspecialty: 'strabismus', hasGlasses: false });

  await pressControl(
    'Worth 4 Dot',
    'button',
    within(screen.getByTestId('for-you')),
  );

  expect(
    await screen.findByRole('heading', { name: 'Calibrate red/green glasses' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Calibrate glasses' }),
  ).toBeEnabled();
  expect(screen.queryByTestId('stimulus')).toBeNull();
});
