/** Reads stops with their work, and puts them in order. */
import { applyOperation, NO_WORK } from '../../src/utils/rules/stops.js';
import { Refusal } from '../Refusal.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 * @typedef {{ stop: Stop, crewId: string, removed: boolean }} StoredStop
 * @typedef {[condition: string, ...parameters: string[]]} Where
 */

/**
 * @param {Business} business
 * @param {Where} which
 * @param {Where} [whichWork] Narrows the operations that are replayed.
 */
function stopsWhere(
  { db },
  [condition, ...parameters],
  [workCondition, ...workParameters] = [condition, ...parameters],
) {
  /** @type {Map<string, StoredStop>} */
  const found = new Map();
  const stopsSql = `SELECT * FROM stops WHERE ${condition} ORDER BY date, sequence`;
  for (const { id, date, sequence, details, crew_id, removed } of db.all(stopsSql, ...parameters)) {
    const stop = { id, date, sequence, ...JSON.parse(details), ...NO_WORK };
    found.set(id, { stop, crewId: crew_id, removed: removed === 1 });
  }
  if (found.size === 0) return [];

  const workSql = `
    SELECT stop_id, body, at, user_id AS authorId, display_name AS authorName
    FROM stops JOIN operations ON stop_id = stops.id JOIN users ON users.id = user_id
    WHERE ${workCondition} ORDER BY position`;
  for (const { stop_id, body, ...stamp } of db.all(workSql, ...workParameters)) {
    const stored = found.get(stop_id);
    if (stored) stored.stop = applyOperation(stored.stop, JSON.parse(body), stamp);
  }
  return [...found.values()];
}

/** Includes removed stops. @param {Business} business @param {string} crewId @param {string} from */
export const stopsOfCrew = (business, crewId, from, to = from) =>
  stopsWhere(business, ['stops.crew_id = ? AND date BETWEEN ? AND ?', crewId, from, to]);

/** @param {Business} business @param {string} id @param {Where} [whichWork] */
export function stopById(business, id, whichWork) {
  const [stored] = stopsWhere(business, ['stops.id = ?', id], whichWork);
  if (!stored) throw new Refusal('notFound', 'The server does not know this stop.');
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
