/** Reads stops with their work, and puts them in order. */
import { applyOperation, NO_WORK } from '../../src/utils/rules/stops.js';
import { Refusal } from '../Refusal.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 * @typedef {{ stop: Stop, crewId: string, removed: boolean }} StoredStop
 */

/**
 * Stops as their sheet left them, before any work.
 * @param {Business} business
 * @param {string} condition
 * @param {string[]} parameters
 * @returns {StoredStop[]}
 */
const stopsWhere = ({ db }, condition, ...parameters) =>
  db
    .all(`SELECT * FROM stops WHERE ${condition} ORDER BY date, sequence`, ...parameters)
    .map(({ id, date, sequence, details, crew_id, removed }) => ({
      stop: { id, date, sequence, ...JSON.parse(details), ...NO_WORK },
      crewId: crew_id,
      removed: removed === 1,
    }));

/**
 * Applies the operations that meet a condition to these stops.
 * @param {Business} business
 * @param {StoredStop[]} stops
 * @param {string} condition
 * @param {string[]} parameters
 */
function replayWork({ db }, stops, condition, ...parameters) {
  const byId = new Map(stops.map((stored) => [stored.stop.id, stored]));
  const sql = `
    SELECT stop_id, body, at, user_id AS authorId, display_name AS authorName
    FROM stops JOIN operations ON stop_id = stops.id JOIN users ON users.id = user_id
    WHERE ${condition} ORDER BY position`;
  for (const { stop_id, body, ...stamp } of db.all(sql, ...parameters)) {
    const stored = byId.get(stop_id);
    if (stored) stored.stop = applyOperation(stored.stop, JSON.parse(body), stamp);
  }
}

/** Includes removed stops. @param {Business} business @param {string} crewId @param {string} from */
export function stopsOfCrew(business, crewId, from, to = from) {
  const condition = 'stops.crew_id = ? AND date BETWEEN ? AND ?';
  const stops = stopsWhere(business, condition, crewId, from, to);
  if (stops.length > 0) replayWork(business, stops, condition, crewId, from, to);
  return stops;
}

/** @param {Business} business @param {string} id */
function stopBeforeWork(business, id) {
  const [stored] = stopsWhere(business, 'id = ?', id);
  if (!stored) throw new Refusal('notFound', 'The server does not know this stop.');
  return stored;
}

/** @param {Business} business @param {string} id */
export function stopById(business, id) {
  const stored = stopBeforeWork(business, id);
  replayWork(business, [stored], 'stops.id = ?', id);
  return stored;
}

/**
 * An operation's stop, with only the work that it takes to judge it: an Undo's completion.
 * @param {Business} business
 * @param {import('../../src/utils/rules/operations.js').StopOperation} operation
 */
export function stopToJudge(business, operation) {
  const stored = stopBeforeWork(business, operation.stopId);
  if (operation.type === 'undo') {
    replayWork(business, [stored], 'operations.id = ?', operation.completionId);
  }
  return stored;
}

/** @param {StoredStop[]} stored */
export const onRoute = (stored) => stored.filter(({ removed }) => !removed).map(({ stop }) => stop);

/** @param {StoredStop[]} stored */
export const removedWithWork = (stored) =>
  stored
    .filter(({ removed }) => removed)
    .map(({ stop }) => stop)
    .filter(({ changes, notes, photos }) => changes.length + notes.length + photos.length > 0);

/** @param {Business} business @param {{ crewId: string, date: string, stopIds: string[] }} order */
export function reorderStops(business, { crewId, date, stopIds }) {
  business.db.transaction(() => {
    const present = onRoute(stopsOfCrew(business, crewId, date));
    const named = new Set(stopIds);
    if (stopIds.length !== present.length || !present.every(({ id }) => named.has(id))) {
      throw new Refusal('conflict', 'The route has changed. Look at it again, then reorder it.');
    }
    for (const [n, id] of stopIds.entries()) {
      business.db.run('UPDATE stops SET sequence = ? WHERE id = ?', n + 1, id);
    }
  });
}
