import { screen, within } from '@testing-library/react-native';

import { SAMPLE_GLASSES } from '../../../../dev/sampleData';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
  renderTool,
} from '../../../../test/renderApp';

const SPARE_GLASSES = {
  ...SAMPLE_GLASSES,
  id: 'spare',
  name: 'Spare',
  isDefault: false,
};

// The navigator loads these routes lazily; preloading keeps module evaluation out of findBy timeouts.
beforeAll(() =>
  Promise.all([
    import('./GlassesProfilesScreen'),
    import('./GlassesCalibrationScreen'),
  ]),
);
beforeEach(() => jest.useFakeTimers());

async function openProfiles(profiles) {
  const services = createFakeServices();
  await services.repository.open();
  for (const profile of profiles) {
    await services.repository.saveGlassesProfile(profile);
  }
  await renderApp({
    services,
    hasGlasses: false,
    route: { name: 'GlassesProfiles' },
  });
  await screen.findByRole('heading', { name: 'Red/green glasses' });
  return services;
}

async function startCalibration(toolId = 'worth-4-dot') {
  const services = await renderTool(toolId, { hasGlasses: false });
  await pressControl('Calibrate glasses');
  await screen.findByText('Look through the green lens');
  return services;
}

async function skipToDetails() {
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await pressControl('Next');
  }
}

describe('calibration', () => {
  it.each(['worth-4-dot', 'random-dot-stereo', 'schober-test'])(
    'returns to %s after saving',
    async toolId => {
      await startCalibration(toolId);
      await skipToDetails();
      await chooseOption('Left eye');
      await pressControl('Save glasses');

      expect(
        within(screen.getByTestId(`tool-${toolId}`)).getByText('Red: left eye'),
      ).toBeOnTheScreen();
    },
  );

  it('stores the colour adjusted for each lens', async () => {
    const { repository } = await startCalibration();
    await pressControl('Decrease Brightness');
    await pressControl('Next');
    await pressControl('Increase Brightness');
    await pressControl('Next');
    await pressControl('Next');
    await chooseOption('Right eye');
    await pressControl('Save glasses');

    // 99% and 81% of 255 are 0xFC and 0xCF.
    expect(await repository.listGlassesProfiles()).toMatchObject([
      {
        redHex: '#FC0000',
        greenHex: expect.stringMatching(/^#00CF/),
        backgroundHex: '#000000',
        isDefault: true,
      },
    ]);
  });

  it('cannot be saved until the red-lens eye is chosen', async () => {
    await startCalibration();
    await skipToDetails();

    expect(screen.getByRole('button', { name: 'Save glasses' })).toBeDisabled();
  });

  it('keeps the form when the write fails', async () => {
    const { repository } = await startCalibration();
    jest
      .spyOn(repository, 'saveGlassesProfile')
      .mockRejectedValue(new Error('disk full'));
    await skipToDetails();
    await enterText('Name', 'Room 2');
    await chooseOption('Right eye');
    await pressControl('Save glasses');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 2');
  });

  it('asks before discarding an adjustment', async () => {
    await startCalibration();
    await pressControl('Increase Hue');
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('profile list', () => {
  it('changes the default', async () => {
    const { repository } = await openProfiles([SAMPLE_GLASSES, SPARE_GLASSES]);
    await pressControl('Make default');

    expect(
      (await repository.listGlassesProfiles()).filter(
        profile => profile.isDefault,
      ),
    ).toMatchObject([{ id: 'spare' }]);
  });

  it('changes a name and an eye without changing the colours', async () => {
    const { repository } = await openProfiles([SAMPLE_GLASSES]);
    await pressControl('Edit Clinic glasses');
    await screen.findByText('Name this pair');
    await enterText('Name', 'Room 2');
    await chooseOption('Left eye');
    await pressControl('Save glasses');

    expect(await repository.listGlassesProfiles()).toEqual([
      { ...SAMPLE_GLASSES, name: 'Room 2', redLensEye: 'left' },
    ]);
    expect(screen.getByText('Room 2')).toBeOnTheScreen();
  });

  it('shows the empty state after the last pair is deleted', async () => {
    await openProfiles([SAMPLE_GLASSES]);
    await pressControl('Delete Clinic glasses');
    await pressControl('Delete');

    expect(screen.getByText('No glasses calibrated yet')).toBeOnTheScreen();
  });
});
