import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  createMotionDriver,
  reportUnavailable,
} from '../../../../test/motion/driveMotion';
import {
  chooseOption,
  enterText,
  flushPromises,
  layOutView,
  pressControl,
  renderTool,
  saveWithLabel,
  setAppState,
} from '../../../../test/renderApp';
import { TORIC_TOOLS } from '../tools';
import ToricAlignmentScreen from './ToricAlignmentScreen';

const RIGHT_EYE_PARAMS = { eye: 'right', targetAxisDeg: '90' };
const onCommit = jest.fn();

function ProfiledScreen(props) {
  return (
    <Profiler id="toric" onRender={onCommit}>
      <ToricAlignmentScreen {...props} />
    </Profiler>
  );
}

function ParamsScreen({ params }) {
  return <Text>{JSON.stringify(params)}</Text>;
}

const TOOLS = [
  { ...TORIC_TOOLS[0], loadScreen: async () => ({ default: ProfiledScreen }) },
  {
    ...TORIC_TOOLS[0],
    id: 'toric-rotation',
    loadScreen: async () => ({ default: ParamsScreen }),
  },
];

async function openTool(params = {}, services = createFakeServices()) {
  jest.useFakeTimers();
  await renderTool('toric-alignment', { services, params, tools: TOOLS });
  return { services, device: services.device, ...createMotionDriver(services) };
}

async function openAlignment(params = RIGHT_EYE_PARAMS, services = undefined) {
  const context = await openTool(params, services);
  layOutView('camera-view', { width: 400, height: 400 });
  context.moveTo({ rollDeg: 5 });
  await pressControl('Head is level');
  return context;
}

/** Makes the next capture wait until the returned function is called. */
function deferCapture({ camera }) {
  const { capture } = camera;
  let resolveCapture;
  camera.capture = () => new Promise(resolve => (resolveCapture = resolve));
  return () => resolveCapture(capture());
}

function expectReadings(...labels) {
  labels.forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
}

function getOverlayRotationDeg() {
  act(() => jest.advanceTimersByTime(17));
  const layer = screen.getByTestId('level-layer', {
    includeHiddenElements: true,
  });
  return parseFloat(layer.props.jestAnimatedStyle.value.transform[0].rotate);
}

describe('the live view', () => {
  it('turns the protractor clockwise when the device rolls anticlockwise', async () => {
    await openAlignment();
    expect(getOverlayRotationDeg()).toBeCloseTo(5);
  });

  it('moves the overlay without a render while the rounded roll is unchanged', async () => {
    const { moveTo } = await openAlignment();
    onCommit.mockClear();

    moveTo({ rollDeg: 5.4 }, 50);

    expect(getOverlayRotationDeg()).toBeCloseTo(5.4);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('renders once for each change of the rounded roll, and never the camera', async () => {
    const services = createFakeServices();
    services.camera.View = jest.fn(services.camera.View);
    const { moveTo } = await openAlignment(RIGHT_EYE_PARAMS, services);
    onCommit.mockClear();
    services.camera.View.mockClear();

    moveTo({ rollDeg: 8 }, 100);

    expect(onCommit).toHaveBeenCalledTimes(3);
    expect(services.camera.View).not.toHaveBeenCalled();
  });

  it.each([31, -31])('hides the readout at a pitch of %p°', async pitchDeg => {
    const { moveTo } = await openAlignment();
    moveTo({ pitchDeg });

    expect(screen.getByText('Hold the device upright')).toBeOnTheScreen();
    expectReadings('Axis: none', 'Roll: none', 'Difference: none');
    expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  });

  it('hides the readout and the protractor when samples stop', async () => {
    await openAlignment();
    act(() => jest.advanceTimersByTime(500));

    expectReadings('Axis: none');
    expect(
      screen.queryByTestId('level-layer', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('stops the sensor in the background and shows no old sample on return', async () => {
    const { device } = await openAlignment();
    await setAppState('background');
    expect(device.upVectorObservers.size).toBe(0);

    await setAppState('active');
    expect(screen.getByText('Waiting for the motion sensor')).toBeOnTheScreen();
    expect(device.upVectorObservers.size).toBe(1);
  });

  it('zooms the camera', async () => {
    const services = createFakeServices();
    services.camera.View = jest.fn(services.camera.View);
    await openAlignment(RIGHT_EYE_PARAMS, services);
    await pressControl('Zoom: 1×');
    expect(services.camera.View.mock.lastCall[0].zoomFactor).toBe(2);
  });

  it('reaches a target of 180 with a level device after snapping', async () => {
    const { moveTo } = await openAlignment({ eye: 'left', targetAxisDeg: '0' });
    await pressControl('Snap the line to the target');
    expectReadings('Target: 180°', 'Axis: 5°', 'Difference: 5°');

    moveTo({ rollDeg: 0 });
    expect(screen.getByText('On target')).toBeOnTheScreen();
  });
});

describe('the eye and the stage', () => {
  it('preselects no eye and saves nothing without one', async () => {
    await openAlignment({ targetAxisDeg: '90' });
    expect(screen.getByRole('radio', { name: 'Right' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  });

  it('drops the target and the frozen frame when the eye changes', async () => {
    const { device } = await openAlignment();
    await pressControl('Freeze');
    await chooseOption('Left');

    expectReadings('Target: none');
    expect(device.temporaryUris.size).toBe(0);
  });

  it('never guides the line to the target after surgery', async () => {
    await openAlignment({ eye: 'right', targetAxisDeg: '30' });
    await pressControl('Snap the line to the target');
    await chooseOption('Post-op');

    expect(
      screen.getByText(/Lens at 95°, 65° anticlockwise of target/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Rotate the device/)).toBeNull();
    expect(screen.queryByLabelText('Snap the line to the target')).toBeNull();
  });

  it('opens the rotation calculator with the eye and the lens axis', async () => {
    const { device } = await openAlignment({
      ...RIGHT_EYE_PARAMS,
      stage: 'postop',
    });
    await pressControl('Open rotation calculator');

    expect(
      screen.getByText('{"eye":"right","iolAxisDeg":"95"}'),
    ).toBeOnTheScreen();
    expect(device.upVectorObservers.size).toBe(0);
  });
});

describe('a frozen frame', () => {
  it('keeps its roll when the device moves', async () => {
    const { moveTo } = await openAlignment();
    await pressControl('Freeze');
    moveTo({ rollDeg: 40, pitchDeg: 70 });

    expectReadings('Roll: +5°', 'Axis: 95°');
    expect(getOverlayRotationDeg()).toBeCloseTo(5);
  });

  it('reads the dragged line', async () => {
    await openAlignment();
    await pressControl('Freeze');
    act(() =>
      fireGestureHandler(getByGestureTestId('reading-line-drag'), [
        { x: 200, y: 100 },
        { x: 200, y: 100 },
        { x: 100, y: 100 },
      ]),
    );
    await pressControl('Turn the line 1° clockwise');

    expectReadings('Axis: 139°');
  });

  it('is refused and deleted if the device moves during the exposure', async () => {
    const { services, device, moveTo } = await openAlignment();
    const finishCapture = deferCapture(services);
    await pressControl('Freeze');
    moveTo({ rollDeg: 10 });
    finishCapture();
    await flushPromises();

    expect(screen.getByText(/The device moved/)).toBeOnTheScreen();
    expect(device.temporaryUris.size).toBe(0);
  });

  it('is discarded if the eye changes during the capture', async () => {
    const { services, device } = await openAlignment();
    const finishCapture = deferCapture(services);
    await pressControl('Freeze');
    await chooseOption('Left');
    finishCapture();
    await flushPromises();

    expect(screen.queryByTestId('frozen-frame')).toBeNull();
    expect(device.temporaryUris.size).toBe(0);
  });

  it('reports a failed capture and keeps the live reading', async () => {
    const { services } = await openAlignment();
    services.camera.capture = () => Promise.reject(new Error('capture failed'));
    await pressControl('Freeze');

    expect(screen.getByText(/Could not take the picture/)).toBeOnTheScreen();
    expectReadings('Axis: 95°');
  });

  it('asks before it is lost', async () => {
    await openAlignment();
    await pressControl('Freeze');
    await pressControl('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('saved readings', () => {
  it('stores the reading of the moment when save was pressed', async () => {
    const { services, moveTo } = await openAlignment();
    await pressControl('Save reading');
    moveTo({ rollDeg: 30 });
    await pressControl('Save');

    expect(await services.repository.listToricReadings()).toMatchObject([
      {
        stage: 'preop',
        eye: 'right',
        targetAxisDeg: 90,
        measuredAxisDeg: 95,
        measuredRollDeg: 5,
      },
    ]);
  });

  it('records that the head-level check was skipped', async () => {
    const { services, moveTo } = await openTool(RIGHT_EYE_PARAMS);
    moveTo({ rollDeg: 0 });
    await pressControl('Skip');
    const { content } = await saveWithLabel(services, 'Case A', 'Save reading');
    expect(content.outputs.warnings).toEqual([
      expect.stringMatching(/not checked for level/),
    ]);
  });

  it('offers a pre-op target only for its own eye', async () => {
    const { services } = await openAlignment({
      eye: 'right',
      targetAxisDeg: '72',
    });
    await saveWithLabel(services, 'Case A', 'Save reading');
    await chooseOption('Post-op');
    await chooseOption('Left');
    await pressControl('Set target axis');
    expect(screen.queryByText('Case A')).toBeNull();
    expect(
      screen.getByText('Readings of the right eye are not listed.'),
    ).toBeOnTheScreen();

    await pressControl('Cancel');
    await chooseOption('Right');
    await pressControl('Set target axis');
    await pressControl('Case A');
    expectReadings('Target: 72°');
  });
});

describe('faults', () => {
  it('says that the sensor is missing', async () => {
    const { device } = await openTool();
    reportUnavailable(device.upVectorObservers);
    expect(screen.getByText(/no motion sensor/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Enter by hand' }),
    ).toBeOnTheScreen();
  });

  it('offers settings and manual entry when the camera is denied', async () => {
    const services = createFakeServices();
    services.device.permission = 'denied';
    await openTool(RIGHT_EYE_PARAMS, services);
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
    expect(services.device.upVectorObservers.size).toBe(0);

    await pressControl('Enter by hand');
    await enterText('Measured axis', '84');
    const { content } = await saveWithLabel(services, 'Slit lamp');
    expect(content.outputs.description).toBe(
      'Line at 84°, 6° clockwise of target',
    );
  });
});
