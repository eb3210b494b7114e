/** The signed-in user and their week, as the server last told them. It holds gate codes. */
import { parseJson } from '../rules/json.js';
import { WEEK_DAYS } from '../rules/limits.js';
import { daySchema, userSchema } from '../rules/snapshot.js';

/**
 * @import { Storage } from '../device/contracts.js'
 * @import { Snapshot } from '../rules/snapshot.js'
 */

const USER_KEY = 'cache/user';
// A key a day, because Android cannot read a value above about 2 MB.
const DAY_KEYS = Array.from({ length: WEEK_DAYS }, (_, n) => `cache/day/${n}`);

/**
 * Days that cannot be read count as not fetched yet, so they never keep the outbox from opening.
 * @param {Storage} storage
 * @returns {Promise<Snapshot | null>}
 */
export async function readCache(storage) {
  const [{ [USER_KEY]: storedUser }, stored] = await Promise.all([
    storage.getMany([USER_KEY]),
    storage.getMany(DAY_KEYS).catch(() => /** @type {Record<string, null>} */ ({})),
  ]);
  const user = parseJson(userSchema, storedUser);
  const days = DAY_KEYS.map((key) => parseJson(daySchema, stored[key]));
  return user && { user, days: days.filter((day) => day !== null) };
}

/** Replaces the whole cache in one batch. @param {Storage} storage @param {Snapshot} snapshot */
export function writeCache(storage, { user, days }) {
  return storage.setMany({
    [USER_KEY]: JSON.stringify(user),
    ...Object.fromEntries(DAY_KEYS.map((key, n) => [key, JSON.stringify(days[n] ?? null)])),
  });
}

/** @param {Storage} storage */
export const wipeCache = (storage) => storage.removeMany([USER_KEY, ...DAY_KEYS]);
