/** Format 3's settings of the business. */

/** @param {import('../../database.js').Database} db */
export const migrate = (db) =>
  db.exec('CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT');
