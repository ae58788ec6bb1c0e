import type { Database } from 'sql.js';

import type { SqlExecutor, SqlValue } from '../../src/storage/SqlExecutor';

/** Runs the app's SQL on sql.js, in the preview and in tests. */
export function createSqlJsExecutor(database: Database): SqlExecutor {
  return {
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters = []]) =>
          database.run(sql, [...parameters]),
        );
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
