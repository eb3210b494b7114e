/** The calls of a signed-in crew member. Each resolves only on a reply that proves its result. */
import { z } from 'zod';
import { utcTimestamp } from '../rules/dates.js';
import { POLL_HOLD_MS } from '../rules/limits.js';
import { problemSchema, withoutEnglish } from '../rules/problems.js';
import { changesSchema } from '../rules/snapshot.js';

/**
 * @import { Operation, PhotoOperation, TapContext } from '../rules/operationTable.js'
 * @typedef {{ context: TapContext }} WithContext
 */

const HELD_STALL_MS = POLL_HOLD_MS + 10_000;

const resultSchema = problemSchema
  .partial()
  .extend({ id: z.string(), refusal: z.string().nullable() });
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
 * @param {import('../rules/clock.js').Clock} options.clock
 */
export function createCrewApi({ transport, authorizer, uploader, clock }) {
  const { authorized, handingIn } = authorizer;
  const sentAt = () => utcTimestamp(clock.now());

  /**
   * @template Value
   * @param {z.ZodType<Value>} schema
   * @param {import('./transport.js').Call} config
   */
  const call = (schema, config) =>
    authorized((authorization) =>
      transport.call(schema, { ...config, headers: { authorization } }),
    );

  return {
    call,
    isReachable: transport.isReachable,

    /**
     * @param {{ today: string, after?: string, hold: boolean }} params
     * @param {AbortSignal} signal
     */
    fetchChanges: (params, signal) =>
      call(changesSchema, {
        url: '/changes',
        params,
        signal,
        stallMs: params.hold ? HELD_STALL_MS : undefined,
      }),

    /**
     * @param {string} photoId
     * @param {'thumbnail' | 'photo'} size
     */
    fetchPicture: async (photoId, size) =>
      (await call(pictureSchema, { url: `/photos/${photoId}/${size}.json` })).dataUri,

    /**
     * Gives each operation's refusal or null, in order. `operations` is asked at each sending,
     * since what it says of the clock must hold at that moment.
     * @param {() => (Operation & WithContext)[]} operations
     */
    sendRecords(operations) {
      return handingIn((authorization) => {
        const data = { operations: operations(), sentAt: sentAt() };
        const config = { method: 'POST', url: '/operations', headers: { authorization }, data };
        return transport.call(refusalsOf(data.operations), config);
      });
    },

    /**
     * @param {() => (Operation & WithContext)[]} photos
     * @param {(photoId: string) => string} fileOf
     */
    sendPreviews: (photos, fileOf) =>
      handingIn((authorization) => {
        const operations = photos();
        return transport.upload(refusalsOf(operations), uploader, {
          url: '/previews',
          headers: { authorization },
          fields: { batch: JSON.stringify({ operations, sentAt: sentAt() }) },
          files: operations.map(({ id }) => ({ field: id, name: fileOf(id) })),
        });
      }),

    /**
     * @param {() => PhotoOperation & WithContext} photo
     * @param {string} fileName
     * @param {(fraction: number) => void} onProgress
     */
    sendPhoto: (photo, fileName, onProgress) =>
      handingIn((authorization) => {
        const { id, stopId, phase, tappedAt, size, context } = photo();
        const receipt = z.object({ id: z.literal(id), size: z.literal(size) });
        const times = { takenAt: tappedAt, sentAt: sentAt() };
        return transport.upload(receipt, uploader, {
          url: '/photos',
          headers: { authorization },
          fields: { id, stopId, phase, ...times, context: JSON.stringify(context) },
          files: [{ field: 'photo', name: fileName }],
          onProgress,
        });
      }),
  };
}

/** @typedef {ReturnType<typeof createCrewApi>} CrewApi */
