/** The calls of a signed-in crew member. Each resolves only on a reply that proves its result. */
import { z } from 'zod';
import { utcTimestamp } from '../rules/dates.js';
import { snapshotSchema } from '../rules/snapshot.js';

/** @import { PhotoOperation, RecordOperation } from '../rules/operations.js' */

const resultsSchema = z.object({
  results: z.array(z.object({ id: z.string(), refusal: z.string().nullable() })),
});
const thumbnailSchema = z.object({ dataUri: z.string().startsWith('data:image/jpeg;base64,') });

/**
 * @param {object} options
 * @param {import('./transport.js').Transport} options.transport
 * @param {ReturnType<typeof import('./auth.js').createAuthorizer>} options.authorized
 * @param {import('../device/contracts.js').PhotoFiles['upload']} options.uploader
 * @param {import('../rules/clock.js').Clock} options.clock
 */
export function createCrewApi({ transport, authorized, uploader, clock }) {
  const { request, expect } = transport;
  const sentAt = () => utcTimestamp(clock.now());

  /** @template Value @param {z.ZodType<Value>} schema @param {string} url */
  const read = (schema, url) =>
    authorized(async (authorization) =>
      expect(schema, await request({ url, headers: { authorization } })),
    );

  return {
    isReachable: transport.isReachable,

    /** @param {string} from */
    fetchWeek: (from) => read(snapshotSchema, `/days?from=${from}`),

    /** @param {string} photoId */
    fetchThumbnail: async (photoId) =>
      (await read(thumbnailSchema, `/photos/${photoId}/thumbnail.json`)).dataUri,

    /** Gives one result for each operation, in order. @param {RecordOperation[]} operations */
    async sendRecords(operations) {
      const namesEvery = resultsSchema.refine(
        ({ results }) =>
          results.length === operations.length &&
          results.every(({ id }, n) => id === operations[n].id),
      );
      /** @param {string} authorization */
      const send = async (authorization) => {
        const data = { sentAt: sentAt(), operations };
        const config = { method: 'POST', url: '/operations', headers: { authorization }, data };
        return expect(namesEvery, await request(config));
      };
      return (await authorized(send, { urgent: true })).results;
    },

    /** @param {PhotoOperation} photo @param {string} fileName @param {(fraction: number) => void} onProgress */
    sendPhoto({ id, stopId, phase, tappedAt, size }, fileName, onProgress) {
      const receipt = z.object({ id: z.literal(id), size: z.literal(size) });
      return authorized(async (authorization) => {
        const fields = { id, stopId, phase, takenAt: tappedAt, sentAt: sentAt() };
        const upload = { url: '/photos', headers: { authorization }, fields, fileName, onProgress };
        return expect(receipt, await transport.upload(uploader, upload));
      });
    },
  };
}

/** @typedef {ReturnType<typeof createCrewApi>} CrewApi */
