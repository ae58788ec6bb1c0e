import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { createFakeServices } from './fakes/createFakeServices';
import {
  enterText,
  flushPromises,
  pressControl,
  renderTool,
  saveWithLabel,
} from './renderApp';

async function renderWithResult(services = createFakeServices()) {
  await renderTool('prescription-converter', { services });
  await enterText('Sphere', '+2');
  await enterText('Cylinder', '-1');
  await enterText('Axis', '90');
  return services;
}

const EXPECTED_HEADLINE = '+1.00 / +1.00 × 180°';

describe('calculator screen', () => {
  it('shows the result as soon as every field is valid', async () => {
    await renderWithResult();
    expect(screen.getByText(EXPECTED_HEADLINE)).toBeOnTheScreen();
  });

  it('shows the disclaimer with the result', async () => {
    await renderWithResult();
    expect(
      screen.getByText(
        'Decision support only. The clinician stays responsible.',
      ),
    ).toBeOnTheScreen();
  });

  it.each(['2,0', ' 2.0 ', '+2', '٢'])(
    'reads %p as the clean value',
    async text => {
      await renderWithResult();
      await enterText('Sphere', text);
      expect(screen.getByText(EXPECTED_HEADLINE)).toBeOnTheScreen();
    },
  );

  it.each(['23.5.1', '1e1', '2mm5', '31'])(
    'replaces the result with a range message for %p',
    async text => {
      await renderWithResult();
      await enterText('Sphere', text);
      expect(screen.queryByTestId('result-card')).toBeNull();
      expect(
        screen.getByText(/^Sphere must be .*between −30 and \+30 D$/),
      ).toBeOnTheScreen();
    },
  );

  it('negates a field with its sign control', async () => {
    await renderWithResult();
    await pressControl('Change sign of Sphere');
    expect(screen.getByText('−3.00 / +1.00 × 180°')).toBeOnTheScreen();
  });

  it('empties the fields on Clear', async () => {
    await renderWithResult();
    await pressControl('Clear');
    expect(screen.getByLabelText('Sphere')).toHaveDisplayValue('');
  });

  it('fills fields from the route params', async () => {
    await renderTool('prescription-converter', { params: { sphereD: '-4' } });
    expect(screen.getByLabelText('Sphere')).toHaveDisplayValue('-4');
  });

  it('opens the method sheet', async () => {
    await renderWithResult();
    await pressControl('Method and source');
    expect(
      await screen.findByText('Spherical equivalent = sphere + cylinder ÷ 2'),
    ).toBeOnTheScreen();
  });
});

describe('saving a calculation', () => {
  it('stores the inputs and the outputs', async () => {
    const services = await renderWithResult();
    const { content } = await saveWithLabel(services, 'Case 1');
    expect(content.outputs.value).toBe(EXPECTED_HEADLINE);
    expect(content.inputs).toContainEqual({ label: 'Cylinder', value: '−1 D' });
  });

  it('uses the tool title for an empty label', async () => {
    const services = await renderWithResult();
    expect((await saveWithLabel(services, ' ')).label).toBe(
      'Transpose and vertex',
    );
  });

  it('refuses a label of 61 characters', async () => {
    const services = await renderWithResult();
    expect(await saveWithLabel(services, 'x'.repeat(61))).toBeUndefined();
    expect(
      screen.getByText('Label must be 60 characters or fewer; it has 61'),
    ).toBeOnTheScreen();
  });

  it('writes once for a double tap', async () => {
    const services = await renderWithResult();
    const saveResult = jest.spyOn(services.repository, 'saveResult');
    await pressControl('Save result');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPromises();
    expect(saveResult).toHaveBeenCalledTimes(1);
  });

  it('keeps the inputs and the label when the write fails', async () => {
    const services = await renderWithResult();
    jest
      .spyOn(services.repository, 'saveResult')
      .mockRejectedValue(new Error('disk full'));
    await saveWithLabel(services, 'Case 1');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Case 1');
    expect(screen.getByLabelText('Sphere')).toHaveDisplayValue('+2');
  });

  it('stores one result when a write that was reported as failed did land', async () => {
    const services = await renderWithResult();
    const { saveResult } = services.repository;
    jest
      .spyOn(services.repository, 'saveResult')
      .mockImplementationOnce(async result => {
        await saveResult(result);
        throw new Error('timeout');
      });
    await saveWithLabel(services, 'Case 1');
    await pressControl('Save');
    expect(await services.repository.listResults({ limit: 10 })).toHaveLength(
      1,
    );
  });
});

describe('with the keyboard open', () => {
  async function focusField(label) {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await renderWithResult();
    fireEvent(screen.getByLabelText(label), 'focus');
  }

  afterEach(() => jest.restoreAllMocks());

  it('repeats the result above the keyboard', async () => {
    await focusField('Sphere');
    expect(screen.getAllByText(EXPECTED_HEADLINE)).toHaveLength(2);
  });

  it('moves to the following field on Next', async () => {
    await focusField('Sphere');
    await pressControl('Next');
    expect(
      TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'],
    ).toBe('Cylinder');
  });

  it('offers no Next on the last field', async () => {
    await focusField('To');
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });
});
