/** Changes that meet what an earlier change, or a week of work, has left behind. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editStops } from '../../server/schedule/changes.js';
import { perform } from '../../server/schedule/perform.js';
import { day, fortnightly, openSeason, weekly } from './season.js';

const idsOf = (...stops) => stops.map(({ id }) => id);

async function addStop(season, name, n, fields) {
  const customer = { customerName: name, streetLine: `1 ${name} Rd` };
  const job = { crewId: season.crews.Oak, services: 'Mow' };
  return (await season.put('stops', { ...customer, ...job, date: day(n), ...fields })).stops[0];
}

async function complete(season, name, n) {
  await season.goTo(n);
  await season.put(`stops/${season.on(name, n).id}/complete`);
}

async function totals(season, from = 0, to = 34) {
  const { bills } = await season.get(`billing?from=${day(from)}&to=${day(to)}`);
  return bills.map(({ customerName, totalCents }) => [customerName, totalCents]);
}

test('when two weekdays change, a cancellation goes to the nearer one', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(1, 4));
  await season.put('cancel', { stopIds: idsOf(season.on('Ada', 10)) });
  await season.put('plans/change', { planIds, weekdays: [2, 5] });
  assert.deepEqual(season.days('Ada', 0, 20), [1, 4, 8, 15, 18]);
});

test('a plan added for the wrong weekday, and corrected at once, still comes this week', async (t) => {
  const season = await openSeason(t);
  await season.goTo(2);
  const planIds = await season.addPlan('Ada', weekly(2));
  await season.put('plans/change', { planIds, weekdays: [5] });
  assert.deepEqual(season.days('Ada', 0, 13), [4, 11]);
});

test('a push into a pause or past the last day warns, and an earlier end takes the visit', async (t) => {
  const season = await openSeason(t);
  const ada = await season.addPlan('Ada', weekly(5), { lastDay: day(4) });
  const bea = await season.addPlan('Bea', weekly(5));
  await season.put('plans/pause', { planIds: bea, from: day(7), to: day(13) });
  const { warnings } = await season.put('push-week', { from: day(4), lastDayTo: day(7) });
  assert.deepEqual(warnings, [
    "Ada's plan has ended by Monday, Mar 8, 2027.",
    "Bea's plan is paused on Monday, Mar 8, 2027.",
  ]);
  const ended = await season.put('plans/end', { planIds: ada, lastDay: day(1) });
  assert.deepEqual(season.names(7), ['Bea']);
  await season.put('undo', ended.undo);
  assert.deepEqual(season.names(7), ['Ada', 'Bea']);
});

test('a visit that was pushed into a pause goes when the pause is made to begin earlier', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(5));
  await season.put('plans/pause', { planIds, from: day(7), to: day(13) });
  await season.put('move', { stopIds: idsOf(season.on('Ada', 4)), date: day(7) });
  await season.put('plans/pause', { planIds, from: day(2), to: day(13) });
  assert.deepEqual(season.days('Ada', 0, 20), [18]);
});

test('resuming says which pause it lifts', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(5));
  await season.put('plans/pause', { planIds, from: day(70), to: day(90) });
  const { plans } = await season.put('plans/resume?preview=true', { planIds });
  assert.match(plans[0].detail, /Monday, May 10, 2027 through Sunday, May 30, 2027/);
});

test("repeating a new job does not revive last season's plan", async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2), { lastDay: day(1) });
  await season.goTo(3);
  const stop = await addStop(season, 'Ada', 22, { priceCents: 6000 });
  await season.put('repeat', { stopIds: idsOf(stop), everyWeeks: 1 });
  assert.deepEqual(season.days('Ada', 3), [22, 29]);
  assert.equal(season.on('Ada', 29).priceCents, 6000);
});

test('a repeat names a last day only where the plan ends on it', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  const stopIds = idsOf(season.on('Ada', 1));
  const { summary, plans } = await season.put('repeat', { stopIds, everyWeeks: 2, until: day(20) });
  assert.deepEqual(season.days('Ada'), [1, 15, 29]);
  assert.equal(summary, 'Repeated Ada every 2 weeks.');
  assert.match(plans[0].detail, /no last day/);
});

test('a stop whose adding was undone is not repeated', async (t) => {
  const season = await openSeason(t);
  const stop = await addStop(season, 'Ada', 1);
  await season.put('undo', { changeId: (await season.get('crews')).version });
  const { changed } = await season.put('repeat', { stopIds: idsOf(stop), everyWeeks: 1 });
  assert.deepEqual([changed, season.days('Ada')], [false, []]);
});

test("a new plan's price replaces the one that its copies share, and not one's own", async (t) => {
  const season = await openSeason(t);
  for (const n of [1, 8, 15, 22])
    await addStop(season, 'Ada', n, { priceCents: n === 15 ? 9000 : 4000 });
  await season.addPlan('Ada', weekly(2));
  assert.deepEqual(
    season.visits('Ada').map(({ priceCents }) => priceCents),
    [4500, 4500, 9000, 4500, 4500],
  );
});

test('a change of plans names the one-offs for the same job that it leaves', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(2));
  const stop = await addStop(season, 'Ada', 11);
  await addStop(season, 'Ada', 12, { services: 'Hedges' });
  const { unchanged } = await season.put('plans/end', { planIds, lastDay: day(2) });
  assert.deepEqual(idsOf(...unchanged), idsOf(stop));
});

test('undoing a join weeks later gives each customer all of its visits back', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  await season.addPlan('Bea', weekly(3));
  await addStop(season, 'Ada', 3, { priceCents: 1000 });
  const [propertyId, intoId] = [season.on('Ada', 1), season.on('Bea', 2)].map(
    (one) => one.propertyId,
  );
  const { undo } = await season.put('join', { propertyId, intoId });
  await complete(season, 'Bea', 1);
  await complete(season, 'Bea', 3);
  await season.goTo(14);
  await season.put('undo', undo);
  assert.deepEqual(season.days('Ada'), [1, 3, 8, 15, 22, 29]);
  assert.deepEqual(await totals(season), [['Ada', 5500]]);
});

/** Ada's house is mown on day 1, and sold to Bea on day 2. */
async function soldHouse(t) {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  await complete(season, 'Ada', 1);
  await season.goTo(2);
  const { id, propertyId } = season.on('Ada', 1);
  await season.put(`properties/${propertyId}`, { customerName: 'Bea', pastToo: false });
  return { season, pastId: id, propertyId };
}

test("correcting a former owner's name on her visit leaves the new owner's", async (t) => {
  const { season, pastId } = await soldHouse(t);
  const { undo } = await season.put(`stops/${pastId}`, { customerName: 'Adah' });
  assert.deepEqual([season.names(1), season.names(8)], [['Adah'], ['Bea']]);
  await season.put('undo', undo);
  assert.deepEqual([season.names(1), season.names(8)], [['Ada'], ['Bea']]);
});

for (const soldStays of [false, true]) {
  test(`each owner keeps her bill when a sold house ${soldStays ? 'takes' : 'joins'} its double`, async (t) => {
    const { season, propertyId: sold } = await soldHouse(t);
    await addStop(season, 'Bee', 0, { done: true, priceCents: 1000 });
    const double = season.on('Bee', 0).propertyId;
    const [propertyId, intoId] = soldStays ? [double, sold] : [sold, double];
    await season.put('join', { propertyId, intoId });
    assert.deepEqual(await totals(season), [
      ['Ada', 4500],
      [soldStays ? 'Bea' : 'Bee', 1000],
    ]);
  });
}

test('a customer has one bill, although the address gained a town meanwhile', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  await complete(season, 'Ada', 1);
  await season.put(`stops/${season.on('Ada', 8).id}`, {
    streetLine: '1 Ada Road',
    locality: 'Ames',
  });
  await complete(season, 'Ada', 8);
  assert.deepEqual(await totals(season), [['Ada', 9000]]);
});

test("the office's extra work is undone with its price, and no other Undo takes that", async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  await complete(season, 'Ada', 1);
  const path = `stops/${season.on('Ada', 1).id}`;
  const corrected = await season.put(path, { priceCents: 5000 });
  const added = await season.put(`${path}/add-extra`, { service: 'Hedges', priceCents: 6000 });
  await season.refuses('undo', corrected.undo, 409, /Hedges.*Undo that first/);
  await season.put('undo', added.undo);
  const { bills } = await season.get(`billing?from=${day(1)}&to=${day(1)}`);
  assert.deepEqual(
    bills[0].lines.map(({ priceCents }) => priceCents),
    [5000],
  );
});

test('an Undo says when it puts a stop on a day that has passed', async (t) => {
  const season = await openSeason(t);
  const stop = await addStop(season, 'Ada', 1);
  const { undo } = await season.put('move', { stopIds: idsOf(stop), date: day(10) });
  await season.goTo(7);
  const { warnings } = await season.put('undo', undo);
  assert.match(warnings[0], /Ada.*Not done/);
});

test("merging crews keeps each one's standing order, whenever it began", async (t) => {
  const season = await openSeason(t);
  const { Oak, Elm } = season.crews;
  const routes = [
    [Oak, 1, ['Ada', 'Bea']],
    [Elm, 8, ['Cy', 'Di']],
  ];
  for (const [crewId, n, names] of routes) {
    for (const name of names) await season.addPlan(name, weekly(2), { crewId });
    const stopIds = names.map((name) => season.on(name, n).id).reverse();
    await season.put('order', { crewId, date: day(n), stopIds, everyWeek: true });
  }
  await season.put(`crews/${Elm}`, { name: 'Oak', merge: true });
  assert.deepEqual(season.names(29), ['Bea', 'Ada', 'Di', 'Cy']);
});

test("a yard's time rests only on visits for the job that it has now", async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(2));
  await complete(season, 'Ada', 1);
  await season.goTo(2);
  await season.put('plans/change', { planIds, services: 'Mow; Hedges' });
  await complete(season, 'Ada', 8);
  const { yards } = await season.get(`yard-times?from=${day(0)}&to=${day(8)}`);
  assert.deepEqual(
    yards.map(({ services }) => services),
    [['Mow'], ['Mow', 'Hedges']],
  );
  assert.deepEqual(
    yards.map(({ planId }) => planId),
    [null, planIds[0]],
  );
});

test('rounding never lowers a price that is being raised', async (t) => {
  const season = await openSeason(t);
  const planIds = [
    ...(await season.addPlan('Ada', weekly(2), { priceCents: 4600 })),
    ...(await season.addPlan('Bea', weekly(2), { priceCents: 4700 })),
  ];
  const { warnings } = await season.put('plans/raise-prices', {
    planIds,
    percent: 2,
    roundToCents: 500,
  });
  assert.deepEqual(
    season.visits(undefined, 1, 1).map(({ priceCents }) => priceCents),
    [4600, 5000],
  );
  assert.deepEqual(warnings, ['Left unchanged: 1 plan.']);
});

test("a crew's renaming is not undone once another crew has its old name", async (t) => {
  const season = await openSeason(t);
  const { undo } = await season.put(`crews/${season.crews.Oak}`, { name: 'Pine' });
  await season.put(`crews/${season.crews.Elm}`, { name: 'Oak' });
  await season.refuses('undo', undo, 409, /Another crew is named Oak/);
});

test("a sheet's other columns do not keep a visit that its plan has dropped", async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(2));
  const edit = { id: season.on('Ada', 8).id, fields: { otherColumns: { Invoice: '12' } } };
  perform(season.business, {}, (office) => editStops(office, [edit]));
  await season.put('plans/change', { planIds, rhythm: fortnightly(2) });
  assert.deepEqual(season.days('Ada'), [1, 15, 29]);
});

test("a visit's own position is stored whole", async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2), { lat: 30, lng: -97 });
  const edit = { id: season.on('Ada', 8).id, fields: { lat: 31, lng: -97 } };
  perform(season.business, {}, (office) => editStops(office, [edit]));
  assert.deepEqual(season.on('Ada', 8).thisVisitOnly, ['lat', 'lng']);
});

test('a price set from a past visit on claims no visit that was finished since', async (t) => {
  const season = await openSeason(t);
  await season.addPlan('Ada', weekly(2));
  for (const n of [1, 8]) await complete(season, 'Ada', n);
  await season.goTo(9);
  const { summary } = await season.put(`stops/${season.on('Ada', 1).id}`, {
    priceCents: 5000,
    laterToo: true,
  });
  assert.deepEqual(
    season.visits('Ada', 0, 15).map(({ priceCents }) => priceCents),
    [5000, 4500, 5000],
  );
  assert.match(summary, /visit on Tuesday, Mar 2, 2027 and of Ada's visits from Wednesday, Mar 10/);
});

test('reopening a visit says that its plan has been paused since', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', weekly(2));
  await complete(season, 'Ada', 1);
  await season.put('plans/pause', { planIds, to: day(20) });
  const { warnings } = await season.put(`stops/${season.on('Ada', 1).id}/reopen`);
  assert.deepEqual(warnings, ["Ada's plan is paused on Tuesday, Mar 2, 2027."]);
});

test('a monthly plan that is made weekly, and monthly again, keeps no weekly visit', async (t) => {
  const season = await openSeason(t);
  const planIds = await season.addPlan('Ada', { kind: 'monthDay', day: 9 });
  await season.goTo(10);
  await season.put('plans/change', { planIds, rhythm: weekly(2) });
  await season.put('plans/change', { planIds, rhythm: { kind: 'monthDay', day: 20 } });
  assert.deepEqual(season.days('Ada', 0, 60), [8, 50]);
});
