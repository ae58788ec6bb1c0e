import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { TOOLS } from '../src/features/registry';
import { getRootNavigation } from './getRootNavigation';
import { flushPromises, layOutView, PHONE_FIELD, renderApp } from './renderApp';

const OPEN_COUNT = 20;

/** Longer than any transition or toast, and shorter than a leaked interval would need to end. */
const SETTLE_TIME_MS = 5000;

function listHeldResources(device) {
  return {
    timerCount: jest.getTimerCount(),
    appStateListenerCount: AppState.countListeners(),
    motionSubscriptionCount:
      device.upVectorObservers.size + device.rotationRateObservers.size,
    isCameraActive: device.isCameraActive,
    isBrightnessForced: device.isBrightnessForced,
    isKeptAwake: device.isKeptAwake,
  };
}

async function settleTimers() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

it.each(TOOLS.map(tool => tool.id))(
  `%s holds nothing after it is opened and closed ${OPEN_COUNT} times`,
  async toolId => {
    jest.useFakeTimers();
    const { device } = await renderApp({ tab: 'Settings' });
    const navigation = getRootNavigation();
    await settleTimers();
    const expectedResources = listHeldResources(device);

    for (let openIndex = 0; openIndex < OPEN_COUNT; openIndex++) {
      act(() => navigation.navigate('Tool', { toolId }));
      await flushPromises();
      screen.getByTestId(`tool-${toolId}`);
      if (screen.queryByTestId('stimulus')) {
        layOutView('stimulus', PHONE_FIELD);
      }
      act(() => navigation.dispatch(StackActions.pop()));
    }
    await settleTimers();

    expect(listHeldResources(device)).toEqual(expectedResources);
  },
);
