import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { CARD_SIZE_MM } from '../../core/displayScale';
import { createIndexes, type Size } from '../../core/math';
import { DiagramText } from '../../components/ui/DiagramText';
import { colors, fonts } from '../../theme';

const OUTLINE_WIDTH = 1.5;
const RULER_LENGTH_MM = 80;

interface CardOutlineProps {
  areaSize: Size;
  dpPerMm: number;
  /** The long edge runs down the screen, or else across it. */
  isUpright: boolean;
  showsRuler: boolean;
  /** The heading and controls lie over the card, so it has no arrows and a higher label. */
  isOverlaid: boolean;
}

/** Ticks along the x axis from 0 to `RULER_LENGTH_MM`. */
function createRulerPath(dpPerMm: number): string {
  const getTickLength = (positionMm: number): number => {
    if (positionMm % 10 === 0) {
      return 30;
    }
    return positionMm % 5 === 0 ? 21 : 13;
  };
  return createIndexes(RULER_LENGTH_MM + 1)
    .map(
      positionMm => `M${positionMm * dpPerMm} 0v${getTickLength(positionMm)}`,
    )
    .join('');
}

function createArrowsPath(halfLength: number): string {
  return [1, -1]
    .map(
      side =>
        `M${side * 78} 0H${side * (halfLength - 8)}m${side * -10} -7l${side * 10} 7l${side * -10} 7`,
    )
    .join('');
}

/** The card at true size, centred in its area. The outer edge of the line is the card's edge. */
export function CardOutline({
  areaSize,
  dpPerMm,
  isUpright,
  showsRuler,
  isOverlaid,
}: CardOutlineProps): ReactElement {
  const length = CARD_SIZE_MM.longEdge * dpPerMm - OUTLINE_WIDTH;
  const breadth = CARD_SIZE_MM.shortEdge * dpPerMm - OUTLINE_WIDTH;
  const rotationDeg = isUpright ? 90 : 0;
  const labelY = isOverlaid && !showsRuler ? -48 : 4;
  return (
    <Svg {...areaSize}>
      <G transform={`translate(${areaSize.width / 2} ${areaSize.height / 2})`}>
        <G transform={`rotate(${rotationDeg})`}>
          <Rect
            testID="card-outline"
            x={-length / 2}
            y={-breadth / 2}
            width={length}
            height={breadth}
            rx={CARD_SIZE_MM.cornerRadius * dpPerMm}
            fill={colors.well}
            stroke={colors.accent}
            strokeWidth={OUTLINE_WIDTH}
          />
          {showsRuler && (
            <G
              testID="ruler"
              transform={`translate(${(-RULER_LENGTH_MM * dpPerMm) / 2} ${-breadth / 2 + 24})`}
            >
              <Path
                d={createRulerPath(dpPerMm)}
                stroke={colors.text}
                strokeWidth={0.8}
              />
              {createIndexes(RULER_LENGTH_MM / 10 + 1).map(positionCm => (
                <DiagramText
                  key={positionCm}
                  x={positionCm * 10 * dpPerMm}
                  y={48}
                  fontSize={14}
                >
                  {String(positionCm)}
                </DiagramText>
              ))}
            </G>
          )}
          {!showsRuler && !isOverlaid && (
            <Path
              d={createArrowsPath(length / 2)}
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          )}
        </G>
        <DiagramText
          y={labelY}
          fontSize={26}
          fontFamily={fonts.bold}
          fill={colors.text}
        >
          {showsRuler ? '8 cm' : '85.60 mm'}
        </DiagramText>
        <DiagramText
          y={labelY + 20}
          fontSize={13}
          fontFamily={fonts.regular}
          fill={colors.secondary}
        >
          {showsRuler ? 'Check with a real ruler' : 'Match the long edge'}
        </DiagramText>
      </G>
    </Svg>
  );
}
