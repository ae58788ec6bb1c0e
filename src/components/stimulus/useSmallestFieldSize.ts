import { useCallback, useState } from 'react';

import type { Size } from '../../core/math';

/**
 * The smallest field reported at the current width, and the `onFieldSizeChange` that feeds it.
 * A target fitted to this size keeps its labelled size when hiding the controls enlarges the field.
 */
export function useSmallestFieldSize(): [
  Size | null,
  (fieldSize: Size) => void,
] {
  const [smallestSize, setSmallestSize] = useState<Size | null>(null);
  const reportSize = useCallback(
    (fieldSize: Size) =>
      setSmallestSize(current =>
        current?.width === fieldSize.width && current.height <= fieldSize.height
          ? current
          : fieldSize,
      ),
    [],
  );
  return [smallestSize, reportSize];
}
