/** Asks the server about the kept copies: sends again what it lacks, and drops what is safe. */
import { problemOf } from '../rules/failure.js';
import { isUnsent } from './outbox.js';

/**
 * @param {import('./delivery.js').Tools} tools
 * @param {import('./delivery.js').Delivery} delivery
 * @param {string} userId
 * @returns {(copiesMark: string) => Promise<void>} To be called after each read.
 */
export function createRefill({ api, copies, log }, { outbox, sender, inTurn }, userId) {
  /** The server's mark changes when it restarts, replaces a backup or erases a photo. */
  let askedAtMark = '';
  /** How much the office believes that this phone has yet to send, after a restore. */
  let reported = 0;
  /** What the server may have lost or erased by that mark, but was not yet among the copies. */
  let leftOut = /** @type {string[]} */ ([]);
  let isAsking = false;

  const unsent = () => outbox.all().filter(isUnsent);

  async function ask() {
    const held = (await copies.of(userId)).filter(({ id }) => !outbox.get(id));
    const { missing, released, waiting } = await api.checkCopies({
      recordIds: held.filter(({ fileBytes }) => fileBytes === 0).map(({ id }) => id),
      photoIds: held.filter(({ fileBytes }) => fileBytes > 0).map(({ id }) => id),
      unsent: unsent().length,
    });
    await inTurn(async () => {
      await copies.drop(userId, released);
      if (missing.length > 0) await copies.takeOut(userId, missing, outbox.requeue);
    });
    reported = waiting;
    if (missing.length === 0) return;
    log.note('sending copies again');
    sender.sendNow([]);
  }

  function isWorthAskingAgain() {
    const stillOut = leftOut.flatMap((id) => outbox.get(id) ?? []);
    const isDoneWith = stillOut.every(({ state }) => state === 'failed');
    if (stillOut.length < leftOut.length && isDoneWith) return true;
    const waiting = unsent();
    return (
      reported > 0 &&
      waiting.length !== reported &&
      waiting.every(({ state }) => state === 'failed')
    );
  }

  return async (copiesMark) => {
    if (isAsking || (copiesMark === askedAtMark && !isWorthAskingAgain())) return;
    isAsking = true;
    const inOutbox = outbox
      .all()
      .filter(({ state, operation }) => state === 'confirmed' || operation.type === 'photo')
      .map(({ operation }) => operation.id);
    try {
      await ask();
      leftOut =
        copiesMark === askedAtMark ? inOutbox.filter((id) => leftOut.includes(id)) : inOutbox;
      askedAtMark = copiesMark;
    } catch (error) {
      log.note('copies not checked', problemOf(error));
    }
    isAsking = false;
  };
}
