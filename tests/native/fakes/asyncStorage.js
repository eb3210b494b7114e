import { Platform } from 'react-native';
import { disk } from './disk.js';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export const database = {
  /** Values by key. The app has one database, so its name is ignored. */
  entries: new Map(),
  reset: () => database.entries.clear(),
};

function read(key) {
  const value = database.entries.get(key) ?? null;
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return { key, value };
}

/** The legacy store, whose batches are not atomic on iOS, is left out so that using it fails. */
export const asyncStorageModule = {
  getKeys: async () => [...database.entries.keys()],
  getValues: async (_name, keys) => keys.map(read),
  async setValues(_name, entries) {
    if (!disk.takeSpace()) throw new Error('database or disk is full');
    for (const { key, value } of entries) database.entries.set(key, value);
    return entries;
  },
  removeValues: async (_name, keys) => keys.forEach((key) => database.entries.delete(key)),
};
