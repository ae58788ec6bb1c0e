import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  chooseOption,
  pressControl,
  renderTool,
  saveWithLabel,
  setAppState,
} from '../../../../test/renderApp';
import { FIXATION_TOOLS } from '../tools';

beforeEach(() => jest.useFakeTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

async function openSheet(buttonName) {
  await pressControl(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const readTransforms = testId =>
  screen.getAllByTestId(testId).map(view => getAnimatedStyle(view).transform);

/** Whether the views with `testId` move in the next 150 ms, once pending frames are drawn. */
function isMoving(testId) {
  advanceTime(50);
  const before = JSON.stringify(readTransforms(testId));
  advanceTime(150);
  return JSON.stringify(readTransforms(testId)) !== before;
}

/** Opens a tool inside a Profiler, and returns the mock that each React commit calls. */
async function renderProfiledTool(toolId) {
  const handleRender = jest.fn();
  const tool = FIXATION_TOOLS.find(({ id }) => id === toolId);
  const { default: ToolScreen } = await tool.loadScreen();
  const ProfiledScreen = props => (
    <Profiler id={toolId} onRender={handleRender}>
      <ToolScreen {...props} />
    </Profiler>
  );
  await renderTool(toolId, {
    tools: [{ ...tool, loadScreen: async () => ({ default: ProfiledScreen }) }],
  });
  return handleRender;
}

describe.each([
  {
    toolId: 'fixation-targets',
    testId: 'moving-part',
    start: () => chooseOption('Nine gazes'),
  },
  { toolId: 'okn-drum', testId: 'stripes', start: () => pressControl('Start') },
])('$toolId animation', ({ toolId, testId, start }) => {
  it('moves without a React render', async () => {
    const handleRender = await renderProfiledTool(toolId);
    await start();
    advanceTime(500);
    expect(handleRender).toHaveBeenCalled();
    handleRender.mockClear();
    advanceTime(2000);
    expect(isMoving(testId)).toBe(true);
    expect(handleRender).not.toHaveBeenCalled();
  });

  it('stops on Pause', async () => {
    await renderTool(toolId);
    await start();
    await pressControl('Pause');
    expect(isMoving(testId)).toBe(false);
  });

  it('stops in the background', async () => {
    await renderTool(toolId);
    await start();
    await setAppState('background');
    expect(isMoving(testId)).toBe(false);
  });
});

describe('fixation targets', () => {
  it('resumes in the foreground', async () => {
    await renderTool('fixation-targets');
    await setAppState('background');
    await setAppState('active');
    expect(isMoving('moving-part')).toBe(true);
  });

  it('keeps the target in one position until a path is chosen', async () => {
    await renderTool('fixation-targets');
    expect(isMoving('target')).toBe(false);
    await chooseOption('Side to side');
    expect(isMoving('target')).toBe(true);
  });

  it('shows the next character on a tap', async () => {
    await renderTool('fixation-targets');
    await pressControl('Chick');
    expect(screen.getByRole('button', { name: 'Octopus' })).toBeOnTheScreen();
  });

  it('remembers the character and size', async () => {
    const { device } = await renderTool('fixation-targets');
    await openSheet('Characters');
    await chooseOption('Robot');
    await openSheet('Test settings');
    await chooseOption('Small');
    expect(JSON.parse(device.preferences.get('fixationTarget'))).toMatchObject({
      characterId: 'robot',
      size: 'small',
    });
    expect(screen.getByTestId('target')).toHaveStyle({ width: 97 });
  });
});

describe('optokinetic drum', () => {
  const renderDrum = settings =>
    renderTool('okn-drum', {
      pxPerMm: 18,
      preferences: {
        oknDrum: {
          stripeWidthDeg: 2,
          speedDegPerS: 20,
          direction: 'right',
          ...settings,
        },
      },
    });

  it('opens on the warning, without stripes', async () => {
    await renderDrum();
    expect(screen.getByText('Photosensitivity warning')).toBeOnTheScreen();
    expect(screen.queryByTestId('stripes')).toBeNull();
  });

  // At 40 cm and 6 dp/mm, 20°/s is 837.8 dp/s and a 4° cycle is 167.6 dp.
  it.each([8, 16, 40])(
    'travels 67 dp in 80 ms with frames of %d ms',
    async frameIntervalMs => {
      await renderDrum();
      const requestFrame = jest
        .spyOn(global, 'requestAnimationFrame')
        .mockImplementation(callback =>
          setTimeout(() => callback(performance.now()), frameIntervalMs),
        );
      await pressControl('Start');
      const readOffsetDp = () => readTransforms('stripes')[0][0].translateX;
      advanceTime(400);
      const startOffsetDp = readOffsetDp();
      advanceTime(80);
      const travelDp = (readOffsetDp() - startOffsetDp + 167.57) % 167.57;
      await pressControl('Pause');
      advanceTime(80);
      requestFrame.mockRestore();
      expect(travelDp).toBeCloseTo(67, 0);
    },
  );

  it('stays paused on return from the background', async () => {
    await renderDrum();
    await pressControl('Start');
    await setAppState('background');
    await setAppState('active');
    expect(isMoving('stripes')).toBe(false);
  });

  it('refuses an ambiguous speed', async () => {
    await renderDrum({ stripeWidthDeg: 0.5 });
    expect(screen.getByText(/Use 10°\/s or less/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('names a distance at which wide stripes fit', async () => {
    await renderDrum({ stripeWidthDeg: 6 });
    expect(screen.getByText(/Test at 30 cm or closer/)).toBeOnTheScreen();
  });

  it('saves the response with its eye and conditions', async () => {
    const services = await renderDrum();
    await openSheet('Record');
    await chooseOption(
      'Reduced',
      within(screen.getByLabelText('Stripes to patient’s left')),
    );
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
    await chooseOption('Right eye');
    const { inputs, outputs } = (await saveWithLabel(services, 'OKN')).content;
    expect(outputs.title).toBe('Optokinetic response · Right eye');
    expect(outputs.readings[0]).toEqual({
      label: 'Stripes to patient’s left',
      value: 'Reduced',
    });
    expect(inputs.map(({ value }) => value)).toEqual([
      '2°',
      '20°/s',
      '5 Hz',
      '40 cm',
      'Calibrated',
    ]);
  });
});

describe('fluorescein light', () => {
  it('shows #0047AB at maximum brightness and keeps the screen awake', async () => {
    const { device } = await renderTool('fluorescein-light');
    expect(screen.getByTestId('stimulus')).toHaveStyle({
      backgroundColor: '#0047AB',
    });
    expect(device).toMatchObject({
      isBrightnessForced: true,
      isKeptAwake: true,
    });
  });

  it('exits on a tap and restores the brightness', async () => {
    const { device } = await renderTool('fluorescein-light');
    await pressControl('Exit the blue light');
    expect(screen.queryByTestId('stimulus')).toBeNull();
    expect(device.isBrightnessForced).toBe(false);
  });

  it('switches to pure blue and remembers it', async () => {
    const { device } = await renderTool('fluorescein-light');
    await pressControl('Pure blue');
    expect(screen.getByTestId('stimulus')).toHaveStyle({
      backgroundColor: '#0000FF',
    });
    expect(device.preferences.get('fluoresceinLight')).toBe('"pure"');
  });

  it('removes its controls after five seconds, until a long press', async () => {
    await renderTool('fluorescein-light');
    advanceTime(5000);
    expect(screen.queryByText('Pure blue')).toBeNull();
    fireEvent(screen.getByTestId('stimulus'), 'longPress');
    expect(screen.getByText('Pure blue')).toBeOnTheScreen();
  });

  it('restores the brightness while the white method sheet is open', async () => {
    const { device } = await renderTool('fluorescein-light');
    await pressControl('Method');
    expect(device.isBrightnessForced).toBe(false);
  });
});
