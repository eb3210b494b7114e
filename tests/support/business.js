/** A real server on a fresh data folder, with made-up accounts and stops. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp } from '../../server/app.js';
import { addUser } from '../../server/accounts/accounts.js';
import { openBusiness } from '../../server/db/business.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { officeStops } from '../../server/reports/days.js';
import { stopsOnDays } from '../../server/schedule/stops.js';
import { loadSheet } from '../../server/import/loadSheet.js';
import { readSheet } from '../../server/import/read/readSheet.js';
import { systemClock } from '../../src/utils/rules/clock.js';
import { addDays, localDate } from '../../src/utils/rules/dates.js';

export const PASSWORD = 'made-up-password';

const ACCOUNTS = {
  lead: { name: 'Test Lead', crew: 'Oak', role: 'lead' },
  member: { name: 'Test Member', crew: 'Oak' },
  other: { name: 'Test Outsider', crew: 'Elm', role: 'lead' },
  nocrew: { name: 'Test Newcomer' },
  admin: { name: 'Test Admin', admin: true },
};

export const emailOf = (who) => `${who}@example.test`;
export const credentialsOf = (who) => ({ email: emailOf(who), password: PASSWORD });

/** Rows are objects by column name; `day` counts from `today`. */
export function sheetOf(rows, today = localDate(Date.now())) {
  const full = rows.map(({ day = 0, ...row }) => ({
    Date: addDays(today, day),
    Crew: 'Oak',
    Address: '1 Sample St',
    ...row,
  }));
  const columns = [...new Set(full.flatMap(Object.keys))];
  const cell = (value = '') => `"${String(value).replaceAll('"', '""')}"`;
  const lines = [columns, ...full.map((row) => columns.map((column) => row[column]))];
  return lines.map((line) => line.map(cell).join(',')).join('\n');
}

export const yards = (count, row = {}) =>
  Array.from({ length: count }, (_, n) => ({ Customer: `Yard ${n + 1}`, ...row }));

export const ROWS = [
  {
    Customer: 'Alder Court',
    Address: '12 Sample St',
    City: 'Anytown',
    Latitude: 30.25,
    Longitude: -97.75,
    'Window start': '07:00',
    'Window end': '08:30',
    Services: 'Mow; Edge',
    Minutes: 30,
    Instructions: 'Cut at 3 inches',
    'Access notes': 'Gate code 2468',
  },
  { Customer: 'Birch Library', Address: '34 Example Ave', City: 'Anytown', Services: 'Trim' },
  { Customer: 'Cedar Dental', Address: '56 Demo Ln', City: 'Anytown', Minutes: 20 },
  { Customer: 'Dogwood School', day: 1, Minutes: 45 },
  { Customer: 'Elm Crew Yard', Crew: 'Elm' },
];

export function scratchDir(t) {
  const dir = mkdtempSync(path.join(tmpdir(), 'lawn-care-crew-test-'));
  t.after(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

export function businessHelpers(business, today = localDate(business.now())) {
  const stored = (crew) =>
    officeStops(
      business,
      stopsOnDays(business, {
        crewId: crewIdFor(business, crew),
        from: today,
        to: addDays(today, 30),
      }),
    );
  return {
    business,
    today,
    load: (rows, answers = { leftOut: 'cancel', similar: 'new' }) =>
      loadSheet(business, readSheet(Buffer.from(sheetOf(rows, today))), { answers }),
    route: () => stored('Oak').filter(({ date, sequence }) => date === today && sequence > 0),
    /** A stop as the server has it now, removed or not. */
    stop: (name) => [...stored('Oak'), ...stored('Elm')].find((stop) => stop.customerName === name),
    operationCount: () => business.db.all('SELECT count(*) AS n FROM operations')[0].n,
  };
}

/** `t` is anything with `after(cleanUp)`. */
export async function seedBusiness(
  t,
  { rows = ROWS, now = Date.now, clock = { ...systemClock, now } } = {},
) {
  const helpers = businessHelpers(openBusiness(scratchDir(t), clock));
  helpers.load(rows);
  await Promise.all(
    Object.entries(ACCOUNTS).map(([who, account]) =>
      addUser(helpers.business, { ...account, ...credentialsOf(who) }),
    ),
  );
  return helpers;
}

export async function startServer(t, options) {
  const seeded = await seedBusiness(t, options);
  const app = await buildApp(seeded.business, { faultSwitch: true, env: options?.env });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());
  const setFault = (fault = {}) => app.inject({ method: 'PUT', url: '/faults', payload: fault });
  return { ...seeded, app, origin, setFault };
}
