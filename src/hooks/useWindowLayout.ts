import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '../theme';

const NARROW_WINDOW_MAX_WIDTH = 370;
const SHORT_WINDOW_MAX_HEIGHT = 480;
const LARGE_TEXT_MIN_SCALE = 1.4;

export interface WindowLayout {
  width: number;
  height: number;
  /** The system text size, up to the 2 that Typography allows. */
  fontScale: number;
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  /** A small phone in portrait. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Side-by-side text needs a column of its own. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale: Math.min(fontScale, 2),
    isWide: width >= TABLET_MIN_WIDTH,
    isNarrow: width < NARROW_WINDOW_MAX_WIDTH,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
