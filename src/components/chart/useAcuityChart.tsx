import { useMemo, type ReactElement } from 'react';

import { ACUITY_LINES } from '../../core/acuityNotation';
import {
  createAcuityModel,
  type AcuityModelOptions,
} from '../../core/chart/acuityModel';
import {
  listLineReadings,
  summarizeAcuityScore,
} from '../../core/chart/acuityResult';
import { CHART_DISTANCE_RANGE } from '../../core/distance';
import { formatDecimal } from '../../core/formatNumber';
import { clamp } from '../../core/math';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { useDistanceUnit, usePreference } from '../../hooks/usePreference';
import { useTestDistance } from '../../hooks/useTestDistance';
import type { ToolDefinition } from '../../types/tool';
import { SwitchRow } from '../ui/SwitchRow';
import type { ChartDefinition } from './chartDefinition';
import {
  createChartPreference,
  DEFAULT_CHART_SETTINGS,
  type ChartSettings,
} from './chartSettings';
import { ChartSettingsForm } from './ChartSettingsForm';
import type { ChartViewProps } from './chartViewProps';

export interface AcuityChart {
  /** A complete chart. A screen overrides the props in which it differs. */
  viewProps: ChartViewProps;
  modelOptions: AcuityModelOptions;
  settings: ChartSettings;
  updateSettings: (changes: Partial<ChartSettings>) => void;
  /** For the settings form of a chart that replaces the Mirror action. */
  mirrorSwitch: ReactElement;
}

function describePresentation({
  layout,
  hasCrowding,
  isMirrored,
}: ChartSettings): string {
  return [
    layout === 'single' ? 'Single' : 'Line',
    hasCrowding && layout !== 'multiLine' && 'crowding bars',
    isMirrored && 'mirror',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The stored settings, distance and model of a chart whose levels are logMAR lines. */
export function useAcuityChart(
  tool: ToolDefinition,
  definition: ChartDefinition,
): AcuityChart {
  const scale = useDisplayScale();
  const unit = useDistanceUnit();
  const distance = useTestDistance(
    tool.id,
    definition.defaultDistanceMm,
    definition.distanceRange ?? CHART_DISTANCE_RANGE,
  );
  const preference = useMemo(() => createChartPreference(tool.id), [tool.id]);
  const [changedSettings, storeChangedSettings] = usePreference(preference);
  const settings = {
    ...DEFAULT_CHART_SETTINGS,
    ...definition.defaultSettings,
    ...changedSettings,
  };
  const { largestLogMar, smallestLogMar, isMirrored } = settings;
  const updateSettings = (changes: Partial<ChartSettings>): void =>
    storeChangedSettings({ ...changedSettings, ...changes });

  const modelOptions: AcuityModelOptions = {
    optotypeSet: definition.optotypeSet,
    distanceMm: distance.distanceMm,
    scale,
    levels: ACUITY_LINES.map(line => line.logMar).filter(
      logMar => logMar <= largestLogMar && logMar >= smallestLogMar,
    ),
    layout: settings.layout,
    hasCrowding: settings.hasCrowding,
    isMirrored,
  };

  const viewProps: ChartViewProps = {
    tool,
    method: definition.method,
    model: createAcuityModel(modelOptions),
    distance,
    level: clamp(settings.lineLogMar, smallestLogMar, largestLogMar),
    onLevelChange: lineLogMar => updateSettings({ lineLogMar }),
    levelName: 'Line',
    formatLevel: logMar => formatDecimal(logMar, 1),
    listReadings: logMar => listLineReadings(logMar, unit),
    summarizeScore: (score, eye) =>
      summarizeAcuityScore(score, eye, { name: 'Acuity', unit }),
    conditions: [
      { label: 'Presentation', value: describePresentation(settings) },
    ],
    isMirrored,
    action: {
      icon: 'swap-horizontal',
      label: 'Mirror',
      isActive: isMirrored,
      onPress: () => updateSettings({ isMirrored: !isMirrored }),
    },
    settingsForm: (
      <ChartSettingsForm
        tool={tool}
        settings={settings}
        onChange={updateSettings}
      />
    ),
  };
  const mirrorSwitch = (
    <SwitchRow
      label="Mirror"
      description="Flips the chart for use with a mirror"
      value={isMirrored}
      onChange={value => updateSettings({ isMirrored: value })}
    />
  );
  return { viewProps, modelOptions, settings, updateSettings, mirrorSwitch };
}
