import { createReadStream } from 'node:fs';
import { erasePhoto, maySeePhoto, photoById, thumbnailOf } from '../work/photos.js';
import { largestFileOf } from '../work/pruning.js';
import { refuse } from '../Refusal.js';
import { callerOf, signedIn } from './callers.js';
import { idOf } from './params.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

// A photo never changes, and a day bounds how long a browser shows one that has been erased.
const KEEP_PRIVATELY = 'private, max-age=86400, immutable';

/** @type {import('../app.js').Routes} */
export async function photoRoutes(app, { business }) {
  const crew = { onRequest: signedIn(business) };
  const office = { onRequest: signedIn(business, { office: true }) };

  /** @param {FastifyRequest} request */
  function photoFor(request) {
    const photo = photoById(business, idOf(request));
    if (!maySeePhoto(business, callerOf(request), photo)) throw refuse('otherCrewsPhoto');
    return photo;
  }

  /** @param {FastifyRequest} request */
  function fullPhoto(request) {
    const photo = photoFor(request);
    if (!photo.remoteHandle) throw refuse('photoNotHere');
    return createReadStream(largestFileOf(business, photo));
  }

  /** @param {FastifyRequest} request */
  const thumbnail = (request) => thumbnailOf(business, photoFor(request));

  /**
   * @param {typeof fullPhoto | typeof thumbnail} read
   * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
   */
  const asCachedJpeg = (read) => async (request, reply) => {
    const jpeg = await read(request);
    return reply.type('image/jpeg').header('cache-control', KEEP_PRIVATELY).send(jpeg);
  };

  /**
   * As text, which the app can fetch and show in the same way on every platform.
   * @param {Buffer} jpeg
   */
  const asText = (jpeg) => ({ dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` });

  app.get('/photos/:id', crew, async (request, reply) => {
    const jpeg = fullPhoto(request);
    return reply.type('image/jpeg').send(jpeg);
  });
  app.get('/photos/:id/photo.json', crew, async (request) =>
    asText(Buffer.concat(await fullPhoto(request).toArray())),
  );
  app.get('/photos/:id/thumbnail.json', crew, async (request) => asText(await thumbnail(request)));

  app.get('/office/photos/:id', office, asCachedJpeg(fullPhoto));
  app.get('/office/photos/:id/thumbnail', office, asCachedJpeg(thumbnail));
  app.delete('/office/photos/:id', office, async (request) => {
    await erasePhoto(business, callerOf(request), photoFor(request).id);
    return {};
  });
}
