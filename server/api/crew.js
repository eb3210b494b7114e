import { z } from 'zod';
import { weekFrom } from '../../src/utils/rules/dates.js';
import { batchSchema } from '../../src/utils/rules/operations.js';
import { onRoute, stopsOfCrew } from '../data/stops.js';
import { recordBatch } from '../data/work.js';
import { valid } from '../Refusal.js';
import { callerOf, signedIn } from './callers.js';

// Room for a full batch of the longest notes.
const BATCH_MAX_BYTES = 2 * 1024 * 1024;

const weekQuery = z.object({ from: z.iso.date() });

/** @type {import('../app.js').Routes} */
export async function crewRoutes(app, { business, changes }) {
  app.get('/days', { onRequest: signedIn(business) }, async (request) => {
    const user = callerOf(request);
    const dates = weekFrom(valid(weekQuery, request.query).from);
    const stops = user.crewId
      ? onRoute(stopsOfCrew(business, user.crewId, dates[0], dates.at(-1)))
      : [];
    const days = dates.map((date) => ({ date, stops: stops.filter((stop) => stop.date === date) }));
    return { user, days };
  });

  // After an offline day the access token is always stale. Taking the refresh token here spares
  // the day's completions a round trip.
  const onRequest = signedIn(business, { acceptRefresh: true });
  app.post('/operations', { onRequest, bodyLimit: BATCH_MAX_BYTES }, async (request) => {
    const { operations, sentAt } = valid(batchSchema, request.body);
    const sender = { user: callerOf(request), sentAt, receivedAt: business.now() };
    const results = recordBatch(business, operations, sender);
    changes.emit('change');
    return { results };
  });
}
