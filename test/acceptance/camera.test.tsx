import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, pressControl, renderTool, setAppState } from '../renderApp';

async function measureWithCameraDenied() {
  const services = createFakeServices();
  services.device.permission = 'denied';
  await renderTool('logmar-chart', { services });
  await pressControl('Measure distance');
  return services;
}

it('check 7, Camera denied: "Measure distance" shows manual entry and a settings prompt', async () => {
  const { cameraPermission } = await measureWithCameraDenied();
  expect(screen.getByLabelText('Distance')).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(cameraPermission.openSettings).toHaveBeenCalledTimes(1);
});

it('applies a manual distance to the chart while the camera is denied', async () => {
  await measureWithCameraDenied();
  await enterText('Distance', '2.5');
  await pressControl('Use distance');
  expect(screen.getByText(/· 2.5 m$/)).toBeOnTheScreen();
});

it('starts the camera on return from Settings once access is granted', async () => {
  const { device } = await measureWithCameraDenied();
  await setAppState('background');
  device.permission = 'granted';
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
