/** A real server on a made-up Tuesday, and the office's calls to it. */
import assert from 'node:assert/strict';
import { addDays } from '../../src/utils/rules/dates.js';
import { loadSheet, planSheet } from '../../server/import/loadSheet.js';
import { readSheet } from '../../server/import/read/readSheet.js';
import { signedInAs } from '../support/apiClient.js';
import { sheetOf, startServer } from '../support/business.js';

export const TUESDAY = '2027-01-05';
export const day = (n) => addDays(TUESDAY, n);

/** Each at an address of its own, so that none resembles another. */
export const yard = (name, row) => ({ Customer: name, Address: `1 ${name} Rd`, ...row });

export const namesOf = (stops) => stops.map(({ customerName }) => customerName);
export const idsOf = (stops) => stops.map(({ id }) => id);
export const countsOf = ({ added, changed, moved, removed }) => [added, changed, moved, removed];

export const sheetFrom = (rows) =>
  readSheet(Buffer.isBuffer(rows) ? rows : Buffer.from(sheetOf(rows, TUESDAY)));

export async function openSchedule(t, rows) {
  let time = new Date(`${TUESDAY}T09:00`).getTime();
  const server = await startServer(t, { rows, now: () => (time += 1) });
  const { business } = server;
  const [admin, lead, other] = await Promise.all(
    ['admin', 'lead', 'other'].map((who) => signedInAs(server, who)),
  );

  async function answer(method, path, body) {
    const reply = await admin.request(method, `/office/${path}`, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    return reply.body;
  }
  const get = (path) => answer('GET', path);
  const crewsOn = async (n) => (await get(`day?date=${day(n)}`)).crews;
  const route = async (n = 0, crew = 'Oak') =>
    (await crewsOn(n)).find(({ name }) => name === crew)?.stops ?? [];
  const everything = () =>
    ['crews', 'properties', 'plans', 'stops', 'orders', 'placements', 'operations', 'changes'].map(
      (table) => business.db.all(`SELECT * FROM ${table}`),
    );

  return {
    server,
    business,
    admin,
    lead,
    other,
    oak: lead.user.crewId,
    elm: other.user.crewId,
    get,
    put: (path, body) => answer('PUT', path, body),
    crewsOn,
    route,
    names: async (n, crew) => namesOf(await route(n, crew)),
    everything,
    plan: (sheet, answers) => planSheet(business, sheetFrom(sheet), { answers }),
    load: (sheet, answers, planId) => loadSheet(business, sheetFrom(sheet), { answers, planId }),

    /** Checks that the request is refused in these words, and changes nothing. */
    async refuses(path, body, status, message) {
      const before = everything();
      const reply = await admin.request('PUT', `/office/${path}`, body);
      assert.equal(reply.status, status);
      assert.match(reply.body.error.message, message);
      assert.deepEqual(everything(), before);
    },
  };
}

/** A tap on a stop as the phone shows it now. It reaches the server when the result is called. */
export function tap(phone, type, stop, fields) {
  const context = { placement: stop.placement, services: stop.services };
  const reason = type === 'skip' && { reason: 'weather', detail: '' };
  const operation = phone.operation(type, stop, { context, ...reason, ...fields });
  return async () => assert.deepEqual(await phone.sendBatch([operation]), [null]);
}
