import { readFileSync } from 'node:fs';

import { openSqlJsDatabase } from '../../test/fakes/openSqlJsDatabase';
import records from '../../test/fixtures/databases/records.json';
import { createIndexes } from '../core/math';
import { SCHEMA_VERSION } from './migrations';
import { NewerSchemaError } from './Repository';

function readFixture(version) {
  return readFileSync(`test/fixtures/databases/version-${version}.sqlite`);
}

it.each(createIndexes(SCHEMA_VERSION).map(index => index + 1))(
  'opens every record of a version %i database',
  async version => {
    const { repository } = await openSqlJsDatabase(readFixture(version));
    await repository.open();

    const [toricReading] = await repository.listToricReadings();
    expect({
      profile: await repository.getProfile(),
      calibration: await repository.getCalibration(),
      favoriteToolIds: await repository.listFavoriteToolIds(),
      recentUse: (await repository.listRecentUses(1))[0],
      glassesProfile: (await repository.listGlassesProfiles())[0],
      lensProfile: (await repository.listLensProfiles())[0],
      toricMeasurement: toricReading,
      result: await repository.getResult(records.result.id),
    }).toMatchObject(records);
  },
);

it('refuses a newer database without changing it', async () => {
  const { repository, database } = await openSqlJsDatabase(
    readFixture(SCHEMA_VERSION),
  );
  database.run('UPDATE schema_version SET version = version + 1');
  const expectedBytes = database.export();

  await expect(repository.open()).rejects.toThrow(NewerSchemaError);
  expect(Buffer.compare(database.export(), expectedBytes)).toBe(0);
});

it('refuses a database that has tables but no version', async () => {
  const { repository, database } = await openSqlJsDatabase(
    readFixture(SCHEMA_VERSION),
  );
  database.run('DROP TABLE schema_version');
  await expect(repository.open()).rejects.toThrow('no such table');
});

it('treats a database with only the table that Android adds as new', async () => {
  const { repository, database } = await openSqlJsDatabase();
  database.run('CREATE TABLE android_metadata (locale TEXT)');
  await repository.open();
  expect(await repository.getProfile()).toBeNull();
});
