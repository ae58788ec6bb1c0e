import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  createMotionDriver,
  reportUnavailable,
} from '../../../../test/motion/driveMotion';
import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
  setAppState,
  withinField,
} from '../../../../test/renderApp';
import { colors } from '../../../theme';
import { createPostureDrawing } from './createPostureDrawing';

async function openTool() {
  jest.useFakeTimers();
  const services = await renderTool('head-posture');
  const driver = createMotionDriver(services);
  driver.holdStill();
  return { services, device: services.device, ...driver };
}

it('measures and saves a combined posture in the patient’s sides', async () => {
  const { services, device, moveTo } = await openTool();
  await pressControl('Set zero');
  moveTo({ rollDeg: 12, pitchDeg: -8, headingDeg: 20 }, 40);
  await pressControl('Record');

  const { content } = await saveWithLabel(services, 'Case A');
  expect(content.outputs).toMatchObject({
    value: '20°',
    unit: 'face turn to the left',
    description: '12° head tilt to the right shoulder\n8° chin down',
  });
  expect(
    device.upVectorObservers.size + device.rotationRateObservers.size,
  ).toBe(0);
});

it('counts the turn from the zero, not from the opening of the tool', async () => {
  const { moveTo } = await openTool();
  moveTo({ headingDeg: 30 }, 20);
  await pressControl('Set zero');
  moveTo({ headingDeg: 20 }, 20);
  expect(screen.getByLabelText('Turn: 10° right')).toBeOnTheScreen();
});

it('reports a skipped turn as not measured', async () => {
  await openTool();
  await pressControl('Skip turn');
  await pressControl('Record');
  expect(screen.getByText(/Face turn not measured/)).toBeOnTheScreen();
});

it('loses the zero in the background', async () => {
  const { holdStill } = await openTool();
  await pressControl('Set zero');
  holdStill();
  await setAppState('background');
  await setAppState('active');
  holdStill();

  expect(screen.getByLabelText('Turn: not measured')).toBeOnTheScreen();
  expect(screen.getByText(/The zero was lost/)).toBeOnTheScreen();
});

it('measures tilt and chin angle without a gyroscope', async () => {
  const { device, moveTo } = await openTool();
  reportUnavailable(device.rotationRateObservers);
  moveTo({ rollDeg: -10 });

  expect(screen.getByText(/no gyroscope/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tilt: 10° left shoulder')).toBeOnTheScreen();
});

it('asks before an unsaved measurement is lost', async () => {
  await openTool();
  await pressControl('Skip turn');
  await pressControl('Record');
  await pressControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('takes the angles by hand when the camera is denied', async () => {
  const services = createFakeServices();
  services.device.permission = 'denied';
  await renderTool('head-posture', { services });
  await pressControl('Enter by hand');
  await chooseOption('Left shoulder');
  await enterText('Tilt angle', '10');
  await chooseOption('To the right');
  await enterText('Turn angle', '25');
  await chooseOption('Level', withinField('chinDirection'));

  expect(
    screen.getByLabelText('Head posture: 25° face turn to the right'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/10° head tilt to the left shoulder/),
  ).toBeOnTheScreen();
});

// R is drawn on the left of each panel, and y grows downwards.
it.each([1, -1])(
  'draws each angle of sign %p towards the side that the text names',
  sign => {
    const [crown, nose, profile] = createPostureDrawing({
      tiltDeg: 20 * sign,
      turnDeg: 20 * sign,
      chinDeg: 20 * sign,
    })
      .paths.filter(path => path.stroke === colors.goldDeep)
      .map(({ d }) => d.match(/-?[\d.]+/g).map(Number))
      .map(([startX, startY, endX, endY]) => ({
        x: Math.sign(endX - startX),
        y: Math.sign(endY - startY),
      }));

    expect([crown.x, nose.x, profile.y]).toEqual([-sign, sign, -sign]);
  },
);
