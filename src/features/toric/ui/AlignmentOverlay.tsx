import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { GuidePath } from '../../../components/motion/GuidePath';
import { LevelLayer } from '../../../components/motion/LevelLayer';
import { clamp, type Point, type Size } from '../../../core/math';
import {
  calculateMeridianPoint,
  createMeridianPath,
} from '../../../core/meridianPath';
import type { TiltSource } from '../../../hooks/useDeviceTilt';
import { colors } from '../../../theme';
import { calculateDragAngleDeg } from '../core/dialGeometry';
import { LABEL_BAND_WIDTH, MAJOR_TICK_LENGTH, Protractor } from './Protractor';
import type { FrozenFrame } from './useFrozenFrame';

const MAX_RADIUS = 330;
const MAX_FRAME_SCALE = 8;

/** Dims the picture under the scale, so that ticks and numbers keep their contrast. */
function Vignette({
  size,
  center,
  radius,
}: {
  size: Size;
  center: Point;
  radius: number;
}): ReactElement {
  const outerRadius = 1.45 * radius;
  const scaleRadius = radius - LABEL_BAND_WIDTH;
  const stops = [
    { stopRadius: 0.72 * scaleRadius, opacity: 0 },
    { stopRadius: scaleRadius - 6, opacity: 0.66 },
    { stopRadius: outerRadius, opacity: 1 },
  ];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id="toricVignette"
          gradientUnits="userSpaceOnUse"
          cx={center.x}
          cy={center.y}
          r={outerRadius}
        >
          {stops.map(({ stopRadius, opacity }) => (
            <Stop
              key={opacity}
              offset={stopRadius / outerRadius}
              stopColor={colors.night}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect {...size} fill="url(#toricVignette)" />
    </Svg>
  );
}

interface AlignmentOverlayProps {
  size: Size;
  tilt: TiltSource;
  frame: FrozenFrame | null;
  targetAxisDeg: number | null;
  lineAngleDeg: number;
  onChangeLineAngle: (lineAngleDeg: number) => void;
}

/** One finger turns the reading line. Two fingers enlarge and move a frozen frame, which changes no angle. */
export function AlignmentOverlay({
  size,
  tilt,
  frame,
  targetAxisDeg,
  lineAngleDeg,
  onChangeLineAngle,
}: AlignmentOverlayProps): ReactElement {
  const center = { x: size.width / 2, y: size.height / 2 };
  const radius = Math.floor(Math.min(center.x, center.y, MAX_RADIUS));
  const lineRadius = radius - LABEL_BAND_WIDTH - MAJOR_TICK_LENGTH;
  const dragRef = useRef({ point: center, angleDeg: lineAngleDeg });
  const framing = useSharedValue({ x: 0, y: 0, scale: 1 });

  // The drag is relative, so that the finger need not cover the lens marks.
  const lineDrag = Gesture.Pan()
    .withTestId('reading-line-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(2)
    .onBegin(({ x, y }) => {
      dragRef.current = { point: { x, y }, angleDeg: lineAngleDeg };
    })
    .onUpdate(({ x, y }) => {
      const { point, angleDeg } = dragRef.current;
      dragRef.current = {
        point: { x, y },
        angleDeg: angleDeg + calculateDragAngleDeg(center, point, { x, y }),
      };
      onChangeLineAngle(Math.round(dragRef.current.angleDeg));
    });
  const framePinch = Gesture.Pinch()
    .enabled(frame !== null)
    .onChange(({ scaleChange }) => {
      const { x, y, scale } = framing.get();
      const newScale = clamp(scale * scaleChange, 1, MAX_FRAME_SCALE);
      const ratio = newScale / scale;
      framing.set({ x: x * ratio, y: y * ratio, scale: newScale });
    });
  const framePan = Gesture.Pan()
    .enabled(frame !== null)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = framing.get();
      framing.set({
        x: clamp(x + changeX, -center.x * scale, center.x * scale),
        y: clamp(y + changeY, -center.y * scale, center.y * scale),
        scale,
      });
    });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, scale } = framing.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(
        lineDrag,
        Gesture.Simultaneous(framePinch, framePan),
      )}
    >
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, frame && styles.frameBackground]}
      >
        {frame && (
          <Animated.Image
            testID="frozen-frame"
            source={{ uri: frame.uri }}
            resizeMode="cover"
            // Android would otherwise decode at the view's size, and blur when enlarged.
            resizeMethod="scale"
            style={[size, frameStyle]}
          />
        )}
        <Vignette size={size} center={center} radius={radius} />
        <LevelLayer
          tilt={tilt}
          frozenRollDeg={frame?.rollDeg}
          center={center}
          radius={radius}
        >
          <Protractor radius={radius} targetAxisDeg={targetAxisDeg} />
        </LevelLayer>
        <Svg {...size} testID="reading-line" style={StyleSheet.absoluteFill}>
          <GuidePath
            d={createMeridianPath(center, lineAngleDeg, lineRadius - 12)}
          />
          {[lineAngleDeg, lineAngleDeg + 180].map((angleDeg, index) => {
            const { x, y } = calculateMeridianPoint(
              center,
              lineRadius - 7,
              angleDeg,
            );
            return (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={5}
                fill="none"
                stroke={colors.page}
                strokeWidth={1.5}
              />
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frameBackground: { backgroundColor: colors.night },
});
