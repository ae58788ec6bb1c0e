import { z } from 'zod';

import { parseJson } from '../core/parseJson';
import { foldSearchText } from '../core/searchText';
import type {
  NewSavedResult,
  SavedResult,
  SavedResultHeader,
  SavedResultListItem,
} from '../types/records';
import {
  labeledValueSchema,
  methodSourceSchema,
  resultSummarySchema,
} from '../types/result';
import { createUpsert } from './createUpsert';
import type { SavedResultQuery } from './Repository';
import type { SqlExecutor, SqlStatement, SqlValue } from './SqlExecutor';

type ResultRow = SavedResultHeader &
  Record<'inputs' | 'outputs' | 'method', string>;

const inputsSchema = z.array(labeledValueSchema);

/** Pages by key rather than by offset, so that a page costs the same at any row count. */
export async function queryResultPage(
  executor: SqlExecutor,
  { searchText, searchToolIds = [], toolId, after, limit }: SavedResultQuery,
): Promise<SavedResultListItem[]> {
  const conditions = ['1'];
  const parameters: SqlValue[] = [];
  if (toolId) {
    conditions.push('toolId = ?');
    parameters.push(toolId);
  }
  if (searchText) {
    // instr, unlike LIKE, gives % and _ no meaning.
    conditions.push(
      `(instr(foldedLabel, ?) > 0 OR toolId IN (${searchToolIds.map(() => '?').join(', ')}))`,
    );
    parameters.push(foldSearchText(searchText), ...searchToolIds);
  }
  if (after) {
    conditions.push('createdAt <= ? AND (createdAt < ? OR id < ?)');
    parameters.push(after.createdAt, after.createdAt, after.id);
  }
  const rows = await executor.query<Omit<ResultRow, 'inputs' | 'method'>>(
    `SELECT id, toolId, label, createdAt, outputs FROM saved_result
      WHERE ${conditions.join(' AND ')} ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => ({
    ...row,
    outputs: parseJson(row.outputs, resultSummarySchema),
  }));
}

/** Seeks from one tool id to the next in the index; DISTINCT would read every row. */
export async function queryResultToolIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.query<{ toolId: string }>(
    `WITH RECURSIVE tools (toolId) AS (
      SELECT min(toolId) FROM saved_result
      UNION ALL
      SELECT (SELECT min(toolId) FROM saved_result WHERE toolId > tools.toolId)
        FROM tools WHERE toolId IS NOT NULL)
    SELECT toolId FROM tools WHERE toolId IS NOT NULL`,
  );
  return rows.map(row => row.toolId);
}

export async function queryResult(
  executor: SqlExecutor,
  id: string,
): Promise<SavedResult | null> {
  const [row] = await executor.query<ResultRow>(
    'SELECT * FROM saved_result WHERE id = ?',
    [id],
  );
  if (!row) {
    return null;
  }
  const imageRows = await executor.query<{ imageUri: string }>(
    'SELECT imageUri FROM saved_image WHERE resultId = ? ORDER BY position',
    [id],
  );
  const inputs = parseJson(row.inputs, inputsSchema);
  const outputs = parseJson(row.outputs, resultSummarySchema);
  const method = parseJson(row.method, methodSourceSchema);
  return {
    id,
    toolId: row.toolId,
    label: row.label,
    createdAt: row.createdAt,
    content: inputs && outputs && method ? { inputs, outputs, method } : null,
    imageUris: imageRows.map(imageRow => imageRow.imageUri),
  };
}

export function createDeleteResultStatements(id: string): SqlStatement[] {
  return [
    ['DELETE FROM saved_image WHERE resultId = ?', [id]],
    ['DELETE FROM toric_reading WHERE resultId = ?', [id]],
    ['DELETE FROM saved_result WHERE id = ?', [id]],
  ];
}

export function createSaveResultStatements(
  result: NewSavedResult,
): SqlStatement[] {
  const { id, toolId, label, createdAt, content, imageUris, toricMeasurement } =
    result;
  return [
    ...createDeleteResultStatements(id),
    createUpsert('saved_result', {
      id,
      toolId,
      label,
      foldedLabel: foldSearchText(label),
      createdAt,
      inputs: JSON.stringify(content.inputs),
      outputs: JSON.stringify(content.outputs),
      method: JSON.stringify(content.method),
    }),
    ...imageUris.map((imageUri, position) =>
      createUpsert('saved_image', { resultId: id, position, imageUri }),
    ),
    ...(toricMeasurement
      ? [createUpsert('toric_reading', { resultId: id, ...toricMeasurement })]
      : []),
  ];
}

export function createRenameResultStatement(
  id: string,
  label: string,
): SqlStatement {
  return [
    'UPDATE saved_result SET label = ?, foldedLabel = ? WHERE id = ?',
    [label, foldSearchText(label), id],
  ];
}
