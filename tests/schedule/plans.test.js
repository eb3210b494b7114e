/** Standing plans, through a season of ordinary changes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { day, dayNumberOf, fortnightly, openSeason, weekly } from './season.js';

const complete = async (season, name, n) => {
  const phone = await season.phone();
  await phone.tap(phone.on(name, n), 'complete')();
};

for (const [rhythm, dates] of [
  [weekly(1, 4), ['03-01', '03-04', '03-08', '03-11']],
  [{ ...fortnightly(5), inWeekOf: day(7) }, ['03-12', '03-26', '04-09', '04-23']],
  [{ kind: 'monthDay', day: 31 }, ['03-31', '04-30', '05-31', '06-30']],
  [{ kind: 'monthWeekday', nth: 2, weekday: 7 }, ['03-14', '04-11', '05-09', '06-13']],
  [{ kind: 'monthWeekday', nth: -1, weekday: 1 }, ['03-29', '04-26', '05-31', '06-28']],
]) {
  test(`${JSON.stringify(rhythm)} falls on the days that its preview names`, async (t) => {
    const season = await openSeason(t);
    const form = { customerName: 'Ash', streetLine: '1 Ash Rd', crewId: season.crews.Oak, rhythm };
    const expected = dates.map((date) => `2027-${date}`);

    assert.deepEqual((await season.put('plans?preview=true', form)).plans[0].dates, expected);
    assert.deepEqual((await season.get('customers')).customers, []);
    await season.put('plans', form);

    assert.deepEqual(season.days('Ash', 0, 130).slice(0, 4), expected.map(dayNumberOf));
  });
}

test('a plan with no last day shows a year ahead, and goes on after a long silence', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1));
  assert.equal(season.days('Ash', 0, 500).length, 53);

  await season.goTo(70);

  assert.equal((await season.get('not-done')).total, 10);
  assert.equal(season.days('Ash', 0, 500).length, 63);
  await complete(season, 'Ash', 70);
});

test('repeating again adds only the new weeks, and can be undone', async (t) => {
  const season = await openSeason(t);
  const customer = { customerName: 'Ash', streetLine: '1 Ash Rd', services: 'Mow' };
  const { stops } = await season.put('stops', {
    ...customer,
    crewId: season.crews.Oak,
    date: day(1),
  });
  const repeat = (n) =>
    season.put('repeat', { stopIds: [stops[0].id], everyWeeks: 1, until: day(n) });
  await season.put('undo', (await repeat(29)).undo);
  assert.deepEqual(season.days('Ash'), [1]);

  await repeat(29);
  await season.put('cancel', { stopIds: [season.on('Ash', 8).id] });
  await season.put('move', { stopIds: [season.on('Ash', 15).id], date: day(17) });
  await season.put(`stops/${season.on('Ash', 22).id}`, { services: 'Hedges' });
  const { undo } = await repeat(43);

  assert.deepEqual(season.days('Ash', 0, 60), [1, 17, 22, 29, 36, 43]);
  assert.deepEqual(season.on('Ash', 22).thisVisitOnly, ['services']);
  assert.equal((await repeat(43)).summary, 'Nothing was changed.');
  await season.put('undo', undo);
  assert.deepEqual(season.days('Ash', 0, 60), [1, 17, 22, 29]);
});

test('a new gate code reaches added, moved, repeated and far visits', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1), { accessNotes: '1111' });
  const { id: missed, propertyId } = season.on('Ash', 0);
  await season.put(`stops/${missed}`, { accessNotes: 'Left open today' });
  await season.put(`stops/${season.on('Ash', 14).id}`, { accessNotes: '1111, and mind the dog' });
  await season.goTo(1);

  const { warnings } = await season.put(`stops/${season.on('Ash', 7).id}`, {
    accessNotes: '2222',
    laterToo: true,
  });
  const { stops } = await season.put('stops', {
    propertyId,
    crewId: season.crews.Oak,
    date: day(2),
    services: 'Water',
  });
  await season.put('move', { stopIds: [missed], date: day(3) });
  await season.put('repeat', { stopIds: [stops[0].id], everyWeeks: 1, until: day(30) });

  assert.match(warnings[0], /replaces what was set for 1 single visit/);
  assert.deepEqual(
    (await season.phone()).stops.map(({ accessNotes }) => accessNotes),
    ['2222', '2222', '2222'],
  );
  assert.deepEqual(
    new Set(season.visits('Ash', 1, 300).map((one) => one.accessNotes)),
    new Set(['2222']),
  );
});

test('a customer moves to Fridays for the season, with one visit a week at the same price', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', weekly(2));
  await season.put('cancel', { stopIds: [season.on('Ash', 22).id] });
  await season.goTo(1);
  await complete(season, 'Ash', 1);
  const ids = season.visits('Ash').map(({ id }) => id);

  const { plans, unchanged } = await season.put('plans/change', { planIds, weekdays: [5] });

  assert.deepEqual(season.days('Ash'), [1, 11, 18, 32]);
  assert.deepEqual(plans[0].dates, [1, 11, 18, 32].map(day));
  assert.deepEqual(
    unchanged.map(({ date }) => date),
    [1, 25].map(day),
  );
  assert.deepEqual(
    season.visits('Ash').map(({ id, priceCents }) => [id, priceCents]),
    ids.map((id) => [id, 4500]),
  );
});

test("a change to a day that has passed leaves this week's visit where it is", async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', weekly(5));
  await season.goTo(2);

  await season.put('plans/change', { planIds, weekdays: [1], crewId: season.crews.Elm });

  assert.deepEqual(season.days('Ash', 0, 15), [4, 7, 14]);
  assert.equal(season.on('Ash', 4).crewId, season.crews.Elm);
});

test('a second weekday is added and taken away without touching the first', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', weekly(5));
  await season.put('cancel', { stopIds: [season.on('Ash', 4).id, season.on('Ash', 25).id] });

  await season.put('plans/change', { planIds, weekdays: [2, 5] });
  assert.deepEqual(season.days('Ash'), [1, 8, 11, 15, 18, 22, 29, 32]);
  assert.equal(new Set(season.visits('Ash').map(({ id }) => id)).size, 8);

  await season.put('plans/change', { planIds, weekdays: [5] });
  assert.deepEqual(season.days('Ash'), [11, 18, 32]);
});

test("a monthly plan's cancelled month stays cancelled on another date", async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', { kind: 'monthDay', day: 10 });
  await season.put('cancel', { stopIds: [season.on('Ash', 40).id] });

  await season.put('plans/change', { planIds, rhythm: { kind: 'monthDay', day: 25 } });

  assert.deepEqual(
    season.visits('Ash', 0, 95).map(({ date }) => date),
    ['2027-03-25', '2027-05-25'],
  );
});

test('a pause, an end and the next season each name their dates', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', fortnightly(3));
  await season.put('move', { stopIds: [season.on('Ash', 16).id], date: day(17) });
  const datesAfter = async (path, form) =>
    (await season.put(`plans/${path}`, { planIds, ...form })).plans[0].dates.map(dayNumberOf);

  assert.deepEqual(await datesAfter('pause', { from: day(10), to: day(35) }), [44, 58, 72, 86]);
  assert.deepEqual(await datesAfter('resume', { from: day(12) }), [17, 30, 44, 58]);
  assert.deepEqual(await datesAfter('end', { lastDay: day(30) }), [2, 17, 30]);
  await season.goTo(100);
  assert.deepEqual(
    await datesAfter('next-season', { firstDay: day(364), lastDay: day(400) }),
    [366, 380, 394],
  );
  assert.deepEqual(season.days('Ash', 0, 460), [2, 17, 30, 366, 380, 394]);
});

test('a price rise leaves finished visits, whose price can be corrected and reaches no phone', async (t) => {
  const season = await openSeason(t);
  const planIds = [
    ...(await season.addPlan('Ash', weekly(1))),
    ...(await season.addPlan('Bay', weekly(1), { priceCents: null })),
  ];
  await complete(season, 'Ash', 0);

  const { plans } = await season.put('plans/raise-prices', {
    planIds,
    percent: 5,
    roundToCents: 50,
  });

  assert.deepEqual(plans.map(({ detail }) => detail).sort(), [
    '$45.00 becomes $47.50.',
    'It has no price.',
  ]);
  assert.deepEqual(
    season.visits('Ash', 0, 7).map(({ priceCents }) => priceCents),
    [4500, 4750],
  );
  const { id } = season.on('Ash', 0);
  await season.put(`stops/${id}`, { priceCents: 6125 });
  assert.equal(season.on('Ash', 0).priceCents, 6125);
  for (const seen of [(await season.phone()).reply, await season.get(`stops/${id}/proof`)]) {
    assert.doesNotMatch(JSON.stringify(seen), /price/i);
  }
});

test('work done without signal stands where it was done, whatever became of the plan', async (t) => {
  const season = await openSeason(t);
  const [ash, bay] = [
    await season.addPlan('Ash', weekly(1)),
    await season.addPlan('Bay', weekly(1)),
  ];
  const phone = await season.phone();
  const waiting = ['Ash', 'Bay'].map((name) => phone.tap(phone.on(name, 0), 'complete'));
  await season.put('plans/change', { planIds: ash, weekdays: [4], crewId: season.crews.Elm });
  await season.put('plans/end', { planIds: bay, lastDay: day(-1) });

  for (const send of waiting) await send();

  assert.deepEqual([season.days('Ash', 0, 13), season.days('Bay')], [[0, 10], [0]]);
  assert.equal(season.on('Ash', 0).crewId, season.crews.Oak);
});

test('one name and street in two towns are two customers', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Bank', weekly(1), { locality: 'Testville, OH', accessNotes: '3333' });
  await season.addPlan('Bank', weekly(2), { locality: 'Otherton, OH', accessNotes: '4444' });
  const typed = {
    customerName: 'BANK',
    streetLine: '1 Bank Road',
    crewId: season.crews.Oak,
    date: day(2),
  };

  await season.put(`stops/${season.on('Bank', 0).id}`, {
    phone: '555-0110',
    accessNotes: '5',
    laterToo: true,
  });
  await season.refuses('stops', typed, 422, /Testville, OH; Otherton, OH/);
  await season.put('stops', { ...typed, locality: 'otherton oh 44101' });

  assert.deepEqual(
    season.visits('Bank', 0, 2).map((one) => [one.locality, one.phone, one.accessNotes]),
    [
      ['Testville, OH', '555-0110', '5'],
      ['Otherton, OH', '', '4444'],
      ['Otherton, OH', '', '4444'],
    ],
  );
});

test('when a house is sold, past visits keep their name, and a later correction is not theirs', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1), { lat: 30, lng: -97 });
  await complete(season, 'Ash', 0);
  await season.goTo(7);
  await complete(season, 'Ash', 7);
  const { id, propertyId } = season.on('Ash', 14);

  await season.put(`stops/${id}`, { customerName: 'New Ownr', streetLine: '2 Other St' });
  await season.put(`properties/${propertyId}`, { customerName: 'New Owner', pastToo: true });

  assert.deepEqual(
    season.visits(undefined, 0, 14).map((one) => [one.customerName, one.addressLine, one.lat]),
    [
      ['Ash', '1 Ash Rd', 30],
      ['Ash', '1 Ash Rd', 30],
      ['New Owner', '2 Other St', null],
    ],
  );
  assert.equal((await season.get(`stops/${season.on('Ash', 0).id}/proof`)).customerName, 'Ash');
});

test('joining two customers is asked for, previewed and undone', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1));
  await season.addPlan('Ahs', weekly(2), { streetLine: '1 Ash Rd', phone: '555-0101' });
  const before = await season.get('customers');
  const [intoId, propertyId] = before.customers.map(({ id }) => id);

  const respelt = await season.put(`properties/${propertyId}?preview=true`, {
    customerName: 'Ash',
  });
  assert.match(respelt.warnings[0], /join them/);
  assert.match(
    (await season.put('join?preview=true', { propertyId, intoId })).warnings[0],
    /Both have a plan/,
  );
  const { undo } = await season.put('join', { propertyId, intoId });

  const { customers } = await season.get('customers');
  assert.deepEqual(
    customers.map(({ phone, plans }) => [phone, plans.length]),
    [['555-0101', 2]],
  );
  assert.deepEqual(season.days('Ash', 0, 22), [0, 1, 7, 8, 14, 15, 21, 22]);
  await season.put('undo', undo);
  assert.deepEqual((await season.get('customers')).customers, before.customers);
  assert.deepEqual(season.days('Ahs', 0, 22), [1, 8, 15, 22]);
});

test('a route is reordered for its day, or for every week from then on', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ash', weekly(1));
  await season.addPlan('Bay', fortnightly(1));
  const [cove] = await season.addPlan('Cove', weekly(1));
  const reverse = (n, everyWeek) => {
    const stopIds = season
      .visits(undefined, n, n)
      .map(({ id }) => id)
      .reverse();
    return season.put('order', { crewId: season.crews.Oak, date: day(n), stopIds, everyWeek });
  };

  await reverse(28, false);
  await reverse(7, true);
  await season.addPlan('Dell', weekly(1), { after: cove, firstDay: day(14) });

  assert.deepEqual(
    [0, 7, 14, 21, 28].map((n) => season.names(n).join(' ')),
    ['Ash Bay Cove', 'Cove Ash', 'Cove Dell Ash Bay', 'Cove Dell Ash', 'Cove Dell Bay Ash'],
  );
});

test('bad plans are refused under the label of their field', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ash', weekly(1));
  const form = {
    customerName: 'Bay',
    streetLine: '1 Bay Rd',
    crewId: season.crews.Oak,
    rhythm: weekly(1),
  };

  for (const refusal of [
    ['plans', { ...form, lastDay: '2072-10-01' }, 422, /2072 is more than 2 years away/],
    [
      'plans',
      { ...form, firstDay: day(9), lastDay: day(8) },
      422,
      /^Last day: The plan ends before/,
    ],
    ['plans', { ...form, firstDay: day(1), lastDay: day(3) }, 422, /No visit would fall/],
    ['plans', { ...form, priceCents: 'ask Bo' }, 422, /^Price: Enter an amount of money/],
    [
      'plans',
      { ...form, rhythm: { ...weekly(1), everyWeeks: 0 } },
      422,
      /^How often: Enter whole weeks/,
    ],
    ['plans/pause', { planIds, from: day(9), to: day(8) }, 422, /pause ends before it starts/],
    ['plans/pause', { planIds, to: '2072-01-01' }, 422, /Check the year/],
    ['plans/change', { planIds, from: day(-1), priceCents: 1 }, 422, /has passed/],
    ['plans/change', { planIds: ['none'], priceCents: 1 }, 404, /plan/],
    ['plans/raise-prices', { planIds, addCents: -5000 }, 422, /would become -\$5.00/],
    ['move', { stopIds: [season.on('Ash', 0).id], date: '2072-03-01' }, 422, /Check the year/],
    ['settings', { timeZone: 'Mars/Olympus' }, 422, /^Time zone: /],
  ]) {
    await season.refuses(...refusal);
  }
});
