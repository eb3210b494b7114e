/** The crews and days that a stop has been on, and which of them it shows on. */
import { decidingChange } from '../../src/utils/rules/stops.js';
import { stopById } from './stops.js';

/**
 * @import { Business } from './business.js'
 * @typedef {{ number: number, crewId: string, date: string }} Placement
 */

/**
 * @param {Business} business
 * @param {string} stopId
 * @returns {Placement[]}
 */
export const placementsOf = ({ db }, stopId) =>
  db.all(
    'SELECT number, crew_id AS crewId, date FROM placements WHERE stop_id = ? ORDER BY number',
    stopId,
  );

/**
 * Derives a stop's status, crew and day. A completed stop is where it was done, and any other on
 * the placement in force. One that changes route goes to that route's end.
 * @param {Business} business
 * @param {string} stopId
 */
export function settleStop(business, stopId) {
  const { db } = business;
  const { stop, crewId } = stopById(business, stopId);
  const { placement } = (stop.status === 'completed' && decidingChange(stop)) || stop;
  const place = placementsOf(business, stopId)[placement - 1];
  db.run('UPDATE stops SET status = ?1 WHERE id = ?2 AND status <> ?1', stop.status, stopId);
  if (place.crewId === crewId && place.date === stop.date) return;
  db.run(
    `UPDATE stops SET crew_id = ?1, date = ?2, sequence =
      (SELECT coalesce(max(sequence), 0) + 1 FROM stops WHERE crew_id = ?1 AND date = ?2)
    WHERE id = ?3`,
    ...[place.crewId, place.date, stopId],
  );
}
