import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Files, Preferences } from '../../src/services/Services';
import { createSqlRepository } from '../../src/storage/createSqlRepository';
import type { Repository } from '../../src/storage/Repository';
import { previewDevice } from '../previewDevice';
import { createSqlJsExecutor } from './createSqlJsExecutor';
import { assertWritable, type PreviewStorage } from './previewStorage';

const DATABASE_KEY = 'database';
const PREFERENCE_PREFIX = 'preference/';
const IMAGE_PREFIX = 'image/';

export function createPreviewRepository(storage: PreviewStorage): Repository {
  const repository = createSqlRepository(async () => {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new Database(
      storage.read(DATABASE_KEY) as Uint8Array | undefined,
    );
    const executor = createSqlJsExecutor(database);
    return {
      query: executor.query,
      async executeBatch(statements) {
        assertWritable();
        await executor.executeBatch(statements);
        await storage.write(DATABASE_KEY, database.export());
      },
    };
  });
  return {
    ...repository,
    async open() {
      if (previewDevice.getState().failsDatabaseOpen) {
        throw new Error('open rejected because failsDatabaseOpen is true');
      }
      await repository.open();
    },
  };
}

export function createPreviewPreferences(storage: PreviewStorage): Preferences {
  return {
    readAll: async () =>
      Object.fromEntries(
        storage
          .listKeys(PREFERENCE_PREFIX)
          .map(key => [
            key.slice(PREFERENCE_PREFIX.length),
            String(storage.read(key)),
          ]),
      ),
    write: (key, json) => storage.write(PREFERENCE_PREFIX + key, json),
    async clear() {
      await Promise.all(
        storage.listKeys(PREFERENCE_PREFIX).map(storage.remove),
      );
    },
  };
}

/** A temporary file is a data URL, so it has nothing on disk to delete. */
export function createPreviewFiles(storage: PreviewStorage): Files {
  return {
    storeImage: (temporaryUri, relativeUri) =>
      storage.write(IMAGE_PREFIX + relativeUri, temporaryUri),
    resolveImageUri: relativeUri =>
      String(storage.read(IMAGE_PREFIX + relativeUri)),
    listImages: async () =>
      storage.listKeys(IMAGE_PREFIX).map(key => key.slice(IMAGE_PREFIX.length)),
    deleteImage: relativeUri => storage.remove(IMAGE_PREFIX + relativeUri),
    deleteTemporaryFile: async () => {},
    deleteTemporaryFiles: async () => {},
  };
}
