/** Finishes a session that is over for its user: sends their waiting work, then revokes its token. */
import { kindOf, problemOf } from '../rules/failure.js';
import { openDelivery } from './delivery.js';
import { wipeUser } from './leftBehind.js';
import { isUnsent } from './outbox.js';

const RETRY_MS = 15_000;

/**
 * If the server takes no work from the session, its token stays for as long as work waits. The
 * office may yet erase the account, which lets the work in and wipes the phone.
 * @param {import('./delivery.js').Tools} tools
 * @param {object} options
 * @param {string | null} options.userId Null when another session has this user's outbox.
 * @param {import('../api/auth.js').Authorizer} options.authorizer
 * @param {boolean} options.isKnownErased So this is the last try that the work can get.
 * @param {() => void} options.onProgress
 * @param {() => Promise<void>} options.onDone
 */
export async function finishEndedSession(tools, options) {
  const { userId, authorizer, onProgress, onDone } = options;
  let { isKnownErased } = options;
  const { clock, log } = tools;
  const delivery = userId && (await openDelivery(tools, { userId, attended: false, onOutbox }));
  let isShutOut = false;
  let isFinishing = false;
  let closed = false;
  let cancelRetry = () => {};

  const isWaiting = () =>
    !!delivery && delivery.outbox.all().some(({ state }) => state === 'queued');

  function onOutbox() {
    onProgress();
    finishIfDone();
  }

  const isErased = () =>
    authorizer.refresh().then(
      () => false,
      (error) => {
        if (kindOf(error) !== 'signedOut') throw error;
        return problemOf(error).code === 'accountErased';
      },
    );

  async function finish() {
    if (delivery) {
      const { inTurn, outbox, settle } = delivery;
      // A refusal may be from before the erasure, so waiting work is wiped only after another try.
      const mustWipe = isKnownErased || (!isWaiting() && (await isErased()));
      await inTurn(() =>
        mustWipe ? wipeUser(tools, userId) : settle(outbox.all().filter((one) => !isUnsent(one))),
      );
      onProgress();
      if (!mustWipe && isWaiting()) return;
    }
    await authorizer.revoke();
    await onDone();
  }

  function finishIfDone() {
    if (closed || isFinishing || (isWaiting() && !isShutOut)) return;
    cancelRetry();
    isFinishing = true;
    finish().catch((error) => {
      log.note('sign-out not finished', problemOf(error));
      isFinishing = false;
      if (!closed) cancelRetry = clock.after(RETRY_MS, finishIfDone);
    });
  }

  // Nobody is there to press Retry, so failed work gets one more try.
  if (delivery) await delivery.sendAgain(() => true).catch(() => delivery.sender.sendNow());
  finishIfDone();

  return {
    userId,
    isShutOut: () => isShutOut,

    /** @param {boolean} connected */
    networkChanged(connected) {
      if (delivery) delivery.networkChanged(connected);
      if (connected) finishIfDone();
    },

    /** @param {import('../rules/problems.js').Problem} problem Why the server refused the token. */
    shutOut({ code }) {
      isKnownErased ||= code === 'accountErased';
      isShutOut = true;
      onOutbox();
    },

    async close() {
      closed = true;
      cancelRetry();
      if (delivery) await delivery.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof finishEndedSession>>} EndedSession */
