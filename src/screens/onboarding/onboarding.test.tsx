import { screen } from '@testing-library/react-native';

import { seedSetup } from '../../../dev/sampleData';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  enterText,
  launchApp,
  layOutView,
  pickOption,
  pressControl,
  waitForTabTransition,
} from '../../../test/renderApp';
import { NewerSchemaError } from '../../storage/Repository';

async function advanceToProfile() {
  const services = await launchApp();
  await pressControl(/I am a qualified/, 'checkbox');
  await pressControl('Continue');
  return services;
}

async function advanceToCalibration() {
  const services = await advanceToProfile();
  await pickOption('Profession', 'orthoptist');
  await pressControl('Continue');
  layOutView('calibration-area', { width: 390, height: 760 });
  return services;
}

async function finishCalibration(buttonName) {
  await pressControl(buttonName);
  await waitForTabTransition();
}

async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

describe('set-up', () => {
  it('asks for a profession before it continues', async () => {
    await advanceToProfile();
    await pressControl('Continue');
    expect(screen.getByText('Choose your profession')).toBeOnTheScreen();
  });

  it('keeps the typed name when the profile cannot be saved', async () => {
    const { repository } = await advanceToProfile();
    jest
      .spyOn(repository, 'saveProfile')
      .mockRejectedValue(new Error('disk full'));
    await pickOption('Profession', 'orthoptist');
    await enterText('Your name (optional)', 'Sam');
    await pressControl('Continue');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name (optional)')).toHaveDisplayValue(
      'Sam',
    );
  });

  it('resumes at the profile after a restart', async () => {
    await restartApp(await advanceToProfile());
    expect(screen.getByText('About your work')).toBeOnTheScreen();
  });

  it('resumes at calibration after a restart', async () => {
    await restartApp(await advanceToCalibration());
    expect(screen.getByText('Match a bank card')).toBeOnTheScreen();
  });

  it('draws the card 85.60 mm long to the outer edge of its outline', async () => {
    await advanceToCalibration();
    const { width, strokeWidth } = screen.getByTestId('card-outline').props;
    expect(width + strokeWidth).toBeCloseTo((85.6 * 18.11) / 3, 6);
  });

  it('stores a card length that one fine step changed by one pixel', async () => {
    const { repository } = await advanceToCalibration();
    await pressControl('Increase card size');
    await finishCalibration('It matches');
    expect((await repository.getCalibration()).pxPerMm).toBeCloseTo(
      1551 / 85.6,
      9,
    );
  });

  it('shows a ruler on request', async () => {
    await advanceToCalibration();
    await pressControl('Show ruler');
    expect(screen.getByTestId('ruler')).toBeOnTheScreen();
  });

  it.each([
    ['It matches', 'Calibrated'],
    ['Skip', 'Not calibrated'],
  ])(
    'ends on Home after %p, with the badge %p',
    async (buttonName, expectedBadge) => {
      await advanceToCalibration();
      await finishCalibration(buttonName);
      expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    },
  );
});

describe('start-up', () => {
  async function createSetUpServices() {
    const services = createFakeServices();
    await seedSetup(services);
    return services;
  }

  it('drops the calibration when the display configuration has changed', async () => {
    const services = await createSetUpServices();
    services.device.screen = { ...services.device.screen, shortSideDp: 320 };
    await launchApp(services);
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  });

  it('opens Home when the flags cannot be read', async () => {
    const services = await createSetUpServices();
    jest
      .spyOn(services.preferences, 'readAll')
      .mockRejectedValue(new Error('unreadable'));
    await launchApp(services);
    expect(screen.getByLabelText('Search tools')).toBeOnTheScreen();
  });

  it('opens the stored data on Retry after the database failed to open', async () => {
    const services = await createSetUpServices();
    jest
      .spyOn(services.repository, 'open')
      .mockRejectedValueOnce(new Error('locked'));
    await launchApp(services);
    await pressControl('Retry');
    await waitForTabTransition();
    expect(screen.getByText('Calibrated')).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer', async () => {
    const services = await createSetUpServices();
    jest
      .spyOn(services.repository, 'open')
      .mockRejectedValue(new NewerSchemaError(2, 1));
    await launchApp(services);
    expect(screen.getByText('Update Arcmin')).toBeOnTheScreen();
  });
});
