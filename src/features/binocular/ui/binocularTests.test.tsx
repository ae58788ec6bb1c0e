import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { SAMPLE_GLASSES } from '../../../../dev/sampleData';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';
import { Stereogram } from './Stereogram';

beforeEach(() => jest.useFakeTimers());

async function renderWithRedLens(toolId, redLensEye, options = {}) {
  const services = createFakeServices();
  await services.repository.open();
  await services.repository.saveGlassesProfile({
    ...SAMPLE_GLASSES,
    redLensEye,
  });
  return renderTool(toolId, { services, hasGlasses: false, ...options });
}

function withinReadout() {
  return within(screen.getByTestId('readout'));
}

function listStimulusPaths() {
  return within(screen.getByTestId('stimulus'))
    .UNSAFE_getAllByType(Path)
    .map(path => path.props);
}

describe('Worth 4 Dot', () => {
  it('draws the calibrated colours', async () => {
    await renderTool('worth-4-dot');

    expect(listStimulusPaths().map(path => path.fill)).toEqual([
      SAMPLE_GLASSES.redHex,
      SAMPLE_GLASSES.greenHex,
      '#FFFFFF',
    ]);
  });

  it.each([
    ['right', 'Left eye suppressed', 'Right eye'],
    ['left', 'Right eye suppressed', 'Left eye'],
  ])(
    'saves two red dots with the red lens over the %s eye as "%s"',
    async (redLensEye, expectedValue, expectedLens) => {
      const services = await renderWithRedLens('worth-4-dot', redLensEye);
      await pressControl('Record');
      await screen.findByText('What does the patient see?');
      await chooseOption('2 red');

      const { content } = await saveWithLabel(services, 'Check');

      expect(content.outputs.value).toBe(expectedValue);
      expect(content.inputs).toEqual(
        expect.arrayContaining([
          { label: 'Red lens', value: expectedLens },
          { label: 'Distance', value: '33 cm' },
        ]),
      );
    },
  );

  it('labels a distance pattern that is reduced to fit with its true angle', async () => {
    await renderTool('worth-4-dot');
    await chooseOption('Distance');

    expect(withinReadout().getByText('1.18°')).toBeOnTheScreen();
    expect(
      screen.getByText(/Smaller than the standard 1.25°/),
    ).toBeOnTheScreen();
  });

  it('restores each pattern’s own distance', async () => {
    await renderTool('worth-4-dot', {
      preferences: { 'distanceMm:worth-4-dot': 6000 },
    });
    await chooseOption('Near');
    await chooseOption('Distance');

    expect(screen.getByText('Worth 4 Dot · 6.0 m')).toBeOnTheScreen();
  });

  it('tells the clinician which way round to wear the glasses', async () => {
    await renderWithRedLens('worth-4-dot', 'left');
    await pressControl('Guide');

    expect(
      await screen.findByText('Red lens over the left eye'),
    ).toBeOnTheScreen();
  });
});

describe('Schober test', () => {
  it.each([
    ['right', '1Δ esophoria', '1Δ base out'],
    ['left', '1Δ exophoria', '1Δ base in'],
  ])(
    'saves two steps left with the red lens over the %s eye as "%s"',
    async (redLensEye, expectedValue, expectedPrism) => {
      const services = await renderWithRedLens('schober-test', redLensEye);
      await pressControl('Move cross left');
      await pressControl('Move cross left');
      await pressControl('Record');

      const { outputs } = (await saveWithLabel(services, 'Check')).content;

      expect([outputs.value, outputs.readings[0].value]).toEqual([
        expectedValue,
        expectedPrism,
      ]);
    },
  );

  it('reads a 12 mm drag to the right at 40 cm as 3Δ exo', async () => {
    await renderTool('schober-test', { pxPerMm: 18 });
    act(() =>
      fireGestureHandler(getByGestureTestId('schober-drag'), [
        { state: State.BEGAN, translationX: 0, translationY: 0 },
        { state: State.ACTIVE, translationX: 0, translationY: 0 },
        { translationX: 72, translationY: 0 },
        { state: State.END },
      ]),
    );

    expect(screen.getByTestId('readout')).toHaveTextContent('3ΔExo0ΔVertical');
  });

  it('centres the cross when the distance changes', async () => {
    await renderTool('schober-test');
    await pressControl('Move cross up');
    await pressControl('Test settings');
    await screen.findByLabelText('Distance');
    await enterText('Distance', '1');

    expect(screen.getByTestId('readout')).toHaveTextContent(
      '0ΔHorizontal0ΔVertical',
    );
  });
});

describe('random-dot stereo', () => {
  const ANSWER_LABELS = {
    left: 'Answer left',
    up: 'Answer top',
    down: 'Answer bottom',
    right: 'Answer right',
  };

  async function answerCorrectly(trialCount) {
    for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
      await pressControl(
        ANSWER_LABELS[
          screen.UNSAFE_getByType(Stereogram.type).props.discPosition
        ],
      );
    }
  }

  it('draws one Path for each colour', async () => {
    await renderTool('random-dot-stereo');

    expect(listStimulusPaths().map(path => path.stroke)).toEqual([
      '#FF0000',
      '#00C878',
      '#FFC878',
    ]);
  });

  it('exchanges the red and green dots when the red lens changes eye', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await renderWithRedLens('random-dot-stereo', 'right');
    const [red, green] = listStimulusPaths().map(path => path.d);
    screen.unmount();
    await renderWithRedLens('random-dot-stereo', 'left');
    random.mockRestore();

    expect(
      listStimulusPaths()
        .slice(0, 2)
        .map(path => path.d),
    ).toEqual([green, red]);
  });

  it('draws a new pattern for each trial', async () => {
    await renderTool('random-dot-stereo');
    const [{ d: firstPath }] = listStimulusPaths();
    await pressControl('Not seen');

    expect(listStimulusPaths()[0].d).not.toBe(firstPath);
  });

  it('saves the threshold of a run from the demonstration', async () => {
    const services = await renderTool('random-dot-stereo');
    await answerCorrectly(1 + 3 + 3);
    await pressControl('Not seen');
    await pressControl('Not seen');

    expect(
      (await saveWithLabel(services, 'Check')).content.outputs,
    ).toMatchObject({ value: '228', unit: 'arcsec' });
  });

  it('asks before leaving an unsaved finding', async () => {
    await renderTool('random-dot-stereo');
    await answerCorrectly(4);
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('offers a distance at which enough dots fit', async () => {
    await renderTool('random-dot-stereo', {
      preferences: { 'distanceMm:random-dot-stereo': 1000 },
    });
    await pressControl('Test at 85 cm');

    expect(listStimulusPaths()).toHaveLength(3);
  });
});
