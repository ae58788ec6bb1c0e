import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../core/math';
import { fitViewport, type Viewport } from '../../core/photoViewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii } from '../../theme';
import type { Photo, PixelRect } from '../../types/photo';
import { StillView, type StillMarks } from './StillView';

interface StillCardProps extends StillMarks {
  /** Describes the photo to screen readers. */
  label: string;
  photo: Photo;
  /** The part of the photo to show. The card takes its shape. */
  rect: PixelRect;
  renderOverlay?: (viewport: Viewport, size: Size) => ReactNode;
}

/** A captured photo under review, with what was measured on it. */
export function StillCard({
  label,
  rect,
  renderOverlay,
  ...stillProps
}: StillCardProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const viewport = size && fitViewport(rect, size);
  return (
    <View
      testID="still-card"
      onLayout={handleLayout}
      style={[styles.card, { aspectRatio: rect.width / rect.height }]}
    >
      {size && viewport && (
        <>
          <View
            accessible
            role="img"
            aria-label={label}
            style={StyleSheet.absoluteFill}
          >
            <StillView {...stillProps} viewport={viewport} size={size} />
          </View>
          {renderOverlay?.(viewport, size)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
