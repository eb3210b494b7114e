/** What every change of the office has in common on the wire. */
import { z } from 'zod';
import { digestOf } from '../../db/ids.js';
import { valid } from '../../Refusal.js';
import { officeToday } from '../../schedule/calendar.js';
import { scheduleVersion } from '../../schedule/history.js';
import { performShowingWeeks } from '../../schedule/week.js';
import { callerOf } from '../callers.js';

/**
 * @import { FastifyInstance, FastifyRequest } from 'fastify'
 * @import { Business } from '../../db/business.js'
 * @import { Office } from '../../schedule/edits.js'
 * @import { Asked, Result } from '../../schedule/perform.js'
 */

const todayQuery = z.object({ today: z.iso.date().optional() });
const changeQuery = todayQuery.extend({ preview: z.stringbool().optional() });
const idParams = z.object({ id: z.string().default('') });
const changeHeaders = z.object({
  'idempotency-key': z.string().min(1).max(255, 'Use at most 255 characters.').optional(),
  'if-match': z
    .string()
    .regex(/^(W\/)?"?\d{1,15}"?$/, 'Send the version of an earlier reply.')
    .optional(),
});

/**
 * Who asks for a change, on which version, and under which key.
 * @param {FastifyRequest} request
 * @param {unknown} content What is asked for. A key may be used again only for the same.
 * @returns {Asked}
 */
export function askedBy(request, content) {
  const { 'idempotency-key': key, 'if-match': version } = valid(changeHeaders, request.headers);
  return {
    ...valid(changeQuery, request.query),
    authorId: callerOf(request).id,
    once: key
      ? { key, request: digestOf([request.url.split('?')[0], content ?? null]) }
      : undefined,
    version: version ? Number(version.replace(/\D/g, '')) : undefined,
  };
}

/**
 * Gives the two functions that add an office route: `change` for a PUT, which no other site's page
 * can send with our cookie, and `view` for a GET whose reply says which version it shows.
 * @param {FastifyInstance} app
 * @param {Business} business
 */
export const officeRouter = (app, business) => ({
  /**
   * @template Form
   * @param {string} path
   * @param {z.ZodType<Form>} schema
   * @param {(office: Office, form: Form, id: string) => Result} act
   */
  change: (path, schema, act) =>
    app.put(`/office/${path}`, async (request) => {
      const form = valid(schema, request.body);
      const { id } = valid(idParams, request.params);
      const asked = askedBy(request, request.body);
      return performShowingWeeks(business, asked, (office) => act(office, form, id));
    }),

  /**
   * @template Query
   * @param {string} path
   * @param {z.ZodType<Query>} schema
   * @param {(query: Query & { today: string }, id: string) => object} read
   */
  view: (path, schema, read) =>
    app.get(`/office/${path}`, async ({ query, params }) => {
      const today = officeToday(business, valid(todayQuery, query).today);
      const asked = { ...valid(schema, query), today };
      const { id } = valid(idParams, params);
      return business.db.reading(() => ({
        ...read(asked, id),
        today,
        version: scheduleVersion(business),
      }));
    }),
});
