/** Empties the outbox: records, with previews on their heels, and then photos four at a time. */
import { Failure, kindOf, problemOf } from '../rules/failure.js';
import { PREVIEWS_PER_REQUEST, RECORDS_PER_REQUEST } from '../rules/limits.js';
import { targetOf } from '../rules/operationTable.js';
import { ROUTE_REFUSALS } from '../rules/problems.js';
import { createBackoff } from './backoff.js';
import { isApplied, isUnsent } from './outbox.js';
import { fileNamesOf } from './photoStore.js';

/**
 * @import { PhotoOperation } from '../rules/operationTable.js'
 * @import { Problem } from '../rules/problems.js'
 * @import { Entry } from './outbox.js'
 * @typedef {object} SenderState
 * @property {boolean} sending
 * @property {Record<string, number | undefined>} uploading The fraction sent of each photo under way.
 * @property {Record<string, Problem | undefined>} setbacks By `RECORDS`, or a photo's id.
 */

// With fewer, all often end together, and the link idles for a round trip.
const PHOTO_LANES = 4;
/** Records share one request, and so do previews; each photo has its own, under its id. */
export const RECORDS = 'records';
const PREVIEWS = 'previews';

/** @param {Entry} entry */
const needsFile = ({ operation, resending }) =>
  operation.type === 'photo' && resending !== 'record';

/**
 * @param {object} options
 * @param {import('./outbox.js').Outbox} options.outbox
 * @param {import('./photoStore.js').PhotoStore} options.photos
 * @param {import('../api/crewApi.js').CrewApi} options.api
 * @param {import('./connection.js').Connection} options.connection
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('./clockWatch.js').ClockWatch} options.clockWatch
 * @param {import('./log.js').Log} options.log
 * @param {boolean} options.attended Whether anyone is there to press Retry.
 * @param {(task: () => Promise<void>) => Promise<void>} options.inTurn
 * @param {(state: Partial<SenderState>) => void} options.onChange
 */
export function createSender(options) {
  const { outbox, photos, api, connection, clock, clockWatch, log, inTurn, onChange } = options;
  const backoff = createBackoff(clock, pump);
  /** Each request under way. One is disturbed if the app has been behind. */
  const requests = /** @type {Map<string, { disturbed: boolean }>} */ (new Map());
  /** A preview gets one try, since the photo itself follows. */
  const previewed = /** @type {Set<string>} */ (new Set());
  /** The taps since which the clock has been measured, well or not. */
  const timed = /** @type {Set<string>} */ (new Set());
  const uploading = /** @type {Map<string, number>} */ (new Map());
  let inFront = true;
  let closed = false;

  function pump() {
    if (closed) return;
    if (connection.isOnline()) startRequests();
    onChange({ sending: requests.size > 0 });
  }

  function startRequests() {
    const queued = outbox.all().filter(({ state }) => state === 'queued');
    const untimed = queued.filter(
      ({ operation, unmeasured }) => unmeasured && !timed.has(operation.id),
    );
    if (untimed.length > 0 && !clockWatch.look().isMeasured) {
      attempt(RECORDS, untimed, measureClock);
      return;
    }
    const queuedPhotos = queued.filter(needsFile);
    const previews = queuedPhotos.filter(
      ({ operation, resending }) => !resending && !previewed.has(operation.id),
    );
    // A photo's record leads its preview. It goes with the other records if that did not get it
    // through, or if one of them removes or switches the photo.
    const withPreview = new Set(previews);
    const others = queued.filter((entry) => !withPreview.has(entry));
    const wanted = new Set(others.flatMap(({ operation }) => [operation.id, targetOf(operation)]));
    const records = outbox
      .all()
      .filter(
        (entry) =>
          wanted.has(entry.operation.id) && isUnsent(entry) && isApplied(entry) && !entry.recorded,
      );
    attempt(RECORDS, records.slice(0, RECORDS_PER_REQUEST), sendRecords);
    attempt(PREVIEWS, previews.slice(0, PREVIEWS_PER_REQUEST), sendPreviews);
    if (requests.has(RECORDS) || requests.has(PREVIEWS)) return;
    for (const entry of queuedPhotos) {
      if (requests.size < PHOTO_LANES) attempt(entry.operation.id, [entry], sendPhoto);
    }
  }

  /** @param {Entry[]} entries */
  async function measureClock(entries) {
    await clockWatch.measure(api.fetchTime);
    for (const { operation } of entries) timed.add(operation.id);
  }

  /** @param {Entry} entry */
  const contextOf = (entry) => ({ ...entry.context, clockErrorMs: clockWatch.errorAt(entry) });

  /** @param {Entry} entry */
  const onWire = (entry) => ({ ...entry.operation, context: contextOf(entry) });

  /**
   * @param {Entry[]} entries
   * @param {(Problem | null)[]} refusals
   */
  const settleRecords = (entries, refusals) =>
    saveVerdicts(entries, (entry, n) => {
      const problem = refusals[n];
      if (problem) log.note(`${entry.operation.type} refused`, problem);
      if (problem) return { state: 'failed', problem };
      return needsFile(entry) ? { recorded: true } : { state: 'confirmed' };
    });

  /** @param {Entry[]} entries */
  async function sendRecords(entries) {
    await settleRecords(entries, await api.sendRecords(entries.map(onWire)));
  }

  /** @param {Entry[]} entries */
  async function sendPreviews(entries) {
    try {
      const refusals = await api.sendPreviews(
        entries.map(onWire),
        (id) => fileNamesOf(id).thumbnail,
      );
      await settleRecords(entries, refusals);
    } catch (error) {
      if (kindOf(error) === 'offline' || kindOf(error) === 'signedOut') throw error;
      log.note('previews not sent', problemOf(error));
    }
    for (const { operation } of entries) previewed.add(operation.id);
  }

  /** @param {Entry[]} entries */
  async function sendPhoto([entry]) {
    const { id } = entry.operation;
    const photo = /** @type {PhotoOperation & ReturnType<typeof onWire>} */ (onWire(entry));
    /** @param {number | null} fraction */
    function showProgress(fraction) {
      if (fraction === null) uploading.delete(id);
      else if (requests.has(id)) uploading.set(id, fraction);
      onChange({ uploading: Object.fromEntries(uploading) });
    }
    try {
      showProgress(0);
      await api.sendPhoto(photo, fileNamesOf(id).photo, showProgress).catch(async (error) => {
        throw (await photos.photoUri(id)) ? error : new Failure('refused', { code: 'fileMissing' });
      });
      await saveVerdicts([entry], () => ({ state: 'confirmed' }));
    } finally {
      showProgress(null);
    }
  }

  /**
   * Saves a verdict on each entry that another request has not settled meanwhile. The time that the
   * server was given is final, so that a copy which is sent again has the same.
   * @param {Entry[]} entries
   * @param {(entry: Entry, index: number) => Partial<Entry>} verdictOn
   */
  const saveVerdicts = (entries, verdictOn) =>
    inTurn(() =>
      outbox.save(
        entries.flatMap(({ operation }, n) => {
          const entry = outbox.get(operation.id);
          return entry && isUnsent(entry)
            ? { ...entry, context: contextOf(entry), unmeasured: null, ...verdictOn(entry, n) }
            : [];
        }),
      ),
    );

  /**
   * @param {string} key
   * @param {Entry[]} entries
   * @param {(entries: Entry[]) => Promise<void>} send
   */
  async function attempt(key, entries, send) {
    if (entries.length === 0 || requests.has(key) || !backoff.isDue(key)) return;
    requests.set(key, { disturbed: !inFront });
    await send(entries).then(
      () => backoff.forget(key),
      (error) => recover(key, entries, error),
    );
    requests.delete(key);
    onChange({ setbacks: backoff.problems() });
    pump();
  }

  /**
   * @param {string} key
   * @param {Entry[]} entries
   * @param {unknown} error
   */
  async function recover(key, entries, error) {
    const kind = kindOf(error);
    let problem = problemOf(error);
    if (kind === 'offline') return connection.report(false);
    if (kind === 'signedOut') return close();
    log.note(key === RECORDS ? 'records not sent' : 'photo not sent', problem);

    // A request that died while the app was suspended says nothing about the server.
    const counts = !(problem.code === 'noAnswer' && requests.get(key)?.disturbed);
    const mayGiveUp = options.attended && key !== RECORDS && counts && problem.code !== 'updateApp';
    if (kind === 'refused' || (mayGiveUp && backoff.isSpent(key))) {
      try {
        // The next try then begins with the record, and spares the upload if that is refused.
        const isUnknown = ROUTE_REFUSALS.includes(problem.code);
        await saveVerdicts(entries, ({ recorded }) => ({
          state: 'failed',
          problem,
          recorded: recorded && !isUnknown,
        }));
        return backoff.forget(key);
      } catch (unsaved) {
        // The entries are still queued, and wait like any other.
        problem = problemOf(unsaved);
      }
    }
    if (!closed) backoff.fail(key, problem, { counts });
  }

  function close() {
    closed = true;
    backoff.close();
  }

  return {
    close,

    /** @param {string[]} [ids] The entries to send at once. By default, all. */
    sendNow(ids) {
      backoff.allowNow(ids && [RECORDS, ...ids]);
      pump();
    },

    /** @param {boolean} value */
    setInFront(value) {
      inFront = value;
      if (!inFront) for (const request of requests.values()) request.disturbed = true;
    },
  };
}
