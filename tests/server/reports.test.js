/** Friday's figures: hours, totals and the time at each yard. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { day, openSeason, weekly } from '../schedule/season.js';
import { runCommand } from '../support/commandLine.js';

const range = (from, to) => `from=${day(from)}&to=${day(to)}`;
const linesOf = (csv) => parse(csv, { bom: true }).map((row) => row.join('|'));
const command = ({ business }, ...args) =>
  runCommand([...args, '--from', day(0), '--to', day(30), '--data', business.dir]);

/** A business in Chicago, whose clocks go forward in the night before day 13. */
async function inChicago(t) {
  const season = await openSeason(t);
  await season.put('settings', { timeZone: 'America/Chicago', trackHours: true });
  await season.goTo(15);
  const { id: personId } = season.userOf('Oak');
  const phone = await season.phone();
  const tap = (event, n, time, offset = '-06:00') =>
    phone.tap({}, 'hours', { personId, event, tappedAt: `${day(n)}T${time}:00${offset}` })();
  const hours = async () => linesOf(await season.get(`hours.csv?${range(0, 30)}`));
  const days = async () => (await season.get(`hours?${range(0, 30)}`)).days;
  return { season, personId, tap, hours, days };
}

test('hours count their real length, and an open day has none', async (t) => {
  const { season, tap, hours } = await inChicago(t);
  for (const [event, time] of Object.entries({
    start: '07:00',
    break: '12:00',
    resume: '12:30',
    end: '15:45',
  }))
    await tap(event, 10, time);
  await tap('start', 11, '07:05');
  await tap('start', 12, '22:00');
  await tap('end', 13, '05:00', '-05:00');

  const expected = [
    'Name|Date|Start|End|Break minutes|Hours',
    'Oak Lead|2027-03-11|07:00|15:45|30|8.25',
    'Oak Lead|2027-03-12|07:05||0|',
    'Oak Lead|2027-03-13|22:00|05:00|0|6.00',
  ];
  assert.deepEqual(await hours(), expected);
  const { stdout, stderr } = command(season, 'hours');
  assert.deepEqual(linesOf(stdout), expected);
  assert.match(stderr, /Not ended.*1 day/);
});

test("a correction keeps the original and its author, and a late phone's taps do not double it", async (t) => {
  const { season, personId, tap, hours, days } = await inChicago(t);
  await tap('start', 10, '07:05');
  const [{ id: dayId }] = await days();
  const form = {
    personId,
    date: day(10),
    dayId,
    basedOn: 0,
    start: '07:05',
    end: '16:05',
    breakMinutes: 60,
  };

  await season.put('hours', form);
  await season.refuses('hours', { ...form, end: '17:00' }, 409, /Ann has corrected this day/);
  await season.put('hours', {
    personId,
    date: day(12),
    start: '22:00',
    end: '05:00',
    endsNextDay: true,
  });
  await tap('start', 10, '07:00');
  await tap('end', 10, '16:20');

  assert.deepEqual((await hours()).slice(1), [
    'Oak Lead|2027-03-11|07:05|16:05|60|8.00',
    'Oak Lead|2027-03-13|22:00|05:00|0|6.00',
  ]);
  const [{ tapped, corrections }] = await days();
  assert.deepEqual([tapped[0].start, corrections[0].author], ['2027-03-11T13:00:00.000Z', 'Ann']);

  const added = (await days())[1];
  await season.put('hours/remove', { date: added.date, dayId: added.id });
  assert.deepEqual([(await hours()).length, (await days())[1].corrections.length], [2, 2]);
});

test('overlapping, backwards and impossible times are refused', async (t) => {
  const { season, personId, tap } = await inChicago(t);
  await tap('start', 10, '07:00');
  await tap('end', 10, '12:00');
  const form = { personId, date: day(10), start: '13:00', end: '15:00' };

  for (const [fields, message] of [
    [{ start: '11:00' }, /overlaps Oak Lead's day from 2027-03-11 07:00 to 2027-03-11 12:00/],
    [{ end: '12:30' }, /^End: The day ends before it starts/],
    [{ breakMinutes: 120 }, /^Break minutes: /],
    [{ date: day(16) }, /has not come yet/],
    [{ date: day(13), start: '02:30' }, /clocks went forward/],
  ]) {
    await season.refuses('hours', { ...form, ...fields }, 422, message);
  }
  const { body } = await season.request('ann', 'GET', `office/hours?${range(5, 4)}`);
  assert.match(body.error.message, /last day is before the first/);
});

test('totals are exact to the cent, hold priced extras, and list what lacks a price first', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('=Ash', weekly(1), { priceCents: 1010, accessNotes: 'Code 2468' });
  await season.addPlan('Bay', weekly(1), { priceCents: null });
  await season.addPlan('Cove', weekly(1), { priceCents: 2020 });
  for (const n of [0, 7, 14]) {
    await season.goTo(n);
    const { on, tap } = await season.phone();
    for (const name of ['=Ash', 'Bay']) await tap(on(name, n), 'complete')();
    await tap(on('Cove', n), n ? 'complete' : 'skip', { reason: 'weather' })();
    if (n === 7) await tap(on('Cove', n), 'extra', { service: 'Hedges \u001b[31m' })();
  }
  const totals = async () => linesOf(await season.get(`totals.csv?${range(0, 30)}`)).slice(1);
  assert.deepEqual(await totals(), [
    'Bay|1 Bay Rd|3|',
    'Cove|1 Cove Rd|2|40.40',
    "'=Ash|1 =Ash Rd|3|30.30",
  ]);

  const { bills } = await season.get(`billing?${range(0, 30)}`);
  const { stopId, extraId } = bills[1].lines.find((line) => line.extraId);
  const { undo } = await season.put(`stops/${stopId}/price-extra`, { extraId, priceCents: 6000 });

  const expected = ['Bay|1 Bay Rd|3|', "'=Ash|1 =Ash Rd|3|30.30", 'Cove|1 Cove Rd|2|100.40'];
  assert.deepEqual(await totals(), expected);
  const { stdout, stderr } = command(season, 'export', '--totals');
  assert.deepEqual(linesOf(stdout), ['Customer|Address|Visits|Total', ...expected]);
  assert.match(stderr, /without a price/);
  const visits = command(season, 'export', '--completed').stdout;
  assert.equal(linesOf(visits).length, 1 + 8);
  assert.match(visits, /Hedges {2}\[31m,60.00,20.20/);
  assert.doesNotMatch(visits, /2468|Access notes/);
  assert.doesNotMatch(JSON.stringify((await season.phone()).reply), /6000|price/i);
  await season.put('undo', undo);
  assert.equal((await totals())[1], 'Cove|1 Cove Rd|2|40.40');
});

test('extra work is billed on its own day, once, when its unfinished stop moves on', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1));
  const { on, tap } = await season.phone();
  await tap(on('Ash', 0), 'extra', { service: 'Hedges' })();
  await season.put('move', { stopIds: [on('Ash', 0).id], date: day(1) });
  await season.goTo(1);
  await season.put(`stops/${on('Ash', 0).id}/complete`);

  const billed = async (n) =>
    (await season.get(`billing?${range(n, n)}`)).bills[0].lines.map(({ what }) => what);
  assert.deepEqual([await billed(0), await billed(1)], [['Hedges'], ['Mow']]);
});

test('the office records past work on its true day, and the proof and export say so', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1));
  const { id, propertyId } = season.on('Ash', 0);
  await season.goTo(5);

  await season.put(`stops/${id}/complete`, { date: day(1) });
  await season.put(`stops/${id}/add-extra`, { service: 'Hedges', priceCents: 6000 });
  await season.put('stops', {
    propertyId,
    crewId: season.crews.Oak,
    date: day(3),
    done: true,
    services: 'Leaves',
    priceCents: 100,
  });

  const [{ lines, totalCents }] = (await season.get(`billing?${range(0, 5)}`)).bills;
  assert.deepEqual([lines.map(({ date }) => date), totalCents], [[1, 1, 3].map(day), 10600]);
  const { completedAt, enteredByOffice, extraWork } = await season.get(`stops/${id}/proof`);
  assert.deepEqual([completedAt, enteredByOffice, extraWork], [null, true, ['Hedges']]);
  const [{ When, By }] = parse(await season.get(`visits.csv?${range(0, 5)}`), {
    bom: true,
    columns: true,
  });
  assert.deepEqual([When, By], ['', 'Ann (entered by the office)']);

  await season.put(`stops/${id}/remove-extra`, { extraId: lines[1].extraId });
  assert.equal((await season.get(`billing?${range(0, 5)}`)).bills[0].totalCents, 4600);
});

test("a yard's usual time is the median of its plausible visits", async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1), { estMinutes: 30 });
  await season.addPlan('Bay', weekly(1));
  // Ash's before photo and completion. Bay's photo is at 11:00, and so Ash's fifth was ticked off late.
  const weeks = [
    ['09:00', '09:40'],
    ['09:00', '09:50'],
    ['09:00', '10:30'],
    ['09:00', '09:01'],
    ['09:00', '17:00'],
    [null, '09:45'],
  ];
  for (const [week, [photoAt, completedAt]] of weeks.entries()) {
    await season.goTo(week * 7);
    const { on, tap } = await season.phone();
    const at = (name, type, time) =>
      tap(on(name, week * 7), type, {
        ...{ phase: 'before', size: 1, width: 1, height: 1 },
        tappedAt: new Date(`${day(week * 7)}T${time}`).toISOString(),
      })();
    if (photoAt) await at('Ash', 'photo', photoAt);
    await at('Ash', 'complete', completedAt);
    await at('Bay', 'photo', '11:00');
    await at('Bay', 'complete', '11:20');
  }

  const { yards } = await season.get(`yard-times?${range(0, 40)}`);

  assert.deepEqual(
    yards.map((one) => [
      one.customerName,
      one.estMinutes,
      one.usualMinutes,
      one.centsPerHour,
      one.timed,
      one.leftOut,
    ]),
    [
      ['Ash', 30, 50, 5400, 3, 3],
      ['Bay', null, 20, 13500, 6, 0],
    ],
  );
});
