import { NativeModules } from 'react-native';

import { createSampleResult } from '../../../dev/sampleData';
import { openSqlJsDatabase } from '../../../test/fakes/openSqlJsDatabase';
import { createSqlRepository } from '../../storage/createSqlRepository';

// The library's own JavaScript runs here, over a native module backed by sql.js.
async function installNativeModule({
  bindsSelectAsText = false,
  failsToOpen = false,
} = {}) {
  const { executor } = await openSqlJsDatabase();
  NativeModules.SQLite = {
    open: (_, onSuccess, onFailure) =>
      setImmediate(() => (failsToOpen ? onFailure('locked') : onSuccess())),
    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const { sql, params } of executes) {
        const boundParameters =
          bindsSelectAsText && /^\s*SELECT/.test(sql)
            ? params.map(String)
            : params;
        results.push(
          await executor.query(sql, boundParameters).then(
            rows => ({ type: 'success', result: { rows } }),
            error => ({
              type: 'error',
              result: { message: error.message, code: 0 },
            }),
          ),
        );
      }
      onSuccess(results);
    },
  };
  let adapter;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ NativeModules }));
    adapter = require('./openSqliteExecutor');
  });
  return adapter.openSqliteExecutor;
}

it.each([
  ['iOS', false],
  ['Android', true],
])(
  'runs the repository with the parameter binding of %s',
  async (_, bindsSelectAsText) => {
    const repository = createSqlRepository(
      await installNativeModule({ bindsSelectAsText }),
    );
    await repository.open();
    await repository.saveResult(createSampleResult(0));
    await repository.saveResult(createSampleResult(1));
    expect(
      await repository.listResults({ searchText: 'case', limit: 1 }),
    ).toMatchObject([{ id: 'sample-result-0' }]);
  },
);

it('rejects when the database cannot be opened', async () => {
  const openExecutor = await installNativeModule({ failsToOpen: true });
  await expect(openExecutor()).rejects.toThrow('Could not open database');
});

it('rejects a failed query with its message', async () => {
  const executor = await (await installNativeModule())();
  await expect(executor.query('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

it('rolls a batch back when one statement fails', async () => {
  const executor = await (await installNativeModule())();
  await executor.executeBatch([['CREATE TABLE item (name TEXT NOT NULL)']]);
  const insert = 'INSERT INTO item VALUES (?)';
  await expect(
    executor.executeBatch([
      [insert, ['a']],
      [insert, [null]],
    ]),
  ).rejects.toThrow('NOT NULL');
  expect(await executor.query('SELECT * FROM item')).toEqual([]);
});
