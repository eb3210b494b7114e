/**
 * Work on a stop that the server no longer has, because it was added after the backup that was
 * restored. The work is stored without a stop until the stop is back, or the office names another.
 */
import { listCrews } from '../accounts/crews.js';
import { Refusal } from '../Refusal.js';
import { stopsWithIds } from '../schedule/stops.js';
import { placementAt, scheduledStop, settle, withUnplacedWork } from './stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @typedef {{ id: string, crewId: string, date: string, customerName: string, addressLine: string }} MissingStop
 */

/**
 * @param {Business} business
 * @param {string} condition
 * @param {string[]} parameters
 * @returns {(MissingStop & { placedOn: string | null })[]}
 */
const missingWhere = ({ db }, condition, ...parameters) =>
  db.all(
    `SELECT id, crew_id AS crewId, date, customer_name AS customerName,
      address_line AS addressLine, placed_on AS placedOn
    FROM missing_stops WHERE ${condition} ORDER BY date, rowid`,
    ...parameters,
  );

/** @type {(business: Business, id: string) => ReturnType<typeof missingWhere>[number] | undefined} */
export const findMissingStop = (business, id) => missingWhere(business, 'id = ?', id)[0];

/**
 * Those that wait to be placed, each with its work.
 * @param {Business} business
 */
export function listMissingStops(business) {
  const crewNames = new Map(listCrews(business).map(({ id, name }) => [id, name]));
  return withUnplacedWork(business, missingWhere(business, 'placed_on IS NULL')).map((stop) => ({
    ...stop,
    crewName: crewNames.get(stop.crewId) ?? null,
  }));
}

/**
 * Puts a missing stop's work on a stop, on the crew and day where it was done.
 * @param {Business} business
 * @param {string} id
 * @param {string} stopId
 */
export function placeWork(business, id, stopId) {
  const { db } = business;
  db.transaction(() => {
    const missing = findMissingStop(business, id);
    if (!missing) throw new Refusal('notFound', 'No work waits for this stop.');
    if (![null, stopId].includes(missing.placedOn)) {
      throw new Refusal('conflict', 'This work has already been put on another visit.');
    }
    const placement = placementAt(business, scheduledStop(business, stopId), missing);
    db.run('UPDATE missing_stops SET placed_on = ? WHERE id = ?', stopId, id);
    db.run(
      `UPDATE operations SET stop_id = ?, placement = ?
      WHERE stop_id IS NULL AND body ->> 'stopId' = ?`,
      ...[stopId, placement, id],
    );
    settle(business, stopId);
  });
}

/**
 * Call it after storing work for a missing stop. That work follows any that was placed before it.
 * @param {Business} business
 * @param {MissingStop} stop
 */
export function noteMissingStop(business, { id, crewId, date, customerName, addressLine }) {
  business.db.run(
    `INSERT INTO missing_stops (id, crew_id, date, customer_name, address_line)
    VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    ...[id, crewId, date, customerName, addressLine],
  );
  const placedOn = findMissingStop(business, id)?.placedOn;
  if (placedOn) placeWork(business, id, placedOn);
}

/**
 * Loading the same sheet again brings a stop back under its old id.
 * @param {Business} business
 */
export function placeReturnedWork(business) {
  const crewIds = new Map(
    missingWhere(business, 'placed_on IS NULL').map(({ id, crewId }) => [id, crewId]),
  );
  if (crewIds.size === 0) return;
  for (const { id, crewId } of stopsWithIds(business, [...crewIds.keys()])) {
    if (crewId === crewIds.get(id)) placeWork(business, id, id);
  }
}
