import { statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'libsql';
import { Refusal } from '../Refusal.js';
import { isLocked } from './lock.js';
import { MIGRATIONS } from './migrations/index.js';

/** @typedef {string | number | Buffer | null} Parameter */

const LOCK_WAIT_MS = 5_000;
const PURGE_RETRY_MS = 100;
const PURGE_PATIENCE_MS = 2_000;

/** @param {string} file */
const inodeOf = (file) => statSync(file, { bigint: true, throwIfNoEntry: false })?.ino;

/** @param {string} file */
function connect(file) {
  const sqlite = new Sqlite(file);
  // A commit is on disk before it is confirmed, and erased data leaves no trace in the file.
  sqlite.exec(`
    PRAGMA busy_timeout = ${LOCK_WAIT_MS};
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA user_version;
  `);
  // The read above has opened the write-ahead log, so both files exist.
  const opened = [file, `${file}-wal`].map((name) => ({ name, inode: inodeOf(name) }));

  /** @type {Map<string, Sqlite.Statement>} */
  const statements = new Map();
  /** @type {Set<() => void>} */
  const commitWatchers = new Set();
  /** @type {Promise<void> | null} */
  let purging = null;
  let closed = false;

  /** libsql aborts the whole process if it is used once closed, as by a request that ends late. */
  function requireOpen() {
    if (closed) throw new Error('The database is closed.');
  }

  /** Writes to a deleted or moved file still succeed, but the next start would not find them. */
  function requireInPlace() {
    if (opened.every(({ name, inode }) => inodeOf(name) === inode)) return;
    throw new Refusal(
      'folderGone',
      "The server's data folder was deleted, moved or replaced while it was in use. " +
        'Stop the server, put the folder back or restore a backup, and start it again.',
    );
  }

  /** @param {string} sql */
  function prepared(sql) {
    requireOpen();
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  /**
   * Joins a transaction that is already open.
   * @template Result
   * @param {'IMMEDIATE' | 'DEFERRED'} mode
   * @param {() => Result} work
   */
  function within(mode, work) {
    requireOpen();
    if (sqlite.inTransaction) return work();
    sqlite.exec(`BEGIN ${mode}`);
    let result;
    try {
      result = work();
      sqlite.exec('COMMIT');
    } catch (error) {
      // SQLite has already rolled back after some errors, a full disk among them.
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      throw error;
    }
    if (mode === 'IMMEDIATE') {
      requireInPlace();
      for (const watcher of commitWatchers) watcher();
    }
    return result;
  }

  /**
   * Fails at once, where it would wait for another process.
   * @template Result
   * @param {() => Result} work
   */
  function unlessLocked(work) {
    requireOpen();
    sqlite.exec('PRAGMA busy_timeout = 0');
    try {
      return work();
    } finally {
      sqlite.exec(`PRAGMA busy_timeout = ${LOCK_WAIT_MS}`);
    }
  }

  /** Empties the write-ahead log into the main file, unless another process is in the way. */
  function emptyLog() {
    const [result] = unlessLocked(() => prepared('PRAGMA wal_checkpoint(TRUNCATE)').all());
    return /** @type {{ busy: number }} */ (result).busy === 0;
  }

  async function emptyLogSoon() {
    while (!closed && !emptyLog()) await sleep(PURGE_RETRY_MS, null, { ref: false });
  }

  return {
    unlessLocked,
    requireInPlace,
    isInTransaction: () => sqlite.inTransaction,

    /**
     * @param {string} sql
     * @param {Parameter[]} parameters
     * @returns {any[]}
     */
    all: (sql, ...parameters) => prepared(sql).all(parameters),

    /**
     * Takes the write lock first: libsql never resets a statement that had to give up on it, and
     * every later commit would fail.
     * @param {string} sql
     * @param {Parameter[]} parameters
     */
    run: (sql, ...parameters) => within('IMMEDIATE', () => prepared(sql).run(parameters)),

    /** @param {string} sql */
    exec: (sql) => void sqlite.exec(sql),

    /** @type {<Result>(work: () => Result) => Result} */
    transaction: (work) => within('IMMEDIATE', work),

    /**
     * One view of the data, without the write lock. It may write temporary tables.
     * @type {<Result>(work: () => Result) => Result}
     */
    reading: (work) => within('DEFERRED', work),

    /** @param {() => void} watcher Called after each of this connection's commits. */
    watchCommits(watcher) {
      commitWatchers.add(watcher);
      return () => void commitWatchers.delete(watcher);
    },

    /**
     * Drops the copies of erased data that the write-ahead log still holds. It gives false if
     * another process's read is holding that up, and goes on trying.
     */
    async purge() {
      purging ??= emptyLogSoon().finally(() => (purging = null));
      const patience = new AbortController();
      return Promise.race([
        purging.then(() => !closed),
        sleep(PURGE_PATIENCE_MS, false, { signal: patience.signal }),
      ]).finally(() => patience.abort());
    },

    close() {
      if (closed) return;
      emptyLog();
      closed = true;
      sqlite.close();
    },
  };
}

/** @typedef {ReturnType<typeof connect>} Database */

/**
 * Opens the SQLite file and brings it to the present format.
 * @param {string} file
 * @param {{ migrateAlone?: boolean }} [options] Refuses to migrate a file that others have open.
 */
export function openDatabase(file, { migrateAlone } = {}) {
  const db = connect(file);
  const version = () => db.all('PRAGMA user_version')[0].user_version;
  if (version() > MIGRATIONS.length) {
    throw new Refusal('conflict', `A newer release wrote ${file}. Upgrade to open it.`);
  }
  if (version() === MIGRATIONS.length) return db;

  // An older release that is serving would go on writing its own format. Every open connection
  // holds a shared lock on the file, so an exclusive one shows that there is none.
  const mustBeAlone = migrateAlone && version() > 0;
  if (mustBeAlone) db.exec('PRAGMA locking_mode = EXCLUSIVE');
  try {
    db.transaction(() => {
      for (const migrate of MIGRATIONS.slice(version())) migrate(db);
      db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  } catch (error) {
    if (!mustBeAlone || !isLocked(error)) throw error;
    throw new Refusal(
      'conflict',
      `An older release is using ${file}, so nothing was changed. Stop that server, and try again.`,
    );
  } finally {
    if (mustBeAlone) db.exec('PRAGMA locking_mode = NORMAL; PRAGMA user_version');
  }
  return db;
}
