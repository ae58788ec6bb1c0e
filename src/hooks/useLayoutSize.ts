import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../core/math';

/** A view's size in whole dp, which react-native-svg needs, or null before its first layout. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      const width = Math.floor(layout.width);
      const height = Math.floor(layout.height);
      // A screen under another one can report an empty layout.
      if (width > 0 && height > 0) {
        setSize(current =>
          current?.width === width && current.height === height
            ? current
            : { width, height },
        );
      }
    },
    [],
  );
  return [size, handleLayout];
}
