/**
 * Measures how far the phone's clock is from the server's, so that each tap gets its true time.
 *
 * A stretch is a time in which the clock ran undisturbed: it was not set, the phone did not sleep,
 * and the app did not restart. A tap takes the error that was measured in its own stretch. If there
 * was none, nobody can tell whether the clock was set before the tap or after it, and the tap takes
 * the smaller of the errors measured before and after.
 */
import { z } from 'zod';
import { parseJson } from '../rules/json.js';

const ERROR_KEY = 'clock/errorMs';
const STRETCHES_KEY = 'clock/stretches';
const STRETCHES_REMEMBERED = 50;
const SMALLEST_JUMP_MS = 1_000;

const stretchesSchema = z.array(z.tuple([z.string(), z.number()]));

/**
 * @param {object} options
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('../device/contracts.js').Storage} options.storage
 * @param {() => string} options.newId
 */
export function createClockWatch({ clock, storage, newId }) {
  const run = newId();
  let jumps = 0;
  let startedAt = clock.now() - clock.uptime();
  /** How far ahead the clock was when it was last measured. */
  let errorMs = 0;
  /** Whether the clock may have been set since, by an amount that went unseen. */
  let isGuess = true;
  let inFront = true;
  /** The error of each stretch that was measured. */
  let measured = /** @type {Map<string, number>} */ (new Map());

  function save() {
    const stretches = JSON.stringify([...measured].slice(-STRETCHES_REMEMBERED));
    // Only a restart before the next read would miss it.
    storage.setMany({ [ERROR_KEY]: `${errorMs}`, [STRETCHES_KEY]: stretches }).catch(() => {});
  }

  function look() {
    const now = clock.now();
    const jumpMs = Math.round(now - clock.uptime() - startedAt);
    startedAt += jumpMs;
    if (Math.abs(jumpMs) >= SMALLEST_JUMP_MS) {
      jumps += 1;
      // Uptime may stand still in sleep, so only a jump back is sure to be the clock being set,
      // and only in front is it sure to be the whole of that.
      if (jumpMs > 0 || !inFront) isGuess = true;
      if (jumpMs < 0) {
        errorMs += jumpMs;
        save();
      }
    }
    const stretch = `${run}.${jumps}`;
    return { now, errorMs, stretch, isGuess, isMeasured: measured.has(stretch) };
  }

  return {
    look,

    /** @param {boolean} value */
    setInFront(value) {
      look();
      inFront = value;
    },

    async load() {
      const stored = await storage.getMany([ERROR_KEY, STRETCHES_KEY]);
      errorMs = Number(stored[ERROR_KEY]) || 0;
      measured = new Map(parseJson(stretchesSchema, stored[STRETCHES_KEY]));
    },

    /**
     * Measures the clock by a request. Its round trip bounds the error from both sides. The last
     * known error stays if it fits, so time in transit is never taken for error.
     * @template {{ receivedAt: number, repliedAt: number }} Reply
     * @param {() => Promise<Reply>} request
     */
    async measure(request) {
      const sent = look();
      const reply = await request();
      const { now, stretch } = look();
      if (stretch !== sent.stretch) return reply;
      const [least, most] = [sent.now - reply.receivedAt, now - reply.repliedAt];
      errorMs =
        [errorMs, 0].find((ms) => ms >= least && ms <= most) ?? Math.round((least + most) / 2);
      isGuess = false;
      if (measured.get(stretch) !== errorMs) {
        measured.set(stretch, errorMs);
        save();
      }
      return reply;
    },

    /**
     * The clock's error at a tap, by all that is known now.
     * @param {Pick<import('./outbox.js').Entry, 'context' | 'unmeasured'>} entry
     */
    errorAt({ context: { clockErrorMs: before }, unmeasured }) {
      if (!unmeasured) return before;
      const isNearerNow = unmeasured.isGuess && Math.abs(errorMs) < Math.abs(before);
      return measured.get(unmeasured.stretch) ?? (isNearerNow ? errorMs : before);
    },
  };
}

/** @typedef {ReturnType<typeof createClockWatch>} ClockWatch */
