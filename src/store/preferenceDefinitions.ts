import { z, type ZodType } from 'zod';

import type { DistanceUnit } from '../types/distance';

/** A stored flag. A missing or unreadable value gives `defaultValue`. */
export interface Preference<Value> {
  /** Stored on users' devices, so it never changes. */
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

export const DISCLAIMER_ACCEPTED_AT: Preference<string | null> = {
  key: 'disclaimerAcceptedAt',
  schema: z.string(),
  defaultValue: null,
};

export const DISTANCE_UNIT: Preference<DistanceUnit> = {
  key: 'distanceUnit',
  schema: z.enum(['m', 'ft']),
  defaultValue: 'm',
};

/** Kept for each tool, so that a near distance never leaks into a distance chart. */
export function createDistancePreference(
  toolId: string,
  defaultDistanceMm: number,
): Preference<number> {
  return {
    key: `distanceMm:${toolId}`,
    schema: z.number().positive(),
    defaultValue: defaultDistanceMm,
  };
}
