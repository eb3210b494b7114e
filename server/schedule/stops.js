/** What the crews' work reads of the schedule, and the one thing that it changes there. */
import { ON_ROUTE, stopsBeforeWork } from './storedStops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Status, Stop } from '../../src/utils/rules/snapshot.js'
 * @typedef {{ number: number, crewId: string, date: string }} Placement
 * @typedef {Pick<Stop, 'id' | 'date' | 'sequence' | 'customerName' | 'streetLine' | 'addressLine' |
 *   'lat' | 'lng' | 'positionFound' | 'phone' | 'accessNotes' | 'windowStart' | 'windowEnd' |
 *   'services' | 'estMinutes' | 'instructions' | 'placement' | 'cancelled' | 'status'> &
 *   { crewId: string, propertyId: string }} ScheduledStop
 */

/** @type {(business: Business, condition: string, ...parameters: string[]) => ScheduledStop[]} */
const where = (business, condition, ...parameters) =>
  stopsBeforeWork(business, condition, ...parameters).map(({ stop, crewId, propertyId }) => ({
    ...stop,
    crewId,
    propertyId,
  }));

/**
 * Leaves out ids that no stop has. Cancelled stops are included.
 * @param {Business} business
 * @param {string[]} ids
 */
export const stopsWithIds = (business, ids) =>
  where(business, 'stops.id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));

/**
 * The stops on a crew's routes, by date and in order, each route numbered from 1.
 * @param {Business} business
 * @param {{ crewId: string, from: string, to: string }} range
 */
export function stopsOnRoutes(business, { crewId, from, to }) {
  const condition = `stops.crew_id = ? AND stops.date BETWEEN ? AND ? AND ${ON_ROUTE}`;
  const stops = where(business, condition, crewId, from, to);
  return stops.map((stop, n) => ({
    ...stop,
    sequence: n - stops.findIndex(({ date }) => date === stop.date) + 1,
  }));
}

/**
 * Each of these stops' earlier visits to its property, latest first. Cancelled ones are included.
 * @param {Business} business
 * @param {string[]} stopIds
 * @param {number} limit For each stop.
 * @returns {{ stopId: string, id: string, date: string, status: Status }[]}
 */
export const earlierVisits = ({ db }, stopIds, limit) =>
  db.all(
    `SELECT stops.id AS stopId, visit.id, visit.date, visit.status
    FROM json_each(?) AS item CROSS JOIN stops ON stops.id = item.value
    JOIN stops AS visit ON visit.rowid IN (
      SELECT rowid FROM stops AS earlier WHERE property_id = stops.property_id AND date < stops.date
      ORDER BY date DESC LIMIT ?)
    ORDER BY visit.date DESC, visit.rowid DESC`,
    ...[JSON.stringify(stopIds), limit],
  );

/**
 * Every crew and day that a stop has been on.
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
 * Takes over the status that a stop's work gives it. A completed stop is where it was done, and any
 * other on the placement in force.
 * @param {Business} business
 * @param {string} stopId
 * @param {{ status: Status, at: string | null, placement: number }} result `at` is when it was finished.
 */
export function settleStop(business, stopId, { status, placement }) {
  const { db } = business;
  const place = placementsOf(business, stopId)[placement - 1];
  db.run('UPDATE stops SET status = ?1 WHERE id = ?2 AND status <> ?1', status, stopId);
  db.run(
    `UPDATE stops SET crew_id = ?1, date = ?2, sequence =
      (SELECT coalesce(max(sequence), 0) + 1 FROM stops WHERE crew_id = ?1 AND date = ?2)
    WHERE id = ?3 AND (crew_id, date) <> (?1, ?2)`,
    ...[place.crewId, place.date, stopId],
  );
}

/**
 * The services that the business does most often, commonest first.
 * @param {Business} business
 * @returns {string[]}
 */
export const usualServices = ({ db }) =>
  db
    .all(
      `SELECT service.value AS name
      FROM (SELECT details FROM stops ORDER BY rowid DESC LIMIT 500), json_each(details, '$.services') AS service
      GROUP BY lower(name) ORDER BY count(*) DESC, name LIMIT 12`,
    )
    .map(({ name }) => name);
