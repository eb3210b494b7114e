/** The words that the schedule's messages share. */
import { listCrews } from '../accounts/crews.js';
import { counted } from '../forms/english.js';
import { dayInWords } from './calendar.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { NamedStop, ScheduledStop, Slot } from '../forms/schedule.js'
 * @import { Route } from './stopRecords.js'
 */

/** @param {{ customerName: string }[]} stops */
export const nameOrCount = (stops) =>
  stops.length === 1 ? stops[0].customerName : counted(stops.length, 'stop');

/** @param {Slot} slot */
export const slotInWords = ({ crew, date }) => `${crew} on ${dayInWords(date)}`;

/** @param {{ customerName: string, streetLine: string }} place */
export const placeInWords = ({ customerName, streetLine }) => `${customerName} (${streetLine})`;

/**
 * Names routes and stops as an outcome does.
 * @param {Business} business
 */
export function namesIn(business) {
  const crews = new Map(listCrews(business).map(({ id, name }) => [id, name]));
  /** @type {(route: Route) => Slot} */
  const slot = ({ crewId, date }) => ({ date, crew: crews.get(crewId) ?? '' });
  /** @type {(stop: ScheduledStop) => NamedStop} */
  const stop = (one) => ({
    id: one.id,
    customerName: one.customerName,
    streetLine: one.streetLine,
    ...slot(one),
  });
  return { slot, stop };
}
