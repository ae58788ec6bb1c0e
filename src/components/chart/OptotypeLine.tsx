import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { CHART_COLORS } from '../../core/chart/chartColors';
import type { LineDrawing } from '../../core/chart/lineLayout';
import type { PathKind } from '../../core/optotypes/optotype';

const { ink } = CHART_COLORS;

const PATH_PROPS: Record<PathKind, PathProps> = {
  outline: { fill: ink, fillRule: 'evenodd' },
  fontOutline: { fill: ink, fillRule: 'nonzero' },
  centerLine: { fill: 'none', stroke: ink },
  roundCenterLine: {
    fill: 'none',
    stroke: ink,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  },
};

export function OptotypeLine({
  drawing: { pathKind, optotypePath, crowdingPath, strokeDp },
}: {
  drawing: Omit<LineDrawing, 'center' | 'size'>;
}): ReactElement {
  return (
    <>
      <Path
        testID="optotypes"
        d={optotypePath}
        strokeWidth={strokeDp}
        {...PATH_PROPS[pathKind]}
      />
      {crowdingPath !== '' && (
        <Path testID="crowding-bars" d={crowdingPath} fill={ink} />
      )}
    </>
  );
}
