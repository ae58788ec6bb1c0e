import type { ComponentType } from 'react';

import type { ToolScreenProps } from '../../types/tool';
import type { ChartDefinition } from './chartDefinition';
import { ChartView } from './ChartView';
import { useAcuityChart } from './useAcuityChart';

/** The default export of a chart that needs nothing beyond its definition. */
export function createChartScreen(
  definition: ChartDefinition,
): ComponentType<ToolScreenProps> {
  return function DefinedChartScreen({ tool }) {
    const { viewProps } = useAcuityChart(tool, definition);
    return <ChartView {...viewProps} />;
  };
}
