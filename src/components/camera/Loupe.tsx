import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../core/math';
import { convertToViewPoint, type Viewport } from '../../core/photoViewport';
import { colors, radii, spacing } from '../../theme';
import type { Photo, PixelPoint } from '../../types/photo';
import { Crosshair } from './Crosshair';
import { StillView } from './StillView';

const MAGNIFICATION = 2.5;
const MAX_DIAMETER = 160;

interface LoupeProps {
  photo: Photo;
  point: PixelPoint;
  viewport: Viewport;
  viewSize: Size;
}

/** Magnifies `point`, which the finger hides. It takes the top corner away from the point. */
export function Loupe({
  photo,
  point,
  viewport,
  viewSize,
}: LoupeProps): ReactElement {
  const diameter = Math.round(
    Math.min(MAX_DIAMETER, 0.3 * viewSize.width, 0.4 * viewSize.height),
  );
  const isPointOnLeft =
    convertToViewPoint(point, viewport, viewSize).x < 0.4 * viewSize.width;
  return (
    <View
      testID="loupe"
      style={[styles.loupe, isPointOnLeft ? styles.right : styles.left]}
    >
      <StillView
        photo={photo}
        viewport={{ center: point, dpPerPx: MAGNIFICATION * viewport.dpPerPx }}
        size={{ width: diameter, height: diameter }}
      />
      <Crosshair center={{ x: diameter / 2, y: diameter / 2 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    top: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
