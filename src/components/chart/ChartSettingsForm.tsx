import type { ReactElement } from 'react';

import { ACUITY_LINES, formatSnellen } from '../../core/acuityNotation';
import { formatDecimal } from '../../core/formatNumber';
import { useDistanceUnit } from '../../hooks/usePreference';
import type { ToolDefinition } from '../../types/tool';
import { Grid } from '../ui/Grid';
import { listOptions } from '../ui/option';
import { SegmentedField } from '../ui/SegmentedField';
import { SelectField } from '../ui/SelectField';
import { SwitchRow } from '../ui/SwitchRow';
import type { ChartSettings } from './chartSettings';
import { ChartTypeField } from './ChartTypeField';

const LAYOUT_OPTIONS = listOptions<ChartSettings['layout']>({
  single: 'Single',
  line: 'Full line',
  multiLine: 'Multi-line',
});

interface ChartSettingsFormProps {
  tool: ToolDefinition;
  settings: ChartSettings;
  onChange: (changes: Partial<ChartSettings>) => void;
  /** Off for running text. Defaults to true. */
  allowsCrowding?: boolean;
}

export function ChartSettingsForm({
  tool,
  settings,
  onChange,
  allowsCrowding = true,
}: ChartSettingsFormProps): ReactElement {
  const unit = useDistanceUnit();
  const lineOptions = ACUITY_LINES.map(({ logMar }) => ({
    value: String(logMar),
    label: `${formatDecimal(logMar, 1)} · ${formatSnellen(logMar, unit)}`,
  }));

  return (
    <>
      <ChartTypeField tool={tool} />
      <SegmentedField
        label="Show"
        options={LAYOUT_OPTIONS}
        value={settings.layout}
        onChange={layout => onChange({ layout })}
      />
      <Grid columnCount={2}>
        <SelectField
          label="Largest line"
          options={lineOptions.filter(
            ({ value }) => Number(value) >= settings.smallestLogMar,
          )}
          value={String(settings.largestLogMar)}
          onChange={value => onChange({ largestLogMar: Number(value) })}
        />
        <SelectField
          label="Smallest line"
          options={lineOptions.filter(
            ({ value }) => Number(value) <= settings.largestLogMar,
          )}
          value={String(settings.smallestLogMar)}
          onChange={value => onChange({ smallestLogMar: Number(value) })}
        />
      </Grid>
      {allowsCrowding && settings.layout !== 'multiLine' && (
        <SwitchRow
          label="Crowding bars"
          description="Half an optotype from each edge"
          value={settings.hasCrowding}
          onChange={hasCrowding => onChange({ hasCrowding })}
        />
      )}
    </>
  );
}
