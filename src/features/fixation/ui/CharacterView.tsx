import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import {
  GRID_SIZE,
  samplePose,
  type Motion,
  type Part,
  type Shape,
} from '../core/characters/character';

const GRID_CENTER = GRID_SIZE / 2;

interface ShapeLayerProps {
  shapes: readonly Shape[];
  sizeDp: number;
}

export function ShapeLayer({ shapes, sizeDp }: ShapeLayerProps): ReactElement {
  return (
    <Svg
      width={sizeDp}
      height={sizeDp}
      viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {shapes.map((shape, index) => (
        <Path
          key={index}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...shape}
        />
      ))}
    </Svg>
  );
}

interface PartViewProps {
  part: Part;
  sizeDp: number;
  timeS: SharedValue<number>;
}

function MovingLayer({
  part: { pivot = [GRID_CENTER, GRID_CENTER] },
  motion,
  sizeDp,
  timeS,
  children,
}: PartViewProps & { motion: Motion; children: ReactNode }): ReactElement {
  const dpPerUnit = sizeDp / GRID_SIZE;
  // A view transforms about its centre, so the pivot is moved there and back.
  const pivotOffsetX = (pivot[0] - GRID_CENTER) * dpPerUnit;
  const pivotOffsetY = (pivot[1] - GRID_CENTER) * dpPerUnit;
  const animatedStyle = useAnimatedStyle(() => {
    const pose = samplePose(motion, timeS.get());
    return {
      transform: [
        { translateX: pivotOffsetX + pose.x * dpPerUnit },
        { translateY: pivotOffsetY + pose.y * dpPerUnit },
        { rotate: `${pose.rotationDeg.toFixed(2)}deg` },
        { scaleX: pose.scaleX },
        { scaleY: pose.scaleY },
        { translateX: -pivotOffsetX },
        { translateY: -pivotOffsetY },
      ],
    };
  });
  return (
    <Animated.View
      testID="moving-part"
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

function PartView(props: PartViewProps): ReactElement {
  const { shapes, parts = [], motion } = props.part;
  const content = (
    <>
      {shapes && <ShapeLayer shapes={shapes} sizeDp={props.sizeDp} />}
      {parts.map((part, index) => (
        <PartView key={index} {...props} part={part} />
      ))}
    </>
  );
  return motion ? (
    <MovingLayer {...props} motion={motion}>
      {content}
    </MovingLayer>
  ) : (
    content
  );
}

/** Fills a parent of side `sizeDp`. Each part is drawn once, and only the view around it moves. */
export const CharacterView = memo(PartView);
