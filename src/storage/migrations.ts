import { NewerSchemaError } from './Repository';
import type { SqlExecutor, SqlStatement } from './SqlExecutor';

/**
 * Entry n upgrades schema version n to n + 1. A released entry never changes: append one,
 * and add its database to test/fixtures/databases.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE schema_version (version INTEGER NOT NULL)',
    'CREATE TABLE pending_erase (requestedAt TEXT NOT NULL)',
    `CREATE TABLE profile (
      id TEXT PRIMARY KEY NOT NULL,
      displayName TEXT,
      profession TEXT NOT NULL,
      subspecialty TEXT NOT NULL,
      disclaimerAcceptedAt TEXT NOT NULL)`,
    `CREATE TABLE screen_calibration (
      id TEXT PRIMARY KEY NOT NULL,
      deviceModel TEXT NOT NULL,
      pixelRatio REAL NOT NULL,
      shortSideDp REAL NOT NULL,
      longSideDp REAL NOT NULL,
      pxPerMm REAL NOT NULL CHECK (pxPerMm > 0),
      method TEXT NOT NULL CHECK (method IN ('card', 'system')),
      updatedAt TEXT NOT NULL)`,
    `CREATE TABLE glasses_profile (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      redHex TEXT NOT NULL,
      greenHex TEXT NOT NULL,
      backgroundHex TEXT NOT NULL,
      redLensEye TEXT NOT NULL CHECK (redLensEye IN ('right', 'left')),
      isDefault INTEGER NOT NULL)`,
    `CREATE TABLE lens_profile (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      aConstant REAL NOT NULL,
      personalizedAcdMm REAL,
      surgeonFactorMm REAL,
      a0Mm REAL,
      a1 REAL,
      a2 REAL)`,
    'CREATE TABLE favorite (toolId TEXT PRIMARY KEY NOT NULL, position INTEGER NOT NULL)',
    'CREATE TABLE recent_use (toolId TEXT PRIMARY KEY NOT NULL, usedAt TEXT NOT NULL)',
    `CREATE TABLE saved_result (
      id TEXT PRIMARY KEY NOT NULL,
      toolId TEXT NOT NULL,
      label TEXT NOT NULL CHECK (length(label) <= 60),
      foldedLabel TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      outputs TEXT NOT NULL,
      inputs TEXT NOT NULL,
      method TEXT NOT NULL)`,
    'CREATE INDEX saved_result_by_date ON saved_result (createdAt, id, toolId, foldedLabel)',
    'CREATE INDEX saved_result_by_tool ON saved_result (toolId, createdAt, id)',
    `CREATE TABLE saved_image (
      resultId TEXT NOT NULL,
      position INTEGER NOT NULL,
      imageUri TEXT NOT NULL,
      PRIMARY KEY (resultId, position))`,
    `CREATE TABLE toric_reading (
      resultId TEXT PRIMARY KEY NOT NULL,
      stage TEXT NOT NULL CHECK (stage IN ('preop', 'postop')),
      eye TEXT NOT NULL CHECK (eye IN ('right', 'left')),
      targetAxisDeg INTEGER NOT NULL,
      measuredAxisDeg REAL NOT NULL,
      measuredRollDeg REAL NOT NULL)`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** The app's tables. Android adds `android_metadata` to every database. */
export async function listTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ name: string }>(
    `SELECT name FROM sqlite_master
      WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != 'android_metadata'`,
  );
  return rows.map(row => row.name);
}

async function readSchemaVersion(executor: SqlExecutor): Promise<number> {
  if ((await listTableNames(executor)).length === 0) {
    return 0;
  }
  const [row] = await executor.query<{ version: number }>(
    'SELECT version FROM schema_version',
  );
  if (!row) {
    throw new Error('schema_version must hold one row, received 0');
  }
  return row.version;
}

export function createMigrationStatements(fromVersion: number): SqlStatement[] {
  return [
    ...MIGRATIONS.slice(fromVersion).flatMap(migration =>
      migration.map((sql): SqlStatement => [sql]),
    ),
    ['DELETE FROM schema_version'],
    ['INSERT INTO schema_version (version) VALUES (?)', [SCHEMA_VERSION]],
  ];
}

/** Upgrades in one transaction, so that an interrupted upgrade leaves the old version whole. */
export async function migrateDatabase(executor: SqlExecutor): Promise<void> {
  const storedVersion = await readSchemaVersion(executor);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  }
  if (storedVersion < SCHEMA_VERSION) {
    await executor.executeBatch(createMigrationStatements(storedVersion));
  }
}
