/** A crew's days as its phones read them: each stop with its property's last visit. */
import { stopSchema } from '../../src/utils/rules/snapshot.js';
import { earlierVisits, stopsOnRoutes, stopsWithIds } from '../schedule/stops.js';
import { withWork } from './stops.js';

/**
 * @import { Day, Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

const VISITS_LOOKED_BACK = 10;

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
  if (dates.length === 0) return [];
  const sorted = dates.toSorted();
  const range = { crewId, from: sorted[0], to: sorted[sorted.length - 1] };
  const stops = stopsOnRoutes(business, range).filter(
    (stop) => dates.includes(stop.date) && isWanted(stop),
  );
  const finished = earlierVisits(
    business,
    stops.map(({ id }) => id),
    VISITS_LOOKED_BACK,
  ).filter(({ status }) => status !== 'scheduled');
  const lastIds = new Map(finished.reverse().map(({ stopId, id }) => [stopId, id]));
  const lastVisits = withWork(business, stopsWithIds(business, [...lastIds.values()]));
  const byId = new Map(lastVisits.map((visit) => [visit.id, asLastVisit(visit)]));
  // The schema lets through only what a phone may hold, and so never a price.
  return withWork(business, stops).map((stop) =>
    stopSchema.parse({ ...stop, lastVisit: byId.get(lastIds.get(stop.id) ?? '') ?? null }),
  );
}

/**
 * @param {string[]} dates
 * @param {Stop[]} stops
 * @returns {Day[]}
 */
export const byDay = (dates, stops) =>
  dates.map((date) => ({ date, stops: stops.filter((stop) => stop.date === date) }));
