/** A business whose customers have plans, on a clock that the test moves on. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addUser } from '../../server/accounts/accounts.js';
import { startSession } from '../../server/accounts/tokens.js';
import { buildApp } from '../../server/app.js';
import { openBusiness } from '../../server/db/business.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { systemClock } from '../../src/utils/rules/clock.js';
import { addDays, localTimestamp } from '../../src/utils/rules/dates.js';
import { credentialsOf, scratchDir } from '../support/business.js';

export const MONDAY = '2027-03-01';
export const day = (n) => addDays(MONDAY, n);
export const dayNumberOf = (date) => (Date.parse(date) - Date.parse(MONDAY)) / 86_400_000;
export const weekly = (...weekdays) => ({ kind: 'weeks', everyWeeks: 1, weekdays });
export const fortnightly = (...weekdays) => ({ kind: 'weeks', everyWeeks: 2, weekdays });

const PEOPLE = {
  ann: { name: 'Ann', admin: true },
  bob: { name: 'Bob', admin: true },
  Oak: { name: 'Oak Lead', crew: 'Oak', role: 'lead' },
  Elm: { name: 'Elm Lead', crew: 'Elm', role: 'lead' },
};

export async function openSeason(t, dir = scratchDir(t)) {
  let [today, ticks] = [0, 0];
  const now = () => new Date(`${day(today)}T20:00`).getTime() + (ticks += 1);
  const business = openBusiness(dir, { ...systemClock, now });
  for (const [who, person] of Object.entries(PEOPLE)) {
    await addUser(business, { ...person, ...credentialsOf(who.toLowerCase()) });
  }
  const app = await buildApp(business);
  t.after(async () => {
    await app.close();
    business.db.close();
  });

  const sessions = {};
  for (const who of Object.keys(PEOPLE)) {
    const payload = credentialsOf(who.toLowerCase());
    sessions[who] = (
      await app.inject({ method: 'POST', url: '/api/auth/sign-in', payload })
    ).json();
  }
  const crews = { Oak: sessions.Oak.user.crewId, Elm: sessions.Elm.user.crewId };

  async function request(who, method, path, payload, headers) {
    const authorization = `Bearer ${sessions[who].accessToken}`;
    const reply = await app.inject({
      method,
      url: `/api/${path}`,
      payload,
      headers: { authorization, ...headers },
    });
    const isJson = reply.headers['content-type'].includes('json');
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.rawPayload };
  }
  async function answer(...asked) {
    const { status, body } = await request(...asked);
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }
  const get = (path) => answer('ann', 'GET', `office/${path}`);
  const put = (path, body, headers) => answer('ann', 'PUT', `office/${path}`, body, headers);
  const visits = (name, from = 0, to = 34) =>
    stopsOnRoutes(business, { from: day(from), to: day(to) }).filter(
      ({ customerName }) => customerName === (name ?? customerName),
    );

  return {
    business,
    crews,
    userOf: (who) => sessions[who].user,
    request,
    answer,
    get,
    put,
    visits,
    /** The days of a customer's visits, counted from the first Monday. */
    days: (...which) => visits(...which).map(({ date }) => dayNumberOf(date)),
    on: (name, n) => visits(name, n, n)[0],
    names: (n) => visits(undefined, n, n).map(({ customerName }) => customerName),

    async goTo(n) {
      today = n;
      for (const session of Object.values(sessions))
        Object.assign(session, startSession(business, session.user));
      await get('crews');
    },

    /** Gives the `planIds` that other changes take. */
    async addPlan(name, rhythm, fields) {
      const customer = { customerName: name, streetLine: `1 ${name} Rd` };
      const job = { crewId: crews.Oak, services: 'Mow', priceCents: 4500 };
      const { plans } = await put('plans', { ...customer, ...job, rhythm, ...fields });
      return [plans[0].id];
    },

    async refuses(path, body, status, message, headers) {
      const { version } = await get('crews');
      const reply = await request('bob', 'PUT', `office/${path}`, body, headers);
      assert.deepEqual(
        [reply.status, (await get('crews')).version],
        [status, version],
        JSON.stringify(reply.body),
      );
      assert.match(reply.body.error.message, message);
    },

    /** What a crew's phone holds after a read. Each stop's `tap` is sent when its result is called. */
    async phone(crew = 'Oak') {
      const reply = await answer(crew, 'GET', `changes?today=${day(today)}`);
      const readAt = new Date(reply.repliedAt).toISOString();
      const tap = (stop, type, fields) => {
        const context = { placement: stop.placement, services: stop.services, readAt };
        const operation = {
          id: randomUUID(),
          type,
          stopId: stop.id,
          tappedAt: localTimestamp(now()),
          context,
          ...fields,
        };
        return async () => {
          const { results } = await answer(crew, 'POST', 'operations', { operations: [operation] });
          assert.equal(results[0].refusal, null);
        };
      };
      const stops = reply.days.flatMap((one) => one.stops);
      const on = (name, n) => stops.find((one) => one.customerName === name && one.date === day(n));
      return { reply, stops, on, tap };
    },
  };
}
