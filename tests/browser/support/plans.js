/** A business whose customers have plans, made through the office's API. */
import assert from 'node:assert/strict';
import moment from 'moment';
import { addDays } from '../../../src/utils/rules/dates.js';
import { signedInAs } from '../../support/apiClient.js';
import { startServer } from '../../support/business.js';

/** A day as the office writes it. */
export const inWords = (date) =>
  moment(date).format(moment().isSame(date, 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

/** Each plan is Oak's weekly mowing on today's weekday, unless it says otherwise. */
export async function startWithPlans(t, plans) {
  const server = await startServer(t, { rows: [{ Customer: 'Elm Crew Yard', Crew: 'Elm' }] });
  const admin = await signedInAs(server, 'admin');
  async function ask(method, path, body) {
    const reply = await admin.request(method, `/office${path}`, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    return reply.body;
  }
  const change = (path, body) => ask('PUT', path, body);
  const { crews } = await ask('GET', '/crews');
  const crewId = (wanted) => crews.find(({ name }) => name === wanted).id;
  const day = (days) => addDays(server.today, days);
  const weekday = (days) => moment(day(days)).isoWeekday();

  for (const [n, { every = 1, on = 0, crew = 'Oak', ...plan }] of plans.entries()) {
    await change('/plans', {
      streetLine: `${n + 1} Sample St`,
      services: 'Mow',
      estMinutes: 30,
      priceCents: 4500,
      crewId: crewId(crew),
      rhythm: { kind: 'weeks', everyWeeks: every, weekdays: [weekday(on)] },
      ...plan,
    });
  }

  const customers = async () => (await ask('GET', '/customers')).customers;
  const customer = async (name) => (await customers()).find((one) => one.customerName === name);
  const record = async (name) => ask('GET', `/properties/${(await customer(name)).id}`);
  return {
    ...server,
    ask,
    change,
    day,
    weekdayName: (days) => moment(day(days)).format('dddd'),
    customers,
    customer,
    record,
    /** The next visits that are on a route. */
    visits: async (name, count = 4) =>
      (await record(name)).coming.filter(({ cancelled }) => !cancelled).slice(0, count),
    history: async () => (await ask('GET', '/history')).changes.map(({ summary }) => summary),
  };
}
