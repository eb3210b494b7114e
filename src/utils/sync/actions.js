/** What a crew member can do. Each resolves once the work is safe on the phone, else rejects. */
import { dateOf, localTimestamp } from '../rules/dates.js';
import { Failure, notSaved } from '../rules/failure.js';
import { EVENTS_WHEN, hoursState } from '../rules/hours.js';
import { PHOTOS_PER_PHASE } from '../rules/limits.js';
import { definitionOf, refusalOf, targetOf } from '../rules/operationTable.js';
import { decidingChange, mayMendPhoto, photosIn } from '../rules/stops.js';
import { NEVER_READ } from './outbox.js';

/**
 * @import { Phase } from '../rules/forms.js'
 * @import { Stop } from '../rules/snapshot.js'
 * @import { Entry } from './outbox.js'
 * @typedef {import('zod').infer<typeof import('../rules/forms.js').skipForm>} SkipForm
 */

/** @param {import('../rules/problems.js').Problem} problem */
const refused = (problem) => new Failure('refused', problem);

/**
 * @param {Entry} entry
 * @returns {Entry}
 */
const discarded = (entry) => ({ ...entry, state: 'discarded' });

/**
 * @param {import('./delivery.js').Delivery} delivery
 * @param {object} options
 * @param {() => import('./crewSync.js').SyncState} options.view
 * @param {() => string} options.newId
 * @param {import('./clockWatch.js').ClockWatch} options.clockWatch
 */
export function createActions(
  { outbox, photos, sender, inTurn, sendAgain },
  { view, newId, clockWatch },
) {
  /**
   * Notes the moment of a tap, and gives a way to make its entry.
   * @param {string} [id]
   */
  function tap(id = newId()) {
    const { now, errorMs, stretch, isGuess, isMeasured } = clockWatch.look();
    const unmeasured = isMeasured ? null : { stretch, isGuess };
    const { readAt, goneStops, people } = view();
    /**
     * @param {{ type: Entry['operation']['type'] } & Record<string, unknown>} fields
     * @param {Stop} [stop]
     */
    return (fields, stop) => {
      const operation = /** @type {any} */ ({
        id,
        tappedAt: localTimestamp(now),
        stopId: stop?.id,
        ...fields,
      });
      const code = stop && refusalOf(stop, operation, view().user);
      if (code) throw refused({ code });
      const services = fields.type === 'complete' ? stop?.services : undefined;
      // A stop that has left the route is known only from before that read.
      const knownAt = (stop && goneStops.has(stop.id) ? null : readAt) ?? NEVER_READ;
      const person = people.find((one) => one.id === fields.personId);
      const context = {
        clockErrorMs: errorMs,
        readAt: knownAt,
        placement: stop?.placement,
        services,
        proof: (stop ?? person)?.proof,
        customerName: stop?.customerName,
        addressLine: stop?.addressLine,
      };
      const customerName = stop?.customerName ?? person?.displayName ?? null;
      return outbox.entryFor({ operation, context, unmeasured, customerName });
    };
  }

  /**
   * Taps take turns, so the second of a double tap sees the first. Gives the operation's id.
   * @param {() => Entry[]} make The new entry first, then any that are saved with it.
   */
  const enqueue = (make) =>
    inTurn(async () => {
      const entries = make();
      await outbox.save(entries);
      sender.sendNow([]);
      return entries[0].operation.id;
    });

  /**
   * What was begun on a stop can be finished, though the office has moved it meanwhile.
   * @param {string} stopId
   */
  function stopInHand(stopId) {
    const stop = view().goneStops.get(stopId) ?? view().stopsById.get(stopId);
    if (!stop) throw refused({ code: 'notOnRoute' });
    return stop;
  }

  /**
   * @param {string} stopId
   * @param {Parameters<ReturnType<typeof tap>>[0]} fields
   */
  function onStop(stopId, fields) {
    const entryFor = tap();
    return enqueue(() => [entryFor(fields, stopInHand(stopId))]);
  }

  /**
   * Only on the stop's day. Later the server allows it just while the file is missing, which it may
   * no longer be when this arrives.
   * @type {typeof onStop}
   */
  function mendPhoto(stopId, fields) {
    const entryFor = tap();
    return enqueue(() => {
      const stop = stopInHand(stopId);
      const entry = entryFor(fields, stop);
      const photo = stop.photos.find(({ id }) => id === fields.photoId);
      if (!photo) throw refused({ code: 'unknownPhoto' });
      if (!mayMendPhoto(stop, photo, view().user, dateOf(entry.operation.tappedAt))) {
        throw refused({ code: 'notItsDay' });
      }
      return [entry];
    });
  }

  /**
   * A refused change may yet be retried, so a tap that replaces it or takes it back discards it.
   * A refused Undo of work that the server once had stays, since a refill brings that work back.
   * @param {string} stopId
   */
  const withoutRefusedChanges = (stopId) =>
    outbox
      .all()
      .filter(
        ({ state, operation }) => state === 'failed' && definitionOf(operation)?.changesStatus,
      )
      .filter(({ operation }) => 'stopId' in operation && operation.stopId === stopId)
      .filter(
        ({ operation }) => outbox.get(targetOf(operation) ?? operation.id)?.state === 'failed',
      )
      .map(discarded);

  /**
   * @param {string} stopId
   * @param {{ type: 'complete' } | { type: 'skip' } & SkipForm} change
   */
  function changeStatus(stopId, change) {
    const entryFor = tap();
    return enqueue(() => {
      const stop = stopInHand(stopId);
      if (stop.status === 'completed') throw refused({ code: 'alreadyCompleted' });
      // A skip may arrive while the yard is being mown, and must not keep it from being completed.
      if (stop.status === 'skipped' && change.type === 'skip') {
        throw refused({ code: 'alreadySkipped' });
      }
      const follows = decidingChange(stop)?.id ?? null;
      return [entryFor({ ...change, follows }, stop), ...withoutRefusedChanges(stopId)];
    });
  }

  return {
    /** @param {string} stopId */
    complete: (stopId) => changeStatus(stopId, { type: 'complete' }),

    /** @type {(stopId: string, form: SkipForm) => Promise<string>} */
    skip: (stopId, form) => changeStatus(stopId, { type: 'skip', ...form }),

    /**
     * Takes back one completion or skip, and leaves any other that stands.
     * @type {(stopId: string, changeId: string) => Promise<string>}
     */
    undo(stopId, changeId) {
      const entryFor = tap();
      return enqueue(() => {
        if (outbox.get(changeId)?.state === 'failed') return withoutRefusedChanges(stopId);
        const stop = stopInHand(stopId);
        const isSkip = stop.changes.some(
          ({ id, status }) => id === changeId && status === 'skipped',
        );
        return [
          isSkip
            ? entryFor({ type: 'unskip', skipId: changeId }, stop)
            : entryFor({ type: 'undo', completionId: changeId }, stop),
        ];
      });
    },

    /**
     * Takes back every skip that stands, since two leads may each have made one.
     * @param {string} stopId
     */
    unskip(stopId) {
      const entryFor = tap();
      return enqueue(() => {
        const stop = stopInHand(stopId);
        if (stop.status !== 'skipped') {
          const takenBack = withoutRefusedChanges(stopId);
          if (takenBack.some(({ operation }) => operation.type === 'skip')) return takenBack;
          throw refused({ code: 'notASkip' });
        }
        return stop.changes
          .filter(
            ({ status, undone, placement }) =>
              status === 'skipped' && !undone && placement === stop.placement,
          )
          .map(({ id }, n) =>
            entryFor({ type: 'unskip', skipId: id, ...(n > 0 && { id: newId() }) }, stop),
          );
      });
    },

    /** @type {(stopId: string, text: string, options?: { pinned?: boolean }) => Promise<string>} */
    addNote: (stopId, text, options) => onStop(stopId, { type: 'note', text, ...options }),

    /** @type {(stopId: string, noteId: string) => Promise<string>} */
    unpinNote: (stopId, noteId) => onStop(stopId, { type: 'unpin', noteId }),

    /** @type {(stopId: string, extra: { service: string, photoId?: string | null }) => Promise<string>} */
    addExtra: (stopId, extra) => onStop(stopId, { type: 'extra', ...extra }),

    /** @type {(stopId: string, extraId: string) => Promise<string>} */
    removeExtra: (stopId, extraId) => onStop(stopId, { type: 'removeExtra', extraId }),

    /** @type {(stopId: string, phase: Phase, capture: string) => Promise<string>} */
    async addPhoto(stopId, phase, capture) {
      const stop = stopInHand(stopId);
      if (photosIn(stop, phase).length >= PHOTOS_PER_PHASE) {
        throw refused({ code: 'photoLimit', params: { limit: PHOTOS_PER_PHASE } });
      }
      const id = newId();
      const entryFor = tap(id);
      return photos.whileArriving(id, async (save) => {
        const saved = await save(capture).catch(notSaved);
        return enqueue(() => [entryFor({ type: 'photo', phase, ...saved }, stop)]);
      });
    },

    /** @type {(stopId: string, photoId: string) => Promise<string>} */
    removePhoto: (stopId, photoId) => mendPhoto(stopId, { type: 'removePhoto', photoId }),

    /** @type {(stopId: string, photoId: string, phase: Phase) => Promise<string>} */
    setPhotoPhase: (stopId, photoId, phase) =>
      mendPhoto(stopId, { type: 'setPhase', photoId, phase }),

    /**
     * Passes over anyone for whom it would change nothing.
     * @param {import('../rules/hours.js').HoursEvent} event
     * @param {string[]} [personIds]
     */
    recordHours(event, personIds = [view().user.id]) {
      const { now } = clockWatch.look();
      const taps = personIds.map((personId) => ({ personId, entryFor: tap() }));
      return enqueue(() => {
        const { user, people, workedDays } = view();
        if (user.crewId === null) throw refused({ code: 'noCrew' });
        if (!personIds.every((id) => [user, ...people].some((one) => one.id === id))) {
          throw refused({ code: user.role === 'lead' ? 'notOnCrew' : 'leadsHours' });
        }
        const entries = taps
          .filter(({ personId }) =>
            EVENTS_WHEN[hoursState(workedDays, personId, now).state].includes(event),
          )
          .map(({ personId, entryFor }) => entryFor({ type: 'hours', personId, event }));
        if (entries.length === 0) throw refused({ code: 'hoursUnchanged' });
        return entries;
      });
    },

    requestDeletion() {
      const entryFor = tap();
      return enqueue(() => [entryFor({ type: 'deletionRequest' })]);
    },

    /** @param {string} id */
    retry: (id) => sendAgain(({ operation }) => operation.id === id),

    retryAll: () => sendAgain(() => true),

    /**
     * Gives up a failed entry, and whatever amends it.
     * @param {string} id
     */
    discard: (id) =>
      inTurn(async () => {
        const entry = outbox.get(id);
        if (entry?.state !== 'failed') return;
        const amendments = outbox
          .all()
          .filter(({ state, operation }) => state === 'failed' && targetOf(operation) === id);
        const changed = [entry, ...amendments].map(discarded);
        if (entry.recorded && 'stopId' in entry.operation) {
          // The office has its record, and would wait for the photo for ever.
          const removal = tap()({
            type: 'removePhoto',
            stopId: entry.operation.stopId,
            photoId: id,
          });
          changed.push({
            ...removal,
            context: entry.context,
            unmeasured: entry.unmeasured,
            customerName: entry.customerName,
          });
        }
        await outbox.save(changed);
        photos.release(id);
        sender.sendNow([]);
      }),
  };
}
