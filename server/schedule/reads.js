/** What the office page reads of the schedule. */
import { listCrews } from '../accounts/crews.js';
import { ON_ROUTE, onRoute, removedWithWork, stopsOfCrew, stopsWhere } from './storedStops.js';
import { AMONG_IDS } from './entries.js';

/**
 * @import { CrewDay, NotDoneStop } from '../forms/schedule.js'
 * @import { Business } from '../db/business.js'
 */

const NOT_DONE_LISTED = 500;
const NOT_DONE = `status <> 'completed' AND cancelled = 0 AND date < ?`;

/**
 * The crews that have anything on this day.
 * @param {Business} business
 * @param {string} date
 * @returns {CrewDay[]}
 */
export const crewsOnDay = (business, date) =>
  listCrews(business)
    .map((crew) => {
      const stored = stopsOfCrew(business, crew.id, date, date);
      const propertyIds = new Map(stored.map(({ stop, propertyId }) => [stop.id, propertyId]));
      const [stops, removedStops] = [onRoute(stored), removedWithWork(stored)].map((list) =>
        list.map((stop) => ({
          ...stop,
          propertyId: propertyIds.get(stop.id) ?? '',
          crewId: crew.id,
          crewName: crew.name,
        })),
      );
      return { ...crew, stops, removedStops };
    })
    .filter(({ stops, removedStops }) => stops.length + removedStops.length > 0);

/**
 * Past days' skipped and unfinished stops, latest day first. `nextVisit` shows where moving one
 * would double a visit.
 * @param {Business} business
 * @param {string} today
 * @returns {{ stops: NotDoneStop[], total: number }}
 */
export function notDone(business, today) {
  const { db } = business;
  const [{ total }] = db.all(`SELECT count(*) AS total FROM stops WHERE ${NOT_DONE}`, today);
  const listed = db.all(
    `SELECT id, (SELECT name FROM crews WHERE id = crew_id) AS crewName, (
      SELECT min(date) FROM stops
      WHERE property_id = missed.property_id AND date > missed.date AND ${ON_ROUTE}
    ) AS nextVisit
    FROM stops AS missed WHERE ${NOT_DONE}
    ORDER BY date DESC, crewName, sequence LIMIT ${NOT_DONE_LISTED}`,
    today,
  );
  const ids = JSON.stringify(listed.map(({ id }) => id));
  const stored = stopsWhere(business, AMONG_IDS, ids);
  const byId = new Map(stored.map((one) => [one.stop.id, one]));
  const stops = listed.flatMap(({ id, crewName, nextVisit }) => {
    const one = byId.get(id);
    if (!one) return [];
    return { ...one.stop, crewId: one.crewId, propertyId: one.propertyId, crewName, nextVisit };
  });
  return { stops, total };
}

/** @param {Business} business */
export const hasStops = ({ db }) => db.all('SELECT 1 FROM stops LIMIT 1').length > 0;
