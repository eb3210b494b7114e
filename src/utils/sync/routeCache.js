/** The signed-in user and their days, as the server last told them. It holds gate codes. */
import { z } from 'zod';
import { parseJson } from '../rules/json.js';
import { daySchema, userSchema } from '../rules/snapshot.js';
import { dayFromFormat1, headFromFormat1 } from './routeCacheFormat1.js';

/**
 * @import { Storage } from '../device/contracts.js'
 * @import { Snapshot } from '../rules/snapshot.js'
 */

const FORMAT = 2;
export const CACHE_PREFIX = 'cache/';
const HEAD_KEY = `${CACHE_PREFIX}user`;
// A key a day, because Android cannot read a value above about 2 MB.
const DAY_PREFIX = `${CACHE_PREFIX}day/`;

const headSchema = z.object({
  format: z.literal(FORMAT),
  user: userSchema,
  dayKeys: z.array(z.string()),
  readAt: z.string().nullable(),
  seenRoute: z
    .object({
      date: z.string(),
      stops: z.array(z.object({ id: z.string(), customerName: z.string() })),
    })
    .nullable(),
});
const storedHead = z.union([headSchema, headFromFormat1.pipe(headSchema)]);
const storedDay = z.union([daySchema, dayFromFormat1.pipe(daySchema)]);

/**
 * Days that cannot be read count as not fetched yet, so they never keep the outbox from opening.
 * @param {Storage} storage
 * @returns {Promise<Snapshot | null>}
 */
export async function readCache(storage) {
  const head = parseJson(storedHead, (await storage.getMany([HEAD_KEY]))[HEAD_KEY]);
  if (!head) return null;
  const { user, readAt, seenRoute, dayKeys } = head;
  const stored = await storage.getMany(dayKeys).catch(() => ({}));
  const days = Object.values(stored).flatMap((text) => parseJson(storedDay, text) ?? []);
  return { user, readAt, seenRoute, days: days.sort((a, b) => a.date.localeCompare(b.date)) };
}

/**
 * Saves in one batch whatever differs from the snapshot that was saved before.
 * @param {Storage} storage
 * @param {Snapshot} snapshot
 * @param {Snapshot} [saved]
 */
export async function writeCache(storage, { days, ...head }, saved) {
  const dayKeys = days.map(({ date }) => DAY_PREFIX + date);
  const changed = days.filter((day) => !saved?.days.includes(day));
  await storage.setMany({
    [HEAD_KEY]: JSON.stringify({ format: FORMAT, ...head, dayKeys }),
    ...Object.fromEntries(changed.map((day) => [DAY_PREFIX + day.date, JSON.stringify(day)])),
  });
  if (changed.length === days.length) await removeUnder(storage, DAY_PREFIX, dayKeys);
}

/**
 * @param {Storage} storage
 * @param {string} prefix
 * @param {string[]} [kept]
 */
export async function removeUnder(storage, prefix, kept = []) {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && !kept.includes(key),
  );
  if (keys.length > 0) await storage.removeMany(keys);
}
