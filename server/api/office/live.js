import { PassThrough } from 'node:stream';

// Keeps proxies from closing the stream, and tells the page that the server is alive.
const HEARTBEAT_MS = 15_000;

/** @type {import('../../app.js').Routes} */
export async function liveRoutes(app, { changes }) {
  // An event says only that something changed, so a session that has ended learns nothing more.
  app.get('/office/changes', { compress: false }, async (_request, reply) => {
    const stream = new PassThrough();
    const notify = () => stream.writableNeedDrain || stream.write('data: changed\n\n');
    const heartbeat = setInterval(notify, HEARTBEAT_MS);
    const unwatch = changes.watch(notify);
    reply.raw.once('close', () => {
      clearInterval(heartbeat);
      unwatch();
    });
    notify();
    return reply.type('text/event-stream').header('x-accel-buffering', 'no').send(stream);
  });
}
