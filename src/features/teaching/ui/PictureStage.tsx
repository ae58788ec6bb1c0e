import {
  Zoomable,
  type ZoomableRef,
} from '@likashefqet/react-native-image-zoom';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../../core/math';
import type { Polyline, Vector } from '../core/drawing/geometry';
import type { Picture } from '../core/picture';
import {
  calculateViewport,
  convertToPicturePoint,
  FULL_VIEWPORT,
} from '../core/viewport';
import { PictureLayer } from './PictureLayer';

/** The zoom library reports the end of a gesture before its 300 ms closing animation. */
const SETTLE_DELAY_MS = 360;
const SWIPE_MIN_DISTANCE_DP = 56;

interface PictureStageProps {
  picture: Picture;
  /** Changes with the structure of the drawing, so that no native clip path is reused. */
  pictureKey: string;
  description: string;
  sizeDp: number;
  showsLabels: boolean;
  isDrawing: boolean;
  strokes: readonly Polyline[];
  onStrokeStart: (point: Vector) => void;
  onStrokeMove: (point: Vector) => void;
  /** Receives 1 for the next topic and −1 for the previous one. */
  onSwipe: (step: number) => void;
}

export function PictureStage({
  pictureKey,
  description,
  isDrawing,
  onStrokeStart,
  onStrokeMove,
  onSwipe,
  ...layerProps
}: PictureStageProps): ReactElement {
  const { sizeDp } = layerProps;
  const zoomRef = useRef<ZoomableRef>(null);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const isZoomed = viewport !== FULL_VIEWPORT;

  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  function scheduleRedraw(): void {
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      const info = zoomRef.current?.getInfo();
      if (info) {
        setViewport(calculateViewport(info.transformations, sizeDp));
      }
    }, SETTLE_DELAY_MS);
  }

  const convertTouch = (touch: Point): Vector =>
    convertToPicturePoint(touch, viewport, sizeDp);

  const swipeGesture = Gesture.Pan()
    .withTestId('topic-swipe')
    .enabled(!isZoomed && !isDrawing)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-20, 20])
    .failOffsetY([-40, 40])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= SWIPE_MIN_DISTANCE_DP) {
        onSwipe(-Math.sign(translationX));
      }
    });

  const drawGesture = Gesture.Pan()
    .withTestId('marker-pan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(0)
    .onBegin(touch => onStrokeStart(convertTouch(touch)))
    .onUpdate(touch => onStrokeMove(convertTouch(touch)));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        accessible
        role="img"
        aria-label={description}
        testID="teaching-stage"
        style={[styles.stage, { width: sizeDp, height: sizeDp }]}
      >
        <Zoomable
          ref={zoomRef}
          isDoubleTapEnabled
          doubleTapScale={2.5}
          maxScale={4}
          onInteractionEnd={scheduleRedraw}
          onDoubleTap={scheduleRedraw}
          onResetAnimationEnd={scheduleRedraw}
        >
          <PictureLayer
            key={pictureKey}
            {...layerProps}
            viewport={FULL_VIEWPORT}
          />
          {isZoomed && (
            <PictureLayer
              key={`${pictureKey}-detail`}
              {...layerProps}
              viewport={viewport}
            />
          )}
        </Zoomable>
        {isDrawing && (
          <GestureDetector gesture={drawGesture}>
            <View style={StyleSheet.absoluteFill} />
          </GestureDetector>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', overflow: 'hidden' },
});
