import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export const MIN_SWIPE_DP = 30;

interface ChartGesturesProps {
  /** +1 is the next harder level: a swipe up or to the left. */
  onStepLevel: (step: 1 | -1) => void;
  onRandomize: () => void;
  children: ReactNode;
}

export function ChartGestures({
  onStepLevel,
  onRandomize,
  children,
}: ChartGesturesProps): ReactElement {
  const swipe = Gesture.Pan()
    .withTestId('chart-swipe')
    .runOnJS(true)
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const translationDp =
        Math.abs(translationX) > Math.abs(translationY)
          ? translationX
          : translationY;
      if (isCompleted && Math.abs(translationDp) >= MIN_SWIPE_DP) {
        onStepLevel(translationDp < 0 ? 1 : -1);
      }
    });
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onStart(() => onRandomize());

  return (
    <GestureDetector gesture={Gesture.Exclusive(swipe, tap)}>
      <View
        accessible
        role="button"
        aria-label="Chart"
        accessibilityHint="Shows new optotypes"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onRandomize()}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
