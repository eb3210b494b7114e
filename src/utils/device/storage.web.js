import { delMany, getMany, keys, setMany } from 'idb-keyval';
import { openStore } from './database.web.js';

// Browsers hold waiting work under these names, which async-storage chose for earlier releases.
const store = openStore('lawn-care-crew', 'entries');

/** @type {import('./contracts.js').Storage} */
export const storage = {
  getAllKeys: () => keys(store),

  async getMany(wanted) {
    const values = await getMany(wanted, store);
    return Object.fromEntries(wanted.map((key, n) => [key, values[n] ?? null]));
  },

  setMany: (entries) => setMany(Object.entries(entries), store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
