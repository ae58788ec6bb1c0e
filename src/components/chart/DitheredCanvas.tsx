import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CHART_COLORS } from '../../core/chart/chartColors';
import type { ChartPage } from '../../core/chart/chartModel';
import {
  calculateDitheredGray,
  createLighterRowsPath,
  formatGray,
} from '../../core/chart/dither';
import type { Size } from '../../core/math';
import { useDisplayScale } from '../../hooks/useDisplayScale';

interface DitheredCanvasProps {
  page: ChartPage;
  fieldSize: Size;
}

/**
 * Draws faint optotypes as a dithered grey seen through a white cut-out. That needs no SVG
 * pattern, clip or opacity, none of which keeps exact codes on both platforms.
 *
 * Yoga rounds each view's position to whole pixels and react-native-svg rasterises at the
 * screen's density, so row edges at multiples of 1 / pixelRatio fall on pixel boundaries.
 * The origin is still measured, because a transform on an ancestor is not rounded.
 */
export function DitheredCanvas({
  page: { rows, weberContrast },
  fieldSize: { width, height },
}: DitheredCanvasProps): ReactElement {
  const { pixelRatio } = useDisplayScale();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [originOffsetPx, setOriginOffsetPx] = useState(0);
  useLayoutEffect(() => {
    viewRef.current?.measureInWindow((_, topDp) =>
      setOriginOffsetPx(topDp * pixelRatio - Math.round(topDp * pixelRatio)),
    );
  }, [width, height, pixelRatio]);

  const { baseCode, lighterRowFraction } = calculateDitheredGray(weberContrast);
  const drawings = rows.map(row => row.drawing);
  const edgesDp = drawings.flatMap(({ center, size }) => [
    center.y - size.height / 2 - 1,
    center.y + size.height / 2 + 1,
  ]);
  const topDp = Math.min(...edgesDp);
  const bottomDp = Math.max(...edgesDp);
  const cutOutPath = drawings
    .map(drawing => drawing.optotypePath + drawing.crowdingPath)
    .join('');

  return (
    <View ref={viewRef} collapsable={false}>
      <Svg width={width} height={height}>
        <Path
          testID="base-gray"
          d={`M0 ${topDp}H${width}V${bottomDp}H0Z`}
          fill={formatGray(baseCode)}
        />
        <Path
          testID="lighter-rows"
          d={createLighterRowsPath(lighterRowFraction, {
            topDp,
            bottomDp,
            widthDp: width,
            pixelRatio,
            originOffsetPx,
          })}
          fill={formatGray(baseCode + 1)}
        />
        <Path
          testID="optotypes"
          d={`M-2 -2H${width + 2}V${height + 2}H-2Z${cutOutPath}`}
          fill={CHART_COLORS.background}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
