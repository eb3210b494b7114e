import { createHash } from 'node:crypto';
import multipart from '@fastify/multipart';
import { errorCodes } from 'fastify';
import { z } from 'zod';
import { parseJson } from '../../../src/utils/rules/json.js';
import { SHEET_MAX_BYTES } from '../../forms/sheet.js';
import { line } from '../../forms/fields.js';
import { replyFromWorker } from '../../import/inWorker.js';
import { valid } from '../../Refusal.js';
import { askedBy } from './changes.js';
import { WORKBOOK_TYPE } from './download.js';

const FILE_TYPES = ['text/csv', WORKBOOK_TYPE, 'application/octet-stream'];

const sheetQuery = z.object({
  dates: z.enum(['mdy', 'dmy']).optional(),
  column: z.preprocess((given) => [given ?? []].flat(), z.array(z.string())),
  headerRow: z.coerce.number().int().min(1).optional(),
  start: z.iso.date('Choose a day.').optional(),
  crew: line.optional(),
  leftOut: z.enum(['keep', 'cancel']).optional(),
  similar: z.enum(['same', 'new']).optional(),
  conflict: z.enum(['office', 'sheet']).optional(),
  plan: z.string().optional(),
});

/** A form carries answers to single questions, which may be too many for a query. */
const sheetForm = z.object({
  sheet: z.instanceof(Buffer, {
    error: 'Send the file as text/csv, or in the form field "sheet".',
  }),
  answers: z
    .preprocess(
      (given) => (typeof given === 'string' ? parseJson(z.unknown(), given) : given),
      z.record(z.string(), z.string()),
    )
    .default({}),
});

/** @type {import('../../app.js').Routes} */
export async function sheetRoutes(app, { business }) {
  app.addContentTypeParser(FILE_TYPES, { parseAs: 'buffer' }, (_request, sheet, done) =>
    done(null, { sheet }),
  );
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fields: 1, fileSize: SHEET_MAX_BYTES, fieldSize: SHEET_MAX_BYTES },
  });

  // A form's file is over the same limit as a body, and gets the same answer.
  app.setErrorHandler((error) => {
    throw error instanceof app.multipartErrors.RequestFileTooLargeError
      ? new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE()
      : error;
  });

  app.put('/office/sheet', { bodyLimit: SHEET_MAX_BYTES }, async (request, reply) => {
    const query = valid(sheetQuery, request.query);
    const form = valid(sheetForm, { .../** @type {object} */ (request.body) });
    const file = createHash('sha256').update(form.sheet).digest('hex');
    const { preview, ...asked } = askedBy(request, [file, query, form.answers]);
    const { leftOut, similar, conflict, start, crew } = query;
    const { status, json } = await replyFromWorker({
      bytes: form.sheet,
      task: preview ? 'plan' : 'load',
      dir: business.dir,
      now: business.now(),
      dates: query.dates,
      columns: query.column,
      headerRow: query.headerRow,
      options: {
        ...asked,
        answers: { leftOut, similar, conflict, each: form.answers },
        start,
        crew: crew || undefined,
        planId: query.plan,
      },
    });
    return reply.code(status).type('application/json').send(json);
  });
}
