import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** How much of the result must show for its headline to be read. */
const HEADLINE_HEIGHT = 96;

interface ResultVisibility {
  isBelowViewport: boolean;
  scrollToResult: () => void;
  scrollRef: RefObject<ScrollView | null>;
  /** For the result's pane, a direct child of the scroll content. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  handleViewportChange: (viewportBottom: number) => void;
}

/** Renders only when the result enters or leaves the viewport, and not on each scroll event. */
export function useResultVisibility(): ResultVisibility {
  const scrollRef = useRef<ScrollView>(null);
  const positionsRef = useRef({ resultTop: 0, viewportBottom: Infinity });
  const [isBelowViewport, setIsBelowViewport] = useState(false);

  function updatePositions(
    changes: Partial<typeof positionsRef.current>,
  ): void {
    const { resultTop, viewportBottom } = Object.assign(
      positionsRef.current,
      changes,
    );
    setIsBelowViewport(resultTop + HEADLINE_HEIGHT > viewportBottom);
  }

  return {
    isBelowViewport,
    scrollRef,
    scrollToResult: () =>
      scrollRef.current?.scrollTo({ y: positionsRef.current.resultTop - 8 }),
    handleResultLayout: ({ nativeEvent }) =>
      updatePositions({ resultTop: nativeEvent.layout.y }),
    handleViewportChange: viewportBottom => updatePositions({ viewportBottom }),
  };
}
