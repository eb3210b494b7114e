/** The office's changes are never lost or doubled either. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { day, openSeason, weekly } from './season.js';

async function threeYards(t) {
  const season = await openSeason(t);
  for (const [n, name] of ['Ash', 'Bay', 'Cove'].entries())
    await season.addPlan(name, weekly(n + 1));
  const { version } = await season.get('customers');
  return { season, shown: { 'if-match': `"${version}"` } };
}

test('the second of two administrators is told what the first did', async (t) => {
  const { season, shown } = await threeYards(t);
  const [ash, bay, cove] = season.visits();
  await season.put(`properties/${ash.propertyId}`, { accessNotes: '1111' }, shown);
  await season.put('cancel', { stopIds: [bay.id] }, shown);

  await season.refuses(
    `properties/${ash.propertyId}`,
    { accessNotes: '2222' },
    409,
    /^Ann .*access notes of Ash/,
    shown,
  );
  await season.refuses(
    'move',
    { stopIds: [bay.id], date: day(4) },
    409,
    /^Ann .*Cancelled Bay/,
    shown,
  );
  await season.put('move', { stopIds: [cove.id], date: day(4) }, shown);

  assert.deepEqual([season.on('Ash', 0).accessNotes, season.names(4)], ['1111', ['Cove']]);
});

test('a week is pushed once, whoever presses again, and Undo restores all of it', async (t) => {
  const { season, shown } = await threeYards(t);
  const before = season.visits();
  const headers = { ...shown, 'idempotency-key': 'one' };
  const push = () => season.put('push-week', { from: day(0) }, headers);

  const [first, second] = await Promise.all([push(), push()]);

  assert.deepEqual([second, await push()], [first, first]);
  await season.refuses('push-week', { from: day(0) }, 409, /Pushed 3 stops/, {
    ...shown,
    'idempotency-key': 'two',
  });
  await season.refuses('push-week', { from: day(1) }, 422, /another change/, headers);
  assert.deepEqual(season.days(undefined, 0, 6), [1, 2, 3]);
  await season.put('undo', first.undo);
  assert.deepEqual(season.visits(), before);
});

test("a cancelled day shows on its day and its customer, in the administrator's name, and comes back", async (t) => {
  const { season } = await threeYards(t);
  const stops = [season.on('Ash', 0), season.on('Ash', 28)];
  const stopIds = stops.map(({ id }) => id);
  await season.put('cancel', { stopIds });

  for (const { id, date } of stops) {
    const [oak] = (await season.get(`day?date=${date}`)).crews;
    assert.deepEqual([oak.stops, oak.removedStops.map((one) => one.id)], [[], [id]]);
  }
  const { coming } = await season.get(`properties/${stops[0].propertyId}`);
  assert.deepEqual(
    coming.filter(({ cancelled }) => cancelled).map(({ id }) => id),
    stopIds,
  );
  const [{ author, summary }] = (await season.get('history')).changes;
  assert.deepEqual([author, summary], ['Ann', 'Cancelled 2 stops.']);

  await season.put('bring-back', { stopIds });
  assert.deepEqual(season.days('Ash'), [0, 7, 14, 21, 28]);
});

test('a change is undone from the history only while nothing has built on it', async (t) => {
  const { season } = await threeYards(t);
  const { id, planId } = season.on('Ash', 7);
  const first = await season.put('move', { stopIds: [id], date: day(8) });
  const second = await season.put('move', { stopIds: [id], date: day(9) });
  await season.put(`stops/${id}`, { instructions: 'Party' });
  await season.put('plans/change', { planIds: [planId], weekdays: [5] });

  await season.refuses('undo', first.undo, 409, /Moved Ash to Wednesday.* Undo that first/);
  await season.put('undo', second.undo);
  await season.put('undo', first.undo);

  assert.equal(season.on('Ash', 11).instructions, 'Party');
  assert.equal((await season.put('undo', first.undo)).summary, 'Nothing was changed.');
  await season.refuses('undo', { changeId: 1 }, 409, /Undo that first/);
});

test('a customer that a crew has served cannot be taken back', async (t) => {
  const { season } = await threeYards(t);
  const phone = await season.phone();
  await phone.tap(phone.on('Ash', 0), 'complete')();

  await season.refuses('undo', { changeId: 1 }, 409, /Ash has had a visit/);
  await season.put('undo', { changeId: 2 });

  const { customers } = await season.get('customers');
  assert.deepEqual(
    [customers.map((one) => one.customerName), season.days('Bay')],
    [['Ash', 'Cove'], []],
  );
});

test('a preview tells no phone or page of a change', async (t) => {
  const { season } = await threeYards(t);
  const { cursor } = (await season.phone()).reply;

  await season.put('push-week?preview=true', { from: day(0) });

  assert.equal((await season.phone()).reply.cursor, cursor);
});

test("the business's time zone decides what today is, and absent settings stay", async (t) => {
  const season = await openSeason(t);
  await season.put('settings', { name: 'Sample Lawns' });
  const todays = [];
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    await season.put('settings', { timeZone });
    const { today, name } = await season.get(`settings?today=${day(-30)}`);
    assert.equal(name, 'Sample Lawns');
    assert.equal(today, new Date(season.business.now()).toLocaleDateString('sv-SE', { timeZone }));
    todays.push(today);
  }
  assert.notEqual(...todays);
});
