import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp, roundToStep } from '../../core/math';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';
import { RoundButton } from './RoundButton';
import { useToneColors } from './ToneContext';

const THUMB_SIZE = 28;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** The value as screen readers say it. */
  valueText?: string;
  /** Adds − and + buttons that move by one `step`. */
  hasStepButtons?: boolean;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  valueText,
  hasStepButtons,
}: SliderProps): ReactElement {
  const tone = useToneColors();
  const [size, handleLayout] = useLayoutSize();
  const travelDp = (size?.width ?? THUMB_SIZE) - THUMB_SIZE;
  const thumbOffsetDp = clamp((value - min) / (max - min), 0, 1) * travelDp;

  function changeValue(newValue: number): void {
    // toPrecision removes the binary error that multiples of a step such as 0.1 carry.
    onChange(
      clamp(Number(roundToStep(newValue, step).toPrecision(12)), min, max),
    );
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(
      min + ((x - THUMB_SIZE / 2) / Math.max(travelDp, 1)) * (max - min),
    );
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-2, 2])
      .failOffsetY([-16, 16])
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );

  return (
    <View style={styles.row}>
      {hasStepButtons && (
        <RoundButton
          icon="remove"
          label={`Decrease ${label}`}
          onPress={() => changeValue(value - step)}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={valueText ?? String(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            changeValue(
              value + (nativeEvent.actionName === 'increment' ? step : -step),
            )
          }
          onLayout={handleLayout}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: tone.border }]}>
            <View
              style={[
                styles.track,
                {
                  width: thumbOffsetDp + THUMB_SIZE / 2,
                  backgroundColor: tone.accent,
                },
              ]}
            />
          </View>
          <View
            style={[
              styles.thumb,
              { left: thumbOffsetDp, borderColor: tone.accent },
            ]}
          />
        </View>
      </GestureDetector>
      {hasStepButtons && (
        <RoundButton
          icon="add"
          label={`Increase ${label}`}
          onPress={() => changeValue(value + step)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.round, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 1.5,
    backgroundColor: colors.page,
    pointerEvents: 'none',
    ...shadows.small,
  },
});
