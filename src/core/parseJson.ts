import type { ZodType } from 'zod';

/** Returns null unless `json` is valid JSON that matches `schema`. */
export function parseJson<Value>(
  json: string,
  schema: ZodType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
