import { format } from 'date-fns/format';

import type { ResultContent, SavedResultHeader } from '../types/records';
import type { DataTable, LabeledValue, ResultSummary } from '../types/result';
import { appendUnit } from './formatNumber';

export const DISCLAIMER =
  'Decision support only. The clinician stays responsible.';
export const UNCHECKED_SOURCE_NOTICE =
  'Check against the cited source before use';

export function formatTimestamp(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

export function formatHeadline({ value, unit }: ResultSummary): string {
  return appendUnit(value, unit);
}

function formatLabeledValue({ label, value }: LabeledValue): string {
  return `${label}: ${value}`;
}

function formatTable({
  title,
  columns,
  rows,
  highlightedRowIndexes,
  footnote,
}: DataTable): (string | undefined)[] {
  const rowLines = rows.map(
    (row, index) =>
      row.join(' | ') + (highlightedRowIndexes?.includes(index) ? ' ◀' : ''),
  );
  return [title, columns.join(' | '), ...rowLines, footnote];
}

/** The plain text that "Share" sends, for pasting into clinical notes. */
export function formatResultText(
  header: SavedResultHeader,
  toolTitle: string,
  content: ResultContent,
): string {
  const { inputs, outputs, method } = content;
  const paragraphs = [
    [header.label, `${toolTitle}, ${formatTimestamp(header.createdAt)}`],
    [
      outputs.alert,
      `${outputs.title}: ${formatHeadline(outputs)}`,
      outputs.description,
      ...(outputs.readings ?? []).map(formatLabeledValue),
      ...(outputs.warnings ?? []).map(warning => `Warning: ${warning}`),
      ...(outputs.notes ?? []),
    ],
    ...(outputs.tables ?? []).map(formatTable),
    inputs.map(formatLabeledValue),
    [
      `Method: ${method.name}`,
      method.verification === 'unchecked'
        ? `${UNCHECKED_SOURCE_NOTICE}.`
        : undefined,
      DISCLAIMER,
    ],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
