/** Where in the routes a stop or a plan fits best. */
import { listCrews } from '../accounts/crews.js';
import { byId, grouped, idsOf } from '../db/bulk.js';
import { settingsOf } from '../db/settings.js';
import { hasPosition } from '../routing/distance.js';
import { bestSlot } from '../routing/order.js';
import { datesBetween, daysAfter, latest, refuseFarDay, weekdayOf } from './calendar.js';
import { orderDays } from './changes.js';
import { occurrencesBetween } from './occurrences.js';
import { inRouteOrder } from './orders.js';
import { allPlans } from './plans.js';
import { propertyById } from './properties.js';
import { recordOf, routeKey, sameRoute } from './stopRecords.js';
import { asStops, stopsOnRoutes, stopsWithIds } from './stops.js';
import { loadOf, minutesAt } from './week.js';

/**
 * @import { z } from 'zod'
 * @import { Business } from '../db/business.js'
 * @import { OfferedSlot, slotsForm } from '../forms/routes.js'
 * @import { ScheduledStop } from '../forms/schedule.js'
 * @import { Day, Stop } from '../routing/Route.js'
 * @import { Office } from './edits.js'
 */

const SLOTS_OFFERED = 3;

/** @param {import('./stopRecords.js').Route} route */
export const weekdayKey = ({ crewId, date }) => `${weekdayOf(date)} ${crewId}`;

/**
 * A stop with nothing but what the search reads.
 * @param {Stop} stop
 */
export const forSearch = (stop) => ({
  lat: stop.lat,
  lng: stop.lng,
  estMinutes: minutesAt(stop),
  windowStart: stop.windowStart ?? null,
  windowEnd: stop.windowEnd ?? null,
});

/**
 * @param {Stop[]} route
 * @param {Stop} stop
 * @param {Day} day
 */
export const slotIn = (route, stop, day) => bestSlot(route.map(forSearch), forSearch(stop), day);

/**
 * The visits that the plans ask for. A new plan stays, so one week's rain must not choose its day.
 * @param {Business} business
 * @param {{ from: string, to: string }} range
 */
function stopsAsPlanned(business, { from, to }) {
  const occurrences = occurrencesBetween(from, to);
  const records = allPlans(business).flatMap((plan) =>
    occurrences(plan).map((occurrence) => recordOf(plan, occurrence)),
  );
  return asStops(business, inRouteOrder(business, records));
}

/**
 * The three best crews and days for a new visit or plan. Today's routes are left alone, since they
 * may be under way.
 * @param {Business} business
 * @param {string} today
 * @param {z.output<typeof slotsForm>} form
 * @returns {OfferedSlot[]}
 */
export function offerSlots(business, today, { propertyId, everyWeeks, ...form }) {
  const settings = settingsOf(business);
  const { lat = null, lng = null } = propertyId ? propertyById(business, propertyId) : form;
  const stop = { ...form, lat, lng };
  const from = latest(form.from ?? today, daysAfter(today, 1));
  refuseFarDay(from, today);
  // A plan that comes every other week may take either week.
  const to = daysAfter(from, 7 * Math.min(everyWeeks ?? 1, 4) - 1);
  const routes = grouped(
    (everyWeeks ? stopsAsPlanned : stopsOnRoutes)(business, { from, to }),
    routeKey,
  );
  const dates = datesBetween(from, to).filter((date) =>
    settings.workingDays.includes(weekdayOf(date)),
  );

  const slots = listCrews(business).flatMap(({ id: crewId, name: crew }) =>
    dates.map((date) => {
      const route = routes.get(routeKey({ crewId, date })) ?? [];
      const { index, addedMeters, addedLate } = slotIn(route, stop, { shop: settings.shop });
      const follows = route[index - 1];
      const isMeasured = hasPosition(stop) && [settings.shop, ...route].some(hasPosition);
      return {
        crewId,
        crew,
        date,
        weekday: weekdayOf(date),
        after: follows ? (everyWeeks ? follows.planId : follows.id) : null,
        afterName: follows?.customerName ?? null,
        addedMeters: isMeasured ? addedMeters : null,
        late: addedLate > 0,
        load: loadOf(/** @type {Stop[]} */ (route).toSpliced(index, 0, stop), settings),
      };
    }),
  );
  /** @param {OfferedSlot} slot */
  const costsOf = ({ late, load, addedMeters }) => [
    Number(late),
    Number(load.overloaded),
    addedMeters ?? Number.MAX_SAFE_INTEGER,
    load.minutes,
  ];
  slots.sort((a, b) => costsOf(a).reduce((order, cost, n) => order || cost - costsOf(b)[n], 0));
  const byWeekday = grouped(slots, weekdayKey);
  return [...byWeekday.values()].map(([best]) => best).slice(0, SLOTS_OFFERED);
}

/**
 * Takes stops that have just been moved to the ends of other routes, and fits each in. A route that
 * has moved as a whole keeps its order, and so do stops that make a route by themselves.
 * @param {Office} office
 * @param {ScheduledStop[]} chosen As they were before the move.
 */
export function fitMovedStops(office, chosen) {
  const { business, today } = office;
  const { shop } = settingsOf(business);
  /** @param {ScheduledStop} stop */
  const routeOf = ({ crewId, date }) => stopsOnRoutes(business, { crewId, from: date, to: date });
  const were = byId(chosen);
  const arrived = stopsWithIds(business, [...were.keys()]).filter(
    (stop) => !sameRoute(stop, were.get(stop.id) ?? stop),
  );
  const arrivedIds = new Set(idsOf(arrived));
  const left = chosen.filter(({ id }) => arrivedIds.has(id));
  const wholeRoutes = [...grouped(left, routeKey).values()].filter(
    (stops) =>
      stops.length > 1 &&
      stops[0].date >= today &&
      routeOf(stops[0]).every(({ status }) => status !== 'scheduled'),
  );
  const keepOrder = new Set(wholeRoutes.flat().map(({ id }) => id));

  const orders = [...grouped(arrived, routeKey).values()].flatMap(([first]) => {
    const all = routeOf(first);
    const single = all.filter(({ id }) => arrivedIds.has(id) && !keepOrder.has(id));
    const route = all.filter((stop) => !single.includes(stop));
    if (route.length === 0 || single.length === 0) return [];
    // Today's crew may be at its first open stop already.
    const finished = route.findLastIndex(({ status }) => status !== 'scheduled') + 1;
    const behind = route.splice(0, first.date === today ? finished + 1 : 0);
    const day = { shop, from: behind.findLast(hasPosition) };
    for (const stop of single) route.splice(slotIn(route, stop, day).index, 0, stop);
    const { crewId, date } = first;
    return { crewId, date, stopIds: [...behind, ...route].map(({ id }) => id) };
  });
  orderDays(office, orders);
}
