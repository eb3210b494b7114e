/** What rain, a broken truck or a mended typo does to the schedule. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg } from '../support/apiClient.js';
import { countsOf, day, idsOf, namesOf, openSchedule, tap, yard } from './office.js';

const MOW = yard('Twice', { 'Window start': '08:00', Services: 'Mow' });
const WATER = yard('Twice', { 'Window start': '15:00', Services: 'Water' });
const visit = ({ windowStart, services, status, photos }) =>
  `${windowStart} ${services} ${status}, ${photos.length} photos`;

test('a row for the watering does not take over the finished mowing', async (t) => {
  const office = await openSchedule(t, [MOW, WATER]);
  const [mow] = await office.route();
  await office.lead.upload(mow, await jpeg());
  await tap(office.lead, 'complete', mow)();

  const result = office.load([{ ...WATER, 'Window start': '16:00' }]);

  assert.deepEqual([result.loaded, ...countsOf(result)], [true, 0, 1, 0, 0]);
  assert.deepEqual((await office.route()).map(visit), [
    '08:00 Mow completed, 1 photos',
    '16:00 Water scheduled, 0 photos',
  ]);
});

test('another hour and other services make a second visit', async (t) => {
  const office = await openSchedule(t, [MOW]);
  await tap(office.lead, 'complete', (await office.route())[0])();

  office.load([WATER]);

  assert.deepEqual((await office.route()).map(visit), [
    '08:00 Mow completed, 0 photos',
    '15:00 Water scheduled, 0 photos',
  ]);
});

for (const [type, status] of [
  ['complete', 'completed'],
  ['skip', 'skipped'],
]) {
  test(`a ${status} stop is not rewritten, unless that is asked for`, async (t) => {
    const office = await openSchedule(t, [MOW]);
    await tap(office.lead, type, (await office.route())[0])();
    const before = await office.route();

    const result = office.load([{ ...MOW, Services: 'Hedges' }]);

    assert.equal(result.loaded, false);
    assert.match(result.questions[0].text, new RegExp(`Row 2, Twice .* ${status} .*Services`));
    office.load([{ ...MOW, Services: 'Hedges' }], { conflict: 'office' });
    assert.deepEqual(await office.route(), before);
  });
}

test('a mended name is asked about, and then is the same completed stop', async (t) => {
  const typo = { Customer: 'Jon Smiht', Address: '12 Main St' };
  const office = await openSchedule(t, [typo, { ...typo, day: 7 }]);
  const [stop] = await office.route();
  await tap(office.lead, 'complete', stop)();
  const mended = [{ ...typo, Customer: 'Jon Smith' }];

  const asked = office.load(mended);
  assert.deepEqual([asked.loaded, asked.openQuestions], [false, 1]);
  assert.match(asked.questions[0].text, /Row 2, Jon Smith .* resembles Jon Smiht .* completed/);
  const { corrected } = office.load(mended, { similar: 'same' });

  assert.deepEqual(corrected, [{ from: 'Jon Smiht, 12 Main St', to: 'Jon Smith, 12 Main St' }]);
  const [after, ...others] = await office.route();
  assert.deepEqual(
    [after.id, after.customerName, after.status],
    [stop.id, 'Jon Smith', 'completed'],
  );
  assert.deepEqual(others, []);
  assert.deepEqual(await office.names(7), ['Jon Smith']);
});

test('St for Street is no question, and a stop in hand keeps its photo and note', async (t) => {
  const office = await openSchedule(t, [{ Customer: "O'Neil", Address: '12 N. Main St' }]);
  const [stop] = await office.route();
  await office.lead.upload(stop, await jpeg());
  const typedNote = tap(office.lead, 'note', stop, { text: 'Dog out back' });

  const { loaded } = office.load([{ Customer: 'ONEIL', Address: '12 North Main Street' }]);
  await typedNote();

  assert.equal(loaded, true);
  assert.deepEqual(
    (await office.route()).map((one) => [
      one.id,
      one.streetLine,
      one.photos.length,
      one.notes.length,
    ]),
    [[stop.id, '12 North Main Street', 1, 1]],
  );
});

for (const [what, change, [n, crew]] of [
  ["Thursday's rows to Saturday", { day: 4 }, [4, 'Oak']],
  ["one crew's rows to another", { Crew: 'Elm' }, [2, 'Elm']],
]) {
  test(`changing ${what} leaves each yard once`, async (t) => {
    const rows = ['Ash', 'Bay', 'Cove'].map((name) => yard(name, { day: 2 }));
    const office = await openSchedule(t, rows);
    const ids = idsOf(await office.route(2));
    const changed = rows.map((row) => ({ ...row, ...change }));
    const before = office.everything();

    assert.equal(office.load(changed).openQuestions, 3);
    assert.deepEqual(office.everything(), before);
    const result = office.load(changed, { similar: 'same' });

    assert.deepEqual(countsOf(result), [0, 0, 3, 0]);
    assert.deepEqual(result.days[0].moved[0].from, { date: day(2), crew: 'Oak' });
    assert.deepEqual([await office.route(2), idsOf(await office.route(n, crew))], [[], ids]);
  });
}

test("a misspelt crew's day can be emptied by a sheet, by cancelling and by merging", async (t) => {
  const rows = ['Ash', 'Bay', 'Cove'].map((name) => yard(name, { Crew: 'Oka' }));
  const office = await openSchedule(t, rows);
  const [, bay] = await office.route(0, 'Oka');

  office.load([yard('Ash')], { similar: 'same' });
  await office.put('cancel', { stopIds: [bay.id] });
  await office.put(`crews/${bay.crewId}`, { name: 'oak', merge: true });

  assert.deepEqual(
    (await office.crewsOn(0)).map(({ name, stops }) => [name, namesOf(stops)]),
    [['Oak', ['Ash', 'Cove']]],
  );
});

test('one row adds one stop, and the other 14 go only if that is asked for', async (t) => {
  const rows = Array.from({ length: 14 }, (_, n) => yard(`Yard ${n}`));
  const office = await openSchedule(t, rows);

  const asked = office.load([yard('Extra')]);
  assert.deepEqual([asked.loaded, asked.openQuestions], [false, 14]);
  assert.equal((await office.route()).length, 14);

  assert.deepEqual(countsOf(office.load([yard('Extra')], { leftOut: 'keep' })), [1, 0, 0, 0]);
  assert.deepEqual(await office.names(), [...rows.map((row) => row.Customer), 'Extra']);
  assert.deepEqual(countsOf(office.load([yard('Extra')], { leftOut: 'cancel' })), [0, 0, 0, 14]);
});

test("the office's order stays, and a new one in the sheet is then a question", async (t) => {
  const [ash, bay, cove, dell] = ['Ash', 'Bay', 'Cove', 'Dell'].map((name) => yard(name));
  const office = await openSchedule(t, [ash, bay, cove]);
  const stopIds = idsOf(await office.route()).reverse();
  await office.put('order', { crewId: office.oak, date: day(0), stopIds });

  const kept = office.load([ash, bay, dell, cove]);
  assert.deepEqual([kept.days[0].order, ...countsOf(kept)], ['kept', 1, 0, 0, 0]);
  assert.deepEqual(await office.names(), ['Cove', 'Bay', 'Dell', 'Ash']);

  assert.equal(office.load([bay, ash, dell, cove]).questions[0].kind, 'conflict');
  const replaced = office.load([bay, ash, dell, cove], { conflict: 'sheet' });
  assert.deepEqual([replaced.days[0].order, replaced.reordered], ['replaced', 1]);
  assert.deepEqual(countsOf(replaced), [0, 0, 0, 0]);
  assert.deepEqual(await office.names(), ['Bay', 'Ash', 'Dell', 'Cove']);
});

test("last Tuesday's stop, reopened, can be given to a crew or marked complete again", async (t) => {
  const office = await openSchedule(t, [yard('Ash', { day: -7 }), yard('Bay', { day: -7 })]);
  const [ash, bay] = await office.route(-7);
  for (const { id } of [ash, bay]) {
    await office.put(`stops/${id}/complete`);
    assert.match((await office.put(`stops/${id}/reopen`)).warnings[0], /Not done/);
  }
  assert.deepEqual(namesOf((await office.get('not-done')).stops), ['Ash', 'Bay']);

  await office.put('move', { stopIds: [ash.id], date: day(0) });
  await office.put(`stops/${bay.id}/complete`);
  await tap(office.lead, 'complete', (await office.route())[0])();

  const statuses = async (n) => (await office.route(n)).map((one) => [one.id, one.status]);
  assert.deepEqual(await statuses(0), [[ash.id, 'completed']]);
  assert.deepEqual(await statuses(-7), [[bay.id, 'completed']]);
  assert.equal((await office.get('not-done')).total, 0);
});

test('a move beats a late skip, and a late completion beats a move or a cancellation', async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay'), yard('Cove')]);
  const [ash, bay, cove] = await office.route();
  const late = [
    tap(office.lead, 'skip', ash),
    tap(office.lead, 'complete', bay),
    tap(office.lead, 'complete', cove),
  ];
  await office.put('move', { stopIds: [ash.id, bay.id], date: day(1), crewId: office.elm });
  await office.put('cancel', { stopIds: [cove.id] });

  for (const send of late) await send();

  const states = (stops) =>
    stops.map((one) => [one.customerName, one.status, one.cancelled]).sort();
  assert.deepEqual(states(await office.route(1, 'Elm')), [['Ash', 'scheduled', false]]);
  assert.deepEqual(states(await office.route()), [
    ['Bay', 'completed', false],
    ['Cove', 'completed', true],
  ]);
  await office.put(`stops/${cove.id}/reopen`);
  assert.deepEqual(states(await office.route())[1], ['Cove', 'scheduled', false]);
});
