import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { createEllipsePath } from '../../../core/shapePath';
import { createCrossPath } from '../core/crossPath';
import type { GlassesColors, LensColor } from '../core/glassesColors';

const WIDTH = 300;
const HEIGHT = 150;

function createShapePath(color: LensColor, x: number): string {
  const y = HEIGHT / 2;
  return color === 'red'
    ? createCrossPath({ x, y }, 46, 28)
    : createEllipsePath(x, y, 46) + createEllipsePath(x, y, 22);
}

interface CalibrationTargetProps {
  colors: GlassesColors;
  targets: readonly LensColor[];
}

/** A red cross, a green ring or both, on the calibrated background. */
export function CalibrationTarget({
  colors,
  targets,
}: CalibrationTargetProps): ReactElement {
  return (
    <Illustration
      label={`Calibration target: ${targets.join(' and ')}`}
      width={WIDTH}
      height={HEIGHT}
      maxWidth={528}
    >
      <Rect width={WIDTH} height={HEIGHT} rx={16} fill={colors.backgroundHex} />
      {targets.map((color, index) => (
        <Path
          key={color}
          d={createShapePath(color, (WIDTH * (index + 0.5)) / targets.length)}
          fill={color === 'red' ? colors.redHex : colors.greenHex}
          fillRule="evenodd"
        />
      ))}
    </Illustration>
  );
}
