import pTimeout from 'p-timeout';

import { requireDefined } from '../core/requireDefined';
import type {
  GlassesProfile,
  Profile,
  ScreenCalibration,
} from '../types/records';
import { createUpsert } from './createUpsert';
import {
  createMigrationStatements,
  listTableNames,
  migrateDatabase,
} from './migrations';
import type { Repository } from './Repository';
import {
  createDeleteResultStatements,
  createRenameResultStatement,
  createSaveResultStatements,
  queryResult,
  queryResultPage,
  queryResultToolIds,
} from './savedResultQueries';
import type { SqlExecutor, SqlStatement } from './SqlExecutor';

/** react-native-sqlite-storage never settles a call after a batch-level native error. */
export const DATABASE_TIMEOUT_MS = 5000;

type GlassesRow = Omit<GlassesProfile, 'isDefault'> & { isDefault: number };

const ENSURE_DEFAULT_GLASSES: SqlStatement = [
  `UPDATE glasses_profile SET isDefault = 1 WHERE id =
    (SELECT id FROM glasses_profile ORDER BY isDefault DESC, name COLLATE NOCASE LIMIT 1)`,
];

function applyTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return pTimeout(promise, { milliseconds: DATABASE_TIMEOUT_MS });
}

export function createSqlRepository(
  openExecutor: () => Promise<SqlExecutor>,
): Repository {
  let connection: SqlExecutor | undefined;
  const getConnection = (): SqlExecutor =>
    requireDefined(connection, 'connection');
  const executor: SqlExecutor = {
    query: (sql, parameters) =>
      applyTimeout(getConnection().query(sql, parameters)),
    executeBatch: statements =>
      applyTimeout(getConnection().executeBatch(statements)),
  };
  const write = (...statements: SqlStatement[]): Promise<void> =>
    executor.executeBatch(statements);

  return {
    async open() {
      connection ??= await applyTimeout(openExecutor());
      await migrateDatabase(executor);
    },

    async getProfile() {
      const [profile] = await executor.query<Profile>('SELECT * FROM profile');
      return profile ?? null;
    },
    saveProfile: profile =>
      write(['DELETE FROM profile'], createUpsert('profile', { ...profile })),

    async getCalibration() {
      const [calibration] = await executor.query<ScreenCalibration>(
        'SELECT * FROM screen_calibration',
      );
      return calibration ?? null;
    },
    saveCalibration: calibration =>
      write(
        ['DELETE FROM screen_calibration'],
        createUpsert('screen_calibration', { ...calibration }),
      ),

    async listFavoriteToolIds() {
      const rows = await executor.query<{ toolId: string }>(
        'SELECT toolId FROM favorite ORDER BY position',
      );
      return rows.map(row => row.toolId);
    },
    saveFavoriteToolIds: toolIds =>
      write(
        ['DELETE FROM favorite'],
        ...toolIds.map((toolId, position) =>
          createUpsert('favorite', { toolId, position }),
        ),
      ),

    listRecentUses: limit =>
      executor.query('SELECT * FROM recent_use ORDER BY usedAt DESC LIMIT ?', [
        limit,
      ]),
    saveRecentUse: recentUse =>
      write(createUpsert('recent_use', { ...recentUse })),

    async listGlassesProfiles() {
      const rows = await executor.query<GlassesRow>(
        'SELECT * FROM glasses_profile ORDER BY name COLLATE NOCASE',
      );
      return rows.map(row => ({ ...row, isDefault: row.isDefault === 1 }));
    },
    saveGlassesProfile(profile) {
      const isDefault = Number(profile.isDefault);
      return write(
        [
          'UPDATE glasses_profile SET isDefault = 0 WHERE isDefault = ?',
          [isDefault],
        ],
        createUpsert('glasses_profile', { ...profile, isDefault }),
        ENSURE_DEFAULT_GLASSES,
      );
    },
    deleteGlassesProfile: id =>
      write(
        ['DELETE FROM glasses_profile WHERE id = ?', [id]],
        ENSURE_DEFAULT_GLASSES,
      ),

    listLensProfiles: () =>
      executor.query('SELECT * FROM lens_profile ORDER BY name COLLATE NOCASE'),
    saveLensProfile: profile =>
      write(createUpsert('lens_profile', { ...profile })),
    deleteLensProfile: id =>
      write(['DELETE FROM lens_profile WHERE id = ?', [id]]),

    listResults: query => queryResultPage(executor, query),
    listResultToolIds: () => queryResultToolIds(executor),
    getResult: id => queryResult(executor, id),
    saveResult: result => write(...createSaveResultStatements(result)),
    renameResult: (id, label) => write(createRenameResultStatement(id, label)),
    deleteResult: id => write(...createDeleteResultStatements(id)),
    async listImageUris() {
      const rows = await executor.query<{ imageUri: string }>(
        'SELECT imageUri FROM saved_image',
      );
      return rows.map(row => row.imageUri);
    },
    listToricReadings: () =>
      executor.query(
        `SELECT id, label, createdAt, stage, eye, targetAxisDeg, measuredAxisDeg, measuredRollDeg
          FROM toric_reading JOIN saved_result ON id = resultId ORDER BY createdAt DESC, id DESC`,
      ),

    async beginErase() {
      const tableNames = await listTableNames(executor);
      await write(
        ...tableNames.map((tableName): SqlStatement => [
          `DROP TABLE ${tableName}`,
        ]),
        ...createMigrationStatements(0),
        createUpsert('pending_erase', {
          requestedAt: new Date().toISOString(),
        }),
      );
    },
    async isErasePending() {
      return (
        (await executor.query('SELECT requestedAt FROM pending_erase')).length >
        0
      );
    },
    async finishErase() {
      await executor.query('VACUUM');
      await write(['DELETE FROM pending_erase']);
    },
  };
}
