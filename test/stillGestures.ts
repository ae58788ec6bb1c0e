import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { flushPromises, layOutView } from './renderApp';

/** Where the still's transform draws a photo pixel, in the editor's view. */
export function locateOnStill({ x, y }) {
  const { width, height, transform } = StyleSheet.flatten(
    screen.getByTestId('still').props.style,
  );
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    x: translateX + width / 2 + (x - width / 2) * scale,
    y: translateY + height / 2 + (y - height / 2) * scale,
  };
}

export function layOutStill() {
  layOutView('still-view', { width: 390, height: 480 });
}

/** Taps the marking screen where it shows `photoPoint`. */
export async function tapStill(photoPoint) {
  layOutStill();
  await flushPromises();
  const position = locateOnStill(photoPoint);
  act(() =>
    fireGestureHandler(
      getByGestureTestId('still-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({
        state,
        ...position,
      })),
    ),
  );
  await flushPromises();
}
