/** The office changes the day without a spreadsheet. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { ROWS } from '../support/business.js';
import { day, idsOf, namesOf, openSchedule, tap, yard } from './office.js';

const THREE = [yard('Ash'), yard('Bay'), yard('Cove')];

test('every action can say what it will do, and changes nothing until it is asked to', async (t) => {
  const office = await openSchedule(t, [...THREE, yard('Dell')]);
  const [ash, bay, cove, dell] = idsOf(await office.route());
  const route = { crewId: office.oak, date: day(0) };
  const today = 'Oak on Tuesday, Jan 5, 2027';

  for (const [path, body, will] of [
    ['order', { ...route, stopIds: [dell, ash, bay, cove] }, `reorder the route of ${today}`],
    ['move', { stopIds: [ash], date: day(1) }, 'move Ash to Wednesday, Jan 6, 2027'],
    ['cancel', { stopIds: [ash, bay] }, 'cancel 2 stops'],
    [
      `stops/${cove}`,
      { services: 'Mow; Edge' },
      `change the services of Cove's visit on Tuesday, Jan 5, 2027`,
    ],
    [`stops/${cove}/complete`, undefined, `mark Cove complete for ${today}`],
    [`stops/${cove}/reopen`, undefined, `reopen Cove for ${today}`],
    ['stops', { ...route, customerName: 'Fir', streetLine: '1 Fir Rd' }, `add Fir for ${today}`],
    [
      'repeat',
      { stopIds: [cove], everyWeeks: 1, until: day(14) },
      'repeat Cove every week until Tuesday, Jan 19, 2027',
    ],
    [`crews/${office.elm}`, { name: 'Pine' }, 'rename Elm to Pine'],
    ['crews', { name: 'Yew' }, 'add the crew Yew'],
  ]) {
    const before = office.everything();
    const preview = await office.put(`${path}?preview=true`, body);
    assert.deepEqual([preview.summary, preview.undo], [`This will ${will}.`, null]);
    assert.deepEqual(office.everything(), before);
    assert.deepEqual((await office.put(path, body)).stops, preview.stops);
    assert.notDeepEqual(office.everything(), before);
  }
});

test('a move keeps ids, notes and order, leaves completed stops, and can be undone', async (t) => {
  const office = await openSchedule(t, [...THREE, yard('Bay', { day: 1, Crew: 'Elm' })]);
  const [ash, bay, cove] = await office.route();
  await tap(office.lead, 'skip', ash)();
  await tap(office.lead, 'note', bay, { text: 'Dog out back' })();
  await tap(office.lead, 'complete', cove)();
  const before = [await office.crewsOn(0), await office.crewsOn(1)];

  const { unchanged, warnings, undo } = await office.put('move', {
    stopIds: [cove.id, bay.id, ash.id],
    date: day(1),
    crewId: office.elm,
  });

  assert.deepEqual(namesOf(unchanged), ['Cove']);
  assert.deepEqual(warnings, ['Bay has more than one visit on Wednesday, Jan 6, 2027.']);
  assert.deepEqual(
    (await office.route(1, 'Elm')).slice(1).map((one) => [one.id, one.status, one.notes.length]),
    [
      [ash.id, 'scheduled', 0],
      [bay.id, 'scheduled', 1],
    ],
  );
  await office.put('undo', undo);
  assert.deepEqual([await office.crewsOn(0), await office.crewsOn(1)], before);
});

test('an undo leaves and names the stops completed since, and keeps a later cancellation', async (t) => {
  const office = await openSchedule(t, THREE);
  const stopIds = idsOf(await office.route());
  const { undo } = await office.put('move', { stopIds, crewId: office.elm });
  await tap(office.other, 'complete', (await office.route(0, 'Elm'))[0])();
  const cancelled = await office.put('cancel', { stopIds: [stopIds[1]] });

  assert.deepEqual(namesOf((await office.put('undo', undo)).unchanged), ['Ash']);
  assert.deepEqual(await office.names(), ['Cove']);
  await office.put('undo', cancelled.undo);

  assert.deepEqual(
    [await office.names(), await office.names(0, 'Elm')],
    [['Bay', 'Cove'], ['Ash']],
  );
  assert.equal((await office.put('undo', cancelled.undo)).summary, 'Nothing was changed.');
});

test('bad requests are refused in plain words, and change nothing', async (t) => {
  const full = Array.from({ length: 500 }, (_, n) => yard(`Yard ${n}`, { day: 2 }));
  const office = await openSchedule(t, [yard('Ash'), yard('Bay', { day: -1 }), ...full]);
  const [[ash], [bay], later] = (await Promise.all([0, -1, 2].map((n) => office.route(n)))).map(
    idsOf,
  );
  const stopIds = [ash];
  const route = { crewId: office.oak, date: day(0) };

  for (const refusal of [
    ['move', { stopIds, date: day(-1) }, 422, /Monday, Jan 4, 2027 has passed/],
    ['move', { stopIds: [ash, bay], crewId: office.elm }, 422, /has passed/],
    ['move', { stopIds, date: '2027-02-30' }, 422, /Choose a day/],
    ['move', { stopIds }, 422, /Choose a day or a crew/],
    ['move', { stopIds, crewId: 'none' }, 404, /crew/],
    ['move', { stopIds, date: day(2) }, 422, /more than 500 stops/],
    [`move?today=${day(-5)}`, { stopIds, date: day(-1) }, 422, /Correct the clock/],
    ['cancel', { stopIds: [ash, 'none'] }, 404, /stop/],
    ['repeat', { stopIds, everyWeeks: 1, until: day(366) }, 422, /at most a year/],
    ['repeat', { stopIds, everyWeeks: 0, until: day(7) }, 422, /^How often: Enter whole weeks/],
    ['push-week', { from: day(-1) }, 422, /has passed/],
    ['push-week', { from: day(0), lastDayTo: day(2) }, 422, /Choose a day after Thursday/],
    ['stops', { ...route, customerName: ' ', streetLine: '1 Rd' }, 422, /customer's name/],
    ['stops', { ...route, propertyId: 'none' }, 404, /customer/],
    [`stops/${ash}`, { windowStart: '15:00', windowEnd: '08:00' }, 422, /ends before it starts/],
    [`stops/${ash}`, { estMinutes: 'soon' }, 422, /whole minutes/],
    [`stops/${later[0]}/complete`, undefined, 422, /later day/],
    [`crews/${office.elm}`, { name: 'OAK' }, 409, /already a crew named Oak/],
  ]) {
    await office.refuses(...refusal);
  }
});

test("today is the office's date, which may be a day behind the server's", async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay', { day: -1 })]);
  const utcDate = new Date(office.business.now()).toISOString().slice(0, 10);
  const [behind] = [day(-2), day(-1)].filter((date) => date < utcDate).slice(-1);
  const stopIds = idsOf(await office.route());

  const { stops } = await office.put(`move?today=${behind}`, { stopIds, date: behind });

  assert.equal(stops[0].to.date, behind);
  assert.equal((await office.get(`not-done?today=${behind}`)).total, 0);
});

test('a reorder made from an outdated list or order is refused', async (t) => {
  const office = await openSchedule(t, [...THREE, yard('Dell', { Crew: 'Elm' })]);
  const basedOn = idsOf(await office.route());
  const [a, b, c] = basedOn;
  const route = { crewId: office.oak, date: day(0) };
  const first = { ...route, stopIds: [b, a, c], basedOn };
  await office.put('order', first);
  await office.put('order', first);

  for (const order of [
    { stopIds: [b, a] },
    { stopIds: [b, a, a] },
    { stopIds: [b, a, (await office.route(0, 'Elm'))[0].id] },
    { stopIds: [a, c, b], basedOn },
  ]) {
    await office.refuses('order', { ...route, ...order }, 409, /route has changed/);
  }
  await office.put('order', { ...route, stopIds: [c, b, a] });
  assert.deepEqual(await office.names(), ['Cove', 'Bay', 'Ash']);
});

const onDays = (...days) => days.map((n) => yard(day(n), { day: n }));

for (const [what, days, form, moves, workingDays] of [
  ['over a weekend that nobody works', [-1, 0, 1, 2, 3], {}, { 0: 1, 1: 2, 2: 3, 3: 6 }],
  ['on to Saturday, where that is worked', [-3, 2, 3], {}, { 2: 3, 3: 4 }, [1, 2, 3, 4, 5, 6]],
  ['past one odd job on a Sunday', [2, 3, 5], {}, { 2: 3, 3: 6 }],
  ['on to Saturday, when asked', [2, 3], { lastDayTo: day(4) }, { 2: 3, 3: 4 }],
  ['over a day off, and a Friday never worked', [-8, -5, 0, 2, 6], {}, { 0: 2, 2: 6 }, [1, 2, 4]],
  ['from a later day', [0, 1, 2], { from: day(2) }, { 2: 3 }],
]) {
  test(`the rest of the week is pushed back ${what}`, async (t) => {
    const office = await openSchedule(t, onDays(...days));
    await office.put('settings', { workingDays });
    const week = () => Promise.all([0, 1, 2, 3, 4, 5, 6].map(office.crewsOn));
    const before = await week();

    const { stops, undo } = await office.put('push-week', { from: day(0), ...form });

    assert.deepEqual(
      stops.map(({ date, to }) => [date, to.date]),
      Object.entries(moves).map((pair) => pair.map((n) => day(Number(n)))),
    );
    for (const [from, to] of Object.entries(moves)) {
      assert.equal((await office.names(to)).at(-1), day(Number(from)));
    }
    await office.put('undo', undo);
    assert.deepEqual(await week(), before);
  });
}

test("one crew's week can be pushed, with its skipped stops and without its completed ones", async (t) => {
  const office = await openSchedule(t, [...THREE, yard('Dell', { Crew: 'Elm' })]);
  const [ash, bay] = await office.route();
  await tap(office.lead, 'complete', ash)();
  await tap(office.lead, 'skip', bay)();

  await office.put('push-week', { from: day(0), crewId: office.oak });

  assert.deepEqual([await office.names(0), await office.names(1)], [['Ash'], ['Bay', 'Cove']]);
  assert.deepEqual(await office.names(0, 'Elm'), ['Dell']);
});

test('a repeat makes visits from today on, and never the same visit twice', async (t) => {
  const office = await openSchedule(t, [{ ...ROWS[0], day: -21 }]);
  const [first] = await office.route(-21);
  await office.put(`stops/${first.id}/complete`);
  const repeat = (everyWeeks) =>
    office.put('repeat', { stopIds: [first.id], everyWeeks, until: day(21) });
  const counts = () =>
    Promise.all([-7, 0, 7, 14, 21].map(async (n) => (await office.route(n)).length));

  await repeat(2);
  assert.deepEqual(await counts(), [0, 0, 1, 0, 1]);
  await repeat(1);
  assert.deepEqual(await counts(), [0, 1, 1, 1, 1]);
  assert.match((await repeat(1)).unchanged[0].reason, /already on the schedule/);

  const [copy] = await office.route(7);
  assert.deepEqual(
    [copy.status, copy.propertyId, copy.accessNotes],
    ['scheduled', first.propertyId, 'Gate code 2468'],
  );
});

test('a stop is added for a known customer, picked or typed, with their gate notes', async (t) => {
  const office = await openSchedule(t, [ROWS[0]]);
  const [{ propertyId }] = await office.route();
  const route = { crewId: office.oak, date: day(1) };

  await office.put('stops', { ...route, propertyId, estMinutes: '45', windowStart: '' });
  const typed = { customerName: 'alder court', streetLine: '12 Sample Street', services: 'Water' };
  const { warnings } = await office.put('stops', { ...route, ...typed });

  assert.match(warnings[0], /Alder Court has more than one visit/);
  assert.deepEqual(
    (await office.route(1)).map((one) => [
      one.propertyId,
      one.accessNotes,
      one.estMinutes,
      one.lat,
    ]),
    [
      [propertyId, 'Gate code 2468', 45, 30.25],
      [propertyId, 'Gate code 2468', null, 30.25],
    ],
  );
});

test('an edit is for one visit, or for the later ones too', async (t) => {
  const mow = (n) => yard('Ash', { day: n, Services: 'Mow', Minutes: 30 });
  const office = await openSchedule(t, [
    mow(-7),
    mow(0),
    mow(7),
    { ...mow(14), Services: 'Water' },
  ]);
  const [{ id }] = await office.route();
  const visits = () =>
    Promise.all(
      [-7, 0, 7, 14].map(async (n) => {
        const [{ estMinutes, accessNotes, instructions }] = await office.route(n);
        return [estMinutes, accessNotes, instructions].join('/');
      }),
    );

  await office.put(`stops/${id}`, { instructions: 'Party today' });
  const form = { instructions: 'Party today', estMinutes: 40, accessNotes: '1234', laterToo: true };
  await office.put(`stops/${id}`, form);
  assert.deepEqual(await visits(), ['30/1234/', '40/1234/Party today', '40/1234/', '30/1234/']);

  await office.put(`stops/${id}/complete`);
  await office.refuses(`stops/${id}`, { services: 'Hedges' }, 409, /It is completed/);
  const { unchanged } = await office.put(`stops/${id}`, {
    accessNotes: '9',
    estMinutes: 50,
    laterToo: true,
  });
  assert.equal(unchanged[0].id, id);
  assert.deepEqual(await visits(), ['30/9/', '40/9/Party today', '50/9/', '30/9/']);
});

test('a correction reaches every visit, drops a moved position, and points out a double', async (t) => {
  const typo = { ...ROWS[0], Customer: 'Alder Cuort' };
  const office = await openSchedule(t, [typo, { ...typo, day: 7 }, { ...ROWS[0], day: 14 }]);
  const [stop] = await office.route();
  await office.put(`stops/${stop.id}/complete`);
  const places = async () => {
    const stops = (await Promise.all([0, 7, 14].map((n) => office.route(n)))).flat();
    return [...new Set(stops.map((one) => [one.customerName, one.addressLine, one.lat].join('/')))];
  };

  const joined = await office.put(`stops/${stop.id}`, { customerName: 'Alder Court' });
  assert.match(joined.warnings[0], /join them/);
  const [{ propertyId }] = await office.route(14);
  await office.put('join', { propertyId: stop.propertyId, intoId: propertyId });
  await office.put(`properties/${propertyId}`, { streetLine: '12 Sample Street' });
  assert.deepEqual(await places(), ['Alder Court/12 Sample Street, Anytown/30.25']);

  await office.put(`properties/${propertyId}`, { streetLine: '21 Sample Street' });
  assert.deepEqual(await places(), ['Alder Court/21 Sample Street, Anytown/']);
  assert.equal((await office.get('customers')).customers.length, 1);
});

test("Not done holds past days' skipped and unfinished stops, and says when the next visit is", async (t) => {
  const past = ['Ash', 'Bay', 'Cove', 'Dell'].map((name) => yard(name, { day: -2 }));
  const office = await openSchedule(t, [
    ...past,
    yard('Ash', { day: 5 }),
    yard('Elm', { day: -1 }),
  ]);
  const [, bay, cove, dell] = await office.route(-2);
  await tap(office.lead, 'skip', bay)();
  await tap(office.lead, 'complete', cove)();
  await office.put('cancel', { stopIds: [dell.id] });

  const { stops, total } = await office.get('not-done');

  assert.equal(total, 3);
  assert.deepEqual(
    stops.map((one) => [one.customerName, one.crewName, one.status, one.nextVisit]),
    [
      ['Elm', 'Oak', 'scheduled', null],
      ['Ash', 'Oak', 'scheduled', day(5)],
      ['Bay', 'Oak', 'skipped', null],
    ],
  );
});

test("a merge takes the crew's stops and people along, and its waiting work arrives", async (t) => {
  const office = await openSchedule(t, [yard('Ash'), yard('Bay', { Crew: 'Elm' })]);
  const [bay] = await office.route(0, 'Elm');
  const waiting = tap(office.other, 'complete', bay);
  await office.put('move', { stopIds: [bay.id], date: day(1) });

  const { summary } = await office.put(`crews/${office.elm}`, { name: 'Oak', merge: true });
  await waiting();

  assert.equal(summary, 'Merged Elm, with its 1 stop and 1 person, into Oak.');
  assert.deepEqual((await office.get('crews')).crews, [{ id: office.oak, name: 'Oak' }]);
  assert.deepEqual(await office.names(), ['Ash', 'Bay']);
  await tap(office.other, 'complete', (await office.route())[0])();
});

test('the download holds no formula, and loads back with no change', async (t) => {
  const office = await openSchedule(t, ROWS);
  const texts = ['=SUM(A1)', "'=quoted", '-5 "up", then;', '@José', '＝1', '007', 'N/A', '1/2'];
  for (const text of texts) {
    await office.put('stops', {
      ...{ crewId: office.oak, date: day(1), customerName: text, streetLine: `${text} Rd` },
      ...{ locality: 'Anytown, TX 78701', phone: '+1 555 0100', windowEnd: '07:00' },
      ...{ services: 'Mow, then edge', instructions: `${text}\nSecond line`, accessNotes: text },
    });
  }
  await tap(office.lead, 'complete', (await office.route())[0])();
  const before = office.everything();

  const file = await office.get('schedule.csv');
  const result = office.load(file);

  const rows = parse(file, { bom: true });
  assert.deepEqual(
    rows.flat().filter((cell) => /^[=+@＝-]/.test(cell)),
    ['-97.75', '="007"', '="007"', '="1/2"', '="1/2"'],
  );
  assert.deepEqual([result.stops, result.loaded], [ROWS.length + texts.length, true]);
  assert.deepEqual([result.days, result.corrected, result.leftOutRows], [[], [], []]);
  assert.deepEqual(office.everything(), before);
  assert.equal(parse(await office.get(`schedule.csv?to=${day(0)}`)).length, 5);
});
