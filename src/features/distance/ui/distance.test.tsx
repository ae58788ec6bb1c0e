import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createPinholeScene } from '../../../../test/fakes/createPinholeScene';
import { tapStill } from '../../../../test/stillGestures';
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

const SEPARATION_LABEL = 'Interpupillary distance';

function createServices(device = {}, sceneOptions = { depthMm: 2000 }) {
  const services = createFakeServices();
  Object.assign(
    services.device,
    { faces: [createPinholeScene(sceneOptions).face] },
    device,
  );
  return services;
}

async function photographFromChart(services = createServices()) {
  await renderTool('tumbling-e', { services });
  await pressControl('Measure distance');
  await pressControl('Take photo');
  return services;
}

async function photographInMeter(services = createServices(), options = {}) {
  await renderTool('distance-meter', { services, ...options });
  await pressControl('Take photo');
  return services;
}

async function advanceClock(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
  await flushPromises();
}

const expectDistance = text =>
  expect(screen.getByLabelText(`Testing distance: ${text}`)).toBeOnTheScreen();
const expectNoDistance = () =>
  expect(screen.queryByTestId('result-card')).toBeNull();

describe('from a chart', () => {
  it('applies the measured distance to the chart', async () => {
    const { device } = await photographFromChart();
    await enterText(SEPARATION_LABEL, '63');
    await pressControl('Use 2.0 m');
    expect(
      screen.getByRole('button', { name: 'Tumbling E · 2.0 m' }),
    ).toBeOnTheScreen();
    expect(device.preferences.get('distanceMm:tumbling-e')).toBe('2000');
    expect(device.temporaryUris.size).toBe(0);
  });

  it('keeps the distance and offers to measure again 60 s after the photo', async () => {
    jest.useFakeTimers();
    await photographFromChart();
    await advanceClock(20_000);
    await enterText(SEPARATION_LABEL, '63');
    await pressControl('Use 2.0 m');
    await advanceClock(39_000);
    expect(screen.queryByText('Measure again')).toBeNull();
    await advanceClock(1000);
    expect(screen.getByText(/2.0 m$/)).toBeOnTheScreen();
    await pressControl('Measure again');
    expect(
      screen.getByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  it('does not apply a distance outside the range of the tool', async () => {
    await photographFromChart(createServices({}, { depthMm: 250 }));
    await enterText(SEPARATION_LABEL, '63');
    expect(
      screen.getByText(/This test needs 30 cm to 6.0 m/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use distance' })).toBeDisabled();
  });

  it('clears an expired measurement when a distance is typed', async () => {
    jest.useFakeTimers();
    const { device } = await photographFromChart();
    await enterText(SEPARATION_LABEL, '63');
    await pressControl('Use 2.0 m');
    await advanceClock(60_000);
    device.hasCamera = false;
    await pressControl('Measure again');
    await enterText('Distance', '4');
    await pressControl('Use distance');
    expect(screen.getByText('Tumbling E · 4.0 m')).toBeOnTheScreen();
    expect(screen.queryByText('Measure again')).toBeNull();
  });
});

describe('eye separation', () => {
  it('gives no distance until an interpupillary distance is entered or chosen', async () => {
    await photographInMeter();
    expectNoDistance();
    await chooseOption('Adult average, 63 mm');
    expectDistance('2.0 m');
    expect(screen.getByText(/For a child/)).toBeOnTheScreen();
  });

  it('does not carry the interpupillary distance over to the next photo', async () => {
    await photographInMeter();
    await enterText(SEPARATION_LABEL, '50');
    await pressControl('Retake');
    await pressControl('Take photo');
    expect(screen.getByLabelText(SEPARATION_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['No face found', { faces: [] }, {}],
    ['The head is turned', {}, { yawDeg: 20 }],
    ['Too far to measure', {}, { depthMm: 5000 }],
  ])('shows "%s" and no number', async (message, device, sceneOptions) => {
    await photographInMeter(createServices(device, sceneOptions));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByLabelText(SEPARATION_LABEL)).toBeNull();
    expectNoDistance();
  });

  it('measures the face that the user taps', async () => {
    const parent = createPinholeScene({
      depthMm: 1500,
      offsetMm: { x: 200, y: -200 },
    });
    const child = createPinholeScene({ depthMm: 1200, separationMm: 50 });
    await photographInMeter(
      createServices({ faces: [parent.face, child.face] }),
    );
    expect(screen.getByText('Tap the patient')).toBeOnTheScreen();
    layOutView('still-card', { width: 358, height: 180 });
    await chooseOption('Face 1 from the left');
    await enterText(SEPARATION_LABEL, '50');
    expectDistance('1.2 m');
  });

  it('withdraws the distance 60 s after the photo', async () => {
    jest.useFakeTimers();
    await photographInMeter();
    await enterText(SEPARATION_LABEL, '63');
    await advanceClock(60_000);
    expectNoDistance();
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });

  it('saves the distance and its uncertainty, without the photo', async () => {
    const services = await photographInMeter();
    await enterText(SEPARATION_LABEL, '63');
    const { content, imageUris } = await saveWithLabel(services, 'Lane 2');
    expect(content.outputs).toMatchObject({
      value: '2.0',
      unit: 'm',
      description: expect.stringMatching(/^± 8 cm/),
    });
    expect(imageUris).toEqual([]);
  });
});

describe('iris width', () => {
  const scene = createPinholeScene({ depthMm: 500 });

  async function markIris(startMm, endMm) {
    await chooseOption('Iris width');
    await pressControl('Mark the iris');
    await tapStill(scene.project(startMm, 0));
    await pressControl('Next');
    await tapStill(scene.project(endMm, 0));
  }

  it('measures from marked points when no face is found, with an editable width', async () => {
    await photographInMeter(createServices({ faces: [] }));
    await markIris(-5.85, 5.85);
    await pressControl('Done');
    expectDistance('50 cm');
    await enterText('Iris width', '10.5');
    expectDistance('45 cm');
  });

  it('rejects points on different eyes', async () => {
    await photographInMeter(createServices({ faces: [scene.face] }));
    await markIris(-37, 37);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('unknown focal length', () => {
  it('stores one calibration for each camera', async () => {
    const services = await photographInMeter(
      createServices({ focalLengthRatio: null }, { depthMm: 500 }),
    );
    expect(screen.queryByText('Adult average, 63 mm')).toBeNull();
    await enterText('Measured distance', '50');
    await enterText(SEPARATION_LABEL, '63');
    await pressControl('Save calibration');
    expect(
      Number(services.device.preferences.get('focalLengthRatio:front')),
    ).toBeCloseTo(0.75, 6);

    services.device.faces = [createPinholeScene({ depthMm: 1500 }).face];
    await pressControl('Take photo');
    await enterText(SEPARATION_LABEL, '63');
    expectDistance('1.5 m');

    await pressControl('Retake');
    await pressControl('Use the back camera');
    await pressControl('Take photo');
    expect(
      screen.getByText('One-time step for the back camera'),
    ).toBeOnTheScreen();
  });

  it('can be calibrated again', async () => {
    await photographInMeter(createServices({ focalLengthRatio: null }), {
      preferences: { 'focalLengthRatio:front': 0.7 },
    });
    await pressControl('Calibrate this camera again');
    await pressControl('Take photo');
    expect(screen.getByLabelText('Measured distance')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('offers the other camera when one is absent', async () => {
    const { device } = await renderTool('distance-meter', {
      services: createServices({ hasCamera: false }),
    });
    device.hasCamera = true;
    await pressControl('Use the back camera');
    expect(screen.getByTestId('camera-back')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { device } = await renderTool('distance-meter');
    expect(device.isCameraActive).toBe(true);
    await setAppState('background');
    expect(device.isCameraActive).toBe(false);
  });

  it('saves a typed distance when there is no camera', async () => {
    const services = await renderTool('distance-meter', {
      services: createServices({ hasCamera: false }),
    });
    await enterText('Distance', '0,4');
    const { content } = await saveWithLabel(services, 'Near');
    expect(content.outputs).toMatchObject({ value: '40', unit: 'cm' });
  });

  it('deletes a photo that resolves after the screen has closed', async () => {
    const services = createServices();
    const { capture } = services.camera;
    let finishCapture;
    services.camera.capture = () =>
      new Promise(resolve => (finishCapture = () => resolve(capture())));
    await photographFromChart(services);
    await pressControl('Back');
    finishCapture();
    await flushPromises();
    expect(services.device.temporaryUris.size).toBe(0);
  });
});
