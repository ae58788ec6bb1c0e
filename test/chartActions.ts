import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  chooseOption,
  flushPromises,
  layOutView,
  PHONE_FIELD,
  pressControl,
} from './renderApp';

/** The names in the first row of the answer key, in reading order. */
export function getAnswerKeyNames() {
  const [row] = within(screen.getByTestId('answer-key')).getAllByLabelText(
    /^Answers for/,
  );
  return row.props['aria-label'].split(': ')[1].split(', ');
}

export async function startTest({
  buttonName = 'Score',
  eye = 'Right eye',
  correction = 'Worn',
  fieldSize = PHONE_FIELD,
} = {}) {
  await pressControl(buttonName);
  await chooseOption(eye);
  await chooseOption(correction);
  await pressControl('Start');
  layOutView('stimulus', fieldSize);
  await flushPromises();
}

/** Submits the page on screen with its first `errorCount` targets marked wrong. */
export async function markPage(errorCount = 0) {
  for (let index = 0; index < errorCount; index++) {
    fireEvent.press(screen.getAllByRole('checkbox')[index]);
  }
  await pressControl('Next');
}

/** Opens a sheet, which appears on the next animation frame. Needs fake timers. */
export async function openSheet(buttonName = 'Test settings') {
  await pressControl(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export function getResultLabel() {
  return screen.getByTestId('result-card').props['aria-label'];
}
