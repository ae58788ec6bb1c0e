import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

import type { Point, Size } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import { createCrossPath } from '../core/crossPath';
import { mixTargetColors, type GlassesColors } from '../core/glassesColors';
import {
  constrainCrossOffset,
  RING_RADII_UNITS,
  type SchoberLayout,
} from '../core/schober';

const LINE_WIDTH_UNITS = 0.16;

interface SchoberFigureProps {
  fieldSize: Size;
  layout: SchoberLayout;
  colors: GlassesColors;
  crossOffsetPd: Point;
  onMoveCross: (offsetPd: Point) => void;
}

/** A drag anywhere in the field moves the cross, so that the finger need not cover it. */
export function SchoberFigure({
  fieldSize: { width, height },
  layout,
  colors,
  crossOffsetPd,
  onMoveCross,
}: SchoberFigureProps): ReactElement {
  const { dpPerPd, unitPd } = layout;
  const clipId = `cross${useId().replace(/\W/g, '')}`;
  const dragStartPd = useRef(crossOffsetPd);
  const drag = Gesture.Pan()
    .withTestId('schober-drag')
    .runOnJS(true)
    .onBegin(() => {
      dragStartPd.current = crossOffsetPd;
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = dragStartPd.current;
      const offsetPd = constrainCrossOffset(
        { x: x + translationX / dpPerPd, y: y + translationY / dpPerPd },
        layout,
      );
      if (offsetPd.x !== crossOffsetPd.x || offsetPd.y !== crossOffsetPd.y) {
        onMoveCross(offsetPd);
      }
    });

  const unitDp = unitPd * dpPerPd;
  const lineWidthDp = LINE_WIDTH_UNITS * unitDp;
  const crossCenter = {
    x: width / 2 + crossOffsetPd.x * dpPerPd,
    y: height / 2 + crossOffsetPd.y * dpPerPd,
  };
  const crossPath = createCrossPath(crossCenter, unitDp, lineWidthDp);
  const ringsPath = Object.values(RING_RADII_UNITS)
    .map(radius => createEllipsePath(width / 2, height / 2, radius * unitDp))
    .join('');
  return (
    <GestureDetector gesture={drag}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Svg width={width} height={height}>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={crossPath} />
            </ClipPath>
          </Defs>
          <Path
            d={ringsPath}
            fill="none"
            stroke={colors.greenHex}
            strokeWidth={lineWidthDp}
          />
          <Path d={crossPath} fill={colors.redHex} />
          {/* Without the mixed colour, the green-lens eye would see the cross as gaps in the rings. */}
          <Path
            d={ringsPath}
            fill="none"
            stroke={mixTargetColors(colors)}
            strokeWidth={lineWidthDp}
            clipPath={`url(#${clipId})`}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
