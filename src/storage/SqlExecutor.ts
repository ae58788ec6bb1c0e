export type SqlValue = string | number | null;

export type SqlStatement = readonly [
  sql: string,
  parameters?: readonly SqlValue[],
];

/**
 * One open SQLite database. SQL must run on SQLite 3.9 (older Android): no UPSERT,
 * RETURNING or JSON functions, one statement a string and no leading comment.
 */
export interface SqlExecutor {
  /** Runs one statement outside a transaction. `Row` names the selected columns. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs all of `statements` in one transaction, or none of them. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
}
