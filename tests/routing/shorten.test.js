import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeSearcher } from '../../server/routing/inWorker.js';
import { shorten } from '../../server/schedule/actions/shorten.js';
import { stopInHand } from '../../server/work/progress.js';
import { day, idsOf, tap, yard } from '../schedule/office.js';
import { openTown, SHOP, stopAt } from './town.js';

/** With no shop, a road is as short in one direction as in the other. */
const outwards = (steps) => (steps[0] < steps.at(-1) ? steps : steps.toReversed());

test('a day is shortened as its preview said, once, and can be undone', async (t) => {
  const office = await openTown(
    t,
    [3, 1, 4, 2].map((steps) => stopAt(steps)),
  );
  const body = { crewId: office.oak, date: day(0) };
  const before = office.everything();

  const preview = await office.put('shorten?preview=true', body);
  assert.deepEqual(office.everything(), before);
  assert.equal(
    preview.summary,
    'This will shorten Oak on Tuesday, Jan 5, 2027: from 4.8 mi to 2.1 mi, in straight lines.',
  );
  const done = await office.put('shorten', body);
  assert.deepEqual(done.routes, preview.routes);
  assert.deepEqual(idsOf(await office.route()), idsOf(preview.routes[0].stops));
  assert.deepEqual(outwards(await office.steps()), [1, 2, 3, 4]);
  assert.equal((await office.put('shorten', body)).undo, null);

  await office.put('undo', done.undo);
  assert.deepEqual(await office.steps(), [3, 1, 4, 2]);
});

test('without a crew it shortens every crew, from the shop and back', async (t) => {
  const elm = [8, 5, 7, 6].map((steps) => stopAt(steps, { Crew: 'Elm' }));
  const office = await openTown(t, [...[3, 1, 4, 2].map((steps) => stopAt(steps)), ...elm]);
  await office.put('settings', { shop: SHOP });
  const { routes } = await office.put('shorten', { date: day(0) });
  const stepsDriven = routes.map(({ name, meters }) => [
    name.slice(0, 3),
    Math.round(meters / 1112),
  ]);
  assert.deepEqual(Object.fromEntries(stepsDriven), { Oak: 8, Elm: 16 });
});

test('finished stops and the one in hand stay, and the rest is driven from there', async (t) => {
  const office = await openTown(
    t,
    [1, 9, 2, 7, 4].map((steps) => stopAt(steps)),
  );
  await tap(office.lead, 'complete', (await office.route())[0])();
  await office.put('shorten', { date: day(0) });
  assert.deepEqual(await office.steps(), [1, 9, 7, 4, 2]);
});

test('a yard with a photo is in hand, wherever it is in the route', async (t) => {
  const office = await openTown(
    t,
    [2, 7, 9, 4].map((steps) => stopAt(steps)),
  );
  const [, , nine] = await office.route();
  assert.equal(
    await office.lead.send('photo', nine, { phase: 'before', size: 1, width: 1, height: 1 }),
    null,
  );
  await office.put('shorten', { date: day(0) });
  assert.equal((await office.steps())[2], 9);
});

test('a crew that finishes a stop during the search is not reordered behind its back', async (t) => {
  const office = await openTown(
    t,
    [5, 9, 2, 7, 4].map((steps) => stopAt(steps)),
  );
  const taps = [tap(office.lead, 'complete', (await office.route())[0])];
  const real = routeSearcher();
  const search = (...asked) => Promise.all([real.search(...asked), taps.pop()?.()]);
  const helpers = { searcher: { ...real, search }, stopInHand };
  await shorten(office.business, {}, { date: day(0), scope: 'day' }, helpers);
  assert.deepEqual(await office.steps(), [5, 9, 7, 4, 2]);
});

test('a second press after a lost reply gets the first reply, with its Undo', async (t) => {
  const office = await openTown(
    t,
    [3, 1, 4, 2].map((steps) => stopAt(steps)),
  );
  const headers = {
    'idempotency-key': 'one press',
    'if-match': `"${(await office.get('week')).version}"`,
  };
  const press = async () =>
    (await office.admin.request('PUT', '/office/shorten', { date: day(0) }, headers)).body;
  const first = await press();
  assert.ok(first.undo);
  assert.deepEqual(await press(), first);
});

test('it names missed windows, missing positions and far ones', async (t) => {
  const early = { 'Window start': '08:00', 'Window end': '08:05' };
  const office = await openTown(t, [
    yard('Nowhere'),
    ...[stopAt(1, early), stopAt(3), stopAt(2, early), stopAt(500)],
  ]);
  const { warnings } = await office.put('shorten', { date: day(0) });
  assert.match(warnings[0], /cannot be met.*: Y[12] \(by 08:05\)\.$/);
  assert.match(warnings[1], /no position.*: Nowhere\.$/);
  assert.match(warnings[2], /far from the rest.*: Y500\.$/);
});

test('a window before the usual start is kept, though the route would be shorter without', async (t) => {
  const dawn = { 'Window start': '06:30', 'Window end': '06:40' };
  const office = await openTown(t, [stopAt(2, dawn), stopAt(4), stopAt(1), stopAt(3)]);
  const { warnings } = await office.put('shorten', { date: day(0) });
  assert.deepEqual([await office.steps(), warnings], [[2, 1, 3, 4], []]);
});

test('one stop, no stops, a past day and an unknown crew each get a clear answer', async (t) => {
  const office = await openTown(t, [stopAt(1)]);
  for (const date of [day(0), day(1)]) {
    assert.equal((await office.put('shorten', { date })).summary, 'Nothing was changed.');
  }
  await office.refuses('shorten', { date: day(-1) }, 422, /has passed/);
  await office.refuses('shorten', { date: day(0), crewId: 'nobody' }, 404, /this crew/);
});

test('a season is put in order in both weeks of a fortnight, and for a late starter', async (t) => {
  const office = await openTown(t);
  await office.addPlans([5, 1, 7]);
  await office.addPlans([6, 2], { everyWeeks: 2, inWeekOf: day(0) });
  await office.addPlans([4], { everyWeeks: 2, inWeekOf: day(7) });
  await office.addPlans([3], { firstDay: day(70) });
  await office.addPlans([12, 10, 11], { weekdays: [5], crewId: office.elm });

  const done = await office.put('shorten', { date: day(0), scope: 'season' });
  assert.match(done.summary, /^Shortened 2 routes, every week from Tuesday, Jan 5, 2027: /);
  assert.deepEqual(outwards(await office.steps(1)), [1, 2, 5, 6, 7]);
  assert.deepEqual(outwards(await office.steps(8)), [1, 4, 5, 7]);
  assert.deepEqual(outwards(await office.steps(78)), [1, 3, 4, 5, 7]);
  assert.deepEqual(outwards(await office.steps(80, 'Elm')), [10, 11, 12]);

  await office.put('undo', done.undo);
  assert.deepEqual(await office.steps(78), [5, 1, 7, 4, 3]);
});

test('a day with an order of its own, or an extra stop, is shortened with its weekday', async (t) => {
  const office = await openTown(t, [stopAt(2, { day: 15 })]);
  await office.addPlans([3, 1, 4]);
  await office.addPlans([7, 5, 6], { weekdays: [4] });
  const [three, one, four] = idsOf(await office.route(8));
  await office.put('order', { crewId: office.oak, date: day(8), stopIds: [one, four, three] });

  const { summary } = await office.put('shorten', { date: day(1), scope: 'weekday' });
  assert.match(summary, /^Shortened Oak's Wednesdays, .* by themselves: 2\.$/);
  assert.deepEqual(outwards(await office.steps(8)), [1, 3, 4]);
  assert.deepEqual(outwards(await office.steps(15)), [1, 2, 3, 4]);
  assert.deepEqual(await office.steps(2), [7, 5, 6]);
});

test("the season's order leaves today's finished stops and the one in hand", async (t) => {
  const office = await openTown(t);
  await office.addPlans([4, 9, 2, 7, 1], { weekdays: [2] });
  await tap(office.lead, 'complete', (await office.route())[0])();
  await office.put('shorten', { date: day(0), scope: 'season' });
  assert.deepEqual(await office.steps(0), [4, 9, 7, 2, 1]);
  assert.deepEqual(outwards(await office.steps(7)), [1, 2, 4, 7, 9]);
});
