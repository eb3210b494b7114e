import { setImmediate as afterMicrotasks } from 'node:timers/promises';

/**
 * Runs one event at a time, and lets it and every promise that it unblocks finish before the next.
 * Real work inside an event, such as the server's, therefore takes no virtual time.
 */
export function createVirtualClock(start) {
  let now = start;
  const events = [];
  let working = 0;
  let onIdle = () => {};

  async function settle() {
    await afterMicrotasks();
    while (working > 0) {
      await new Promise((resolve) => (onIdle = resolve));
      await afterMicrotasks();
    }
  }

  function after(ms, action) {
    const event = { at: now + Math.max(0, ms), action };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => (event.action = null);
  }

  async function runNext() {
    const { at, action } = events.shift();
    now = at;
    if (!action) return;
    await action();
    await settle();
  }

  return {
    now: () => now,
    after,
    settle,

    /** Time stands still while any real work is under way: +1 begins some, and -1 ends it. */
    work(change) {
      working += change;
      if (working === 0) onIdle();
    },

    async pass(ms) {
      const end = now + ms;
      await settle();
      while (events[0]?.at <= end) await runNext();
      now = end;
    },

    /** Lets time pass until a promise settles, and gives its result. */
    async finish(promise) {
      const giveUpAt = now + 3_600_000;
      let settled = false;
      promise.catch(() => {}).then(() => (settled = true));
      await settle();
      while (!settled) {
        if (!(events[0]?.at <= giveUpAt)) throw new Error('Waited for something that never ends.');
        await runNext();
      }
      return promise;
    },
  };
}
