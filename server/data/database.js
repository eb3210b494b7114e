import Sqlite from 'libsql';
import { Refusal } from '../Refusal.js';
import { MIGRATIONS } from './migrations.js';

/** @typedef {string | number | null} Parameter */

/** Opens the SQLite file and brings it to the present format. @param {string} file */
export function openDatabase(file) {
  const sqlite = new Sqlite(file);
  // A commit is on disk before it is confirmed, and erased data leaves no trace in the file.
  sqlite.exec(`
    PRAGMA busy_timeout = 10000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);

  /** @type {Map<string, Sqlite.Statement>} */
  const statements = new Map();
  /** @param {string} sql */
  function prepared(sql) {
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  const db = {
    /** @param {string} sql @param {Parameter[]} parameters @returns {any[]} */
    all: (sql, ...parameters) => prepared(sql).all(parameters),

    /** @param {string} sql @param {Parameter[]} parameters */
    run: (sql, ...parameters) => prepared(sql).run(parameters),

    /** Joins a transaction that is already open. @template Result @param {() => Result} work */
    transaction(work) {
      if (sqlite.inTransaction) return work();
      sqlite.exec('BEGIN IMMEDIATE');
      try {
        const result = work();
        sqlite.exec('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, a full disk among them.
        if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
        throw error;
      }
    },

    /** Moves the write-ahead log into the main file, and empties it. */
    checkpoint: () => void sqlite.exec('PRAGMA wal_checkpoint(TRUNCATE)'),

    close() {
      db.checkpoint();
      sqlite.close();
    },
  };

  db.transaction(() => {
    const [{ user_version: version }] = db.all('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new Refusal('conflict', `A newer release wrote ${file}. Upgrade to open it.`);
    }
    for (const [n, migration] of MIGRATIONS.entries()) {
      if (n >= version) sqlite.exec(`${migration}; PRAGMA user_version = ${n + 1}`);
    }
  });
  return db;
}

/** @typedef {ReturnType<typeof openDatabase>} Database */
