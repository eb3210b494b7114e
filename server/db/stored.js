/** A database file as it is. Opening it as a business would migrate it. */
import { writeFileSync } from 'node:fs';
import Sqlite from 'libsql';

/** @param {string} file */
export function openStored(file) {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  /** @type {(sql: string, ...parameters: string[]) => any[]} */
  const all = (sql, ...parameters) => sqlite.prepare(sql).all(parameters);

  return {
    all,
    /** @returns {number} */
    format: () => all('PRAGMA user_version')[0].user_version,

    /**
     * The first account's id tells one business from another, since no account's row is deleted.
     * @returns {string | null}
     */
    businessId: () => all('SELECT id FROM users ORDER BY rowid LIMIT 1')[0]?.id ?? null,

    /**
     * One read of the database, which no write holds up or starves.
     * @param {string} copy
     */
    copyTo(copy) {
      writeFileSync(copy, '', { mode: 0o600 });
      all('VACUUM INTO ?', copy);
    },

    close: () => void sqlite.close(),
  };
}

/** @typedef {ReturnType<typeof openStored>} Stored */

/**
 * @template Result
 * @param {string} file
 * @param {(stored: Stored) => Result} read
 */
export function readStored(file, read) {
  const stored = openStored(file);
  try {
    return read(stored);
  } finally {
    stored.close();
  }
}
