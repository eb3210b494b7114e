/**
 * Time is handed to whatever waits, so that tests can run a day in milliseconds.
 * @typedef {object} Clock
 * @property {() => number} now
 * @property {() => number} uptime Nobody can set it, but it may stand still while a phone sleeps.
 * @property {(ms: number, action: () => void) => () => void} after Returns a way to cancel.
 */

/** @type {Clock} */
export const systemClock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
