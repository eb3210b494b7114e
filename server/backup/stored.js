/** Reads of a database file as it is. Opening it as a business would migrate it. */
import path from 'node:path';
import Sqlite from 'libsql';

/**
 * @param {string} file
 * @param {string} sql
 * @param {string[]} parameters
 * @returns {any[]}
 */
export function query(file, sql, ...parameters) {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  try {
    return sqlite.prepare(sql).all(parameters);
  } finally {
    sqlite.close();
  }
}

/**
 * Its first account's id tells one business from another, since no account's row is ever deleted.
 * @param {string} file
 * @returns {string | null}
 */
export const businessIdOf = (file) =>
  query(file, 'SELECT id FROM users ORDER BY rowid LIMIT 1')[0]?.id ?? null;

/**
 * The names of the photo files that the database refers to.
 * @param {string} file
 * @returns {Set<string>}
 */
export function photoHandlesIn(file) {
  const [{ user_version: format }] = query(file, 'PRAGMA user_version');
  const all =
    format === 1
      ? "SELECT body ->> 'remoteHandle' AS handle FROM operations"
      : 'SELECT remote_handle AS handle FROM photos';
  return new Set(query(file, `${all} WHERE handle IS NOT NULL`).map(({ handle }) => handle));
}

/** @param {string} photoFile A photo or its thumbnail. */
export const handleOf = (photoFile) => path.basename(photoFile).split('.')[0];

/**
 * @param {Set<string>} handles
 * @param {string[]} photoFiles
 */
export function countPhotos(handles, photoFiles) {
  const names = new Set(photoFiles.map((file) => path.basename(file)));
  const photos = [...handles].filter((handle) => names.has(`${handle}.jpg`)).length;
  return { photos, missing: handles.size - photos };
}
