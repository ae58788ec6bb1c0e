import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../theme';
import type { Polyline } from '../core/drawing/geometry';
import { MARKER_COLOR } from '../core/drawing/palette';
import { formatPolyline, mergePaths } from '../core/drawing/paths';
import { framePicture, type Picture } from '../core/picture';
import { formatViewBox, type Viewport } from '../core/viewport';
import { LabelLayer } from './LabelLayer';
import { ShapeRenderer } from './ShapeRenderer';

const MARKER_WIDTH = 3.5;

interface ArtworkProps {
  picture: Picture;
  showsLabels: boolean;
  viewport: Viewport;
  sizeDp: number;
}

function ArtworkSvg({
  picture,
  showsLabels,
  viewport,
  sizeDp,
}: ArtworkProps): ReactElement {
  const shapes = useMemo(() => framePicture(picture), [picture]);
  return (
    <Svg width={sizeDp} height={sizeDp} viewBox={formatViewBox(viewport)}>
      <ShapeRenderer shapes={shapes} />
      {showsLabels && <LabelLayer labels={picture.labels} />}
    </Svg>
  );
}

const Artwork = memo(ArtworkSvg);

/**
 * The part of a picture inside `viewport`, drawn at the stage's full resolution and scaled
 * down to its position in the stage. The zoom scales it back up, so each pixel is drawn 1:1.
 */
export function PictureLayer({
  strokes,
  ...artworkProps
}: ArtworkProps & { strokes: readonly Polyline[] }): ReactElement {
  const { viewport, sizeDp } = artworkProps;
  const calculateTranslation = (offset: number): number =>
    sizeDp * (offset + (1 / viewport.scale - 1) / 2);
  const transform = [
    { translateX: calculateTranslation(viewport.x) },
    { translateY: calculateTranslation(viewport.y) },
    { scale: 1 / viewport.scale },
  ];
  const markerProps = {
    d: mergePaths(strokes, formatPolyline),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const markerWidth = MARKER_WIDTH / Math.sqrt(viewport.scale);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { transform }]}>
      <Artwork {...artworkProps} />
      {/* A separate Svg, so that a moving finger does not rasterise the artwork again. */}
      {strokes.length > 0 && (
        <Svg
          width={sizeDp}
          height={sizeDp}
          viewBox={formatViewBox(viewport)}
          style={StyleSheet.absoluteFill}
        >
          <Path
            {...markerProps}
            stroke={colors.page}
            strokeWidth={1.6 * markerWidth}
          />
          <Path
            {...markerProps}
            testID="marker-strokes"
            stroke={MARKER_COLOR}
            strokeWidth={markerWidth}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.page, pointerEvents: 'none' },
});
