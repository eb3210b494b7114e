/** Reordering a route, for its day or for every week. */
import { WEEKDAY_NAMES } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, weekdayOf } from '../calendar.js';
import { orderDays } from '../changes.js';
import { save } from '../edits.js';
import { termsOn } from '../occurrences.js';
import { orderId, standingFrom, standingOrder, withOthersInPlace } from '../orders.js';
import { allPlans } from '../plans.js';
import { stopsOnRoutes } from '../stops.js';
import { namesIn, slotInWords } from '../wording.js';

/**
 * @import { z } from 'zod'
 * @import { Business } from '../../db/business.js'
 * @import { orderForm } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 * @import { Route } from '../stopRecords.js'
 */

/**
 * Such as "Oak's Tuesdays".
 * @param {import('../../forms/schedule.js').Slot} slot
 */
export const weekdaysInWords = ({ crew, date }) =>
  `${crew}'s ${WEEKDAY_NAMES[weekdayOf(date) - 1]}s`;

/**
 * @param {string[]} ids
 * @param {string} id
 * @param {string | null} after Null is the front, and one that is not among them the end.
 */
export function placedAfter(ids, id, after) {
  const others = ids.filter((one) => one !== id);
  const at = after === null ? 0 : others.indexOf(after) + 1 || others.length;
  return others.toSpliced(at, 0, id);
}

/**
 * The plans that may fall on a crew's weekday from this date on, in their standing order.
 * @param {Business} business
 * @param {Route} route
 */
export function plansOnWeekday(business, route) {
  const weekday = weekdayOf(route.date);
  const plans = allPlans(business).filter((plan) =>
    [termsOn(plan, route.date), ...plan.terms.filter(({ from }) => from > route.date)].some(
      ({ crewId, rhythm }) =>
        crewId === route.crewId &&
        (rhythm.kind === 'monthDay' ||
          (rhythm.kind === 'weeks' ? rhythm.weekdays : [rhythm.weekday]).includes(weekday)),
    ),
  );
  const places = new Map(standingOrder(business, route).map((id, n) => [id, n]));
  return plans.sort(
    (a, b) => (places.get(a.id) ?? places.size) - (places.get(b.id) ?? places.size),
  );
}

/**
 * Gives a crew's weekday this standing order from a date on. A plan that is not named keeps its
 * place after the one that it followed.
 * @param {Office} office
 * @param {Route} route
 * @param {string[]} planIds
 */
export function orderWeekday(office, route, planIds) {
  const before = plansOnWeekday(office.business, route).map(({ id }) => id);
  return save(
    office,
    'order',
    standingFrom(office.business, route, withOthersInPlace(planIds, before)),
  );
}

/**
 * @param {Office} office
 * @param {z.output<typeof orderForm>} form
 * @returns {Result}
 */
export function reorderStops(office, { crewId, date, stopIds, basedOn, everyWeek }) {
  const { business } = office;
  const route = { crewId, date };
  const read = () => stopsOnRoutes(business, { crewId, from: date, to: date });
  const present = read();
  /** @type {(ids: string[], stops: { id: string }[]) => boolean} */
  const isOrderOf = (ids, stops) =>
    ids.length === stops.length && stops.every(({ id }, n) => id === ids[n]);
  // A request that is sent again, after its reply was lost, is not stale.
  const isDone = isOrderOf(stopIds, present);
  if (isDone && !everyWeek) return {};

  const stops = present.toSorted((a, b) => stopIds.indexOf(a.id) - stopIds.indexOf(b.id));
  if (!isOrderOf(stopIds, stops) || (basedOn && !isDone && !isOrderOf(basedOn, present))) {
    throw new Refusal('conflict', 'The route has changed. Look at it again, then reorder it.');
  }
  const slot = namesIn(business).slot(route);
  if (everyWeek) {
    orderWeekday(office, route, [
      ...new Set(stops.flatMap(({ planId, moved }) => (planId && !moved ? planId : []))),
    ]);
    save(office, 'order', [{ id: orderId(route, false), ids: null }]);
  }
  if (!isOrderOf(stopIds, read())) orderDays(office, [{ ...route, stopIds }]);
  const weekly = `${weekdaysInWords(slot)}, from ${dayInWords(date)} on`;
  if (office.edits.size === 0) return {};
  return {
    did: ['reorder', 'Reordered', everyWeek ? weekly : `the route of ${slotInWords(slot)}`],
  };
}
