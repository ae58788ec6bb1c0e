import type { ReactElement } from 'react';
import { z } from 'zod';

import type { ChartDefinition } from '../../../components/chart/chartDefinition';
import { ChartSettingsForm } from '../../../components/chart/ChartSettingsForm';
import { ChartView } from '../../../components/chart/ChartView';
import { useAcuityChart } from '../../../components/chart/useAcuityChart';
import { summarizeAcuityScore } from '../../../core/chart/acuityResult';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { ToolScreenProps } from '../../../types/tool';
import { NEAR_METHOD } from '../core/methods';
import {
  formatMSize,
  formatNSize,
  listNearReadings,
} from '../core/nearNotation';
import { createReadingModel } from '../core/readingModel';

const NEAR_CHART: ChartDefinition = {
  optotypeSet: SLOAN_LETTERS,
  method: NEAR_METHOD,
  defaultDistanceMm: 400,
  distanceRange: { minMm: 200, maxMm: 1000 },
  defaultSettings: { lineLogMar: 0.7 },
};

const SHOWS_SENTENCES: Preference<boolean> = {
  key: 'nearChart:showsSentences',
  schema: z.boolean(),
  defaultValue: false,
};

export default function NearChartScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const unit = useDistanceUnit();
  const [showsSentences, setShowsSentences] = usePreference(SHOWS_SENTENCES);
  const { viewProps, modelOptions, settings, updateSettings } = useAcuityChart(
    tool,
    NEAR_CHART,
  );
  const { distanceMm } = viewProps.distance;

  return (
    <ChartView
      {...viewProps}
      {...(showsSentences && {
        model: createReadingModel(modelOptions),
        conditions: [{ label: 'Presentation', value: 'Sentences' }],
      })}
      getLevelPillLabel={logMar =>
        `${formatMSize(logMar, distanceMm)} ≈ ${formatNSize(logMar, distanceMm)}`
      }
      summarizeScore={(score, eye) =>
        summarizeAcuityScore(score, eye, {
          name: showsSentences ? 'Reading acuity' : 'Near acuity',
          unit,
          listReadings: (logMar, bound) =>
            listNearReadings(logMar, bound, distanceMm),
        })
      }
      action={{
        icon: 'text-outline',
        label: 'Text',
        isActive: showsSentences,
        onPress: () => setShowsSentences(!showsSentences),
      }}
      settingsForm={
        <ChartSettingsForm
          tool={tool}
          settings={settings}
          onChange={updateSettings}
          allowsCrowding={!showsSentences}
        />
      }
    />
  );
}
