/** One user's writes, one storage key each, from the tap until a snapshot includes them. */
import { z } from 'zod';
import { notSaved } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';
import { contextSchema, operationSchema, targetOf } from '../rules/operationTable.js';
import { problemSchema } from '../rules/problems.js';
import { keysUnder } from './storage.js';

/** @import { Storage } from '../device/contracts.js' */

const FORMAT = 3;
export const OUTBOX_ROOT = 'outbox/';
export const NEVER_READ = new Date(0).toISOString();

const entrySchema = z.object({
  format: z.literal(FORMAT),
  /** The order of taps, which the phone's clock cannot be trusted to keep. */
  position: z.number(),
  operation: operationSchema,
  context: contextSchema.omit({ clockSteady: true }),
  /** Set while the clock's error in `context` is not final. See clockWatch.js. */
  unmeasured: z.object({ stretch: z.string(), isGuess: z.boolean() }).nullable(),
  /** The stop's name, or for hours the person's, for the Sync queue. */
  customerName: z.string().nullable(),
  state: z.enum(['queued', 'failed', 'confirmed', 'discarded']),
  /** The server has this photo's record, though not yet its file. */
  recorded: z.boolean(),
  problem: problemSchema.nullable(),
  /** Set on a copy that a restored server lacks. Of a photo, only the record may be left. */
  resending: z.enum(['whole', 'record']).optional(),
});

/** Format 1 kept a refusal as English. Its failed work is offered once more, and gets a code. */
const format1 = z.looseObject({ format: z.literal(1), state: z.string() }).transform(
  (entry) =>
    /** @type {unknown} */ ({
      ...entry,
      format: 2,
      // That release did not note what it knew, so it counts as having known nothing new.
      context: { readAt: NEVER_READ },
      state: entry.state === 'failed' ? 'queued' : entry.state,
      recorded: false,
      problem: null,
    }),
);

/** Format 2 did not note whether the clock had been measured. */
const format2 = z.looseObject({ format: z.literal(2) }).transform(
  (entry) =>
    /** @type {unknown} */ ({
      ...entry,
      format: FORMAT,
      unmeasured: { stretch: '', isGuess: true },
    }),
);

export const storedEntrySchema = z
  .union([format1, z.unknown()])
  .pipe(z.union([format2, z.unknown()]))
  .pipe(entrySchema);

/** @typedef {z.infer<typeof entrySchema>} Entry */

/** @param {Entry} entry */
export const isUnsent = ({ state }) => state === 'queued' || state === 'failed';

/**
 * A refused record did not happen. A failed photo is still on the phone.
 * @param {Entry} entry
 */
export const isApplied = ({ state, operation }) =>
  state !== 'discarded' && (state !== 'failed' || operation.type === 'photo');

/**
 * @param {Storage} storage
 * @param {string} prefix
 */
async function readEntries(storage, prefix) {
  const keys = await keysUnder(storage, prefix);
  const stored = await storage.getMany(keys);
  return keys.map((key) => ({ key, entry: parseJson(storedEntrySchema, stored[key]) }));
}

/**
 * How much work waits on this phone, by user id.
 * @param {Storage} storage
 */
export async function unsentByUser(storage) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const { key, entry } of await readEntries(storage, OUTBOX_ROOT)) {
    const [, userId] = key.split('/');
    if (!entry || isUnsent(entry)) counts.set(userId, (counts.get(userId) ?? 0) + 1);
  }
  return counts;
}

/**
 * Memory follows storage: a change shows only after it is saved, and a failed save rejects.
 * @param {Storage} storage
 * @param {string} userId
 * @param {() => void} onChange
 */
export async function openOutbox(storage, userId, onChange) {
  const prefix = `${OUTBOX_ROOT}${userId}/`;
  const stored = await readEntries(storage, prefix);

  // What cannot be read is left exactly as it is, for a release that can read it.
  const unreadableIds = new Set(
    stored.filter(({ entry }) => !entry).map(({ key }) => key.slice(prefix.length)),
  );
  const readable = stored.flatMap(({ entry }) => entry ?? []);
  const entries = new Map(readable.map((entry) => [entry.operation.id, entry]));
  let lastPosition = Math.max(0, ...readable.map(({ position }) => position));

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
    all: () => [...entries.values()].sort((a, b) => a.position - b.position),
    /** @param {string} id */
    get: (id) => entries.get(id),

    /**
     * A new entry for `save`. It is parsed, so that nothing is saved that could not be read back.
     * @param {Pick<Entry, 'operation' | 'context' | 'unmeasured' | 'customerName'>} tap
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

    /**
     * Puts copies back ahead of all other work, which may build on them. A photo is confirmed only
     * with its file, and so after the work that amends it. It goes first, also if it is still here.
     * @param {Entry[]} copies In order.
     */
    async requeue(copies) {
      const held = [...entries.values()];
      const amended = new Set(copies.map(({ operation }) => targetOf(operation)));
      const ahead = [
        ...held.filter(({ operation }) => amended.has(operation.id)),
        ...copies.map(
          (entry) => /** @type {Entry} */ ({ ...entry, state: 'queued', recorded: false }),
        ),
      ];
      const isPhoto = (/** @type {Entry} */ { operation }) => operation.type === 'photo';
      const first = Math.min(0, ...held.map(({ position }) => position)) - ahead.length;
      await save(
        [...ahead.filter(isPhoto), ...ahead.filter((one) => !isPhoto(one))].map((entry, n) => ({
          ...entry,
          position: first + n,
        })),
      );
    },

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
