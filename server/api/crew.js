import { z } from 'zod';
import { cachedDates, weekFrom } from '../../src/utils/rules/dates.js';
import { POLL_HOLD_MS } from '../../src/utils/rules/limits.js';
import { byDay, crewStops } from '../work/crewDays.js';
import { listDeletionRequests, recordBatch } from '../work/operations.js';
import { valid } from '../Refusal.js';
import { batchSchema, BATCH_MAX_BYTES } from './batch.js';
import { callerOf, sessionOf, signedIn } from './callers.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

const weekQuery = z.object({ from: z.iso.date() });
const changesQuery = z.object({
  today: z.iso.date(),
  after: z.string().optional(),
  hold: z.stringbool().default(false),
});

/** @type {import('../app.js').Routes} */
export async function crewRoutes(app, { business, changes }) {
  const { db, clock } = business;
  const identify = signedIn(business);

  app.get('/days', { onRequest: identify }, async (request) => {
    const user = callerOf(request);
    const dates = weekFrom(valid(weekQuery, request.query).from);
    const stops = db.reading(() => crewStops(business, user.crewId ?? '', dates));
    return { user, days: byDay(dates, stops) };
  });

  /**
   * Resolves on a change to these days of the crew, when the hold is over, or when the phone leaves.
   * @param {string} crewId
   * @param {string[]} dates
   * @param {FastifyReply} reply
   */
  function nextChange(crewId, dates, reply) {
    /** @param {import('../work/changes.js').Change} change */
    const concerns = (change) =>
      change.crewId === crewId && (change.date === '' || dates.includes(change.date));
    return new Promise((resolve) => {
      const unwatch = changes.watch((batch) => batch.some(concerns) && wake());
      const cancelTimer = clock.after(POLL_HOLD_MS, wake);
      reply.raw.once('close', wake);
      function wake() {
        unwatch();
        cancelTimer();
        resolve(null);
      }
    });
  }

  /**
   * @param {FastifyRequest} request
   * @param {string[]} dates
   * @param {string} [after]
   */
  function readChanges(request, dates, after) {
    const user = callerOf(request);
    const crewId = user.crewId ?? '';
    const changed = changes.since(after, crewId, dates);
    if (!changed) {
      const deletionRequested = listDeletionRequests(business).some(
        (one) => one.userId === user.id,
      );
      const days = byDay(dates, crewStops(business, crewId, dates));
      return { user: { ...user, deletionRequested }, days, stops: [] };
    }
    const wholeDays = changed.filter(({ stopId }) => stopId === '').map(({ date }) => date);
    const stopIds = new Set(changed.map(({ stopId }) => stopId));
    const stops = crewStops(
      business,
      crewId,
      changed.map(({ date }) => date),
      ({ id, date }) => wholeDays.includes(date) || stopIds.has(id),
    );
    return {
      days: byDay(wholeDays, stops),
      stops: stops.filter(({ date }) => !wholeDays.includes(date)),
    };
  }

  app.get('/changes', { onRequest: identify }, async (request, reply) => {
    const receivedAt = clock.now();
    const { today, after, hold } = valid(changesQuery, request.query);
    const dates = cachedDates(today);
    const crewId = callerOf(request).crewId ?? '';
    if (hold && changes.since(after, crewId, dates)?.length === 0) {
      await nextChange(crewId, dates, reply);
      if (reply.raw.destroyed) return reply;
    }
    // The account may have changed or been shut out meanwhile. If it changes again before the
    // read, that lies after the cursor, and so comes with the next reply.
    const cursor = changes.cursor();
    await identify(request);
    return db.reading(() => ({
      cursor,
      receivedAt,
      ...readChanges(request, dates, after),
      repliedAt: clock.now(),
    }));
  });

  const handIn = { onRequest: signedIn(business, { handIn: true }), bodyLimit: BATCH_MAX_BYTES };
  app.post('/operations', handIn, async (request) => {
    const { operations, sentAt } = valid(batchSchema, request.body);
    const sender = { user: callerOf(request), sentAt, receivedAt: clock.now() };
    const record = () => recordBatch(business, operations, sender);
    return { results: changes.madeBy(sessionOf(request), record) };
  });
}
