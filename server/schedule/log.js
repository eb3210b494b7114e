/** Tells the phones, through the log of changes, which routes to read again. */
import { readEach, writeEach } from '../db/bulk.js';
import { businessDate } from '../db/settings.js';
import { daysAfter } from './calendar.js';
import { routeKey } from './stopRecords.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Route } from './stopRecords.js'
 */

/** A phone holds yesterday, and its time zone may be a day behind. */
const DAYS_HELD_BEHIND = 2;

/** An entry that only the office hears of. */
export const NO_ROUTE = { crewId: '', date: '' };

/**
 * @param {Business} business
 * @param {Route[]} routes An empty date is everything that the crew reads.
 */
export const logRoutes = ({ db }, routes) =>
  writeEach(
    db,
    "INSERT INTO log_change (crew_id, date, stop_id) SELECT value ->> 0, value ->> 1, '' FROM json_each(?)",
    new Map(routes.map((route) => [routeKey(route), [route.crewId, route.date]])).values(),
  );

/**
 * The routes on which a phone may hold a stop of these properties.
 * @param {Business} business
 * @param {string[]} ids
 * @returns {Route[]}
 */
export const routesVisiting = (business, ids) =>
  readEach(
    business.db,
    `SELECT DISTINCT json_object('crewId', crew_id, 'date', date) AS json FROM stops
    WHERE property_id IN (SELECT value FROM json_each(?)) AND date >= ?`,
    ids,
    daysAfter(businessDate(business), -DAYS_HELD_BEHIND),
  );
