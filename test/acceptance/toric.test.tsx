import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { loadNativeMotion } from '../motion/mockNativeSensors';
import { enterText, pressControl, renderTool } from '../renderApp';

const { nativeMotion, emitRawSample, display } = loadNativeMotion();

afterEach(() => {
  jest.restoreAllMocks();
});

// Raw gravity in each platform's units and signs, in the device's natural axes.
// sin 5° = 0.087 and cos 5° = 0.996; Android multiplies them by 9.81 and points up.
it.each([
  ['ios', 'clockwise', 0, [0.087, -0.996, 0], '85°', 'anticlockwise'],
  ['ios', 'anticlockwise', 0, [-0.087, -0.996, 0], '95°', 'clockwise'],
  ['ios', 'anticlockwise', 90, [-0.996, 0.087, 0], '95°', 'clockwise'],
  ['android', 'clockwise', 0, [-0.855, 9.769, 0], '85°', 'anticlockwise'],
  ['android', 'anticlockwise', 0, [0.855, 9.769, 0], '95°', 'clockwise'],
  ['android', 'clockwise', 270, [-9.769, -0.855, 0], '85°', 'anticlockwise'],
])(
  'check 10, Toric alignment: on %s, 5° %s at display rotation %p° differs from a target of 90 by 5°',
  async (
    platform,
    _,
    rotationDeg,
    [x, y, z],
    expectedAxis,
    expectedCorrection,
  ) => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', platform);
    display.rotationDeg = rotationDeg;
    await renderTool('toric-alignment', {
      services: { ...createFakeServices(), motion: nativeMotion },
    });
    await act(() => jest.advanceTimersByTimeAsync(1));

    act(() => emitRawSample('gravity', { x, y, z }));
    await pressControl('Head is level');
    await pressControl('Set target axis');
    await enterText('Target axis', '90');
    await pressControl('Set target');

    expect(screen.getByLabelText('Difference: 5°')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Axis: ${expectedAxis}`)).toBeOnTheScreen();
    expect(
      screen.getByText(
        new RegExp(`Rotate the device 5° ${expectedCorrection}`),
      ),
    ).toBeOnTheScreen();
  },
);
