/** Reads the routes that Shorten is asked for, each as a question for the search. */
import { grouped, known } from '../db/bulk.js';
import { settingsOf } from '../db/settings.js';
import { hasPosition } from '../routing/distance.js';
import { weekdayOf, yearsAfter } from './calendar.js';
import { occurrencesBetween, termsOn } from './occurrences.js';
import { standingOrder, withOthersInPlace } from './orders.js';
import { allPlans } from './plans.js';
import { propertiesWithIds, propertyIdsOf } from './properties.js';
import { forSearch, weekdayKey } from './slots.js';
import { ON_ROUTE, routeKey } from './stopRecords.js';
import { stopsOnRoutes } from './stops.js';

/**
 * @import { z } from 'zod'
 * @import { Business } from '../db/business.js'
 * @import { shortenForm } from '../forms/routes.js'
 * @import { ScheduledStop } from '../forms/schedule.js'
 * @import { Question } from '../routing/inWorker.js'
 * @import { Stop } from '../routing/Route.js'
 * @import { Route } from './stopRecords.js'
 * @typedef {Stop & { id: string, customerName: string }} Member A stop, or in a standing order a plan.
 * @typedef {(business: Business, route: ScheduledStop[]) => { id: string, leaveAt: string } | null} StopInHand
 */

/**
 * @typedef {object} Parts
 * @property {boolean} everyWeek
 * @property {Member[]} members In their present order.
 * @property {Member[]} free Those that may change places, which are the question's stops.
 * @property {Question} question
 * @typedef {Route & Parts} RouteToShorten
 */

/** Four weeks hold every turn of a weekly, fortnightly or four-weekly plan. */
export const WEEKS_WEIGHED = 4;
/** The weeks after those are for plans that start later or are paused. */
const WEEKS_MAX = 8;

/**
 * Finished stops and the one in hand stay where they are, and the rest is driven from that one.
 * @param {Business} business
 * @param {ScheduledStop[]} stops
 * @param {ReturnType<StopInHand>} inHand
 * @returns {RouteToShorten}
 */
function oneDay(business, stops, inHand) {
  const [{ crewId, date }] = stops;
  const free = stops.filter(({ id, status }) => status === 'scheduled' && id !== inHand?.id);
  const from =
    inHand &&
    [
      ...stops.filter(({ status }) => status !== 'scheduled'),
      ...stops.filter(({ id }) => id === inHand.id),
    ].findLast(hasPosition);
  const question = {
    stops: free.map(forSearch),
    weeks: [[...free.keys()]],
    shop: settingsOf(business).shop,
    from: from && { lat: from.lat, lng: from.lng },
    leaveAt: inHand?.leaveAt,
  };
  return { crewId, date, everyWeek: false, members: stops, free, question };
}

/**
 * @param {Business} business
 * @param {string} from
 * @param {(route: Route) => boolean} isWanted
 * @returns {RouteToShorten[]}
 */
function standingOrders(business, from, isWanted) {
  const occurrences = occurrencesBetween(from, yearsAfter(from));
  const plans = allPlans(business);
  const properties = propertiesWithIds(business, propertyIdsOf(plans));
  const visits = plans.flatMap((plan) =>
    occurrences(plan).map(({ crewId, due }) => ({ crewId, date: due, plan })),
  );
  const days = [...grouped(visits, routeKey).values()]
    .filter(([visit]) => isWanted(visit))
    .sort(([a], [b]) => a.date.localeCompare(b.date));

  return [...grouped(days, ([visit]) => weekdayKey(visit)).values()].map((weeks) => {
    /** @type {Map<string, Member>} */
    const byPlan = new Map();
    const weighed = weeks.filter((week, n) => {
      const newcomers = week.filter(({ plan }) => !byPlan.has(plan.id));
      for (const { plan, date } of newcomers) {
        const { customerName, lat, lng } = known(properties, plan.propertyId);
        byPlan.set(plan.id, { ...termsOn(plan, date), id: plan.id, customerName, lat, lng });
      }
      return n < WEEKS_WEIGHED || newcomers.length > 0;
    });
    const [[first], [last]] = [weighed[0], weighed[weighed.length - 1]];
    // A plan that starts later has its place only in a later order.
    const ordered = withOthersInPlace(
      standingOrder(business, first),
      standingOrder(business, last),
    );
    const members = [...new Set([...ordered, ...plans.map(({ id }) => id)])].flatMap(
      (id) => byPlan.get(id) ?? [],
    );
    const indexes = new Map(members.map(({ id }, index) => [id, index]));
    const question = {
      stops: members.map(forSearch),
      weeks: weighed
        .slice(0, WEEKS_MAX)
        .map((week) => week.map(({ plan }) => known(indexes, plan.id))),
      shop: settingsOf(business).shop,
    };
    const { crewId, date } = first;
    return { crewId, date, everyWeek: true, members, free: members, question };
  });
}

/**
 * The days that a standing order does not decide alone: they have an order of their own, or a stop
 * that is extra, moved, finished or has a window of its own.
 * @param {Business} business
 * @param {string} from
 * @returns {Route[]}
 */
const irregularDays = ({ db }, from) =>
  db.all(
    `SELECT crew_id AS crewId, date FROM orders WHERE weekday = 0 AND date >= ?1
    UNION SELECT crew_id, date FROM stops
    WHERE crew_id IN (SELECT id FROM crews) AND date >= ?1 AND ${ON_ROUTE}
      AND (plan_id IS NULL OR due <> date OR moved OR status <> 'scheduled' OR own ->> 'windowEnd' NOT NULL)
    ORDER BY date`,
    from,
  );

/**
 * The standing orders first, and then each day that must be ordered by itself.
 * @param {Business} business
 * @param {z.output<typeof shortenForm> & { today: string }} form
 * @param {StopInHand} stopInHand
 */
export function routesToShorten(business, { date: from, crewId, scope, today }, stopInHand) {
  /** @param {Route} route */
  const isWanted = (route) =>
    route.crewId === (crewId ?? route.crewId) &&
    (scope === 'season' || weekdayOf(route.date) === weekdayOf(from));
  const irregular = scope === 'day' ? [] : irregularDays(business, from).filter(isWanted);
  const irregularKeys = new Set(irregular.map(routeKey));
  const dates = new Set([from, ...irregular.map(({ date }) => date)]);

  const days = [...dates].flatMap((date) =>
    [...grouped(stopsOnRoutes(business, { crewId, from: date, to: date }), routeKey)].flatMap(
      ([key, stops]) => {
        const inHand = date === today ? stopInHand(business, stops) : null;
        const isAlone = scope === 'day' || inHand || irregularKeys.has(key);
        return isAlone ? oneDay(business, stops, inHand) : [];
      },
    ),
  );
  return [...(scope === 'day' ? [] : standingOrders(business, from, isWanted)), ...days];
}
