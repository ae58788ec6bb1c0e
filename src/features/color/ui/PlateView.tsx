import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  createColorPaths,
  generatePlateDots,
  type Plate,
} from '../core/generatePlate';

interface PlateViewProps {
  plate: Plate;
  /** A whole number. */
  diameterDp: number;
}

export const PlateView = memo(function PlateSvg({
  plate,
  diameterDp,
}: PlateViewProps): ReactElement {
  const paths = createColorPaths(generatePlateDots(plate, diameterDp));
  return (
    <Svg testID="plate" width={diameterDp} height={diameterDp}>
      {paths.map(({ color, d }, index) => (
        <Path key={index} d={d} fill={color} />
      ))}
    </Svg>
  );
});
