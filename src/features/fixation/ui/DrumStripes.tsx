import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createIndexes } from '../../../core/math';
import {
  DRUM_COLORS,
  wrapStripeOffsetDp,
  type DrumGeometry,
} from '../core/drum';
import { useStimulusClock } from './useStimulusClock';

interface DrumStripesProps {
  geometry: DrumGeometry;
  isRunning: boolean;
}

/** Stripes one cycle longer than the field. They are views, because an Svg must stay within the screen's size. */
export function DrumStripes({
  geometry: { isHorizontal, stripeWidthDp, velocityDpPerS, fieldLengthDp },
  isRunning,
}: DrumStripesProps): ReactElement {
  const travelDp = useStimulusClock(isRunning, velocityDpPerS);
  const cycleDp = 2 * stripeWidthDp;
  const cycleCount = Math.ceil(fieldLengthDp / cycleDp) + 1;
  const animatedStyle = useAnimatedStyle(() => {
    const offsetDp = wrapStripeOffsetDp(travelDp.get(), cycleDp);
    return {
      transform: [
        { translateX: isHorizontal ? offsetDp : 0 },
        { translateY: isHorizontal ? 0 : offsetDp },
      ],
    };
  });
  const lengthKey = isHorizontal ? 'width' : 'height';
  const startKey = isHorizontal ? 'left' : 'top';
  return (
    <Animated.View
      testID="stripes"
      style={[
        styles.layer,
        { [lengthKey]: cycleCount * cycleDp },
        animatedStyle,
      ]}
    >
      {createIndexes(cycleCount).map(index => (
        <View
          key={index}
          style={[
            styles.layer,
            styles.lightStripe,
            { [startKey]: index * cycleDp, [lengthKey]: stripeWidthDp },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  lightStripe: { backgroundColor: DRUM_COLORS.light },
});
