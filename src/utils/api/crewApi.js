/** The calls of a signed-in crew member. Each resolves only on a reply that proves its result. */
import { z } from 'zod';
import { POLL_HOLD_MS } from '../rules/limits.js';
import { problemSchema, withoutEnglish } from '../rules/problems.js';
import { changesSchema } from '../rules/snapshot.js';

/**
 * @import { Operation, PhotoOperation, TapContext } from '../rules/operationTable.js'
 * @typedef {{ context: Omit<TapContext, 'clockSteady'> }} WithContext
 */

const HELD_STALL_MS = POLL_HOLD_MS + 10_000;

const resultSchema = problemSchema
  .partial()
  .extend({ id: z.string(), refusal: z.string().nullable() });
const timeSchema = changesSchema.pick({ receivedAt: true, repliedAt: true });
const ids = z.array(z.string());
const copiesSchema = z.object({ missing: ids, released: ids, waiting: z.number() });
const pictureSchema = z.object({ dataUri: z.string().startsWith('data:image/jpeg;base64,') });

/**
 * A reply that names each operation, as its refusal or null.
 * @param {{ id: string }[]} operations
 */
const refusalsOf = (operations) =>
  z
    .object({ results: z.array(resultSchema) })
    .refine(
      ({ results }) =>
        results.length === operations.length &&
        results.every(({ id }, n) => id === operations[n].id),
    )
    .transform(({ results }) =>
      results.map(({ id: _, refusal, code = 'refused', ...details }) =>
        refusal === null ? null : withoutEnglish({ ...details, code, message: refusal }),
      ),
    );

/**
 * @param {object} options
 * @param {import('./transport.js').Transport} options.transport
 * @param {import('./auth.js').Authorizer} options.authorizer
 * @param {import('../device/contracts.js').PhotoFiles['upload']} options.uploader
 */
export function createCrewApi({ transport, authorizer, uploader }) {
  const { authorized, sendingWork } = authorizer;

  /**
   * @template Value
   * @param {z.ZodType<Value>} schema
   * @param {import('./transport.js').Call} config
   * @param {(request: () => Promise<Value>) => Promise<Value>} [around] Runs each try of the request.
   */
  const call = (schema, config, around = (request) => request()) =>
    authorized((authorization) =>
      around(() => transport.call(schema, { ...config, headers: { authorization } })),
    );

  return {
    call,
    isReachable: transport.isReachable,

    /**
     * @param {{ today: string, after?: string, hold: boolean }} params
     * @param {AbortSignal} signal
     * @param {<Reply extends z.infer<typeof timeSchema>>(request: () => Promise<Reply>) => Promise<Reply>} measure
     *   Times the request alone, since a slow refresh before it would blur the measure.
     */
    fetchChanges(params, signal, measure) {
      const stallMs = params.hold ? HELD_STALL_MS : undefined;
      return call(changesSchema, { url: '/changes', params, signal, stallMs }, measure);
    },

    fetchTime: () => transport.call(timeSchema, { url: '/time' }),

    /** @param {{ recordIds: string[], photoIds: string[], unsent: number }} data */
    checkCopies: (data) => call(copiesSchema, { method: 'POST', url: '/copies', data }),

    /**
     * @param {string} photoId
     * @param {'thumbnail' | 'photo'} size
     */
    fetchPicture: async (photoId, size) =>
      (await call(pictureSchema, { url: `/photos/${photoId}/${size}.json` })).dataUri,

    /**
     * Gives each operation's refusal or null, in order.
     * @param {(Operation & WithContext)[]} operations
     */
    sendRecords: (operations) =>
      sendingWork((authorization) =>
        transport.call(refusalsOf(operations), {
          method: 'POST',
          url: '/operations',
          headers: { authorization },
          data: { operations },
        }),
      ),

    /**
     * @param {(Operation & WithContext)[]} operations
     * @param {(photoId: string) => string} fileOf
     */
    sendPreviews: (operations, fileOf) =>
      sendingWork((authorization) =>
        transport.upload(refusalsOf(operations), uploader, {
          url: '/previews',
          headers: { authorization },
          fields: { batch: JSON.stringify({ operations }) },
          files: operations.map(({ id }) => ({ field: id, name: fileOf(id) })),
        }),
      ),

    /**
     * @param {PhotoOperation & WithContext} photo
     * @param {string} fileName
     * @param {(fraction: number) => void} onProgress
     */
    sendPhoto: ({ id, stopId, phase, tappedAt, size, context }, fileName, onProgress) =>
      sendingWork((authorization) =>
        transport.upload(z.object({ id: z.literal(id), size: z.literal(size) }), uploader, {
          url: '/photos',
          headers: { authorization },
          fields: { id, stopId, phase, takenAt: tappedAt, context: JSON.stringify(context) },
          files: [{ field: 'photo', name: fileName }],
          onProgress,
        }),
      ),
  };
}

/**
 * Which of these accounts the office has erased. It needs no session.
 * @param {import('./transport.js').Transport} transport
 * @param {string[]} userIds
 */
export async function fetchErased(transport, userIds) {
  const request = { method: 'POST', url: '/erased-accounts', data: { ids: userIds } };
  return (await transport.call(z.object({ ids }), request)).ids;
}

/** @typedef {ReturnType<typeof createCrewApi>} CrewApi */
