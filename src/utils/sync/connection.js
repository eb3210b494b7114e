/** Whether the server is in reach, going by the latest evidence. */

const PROBE_EVERY_MS = 5_000;

/**
 * While offline it keeps probing, since signal can return with no word from the system.
 * @param {object} options
 * @param {() => Promise<boolean>} options.isReachable
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {(online: boolean) => void} options.onChange
 */
export function createConnection({ isReachable, clock, onChange }) {
  let online = true;
  let closed = false;
  let cancelProbe = () => {};

  /** @param {boolean} value */
  function report(value) {
    if (closed) return;
    cancelProbe();
    if (!value) cancelProbe = clock.after(PROBE_EVERY_MS, probe);
    if (value === online) return;
    online = value;
    onChange(online);
  }

  async function probe() {
    // A slow probe's failure is old news if the connection has returned meanwhile.
    report((await isReachable()) || online);
  }

  return {
    report,
    isOnline: () => online,
    close() {
      closed = true;
      cancelProbe();
    },
  };
}

/** @typedef {ReturnType<typeof createConnection>} Connection */
