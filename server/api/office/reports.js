import { Readable } from 'node:stream';
import { z } from 'zod';
import { exportFileName, exportRange } from '../../forms/records.js';
import { proofOf } from '../../reports/property.js';
import { visitsCsv } from '../../reports/visitsCsv.js';
import { valid } from '../../Refusal.js';

const idParams = z.object({ id: z.string() });
const zoneQuery = z.object({ timeZone: z.string().optional() });

/** @type {import('../../app.js').Routes} */
export async function recordRoutes(app, { business }) {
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
