/** The order of a route that a sheet names. */

/** @import { PlanDay } from '../../forms/schedule.js' */

/**
 * @param {string[]} one
 * @param {string[]} other
 */
const sameOrder = (one, other) =>
  one.length === other.length && one.every((id, n) => id === other[n]);

/**
 * The sheet's order wins only where it is news. If it is the order of the last sheet, then any
 * difference is the office's doing, and stays. Stops without a row keep their places, and a stop
 * that arrives follows the row above it.
 * @param {string[]} staying The present stops that remain, in their present order.
 * @param {string[]} rows The stop of each row, in the sheet's order.
 * @param {string[]} lastRows The same of the last sheet.
 * @returns {{ order: PlanDay['order'], ids: string[] }}
 */
export function orderRoute(staying, rows, lastRows) {
  const stays = new Set(staying);
  const asked = rows.filter((id) => stays.has(id));
  const isAsked = new Set(asked);
  /** @param {string[]} ids */
  const agrees = (ids) =>
    sameOrder(
      ids.filter((id) => isAsked.has(id)),
      asked,
    );
  const order = agrees(staying) ? 'same' : agrees(lastRows) ? 'kept' : 'replaced';

  /** @type {string[]} */
  const leading = [];
  /** @type {Map<string, string[]>} */
  const followers = new Map();
  let arrivals = leading;
  for (const id of rows) {
    if (stays.has(id)) followers.set(id, (arrivals = []));
    else arrivals.push(id);
  }

  let next = 0;
  const ids = staying
    .map((id) => (order === 'replaced' && isAsked.has(id) ? asked[next++] : id))
    .flatMap((id) => [...(id === asked[0] ? leading : []), id, ...(followers.get(id) ?? [])]);
  return { order, ids: asked.length > 0 ? ids : [...ids, ...leading] };
}
