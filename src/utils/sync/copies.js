/**
 * Copies of the work that the server has confirmed, kept until every backup holds it, so that a
 * server which was restored can get it again. The limits are for the whole phone, whoever uses it.
 */
import pLimit from 'p-limit';
import { z } from 'zod';
import { parseJson } from '../rules/json.js';
import { COPIES_KEPT_MS, COPIES_MAX_BYTES } from '../rules/limits.js';
import { OUTBOX_ROOT, storedEntrySchema } from './outbox.js';
import { fileNamesOf } from './photoStore.js';
import { keysUnder } from './storage.js';

/**
 * @import { Entry } from './outbox.js'
 * @typedef {{ userId: string, id: string, order: number, keptAt: number, fileBytes: number }} Copy
 *   `fileBytes` is 0 unless a photo's file is kept too. A file that the outbox needs is not a copy's.
 */

export const COPIES_ROOT = 'copy/';
/** What a full phone frees at a time: several dozen photos. */
const ROOM_BYTES = 25_000_000;
/** A phone that cannot store this much is full. */
const PROBE = { key: 'cache/probe', bytes: 4_000_000 };

const summarySchema = z.object({
  order: z.number(),
  keptAt: z.number(),
  entry: z.object({ operation: z.object({ size: z.number().default(0) }) }),
});
const copySchema = z.object({ entry: storedEntrySchema });

/** @param {Pick<Copy, 'userId' | 'id'>} copy */
const keyOf = ({ userId, id }) => `${COPIES_ROOT}${userId}/${id}`;

/**
 * @param {Pick<import('../device/contracts.js').Device, 'storage' | 'photoFilesOf'>} device
 * @param {import('../rules/clock.js').Clock} clock
 */
export function createCopies({ storage, photoFilesOf }, clock) {
  const oneAtATime = pLimit(1);
  /** By storage key, oldest first. They are read when first needed, so the app opens no slower. */
  let known = /** @type {Map<string, Copy> | undefined} */ (undefined);

  async function load() {
    const stored = await storage.getMany(await keysUnder(storage, COPIES_ROOT));
    const copies = Object.entries(stored).map(([key, text]) => {
      const [, userId, id] = key.split('/');
      const { order = 0, keptAt = 0, entry } = parseJson(summarySchema, text) ?? {};
      return { userId, id, order, keptAt, fileBytes: entry?.operation.size ?? 0 };
    });
    for (const userId of new Set(copies.map((copy) => copy.userId))) {
      const names = new Set(await photoFilesOf(userId).list());
      const prefix = `${OUTBOX_ROOT}${userId}/`;
      const inOutbox = new Set(await keysUnder(storage, prefix));
      for (const copy of copies.filter((one) => one.userId === userId)) {
        const hasFile = names.has(fileNamesOf(copy.id).photo) && !inOutbox.has(prefix + copy.id);
        if (!hasFile) copy.fileBytes = 0;
      }
    }
    return new Map(copies.sort((a, b) => a.order - b.order).map((copy) => [keyOf(copy), copy]));
  }

  /** @type {<Result>(task: (copies: Copy[]) => Promise<Result>) => Promise<Result>} */
  const inTurn = (task) => oneAtATime(async () => task([...(known ??= await load()).values()]));

  /** @param {Copy} copy */
  async function dropFile(copy) {
    if (copy.fileBytes > 0) await photoFilesOf(copy.userId).remove(fileNamesOf(copy.id).photo);
    copy.fileBytes = 0;
  }

  /** @param {Copy[]} copies */
  async function dropRecords(copies) {
    if (copies.length > 0) await storage.removeMany(copies.map(keyOf));
    for (const copy of copies) known?.delete(keyOf(copy));
  }

  /** @param {Copy[]} copies */
  async function drop(copies) {
    for (const copy of copies) await dropFile(copy);
    await dropRecords(copies);
  }

  /**
   * The oldest photos' files go first. Their records stay.
   * @param {Copy[]} copies
   * @param {number} bytes
   */
  async function free(copies, bytes) {
    let owed = bytes;
    for (const copy of copies) {
      if (owed <= 0) return;
      owed -= copy.fileBytes;
      await dropFile(copy);
    }
  }

  /** Each platform words a full disk differently, so it is found out by trying. */
  const isFull = () =>
    storage.setMany({ [PROBE.key]: 'x'.repeat(PROBE.bytes) }).then(
      () => storage.removeMany([PROBE.key]).then(() => false),
      () => true,
    );

  const keepWithinLimits = () =>
    inTurn(async (copies) => {
      await drop(copies.filter(({ keptAt }) => clock.now() - keptAt > COPIES_KEPT_MS));
      const bytes = copies.reduce((sum, { fileBytes }) => sum + fileBytes, 0);
      await free(copies, bytes - COPIES_MAX_BYTES);
    });

  /** @type {(copies: Copy[], userId: string, ids: string[]) => Copy[]} */
  const chosen = (copies, userId, ids) =>
    copies.filter((copy) => copy.userId === userId && ids.includes(copy.id));

  return {
    keepWithinLimits,

    /** @param {string} userId */
    of: (userId) => inTurn(async (copies) => copies.filter((copy) => copy.userId === userId)),

    /** @type {(userId: string, entries: Entry[]) => Promise<void>} */
    async keep(userId, entries) {
      if (entries.length === 0) return;
      await inTurn(async (copies) => {
        const [keptAt, last] = [clock.now(), Math.max(0, ...copies.map(({ order }) => order))];
        const pairs = entries.map((entry, n) => [
          keyOf({ userId, id: entry.operation.id }),
          JSON.stringify({ order: last + 1 + n, keptAt, entry }),
        ]);
        await storage.setMany(Object.fromEntries(pairs));
        for (const [n, { operation, resending }] of entries.entries()) {
          const fileBytes =
            operation.type === 'photo' && resending !== 'record' ? operation.size : 0;
          const copy = { userId, id: operation.id, order: last + 1 + n, keptAt, fileBytes };
          known?.set(keyOf(copy), copy);
        }
      });
      await keepWithinLimits();
    },

    /** @type {(userId: string, ids: string[]) => Promise<void>} */
    async drop(userId, ids) {
      if (ids.length > 0) await inTurn((copies) => drop(chosen(copies, userId, ids)));
    },

    /**
     * Hands copies back to the outbox. Their files stay.
     * @param {string} userId
     * @param {string[]} ids
     * @param {(entries: Entry[]) => Promise<void>} requeue
     */
    async takeOut(userId, ids, requeue) {
      const taken = await inTurn(async (copies) => chosen(copies, userId, ids));
      const stored = await storage.getMany(taken.map(keyOf));
      const entries = await inTurn(async () =>
        taken.flatMap((copy) => {
          const entry = parseJson(copySchema, stored[keyOf(copy)])?.entry;
          const resending = /** @type {Entry['resending']} */ (copy.fileBytes ? 'whole' : 'record');
          // Saving the entry may have to make room, which must not take this very file.
          copy.fileBytes = 0;
          return entry ? { ...entry, resending } : [];
        }),
      );
      await requeue(entries).catch(async (error) => {
        await inTurn(async () => (known = undefined));
        throw error;
      });
      await inTurn(() => dropRecords(taken));
    },

    /**
     * New work comes before copies. A write that fails gets one more try, with room made for it if
     * the phone is full.
     * @template Result
     * @param {(isLastTry: boolean) => Promise<Result>} write
     */
    withRoom: (write) =>
      write(false).catch(async () => {
        await inTurn(async (copies) => {
          const hasFiles = copies.some(({ fileBytes }) => fileBytes > 0);
          if (hasFiles && (await isFull())) await free(copies, ROOM_BYTES);
        }).catch(() => {});
        return write(true);
      }),
  };
}

/** @typedef {ReturnType<typeof createCopies>} Copies */
