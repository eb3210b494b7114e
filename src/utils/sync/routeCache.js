/** The signed-in user and their days, as the server last told them. It holds gate codes. */
import { z } from 'zod';
import { parseJson } from '../rules/json.js';
import { crewSchema, daySchema, goneStopSchema } from '../rules/snapshot.js';
import { dayFromFormat1, headFromFormat1 } from './routeCacheFormat1.js';
import { emptySnapshot } from './snapshots.js';
import { removeUnder } from './storage.js';

/**
 * @import { Storage } from '../device/contracts.js'
 * @import { Snapshot } from '../rules/snapshot.js'
 */

const FORMAT = 3;
export const CACHE_PREFIX = 'cache/';
const HEAD_KEY = `${CACHE_PREFIX}user`;
// A key a day, because Android cannot read a value above about 2 MB.
const DAY_PREFIX = `${CACHE_PREFIX}day/`;

const headSchema = crewSchema.extend({
  format: z.literal(FORMAT),
  goneStops: z.array(goneStopSchema),
  dayKeys: z.array(z.string()),
  readAt: z.string().nullable(),
  seenRoute: z
    .object({
      date: z.string(),
      crewId: z.string().nullable().optional(),
      stops: z.array(z.object({ id: z.string(), customerName: z.string() })),
    })
    .nullable(),
});
const headFromFormat2 = z
  .looseObject({ format: z.literal(2), user: crewSchema.shape.user })
  .transform(
    (head) => /** @type {any} */ ({ ...emptySnapshot(head.user), ...head, format: FORMAT }),
  )
  .pipe(headSchema);
const storedHead = z.union([headSchema, headFromFormat2, headFromFormat1.pipe(headFromFormat2)]);
const storedDay = z.union([daySchema, dayFromFormat1.pipe(daySchema)]);

/**
 * Days that cannot be read count as not fetched yet, so they never keep the outbox from opening.
 * @param {Storage} storage
 * @returns {Promise<Snapshot | null>}
 */
export async function readCache(storage) {
  const head = parseJson(storedHead, (await storage.getMany([HEAD_KEY]))[HEAD_KEY]);
  if (!head) return null;
  const { format: _, dayKeys, ...rest } = head;
  const stored = await storage.getMany(dayKeys).catch(() => ({}));
  const days = Object.values(stored).flatMap((text) => parseJson(storedDay, text) ?? []);
  return { ...rest, days: days.sort((a, b) => a.date.localeCompare(b.date)) };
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
