/** Tells a phone without signal from a server that is down, and a dead link from a slow reply. */
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJson } from '../rules/json.js';

const PROBE_STALL_MS = 8_000;
/** How long a request may wait before the link is checked. */
const SLOW_MS = 2_000;
/** How long a check may wait before the crew is told. */
const PATIENCE_MS = 3_000;
const WIFI_LOGIN_STATUS = 511;

const healthSchema = z.object({ service: z.literal('lawn-care-crew') });

/** @typedef {'unreachable' | 'serverDown'} Outage */

/**
 * @param {import('./transport.js').Reply | null} reply To a request for the server's health.
 * @returns {Outage | null}
 */
function outageOf(reply) {
  if (!reply) return 'unreachable';
  if (parseJson(healthSchema, reply.body)) return null;
  // A proxy answers 5xx for a server that is down. Other strangers are a Wi-Fi's login page.
  return reply.status >= 500 && reply.status !== WIFI_LOGIN_STATUS ? 'serverDown' : 'unreachable';
}

/**
 * The store is for screens. It changes well before a request gives up, and ends none, so a link
 * that is only slow still carries its work.
 * @param {import('../rules/clock.js').Clock} clock
 * @param {(stallMs: number) => Promise<import('./transport.js').Reply | null>} askHealth
 */
export function createReach(clock, askHealth) {
  const store = createStore(() => /** @type {Outage | null} */ (null));
  let answers = 0;
  /** @type {Promise<Outage | null> | null} */
  let checking = null;

  function noteAnswer() {
    answers += 1;
    store.setState(null);
  }

  /** Gives a way to report an outage, which holds only if the server has not answered since. */
  function outageReporter() {
    const answersThen = answers;
    return (/** @type {Outage} */ outage) => answers === answersThen && store.setState(outage);
  }

  async function probe() {
    const report = outageReporter();
    const outage = outageOf(await askHealth(PROBE_STALL_MS));
    if (outage) report(outage);
    else noteAnswer();
    return outage;
  }

  /** As `probe`, for when someone is waiting. */
  const check = () =>
    (checking ??= new Promise((resolve) => {
      const report = outageReporter();
      const cancel = clock.after(PATIENCE_MS, () => resolve(report('unreachable')));
      probe().then(resolve).finally(cancel);
    }).then(() => {
      checking = null;
      return store.getState();
    }));

  return {
    store,
    noteAnswer,
    probe,
    check,

    /**
     * @template Result
     * @param {Promise<Result>} request
     */
    checkIfSlow: (request) => request.finally(clock.after(SLOW_MS, check)),
  };
}
