/**
 * The order of a route. A crew's weekday has a standing order of plans, of which each date shows
 * those that fall on it. A single day may have an order of its own.
 */
import { grouped, readEach } from '../db/bulk.js';
import { weekdayOf } from './calendar.js';
import { planIdsOf, planNumbers } from './plans.js';
import { routeKey } from './stopRecords.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Route, StopRecord } from './stopRecords.js'
 */

/**
 * @typedef {object} Order
 * @property {string} id
 * @property {string[] | null} ids Stops for one day, and plans for every week. Null is no order.
 */

/**
 * @param {Route} route
 * @param {boolean} everyWeek From the route's date on.
 */
export const orderId = ({ crewId, date }, everyWeek) =>
  `${crewId} ${everyWeek ? weekdayOf(date) : 0} ${date}`;

/** @param {string} id */
export function readOrderId(id) {
  const [crewId, weekday, date] = id.split(' ');
  return { crewId, weekday: Number(weekday), date };
}

/**
 * @param {Business} business
 * @param {string[]} ids
 * @returns {Order[]}
 */
export const ordersWithIds = ({ db }, ids) =>
  readEach(
    db,
    `SELECT json_object('id', value ->> 'id', 'ids', json((SELECT ids FROM orders
      WHERE (crew_id, weekday, date) = (value ->> 'crewId', value ->> 'weekday', value ->> 'date')
    ))) AS json FROM json_each(?)`,
    ids.map((id) => ({ id, ...readOrderId(id) })),
  );

/**
 * @param {Business} business
 * @param {Order[]} orders
 */
export function writeOrders({ db }, orders) {
  for (const { id, ids } of orders) {
    const { crewId, weekday, date } = readOrderId(id);
    if (ids)
      db.run('REPLACE INTO orders VALUES (?, ?, ?, ?)', crewId, weekday, date, JSON.stringify(ids));
    else
      db.run(
        'DELETE FROM orders WHERE (crew_id, weekday, date) = (?, ?, ?)',
        crewId,
        weekday,
        date,
      );
  }
}

/**
 * The plans of the standing order that holds on this date. It may name some that have left.
 * @param {Business} business
 * @param {Route} route
 * @returns {string[]}
 */
export function standingOrder({ db }, { crewId, date }) {
  const sql =
    'SELECT ids FROM orders WHERE crew_id = ? AND weekday = ? AND date <= ? ORDER BY date DESC LIMIT 1';
  return JSON.parse(db.all(sql, crewId, weekdayOf(date), date)[0]?.ids ?? '[]');
}

/**
 * The standing order of this date and those that begin after it, all made the same.
 * @param {Business} business
 * @param {Route} route
 * @param {string[]} planIds
 * @returns {Order[]}
 */
export function standingFrom({ db }, { crewId, date }, planIds) {
  const sql = 'SELECT date FROM orders WHERE crew_id = ? AND weekday = ? AND date > ?';
  const later = db.all(sql, crewId, weekdayOf(date), date);
  return [
    { id: orderId({ crewId, date }, true), ids: planIds },
    ...later.map((one) => ({ id: orderId({ crewId, date: one.date }, true), ids: null })),
  ];
}

/**
 * Gives one crew's orders to another. Wherever both have one, the first crew's follows the other's.
 * @param {Business} business
 * @param {string} from
 * @param {string} to
 */
export function mergeOrders(business, from, to) {
  const sql =
    'SELECT DISTINCT weekday, date FROM orders WHERE crew_id = ? OR crew_id = ? AND weekday > 0';
  const merged = business.db.all(sql, from, to).map(({ weekday, date }) => {
    const ids = [to, from].flatMap((crewId) =>
      weekday > 0
        ? standingOrder(business, { crewId, date })
        : (ordersWithIds(business, [orderId({ crewId, date }, false)])[0].ids ?? []),
    );
    return { id: orderId({ crewId: to, date }, weekday > 0), ids: [...new Set(ids)] };
  });
  business.db.run('DELETE FROM orders WHERE crew_id = ?', from);
  writeOrders(business, merged);
}

/**
 * The chosen order, with each of the others after the one that it followed before.
 * @param {string[]} chosen
 * @param {string[]} before
 */
export function withOthersInPlace(chosen, before) {
  /** @type {Map<string, string[]>} */
  const followers = new Map(chosen.map((id) => [id, []]));
  /** @type {string[]} */
  const first = [];
  let following = first;
  for (const id of before) {
    if (followers.has(id)) following = followers.get(id) ?? first;
    else following.push(id);
  }
  return [...first, ...[...followers].flatMap(([id, others]) => [id, ...others])];
}

/**
 * By date, crew and place in the route. A plan that no order names comes after those that one does,
 * and a one-off after both.
 * @param {Business} business
 * @param {StopRecord[]} records Whole routes.
 */
export function inRouteOrder(business, records) {
  const routes = [...grouped(records, routeKey)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, stops]) => stops);
  const dayOrders = ordersWithIds(
    business,
    routes.map(([stop]) => orderId(stop, false)),
  );
  const numbers = planNumbers(business, new Set(planIdsOf(records)));

  return routes.flatMap((stops, n) => {
    const planned = stops.filter(({ planId, due, date }) => planId && due === date);
    const standing = planned.length > 0 ? standingOrder(business, stops[0]) : [];
    const places = new Map(standing.map((planId, place) => [planId, place]));
    /** @type {(stop: { planId: any }) => number} */
    const placeOf = ({ planId }) =>
      places.get(planId) ?? standing.length + (numbers.get(planId) ?? 0);
    const usual = planned.sort((a, b) => placeOf(a) - placeOf(b)).map(({ id }) => id);

    // A day's order that names no plan's visit gives a new plan nothing to follow, so it goes last.
    const chosen = dayOrders[n].ids ?? [];
    const namesAPlan = usual.some((id) => chosen.includes(id));
    const ids = namesAPlan ? withOthersInPlace(chosen, usual) : [...chosen, ...usual];
    const ranks = new Map(ids.map((id, rank) => [id, rank]));
    return stops.sort((a, b) => (ranks.get(a.id) ?? ids.length) - (ranks.get(b.id) ?? ids.length));
  });
}
