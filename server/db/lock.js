import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'libsql';

/**
 * Kept from the garbage collector, which would close them and so let go.
 * @type {Set<Sqlite.Database>}
 */
const held = new Set();

/** @param {unknown} error */
export const isLocked = (error) => Object(error).code === 'SQLITE_BUSY';

/**
 * Holds a file until it is let go or the process ends, however it ends. Node has no file lock of its
 * own, so this borrows SQLite's.
 * @param {string} file
 * @returns {(() => void) | null} Lets it go. Null if someone else has it.
 */
export function takeLock(file) {
  // Opening and closing the file would drop a lock that this process already has on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (isLocked(error)) return null;
    throw error;
  }
  held.add(lock);
  return () => void (held.delete(lock) && lock.close());
}
