/** The history of the office's changes, and the replies that they got. */
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { readJson, writeEach } from '../db/bulk.js';
import { Refusal } from '../Refusal.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { HistoryEntry } from '../forms/schedule.js'
 * @import { Edit, Office } from './edits.js'
 */

const REPLIES_KEPT_MS = 30 * 86_400_000;

/**
 * The number of the latest change. A page sends it back, to say what its user was shown.
 * @param {Business} business
 * @returns {number}
 */
export const scheduleVersion = ({ db }) =>
  db.all('SELECT coalesce(max(id), 0) AS id FROM history')[0].id;

/**
 * @param {Business} business
 * @param {string} condition
 * @param {number[]} parameters
 * @returns {HistoryEntry[]}
 */
const entriesWhere = ({ db }, condition, ...parameters) =>
  db
    .all(
      `SELECT history.id, at, display_name AS author, summary,
        EXISTS (SELECT 1 FROM history AS later WHERE later.undoes = history.id) AS undone,
        undoes IS NULL AND EXISTS (SELECT 1 FROM history_edits WHERE change_id = history.id)
          AND history.id > (SELECT coalesce(max(id), 0) FROM history WHERE final) AS canUndo
      FROM history LEFT JOIN users ON users.id = author_id WHERE ${condition}`,
      ...parameters,
    )
    .map((row) => ({
      ...row,
      undone: row.undone === 1,
      canUndo: row.canUndo === 1 && row.undone === 0,
    }));

/**
 * Latest first.
 * @param {Business} business
 * @param {{ before?: number, limit: number }} page
 */
export const listHistory = (business, { before = Number.MAX_SAFE_INTEGER, limit }) =>
  entriesWhere(business, 'history.id < ? ORDER BY history.id DESC LIMIT ?', before, limit);

/**
 * @param {Business} business
 * @param {number} id
 */
export function historyEntry(business, id) {
  const [entry] = entriesWhere(business, 'history.id = ?', id);
  if (!entry) throw new Refusal('notFound', 'The history has no such change.');
  return entry;
}

/**
 * @param {Business} business
 * @returns {Set<number>}
 */
export const undoneChanges = ({ db }) =>
  new Set(readJson(db, 'SELECT undoes AS json FROM history WHERE undoes IS NOT NULL'));

/**
 * The edits of the changes that come after one, up to another, latest first.
 * @param {Business} business
 * @param {number} after
 * @returns {(Edit & { changeId: number, isUndo: 0 | 1 })[]}
 */
export const editsAfter = ({ db }, after, upTo = Number.MAX_SAFE_INTEGER) =>
  readJson(
    db,
    `SELECT json_object('changeId', change_id, 'kind', kind, 'id', thing_id, 'before', json(before),
      'isUndo', undoes IS NOT NULL) AS json
    FROM history_edits JOIN history ON history.id = change_id
    WHERE change_id > ? AND change_id <= ? ORDER BY change_id DESC`,
    ...[after, upTo],
  );

/**
 * The edits that were a change's purpose. A route's order counts only where nothing else changed,
 * since a move reorders its routes in passing.
 * @param {Edit[]} edits
 */
export function mainEdits(edits) {
  const others = edits.filter(({ kind }) => kind !== 'order');
  return others.length > 0 ? others : edits;
}

/**
 * Tells the user what someone else did, in that change's own words.
 * @param {Business} business
 * @param {number} changeId
 * @param {string} advice
 */
export function conflictWith(business, changeId, advice) {
  const { author, summary } = historyEntry(business, changeId);
  const message = `${author ?? 'Someone'} has changed this since: ${summary} ${advice}`;
  return new Refusal('conflict', message, { changeId });
}

/**
 * @param {Office} office
 * @param {{ summary: string, undoes?: number, final?: boolean }} change
 */
export function addToHistory({ business, authorId, edits }, { summary, undoes, final }) {
  const id = scheduleVersion(business) + 1;
  business.db.run(
    'INSERT INTO history (id, at, author_id, summary, undoes, final) VALUES (?, ?, ?, ?, ?, ?)',
    ...[id, utcTimestamp(business.now()), authorId, summary, undoes ?? null, final ? 1 : 0],
  );
  writeEach(
    business.db,
    `INSERT INTO history_edits (change_id, kind, thing_id, before)
    SELECT CAST(?2 AS INTEGER), value ->> 'kind', value ->> 'id', value -> 'before' FROM json_each(?1)`,
    edits.values(),
    id,
  );
  return id;
}

/**
 * The reply that a request with this key got, if one did.
 * @param {Business} business
 * @param {{ key: string, request: string }} asked `request` is a digest of what was asked.
 */
export function earlierReply({ db }, { key, request }) {
  const [earlier] = db.all('SELECT request, reply FROM replies WHERE key = ?', key);
  if (!earlier || earlier.request === request) return earlier && JSON.parse(earlier.reply);
  throw new Refusal('invalid', 'This Idempotency-Key was used for another change.', { keyUsed: 1 });
}

/**
 * @param {Business} business
 * @param {{ key: string, request: string }} asked
 * @param {unknown} reply
 */
export function keepReply({ db, now }, { key, request }, reply) {
  db.run('DELETE FROM replies WHERE at < ?', now() - REPLIES_KEPT_MS);
  db.run('INSERT INTO replies VALUES (?, ?, ?, ?)', key, request, now(), JSON.stringify(reply));
}
