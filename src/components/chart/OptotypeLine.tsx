import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { LineDrawing } from '../../core/chart/lineLayout';
import type { OptotypeSet } from '../../core/optotypes/optotype';

interface OptotypeLineProps {
  drawing: LineDrawing;
  pathKind: OptotypeSet['pathKind'];
  color: string;
}

/** Belongs in an Svg of whole dp without a viewBox: the paths already have their true size. */
export function OptotypeLine({
  drawing,
  pathKind,
  color,
}: OptotypeLineProps): ReactElement {
  return (
    <>
      {pathKind === 'outline' ? (
        <Path
          testID="optotypes"
          d={drawing.optotypePath}
          fill={color}
          fillRule="evenodd"
        />
      ) : (
        <Path
          testID="optotypes"
          d={drawing.optotypePath}
          fill="none"
          stroke={color}
          strokeWidth={drawing.strokeDp}
        />
      )}
      {drawing.crowdingPath !== '' && (
        <Path testID="crowding-bars" d={drawing.crowdingPath} fill={color} />
      )}
    </>
  );
}
