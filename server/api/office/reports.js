import { Readable } from 'node:stream';
import { z } from 'zod';
import {
  exportFileName,
  exportRange,
  PAST_DAYS_AT_FIRST,
  PAST_DAYS_MAX,
  SEARCH_MAX_CHARACTERS,
} from '../../forms/records.js';
import { proofOf, propertyRecord } from '../../reports/property.js';
import { searchProperties } from '../../reports/search.js';
import { visitsCsv } from '../../reports/visitsCsv.js';
import { valid } from '../../Refusal.js';
import { officeToday } from '../../schedule/calendar.js';

const idParams = z.object({ id: z.string() });
const someDay = z.iso.date().optional();
const searchQuery = z.object({ today: someDay, q: z.string().max(SEARCH_MAX_CHARACTERS) });
const propertyQuery = z.object({
  today: someDay,
  until: someDay,
  days: z.coerce.number().int().min(1).max(PAST_DAYS_MAX).default(PAST_DAYS_AT_FIRST),
});
const zoneQuery = z.object({ timeZone: z.string().optional() });

/** @type {import('../../app.js').Routes} */
export async function recordRoutes(app, { business }) {
  app.get('/office/properties', async ({ query }) => {
    const { q, today } = valid(searchQuery, query);
    return searchProperties(business, q, officeToday(business, today));
  });

  app.get('/office/properties/:id', async ({ params, query }) => {
    const { today, ...past } = valid(propertyQuery, query);
    const { id } = valid(idParams, params);
    return propertyRecord(business, id, { today: officeToday(business, today), ...past });
  });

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
