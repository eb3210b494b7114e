/** One user's writes, one storage key each, from the tap until a snapshot includes them. */
import { z } from 'zod';
import { parseJson } from '../rules/json.js';
import { photoSchema, recordSchema } from '../rules/operations.js';

const FORMAT = 1;

const entrySchema = z.object({
  format: z.literal(FORMAT),
  /** The order of taps, which the phone's clock cannot be trusted to keep. */
  position: z.number(),
  operation: z.discriminatedUnion('type', [recordSchema, photoSchema]),
  /** The stop's name, for the Sync queue once its day has left the cache. */
  customerName: z.string().nullable(),
  state: z.enum(['queued', 'failed', 'confirmed']),
  reason: z.string().nullable(),
});

/** @typedef {z.infer<typeof entrySchema>} Entry */

/**
 * Memory follows storage: a change shows only after it is saved, and a failed save rejects.
 * @param {import('../device/contracts.js').Storage} storage
 * @param {string} userId
 * @param {() => void} onChange
 */
export async function openOutbox(storage, userId, onChange) {
  const prefix = `outbox/${userId}/`;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = await storage.getMany(keys);
  const parsed = keys.map((key) => parseJson(entrySchema, stored[key]));

  // What cannot be read is left exactly as it is, for a release that can read it.
  const unreadableIds = new Set(
    keys.filter((_, n) => !parsed[n]).map((k) => k.slice(prefix.length)),
  );
  const readable = parsed.filter((entry) => entry !== null).sort((a, b) => a.position - b.position);
  const entries = new Map(readable.map((entry) => [entry.operation.id, entry]));
  let lastPosition = readable[readable.length - 1]?.position ?? 0;

  /** @param {Entry[]} changed */
  async function save(changed) {
    const pairs = changed.map((entry) => [prefix + entry.operation.id, JSON.stringify(entry)]);
    await storage.setMany(Object.fromEntries(pairs));
    for (const entry of changed) entries.set(entry.operation.id, entry);
    onChange();
  }

  return {
    save,
    unreadableIds,
    all: () => [...entries.values()],
    /** @param {string} id */
    get: (id) => entries.get(id),

    /** @param {Entry['operation']} operation @param {string | null} customerName */
    add(operation, customerName) {
      const entry = { format: FORMAT, position: ++lastPosition, operation, customerName };
      // Parsed first, so that nothing is ever saved that could not be read back.
      return save([entrySchema.parse({ ...entry, state: 'queued', reason: null })]);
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
