/** Winds up a session that is over for its user: sends their waiting work, then revokes its token. */
import { kindOf, problemOf } from '../rules/failure.js';
import { draftPrefix } from './drafts.js';
import { isUnsent, outboxPrefix } from './outbox.js';
import { openSending } from './sending.js';
import { removeUnder } from './storage.js';

const RETRY_MS = 15_000;

/**
 * @param {import('./sending.js').Tools} tools
 * @param {object} options
 * @param {string | null} options.userId Null when another session has this user's outbox.
 * @param {import('../api/auth.js').Authorizer} options.authorizer
 * @param {() => void} options.onProgress
 * @param {() => Promise<void>} options.onDone
 */
export async function startHandIn(tools, { userId, authorizer, onProgress, onDone }) {
  const { storage, files, clock, log } = tools;
  const sending = userId && (await openSending(tools, { userId, attended: false, onOutbox }));
  /** Set once the server takes no more work from this session. */
  let isShutOut = false;
  let isFinishing = false;
  let closed = false;
  let cancelRetry = () => {};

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

  /** @param {string} erasedId */
  async function wipe(erasedId) {
    for (const name of await files.list()) await files.remove(name);
    await removeUnder(storage, outboxPrefix(erasedId));
    await removeUnder(storage, draftPrefix(erasedId));
  }

  async function finish() {
    if (sending) {
      const { inTurn, outbox } = sending;
      const mustWipe = await isErased();
      await inTurn(() =>
        mustWipe ? wipe(userId) : outbox.remove(outbox.all().filter((entry) => !isUnsent(entry))),
      );
      onProgress();
    }
    await authorizer.revoke();
    await onDone();
  }

  function finishIfDone() {
    const isWaiting = sending && sending.outbox.all().some(({ state }) => state === 'queued');
    if (closed || isFinishing || (isWaiting && !isShutOut)) return;
    cancelRetry();
    isFinishing = true;
    finish().catch((error) => {
      log.note('sign-out not finished', problemOf(error));
      isFinishing = false;
      if (!closed) cancelRetry = clock.after(RETRY_MS, finishIfDone);
    });
  }

  // Nobody is there to press Retry, so failed work gets one more try.
  if (sending) await sending.sendAgain(() => true).catch(() => sending.sender.sendNow());
  finishIfDone();

  return {
    /** @param {boolean} connected */
    networkChanged(connected) {
      if (sending) sending.networkChanged(connected);
      if (connected) finishIfDone();
    },

    shutOut() {
      isShutOut = true;
      finishIfDone();
    },

    async close() {
      closed = true;
      cancelRetry();
      if (sending) await sending.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof startHandIn>>} HandIn */
