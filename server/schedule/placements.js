/** The crews and days that stops have been on, beside those that they are on now. */

/** @import { Business } from '../db/business.js' */

/**
 * The stops that were on a crew's routes, and have been moved or cancelled.
 * @param {Business} business
 * @param {{ crewId: string, from: string, to: string }} range
 * @returns {{ id: string, leftDate: string }[]}
 */
export const stopsThatLeft = ({ db }, { crewId, from, to }) =>
  db.all(
    `SELECT DISTINCT id, placements.date AS leftDate FROM placements JOIN stops ON id = stop_id
    WHERE placements.crew_id = ? AND placements.date BETWEEN ? AND ?
      AND ((stops.crew_id, stops.date) <> (placements.crew_id, placements.date)
        OR cancelled AND status <> 'completed')`,
    ...[crewId, from, to],
  );

/**
 * Adds a crew and day to those that a stop has been on, without moving it there.
 * @param {Business} business
 * @param {string} stopId
 * @param {{ crewId: string, date: string }} place
 * @returns {number} The new placement's number.
 */
export function addPlacement({ db }, stopId, { crewId, date }) {
  const sql = 'SELECT max(number) + 1 AS number FROM placements WHERE stop_id = ?';
  const [{ number }] = db.all(sql, stopId);
  db.run('INSERT INTO placements VALUES (?, ?, ?, ?)', stopId, number, crewId, date);
  return number;
}
