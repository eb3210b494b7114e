/** One user's writes, one storage key each, from the tap until a snapshot includes them. */
import { z } from 'zod';
import { notSaved } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';
import { contextSchema, operationSchema } from '../rules/operationTable.js';
import { problemSchema } from '../rules/problems.js';

/** @import { Storage } from '../device/contracts.js' */

const FORMAT = 2;
const ROOT = 'outbox/';
export const NEVER_READ = new Date(0).toISOString();

const entrySchema = z.object({
  format: z.literal(FORMAT),
  /** The order of taps, which the phone's clock cannot be trusted to keep. */
  position: z.number(),
  operation: operationSchema,
  context: contextSchema.omit({ clockSteady: true }),
  /** The clock's era at the tap; null where that was not noted. */
  era: z.string().nullable(),
  /** The stop's name, for the Sync queue once its day has left the cache. */
  customerName: z.string().nullable(),
  state: z.enum(['queued', 'failed', 'confirmed', 'discarded']),
  /** The server has this photo's record, though not yet its file. */
  recorded: z.boolean(),
  problem: problemSchema.nullable(),
});

/** Format 1 kept a refusal as English. Its failed work is offered once more, and gets a code. */
const format1 = z.looseObject({ format: z.literal(1), state: z.string() }).transform(
  (entry) =>
    /** @type {unknown} */ ({
      ...entry,
      format: FORMAT,
      // That release did not note what it knew, so it counts as having known nothing new.
      context: { readAt: NEVER_READ },
      era: null,
      state: entry.state === 'failed' ? 'queued' : entry.state,
      recorded: false,
      problem: null,
    }),
);

const storedSchema = z.union([format1, z.unknown()]).pipe(entrySchema);

/** @typedef {z.infer<typeof entrySchema>} Entry */

/** @param {Entry} entry */
export const isUnsent = ({ state }) => state === 'queued' || state === 'failed';

/**
 * A refused record did not happen. A failed photo is still on the phone.
 * @param {Entry} entry
 */
export const isApplied = ({ state, operation }) =>
  state !== 'discarded' && (state !== 'failed' || operation.type === 'photo');

/** @param {string} userId */
export const outboxPrefix = (userId) => `${ROOT}${userId}/`;

/**
 * @param {Storage} storage
 * @param {string} prefix
 */
async function readEntries(storage, prefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = await storage.getMany(keys);
  return keys.map((key) => ({ key, entry: parseJson(storedSchema, stored[key]) }));
}

/**
 * How much work waits on this phone, whoever's it is.
 * @param {Storage} storage
 */
export const countUnsent = async (storage) =>
  (await readEntries(storage, ROOT)).filter(({ entry }) => !entry || isUnsent(entry)).length;

/**
 * Memory follows storage: a change shows only after it is saved, and a failed save rejects.
 * @param {Storage} storage
 * @param {string} userId
 * @param {() => void} onChange
 */
export async function openOutbox(storage, userId, onChange) {
  const prefix = outboxPrefix(userId);
  const stored = await readEntries(storage, prefix);

  // What cannot be read is left exactly as it is, for a release that can read it.
  const unreadableIds = new Set(
    stored.filter(({ entry }) => !entry).map(({ key }) => key.slice(prefix.length)),
  );
  const readable = stored
    .flatMap(({ entry }) => entry ?? [])
    .sort((a, b) => a.position - b.position);
  const entries = new Map(readable.map((entry) => [entry.operation.id, entry]));
  let lastPosition = readable[readable.length - 1]?.position ?? 0;

  /** @param {Entry[]} changed Saved together, or not at all. */
  async function save(changed) {
    if (changed.length === 0) return;
    const pairs = changed.map((entry) => [prefix + entry.operation.id, JSON.stringify(entry)]);
    await storage.setMany(Object.fromEntries(pairs)).catch(notSaved);
    for (const entry of changed) entries.set(entry.operation.id, entry);
    onChange();
  }

  return {
    save,
    unreadableIds,
    all: () => [...entries.values()],
    /** @param {string} id */
    get: (id) => entries.get(id),

    /**
     * A new entry for `save`. It is parsed, so that nothing is saved that could not be read back.
     * @param {Pick<Entry, 'operation' | 'context' | 'era' | 'customerName'>} tap
     */
    entryFor: (tap) =>
      entrySchema.parse({
        ...tap,
        format: FORMAT,
        position: ++lastPosition,
        state: 'queued',
        recorded: false,
        problem: null,
      }),

    /** @param {Entry[]} settled */
    async remove(settled) {
      if (settled.length === 0) return;
      await storage.removeMany(settled.map(({ operation }) => prefix + operation.id));
      for (const { operation } of settled) entries.delete(operation.id);
      onChange();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openOutbox>>} Outbox */
