/** The crews and days that a stop has been on, and which of them its work puts it on. */
import { JOB_FIELD_NAMES, pick } from '../forms/fields.js';
import { logRoutes } from './log.js';
import { termsOn } from './occurrences.js';
import { writeProperties } from './properties.js';
import { isOnRoute, ON_ROUTE, rowsAmong, sameRoute, writeRecords } from './stopRecords.js';
import { sourcesOf } from './stops.js';

/**
 * @import { Status } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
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
 * The number of a stop's placement on this crew and day. One that it lacks is added, and is not in force.
 * @param {Business} business
 * @param {string} stopId
 * @param {{ crewId: string, date: string }} route
 */
export function addPlacement(business, stopId, { crewId, date }) {
  const placements = placementsOf(business, stopId);
  const there = placements.findLast((one) => sameRoute(one, { crewId, date }));
  if (there) return there.number;
  const number = placements.length + 1;
  const sql = 'INSERT INTO placements (stop_id, number, crew_id, date) VALUES (?, ?, ?, ?)';
  business.db.run(sql, stopId, number, crewId, date);
  return number;
}

/**
 * The stops that have been on one of a crew's routes, and are no longer on it.
 * @param {Business} business
 * @param {{ crewId: string, from: string, to: string }} range
 * @returns {{ id: string, leftDate: string }[]}
 */
export const stopsThatLeft = ({ db }, { crewId, from, to }) =>
  db.all(
    `SELECT DISTINCT id, placements.date AS leftDate FROM placements JOIN stops ON id = stop_id
    WHERE placements.crew_id = ? AND placements.date BETWEEN ? AND ?
      AND NOT (${ON_ROUTE} AND (stops.crew_id, stops.date) = (placements.crew_id, placements.date))`,
    ...[crewId, from, to],
  );

/**
 * Takes over the status that a stop's work gives it. A completed stop is where it was done, and any
 * other on the placement in force. A finished one keeps what its plan says now.
 * @param {Business} business
 * @param {string} stopId
 * @param {{ status: Status, at: string | null, placement: number }} result `at` is when it was finished.
 */
export function settleStop(business, stopId, { status, at, placement }) {
  const [record] = rowsAmong(business, 'id', [stopId]);
  const [property, plan] = sourcesOf(business, [record])(record);
  const { crewId, date } = placementsOf(business, stopId)[placement - 1];
  const isFinished = status !== 'scheduled';
  const isKept = record.kept && record.date === date;
  const job = isKept ? record.kept : plan && pick(termsOn(plan, date), JOB_FIELD_NAMES);
  const settled = {
    ...record,
    crewId,
    date,
    status,
    finishedAt: isFinished ? at : null,
    kept: (isFinished && job) || null,
  };
  writeRecords(business, [settled]);

  if (status === 'completed' && property.removed)
    writeProperties(business, [{ ...property, removed: false }]);
  if (!sameRoute(record, settled) || isOnRoute(record) !== isOnRoute(settled)) {
    logRoutes(business, [record, settled]);
  }
}
