import { z } from 'zod';
import { weekFrom } from '../../src/utils/rules/dates.js';
import { POLL_HOLD_MS } from '../../src/utils/rules/limits.js';
import { noteToldOfRole } from '../accounts/formerRoles.js';
import { cachedDates, changesFor, crewDays, everythingFor } from '../work/crewDays.js';
import { recordBatch } from '../work/operations.js';
import { copiesMark } from '../work/refill.js';
import { valid } from '../Refusal.js';
import { batchSchema, BATCH_MAX_BYTES } from './batch.js';
import { callerOf, senderOf, sessionIdOf, signedIn } from './callers.js';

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
  const requireSession = signedIn(business);

  /** @param {FastifyRequest} request */
  async function identify(request) {
    await requireSession(request);
    try {
      noteToldOfRole(business, callerOf(request).id);
    } catch (error) {
      // A crew reads its route also on a full disk, or while an import holds the write lock.
      request.log.warn(error);
    }
  }

  app.get('/time', async () => ({ receivedAt: clock.now(), repliedAt: clock.now() }));

  app.get('/days', { onRequest: identify }, async (request) => {
    const user = callerOf(request);
    const dates = weekFrom(valid(weekQuery, request.query).from);
    return { user, days: db.reading(() => crewDays(business, user, dates)) };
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
   * @param {import('../../src/utils/rules/snapshot.js').User} user
   * @param {string} today
   * @param {string} [after]
   */
  function readChanges(user, today, after) {
    const changed = changes.since(after, user.crewId ?? '', cachedDates(today));
    return changed
      ? changesFor(business, user, today, changed)
      : everythingFor(business, user, today);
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
      // A restored folder is always served by a new run.
      copiesMark: `${changes.run}.${copiesMark(business)}`,
      receivedAt,
      ...readChanges(callerOf(request), today, after),
      repliedAt: clock.now(),
    }));
  });

  const takesWork = {
    onRequest: signedIn(business, { takesWork: true }),
    bodyLimit: BATCH_MAX_BYTES,
  };
  app.post('/operations', takesWork, async (request) => {
    const { operations, sentAt } = valid(batchSchema, request.body);
    const sender = senderOf(request, { sentAt, receivedAt: clock.now() });
    const record = () => recordBatch(business, operations, sender);
    return { results: changes.madeBy(sessionIdOf(request), record) };
  });
}
