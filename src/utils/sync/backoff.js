/** When each thing that failed may be tried again, and why it last failed. */

/** @import { Problem } from '../rules/problems.js' */

const WAITS_MS = [5_000, 30_000, 120_000, 600_000];

/**
 * Only a wait that ran out counts. A try made early leaves the wait running.
 * @param {import('../rules/clock.js').Clock} clock
 * @param {() => void} onDue
 */
export function createBackoff(clock, onDue) {
  /** @type {Map<string, { problem: Problem, waits: number, isDue: boolean, cancel?: () => void }>} */
  const setbacks = new Map();

  /** @param {string} key */
  function forget(key) {
    setbacks.get(key)?.cancel?.();
    setbacks.delete(key);
  }

  return {
    forget,
    close: () => [...setbacks.keys()].forEach(forget),
    problems: () => Object.fromEntries([...setbacks].map(([key, { problem }]) => [key, problem])),
    /** @param {string} key */
    isDue: (key) => setbacks.get(key)?.isDue ?? true,
    /** @param {string} key */
    isSpent: (key) => (setbacks.get(key)?.waits ?? 0) >= WAITS_MS.length,

    /** @param {string[]} [keys] By default, all. */
    allowNow(keys) {
      for (const [key, setback] of setbacks) if (keys?.includes(key) ?? true) setback.isDue = true;
    },

    /**
     * @param {string} key
     * @param {Problem} problem
     * @param {{ counts: boolean }} options
     */
    fail(key, problem, { counts }) {
      const setback = setbacks.get(key) ?? { problem, waits: 0, isDue: false };
      setbacks.set(key, Object.assign(setback, { problem, isDue: false }));
      const waitMs = WAITS_MS[counts ? Math.min(setback.waits, WAITS_MS.length - 1) : 0];
      setback.cancel ??= clock.after(waitMs, () => {
        Object.assign(setback, {
          waits: setback.waits + Number(counts),
          isDue: true,
          cancel: undefined,
        });
        onDue();
      });
    },
  };
}
