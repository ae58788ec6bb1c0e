import { createStore, del, entries, set } from 'idb-keyval';

import { previewDevice } from '../previewDevice';

type StoredValue = string | Uint8Array;

export interface PreviewStorage {
  read: (key: string) => StoredValue | undefined;
  listKeys: (prefix: string) => string[];
  write: (key: string, value: StoredValue) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export function assertWritable(): void {
  if (previewDevice.getState().failsWrites) {
    throw new Error('write rejected because failsWrites is true');
  }
}

/** The preview device's disk. A persistent one is kept in IndexedDB across reloads. */
export async function openPreviewStorage(
  isPersistent: boolean,
): Promise<PreviewStorage> {
  const store = isPersistent ? createStore('arcmin-preview', 'entries') : null;
  const values = new Map(
    store ? await entries<string, StoredValue>(store) : [],
  );
  return {
    read: key => values.get(key),
    listKeys: prefix =>
      [...values.keys()].filter(key => key.startsWith(prefix)),
    async write(key, value) {
      assertWritable();
      values.set(key, value);
      await (store && set(key, value, store));
    },
    async remove(key) {
      values.delete(key);
      await (store && del(key, store));
    },
  };
}
