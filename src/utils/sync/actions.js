/** What a crew member can do. Each resolves once the work is safe on the phone, else rejects. */
import { localTimestamp } from '../rules/dates.js';
import { PHOTOS_PER_PHASE } from '../rules/limits.js';
import { decidingChange, photosIn, refusalOf } from '../rules/stops.js';
import { messageOf, PHOTO_LIMIT_REACHED } from '../rules/words.js';

/**
 * @import { Phase } from '../rules/operations.js'
 * @import { Stop } from '../rules/snapshot.js'
 * @import { Entry } from './outbox.js'
 */

/** @param {unknown} cause @returns {never} */
function notSaved(cause) {
  const advice = 'Not saved. If this phone is full, free some space and try again.';
  throw new Error(`${advice} (${messageOf(cause)})`, { cause });
}

/**
 * @param {object} options
 * @param {import('./outbox.js').Outbox} options.outbox
 * @param {import('./photoStore.js').PhotoStore} options.photos
 * @param {(operation: Entry['operation']) => void} options.send
 * @param {() => import('./view.js').View} options.view
 * @param {<Result>(task: () => Promise<Result>) => Promise<Result>} options.inTurn
 * @param {() => string} options.newId
 * @param {import('../rules/clock.js').Clock} options.clock
 */
export function createActions({ outbox, photos, send, view, inTurn, newId, clock }) {
  const tap = () => ({ id: newId(), tappedAt: localTimestamp(clock.now()) });

  /** @param {string} stopId */
  function stopOnRoute(stopId) {
    const stop = view().stopsById.get(stopId);
    if (!stop) throw new Error('This stop is no longer on your route.');
    return stop;
  }

  /** @param {Entry['operation']} operation @param {Stop} [stop] */
  async function enqueue(operation, stop) {
    const refusal = stop && 'stopId' in operation && refusalOf(stop, operation, view().user);
    if (refusal) throw new Error(refusal);
    await outbox.add(operation, stop?.customerName ?? null).catch(notSaved);
    send(operation);
    return operation.id;
  }

  /**
   * Taps take turns, so the second of a double tap sees the first and is not doubled.
   * @param {string} stopId
   * @param {{ type: 'complete' } | { type: 'skip' } & SkipForm} change
   */
  function changeStatus(stopId, change) {
    const tapped = tap();
    return inTurn(async () => {
      const stop = stopOnRoute(stopId);
      if (stop.status !== 'scheduled') throw new Error(`This stop is already ${stop.status}.`);
      const follows = decidingChange(stop.changes)?.id ?? null;
      return enqueue({ ...change, ...tapped, stopId, follows }, stop);
    });
  }

  /** @param {Entry['operation']} operation @param {Stop} [stop] */
  const enqueueInTurn = (operation, stop) => inTurn(() => enqueue(operation, stop));

  return {
    /** Gives the completion's id, for Undo. @param {string} stopId */
    complete: (stopId) => changeStatus(stopId, { type: 'complete' }),

    /** @param {string} stopId @param {SkipForm} form */
    skip: (stopId, form) => changeStatus(stopId, { type: 'skip', ...form }),

    /** @param {string} stopId @param {string} completionId */
    undo: async (stopId, completionId) =>
      enqueueInTurn({ type: 'undo', ...tap(), stopId, completionId }, stopOnRoute(stopId)),

    /** @param {string} stopId @param {string} text */
    addNote: async (stopId, text) =>
      enqueueInTurn({ type: 'note', ...tap(), stopId, text }, stopOnRoute(stopId)),

    requestDeletion: () => enqueueInTurn({ type: 'deletionRequest', ...tap() }),

    /** @param {string} stopId @param {Phase} phase @param {string} capture */
    async addPhoto(stopId, phase, capture) {
      const stop = stopOnRoute(stopId);
      if (photosIn(stop, phase).length >= PHOTOS_PER_PHASE) throw new Error(PHOTO_LIMIT_REACHED);
      const tapped = tap();
      return photos.whileArriving(tapped.id, async (save) => {
        const saved = await save(capture).catch(notSaved);
        return enqueueInTurn({ type: 'photo', ...tapped, stopId, phase, ...saved }, stop);
      });
    },

    /** @param {string} id A failed entry. */
    retry: (id) =>
      inTurn(async () => {
        const entry = outbox.get(id);
        if (entry?.state !== 'failed') return;
        await outbox.save([{ ...entry, state: 'queued', reason: null }]).catch(notSaved);
        send(entry.operation);
      }),
  };
}

/** @typedef {import('zod').infer<typeof import('../rules/operations.js').skipForm>} SkipForm */
