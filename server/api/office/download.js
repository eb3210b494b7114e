import { z } from 'zod';
import { downloadCsv, downloadWorkbook } from '../../import/download.js';
import { valid } from '../../Refusal.js';
import { officeToday } from '../../schedule/calendar.js';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const FORMATS = {
  csv: { type: 'text/csv; charset=utf-8', make: downloadCsv },
  xlsx: { type: WORKBOOK_TYPE, make: downloadWorkbook },
};

const day = z.iso.date('Choose a day.').optional();
const rangeQuery = z
  .object({ from: day, to: day, today: day })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'This is before From.',
  });

/** @type {import('../../app.js').Routes} */
export async function downloadRoutes(app, { business }) {
  for (const [ending, { type, make }] of Object.entries(FORMATS)) {
    app.get(`/office/schedule.${ending}`, async ({ query }, reply) => {
      const asked = valid(rangeQuery, query);
      const from = asked.from ?? officeToday(business, asked.today);
      const { file, to } = await make(business, { from, to: asked.to });
      return reply
        .type(type)
        .header('content-disposition', `attachment; filename="schedule-${from}-to-${to}.${ending}"`)
        .send(file);
    });
  }
}
