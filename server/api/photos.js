import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { PHOTO_MAX_BYTES } from '../../src/utils/rules/limits.js';
import { idSchema, PHASES, timestampSchema } from '../../src/utils/rules/operations.js';
import { clearIncoming, incomingPhoto, photoPaths } from '../data/photoFolder.js';
import { admit, photoById, record } from '../data/work.js';
import { Refusal, valid } from '../Refusal.js';
import { callerOf, signedIn } from './callers.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 16, fieldSize: 256 };
const FIELDS_MAX_BYTES = 64 * 1024;

const fieldsSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  phase: z.enum(PHASES),
  takenAt: timestampSchema,
  sentAt: timestampSchema.optional(),
});
const photoParams = z.object({ id: z.string() });

const tooLarge = () => new Refusal('tooLarge', 'The photo is over 10 MB.');

/** @param {FastifyRequest} request @param {ReturnType<typeof incomingPhoto>} incoming */
async function receiveForm(request, incoming) {
  if (Number(request.headers['content-length']) > PHOTO_MAX_BYTES + FIELDS_MAX_BYTES)
    throw tooLarge();
  const fields = new Map();
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      const limit = new AbortController();
      part.file.once('limit', () => limit.abort());
      await incoming.receive(part.file, limit.signal).catch((error) => {
        if (!part.file.truncated) throw error;
      });
      if (part.file.truncated) throw tooLarge();
    }
  }
  return valid(fieldsSchema, Object.fromEntries(fields));
}

/** @type {import('../app.js').Routes} */
export async function photoRoutes(app, { business, changes }) {
  await clearIncoming(business);
  await app.register(multipart, { limits: LIMITS, throwFileSizeLimit: false });
  const crew = { onRequest: signedIn(business) };
  const office = { onRequest: signedIn(business, { office: true }) };

  app.post('/photos', crew, async (request) => {
    // Taken before the body arrives, or a slow upload would pass for a slow clock.
    const receivedAt = business.now();
    const user = callerOf(request);
    const incoming = incomingPhoto(business);
    try {
      const { takenAt, sentAt, ...fields } = await receiveForm(request, incoming);
      const file = await incoming.inspect();
      const photo = { type: /** @type {const} */ ('photo'), ...fields, tappedAt: takenAt, ...file };
      if (admit(business, photo, user)) {
        await incoming.keep(file.remoteHandle);
        record(business, photo, { user, sentAt, receivedAt });
        changes.emit('change');
      }
      return { id: photo.id, size: file.size, remoteHandle: file.remoteHandle };
    } finally {
      // Many clients read no answer until they have sent everything.
      request.raw.unpipe().resume();
      await incoming.discard();
    }
  });

  /** @param {FastifyRequest} request */
  function pathsFor(request) {
    const user = callerOf(request);
    const { photo, crewId } = photoById(business, valid(photoParams, request.params).id);
    if (!user.isAdmin && user.crewId !== crewId) {
      throw new Refusal('forbidden', "This photo is from another crew's route.");
    }
    return photoPaths(business, photo.remoteHandle);
  }

  /** @param {'full' | 'thumbnail'} size */
  const sendJpeg =
    (size) => async (/** @type {FastifyRequest} */ request, /** @type {FastifyReply} */ reply) => {
      const stream = createReadStream(pathsFor(request)[size]);
      return reply.type('image/jpeg').send(stream);
    };

  app.get('/photos/:id', crew, sendJpeg('full'));
  app.get('/office/photos/:id', office, sendJpeg('full'));
  app.get('/office/photos/:id/thumbnail', office, sendJpeg('thumbnail'));

  // As text, which the app can fetch and show in the same way on every platform.
  app.get('/photos/:id/thumbnail.json', crew, async (request) => {
    const base64 = await readFile(pathsFor(request).thumbnail, 'base64');
    return { dataUri: `data:image/jpeg;base64,${base64}` };
  });
}
