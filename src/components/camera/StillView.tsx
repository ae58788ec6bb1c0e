import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Point, Size } from '../../core/math';
import {
  calculateLength,
  calculateMidpoint,
  getPhotoRect,
  getRectCenter,
  type Segment,
} from '../../core/photoGeometry';
import { convertToViewPoint, type Viewport } from '../../core/photoViewport';
import { colors, radii } from '../../theme';
import type { Photo, PixelPoint } from '../../types/photo';

const DOT_SIZE = 7;

export interface StillMarks {
  points?: readonly PixelPoint[];
  segments?: readonly Segment[];
}

interface StillViewProps extends StillMarks {
  photo: Photo;
  viewport: Viewport;
  size: Size;
  testID?: string;
}

/** Positions a view by a transform, which is not rounded to the pixel grid as `left` and `top` are. */
export function createCenteringTransform(
  center: Point,
  width: number,
  height: number,
): [{ translateX: number }, { translateY: number }] {
  return [
    { translateX: center.x - width / 2 },
    { translateY: center.y - height / 2 },
  ];
}

function SegmentLine({ start, end }: Record<'start' | 'end', Point>) {
  const width = calculateLength(start, end);
  const transform = [
    ...createCenteringTransform(calculateMidpoint(start, end), width, 1),
    { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
  ];
  return <View style={[styles.line, { width, transform }]} />;
}

/** Part of a photo, with marks. They are plain views, because Android redraws a whole Svg for each move. */
export function StillView({
  photo,
  viewport,
  size,
  points = [],
  segments = [],
  testID,
}: StillViewProps): ReactElement {
  const project = (point: PixelPoint): Point =>
    convertToViewPoint(point, viewport, size);
  const { widthPx: width, heightPx: height } = photo;
  const photoCenter = project(getRectCenter(getPhotoRect(photo)));
  const transform = [
    ...createCenteringTransform(photoCenter, width, height),
    { scale: viewport.dpPerPx },
  ];
  return (
    <View style={[styles.frame, size]}>
      {/* Both platforms decode an image at its layout size, so it is laid out large and scaled. */}
      <Image
        testID={testID}
        source={{ uri: photo.uri }}
        resizeMethod="none"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.photo, { width, height, transform }]}
      />
      {segments.map(([start, end], index) => (
        <SegmentLine key={index} start={project(start)} end={project(end)} />
      ))}
      {points.map(project).map((point, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { transform: createCenteringTransform(point, DOT_SIZE, DOT_SIZE) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute' },
  // The dark edge shows on skin and sclera, the white on iris.
  line: {
    position: 'absolute',
    height: 1,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 0.5px ${colors.scrim}`,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.night,
    backgroundColor: colors.gold,
  },
});
