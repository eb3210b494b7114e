import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { z } from 'zod';
import { utcTimestamp } from '../../../src/utils/rules/dates.js';
import { SHEET_MAX_BYTES } from '../../../src/utils/rules/limits.js';
import { decidingChange } from '../../../src/utils/rules/stops.js';
import { eraseUser } from '../../data/accounts.js';
import { listCrews } from '../../data/crews.js';
import { loadSheet } from '../../data/loadSheet.js';
import { onRoute, removedWithWork, reorderStops, stopById, stopsOfCrew } from '../../data/stops.js';
import { listDeletionRequests, record } from '../../data/work.js';
import { Refusal, valid } from '../../Refusal.js';
import { readSheet } from '../../sheet/readSheet.js';
import { callerOf } from '../callers.js';

// Keeps proxies from closing the stream, and brings in what the command line changed.
const HEARTBEAT_MS = 15_000;

const dayQuery = z.object({ date: z.iso.date() });
const sheetQuery = z.object({ dates: z.enum(['mdy', 'dmy']).optional() });
const orderBody = dayQuery.extend({ crewId: z.string(), stopIds: z.array(z.string()) });
const idParams = z.object({ id: z.string() });

/**
 * @typedef {import('../../../src/utils/rules/snapshot.js').Stop} Stop
 * @typedef {{ id: string, name: string, stops: Stop[], removedStops: Stop[] }} CrewDay
 * @typedef {ReturnType<typeof listDeletionRequests>[number]} DeletionRequest
 * @typedef {{ date: string, crews: CrewDay[], deletionRequests: DeletionRequest[] }} OfficeDay
 */

/**
 * Every write here is a PUT, which no other site's page can send with our cookie.
 * @type {import('../../app.js').Routes}
 */
export async function scheduleRoutes(app, { business, changes }) {
  app.addHook('onResponse', async ({ method }, { statusCode }) => {
    if (method === 'PUT' && statusCode === 200) changes.emit('change');
  });
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.get('/office/day', async (request) => {
    const { date } = valid(dayQuery, request.query);
    const crews = listCrews(business)
      .map((crew) => {
        const stored = stopsOfCrew(business, crew.id, date);
        return { ...crew, stops: onRoute(stored), removedStops: removedWithWork(stored) };
      })
      .filter(({ stops, removedStops }) => stops.length + removedStops.length > 0);
    return { date, crews, deletionRequests: listDeletionRequests(business) };
  });

  // An event says only that something changed, so a session that has ended learns nothing more.
  app.get('/office/changes', { compress: false }, async (_request, reply) => {
    const stream = new PassThrough();
    const notify = () => stream.writableNeedDrain || stream.write('data: changed\n\n');
    const heartbeat = setInterval(notify, HEARTBEAT_MS);
    changes.on('change', notify);
    reply.raw.once('close', () => {
      clearInterval(heartbeat);
      changes.off('change', notify);
    });
    notify();
    return reply.type('text/event-stream').header('x-accel-buffering', 'no').send(stream);
  });

  app.put('/office/sheet', { bodyLimit: SHEET_MAX_BYTES }, async ({ body, query }) => {
    if (!(body instanceof Buffer)) throw new Refusal('invalid', 'Send the sheet as text/csv.');
    const { stops, ignoredColumns } = readSheet(body, valid(sheetQuery, query));
    return { ...loadSheet(business, stops), ignoredColumns };
  });

  app.put('/office/order', async (request) => {
    reorderStops(business, valid(orderBody, request.body));
    return {};
  });

  app.put('/office/stops/:id/reopen', async (request) => {
    const { stop } = stopById(business, valid(idParams, request.params).id);
    const receivedAt = business.now();
    const reopen = {
      type: /** @type {const} */ ('reopen'),
      id: randomUUID(),
      stopId: stop.id,
      tappedAt: utcTimestamp(receivedAt),
      follows: decidingChange(stop.changes)?.id ?? null,
    };
    if (stop.status !== 'scheduled')
      record(business, reopen, { user: callerOf(request), receivedAt });
    return {};
  });

  app.put('/office/deletion-requests/:id/done', async (request) => {
    const { id } = valid(idParams, request.params);
    const found = listDeletionRequests(business).find((one) => one.id === id);
    if (!found) throw new Refusal('notFound', 'The server does not know this deletion request.');
    eraseUser(business, found.userId);
    return {};
  });
}
