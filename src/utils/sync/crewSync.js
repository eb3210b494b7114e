/** Ties one signed-in user's outbox, reader and cached days together, and reports their state. */
import { createStore } from 'zustand/vanilla';
import { localDate, msUntilMidnight } from '../rules/dates.js';
import { notSaved } from '../rules/failure.js';
import { createActions } from './actions.js';
import { createDrafts } from './drafts.js';
import { isUnsent } from './outbox.js';
import { createPictures } from './pictures.js';
import { createReader } from './reader.js';
import { createRefill } from './refill.js';
import { createRefusedWork } from './refusedWork.js';
import { writeCache } from './routeCache.js';
import { openDelivery } from './delivery.js';
import { erasedPhotoIds, routeAsSeen, routeNewsOf, withChanges } from './snapshots.js';
import { crewView, overlayOf, queueView, stopsView } from './view.js';

/**
 * @import { Changes, Snapshot } from '../rules/snapshot.js'
 * @import { Entry } from './outbox.js'
 * @typedef {import('./view.js').View & import('./sender.js').SenderState & {
 *   today: string,
 *   online: boolean,
 *   fetching: boolean,
 *   readProblem: import('../rules/problems.js').Problem | null,
 *   readAt: string | null,
 *   routeNews: ReturnType<typeof routeNewsOf>,
 *   unreadableCount: number,
 * }} SyncState
 */

/**
 * @param {import('./delivery.js').Tools & { newId: () => string }} tools
 * @param {Snapshot} snapshot From the cache.
 */
export async function openCrewSync(tools, snapshot) {
  const { api, storage, copies, clock, clockWatch, newId } = tools;
  const store = createStore(() => /** @type {SyncState} */ ({}));
  const { getState, setState: show } = store;
  /** @type {Snapshot | undefined} */
  let saved;
  let cancelMidnight = () => {};
  let closed = false;

  const delivery = await openDelivery(tools, {
    userId: snapshot.user.id,
    attended: true,
    onOutbox() {
      show(workView(getState().today));
      refusedWork.sendDue();
    },
    onSender: (state) =>
      show({
        ...state,
        ...(state.setbacks && queueView(snapshot.user, outbox.all(), state.setbacks)),
      }),
    onConnection(online) {
      show({ online });
      if (online) read();
      else reader.reconsider();
    },
  });
  const { outbox, photos, connection, sender, inTurn } = delivery;
  const { fetchAhead, ...pictures } = createPictures(tools, delivery);
  const refusedWork = createRefusedWork(delivery);
  const checkCopies = createRefill(tools, delivery, snapshot.user.id);
  const reader = createReader(tools, {
    connection,
    today: () => getState().today,
    onChange: show,
    expect() {
      // Only what was confirmed before the request left is sure to be in its reply.
      const included = outbox.all().filter((entry) => !isUnsent(entry));
      return (changes) => inTurn(() => takeIn(changes, included));
    },
  });

  /** @param {string} today */
  const workView = (today) => ({
    ...stopsView(snapshot, outbox.all(), today),
    ...crewView(snapshot, outbox.all()),
    ...queueView(snapshot.user, outbox.all(), getState().setbacks ?? {}),
  });

  /** Only this changes the date, so that the list and its stops are never of different days. */
  function wholeView() {
    const today = localDate(clock.now());
    return {
      ...workView(today),
      today,
      readAt: snapshot.readAt,
      routeNews: routeNewsOf(snapshot, today),
    };
  }

  async function save() {
    await writeCache(storage, snapshot, saved).catch(notSaved);
    saved = snapshot;
  }

  /**
   * @param {Changes} changes
   * @param {Entry[]} included
   */
  async function takeIn(changes, included) {
    const { today } = getState();
    snapshot = withChanges(snapshot, changes, today);
    // The server tells nothing more of a stop that is gone, so its confirmed work is written in.
    // So is a photo whose file is still on its way, since that work may remove or switch it.
    const onServer = [...outbox.all().filter(({ recorded }) => recorded), ...included];
    snapshot.goneStops = snapshot.goneStops.map(overlayOf(onServer, snapshot.user));
    show(wholeView());

    await save();
    await delivery.settle(included);
    await copies.drop(snapshot.user.id, erasedPhotoIds(changes));
    refusedWork.afterRead(changes);
    if (changes.days.length + included.length > 0) await photos.sweep(cachedPhotoIds);
    fetchAhead(snapshot, today);
    checkCopies(changes.copiesMark);
  }

  function cachedPhotoIds() {
    const stops = [...snapshot.days.flatMap((day) => day.stops), ...snapshot.goneStops];
    return new Set(stops.flatMap((stop) => stop.photos.map(({ id }) => id)));
  }

  /** Reads now, and again at midnight. */
  async function read() {
    if (closed) return;
    show(wholeView());
    cancelMidnight();
    cancelMidnight = clock.after(msUntilMidnight(clock.now()), read);
    await reader.wake();
  }

  show({
    ...wholeView(),
    online: true,
    fetching: false,
    readProblem: null,
    unreadableCount: outbox.unreadableIds.size,
    sending: false,
    uploading: {},
    setbacks: {},
  });

  return {
    ...createActions(delivery, { view: getState, newId, clockWatch }),
    ...createDrafts(storage, snapshot.user.id, inTurn),
    ...pictures,
    store,
    call: api.call,
    refetch: read,
    networkChanged: delivery.networkChanged,

    /** Sends what waits, and fetches what is new. */
    catchUp() {
      sender.sendNow();
      read();
    },

    /** @param {boolean} inFront */
    setInFront(inFront) {
      clockWatch.setInFront(inFront);
      sender.setInFront(inFront);
      reader.setInFront(inFront);
    },

    seeRouteNews() {
      snapshot = { ...snapshot, seenRoute: routeAsSeen(snapshot, getState().today) };
      show(wholeView());
      // If it is not saved now, it is with the next read.
      return inTurn(save).catch(() => {});
    },

    async close() {
      closed = true;
      cancelMidnight();
      reader.close();
      await delivery.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openCrewSync>>} CrewSync */
