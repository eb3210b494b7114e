import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'libsql';
import { DATABASE_FILE, openBusiness } from '../../server/db/business.js';
import { MIGRATIONS } from '../../server/db/migrations/index.js';
import { settingsOf } from '../../server/db/settings.js';
import { day, idsOf, yard } from '../schedule/office.js';
import { scratchDir } from '../support/business.js';
import { openTown, stopAt } from './town.js';

const oakIn = ({ crews }) => crews.find(({ name }) => name === 'Oak').days;
const stopsIn = (week) => oakIn(week).map(({ stops }) => stops);

test('the week counts stops and hours, and marks a day over the setting', async (t) => {
  const office = await openTown(t, [
    stopAt(1, { Minutes: 470 }),
    stopAt(2),
    yard('No minutes', { day: 1 }),
  ]);
  const week = await office.get(`week?date=${day(3)}`);
  assert.equal(week.dates[0], day(-1));
  assert.deepEqual(oakIn(week).slice(1, 3), [
    { stops: 2, minutes: 500, guessed: false, meters: 1112, overloaded: true },
    { stops: 1, minutes: 20, guessed: true, meters: 0, overloaded: false },
  ]);
  await office.put('settings', { dayHours: 10 });
  assert.equal(oakIn(await office.get('week'))[1].overloaded, false);
});

test('a preview that moves work shows its weeks before and after', async (t) => {
  const office = await openTown(t);
  const plans = await office.addPlans([1], { weekdays: [5], estMinutes: 400 });
  await office.addPlans([2], { weekdays: [1], estMinutes: 400 });
  const weeksOf = async (change, body) =>
    (await office.put(`${change}?preview=true`, body)).weeks.map(({ before, after }) =>
      [before.dates[0], stopsIn(before).join(''), stopsIn(after).join('')].join(' '),
    );
  const planIds = [plans[1]];

  assert.deepEqual(await weeksOf('push-week', { from: day(3) }), [
    '2027-01-04 0000100 0000000',
    '2027-01-11 1000100 2000100',
  ]);
  assert.deepEqual(await weeksOf('cancel', { stopIds: idsOf(await office.route(31)) }), [
    '2027-02-01 1000100 1000000',
  ]);
  assert.deepEqual(await weeksOf('plans/pause', { planIds, from: day(56), to: day(60) }), [
    '2027-03-01 1000100 1000000',
  ]);
  assert.deepEqual(await weeksOf('plans/change', { planIds, weekdays: [4] }), [
    '2027-01-04 0000100 0001000',
    '2027-01-11 1000100 1001000',
  ]);
  assert.deepEqual(await weeksOf('plans/change', { planIds, priceCents: 5000 }), []);
});

test('an upgraded business keeps its Saturdays, and one odd Sunday job makes no working day', (t) => {
  const dir = scratchDir(t);
  const old = new Sqlite(path.join(dir, DATABASE_FILE));
  MIGRATIONS[0](old);
  old.exec(`PRAGMA user_version = 1;
    INSERT INTO crews (id, name, name_key) VALUES ('oak', 'Oak', 'oak')`);
  const insert = old.prepare(`INSERT INTO stops (id, crew_id, date, sequence, removed, details)
    VALUES (?, 'oak', ?, 1, 0, ?)`);
  for (const [n, offset] of [0, 4, 4, 5, 7, 11, 11, 12, 14].entries()) {
    const place = { customerName: `Yard ${n}`, streetLine: '1 Main St', addressLine: '1 Main St' };
    insert.run([`stop-${n}`, day(offset), JSON.stringify({ ...place, services: [] })]);
  }
  old.close();
  const business = openBusiness(dir);
  t.after(() => business.db.close());
  assert.deepEqual(settingsOf(business).workingDays, [1, 2, 3, 4, 5, 6]);
});
