/** The stops that the office's Day, Not done and customer pages show, each with its work. */
import { listCrews } from '../accounts/crews.js';
import { grouped } from '../db/bulk.js';
import { daysAfter, earliest, yearsAfter } from '../schedule/calendar.js';
import { customerRows } from '../schedule/customers.js';
import { propertyById, propertyIdsOf } from '../schedule/properties.js';
import { isOnRoute } from '../schedule/stopRecords.js';
import {
  comingRecords,
  stopsNotDone,
  stopsOfProperties,
  stopsOnDays,
  visitDays,
} from '../schedule/stops.js';
import { namesIn } from '../schedule/wording.js';
import { phoneNumbersIn } from '../work/phoneNumbers.js';
import { withWork } from '../work/stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { CrewDay, CustomerRecord, NotDoneStop, OfficeStop, ScheduledStop } from '../forms/schedule.js'
 */

const NOT_DONE_LISTED = 500;

/**
 * @param {Business} business
 * @param {ScheduledStop[]} stops
 * @returns {OfficeStop[]}
 */
export function officeStops(business, stops) {
  const names = namesIn(business);
  return withWork(business, stops).map((stop) => ({
    ...stop,
    crewName: names.slot(stop).crew,
    phones: phoneNumbersIn(stop.phone),
  }));
}

/** @param {import('../../src/utils/rules/snapshot.js').Stop} stop */
export const holdsWork = ({ changes, notes, photos, removedPhotos, extraWork }) =>
  [changes, notes, photos, removedPhotos, extraWork].some(({ length }) => length > 0);

/**
 * The crews that have anything on this day.
 * @param {Business} business
 * @param {string} date
 * @returns {CrewDay[]}
 */
export function crewsOnDay(business, date) {
  const stops = officeStops(business, stopsOnDays(business, { from: date, to: date }));
  const byCrew = grouped(
    stops.filter((stop) => !stop.removed || holdsWork(stop)),
    ({ crewId }) => crewId,
  );
  return listCrews(business).flatMap((crew) => {
    const own = byCrew.get(crew.id);
    return own
      ? {
          ...crew,
          stops: own.filter(isOnRoute),
          removedStops: own.filter((stop) => !isOnRoute(stop)),
        }
      : [];
  });
}

/**
 * Past days' skipped and unfinished stops, latest day first. `nextVisit` shows where moving one
 * would double a visit.
 * @param {Business} business
 * @param {string} today
 * @returns {{ stops: NotDoneStop[], total: number }}
 */
export function notDone(business, today) {
  const { stops, total } = stopsNotDone(business, today, NOT_DONE_LISTED);
  const propertyIds = propertyIdsOf(stops);
  const since = stopsOfProperties(business, propertyIds, {
    from: stops.at(-1)?.date ?? today,
    to: today,
  });
  const visits = grouped(
    [...since.filter(isOnRoute), ...comingRecords(business, propertyIds, today, 1)],
    ({ propertyId }) => propertyId,
  );
  return {
    total,
    stops: officeStops(business, stops).map((stop) => ({
      ...stop,
      nextVisit: visits.get(stop.propertyId)?.find(({ date }) => date > stop.date)?.date ?? null,
    })),
  };
}

/**
 * A customer's visits from today on, and those of its latest few days before that, so that years of
 * history cost nothing until they are asked for.
 * @param {Business} business
 * @param {string} id
 * @param {{ today: string, until?: string, days: number }} window
 * @returns {CustomerRecord}
 */
export function customerRecord(business, id, { today, until = today, days }) {
  const [property] = customerRows(business, [propertyById(business, id)], today);
  const pastDates = visitDays(business, id, earliest(until, daysAfter(today, -1)), days + 1);
  const shown = pastDates.slice(0, days);
  /** @type {(from: string, to: string) => OfficeStop[]} */
  const visits = (from, to) =>
    officeStops(business, stopsOfProperties(business, [id], { from, to }));
  return {
    property: { ...property, phones: phoneNumbersIn(property.phone) },
    coming: visits(today, yearsAfter(today, 3)),
    past: shown.length > 0 ? visits(shown[shown.length - 1], shown[0]).reverse() : [],
    more: pastDates.length > days,
  };
}
