import initSqlJs from 'sql.js';

import { createSqlJsExecutor } from '../../dev/standIns/createSqlJsExecutor';
import { createSqlRepository } from '../../src/storage/createSqlRepository';

/** The real SQL repository, not yet opened, on an empty database or on the file in `bytes`. */
export async function openSqlJsDatabase(bytes?) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  const executor = createSqlJsExecutor(database);
  return {
    database,
    executor,
    repository: createSqlRepository(async () => executor),
  };
}
