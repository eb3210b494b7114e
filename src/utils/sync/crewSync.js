/** Ties one signed-in user's outbox, sender and cached week together, and reports their state. */
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { localDate, msUntilMidnight } from '../rules/dates.js';
import { kindOf } from '../rules/failure.js';
import { messageOf } from '../rules/words.js';
import { createActions } from './actions.js';
import { createConnection } from './connection.js';
import { openOutbox } from './outbox.js';
import { createPhotoStore } from './photoStore.js';
import { writeCache } from './routeCache.js';
import { createSender } from './sender.js';
import { viewOf } from './view.js';

/**
 * @typedef {import('./view.js').View & {
 *   today: string,
 *   online: boolean,
 *   fetching: boolean,
 *   fetchError: string | null,
 *   unreadableCount: number,
 *   uploading: Record<string, number | undefined>,
 * }} SyncState `uploading` holds the fraction sent of each photo under way.
 */

/**
 * @param {object} options
 * @param {import('../rules/snapshot.js').Snapshot} options.snapshot From the cache.
 * @param {import('../api/crewApi.js').CrewApi} options.api
 * @param {import('../device/contracts.js').Storage} options.storage
 * @param {import('../device/contracts.js').PhotoFiles} options.files
 * @param {() => string} options.newId
 * @param {import('../rules/clock.js').Clock} options.clock
 */
export async function openCrewSync({ snapshot, api, storage, files, newId, clock }) {
  const outbox = await openOutbox(storage, snapshot.user.id, showWork);
  const photos = createPhotoStore(files, outbox);
  const connection = createConnection({
    isReachable: api.isReachable,
    clock,
    onChange(online) {
      show({ online });
      if (online) catchUp();
    },
  });
  const sender = createSender({
    outbox,
    photos,
    api,
    connection,
    clock,
    inTurn,
    onProgress: showProgress,
  });
  const oneAtATime = pLimit(1);
  let closed = false;
  let cancelMidnight = () => {};
  let newestFetch = 0;
  let shownFetch = 0;

  const store = createStore(
    () =>
      /** @type {SyncState} */ ({
        ...viewOf(snapshot, outbox.all()),
        today: localDate(clock.now()),
        online: true,
        fetching: false,
        fetchError: null,
        unreadableCount: outbox.unreadableIds.size,
        uploading: {},
      }),
  );
  const { getState, setState: show } = store;

  function showWork() {
    show(viewOf(snapshot, outbox.all()));
  }

  /** @param {string} photoId @param {number | undefined} fraction */
  function showProgress(photoId, fraction) {
    const uploading = { ...getState().uploading, [photoId]: fraction };
    if (fraction === undefined) delete uploading[photoId];
    show({ uploading });
  }

  /** Runs local writes in order, and none after `close`. @template Result @param {() => Promise<Result>} task */
  function inTurn(task) {
    return oneAtATime(() =>
      closed ? Promise.reject(new Error('Not saved. Sign in again.')) : task(),
    );
  }

  function cachedPhotoIds() {
    const stops = snapshot.days.flatMap((day) => day.stops);
    return new Set(stops.flatMap((stop) => stop.photos.map(({ id }) => id)));
  }

  async function refetch() {
    if (closed) return;
    const ticket = ++newestFetch;
    // Only what was confirmed before the request left is sure to be in its reply.
    const included = outbox.all().filter((entry) => entry.state === 'confirmed');
    show({ today: localDate(clock.now()), fetching: true });
    let fetchError = null;
    try {
      const fetched = await api.fetchWeek(getState().today);
      connection.report(true);
      await inTurn(async () => {
        if (ticket < shownFetch) return;
        shownFetch = ticket;
        snapshot = fetched;
        showWork();
        await writeCache(storage, snapshot);
        await outbox.remove(included);
      });
      if (!closed) await photos.sweep(cachedPhotoIds);
    } catch (error) {
      if (kindOf(error) === 'offline' && ticket === newestFetch) connection.report(false);
      fetchError = messageOf(error);
    }
    if (ticket === newestFetch) show({ fetching: false, fetchError });
  }

  /** Sends what waits, fetches what is new, and does so again at midnight. */
  function catchUp() {
    if (closed) return;
    sender.sendNow();
    refetch();
    cancelMidnight();
    cancelMidnight = clock.after(msUntilMidnight(clock.now()), catchUp);
  }

  return {
    ...createActions({
      outbox,
      photos,
      send: sender.send,
      view: getState,
      inTurn,
      newId,
      clock,
    }),
    store,
    refetch,
    catchUp,

    /** The system's word on the link. @param {boolean} connected */
    networkChanged(connected) {
      if (connected && connection.isOnline()) sender.sendNow();
      else connection.report(connected);
    },

    /** This phone's own copy, or else the server's. @param {string} photoId */
    thumbnailUri: async (photoId) =>
      (await photos.thumbnailUri(photoId)) ?? api.fetchThumbnail(photoId),

    /** Stops for good. Unsent work stays; thumbnails go with the cached days that they belong to. */
    async close() {
      closed = true;
      cancelMidnight();
      connection.close();
      sender.close();
      await oneAtATime(() => photos.sweep(() => new Set()).catch(() => {}));
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openCrewSync>>} CrewSync */
