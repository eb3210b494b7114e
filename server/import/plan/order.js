/** The order of a route that a sheet names. */
import { isDeepStrictEqual } from 'node:util';
import { slotInWords } from '../../schedule/wording.js';
import { slotKey } from './findStops.js';

/**
 * @import { MergeDay } from '../../forms/merge.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 */

/** @param {Visit[]} visits */
const idsOf = (visits) => visits.map(({ id = '' }) => id);

/**
 * The sheet's order wins where it is news and the office has left the order alone. Numbers that
 * were not read last time may be no order at all, so they are asked about.
 * @param {Draft} draft
 * @param {Visit[]} rows Those whose stops are on the route already.
 * @param {string[]} present
 * @returns {MergeDay['order'] | 'held'}
 */
function verdictOnOrder(draft, rows, present) {
  /** @type {(ids: string[], order: string[]) => boolean} */
  const follow = (ids, order) =>
    isDeepStrictEqual(
      order.filter((id) => ids.includes(id)),
      ids,
    );
  if (follow(idsOf(rows), present)) return 'same';
  const known = rows.filter(({ row, base }) => base && slotKey(base.said) === slotKey(row));
  const last = idsOf(known.toSorted((a, b) => (a.base?.place ?? 0) - (b.base?.place ?? 0)));
  if (known.length > 1 && follow(idsOf(known), last)) return 'kept';

  const isNewlyNumbered =
    rows.some(({ row }) => row.order !== undefined) &&
    rows.every(({ base }) => base?.said.order === undefined);
  if (!isNewlyNumbered && follow(last, present)) return 'replaced';
  const [{ crewId, date }] = rows;
  const slot = slotInWords({ crew: draft.crewName(crewId), date });
  const why = isNewlyNumbered
    ? "The sheet's numbers give another order"
    : 'The sheet and the office have each changed the order';
  const answer = draft.askWhich(`order:${crewId}:${date}`, `${why} for ${slot}.`, rows, [
    ['order'],
  ]);
  return answer === 'sheet' ? 'replaced' : answer === 'held' ? answer : 'kept';
}

/**
 * Stops without a row keep their places, and a stop that arrives follows the row above it.
 * @param {Draft} draft
 * @param {Visit[]} rows Those whose stops will be on the route, in the sheet's order.
 * @param {string[]} staying The present stops that remain, in their present order.
 */
export function orderRoute(draft, rows, staying) {
  const stays = new Set(staying);
  const there = rows.filter(({ id = '' }) => stays.has(id));
  const verdict = verdictOnOrder(draft, there, staying);
  const isHeld = verdict === 'held';
  const order = isHeld ? 'kept' : verdict;

  /** @type {string[]} */
  const leading = [];
  /** @type {Map<string, string[]>} */
  const followers = new Map();
  let arrivals = leading;
  for (const id of idsOf(rows)) {
    if (stays.has(id)) followers.set(id, (arrivals = []));
    else arrivals.push(id);
  }
  const wanted = idsOf(there);
  let next = 0;
  const ids = staying
    .map((id) => (order === 'replaced' && followers.has(id) ? wanted[next++] : id))
    .flatMap((id) => [...(id === wanted[0] ? leading : []), id, ...(followers.get(id) ?? [])]);
  return { order, isHeld, stopIds: wanted.length > 0 ? ids : [...ids, ...leading] };
}
