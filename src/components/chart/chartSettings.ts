import { z } from 'zod';

import { ACUITY_LINES } from '../../core/acuityNotation';
import type { Preference } from '../../store/preferenceDefinitions';

const lineSchema = z.literal(ACUITY_LINES.map(line => line.logMar));

const chartSettingsSchema = z.object({
  lineLogMar: lineSchema,
  largestLogMar: lineSchema,
  smallestLogMar: lineSchema,
  layout: z.enum(['single', 'line', 'multiLine']),
  hasCrowding: z.boolean(),
  isMirrored: z.boolean(),
});

export type ChartSettings = z.infer<typeof chartSettingsSchema>;

export const DEFAULT_CHART_SETTINGS: ChartSettings = {
  lineLogMar: 0.2,
  largestLogMar: 1.3,
  smallestLogMar: -0.3,
  layout: 'line',
  hasCrowding: false,
  isMirrored: false,
};

const changedSettingsSchema = chartSettingsSchema.partial().refine(changes => {
  const settings = { ...DEFAULT_CHART_SETTINGS, ...changes };
  return settings.largestLogMar >= settings.smallestLogMar;
});

/**
 * Holds only the settings that the user changed, so each chart keeps its own defaults.
 * Kept for each tool, so that mirror mode never leaks into another chart.
 */
export function createChartPreference(
  toolId: string,
): Preference<Partial<ChartSettings>> {
  return {
    key: `chart:${toolId}`,
    schema: changedSettingsSchema,
    defaultValue: {},
  };
}
