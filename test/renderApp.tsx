import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import { seedSetup } from '../dev/sampleData';
import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';

export const PHONE_FIELD = { width: 390, height: 560 };
export const TABLET_FIELD = { width: 820, height: 960 };

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushPromises() {
  await act(async () => {
    await new Promise(jest.requireActual('timers').setImmediate);
  });
}

/** The tab navigator updates its state after a 16 ms animation and a further 32 ms delay. */
export async function waitForTabTransition() {
  await act(async () => {
    for (const delayMs of [20, 35]) {
      await new Promise(resolve =>
        jest.requireActual('timers').setTimeout(resolve, delayMs),
      );
    }
  });
}

/** Starts the app on whatever `services` has stored, as a launch does. */
export async function launchApp(
  services = createFakeServices(),
  { routes = undefined, tools = undefined } = {},
) {
  render(
    <App
      services={services}
      tools={tools}
      initialNavigationState={routes && { routes }}
    />,
  );
  await flushPromises();
  await waitForTabTransition();
  return services;
}

/** Starts the app with set-up complete. The options of `seedSetup` apply. */
export async function renderApp({
  services = createFakeServices(),
  tab = 'Home',
  route = undefined,
  tools = undefined,
  ...setupOptions
} = {}) {
  await seedSetup(services, setupOptions);
  const tabs = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  return launchApp(services, { tools, routes: route ? [tabs, route] : [tabs] });
}

/** Jest has no layout engine, so a test reports the size that a view would get. */
export function layOutView(testId, size) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
}

/**
 * Opens a tool and lays out its stimulus field, if it shows one.
 * `preferences` maps keys to stored values, such as `{ 'distanceMm:tumbling-e': 6000 }`.
 */
export async function renderTool(
  toolId,
  {
    services = createFakeServices(),
    params = undefined,
    preferences = {},
    fieldSize = PHONE_FIELD,
    ...options
  } = {},
) {
  for (const [key, value] of Object.entries(preferences)) {
    await services.preferences.write(key, JSON.stringify(value));
  }
  await renderApp({
    ...options,
    services,
    route: { name: 'Tool', params: { toolId, params } },
  });
  await flushPromises();
  screen.getByTestId(`tool-${toolId}`);
  if (screen.queryByTestId('stimulus')) {
    layOutView('stimulus', fieldSize);
  }
  return services;
}

/** Presses the control with this accessible name. Pass `container` where the name occurs twice. */
export async function pressControl(name, role = 'button', container = screen) {
  fireEvent.press(container.getByRole(role, { name }));
  await flushPromises();
}

export async function openTab(name) {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}

export async function chooseOption(name, container = screen) {
  await pressControl(name, 'radio', container);
}

export async function enterText(label, text, container = screen) {
  fireEvent.changeText(container.getByLabelText(label), text);
  await flushPromises();
}

/** Queries inside one calculator field, by its name in the definition. */
export function withinField(fieldName) {
  return within(screen.getByTestId(`field-${fieldName}`));
}

/** Picks a value in a SelectField, through the iOS picker. */
export async function pickOption(label, value) {
  await pressControl(label, 'combobox');
  const picker = screen.getByTestId('ios_picker');
  const index = picker.props.items.findIndex(item => item.value === value);
  fireEvent(picker, 'valueChange', value, index);
  fireEvent.press(screen.getByTestId('done_button'));
  await flushPromises();
}

/** Saves the result on screen, and returns the newest stored result. */
export async function saveWithLabel(
  services,
  label,
  buttonName = 'Save result',
) {
  await pressControl(buttonName);
  await enterText('Label', label);
  await pressControl('Save');
  const [newestItem] = await services.repository.listResults({ limit: 1 });
  return newestItem && services.repository.getResult(newestItem.id);
}

/** `status` is 'active', 'inactive' or 'background'. */
export async function setAppState(status) {
  act(() => AppState.emitChange(status));
  await flushPromises();
}
