import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from '../../../core/math';
import type { GridRegion } from '../core/gridLayout';
import {
  createDiagonalsPath,
  createFixationPath,
  createGridLinesPath,
  LINE_WIDTH_CELLS,
} from '../core/gridPaths';
import type { GridVariant } from '../core/variants';

interface GridLinesProps {
  region: GridRegion;
  /** The position of the region's top left corner in the Svg. */
  origin: Point;
  variant: GridVariant;
}

/** The lines and the fixation dot, inside an Svg. */
export function GridLines({
  region,
  origin,
  variant,
}: GridLinesProps): ReactElement {
  const diagonalsPath = variant.hasDiagonals
    ? createDiagonalsPath(region, origin)
    : '';
  return (
    <>
      <Path
        d={createGridLinesPath(region, origin) + diagonalsPath}
        fill="none"
        stroke={variant.lineColor}
        strokeWidth={LINE_WIDTH_CELLS * region.cellSize}
        strokeLinecap="square"
      />
      <Path d={createFixationPath(region, origin)} fill={variant.lineColor} />
    </>
  );
}
