import { useState, type ComponentType } from 'react';

import type { ChartDefinition } from '../../../components/chart/chartDefinition';
import { ChartView } from '../../../components/chart/ChartView';
import { useAcuityChart } from '../../../components/chart/useAcuityChart';
import type { OptotypeSet } from '../../../core/optotypes/optotype';
import type { MethodSource } from '../../../types/result';
import type { ToolScreenProps } from '../../../types/tool';
import { MatchingCard } from './MatchingCard';

/** A preschool chart: single crowded optotypes at 1.5 m, with a matching card. */
export function createMatchingChartScreen(
  optotypeSet: OptotypeSet,
  method: MethodSource,
): ComponentType<ToolScreenProps> {
  const definition: ChartDefinition = {
    optotypeSet,
    method,
    defaultDistanceMm: 1500,
    defaultSettings: { lineLogMar: 0.5, layout: 'single', hasCrowding: true },
  };
  return function MatchingChartScreen({ tool }) {
    const { viewProps, mirrorSwitch } = useAcuityChart(tool, definition);
    const [showsCard, setShowsCard] = useState(false);
    if (showsCard) {
      return (
        <MatchingCard
          optotypeSet={optotypeSet}
          onClose={() => setShowsCard(false)}
        />
      );
    }
    return (
      <ChartView
        {...viewProps}
        action={{
          icon: 'grid-outline',
          label: 'Card',
          onPress: () => setShowsCard(true),
        }}
        settingsForm={
          <>
            {viewProps.settingsForm}
            {mirrorSwitch}
          </>
        }
      />
    );
  };
}
