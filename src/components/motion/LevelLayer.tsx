import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Point } from '../../core/math';
import { useTiltStatus, type TiltSource } from '../../hooks/useDeviceTilt';

interface LevelLayerProps {
  tilt: TiltSource;
  /** Replaces the live roll, over a frozen frame. */
  frozenRollDeg?: number;
  center: Point;
  /** A whole number. The children draw in a square of twice this size. */
  radius: number;
  children: ReactNode;
}

/** SVG content that stays level to gravity. It is hidden while there is no current roll. */
export function LevelLayer({
  tilt,
  frozenRollDeg,
  center,
  radius,
  children,
}: LevelLayerProps): ReactElement | null {
  const { rollDeg } = tilt;
  const isLive = useTiltStatus(tilt) === 'live';
  // A positive `rotate` is clockwise, which cancels the device's anticlockwise roll.
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${frozenRollDeg ?? rollDeg.get()}deg` }],
  }));
  if (!isLive && frozenRollDeg === undefined) {
    return null;
  }
  return (
    <Animated.View
      testID="level-layer"
      aria-hidden
      style={[
        styles.layer,
        { left: center.x - radius, top: center.y - radius },
        rotation,
      ]}
    >
      <Svg width={2 * radius} height={2 * radius}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
