// Starting a sign-in needs no account, so the number kept must have an end.
const MOST_KEPT = 10_000;

/**
 * Values that can each be taken once, for a while. A restart only means signing in again.
 * @template Value
 * @param {() => number} now
 * @param {number} lifetimeMs
 */
export function createTickets(now, lifetimeMs) {
  /** @type {Map<string, { value: Value, expiresAt: number }>} */
  const tickets = new Map();
  return {
    /**
     * @param {string} key
     * @param {Value} value
     */
    put(key, value) {
      for (const [oldest, { expiresAt }] of tickets) {
        if (expiresAt > now() && tickets.size < MOST_KEPT) break;
        tickets.delete(oldest);
      }
      tickets.set(key, { value, expiresAt: now() + lifetimeMs });
    },

    /** @param {string} key */
    take(key) {
      const ticket = tickets.get(key);
      tickets.delete(key);
      return ticket && ticket.expiresAt > now() ? ticket.value : undefined;
    },
  };
}
