import { z } from 'zod';

import { ACUITY_LINES } from '../../core/acuityNotation';
import type { Preference } from '../../store/preferenceDefinitions';

const lineSchema = z.literal(ACUITY_LINES.map(line => line.logMar));

const chartSettingsSchema = z
  .object({
    lineLogMar: lineSchema,
    largestLogMar: lineSchema,
    smallestLogMar: lineSchema,
    layout: z.enum(['single', 'line']),
    hasCrowding: z.boolean(),
    isMirrored: z.boolean(),
  })
  .refine(settings => settings.largestLogMar >= settings.smallestLogMar);

export type ChartSettings = z.infer<typeof chartSettingsSchema>;

/** Kept for each tool, so that mirror mode never leaks into another chart. */
export function createChartPreference(
  toolId: string,
  hasCrowdingByDefault = false,
): Preference<ChartSettings> {
  return {
    key: `chart:${toolId}`,
    schema: chartSettingsSchema,
    defaultValue: {
      lineLogMar: 0.2,
      largestLogMar: 1.3,
      smallestLogMar: -0.3,
      layout: 'line',
      hasCrowding: hasCrowdingByDefault,
      isMirrored: false,
    },
  };
}
