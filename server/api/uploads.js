/** A photo's two uploads: its preview, among many, and then its full file. */
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { parseJson } from '../../src/utils/rules/json.js';
import { PHOTO_MAX_BYTES, PREVIEWS_PER_REQUEST } from '../../src/utils/rules/limits.js';
import { idSchema, PHASES, timestampSchema } from '../../src/utils/rules/forms.js';
import { isPreview } from '../work/jpeg.js';
import { clearIncoming, incomingPhoto } from '../work/photoFolder.js';
import { dropUnusedFiles, findPhoto, keepFull, keepPreview } from '../work/photos.js';
import { admit, record, recordBatch } from '../work/operations.js';
import { refuse, valid } from '../Refusal.js';
import { batchSchema } from './batch.js';
import { senderOf, sessionIdOf, signedIn } from './callers.js';

/** @import { FastifyRequest } from 'fastify' */

const FIELDS_MAX_BYTES = 256 * 1024;
const PHOTO_LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 16, fieldSize: 4096 };
const PREVIEW_LIMITS = {
  fileSize: 128 * 1024,
  files: PREVIEWS_PER_REQUEST,
  fields: 1,
  fieldSize: FIELDS_MAX_BYTES,
};

const jsonField = z.string().transform((text) => parseJson(z.unknown(), text) ?? text);
const photoFields = z.object({
  id: idSchema,
  stopId: idSchema,
  phase: z.enum(PHASES),
  takenAt: timestampSchema,
  sentAt: timestampSchema.optional(),
  context: jsonField.optional(),
});
const previewFields = z.object({ batch: jsonField.pipe(batchSchema) });

/**
 * Gives the form's text fields, and hands each file to `onFile` with the fields that came before it.
 * @param {FastifyRequest} request
 * @param {typeof PHOTO_LIMITS} limits
 * @param {(part: import('@fastify/multipart').MultipartFile, fields: Record<string, unknown>) => Promise<unknown>} onFile
 */
async function receiveForm(request, limits, onFile) {
  const fields = new Map();
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else await onFile(part, Object.fromEntries(fields));
    }
  } finally {
    // Many clients read no answer until they have sent everything.
    request.raw.unpipe().resume();
  }
  return Object.fromEntries(fields);
}

/**
 * @param {FastifyRequest} request
 * @param {ReturnType<typeof incomingPhoto>} incoming
 */
async function receivePhoto(request, incoming) {
  if (Number(request.headers['content-length']) > PHOTO_MAX_BYTES + FIELDS_MAX_BYTES) {
    request.raw.resume();
    throw refuse('photoTooLarge');
  }
  const fields = await receiveForm(request, PHOTO_LIMITS, async ({ file }) => {
    const limit = new AbortController();
    file.once('limit', () => limit.abort());
    await incoming.receive(file, limit.signal).catch((error) => {
      if (!file.truncated) throw error;
    });
    if (file.truncated) throw refuse('photoTooLarge');
  });
  return valid(photoFields, fields);
}

/** @type {import('../app.js').Routes} */
export async function uploadRoutes(app, { business, changes }) {
  await clearIncoming(business);
  await app.register(multipart, { throwFileSizeLimit: false });
  const takesWork = { onRequest: signedIn(business, { takesWork: true }) };

  /**
   * @template Result
   * @param {FastifyRequest} request
   * @param {() => Result} write
   */
  const commit = (request, write) =>
    changes.madeBy(sessionIdOf(request), () => business.db.transaction(write));

  // The records lead the previews, and are committed while those are still on their way.
  app.post('/previews', takesWork, async (request) => {
    const receivedAt = business.now();
    /** @type {ReturnType<typeof recordBatch> | undefined} */
    let results;
    /** @param {Record<string, unknown>} fields */
    function recordPhotos(fields) {
      const { operations, sentAt } = valid(previewFields, fields).batch;
      const photos = operations.filter(({ type }) => type === 'photo');
      const sender = senderOf(request, { sentAt, receivedAt });
      return commit(request, () => recordBatch(business, photos, sender));
    }

    /** @type {Promise<[string, Buffer][]>[]} */
    const checks = [];
    const fields = await receiveForm(
      request,
      PREVIEW_LIMITS,
      async ({ fieldname, file }, before) => {
        const bytes = Buffer.concat(await file.toArray());
        results ??= recordPhotos(before);
        if (!file.truncated)
          checks.push(isPreview(bytes).then((ok) => (ok ? [[fieldname, bytes]] : [])));
      },
    );
    results ??= recordPhotos(fields);
    const recorded = results.filter(({ refusal }) => !refusal).map(({ id }) => id);
    const previews = (await Promise.all(checks)).flat().filter(([id]) => recorded.includes(id));
    commit(request, () => previews.forEach(([id, bytes]) => keepPreview(business, id, bytes)));
    return { results };
  });

  app.post('/photos', takesWork, async (request) => {
    const receivedAt = business.now();
    const incoming = incomingPhoto(business);
    try {
      const { takenAt, sentAt, ...fields } = await receivePhoto(request, incoming);
      const { remoteHandle, ...file } = await incoming.inspect();
      const photo = { type: 'photo', ...fields, tappedAt: takenAt, ...file };
      const sender = senderOf(request, { sentAt, receivedAt });
      const isWanted = () => {
        admit(business, photo, sender);
        const known = findPhoto(business, photo.id);
        if (known?.remoteHandle && known.remoteHandle !== remoteHandle) throw refuse('idTaken');
        return !known?.erased;
      };
      if (isWanted()) {
        await incoming.keep(remoteHandle);
        // Asked again, since the office may have erased it while the files were being flushed.
        const isKept = commit(request, () => {
          record(business, photo, sender);
          keepFull(business, photo.id, remoteHandle);
          return isWanted();
        });
        if (!isKept) await dropUnusedFiles(business, remoteHandle);
      }
      return { id: photo.id, size: file.size, remoteHandle };
    } finally {
      await incoming.discard();
    }
  });
}
