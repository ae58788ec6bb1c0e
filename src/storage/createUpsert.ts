import type { SqlStatement, SqlValue } from './SqlExecutor';

/** Inserts or replaces `row`. Its property names are column names, and never user text. */
export function createUpsert(
  tableName: string,
  row: Readonly<Record<string, SqlValue>>,
): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT OR REPLACE INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  ];
}
