import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under an input for its hint or error. */
const HINT_HEIGHT = 44;

interface RevealFocusedInput {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: RefObject<ScrollView | null>;
  };
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused input back into view when the keyboard shortens its scroll view, which iOS does not do. */
export function useRevealFocusedInput(): RevealFocusedInput {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealInput(viewportHeight: number): void {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + HINT_HEIGHT - viewportHeight;
        if (minOffset > scrollOffsetRef.current) {
          scrollRef.current?.scrollTo({ y: Math.min(minOffset, top) });
        }
      },
      // The focused input belongs to another view.
      () => {},
    );
  }

  return {
    contentRef,
    scrollProps: {
      ref: scrollRef,
      onLayout: event => revealInput(event.nativeEvent.layout.height),
      onScroll(event) {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
