/** Sends work again that was refused for what the route said, since the route can change. */
import { ROUTE_REFUSALS } from '../rules/problems.js';
import { isUnsent } from './outbox.js';

/** A phone hears only of its own crew's days, and the refused work may belong to others. */
const ANYWAY_EVERY_MS = 5 * 60_000;

/** @param {import('./delivery.js').Delivery} delivery */
export function createRefusedWork({ outbox, sendAgain }) {
  /** Work that is still on its way is owed another try too, in case it meets the route as it was. */
  let owed = /** @type {string[]} */ ([]);
  let triedAllAt = 0;

  function sendDue() {
    /** @param {string} id */
    const isDue = (id) => ROUTE_REFUSALS.includes(outbox.get(id)?.problem?.code ?? '');
    const due = new Set(owed.filter(isDue));
    if (due.size === 0) return;
    owed = owed.filter((id) => !due.has(id));
    // If this cannot be saved, the entries stay failed until the next try.
    sendAgain(({ operation }) => due.has(operation.id)).catch(() => {});
  }

  return {
    sendDue,

    /** @param {import('../rules/snapshot.js').Changes} changes */
    afterRead({ days, stops, repliedAt }) {
      const isAll = days.length > 0 || repliedAt - triedAllAt >= ANYWAY_EVERY_MS;
      if (isAll) triedAllAt = repliedAt;
      const [wasOwed, named] = [new Set(owed), new Set(stops.map(({ id }) => id))];
      owed = outbox
        .all()
        .filter(isUnsent)
        .map(({ operation }) => operation)
        .filter((one) => isAll || wasOwed.has(one.id) || ('stopId' in one && named.has(one.stopId)))
        .map(({ id }) => id);
      sendDue();
    },
  };
}
