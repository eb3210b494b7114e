import { Readable } from 'node:stream';
import { z } from 'zod';
import {
  addStopForm,
  crewForm,
  editStopForm,
  moveForm,
  orderForm,
  placeForm,
  pushWeekForm,
  repeatForm,
  stopsForm,
  undoForm,
} from '../../forms/schedule.js';
import { listCrews } from '../../accounts/crews.js';
import { listDeletionRequests } from '../../work/deletionRequests.js';
import { Refusal, valid } from '../../Refusal.js';
import { addCrew, renameCrew } from '../../schedule/actions/crews.js';
import { addStop, correctProperty, editStop } from '../../schedule/actions/edit.js';
import { cancelStops, moveStops, undoChange } from '../../schedule/actions/move.js';
import { reorderStops } from '../../schedule/actions/order.js';
import { perform } from '../../schedule/actions/outcome.js';
import { pushWeek } from '../../schedule/actions/pushWeek.js';
import { repeatStops } from '../../schedule/actions/repeat.js';
import { completeStop, reopenStop } from '../../schedule/actions/status.js';
import { officeToday } from '../../schedule/calendar.js';
import { scheduleAsSheet } from '../../import/download.js';
import { crewsOnDay, hasStops, notDone } from '../../schedule/reads.js';
import { callerOf } from '../callers.js';

/** @import { Office, Result } from '../../schedule/actions/outcome.js' */

const someDay = z.iso.date().optional();
const dayQuery = z.object({ date: z.iso.date() });
const todayQuery = z.object({ today: someDay });
const actionQuery = todayQuery.extend({ preview: z.stringbool().optional() });
const rangeQuery = todayQuery.extend({ from: someDay, to: someDay });
const idParams = z.object({ id: z.string().default('') });

/**
 * Every write here is a PUT, which no other site's page can send with our cookie.
 * @type {import('../../app.js').Routes}
 */
export async function scheduleRoutes(app, { business }) {
  /**
   * @template Form
   * @param {string} path
   * @param {z.ZodType<Form>} schema
   * @param {(office: Office, form: Form, id: string) => Result} act
   */
  const action = (path, schema, act) =>
    app.put(`/office/${path}`, async (request) => {
      const form = valid(schema, request.body);
      const { id } = valid(idParams, request.params);
      const asked = { ...valid(actionQuery, request.query), admin: callerOf(request) };
      return perform(business, asked, (office) => act(office, form, id));
    });

  action('stops', addStopForm, addStop);
  action('stops/:id', editStopForm, (office, form, id) => editStop(office, id, form));
  action('stops/:id/complete', z.unknown(), (office, _, id) => completeStop(office, id));
  action('stops/:id/reopen', z.unknown(), (office, _, id) => reopenStop(office, id));
  action('properties/:id', placeForm.partial(), (office, form, id) =>
    correctProperty(office, id, form),
  );
  action('move', moveForm, moveStops);
  action('cancel', stopsForm, cancelStops);
  action('undo', undoForm, undoChange);
  action('repeat', repeatForm, repeatStops);
  action('push-week', pushWeekForm, pushWeek);
  action('order', orderForm, reorderStops);
  action('crews', crewForm, addCrew);
  action('crews/:id', crewForm, (office, form, id) => renameCrew(office, id, form));

  app.get('/office/day', async ({ query }) => {
    const { date } = valid(dayQuery, query);
    const crews = crewsOnDay(business, date);
    return { date, crews, deletionRequests: listDeletionRequests(business) };
  });

  app.get('/office/crews', async () => ({
    crews: listCrews(business),
    hasStops: hasStops(business),
  }));

  app.get('/office/not-done', async ({ query }) =>
    notDone(business, officeToday(business, valid(todayQuery, query).today)),
  );

  app.get('/office/schedule.csv', async ({ query }, reply) => {
    const { today, from = officeToday(business, today), to } = valid(rangeQuery, query);
    if (to && to < from) throw new Refusal('invalid', 'The last day is before the first.');
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="schedule-${from}.csv"`)
      .send(Readable.from(scheduleAsSheet(business, { from, to }), { objectMode: false }));
  });
}
