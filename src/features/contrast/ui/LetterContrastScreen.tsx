import { useState, type ReactElement } from 'react';

import { ChartTypeField } from '../../../components/chart/ChartTypeField';
import { ChartView } from '../../../components/chart/ChartView';
import { CHART_DISTANCE_RANGE } from '../../../core/distance';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useTestDistance } from '../../../hooks/useTestDistance';
import type { LabeledValue } from '../../../types/result';
import type { ToolScreenProps } from '../../../types/tool';
import { summarizeContrastScore } from '../core/contrastResult';
import {
  createContrastModel,
  formatContrastPercent,
  formatLogCs,
  LETTER_SIZE_DEG,
} from '../core/letterContrast';
import { LETTER_CONTRAST_METHOD } from '../core/methods';
import { ContrastScale } from './ContrastScale';
import { useClippingCheck } from './useClippingCheck';

const DEFAULT_DISTANCE_MM = 400;

function listStepReadings(logCs: number): LabeledValue[] {
  return [
    { label: 'logCS', value: formatLogCs(logCs) },
    { label: 'Contrast', value: formatContrastPercent(logCs) },
    { label: 'Letter size', value: `${LETTER_SIZE_DEG}°` },
  ];
}

export default function LetterContrastScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const scale = useDisplayScale();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DISTANCE_MM,
    CHART_DISTANCE_RANGE,
  );
  // Not stored: reopening on a faint step would look like an empty screen.
  const [logCs, setLogCs] = useState(0);
  const { sheet, settingsRow, ...checkProps } = useClippingCheck();

  return (
    <>
      <ChartView
        {...checkProps}
        tool={tool}
        method={LETTER_CONTRAST_METHOD}
        model={createContrastModel(distance.distanceMm, scale)}
        distance={distance}
        level={logCs}
        onLevelChange={setLogCs}
        levelName="Step"
        formatLevel={formatLogCs}
        listReadings={listStepReadings}
        summarizeScore={summarizeContrastScore}
        forcesMaxBrightness
        stripScale={<ContrastScale />}
        settingsForm={
          <>
            <ChartTypeField tool={tool} />
            {settingsRow}
          </>
        }
      />
      {sheet}
    </>
  );
}
