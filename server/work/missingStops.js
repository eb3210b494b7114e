/**
 * Work on a stop that the server no longer has, because it was added after the backup that was
 * restored. The work is stored without a stop until the stop is back, or the office names another.
 */
import { listCrews } from '../accounts/crews.js';
import { Refusal } from '../Refusal.js';
import { stopsWithIds } from '../schedule/stops.js';
import { placementAt, scheduledStop, settle, withUnplacedWork } from './stops.js';
import { logYard } from './yards.js';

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
 * Each piece has its own crew and day, since the stop may have been moved between them.
 * @param {Business} business
 * @param {string} id
 * @returns {(import('./judge.js').Place & { id: string })[]}
 */
const waitingWork = ({ db }, id) =>
  db
    .all(
      `SELECT id, body -> 'waitsAt' AS place FROM operations
      WHERE stop_id IS NULL AND body ->> 'stopId' = ? ORDER BY position`,
      id,
    )
    .map((row) => ({ ...JSON.parse(row.place), id: row.id }));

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
    const stop = scheduledStop(business, stopId);
    db.run('UPDATE missing_stops SET placed_on = ? WHERE id = ?', stopId, id);
    for (const work of waitingWork(business, id)) {
      db.run(
        `UPDATE operations SET stop_id = ?, placement = ?, body = json_remove(body, '$.waitsAt')
        WHERE id = ?`,
        ...[stopId, placementAt(business, stop, work), work.id],
      );
    }
    settle(business, stopId);
    logYard(business, stopId);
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
 * Loading the same sheet again brings a stop back under its old id. Another crew's work goes on it
 * only with a proof, and otherwise waits for the office.
 * @param {Business} business
 */
export function placeReturnedWork(business) {
  const ids = missingWhere(business, 'placed_on IS NULL').map(({ id }) => id);
  if (ids.length === 0) return;
  for (const { id, crewId } of stopsWithIds(business, ids)) {
    const belongs = waitingWork(business, id).every(
      (one) => one.isGenuine || one.crewId === crewId,
    );
    if (belongs) placeWork(business, id, id);
  }
}
