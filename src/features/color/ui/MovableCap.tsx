import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../../core/math';
import { radii } from '../../../theme';
import { CAP_BOARD_COLORS, getCap } from '../core/caps';

/** The cap's diameter as a fraction of its touch target. */
export const CAP_DIAMETER_FRACTION = 0.86;

const MOVE_TIMING = { duration: 220 };
const LIFT_TIMING = { duration: 100 };
const LIFTED_SCALE = 1.18;
const MIN_DRAG_DP = 10;
const MAX_TAP_DURATION_MS = 2000;

interface MovableCapProps {
  capNumber: number;
  /** Says where the cap is, and nothing about its colour or number. */
  label: string;
  center: Point;
  cellSize: number;
  onPress: () => void;
  onDrop: (point: Point) => void;
}

/** A cap that slides to `center`, and follows the finger while it is dragged. */
export function MovableCap({
  capNumber,
  label,
  center: { x, y },
  cellSize,
  onPress,
  onDrop,
}: MovableCapProps): ReactElement {
  const centerX = useSharedValue(x);
  const centerY = useSharedValue(y);
  const scale = useSharedValue(1);
  useEffect(() => {
    centerX.set(withTiming(x, MOVE_TIMING));
    centerY.set(withTiming(y, MOVE_TIMING));
  }, [centerX, centerY, x, y]);

  const drag = Gesture.Pan()
    .withTestId(`cap-drag-${capNumber}`)
    .minDistance(MIN_DRAG_DP)
    .onBegin(() => scale.set(withTiming(LIFTED_SCALE, LIFT_TIMING)))
    .onUpdate(({ translationX, translationY }) => {
      centerX.set(x + translationX);
      centerY.set(y + translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      // A drop that changes `center` retargets this return through the effect.
      centerX.set(withTiming(x, MOVE_TIMING));
      centerY.set(withTiming(y, MOVE_TIMING));
      if (isCompleted) {
        scheduleOnRN(onDrop, { x: x + translationX, y: y + translationY });
      }
    })
    .onFinalize(() => scale.set(withTiming(1, MOVE_TIMING)));
  const tap = Gesture.Tap()
    .withTestId(`cap-tap-${capNumber}`)
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MIN_DRAG_DP)
    .onStart(() => onPress());

  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: scale.get() > 1 ? 1 : 0,
    transform: [
      { translateX: centerX.get() - cellSize / 2 },
      { translateY: centerY.get() - cellSize / 2 },
      { scale: scale.get() },
    ],
  }));
  const diameter = Math.round(CAP_DIAMETER_FRACTION * cellSize);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View
        testID={`cap-${capNumber}`}
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
        style={[
          styles.target,
          { width: cellSize, height: cellSize },
          animatedStyle,
        ]}
      >
        <View
          style={[
            styles.cap,
            {
              width: diameter,
              height: diameter,
              borderWidth: Math.round(diameter / 10),
              backgroundColor: getCap(capNumber).color,
            },
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cap: { borderRadius: radii.round, borderColor: CAP_BOARD_COLORS.capRim },
});
