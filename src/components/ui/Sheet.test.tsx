import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressControl, renderTool } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('takes the Android back button before the screen does', async () => {
  const listeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.push(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
  await renderTool('prescription-converter');
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('Method and source');
  const dismiss = jest
    .spyOn(
      screen.UNSAFE_getByType(BottomSheetModal.type).props.ref.current,
      'dismiss',
    )
    .mockImplementation(() => {});

  // Android asks the newest listener first, and stops at the first that returns true.
  act(() => {
    listeners.findLast(listener => listener());
  });

  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(
    screen.getByTestId('tool-prescription-converter', {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
});
