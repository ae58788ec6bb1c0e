import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

const PROFILE = {
  id: 'lens-1',
  name: 'Monofocal',
  aConstant: 119.1,
  personalizedAcdMm: null,
  surgeonFactorMm: null,
  a0Mm: null,
  a1: null,
  a2: null,
};
// SRK/T gives 14.00 D for this eye with an A-constant of 119.1.
const PARAMS = {
  eye: 'right',
  keratometryEntry: 'mean',
  rightAxialLengthMm: '27',
  rightMeanKeratometryD: '42',
  rightTargetRefractionD: '-1',
};

function withinDialog() {
  return within(screen.getByTestId('dialog'));
}

function expectPowerOfProfile() {
  expect(screen.getByTestId('result-card')).toHaveAccessibleName(/: 14.00 D$/);
}

/** `rememberedChanges` is the difference between the remembered lens and PROFILE; null remembers none. */
async function renderWithProfile(
  rememberedChanges = {},
  services = createFakeServices(),
) {
  await services.repository.saveLensProfile(PROFILE);
  const rememberedLens = {
    id: PROFILE.id,
    name: PROFILE.name,
    aConstant: PROFILE.aConstant,
    ...rememberedChanges,
  };
  const preferences = rememberedChanges
    ? { 'namedLens:iol-power': JSON.stringify(rememberedLens) }
    : {};
  return renderTool('iol-power', { services, params: PARAMS, preferences });
}

async function startAddingLens(name: string) {
  const services = await renderTool('iol-power', {
    params: { ...PARAMS, aConstant: '119.1' },
  });
  await pressControl('Add lens');
  await enterText('Name', name);
  return services;
}

describe('named lenses', () => {
  it('adds a lens from the typed constants, and picks it', async () => {
    const { repository } = await startAddingLens(' Monofocal ');
    await pressControl('Save lens');
    expect(await repository.listLensProfiles()).toEqual([
      { ...PROFILE, id: expect.any(String) },
    ]);
    expect(screen.getByRole('radio', { name: 'Monofocal' })).toBeChecked();
    expectPowerOfProfile();
  });

  it('refuses a lens without a name', async () => {
    await startAddingLens('');
    await pressControl('Save lens');
    expect(screen.getByText('Enter a name for the lens')).toBeOnTheScreen();
  });

  it('refuses an incomplete set of Haigis constants', async () => {
    const { repository } = await startAddingLens('Monofocal');
    await enterText('Haigis a0', '-0.7', withinDialog());
    await pressControl('Save lens');
    expect(
      screen.getByText('Enter all three Haigis constants, or none.'),
    ).toBeOnTheScreen();
    expect(await repository.listLensProfiles()).toEqual([]);
  });

  it('keeps the dialog’s texts when the write fails', async () => {
    const { repository } = await startAddingLens('Monofocal');
    jest
      .spyOn(repository, 'saveLensProfile')
      .mockRejectedValue(new Error('disk full'));
    await pressControl('Save lens');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Monofocal');
  });

  it('needs no constants once a lens is picked', async () => {
    await renderWithProfile(null);
    await chooseOption('Monofocal');
    expectPowerOfProfile();
  });

  it('keeps the picked lens on Clear', async () => {
    await renderWithProfile(null);
    await chooseOption('Monofocal');
    await pressControl('Clear');
    expect(screen.getByRole('radio', { name: 'Monofocal' })).toBeChecked();
  });

  it('lists the lens and its constants in a saved result', async () => {
    const { content } = await saveWithLabel(
      await renderWithProfile(),
      'Case 1',
    );
    expect(content.inputs).toContainEqual({
      label: 'Implant · Lens',
      value: 'Monofocal (A\u00A0119.1)',
    });
  });

  it('replaces remembered constants with the stored ones', async () => {
    await renderWithProfile({ aConstant: 115 });
    expectPowerOfProfile();
  });

  it('drops a remembered lens that is no longer stored', async () => {
    await renderWithProfile({ id: 'deleted-lens' });
    expect(screen.getByLabelText('A-constant')).toHaveDisplayValue('');
  });

  it('edits the picked lens', async () => {
    const { repository } = await renderWithProfile();
    await pressControl('Edit');
    await enterText('A-constant', '118.5');
    await pressControl('Save lens');
    expect(await repository.listLensProfiles()).toEqual([
      { ...PROFILE, aConstant: 118.5 },
    ]);
    expect(
      screen.getByText(/^Monofocal \(A-constant 118.5\)/),
    ).toBeOnTheScreen();
  });

  it('deletes the picked lens after a confirmation', async () => {
    const { repository } = await renderWithProfile();
    await pressControl('Delete');
    await pressControl('Delete lens');
    expect(await repository.listLensProfiles()).toEqual([]);
    expect(screen.queryByTestId('result-card')).toBeNull();
  });

  it('offers a retry when the lenses cannot be read', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repository, 'listLensProfiles')
      .mockRejectedValueOnce(new Error('timeout'));
    await renderWithProfile(null, services);
    expect(screen.getByText('Could not load your lenses')).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByRole('radio', { name: 'Monofocal' })).toBeOnTheScreen();
  });
});
