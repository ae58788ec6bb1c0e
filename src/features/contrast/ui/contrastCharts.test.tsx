import { screen } from '@testing-library/react-native';

import {
  getResultLabel,
  markPage,
  startTest,
  openSheet,
} from '../../../../test/chartActions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  chooseOption,
  pressControl,
  renderTool,
  saveWithLabel,
  setAppState,
} from '../../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => jest.restoreAllMocks());

describe.each(['letter-contrast', 'low-contrast-acuity'])(
  'brightness in %s',
  toolId => {
    it('is forced while browsing and scoring', async () => {
      const { device } = await renderTool(toolId);
      expect(device.isBrightnessForced).toBe(true);
      await startTest();
      expect(device.isBrightnessForced).toBe(true);
    });

    it('is restored on back', async () => {
      const { device } = await renderTool(toolId);
      await pressControl('Back');
      expect(device.isBrightnessForced).toBe(false);
    });

    it('is restored under another screen', async () => {
      const { device } = await renderTool(toolId, { pxPerMm: null });
      await pressControl('Not calibrated');
      expect(device.isBrightnessForced).toBe(false);
    });

    it('is restored in the background and forced again on return', async () => {
      const { device } = await renderTool(toolId);
      await setAppState('background');
      const isForcedInBackground = device.isBrightnessForced;
      await setAppState('active');
      expect(isForcedInBackground).toBe(false);
      expect(device.isBrightnessForced).toBe(true);
    });

    it('is restored when the screen throws', async () => {
      const { device } = await renderTool(toolId);
      jest.spyOn(console, 'error').mockImplementation(() => {});
      // The start dialog reads no screen info, but the scoring view does when it mounts.
      await pressControl('Score');
      await chooseOption('Right eye');
      await chooseOption('Worn');
      Object.defineProperty(device, 'screen', {
        get() {
          throw new Error('screen info is unavailable');
        },
      });
      await pressControl('Start');
      expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
      expect(device.isBrightnessForced).toBe(false);
    });
  },
);

describe('letter contrast', () => {
  it('scores each eye in logCS, and restores the brightness on the result', async () => {
    const { device } = await renderTool('letter-contrast', { pxPerMm: 18 });
    await chooseOption('Step 1.50');
    await startTest({ eye: 'Left eye' });
    await markPage(0);
    await markPage(1);
    await markPage(3);
    expect(getResultLabel()).toBe(
      'Contrast sensitivity · Left eye: 1.60 logCS',
    );
    expect(device.isBrightnessForced).toBe(false);
  });

  it('draws the strip with two equal gradient stops for each step', async () => {
    const services = { ...createFakeServices(), Gradient: jest.fn(() => null) };
    await renderTool('letter-contrast', { services });
    const [{ colors, locations }] = services.Gradient.mock.lastCall;
    expect(colors.slice(0, 4)).toEqual([
      '#000000',
      '#000000',
      '#939393',
      '#939393',
    ]);
    expect(locations.slice(0, 4)).toEqual([0, 1 / 16, 1 / 16, 2 / 16]);
  });

  it('stops asking for the pale grey check once it has passed', async () => {
    await renderTool('letter-contrast');
    await openSheet('Check screen');
    expect(screen.getAllByTestId('near-white-bar')).toHaveLength(5);
    await pressControl('I see all five');
    expect(screen.queryByText('Check screen')).toBeNull();
  });

  it('saves a failed pale grey check with the score', async () => {
    const services = await renderTool('letter-contrast', { pxPerMm: 18 });
    await openSheet('Check screen');
    await pressControl('Fewer');
    await startTest();
    await markPage();
    await pressControl('None read');
    const { content } = await saveWithLabel(services, 'Visit 1');
    expect(content.inputs).toContainEqual({
      label: 'Pale grey check',
      value: 'Failed',
    });
    expect(content.outputs.warnings).toEqual([
      expect.stringMatching(/failed the pale grey check/),
    ]);
  });
});

describe('low-contrast acuity', () => {
  it('cycles through 25%, 10% and 2.5%', async () => {
    await renderTool('low-contrast-acuity');
    const grays = [];
    for (const label of ['25%', '10%', '2.5%', '25%']) {
      const { payload } = screen.getByTestId('base-gray').props.fill;
      grays.push(payload % 256);
      await pressControl(label);
    }
    // The sRGB codes below luminances of 0.75, 0.90 and 0.975.
    expect(grays).toEqual([224, 243, 252, 224]);
  });

  it('names the contrast in its score', async () => {
    await renderTool('low-contrast-acuity', { pxPerMm: 18 });
    await pressControl('25%');
    await chooseOption('Line 0.1');
    await startTest();
    await markPage();
    await pressControl('None read');
    expect(getResultLabel()).toBe('Acuity at 10% · Right eye: 0.10 logMAR');
  });
});
