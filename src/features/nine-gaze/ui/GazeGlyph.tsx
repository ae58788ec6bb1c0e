import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { getViewDirection, type PositionId } from '../core/gazePositions';

const WIDTH = 56;
const HEIGHT = 36;
const EYE_CENTERS_X = [15, 41];

function getPose(id: PositionId): { x: number; y: number; tiltDeg: number } {
  if (id === 'rightTilt' || id === 'leftTilt') {
    // A tilt to the right shoulder lowers the right eye, which is on the left.
    return { x: 0, y: 0, tiltDeg: id === 'rightTilt' ? -25 : 25 };
  }
  return { ...getViewDirection(id), tiltDeg: 0 };
}

/** A pair of eyes in position `id`, as the examiner sees them. */
export function GazeGlyph({
  id,
  color,
}: {
  id: PositionId;
  color: string;
}): ReactElement {
  const { x, y, tiltDeg } = getPose(id);
  const scale = x !== 0 && y !== 0 ? 0.8 : 1;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <G transform={`rotate(${tiltDeg} ${WIDTH / 2} ${HEIGHT / 2})`}>
        {EYE_CENTERS_X.map(centerX => (
          <G key={centerX}>
            <Ellipse
              cx={centerX}
              cy={HEIGHT / 2}
              rx={11}
              ry={8}
              fill="none"
              stroke={color}
              strokeWidth={1.5}
            />
            <Circle
              cx={centerX + 6.5 * scale * x}
              cy={HEIGHT / 2 + 4 * scale * y}
              r={3.8}
              fill={color}
            />
          </G>
        ))}
      </G>
    </Svg>
  );
}
