/** One user's outbox with what empties it, while they are signed in, and until their work is sent. */
import pLimit from 'p-limit';
import { Failure } from '../rules/failure.js';
import { createConnection } from './connection.js';
import { openOutbox } from './outbox.js';
import { createPhotoStore } from './photoStore.js';
import { createSender } from './sender.js';

/**
 * @import { Entry } from './outbox.js'
 * @typedef {object} Tools What the sync is handed.
 * @property {import('../api/crewApi.js').CrewApi} api
 * @property {import('../device/contracts.js').Storage} storage
 * @property {import('../device/contracts.js').PhotoFiles} files
 * @property {import('../rules/clock.js').Clock} clock
 * @property {import('./clockWatch.js').ClockWatch} clockWatch
 * @property {import('./copies.js').Copies} copies
 * @property {import('./log.js').Log} log
 */

/**
 * @param {Tools} tools
 * @param {object} options
 * @param {string} options.userId
 * @param {boolean} options.attended
 * @param {() => void} options.onOutbox
 * @param {(state: Partial<import('./sender.js').SenderState>) => void} [options.onSender]
 * @param {(online: boolean) => void} [options.onConnection]
 */
export async function openDelivery(tools, { userId, attended, onOutbox, onSender, onConnection }) {
  const { api, storage, copies, clock, log } = tools;
  const outbox = await openOutbox(storage, userId, onOutbox);
  const photos = createPhotoStore(tools, outbox, userId);
  const oneAtATime = pLimit(1);
  let closed = false;

  /**
   * Runs local writes in order, and none after `close`.
   * @template Result
   * @param {() => Promise<Result>} task
   */
  const inTurn = (task) =>
    oneAtATime(() =>
      closed ? Promise.reject(new Failure('signedOut', { code: 'sessionEnded' })) : task(),
    );

  const connection = createConnection({
    isReachable: api.isReachable,
    clock,
    onChange(online) {
      log.note(online ? 'online' : 'offline');
      if (online) sender.sendNow();
      onConnection?.(online);
    },
  });
  const sender = createSender({
    ...tools,
    outbox,
    photos,
    connection,
    attended,
    inTurn,
    onChange: (state) => onSender?.(state),
  });

  return {
    outbox,
    photos,
    connection,
    sender,
    inTurn,

    /**
     * Takes entries that are done with out of the outbox, and keeps a copy of the confirmed ones.
     * @param {Entry[]} entries
     */
    async settle(entries) {
      const confirmed = entries.filter(({ state }) => state === 'confirmed');
      await copies.withRoom(() => copies.keep(userId, confirmed));
      await outbox.remove(entries);
    },

    /**
     * Sends these entries at once, whether they have failed or are waiting.
     * @param {(entry: Entry) => boolean} isChosen
     */
    sendAgain: (isChosen) =>
      inTurn(async () => {
        const chosen = outbox.all().filter(isChosen);
        const failed = chosen.filter(({ state }) => state === 'failed');
        await outbox.save(failed.map((entry) => ({ ...entry, state: 'queued', problem: null })));
        if (chosen.length > 0) sender.sendNow(chosen.map(({ operation }) => operation.id));
      }),

    /** @param {boolean} connected The system's word on the link. */
    networkChanged(connected) {
      if (connected && connection.isOnline()) sender.sendNow();
      else connection.report(connected);
    },

    /** Stops for good. Unsent work stays; thumbnails go with the cached days that they belong to. */
    async close() {
      closed = true;
      connection.close();
      sender.close();
      await oneAtATime(() => photos.sweep(() => new Set()).catch(() => {}));
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openDelivery>>} Delivery */
