/** A crew's days as its phones read them: each stop with its property's last visit. */
import { ON_ROUTE, stopsWhere } from './stops.js';

/**
 * @import { Day, Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 */

/**
 * @param {Stop} visit
 * @returns {Stop['lastVisit']}
 */
function asLastVisit({ date, status, skip, notes, photos }) {
  const after = photos.findLast(
    ({ phase, received }) => phase === 'after' && received !== 'record',
  );
  return { date, status, skip, notes, photoId: after?.id ?? null };
}

/**
 * The stops of these days that are wanted, by default all, each numbered within its whole route.
 * @param {Business} business
 * @param {string} crewId
 * @param {string[]} dates
 * @param {(stop: { id: string, date: string }) => boolean} [isWanted]
 * @returns {Stop[]}
 */
export function crewStops(business, crewId, dates, isWanted = () => true) {
  const rows = business.db
    .all(
      `SELECT id, date, row_number() OVER (PARTITION BY date ORDER BY sequence, rowid) AS sequence, (
        SELECT id FROM stops AS earlier
        WHERE property_id = stops.property_id AND date < stops.date AND status <> 'scheduled'
        ORDER BY date DESC, sequence DESC LIMIT 1
      ) AS lastId
      FROM stops WHERE crew_id = ? AND date IN (SELECT value FROM json_each(?)) AND ${ON_ROUTE}
      ORDER BY date, sequence`,
      ...[crewId, JSON.stringify(dates)],
    )
    .filter(isWanted);
  if (rows.length === 0) return [];
  const ids = JSON.stringify(rows.flatMap(({ id, lastId }) => [id, lastId]));
  const stored = stopsWhere(business, 'stops.id IN (SELECT value FROM json_each(?))', ids);
  const byId = new Map(stored.map(({ stop }) => [stop.id, stop]));
  return rows.map(({ id, sequence, lastId }) => {
    const last = byId.get(lastId);
    return {
      .../** @type {Stop} */ (byId.get(id)),
      sequence,
      lastVisit: last ? asLastVisit(last) : null,
    };
  });
}

/**
 * @param {string[]} dates
 * @param {Stop[]} stops
 * @returns {Day[]}
 */
export const byDay = (dates, stops) =>
  dates.map((date) => ({ date, stops: stops.filter((stop) => stop.date === date) }));
