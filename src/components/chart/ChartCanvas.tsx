import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { ChartPage } from '../../core/chart/chartModel';
import type { Size } from '../../core/math';
import { DitheredCanvas } from './DitheredCanvas';
import { OptotypeLine } from './OptotypeLine';

export interface ChartCanvasProps {
  page: ChartPage;
  fieldSize: Size;
}

/** An Svg of whole dp without a viewBox: the paths already have their true size. */
export function ChartCanvas({
  page,
  fieldSize,
}: ChartCanvasProps): ReactElement {
  if (page.weberContrast < 1) {
    return <DitheredCanvas page={page} fieldSize={fieldSize} />;
  }
  return (
    <Svg width={fieldSize.width} height={fieldSize.height}>
      {page.rows.map(({ drawing }, index) => (
        <OptotypeLine key={index} drawing={drawing} />
      ))}
    </Svg>
  );
}
