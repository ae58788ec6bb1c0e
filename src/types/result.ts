import { z } from 'zod';

// Saved results store these shapes as JSON. A new property must be optional, or
// come with a migration, so that every stored result still parses.

export const labeledValueSchema = z.object({
  label: z.string(),
  value: z.string(),
});

const dataTableSchema = z.object({
  title: z.string().optional(),
  columns: z.array(z.string()).readonly(),
  rows: z.array(z.array(z.string()).readonly()).readonly(),
  highlightedRowIndexes: z.array(z.number()).readonly().optional(),
  footnote: z.string().optional(),
});

const vectorDrawingSchema = z.object({
  /** Shown under the drawing and read by screen readers. */
  caption: z.string(),
  width: z.number(),
  height: z.number(),
  backgroundColor: z.string(),
  paths: z
    .array(
      z.object({
        d: z.string(),
        fill: z.string().optional(),
        stroke: z.string().optional(),
        strokeWidth: z.number().optional(),
      }),
    )
    .readonly(),
  /** Text centred on (x, y). */
  labels: z
    .array(
      z.object({
        text: z.string(),
        x: z.number(),
        y: z.number(),
        size: z.number(),
        color: z.string(),
      }),
    )
    .readonly()
    .optional(),
});

export const resultSummarySchema = z.object({
  /** What the value is, with the eye if there is one: "Lens power · Right eye". */
  title: z.string(),
  value: z.string(),
  unit: z.string().optional(),
  description: z.string().optional(),
  /** An urgent finding, shown in red before everything else. */
  alert: z.string().optional(),
  /** Short secondary values, shown in the card's inset panel. */
  readings: z.array(labeledValueSchema).readonly().optional(),
  warnings: z.array(z.string()).readonly().optional(),
  notes: z.array(z.string()).readonly().optional(),
  tables: z.array(dataTableSchema).readonly().optional(),
  drawings: z.array(vectorDrawingSchema).readonly().optional(),
});

export const methodSourceSchema = z.object({
  /** The method's authors or name: "Sanders, Retzlaff and Kraff". */
  name: z.string(),
  /** `unchecked` adds "Check against the cited source before use" to the result card. */
  verification: z.enum(['crossChecked', 'unchecked']),
  paragraphs: z.array(z.string()).readonly(),
  formulas: z.array(z.string()).readonly().optional(),
  tables: z.array(dataTableSchema).readonly().optional(),
  /** Rules that Arcmin adds and the cited authors did not publish. */
  appRules: z.array(z.string()).readonly().optional(),
  citations: z.array(z.string()).readonly(),
});

export type LabeledValue = z.infer<typeof labeledValueSchema>;
export type DataTable = z.infer<typeof dataTableSchema>;
export type VectorDrawing = z.infer<typeof vectorDrawingSchema>;
export type ResultSummary = z.infer<typeof resultSummarySchema>;
export type MethodSource = z.infer<typeof methodSourceSchema>;
