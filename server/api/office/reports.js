/** The office's reports: billing, hours, yard times, the export and a visit's proof. */
import { Readable } from 'node:stream';
import { z } from 'zod';
import { businessDate } from '../../db/settings.js';
import * as forms from '../../forms/reports.js';
import { valid } from '../../Refusal.js';
import { billsBetween, totalsCsv } from '../../reports/billing.js';
import { correctHours, hoursBetween, hoursCsv, removeHours } from '../../reports/hours.js';
import { proofOf } from '../../reports/proof.js';
import { visitsCsv } from '../../reports/visitsCsv.js';
import { yardTimes } from '../../reports/yardTimes.js';
import { scheduleVersion } from '../../schedule/history.js';
import { addExtra, priceExtra, removeExtra } from '../../work/extras.js';
import { officeRouter } from './changes.js';

const visitsQuery = z.object({
  timeZone: z.string().optional(),
  completedOnly: z.stringbool().optional(),
});

/** @type {import('../../app.js').Routes} */
export async function reportRoutes(app, { business }) {
  const { change, view } = officeRouter(app, business);

  /**
   * For a report that is read a day at a time. It has the version at which it began.
   * @type {(path: string, read: (range: forms.Range) => Promise<object>) => unknown}
   */
  const longView = (path, read) =>
    app.get(`/office/${path}`, async ({ query }) => ({
      version: scheduleVersion(business),
      ...(await read(valid(forms.reportRange, query))),
    }));

  /** @type {(name: string, read: (range: forms.Range, query: unknown) => Promise<string | Readable>) => unknown} */
  const file = (name, read) =>
    app.get(`/office/${name}.csv`, async ({ query }, reply) => {
      const range = valid(forms.reportRange, query);
      const content = await read(range, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="${forms.reportFileName(name, range)}"`,
        )
        .send(content);
    });

  longView('billing', async (range) => ({ bills: await billsBetween(business, range) }));
  file('totals', async (range) => totalsCsv(await billsBetween(business, range)));
  change('stops/:id/add-extra', forms.addExtraForm, addExtra);
  change('stops/:id/price-extra', forms.priceExtraForm, priceExtra);
  change('stops/:id/remove-extra', forms.removeExtraForm, removeExtra);

  view('hours', forms.reportRange, (range) => ({ days: hoursBetween(business, range) }));
  file('hours', async (range) => hoursCsv(business, hoursBetween(business, range)));
  change('hours', forms.hoursForm, correctHours);
  change('hours/remove', forms.removeHoursForm, removeHours);

  longView('yard-times', async (range) => ({
    yards: await yardTimes(business, { ...range, today: businessDate(business) }),
  }));
  view('stops/:id/proof', z.object({}), (_, id) => proofOf(business, id));
  file('visits', async (range, query) =>
    Readable.from(visitsCsv(business, { ...range, ...valid(visitsQuery, query) }), {
      objectMode: false,
    }),
  );
}
