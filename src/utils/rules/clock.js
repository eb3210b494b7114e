/**
 * Time is handed to whatever waits, so that tests can run a day in milliseconds.
 * @typedef {object} Clock
 * @property {() => number} now
 * @property {(ms: number, action: () => void) => () => void} after Returns a way to cancel.
 */

/** @type {Clock} */
export const systemClock = {
  now: () => Date.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
