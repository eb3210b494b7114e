import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openBusiness } from '../../server/db/business.js';
import { loadSheet } from '../../server/import/loadSheet.js';
import { recordForOffice } from '../../server/work/operations.js';
import { spellingKey } from '../../server/schedule/spelling.js';
import { ROWS, sheetOf } from '../support/business.js';
import { countsOf, day, idsOf, namesOf, openSchedule, sheetFrom, tap, yard } from './office.js';

const [ALDER, , CEDAR] = ROWS;
const CANCEL = { leftOut: 'cancel' };

test('stops that remain keep their identity, and other days and crews are left alone', async (t) => {
  const office = await openSchedule(t, ROWS);
  const [alder, , cedar] = await office.route();

  const result = office.load(
    [CEDAR, yard('Fir'), { ...ALDER, Crew: 'OAK', Customer: 'ALDER COURT', Services: 'Hedges' }],
    CANCEL,
  );

  assert.deepEqual([result.stops, result.routes, result.newCrews], [3, 1, []]);
  assert.deepEqual(countsOf(result), [1, 1, 0, 1]);
  assert.deepEqual(result.days[0].changed[0].changes, [
    { field: 'Customer', from: 'Alder Court', to: 'ALDER COURT' },
    { field: 'Services', from: 'Mow; Edge', to: 'Hedges' },
  ]);
  const [first, , third] = await office.route();
  assert.deepEqual([first.id, third.id, third.services], [cedar.id, alder.id, ['Hedges']]);
  assert.deepEqual(await office.names(1), ['Dogwood School']);
  assert.deepEqual(await office.names(0, 'Elm'), ['Elm Crew Yard']);
});

test('a sheet never removes recorded work', async (t) => {
  const office = await openSchedule(t, ROWS);
  const [, birch, cedar] = await office.route();
  await tap(office.lead, 'complete', birch)();
  await tap(office.lead, 'note', cedar, { text: 'Hedge needs a ladder' })();

  office.load([yard('Fir')], CANCEL);

  const [{ stops, removedStops }] = await office.crewsOn(0);
  assert.deepEqual(namesOf(stops), ['Birch Library', 'Fir']);
  assert.deepEqual(namesOf(removedStops), ['Alder Court', 'Cedar Dental']);
  assert.deepEqual(countsOf(office.load([CEDAR], CANCEL)), [1, 0, 0, 1]);
  assert.equal((await office.route())[1].notes[0].text, 'Hedge needs a ladder');
});

test('of two visits to one place, each keeps its own work', async (t) => {
  const visits = ['07:00', '15:00'].map((time) => yard('Twice', { 'Window start': time }));
  const office = await openSchedule(t, visits);
  await tap(office.lead, 'complete', (await office.route())[0])();

  office.load(visits.reverse());

  assert.deepEqual(
    (await office.route()).map(({ windowStart, status }) => `${windowStart} ${status}`),
    ['15:00 scheduled', '07:00 completed'],
  );
});

test('loading any sheet twice changes nothing and asks nothing, and so does its download', async (t) => {
  const office = await openSchedule(t, ROWS);
  await tap(office.lead, 'complete', (await office.route())[1])();
  await tap(office.lead, 'skip', (await office.route())[2])();
  const row = fc
    .record({
      day: fc.integer({ min: -1, max: 2 }),
      Crew: fc.constantFrom('Oak', 'Elm'),
      Customer: fc.constantFrom('Birch Library', 'birch library', 'Birch Libary', 'Cedar Dental'),
      Address: fc.constantFrom('34 Example Ave', '34 Example Avenue', '56 Demo Ln'),
      City: fc.constantFrom('Anytown', 'Anytown, TX', 'Otherville'),
      Latitude: fc.constantFrom('', 30.1, 30.2),
      Phone: fc.constantFrom('', '555-0100', '555-0101'),
      'Window start': fc.constantFrom('', '08:00', '15:00'),
      Services: fc.constantFrom('Mow', 'Trim'),
      Price: fc.constantFrom('', '40'),
    })
    .map((cells) => ({ ...cells, Longitude: cells.Latitude && -cells.Latitude }));
  const answers = fc.record({
    leftOut: fc.constantFrom('keep', 'cancel', 'cancel'),
    similar: fc.constantFrom('same', 'new'),
    conflict: fc.constantFrom('office', 'sheet'),
  });

  const property = fc.asyncProperty(
    fc.array(row, { minLength: 1 }),
    answers,
    async (rows, given) => {
      office.load(rows, given);
      const before = office.everything();
      for (const sheet of [rows, await office.get(`schedule.csv?from=${day(-1)}`)]) {
        const again = office.load(sheet);
        assert.deepEqual([again.loaded, again.days, again.corrected], [true, [], []]);
        assert.deepEqual(office.everything(), before);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});

test('questions can be answered one by one, and one open question holds back the rest', async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay'), yard('Cove'), yard('Dell')]);
  const sheet = [yard('Ash', { day: 1 }), yard('Bay', { day: 1 }), yard('Cove')];
  const [ash, bay, dell] = office.plan(sheet).questions;
  const each = { [ash.id]: 'same', [bay.id]: 'new', [dell.id]: 'cancel' };

  const { loaded, questions } = office.load(sheet, { each });
  const open = questions.filter(({ answer }) => !answer);
  assert.deepEqual([loaded, open.length, open[0].kind], [false, 1, 'leftOut']);
  office.load(sheet, { each, leftOut: 'keep' });

  assert.deepEqual(await office.names(0), ['Bay', 'Cove']);
  assert.deepEqual(await office.names(1), ['Ash', 'Bay']);
});

test('a row that is not one stop is then compared with the next', async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Ash', { day: 3 })]);
  const sheet = [yard('Ash', { day: 1 })];
  const [nearest] = office.plan(sheet).questions;

  const { questions } = office.plan(sheet, { each: { [nearest.id]: 'new' } });

  assert.deepEqual(
    questions.map(({ stop, answer }) => [stop.date, answer]),
    [
      [day(0), 'new'],
      [day(3), null],
    ],
  );
});

test("next week's visit, and one after an earlier day's finished visit, raise no question", async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay', { day: -2 })]);
  await office.put(`stops/${(await office.route(-2))[0].id}/complete`);

  const result = office.load([yard('Ash', { day: 4 }), yard('Bay', { day: 1 })]);

  assert.deepEqual([result.loaded, result.added], [true, 2]);
});

test('an old sheet doubles no stop that the office has since moved, however far', async (t) => {
  const rows = [yard('Ash', { day: -1 }), yard('Bay')];
  const office = await openSchedule(t, rows);
  const stopIds = idsOf([...(await office.route(-1)), ...(await office.route(0))]);
  await office.put('move', { stopIds, date: day(10) });

  const { questions, days } = office.plan(rows);

  assert.deepEqual([questions, days], [[], []]);
});

test('a row that would move a stop to a past day is left out', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);

  const { leftOutRows } = office.load([yard('Ash', { day: -1 })], { similar: 'same' });

  assert.match(leftOutRows[0].reason, /has passed, so Ash stays with Oak on Tuesday, Jan 5/);
  assert.deepEqual([await office.names(-1), await office.names()], [[], ['Ash']]);
});

test('a row for the day that a late completion took its stop from is asked about', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  const [ash] = await office.route();
  const late = tap(office.lead, 'complete', ash);
  await office.put('move', { stopIds: [ash.id], date: day(5) });
  await late();

  const sheet = [yard('Ash', { day: 5 })];

  assert.equal(office.plan(sheet).openQuestions, 1);
  assert.equal(office.load(sheet, { conflict: 'office' }).added, 0);
  assert.equal(office.plan(sheet).openQuestions, 0);
});

test("a plan made before someone else's change is made again, not applied", async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay')]);
  const sheet = [yard('Ash')];
  const { id } = office.plan(sheet, CANCEL);
  const place = { customerName: 'Cove', streetLine: '1 Cove Rd' };
  await office.put('stops', { ...place, date: day(0), crewId: office.oak });

  const again = office.load(sheet, CANCEL, id);
  assert.deepEqual([again.loaded, again.stale, again.removed], [false, true, 2]);
  assert.deepEqual(await office.names(), ['Ash', 'Bay', 'Cove']);

  // Work on a stop that the plan leaves alone does not make it stale.
  await tap(office.lead, 'complete', (await office.route())[0])();
  assert.equal(office.load(sheet, CANCEL, again.id).loaded, true);
});

test('the merge is made again if someone gets in between it and the lock', async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay')]);
  const [ash, bay] = await office.route();
  const importer = openBusiness(office.business.dir, office.business.clock);
  t.after(() => importer.db.close());
  const { reading } = importer.db;

  for (const [row, getIn] of [
    [
      yard('Ash', { Services: 'Hedges' }),
      () =>
        recordForOffice(office.business, office.admin.user, { type: 'complete', stopId: ash.id }),
    ],
    [
      yard('Bay', { Services: 'Hedges' }),
      () => office.load([yard('Ash'), yard('Bay', { Services: 'Rake' })]),
    ],
  ]) {
    let before;
    importer.db.reading = (work) => {
      const draft = reading(work);
      if (!before) getIn();
      before ??= office.everything();
      return draft;
    };
    const result = loadSheet(importer, sheetFrom([row]), { answers: { leftOut: 'keep' } });
    if (row.Customer === 'Ash')
      assert.deepEqual([result.loaded, office.everything()], [false, before]);
    else
      assert.deepEqual(
        [result.days[0].changed[0].id, result.days[0].changed[0].changes[0].from],
        [bay.id, 'Rake'],
      );
  }
});

test('the same sheet gives the same ids in another folder, and another visit other ids', async (t) => {
  const rows = [...ROWS, ROWS[0]];
  const [one, other, third] = await Promise.all(
    [rows, rows, [{ ...ROWS[0], Services: 'Water' }]].map((sheet) => openSchedule(t, sheet)),
  );

  assert.deepEqual(await one.crewsOn(0), await other.crewsOn(0));
  const ids = idsOf(await one.route());
  assert.equal(new Set([...ids, ...idsOf(await third.route())]).size, 5);
});

test('a Stop ID settles identity, and one that the folder lacks is kept', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  const [ash] = await office.route();
  const row = { ...yard('Ash'), Customer: 'Ash Co', 'Stop ID': ash.id, day: 20, Crew: 'Elm' };

  const result = office.load([row, yard('Bay', { 'Stop ID': 'from-a-lost-day' })]);

  assert.deepEqual([result.loaded, ...countsOf(result)], [true, 1, 0, 1, 0]);
  assert.deepEqual(idsOf(await office.route(20, 'Elm')), [ash.id]);
  assert.deepEqual(idsOf(await office.route()), ['from-a-lost-day']);
});

test('a Stop ID neither moves finished work nor lends it to another customer', async (t) => {
  const office = await openSchedule(t, [yard('Ash')]);
  const [ash] = await office.route();
  await tap(office.lead, 'complete', ash)();
  const before = office.everything();

  const { questions } = office.load([yard('Ash', { day: 1, 'Stop ID': ash.id })]);
  assert.match(questions[0].text, /is completed by Oak/);
  assert.deepEqual(office.everything(), before);

  office.load([yard('Bay', { 'Stop ID': ash.id })]);
  assert.deepEqual(
    (await office.route()).map(({ customerName, status }) => `${customerName} ${status}`),
    ['Ash completed', 'Bay scheduled'],
  );
});

test('a row that an export marks as cancelled asks about its stop, and no other', async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay')]);
  const sheet = [
    yard('Ash', { Status: 'Canceled' }),
    yard('Cove', { day: 1, Status: 'Scheduled' }),
  ];

  const { questions, leftOutRows } = office.plan(sheet);
  assert.deepEqual(namesOf(questions.map(({ stop }) => stop)), ['Ash']);
  assert.deepEqual(leftOutRows, [{ row: 2, reason: 'Status is "Canceled"' }]);

  office.load(sheet, CANCEL);
  assert.deepEqual(await office.names(), ['Bay']);
});

test('a sheet says nothing about the columns that it lacks', async (t) => {
  const office = await openSchedule(t, [{ ...ALDER, Phone: '555-0100', Price: '40' }]);
  const before = office.everything();

  office.load([{ Customer: ALDER.Customer, Address: ALDER.Address }]);

  assert.deepEqual(office.everything(), before);
});

test('a corrected address drops its position, and one street in two towns stays two addresses', async (t) => {
  const office = await openSchedule(t, [ALDER]);
  const moved = { Customer: ALDER.Customer, Address: '21 Sample St', City: 'Anytown' };

  office.load([moved], { similar: 'same' });
  office.load([{ ...moved, day: 7, City: 'Otherville', Latitude: 31, Longitude: -97 }]);

  const placeOn = async (n) => (await office.route(n)).map((one) => [one.addressLine, one.lat]);
  assert.deepEqual(await placeOn(0), [['21 Sample St, Anytown', null]]);
  assert.deepEqual(await placeOn(7), [['21 Sample St, Otherville', 31]]);
});

test('only spelling is ignored in telling properties apart', () => {
  const keyOf = (text) => {
    const [customerName, streetLine] = text.split('/');
    return spellingKey({ customerName, streetLine });
  };
  for (const [one, other] of [
    ['José & Ana/12 N.W. Oak Ave., Apt. 4', 'JOSE AND ANA/12 Northwest Oak Avenue #4'],
    ['Mc Coy/5 Saint Marys Ct', "McCoy/5 St. Mary's Court"],
  ]) {
    assert.equal(keyOf(one), keyOf(other));
  }
  for (const [one, other] of [
    ['Lee/1 23rd St', 'Lee/123rd St'],
    ['Lee/12 Oak St #4', 'Lee/12 Oak St #5'],
    ['Lee/12 Oak St', 'Lee/12 Oak Ct'],
    ['王/12 Oak St', '李/12 Oak St'],
  ]) {
    assert.notEqual(keyOf(one), keyOf(other));
  }
});

test('a bad or oversized sheet names its fault and changes nothing', async (t) => {
  const office = await openSchedule(t, ROWS);
  const headers = { 'content-type': 'text/csv' };
  const upload = async (text) =>
    (await office.admin.request('PUT', '/office/sheet', text, headers)).body.error.message;
  const before = office.everything();

  assert.match(
    await upload(sheetOf([{ Customer: 'Fine' }, { Customer: 'Bad', Minutes: 'soon' }])),
    /Row 3.*Minutes/,
  );
  assert.equal(await upload('x'.repeat(10 * 1024 * 1024 + 1)), 'This is over the limit of 10 MB.');
  const full = Array.from({ length: 500 }, (_, n) => yard(`Yard ${n}`));
  assert.throws(() => office.load(full, { leftOut: 'keep' }), /Oak would have more than 500 stops/);
  assert.deepEqual(office.everything(), before);
});
