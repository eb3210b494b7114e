/** A sheet, the office and the crews all change the schedule, and none undoes another unasked. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { allProperties } from '../../server/schedule/properties.js';
import { countsOf, day, idsOf, openSchedule, tap, yard } from './office.js';

const SCRIPT = { leftOut: 'cancel', similar: 'new' };
const NOTHING = [0, 0, 0, 0];
const caseFile = (name) => readFileSync(new URL(`../sheet/cases/${name}`, import.meta.url));
const gated = (name, code, row) => yard(name, { 'Access notes': code, ...row });
const kindsOf = ({ questions }) => questions.map(({ kind }) => kind);
const codesOn = async (office, ...days) =>
  (await Promise.all(days.map((n) => office.route(n)))).flat().map((stop) => stop.accessNotes);
const weekly = (office, name, more) =>
  office.put('plans', {
    ...{ customerName: name, streetLine: `1 ${name} Rd`, crewId: office.oak, services: ['Mow'] },
    ...{ rhythm: { kind: 'weeks', everyWeeks: 1, weekdays: [2] }, ...more },
  });

/** The download's rows, as a spreadsheet shows them. */
const downloaded = async (office, query = '') =>
  parse(await office.get(`schedule.csv?${query}`), { bom: true, columns: true });
const saved = (rows) => Buffer.from(stringify(rows, { header: true }));

test("a typo fixed elsewhere leaves the office's cancellation, gate code, move and extra stop", async (t) => {
  const rows = [gated('Ash', '1111'), yard('Bay'), yard('Cove'), yard('Dell', { Services: 'Mwo' })];
  const office = await openSchedule(t, rows);
  const [ash, bay, cove] = await office.route();
  await office.put(`stops/${ash.id}`, { accessNotes: '2222', laterToo: true });
  await office.put('cancel', { stopIds: [bay.id] });
  await office.put('move', { stopIds: [cove.id], date: day(10) });
  await office.put('stops', {
    customerName: 'Elm',
    streetLine: '1 Elm Rd',
    date: day(0),
    crewId: office.oak,
  });

  const result = office.load(rows.with(3, yard('Dell', { Services: 'Mow' })));

  assert.deepEqual([result.loaded, ...countsOf(result)], [true, 0, 1, 0, 0]);
  assert.deepEqual(
    [await office.names(), await office.names(10)],
    [['Ash', 'Dell', 'Elm'], ['Cove']],
  );
  assert.deepEqual(await codesOn(office, 0), ['2222', '', '']);
});

test("a new gate code reaches the customer, and next week's old one, or none, does not undo the office's", async (t) => {
  const office = await openSchedule(t, [gated('Ash', '1111')]);
  office.load([gated('Ash', '2222', { day: 7 })]);
  assert.deepEqual(await codesOn(office, 0, 7), ['2222', '2222']);
  await office.put(`stops/${(await office.route())[0].id}`, {
    accessNotes: '3333',
    laterToo: true,
  });

  office.load([gated('Ash', '2222', { day: 14 })]);
  office.load([gated('Ash', '', { day: 21 })]);
  office.load([yard('Ash', { day: 28 })]);
  office.load([gated('Ash', '1111')]);
  office.load([gated('Ash', '0000', { day: -30 })]);

  assert.deepEqual(await codesOn(office, -30, 0, 7, 14, 21, 28), [
    '0000',
    ...Array(5).fill('3333'),
  ]);
  assert.deepEqual(kindsOf(office.plan([gated('Ash', '4444', { day: 35 })])), ['conflict']);
});

test('a first sheet does not bring back a code that the office typed and then replaced', async (t) => {
  const office = await openSchedule(t, [yard('Bay', { day: 1 })]);
  await weekly(office, 'Ash', { accessNotes: '1111' });
  await office.put(`stops/${(await office.route())[0].id}`, {
    accessNotes: '2222',
    laterToo: true,
  });

  assert.equal(office.load([gated('Ash', '1111', { day: 7 })]).loaded, true);

  assert.deepEqual(await codesOn(office, 0, 7), ['2222', '2222']);
});

test('a field that both changed is a question, which a script holds back until it is settled', async (t) => {
  const office = await openSchedule(t, [yard('Ash', { Price: 40, Minutes: 20 })]);
  await office.put(`stops/${(await office.route())[0].id}`, { priceCents: 5000 });
  const sheet = [yard('Ash', { Price: 45, Minutes: 30 })];
  const job = async () => (await office.route()).map((stop) => [stop.priceCents, stop.estMinutes]);

  assert.match(
    office.load(sheet).questions[0].text,
    /Price is "\$45.00" in the sheet and "\$50.00" here/,
  );
  assert.deepEqual([office.load(sheet, SCRIPT).held, office.load(sheet, SCRIPT).held], [1, 1]);
  assert.deepEqual(await job(), [[5000, 30]]);

  office.load(sheet, { conflict: 'office' });
  assert.deepEqual(office.plan(sheet).questions, []);
  office.load([yard('Ash', { Price: 46, Minutes: 30 })], { conflict: 'sheet' });
  assert.deepEqual(await job(), [[4600, 30]]);
});

test('a row that moves a stop which was just completed is a question, and doubles nothing', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  await tap(office.lead, 'complete', (await office.route())[0])();
  const sheet = [yard('Ash', { day: 1 })];

  assert.deepEqual(kindsOf(office.load(sheet)), ['similar']);
  assert.match(office.load(sheet, { similar: 'same' }).leftOutRows[0].reason, /Ash was completed/);

  assert.deepEqual([await office.names(1), office.plan(sheet).questions], [[], []]);
});

test('the mended date of a stop that was alone on its day is a question, however far off', async (t) => {
  const rows = [yard('Ash'), yard('Bay'), yard('Cove', { day: 31 })];
  const office = await openSchedule(t, rows);
  const sheet = rows.with(2, yard('Cove', { day: 1 }));

  assert.deepEqual(kindsOf(office.load(sheet)), ['similar']);
  office.load(sheet, { similar: 'same' });

  assert.deepEqual([await office.names(1), await office.names(31)], [['Cove'], []]);
});

test("deleting a crew's whole Friday is asked about, and its rows bring it back", async (t) => {
  const rest = [yard('Ash'), yard('Bay'), yard('Cove', { day: 1 })];
  const rows = [...rest, yard('Dell', { day: 3 }), yard('Elm', { day: 3 })];
  const office = await openSchedule(t, rows);
  const ids = idsOf(await office.route(3));

  assert.deepEqual(office.plan(rest.map((row) => ({ ...row, day: 7 }))).questions, []);
  assert.deepEqual(kindsOf(office.load(rest)), ['leftOut', 'leftOut']);
  office.load(rest, { leftOut: 'cancel' });
  assert.deepEqual(await office.names(3), []);

  assert.equal(office.load(rows).added, 2);
  assert.deepEqual(idsOf(await office.route(3)), ids);
});

const weeks = (...days) =>
  days.flatMap((n) => ['Ash', 'Bay'].map((name) => yard(name, { day: n })));
const PARTS = {
  "one crew's sheet": [[...weeks(0, 7), yard('Cove', { Crew: 'Elm' })], weeks(0, 7), 0],
  "one day's sheet": [[...weeks(0), yard('Cove', { day: 1 })], weeks(0), 0],
  'a sheet that has moved on a week': [weeks(0, 7, 14), weeks(7, 14, 21), 2],
  'a sheet that begins a week earlier': [weeks(7, 14, 21), weeks(0, 7, 14), 2],
  'a sheet with fewer weeks': [weeks(0, 7, 14), weeks(0, 7), 0],
};

for (const [name, [whole, part, added]] of Object.entries(PARTS)) {
  test(`under a script's options, ${name} takes no other stop away`, async (t) => {
    const office = await openSchedule(t, whole);
    const answers = { leftOut: 'cancel', similar: 'same' };

    const result = office.load(part, answers);

    assert.deepEqual(countsOf(result), [added, 0, 0, 0]);
    assert.match(result.remarks[0], /^Held back: The sheet leaves out .* other crews or days/);
    assert.deepEqual(countsOf(office.load(part, answers)), NOTHING);
  });
}

test("a row that is a plan's visit is that visit, near or far, moved or with another crew", async (t) => {
  const office = await openSchedule(t, [yard('Bay', { day: 1 })]);
  await weekly(office, 'Ash');
  const [[moved], [far]] = [await office.route(7), await office.route(70)];
  await office.put('move', { stopIds: [moved.id], date: day(12) });

  const result = office.load(
    [
      yard('Ash'),
      yard('Ash', { day: 7 }),
      yard('Ash', { day: 14, Crew: 'Elm' }),
      yard('Ash', { day: 70, Services: 'Rake' }),
    ],
    SCRIPT,
  );

  assert.deepEqual(countsOf(result), [0, 1, 1, 0]);
  const names = await Promise.all(
    [[0], [7], [12], [14], [14, 'Elm']].map((slot) => office.names(...slot)),
  );
  assert.deepEqual(names, [['Ash'], [], ['Ash'], [], ['Ash']]);
  const jobs = [...(await office.route(70)), ...(await office.route(77))];
  assert.deepEqual(
    [jobs[0].id, jobs.map(({ services }) => services)],
    [far.id, [['Rake'], ['Mow']]],
  );
});

test("the office's new name for a customer or a crew survives the sheet that has the old one", async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  await office.put(`stops/${(await office.route())[0].id}`, {
    customerName: 'Ashley',
    streetLine: '9 New Rd',
  });

  office.load([yard('Ash'), yard('Ash', { day: 7 })], SCRIPT);
  await office.put(`crews/${office.oak}`, { name: 'North' });
  const again = office.load([yard('Ash'), yard('Ash', { day: 7 })], SCRIPT);

  assert.deepEqual([countsOf(again), again.newCrews], [NOTHING, []]);
  assert.deepEqual(
    [await office.names(0, 'North'), await office.names(7, 'North')],
    [['Ashley'], ['Ashley']],
  );
});

test('a load is one entry in the history, and undoing it forgets what its rows said', async (t) => {
  const office = await openSchedule(t, [gated('Ash', '1111')]);
  const sheet = [gated('Ash', '2222', { Services: 'Rake' }), yard('Bay')];
  const { undo } = office.load(sheet);

  await office.put('undo', undo);
  assert.deepEqual(await codesOn(office, 0), ['1111']);

  assert.deepEqual(countsOf(office.load(sheet)), [1, 1, 0, 0]);
  assert.deepEqual(await codesOn(office, 0), ['2222', '']);
  assert.equal(office.load(sheet).undo, null);
});

test('undoing a load also forgets what later loads repeated of its rows', async (t) => {
  const office = await openSchedule(t, [yard('Ash', { Price: 40, Services: 'Mow' })]);
  await office.put(`stops/${(await office.route())[0].id}`, { priceCents: 5000 });
  const sheet = [yard('Ash', { Price: 45, Services: 'Rake' }), yard('Bay'), yard('Cove')];
  const { undo } = office.load(sheet, SCRIPT);
  office.load(sheet, { conflict: 'office' });
  office.load([...sheet.slice(0, 2), yard('Dell', { day: 1 })], { leftOut: 'keep' });

  await office.put('undo', undo);

  assert.deepEqual(
    countsOf(office.load(sheet, { conflict: 'office', leftOut: 'keep' })),
    [2, 1, 0, 0],
  );
});

test('a column that newly counts cancels and reorders nothing under the options of a script', async (t) => {
  const rows = [
    yard('Ash', { Status: 'Cancelled', Order: 3 }),
    yard('Bay', { Status: 'Done', Order: 4 }),
    yard('Cove', { Order: 2 }),
    yard('Dell', { Order: 1 }),
  ];
  const ignored = ({ Status, Order, ...row }) => ({ ...row, 'Not read': Status ?? Order });
  const office = await openSchedule(t, rows.map(ignored));
  // The first release remembered no sheet.
  office.business.db.run('DELETE FROM sheet_rows');

  assert.deepEqual(kindsOf(office.plan(rows)), ['leftOut', 'conflict']);
  assert.equal(office.load(rows, SCRIPT).held, 2);
  office.load(rows, SCRIPT);

  assert.deepEqual(await office.names(), ['Ash', 'Bay', 'Cove', 'Dell']);
  office.load(rows, { ...SCRIPT, conflict: 'sheet' });
  assert.deepEqual(await office.names(), ['Ash', 'Bay', 'Dell', 'Cove']);
});

test('one name and street in two towns is two customers, and an edit of one leaves the other', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  office.load(caseFile('two-towns.csv'));
  const both = async () => [...(await office.route(69)), ...(await office.route(70))];

  await office.put(`stops/${(await both())[0].id}`, {
    phone: '555-0199',
    accessNotes: '9999',
    laterToo: true,
  });
  office.load(caseFile('two-towns.csv'));

  assert.deepEqual(
    (await both()).map(({ locality, phone, accessNotes }) => [locality, phone, accessNotes]),
    [
      ['Testville, OH', '555-0199', '9999'],
      ['Otherton, OH', '614-555-0120', '4444'],
    ],
  );
  const townless = { Customer: 'Sample Bank', Address: '100 Main St', day: 80 };
  assert.throws(
    () => office.load([townless]),
    /Row 2: .*Testville, OH; Otherton, OH. Give the town/,
  );
});

test('a surname that comes first is the same customer, and another name there is pointed out', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);

  office.load(caseFile('surname-first.csv'));
  assert.deepEqual(
    allProperties(office.business).map((one) => one.customerName),
    ['Ash', 'Bo Example'],
  );

  const { remarks } = office.plan([{ Customer: 'B. Example', Address: '14 Sample St', day: 90 }]);
  assert.match(remarks[0], /share an address: B. Example \(14 Sample St\) and Bo Example/);

  office.load(
    ['Lot 1-2', 'Lot 2-1', 'Lee Ann', 'Ann Lee'].map((Customer) => ({ Customer, day: 95 })),
  );
  assert.equal(allProperties(office.business).length, 6);
});

test('a download that is sorted, has a row copied and loses a zero loads only the edits', async (t) => {
  const position = { Latitude: 30.123456789012, Longitude: -97.123456789012 };
  const office = await openSchedule(t, [
    gated('Cove', '0417', { Price: 52.5, ...position }),
    yard('Ash'),
    yard('Bay'),
  ]);
  const [cove, ash, bay] = await downloaded(office);
  assert.deepEqual(
    [cove['Access notes'], cove.Price, cove['Route order']],
    ['="0417"', '52.5', '1'],
  );
  const mangled = { ...cove, 'Access notes': '417', Latitude: 30.12345679 };
  const file = saved([{ ...mangled, Date: day(2) }, { ...ash, Services: 'Rake' }, bay, mangled]);

  assert.deepEqual(countsOf(office.load(file)), [1, 1, 0, 0]);
  assert.deepEqual(countsOf(office.load(file)), NOTHING);

  assert.deepEqual(await office.names(), ['Cove', 'Ash', 'Bay']);
  const [copy] = await office.route(2);
  assert.deepEqual(
    [copy.accessNotes, copy.priceCents, copy.lat],
    ['0417', 5250, position.Latitude],
  );
  assert.equal((await office.route())[0].id, cove['Stop ID']);
});

test('each download is compared with what it said when it left', async (t) => {
  const office = await openSchedule(t, [
    gated('Ash', '1111'),
    yard('Bay'),
    yard('Cove'),
    yard('Dell', { day: 3 }),
  ]);
  const [ash, bay, cove, dell] = await downloaded(office);
  await office.put(`stops/${ash['Stop ID']}`, {
    accessNotes: '2222',
    services: ['Rake'],
    laterToo: true,
  });
  await office.put('stops', {
    customerName: 'Elm',
    streetLine: '1 Elm Rd',
    date: day(0),
    crewId: office.oak,
  });
  await downloaded(office);
  const file = saved([{ ...ash, 'Route order': 9 }, { ...bay, Price: '$60' }, cove]);

  assert.deepEqual(
    office.plan(file).questions.map(({ stop }) => stop.customerName),
    ['Dell'],
  );
  const each = { [`leftOut:${dell['Stop ID']}`]: 'cancel' };
  assert.deepEqual(countsOf(office.load(file, { each })), [0, 1, 0, 1]);

  assert.deepEqual(await office.names(), ['Bay', 'Cove', 'Ash', 'Elm']);
  assert.deepEqual(await codesOn(office, 0), ['', '', '2222', '']);

  const later = await downloaded(office);
  office.business.db.run('DELETE FROM downloads');
  assert.deepEqual(kindsOf(office.plan(saved([{ ...later[0], Price: 70 }]))), ['conflict']);
});

test("loading an export does not make the owner's older sheet look edited", async (t) => {
  const rows = [gated('Ash', '1111', { Services: 'Mow' })];
  const office = await openSchedule(t, rows);
  const [{ id }] = await office.route();
  await office.put(`stops/${id}`, { accessNotes: '2222', services: ['Rake'], laterToo: true });
  office.load([gated('Ash', '2222', { Services: 'Rake', 'Stop ID': id })]);

  const again = office.load([...rows, gated('Ash', '1111', { day: 7 })]);

  assert.deepEqual(
    [countsOf(again), await codesOn(office, 0, 7)],
    [
      [1, 0, 0, 0],
      ['2222', '2222'],
    ],
  );
});

test('a new owner on a coming row of the download leaves the past visit as it was', async (t) => {
  const office = await openSchedule(t, [
    yard('Ash', { day: -7 }),
    yard('Ash', { day: 1 }),
    yard('Ash', { day: 8 }),
  ]);
  const [first, second] = await downloaded(office);

  office.load(saved([{ ...first, Customer: 'New Owner' }, second]));

  const names = await Promise.all([-7, 1, 8].map((n) => office.names(n)));
  assert.deepEqual(names.flat(), ['Ash', 'New Owner', 'New Owner']);
});

test("a year's download makes no rows of far visits, and neither does loading it back", async (t) => {
  const office = await openSchedule(t, [gated('Bay', '0417', { Instructions: "''=quoted" })]);
  await weekly(office, 'Ash');
  const before = office.everything();
  const workbook = await office.get('schedule.xlsx');
  const rows = utils.sheet_to_json(read(workbook).Sheets.Schedule);

  const bay = rows.find(({ Customer }) => Customer === 'Bay');
  assert.deepEqual([rows.length, bay['Access notes']], [54, '0417']);
  assert.deepEqual(countsOf(office.load(workbook)), NOTHING);
  assert.deepEqual(office.everything(), before);

  // The plan's visits are gone, and their rows must not bring them back.
  const { planId } = (await office.route()).find((stop) => stop.planId);
  await office.put('plans/end', { planIds: [planId], lastDay: day(0) });
  assert.deepEqual(countsOf(office.load(workbook)), NOTHING);
});

test('by default a download ends before it is too long to load', async (t) => {
  const office = await openSchedule(t, [yard('Bay')]);
  const list = Array.from({ length: 80 }, (_, n) => ({
    ...yard(`Yard ${n}`, { Frequency: 'Weekly on Friday', Crew: 'Oak' }),
    ...{ Instructions: 'Long. '.repeat(300), 'Access notes': 'Long. '.repeat(300) },
  }));
  office.load(saved(list));

  const result = office.plan(await office.get('schedule.csv'));

  assert.ok(result.stops > 80 * 12 && result.stops % 80 === 1, `${result.stops} rows`);
  assert.deepEqual(countsOf(result), NOTHING);
  const { body } = await office.admin.request('GET', `/office/schedule.csv?to=${day(365)}`);
  assert.match(body.error.message, /^To: these days are too many to load back. Choose \w+day, /);
});
