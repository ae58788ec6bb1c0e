import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../core/math';
import { calculateLength } from '../../core/photoGeometry';
import {
  convertToPhotoPoint,
  convertToViewPoint,
  translateByDp,
} from '../../core/photoViewport';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { Photo, PixelPoint } from '../../types/photo';
import { Crosshair } from './Crosshair';
import { Loupe } from './Loupe';
import { StillView, type StillMarks } from './StillView';
import type { ViewportControl } from './useViewport';

const MIN_DRAG_DP = 6;

interface PointEditorProps extends StillMarks {
  photo: Photo;
  control: ViewportControl;
  activePoint: PixelPoint | null;
  onChange: (point: PixelPoint) => void;
}

/** A tap sets the active point. A drag that starts on it moves it, any other drag pans, and a pinch zooms. */
export function PointEditor({
  photo,
  control: { viewport, size, pan, zoom },
  activePoint,
  onChange,
  ...marks
}: PointEditorProps): ReactElement {
  const dragOriginRef = useRef<PixelPoint | null>(null);
  const activeViewPoint =
    activePoint && convertToViewPoint(activePoint, viewport, size);
  const unproject = (point: Point): PixelPoint =>
    convertToPhotoPoint(point, viewport, size);

  const tap = Gesture.Tap()
    .withTestId('still-tap')
    .runOnJS(true)
    .onStart(event => onChange(unproject(event)));
  const drag = Gesture.Pan()
    .withTestId('still-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DP)
    .onBegin(event => {
      const isOnPoint =
        activeViewPoint !== null &&
        calculateLength(event, activeViewPoint) <= MIN_TOUCH_SIZE;
      dragOriginRef.current = isOnPoint ? activePoint : null;
    })
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      const origin = dragOriginRef.current;
      if (origin) {
        const offsetDp = { x: translationX, y: translationY };
        onChange(translateByDp(origin, offsetDp, viewport.dpPerPx));
      } else {
        pan({ x: changeX, y: changeY });
      }
    });
  const pinch = Gesture.Pinch()
    .withTestId('still-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom(scaleChange, unproject({ x: focalX, y: focalY })),
    );

  return (
    <GestureDetector
      gesture={Gesture.Race(tap, Gesture.Simultaneous(drag, pinch))}
    >
      <View
        accessible
        role="img"
        aria-label="Photo"
        accessibilityHint="The arrow buttons set and move the point"
        style={StyleSheet.absoluteFill}
      >
        <StillView
          testID="still"
          photo={photo}
          viewport={viewport}
          size={size}
          {...marks}
        />
        {activePoint && activeViewPoint && (
          <>
            <Crosshair center={activeViewPoint} />
            <Loupe
              photo={photo}
              point={activePoint}
              viewport={viewport}
              viewSize={size}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
