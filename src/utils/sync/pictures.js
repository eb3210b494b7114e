/** Where a photo's picture comes from: this phone if it has one, or else the server. */
import { addDays } from '../rules/dates.js';
import { kindOf } from '../rules/failure.js';
import { CACHE_PREFIX } from './routeCache.js';
import { removeUnder } from './storage.js';

const PREFIX = `${CACHE_PREFIX}preview/`;

/**
 * @param {import('./delivery.js').Tools} tools
 * @param {import('./delivery.js').Delivery} delivery
 */
export function createPictures({ api, storage }, { photos, inTurn }) {
  /** @param {string} id */
  const cached = async (id) => (await storage.getMany([PREFIX + id]))[PREFIX + id];
  /** The ids that were last fetched ahead in full, joined. */
  let fetched = '';
  let isFetching = false;

  /** @param {string[]} ids */
  async function fetchAll(ids) {
    await inTurn(() =>
      removeUnder(
        storage,
        PREFIX,
        ids.map((id) => PREFIX + id),
      ),
    );
    for (const id of ids) {
      if (await cached(id)) continue;
      const uri = await api.fetchPicture(id, 'thumbnail').catch((error) => {
        if (kindOf(error) !== 'refused') throw error;
      });
      if (uri) await inTurn(() => storage.setMany({ [PREFIX + id]: uri }));
    }
    fetched = ids.join();
  }

  return {
    /** @param {string} id */
    thumbnailUri: async (id) =>
      (await photos.thumbnailUri(id)) ?? (await cached(id)) ?? api.fetchPicture(id, 'thumbnail'),

    /** @param {string} id */
    photoUri: async (id) => (await photos.photoUri(id)) ?? api.fetchPicture(id, 'photo'),

    /**
     * Stores the last mown previews for today, and for a tomorrow that may begin without signal.
     * What fails is tried again after the next read.
     * @param {import('../rules/snapshot.js').Snapshot} snapshot
     * @param {string} today
     */
    async fetchAhead({ days }, today) {
      const ids = days
        .filter(({ date }) => date === today || date === addDays(today, 1))
        .flatMap(({ stops }) => stops.flatMap(({ lastMown }) => lastMown?.photoId ?? []));
      if (isFetching || ids.join() === fetched) return;
      isFetching = true;
      await fetchAll(ids).catch(() => {});
      isFetching = false;
    },
  };
}
