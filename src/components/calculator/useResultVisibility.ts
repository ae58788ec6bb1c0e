import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '../../theme';
import type { Viewport } from '../ui/useScrollViewport';

/** How much of the result must show for its headline to be read. */
const HEADLINE_HEIGHT = 96;

interface ResultVisibility {
  position: 'above' | 'visible' | 'below';
  scrollToResult: () => void;
  scrollRef: RefObject<ScrollView | null>;
  /** For the result's pane, a direct child of the scroll content. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  handleViewportChange: (viewport: Viewport) => void;
}

/** Renders only when the result enters or leaves the viewport, and not on each scroll event. */
export function useResultVisibility(): ResultVisibility {
  const scrollRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ resultTop: 0, offset: 0, height: Infinity });
  const [position, setPosition] =
    useState<ResultVisibility['position']>('visible');

  function updateLayout(changes: Partial<typeof layoutRef.current>): void {
    const { resultTop, offset, height } = Object.assign(
      layoutRef.current,
      changes,
    );
    const headlineBottom = resultTop + HEADLINE_HEIGHT;
    if (headlineBottom < offset) {
      setPosition('above');
    } else {
      setPosition(headlineBottom > offset + height ? 'below' : 'visible');
    }
  }

  return {
    position,
    scrollRef,
    scrollToResult: () =>
      scrollRef.current?.scrollTo({
        y: layoutRef.current.resultTop - spacing.sm,
      }),
    handleResultLayout: ({ nativeEvent }) =>
      updateLayout({ resultTop: nativeEvent.layout.y }),
    handleViewportChange: updateLayout,
  };
}
