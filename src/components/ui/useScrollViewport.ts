import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under an input for its hint or error. */
const HINT_HEIGHT = 44;

/** The visible part, in content coordinates. */
export interface Viewport {
  offset: number;
  height: number;
}

export interface ScrollViewportOptions {
  scrollRef?: RefObject<ScrollView | null>;
  onViewportChange?: (viewport: Viewport) => void;
}

interface ScrollViewport {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: RefObject<ScrollView | null>;
  };
  contentRef: RefObject<View | null>;
}

/** Tracks what is visible, and scrolls the focused input back into view when the keyboard covers it, which iOS does not do. */
export function useScrollViewport(
  options: ScrollViewportOptions,
): ScrollViewport {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = options.scrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function updateViewport(changes: Partial<Viewport>): void {
    viewportRef.current = { ...viewportRef.current, ...changes };
    options.onViewportChange?.(viewportRef.current);
  }

  function revealFocusedInput(content: View): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_left, top, _width, height) => {
        const minOffset =
          top + height + HINT_HEIGHT - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) {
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
      onLayout({ nativeEvent }) {
        updateViewport({ height: nativeEvent.layout.height });
        if (contentRef.current) {
          revealFocusedInput(contentRef.current);
        }
      },
      onScroll: ({ nativeEvent }) =>
        updateViewport({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
