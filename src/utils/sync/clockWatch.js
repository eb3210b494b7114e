/** What the phone knows of its own clock's error, so that each tap can carry it. */

const KEY = 'clock/errorMs';
const SMALLEST_JUMP_MS = 1_000;

/**
 * An era is a stretch in which the clock ran undisturbed: no jump, no sleep and no restart.
 * @param {object} options
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('../device/contracts.js').Storage} options.storage
 * @param {() => string} options.newId
 */
export function createClockWatch({ clock, storage, newId }) {
  const run = newId();
  let jumps = 0;
  let errorMs = 0;
  let startedAt = clock.now() - clock.uptime();

  /** @param {number} value */
  function remember(value) {
    errorMs = Math.round(value);
    // Only a restart before the next read would miss it.
    storage.setMany({ [KEY]: `${errorMs}` }).catch(() => {});
  }

  function look() {
    const now = clock.now();
    const jumpMs = now - clock.uptime() - startedAt;
    startedAt += jumpMs;
    if (Math.abs(jumpMs) >= SMALLEST_JUMP_MS) jumps += 1;
    // A jump back is the clock being set. One forward may only be the phone having slept.
    if (jumpMs <= -SMALLEST_JUMP_MS) remember(errorMs + jumpMs);
    return { now, errorMs, era: `${run}.${jumps}` };
  }

  return {
    look,

    async load() {
      errorMs = Number((await storage.getMany([KEY]))[KEY]) || 0;
    },

    /**
     * A round trip bounds the error from both sides. What is known stays while it lies between, so
     * time in transit is never taken for error.
     * @param {ReturnType<typeof look>} sent
     * @param {{ receivedAt: number, repliedAt: number }} server
     */
    learn(sent, { receivedAt, repliedAt }) {
      const answered = look();
      const [least, most] = [sent.now - receivedAt, answered.now - repliedAt];
      const isKnown = errorMs >= least && errorMs <= most;
      if (answered.era === sent.era && !isKnown) remember((least + most) / 2);
    },
  };
}

/** @typedef {ReturnType<typeof createClockWatch>} ClockWatch */
