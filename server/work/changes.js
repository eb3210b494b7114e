/** Follows the log of changes, which triggers write, and tells whoever is waiting. */
import { randomBytes } from 'node:crypto';

/**
 * An empty `stopId` is the whole day. An empty `date` is the whole crew, or with the `stopId`
 * "hours" only its people's hours.
 * @typedef {{ crewId: string, date: string, stopId: string }} Change
 * @typedef {(batch: Change[], sessionId: string | null) => void} Watcher
 */

/** Another process's commits, such as the command line's, can only be noticed by looking. */
const LOOK_EVERY_MS = 200;
const COLUMNS = 'crew_id AS crewId, date, stop_id AS stopId';

/** @param {import('../db/business.js').Business} business */
export function followChanges({ db }) {
  // A restored folder reuses positions, so a cursor holds for one run of the server.
  const run = randomBytes(6).toString('base64url');
  /** @type {Set<Watcher>} */
  const watchers = new Set();
  /** @returns {number} */
  const latest = () => db.all('SELECT coalesce(max(position), 0) AS n FROM changes')[0].n;
  let told = latest();
  /** @type {string | null} */
  let author = null;

  function look() {
    const sql = `SELECT ${COLUMNS}, position FROM changes WHERE position > ? ORDER BY position`;
    const batch = db.all(sql, told);
    if (batch.length === 0) return;
    told = batch[batch.length - 1].position;
    for (const watcher of watchers) watcher(batch, author);
  }
  const unwatchCommits = db.watchCommits(look);
  const timer = setInterval(look, LOOK_EVERY_MS).unref();

  return {
    /** @param {Watcher} watcher It must not throw: the write that it hears of is already made. */
    watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    /**
     * Tells watchers that what `write` changes is this session's doing.
     * @template Result
     * @param {string | null} sessionId
     * @param {() => Result} write
     */
    madeBy(sessionId, write) {
      look();
      author = sessionId;
      try {
        return write();
      } finally {
        author = null;
      }
    },

    run,
    cursor: () => `${run}.${latest()}`,

    /**
     * What changed on these days of a crew, or null if everything must be read again.
     * @param {string | undefined} cursor
     * @param {string} crewId
     * @param {string[]} dates
     * @returns {Change[] | null}
     */
    since(cursor, crewId, dates) {
      const [cursorRun, position] = cursor?.split('.') ?? [];
      if (cursorRun !== run || !/^\d+$/.test(position)) return null;
      const changed = db.all(
        `SELECT ${COLUMNS} FROM changes
        WHERE crew_id = ? AND date IN (SELECT value FROM json_each(?)) AND +position > ?`,
        ...[crewId, JSON.stringify(['', ...dates]), Number(position)],
      );
      return changed.some(({ date, stopId }) => date === '' && stopId === '') ? null : changed;
    },

    close() {
      unwatchCommits();
      clearInterval(timer);
    },
  };
}

/** @typedef {ReturnType<typeof followChanges>} ChangeFeed */
