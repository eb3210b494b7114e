/** The one reader. It holds a long poll while the app is in front, and otherwise reads when woken. */
import { kindOf, problemOf } from '../rules/failure.js';

/** @import { Changes } from '../rules/snapshot.js' */

/** The last is the spec's fallback, for as long as polls fail. */
const RESTS_MS = [2_000, 10_000, 60_000];

/**
 * One request at a time, so a late reply can never replace a newer one.
 * @param {import('./delivery.js').Tools} tools
 * @param {object} options
 * @param {import('./connection.js').Connection} options.connection
 * @param {() => string} options.today
 * @param {() => (changes: Changes) => Promise<void>} options.expect
 *   Called as a request leaves. It gives what takes in the reply.
 * @param {(state: { fetching: boolean, readProblem?: import('../rules/problems.js').Problem | null }) => void} options.onChange
 */
export function createReader(
  { api, clock, clockWatch, log },
  { connection, today, expect, onChange },
) {
  /** What has been taken in: a cursor holds for one date's days. */
  let position = { today: '', cursor: '' };
  /** Those who wait for a read that begins after they asked. */
  let askers = /** @type {(() => void)[]} */ ([]);
  let request = /** @type {AbortController | null} */ (null);
  let cancelRest = () => {};
  let failures = 0;
  let inFront = true;
  let closed = false;

  /**
   * @param {boolean} hold
   * @param {AbortSignal} signal
   */
  async function read(hold, signal) {
    const params = { today: today(), hold };
    const after = position.today === params.today ? position.cursor : undefined;
    const takeIn = expect();
    const changes = await api.fetchChanges({ ...params, after }, signal, clockWatch.measure);
    connection.report(true);
    // The old date's days are gone from now on, even if the new ones cannot be saved.
    if (!after) position = { today: '', cursor: '' };
    await takeIn(changes);
    position = { today: params.today, cursor: changes.cursor };
  }

  /** @param {boolean} hold */
  async function readOnce(hold) {
    const asked = askers;
    askers = [];
    const { signal } = (request = new AbortController());
    if (!hold) onChange({ fetching: true });
    try {
      await read(hold, signal);
      failures = 0;
      onChange({ fetching: false, readProblem: null });
    } catch (error) {
      if (signal.aborted) askers.push(...asked.splice(0));
      else fail(hold, error);
    }
    request = null;
    for (const resolve of asked) resolve();
    carryOn();
  }

  /**
   * @param {boolean} held A proxy may cut a poll short, which proves nothing until a read fails too.
   * @param {unknown} error
   */
  function fail(held, error) {
    failures += 1;
    if (kindOf(error) === 'offline') connection.report(false);
    if (held) return;
    log.note('route not read', problemOf(error));
    onChange({ fetching: false, readProblem: problemOf(error) });
  }

  function carryOn() {
    cancelRest();
    if (closed) for (const resolve of askers.splice(0)) resolve();
    else if (askers.length > 0) readOnce(false);
    else if (!inFront || !connection.isOnline()) onChange({ fetching: false });
    else if (failures === 0) readOnce(true);
    else cancelRest = clock.after(RESTS_MS[Math.min(failures, RESTS_MS.length) - 1], wake);
  }

  /** Whatever is under way may be on a dead connection, so it makes way. */
  function reconsider() {
    if (request) request.abort();
    else carryOn();
  }

  /** @returns {Promise<void>} Once a new read has ended, well or not. */
  function wake() {
    return new Promise((resolve) => {
      askers.push(resolve);
      reconsider();
    });
  }

  return {
    wake,
    reconsider,

    /** @param {boolean} value */
    setInFront(value) {
      inFront = value;
      if (!inFront) reconsider();
    },

    close() {
      closed = true;
      reconsider();
    },
  };
}
