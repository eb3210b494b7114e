import { setImmediate as afterMicrotasks } from 'node:timers/promises';

/**
 * Runs one event at a time, and lets it and every promise that it unblocks finish before the next.
 * Real work inside an event, such as the server's, therefore takes no virtual time.
 */
export function createVirtualClock(start) {
  let now = start;
  const events = [];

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
    await afterMicrotasks();
  }

  return {
    now: () => now,
    after,

    async pass(ms) {
      const end = now + ms;
      await afterMicrotasks();
      while (events[0]?.at <= end) await runNext();
      now = end;
    },

    /** Lets time pass until a promise settles, and gives its result. */
    async finish(promise) {
      const giveUpAt = now + 3_600_000;
      let settled = false;
      promise.catch(() => {}).then(() => (settled = true));
      await afterMicrotasks();
      while (!settled) {
        if (!(events[0]?.at <= giveUpAt)) throw new Error('Waited for something that never ends.');
        await runNext();
      }
      return promise;
    },
  };
}
