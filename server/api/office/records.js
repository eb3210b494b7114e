import { Readable } from 'node:stream';
import { z } from 'zod';
import { localDate } from '../../../src/utils/rules/dates.js';
import {
  exportFileName,
  exportRange,
  PAST_DAYS_AT_FIRST,
  PAST_DAYS_MAX,
  SEARCH_MAX_CHARACTERS,
} from '../../../src/utils/rules/records.js';
import { proofOf, propertyRecord } from '../../records/property.js';
import { searchProperties } from '../../records/search.js';
import { visitsCsv } from '../../records/visitsCsv.js';
import { valid } from '../../Refusal.js';

const idParams = z.object({ id: z.string() });
const zoneQuery = z.object({ timeZone: z.string().optional() });

/** @type {import('../../app.js').Routes} */
export async function recordRoutes(app, { business }) {
  const today = z.iso.date().default(() => localDate(business.now()));
  const searchQuery = z.object({ today, q: z.string().max(SEARCH_MAX_CHARACTERS) });
  const propertyQuery = z.object({
    today,
    until: z.iso.date().optional(),
    days: z.coerce.number().int().min(1).max(PAST_DAYS_MAX).default(PAST_DAYS_AT_FIRST),
  });

  app.get('/office/properties', async (request) => {
    const query = valid(searchQuery, request.query);
    return searchProperties(business, query.q, query.today);
  });

  app.get('/office/properties/:id', async ({ params, query }) =>
    propertyRecord(business, valid(idParams, params).id, valid(propertyQuery, query)),
  );

  app.get('/office/stops/:id/proof', async ({ params }) =>
    proofOf(business, valid(idParams, params).id),
  );

  app.get('/office/visits.csv', async ({ query }, reply) => {
    const range = valid(exportRange, query);
    const csv = visitsCsv(business, range, valid(zoneQuery, query).timeZone);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${exportFileName(range)}"`)
      .send(Readable.from(csv, { objectMode: false }));
  });
}
