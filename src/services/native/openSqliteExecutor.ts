import SQLite from 'react-native-sqlite-storage';

import type {
  SqlExecutor,
  SqlStatement,
  SqlValue,
} from '../../storage/SqlExecutor';

type FailureCallback = (failure: unknown) => void;

/** The library's real callbacks. Its published types lack `sqlBatch` and misdescribe `executeSql`. */
interface Database {
  executeSql(
    sql: string,
    parameters: readonly SqlValue[],
    onSuccess: (result: { rows: { raw(): unknown[] } }) => void,
    onFailure: FailureCallback,
  ): void;
  sqlBatch(
    statements: readonly SqlStatement[],
    onSuccess: () => void,
    onFailure: FailureCallback,
  ): void;
}

/** A failure can be an Error, a `{ message, code }` object or a string. */
function createError(failure: unknown): Error {
  return new Error(
    `SQLite failed: ${(failure as { message?: string } | undefined)?.message ?? failure}`,
  );
}

/** Uses the callback API: in promise mode a failed open resolves, and a failed statement never settles. */
export async function openSqliteExecutor(): Promise<SqlExecutor> {
  const database = await new Promise<Database>((resolve, reject) => {
    SQLite.openDatabase(
      // On iOS, `default` is Library/LocalDatabase, which is excluded from backups.
      { name: 'arcmin.db', location: 'default' },
      openedDatabase => resolve(openedDatabase as unknown as Database),
      failure => reject(createError(failure)),
    );
  });
  return {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      new Promise<Row[]>((resolve, reject) =>
        database.executeSql(
          sql,
          parameters,
          result => resolve(result.rows.raw() as Row[]),
          failure => reject(createError(failure)),
        ),
      ),
    executeBatch: statements =>
      new Promise((resolve, reject) =>
        database.sqlBatch(
          statements.map(([sql, parameters = []]) => [sql, parameters]),
          () => resolve(),
          failure => reject(createError(failure)),
        ),
      ),
  };
}
