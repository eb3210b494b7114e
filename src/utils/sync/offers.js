/** Offers work again that was refused for what the route said, since the route can change. */
import { ROUTE_REFUSALS } from '../rules/problems.js';
import { isUnsent } from './outbox.js';

/** A phone hears only of its own crew's days, and the refused work may belong to others. */
const ANYWAY_EVERY_MS = 5 * 60_000;

/** @param {import('./sending.js').Sending} sending */
export function createOffers({ outbox, sendAgain }) {
  /** Work that is still on its way is owed an offer too, in case it meets the route as it was. */
  let owed = /** @type {string[]} */ ([]);
  let offeredAllAt = 0;

  function makeDue() {
    /** @param {string} id */
    const isDue = (id) => ROUTE_REFUSALS.includes(outbox.get(id)?.problem?.code ?? '');
    const due = new Set(owed.filter(isDue));
    if (due.size === 0) return;
    owed = owed.filter((id) => !due.has(id));
    // If this cannot be saved, the entries stay failed until the next offer.
    sendAgain(({ operation }) => due.has(operation.id)).catch(() => {});
  }

  return {
    makeDue,

    /** @param {import('../rules/snapshot.js').Changes} changes */
    afterRead({ days, stops, repliedAt }) {
      const isAll = days.length > 0 || repliedAt - offeredAllAt >= ANYWAY_EVERY_MS;
      if (isAll) offeredAllAt = repliedAt;
      const [wasOwed, named] = [new Set(owed), new Set(stops.map(({ id }) => id))];
      owed = outbox
        .all()
        .filter(isUnsent)
        .map(({ operation }) => operation)
        .filter((one) => isAll || wasOwed.has(one.id) || ('stopId' in one && named.has(one.stopId)))
        .map(({ id }) => id);
      makeDue();
    },
  };
}
