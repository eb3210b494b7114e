/** Empties the outbox: all records first, in one request, then photos two at a time. */
import { kindOf } from '../rules/failure.js';
import { RECORDS_PER_REQUEST } from '../rules/limits.js';
import { messageOf } from '../rules/words.js';
import { fileNamesOf } from './photoStore.js';

/**
 * @import { PhotoOperation, RecordOperation } from '../rules/operations.js'
 * @import { Entry } from './outbox.js'
 */

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];
const PHOTO_LANES = 2;
/** Records share one place in the maps below; each photo has its own, under its id. */
const RECORDS = 'records';

/**
 * @param {object} options
 * @param {import('./outbox.js').Outbox} options.outbox
 * @param {import('./photoStore.js').PhotoStore} options.photos
 * @param {import('../api/crewApi.js').CrewApi} options.api
 * @param {import('./connection.js').Connection} options.connection
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {(task: () => Promise<void>) => Promise<void>} options.inTurn
 * @param {(photoId: string, fraction: number | undefined) => void} options.onProgress
 */
export function createSender({ outbox, photos, api, connection, clock, inTurn, onProgress }) {
  /** @type {Set<string>} */
  const sending = new Set();
  /** @type {Map<string, number>} */
  const failures = new Map();
  /** Each backoff under way, with the way to cancel it. @type {Map<string, () => void>} */
  const waits = new Map();
  let closed = false;

  function pump() {
    if (closed || !connection.isOnline() || sending.has(RECORDS)) return;
    const queued = outbox.all().filter(({ state }) => state === 'queued');

    const records = queued.filter(({ operation }) => operation.type !== 'photo');
    if (records.length > 0 && !waits.has(RECORDS)) {
      attempt(RECORDS, records.slice(0, RECORDS_PER_REQUEST), sendRecords);
      return;
    }
    for (const entry of queued) {
      if (sending.size >= PHOTO_LANES) return;
      const { type, id } = entry.operation;
      if (type === 'photo' && !sending.has(id) && !waits.has(id)) attempt(id, [entry], sendPhoto);
    }
  }

  /** @param {Entry[]} entries */
  async function sendRecords(entries) {
    const operations = /** @type {RecordOperation[]} */ (entries.map((entry) => entry.operation));
    const results = await api.sendRecords(operations);
    await settle(
      entries,
      results.map(({ refusal }) => refusal),
    );
  }

  /** @param {Entry[]} entries */
  async function sendPhoto(entries) {
    const photo = /** @type {PhotoOperation} */ (entries[0].operation);
    try {
      onProgress(photo.id, 0);
      await api.sendPhoto(photo, fileNamesOf(photo.id).photo, (sent) => onProgress(photo.id, sent));
      // The file goes only once its confirmation is saved, or a restart would have nothing to send.
      await settle(entries, [null]);
      photos.release(photo.id);
    } finally {
      onProgress(photo.id, undefined);
    }
  }

  /** @param {Entry[]} entries @param {(string | null)[]} reasons Null confirms; a reason fails. */
  async function settle(entries, reasons) {
    const settled = entries.map((entry, n) => {
      const reason = reasons[n];
      return /** @type {Entry} */ ({
        ...entry,
        state: reason === null ? 'confirmed' : 'failed',
        reason,
      });
    });
    await inTurn(() => outbox.save(settled));
  }

  /** @param {string} key @param {Entry[]} entries @param {(entries: Entry[]) => Promise<void>} send */
  async function attempt(key, entries, send) {
    sending.add(key);
    try {
      await send(entries);
      failures.delete(key);
    } catch (error) {
      await recover(key, entries, error);
    }
    sending.delete(key);
    pump();
  }

  /** @param {string} key @param {Entry[]} entries @param {unknown} error */
  async function recover(key, entries, error) {
    const kind = kindOf(error);
    if (kind === 'offline') return connection.report(false);
    if (kind === 'signedOut') return close();

    const count = (failures.get(key) ?? 0) + 1;
    failures.set(key, count);
    if (kind === 'refused' || (key !== RECORDS && count > BACKOFF_MS.length)) {
      try {
        await settle(
          entries,
          entries.map(() => messageOf(error)),
        );
        failures.delete(key);
        return;
      } catch {
        // The verdict could not be saved, so the entries are still queued and wait like any other.
      }
    }
    if (closed) return;
    const waitMs = BACKOFF_MS[Math.min(count, BACKOFF_MS.length) - 1];
    waits.set(
      key,
      clock.after(waitMs, () => sendNow([key])),
    );
  }

  /** Cuts backoffs short: all of them, unless some are named. */
  function sendNow(keys = [...waits.keys()]) {
    for (const key of keys) {
      waits.get(key)?.();
      waits.delete(key);
    }
    pump();
  }

  function close() {
    closed = true;
    sendNow();
  }

  return {
    sendNow,
    close,
    /** Sends what was just queued. @param {Entry['operation']} operation */
    send: ({ type, id }) => sendNow([type === 'photo' ? id : RECORDS]),
  };
}
