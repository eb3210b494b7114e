/** A customer list makes plans, by the same merge as a route sheet. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { loadSheet } from '../../server/import/loadSheet.js';
import { allPlans } from '../../server/schedule/plans.js';
import { allProperties } from '../../server/schedule/properties.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { countsOf, day, openSchedule, sheetFrom, tap, yard } from './office.js';

const caseFile = (name) => readFileSync(new URL(`../sheet/cases/${name}`, import.meta.url));

async function openOffice(t, rows = [yard('Old', { day: -7 })]) {
  const office = await openSchedule(t, rows);
  const fileOf = (list) => {
    const full = list.map((row) => ({
      Frequency: 'Weekly',
      Weekday: 'Tue',
      Crew: 'Oak',
      Services: 'Mow',
      ...row,
    }));
    return Buffer.from(
      stringify(full, { header: true, columns: [...new Set(full.flatMap(Object.keys))] }),
    );
  };
  const visits = (name, from = day(0), to = day(27)) =>
    stopsOnRoutes(office.business, { from, to }).filter((stop) =>
      stop.customerName.startsWith(name),
    );
  return {
    ...office,
    list: (list, options) =>
      loadSheet(office.business, sheetFrom(Buffer.isBuffer(list) ? list : fileOf(list)), options),
    visits,
    dates: (...range) => visits(...range).map(({ date }) => date),
  };
}

test('a plain list gives five plans and a customer with none, with its fortnights levelled', async (t) => {
  const office = await openOffice(t);

  const { added, plans, remarks } = office.list(caseFile('list-plain.csv'));

  assert.deepEqual([added, allProperties(office.business).length], [5, 7]);
  assert.deepEqual(
    ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'].map((name) => office.dates(name)),
    [[0, 7, 14, 21], [2, 16], [9, 23], [4], [1, 15], []].map((days) => days.map(day)),
  );
  assert.deepEqual(
    plans.find((plan) => plan.customerName === 'Cy Example').dates,
    [9, 23, 37].map(day),
  );
  assert.match(remarks.join(' '), /every 4 weeks.*in which weeks 4 plans should fall/);
  assert.deepEqual(office.visits('Bo').map((stop) => [stop.priceCents, stop.phone])[0], [
    5250,
    '614-555-0102',
  ]);
  assert.equal(office.list(caseFile('list-plain.csv'), { start: day(7) }).undo, null);
});

test('a list whose rule is one phrase keeps its first and last days', async (t) => {
  const office = await openOffice(t);

  office.list(caseFile('list-recurring-jobs.csv'));

  const [ada, bo, cy] = ['Ada', 'Bo', 'Cy'].map((name) => office.dates(name, day(0), day(360)));
  assert.deepEqual([ada[0], ada.at(-1), ada.length], ['2027-04-06', '2027-10-26', 30]);
  assert.deepEqual(bo.slice(0, 2), ['2027-04-16', '2027-04-30']);
  assert.deepEqual(
    cy,
    [4, 5, 6, 7, 8, 9].map((month) => `2027-0${month}-10`),
  );
});

test('an edited list changes plans from its start, and leaves what the office did', async (t) => {
  const office = await openOffice(t);
  const list = [yard('Ash', { Price: 40 }), yard('Bay', { Price: 40 })];
  office.list(list);
  await tap(office.lead, 'complete', (await office.route())[0])();
  await office.put('cancel', { stopIds: [office.visits('Ash')[3].id] });
  await office.put('plans/change', { planIds: [office.visits('Bay')[0].planId], priceCents: 5000 });
  const edited = list.with(0, yard('Ash', { Price: 45, Weekday: 'Fri' }));

  assert.deepEqual(countsOf(office.list(edited, { start: day(13) })), [0, 1, 0, 0]);

  assert.deepEqual(
    office.visits('Ash').map(({ date, priceCents }) => [date, priceCents]),
    [
      [day(0), 4000],
      [day(7), 4000],
      [day(17), 4500],
    ],
  );
  assert.deepEqual(
    office.visits('Bay').map(({ priceCents }) => priceCents),
    Array(4).fill(5000),
  );
  assert.equal(office.list(edited).undo, null);
  assert.equal(
    office.list(edited.with(1, yard('Bay', { Price: 45 }))).questions[0].kind,
    'conflict',
  );
});

test('a row that is gone, inactive or without its rhythm is a question, and can come back', async (t) => {
  const office = await openOffice(t);
  const list = ['Ash', 'Bay', 'Cove', 'Dell'].map((name) => yard(name));
  office.list(list);
  const edited = [
    list[0],
    yard('Bay', { Status: 'Inactive' }),
    yard('Cove', { Frequency: 'On call' }),
  ];

  assert.deepEqual(
    office.list(edited).questions.map(({ kind }) => kind),
    Array(3).fill('leftOut'),
  );
  assert.equal(office.list(edited, { start: day(7), answers: { leftOut: 'cancel' } }).removed, 3);
  assert.deepEqual(
    [await office.names(0), await office.names(7)],
    [['Ash', 'Bay', 'Cove', 'Dell'], ['Ash']],
  );
  assert.equal(office.list(edited).undo, null);

  office.list(list, { start: day(14) });
  assert.deepEqual(
    [office.dates('Dell'), allPlans(office.business).length],
    [[0, 14, 21].map(day), 4],
  );
});

test('a mended name or other services are asked about, and a second row is a second plan', async (t) => {
  const office = await openOffice(t);
  office.list([yard('Ahs', { Address: '1 Ash Rd' }), yard('Bay')]);
  const edited = [yard('Ash'), yard('Bay', { Services: 'Mowing' })];

  assert.equal(office.list(edited).openQuestions, 2);
  office.list(edited, { answers: { similar: 'same' } });
  assert.equal(
    office.list([yard('Ash', { Services: 'Beds', Weekday: 'Fri' }), ...edited]).added,
    1,
  );

  assert.deepEqual(
    (await office.route()).map((stop) => `${stop.customerName} ${stop.services}`),
    ['Ash Mow', 'Bay Mowing'],
  );
  assert.deepEqual(await office.names(3), ['Ash']);
});

test('an unknown word is one question for all of its rows, and its answer is remembered', async (t) => {
  const office = await openOffice(t);
  const list = ['Ash', 'Bay'].map((name) => yard(name, { Frequency: 'Regular' }));

  const { loaded, questions } = office.list(list, {
    answers: { leftOut: 'cancel', similar: 'new' },
  });
  assert.deepEqual([loaded, questions.length], [false, 1]);
  assert.match(questions[0].text, /^Row 2 and 1 more: "Regular, Tue" is not a known rhythm/);
  office.list(list, { answers: { each: { [questions[0].id]: 'every 2 weeks on Tuesday' } } });

  assert.deepEqual(
    [office.dates('Ash'), office.dates('Bay')],
    [
      [day(0), day(14)],
      [day(7), day(21)],
    ],
  );
  const again = office.list(list);
  assert.deepEqual([again.loaded, again.undo], [true, null]);
});

test("a list takes over the stops that a route sheet made, and next season's starts its plans again", async (t) => {
  const office = await openOffice(t, [
    yard('Ash', { Services: 'Mow' }),
    yard('Bay', { Services: 'Mow', day: 7 }),
  ]);
  const season = (from, to) =>
    [yard('Ash'), yard('Bay', { Frequency: 'Biweekly' })].map((row) => ({
      ...row,
      'First day': from,
      'Last day': to,
    }));

  office.list(season('', day(14)));
  assert.deepEqual([office.dates('Ash'), office.dates('Bay')], [[0, 7, 14].map(day), [day(7)]]);
  office.list(season(day(70), day(84)));

  assert.deepEqual(office.dates('Ash', day(0), day(200)), [0, 7, 14, 70, 77, 84].map(day));
  assert.deepEqual(office.dates('Bay', day(0), day(200)), [7, 70, 84].map(day));
});

test('rows without a crew need one, a start may not have passed, and a list can be undone', async (t) => {
  const office = await openOffice(t);
  const list = [yard('Ash', { Crew: '' })];

  assert.throws(
    () => office.list(list),
    /Choose a crew for the rows that name none, such as row 2/,
  );
  assert.throws(() => office.list(list, { crew: 'Pine', start: day(-1) }), /has passed/);
  const { newCrews, undo } = office.list(list, { crew: 'Pine' });
  assert.deepEqual([newCrews, await office.names(0, 'Pine')], [['Pine'], ['Ash']]);

  await office.put('undo', undo);
  assert.deepEqual(office.dates('Ash'), []);
  assert.equal(office.list(list, { crew: 'Pine' }).added, 1);
  assert.equal(office.dates('Ash').length, 4);
});

test('a new plan keeps the weeks of the single visits that its customer has had or has coming', async (t) => {
  const mown = (name, days) => days.map((n) => yard(name, { Services: 'Mow', day: n }));
  const office = await openOffice(t, [...mown('Ash', [7, 21]), ...mown('Bay', [-21, -7])]);

  office.list(['Ash', 'Bay'].map((name) => yard(name, { Frequency: 'Biweekly' })));

  assert.deepEqual([office.dates('Ash'), office.dates('Bay')], Array(2).fill([7, 21].map(day)));
});

test('single visits that a new plan would double are asked about, and other work stays', async (t) => {
  const office = await openOffice(t, [
    ...[1, 8].map((n) => yard('Ash', { Services: 'Mow', day: n })),
    yard('Ash', { Services: 'Mulch', day: 3 }),
    yard('Bay', { Services: 'Mowing', day: 7 }),
  ]);
  const list = [yard('Ash'), yard('Bay')];

  const { questions } = office.list(list);
  assert.deepEqual(
    questions.map(({ stop }) => stop.date),
    [1, 8, 7].map(day),
  );
  const each = Object.fromEntries(questions.map(({ id }) => [id, 'cancel']));
  const { undo } = office.list(list, { answers: { each } });

  assert.deepEqual(
    [office.dates('Ash'), office.dates('Bay')],
    [[0, 3, 7, 14, 21].map(day), [0, 7, 14, 21].map(day)],
  );
  await office.put('undo', undo);
  assert.deepEqual(office.dates('Ash'), [1, 3, 8].map(day));
});

test("next year's list asks before it starts a plan that has ended, and names one that stays ended", async (t) => {
  const office = await openOffice(t);
  office.list([yard('Ash', { Price: 40 }), yard('Bay', { Price: 40 })]);
  const planIds = (await office.route()).map(({ planId }) => planId);
  await office.put('plans/end', { planIds, lastDay: day(7) });
  const next = [yard('Ash', { Price: 45 }), yard('Bay', { Price: 40 })];
  const load = (answers) => office.list(next, { start: day(70), answers });

  assert.match(load().questions[0].text, /^Row 2, Ash .* its plan ended on /);
  assert.equal(load({ leftOut: 'keep', similar: 'new' }).held, 1);
  const { changed, leftOutRows } = load({ conflict: 'sheet' });

  assert.deepEqual([changed, leftOutRows.map(({ row }) => row)], [1, [3]]);
  assert.deepEqual(
    office.visits('Ash', day(0), day(77)).map(({ date, priceCents }) => [date, priceCents]),
    [0, 7, 70, 77].map((n) => [day(n), n < 70 ? 4000 : 4500]),
  );
  assert.deepEqual([load().undo, office.dates('Bay', day(8), day(99))], [null, []]);
});

test('a later first day for a plan that is running says that its visits stop until then', async (t) => {
  const office = await openOffice(t);
  office.list([yard('Ash')]);

  const { plans } = office.list([yard('Ash', { 'First day': day(21) })]);

  assert.equal(plans[0].changes.at(-1).field, 'No visits before');
  assert.deepEqual(office.dates('Ash'), [day(21)]);
});
