import { createSampleResult } from '../../dev/sampleData';
import { openSqlJsDatabase } from '../../test/fakes/openSqlJsDatabase';
import { DATABASE_TIMEOUT_MS } from './createSqlRepository';

async function openWithResults() {
  const opened = await openSqlJsDatabase();
  await opened.repository.open();
  await opened.repository.saveResult(createSampleResult(0));
  await opened.repository.saveResult(createSampleResult(1));
  return opened;
}

it.each(['{broken', '{"title":3}'])(
  'lists a row whose outputs are %p as unreadable, beside the others',
  async json => {
    const { repository, database } = await openWithResults();
    database.run(
      "UPDATE saved_result SET outputs = ? WHERE id = 'sample-result-0'",
      [json],
    );
    const items = await repository.listResults({ limit: 10 });
    expect(items.map(item => item.outputs?.value)).toEqual([
      undefined,
      '20.05',
    ]);
  },
);

it('rejects a write that never settles', async () => {
  const { repository, executor } = await openWithResults();
  jest.useFakeTimers();
  executor.executeBatch = () => new Promise(() => {});
  const write = repository.saveResult(createSampleResult(2));
  jest.advanceTimersByTime(DATABASE_TIMEOUT_MS);
  await expect(write).rejects.toThrow('timed out');
});

it('keeps the earlier row when its replacement violates a constraint', async () => {
  const { repository } = await openWithResults();
  await expect(
    repository.saveResult(createSampleResult(0, { label: 'x'.repeat(61) })),
  ).rejects.toThrow('CHECK');
  expect((await repository.getResult('sample-result-0')).label).toBe(
    'Morning list, case 1',
  );
});

it('leaves no label in the file after an erase', async () => {
  const { repository, database } = await openWithResults();
  await repository.beginErase();
  await repository.finishErase();
  expect(Buffer.from(database.export()).includes('Morning list')).toBe(false);
});
