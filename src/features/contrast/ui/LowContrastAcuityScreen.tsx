import type { ReactElement } from 'react';
import { z } from 'zod';

import type { ChartDefinition } from '../../../components/chart/chartDefinition';
import { ChartView } from '../../../components/chart/ChartView';
import { useAcuityChart } from '../../../components/chart/useAcuityChart';
import { SegmentedField } from '../../../components/ui/SegmentedField';
import { createAcuityModel } from '../../../core/chart/acuityModel';
import { summarizeAcuityScore } from '../../../core/chart/acuityResult';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { ToolScreenProps } from '../../../types/tool';
import { LOW_CONTRAST_METHOD } from '../core/methods';
import { useClippingCheck } from './useClippingCheck';

const LOW_CONTRAST_CHART: ChartDefinition = {
  optotypeSet: SLOAN_LETTERS,
  method: LOW_CONTRAST_METHOD,
  defaultDistanceMm: 3000,
  defaultSettings: { lineLogMar: 0.4 },
};

const CONTRAST_PERCENTS = [25, 10, 2.5];

const CONTRAST_PERCENT: Preference<number> = {
  key: 'lowContrastAcuity:percent',
  schema: z.literal(CONTRAST_PERCENTS),
  defaultValue: 25,
};

export default function LowContrastAcuityScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const unit = useDistanceUnit();
  const [percent, setPercent] = usePreference(CONTRAST_PERCENT);
  const { viewProps, modelOptions, mirrorSwitch } = useAcuityChart(
    tool,
    LOW_CONTRAST_CHART,
  );
  const { sheet, settingsRow, pills, conditions, warnings } =
    useClippingCheck();
  const nextPercent =
    CONTRAST_PERCENTS[CONTRAST_PERCENTS.indexOf(percent) + 1] ??
    CONTRAST_PERCENT.defaultValue;

  return (
    <>
      <ChartView
        {...viewProps}
        model={createAcuityModel({
          ...modelOptions,
          weberContrast: percent / 100,
        })}
        summarizeScore={(score, eye) =>
          summarizeAcuityScore(score, eye, {
            name: `Acuity at ${percent}%`,
            unit,
          })
        }
        conditions={[
          { label: 'Contrast', value: `${percent}%` },
          ...(viewProps.conditions ?? []),
          ...conditions,
        ]}
        warnings={warnings}
        forcesMaxBrightness
        action={{
          icon: 'contrast',
          label: `${percent}%`,
          onPress: () => setPercent(nextPercent),
        }}
        pills={pills}
        settingsForm={
          <>
            <SegmentedField
              label="Contrast"
              options={CONTRAST_PERCENTS.map(value => ({
                value,
                label: `${value}%`,
              }))}
              value={percent}
              onChange={setPercent}
            />
            {viewProps.settingsForm}
            {mirrorSwitch}
            {settingsRow}
          </>
        }
      />
      {sheet}
    </>
  );
}
