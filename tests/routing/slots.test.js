import assert from 'node:assert/strict';
import { test } from 'node:test';
import { day, idsOf, tap } from '../schedule/office.js';
import { at, openTown, stopAt } from './town.js';

const onDay = (list, n, Crew = 'Oak') => list.map((steps) => stopAt(steps, { day: n, Crew }));

test('a new plan is offered the three nearest routes, and takes its place for every week', async (t) => {
  const office = await openTown(t);
  await office.addPlans([1, 2, 4, 5]);
  await office.addPlans([10, 11], { weekdays: [4] });
  await office.addPlans([20, 21], { weekdays: [5], crewId: office.elm });
  await office.addPlans([40], { weekdays: [1] });

  // One week's rain says nothing about where a plan belongs.
  await office.put('push-week', { from: day(1) });
  const { slots } = await office.put('slots', { ...at(3), estMinutes: 40, everyWeeks: 1 });
  assert.deepEqual(
    slots.map(({ crew, weekday, afterName, load }) => [crew, weekday, afterName, load.minutes]),
    [
      ['Oak', 3, 'Y2', 160],
      ['Oak', 4, null, 100],
      ['Elm', 5, null, 100],
    ],
  );
  assert.equal(slots[0].addedMeters, 0);
  await office.addPlans([3], { after: slots[0].after, firstDay: slots[0].date });
  assert.deepEqual(await office.steps(50), [1, 2, 3, 4, 5]);
});

test('a full day is offered last, and with no position the lightest days are', async (t) => {
  const office = await openTown(t, [
    ...[1, 3].map((steps) => stopAt(steps, { day: 1, Minutes: 240 })),
    ...onDay([9], 2),
  ]);
  const [nearest] = (await office.put('slots', at(2))).slots;
  assert.equal(nearest.date, day(2));
  const { slots } = await office.put('slots', {});
  assert.deepEqual(
    slots.map(({ addedMeters, load }) => [addedMeters, load.stops]),
    Array(3).fill([null, 1]),
  );
});

test('a moved stop joins where it fits if asked, and else at the end', async (t) => {
  const office = await openTown(t, [...onDay([2, 4, 9], 1), ...onDay([1, 3, 5], 2)]);
  const [two, four] = idsOf(await office.route(1));
  await office.put('move', { stopIds: [two], date: day(2), bestSlot: true });
  assert.deepEqual(await office.steps(2), [1, 2, 3, 5]);
  await office.put('move', { stopIds: [four], date: day(2) });
  assert.deepEqual(await office.steps(2), [1, 2, 3, 5, 4]);
});

test('a whole route keeps its order', async (t) => {
  const office = await openTown(t, [...onDay([4, 2, 6], 1), ...onDay([1, 3, 5], 2)]);
  await office.put('move', { stopIds: idsOf(await office.route(1)), date: day(2), bestSlot: true });
  assert.deepEqual(await office.steps(2), [1, 3, 5, 4, 2, 6]);
});

test('a stop that is moved to today never goes behind the crew', async (t) => {
  const office = await openTown(t, [...onDay([1, 3, 5, 7], 0), ...onDay([2], 1)]);
  await tap(office.lead, 'complete', (await office.route())[0])();
  await office.put('move', { stopIds: idsOf(await office.route(1)), date: day(0), bestSlot: true });
  assert.deepEqual(await office.steps(), [1, 3, 2, 5, 7]);
});

test('a plan that changes its day is fitted in, and a whole weekday keeps its order', async (t) => {
  const office = await openTown(t);
  const plans = await office.addPlans([6, 2, 8, 9]);
  await office.addPlans([1, 3, 5], { weekdays: [5] });
  await office.put('plans/change', { planIds: [plans[2]], weekdays: [5] });
  assert.deepEqual(await office.steps(31), [1, 2, 3, 5]);

  const stopIds = idsOf(await office.route(1)).reverse();
  await office.put('order', { crewId: office.oak, date: day(1), stopIds, everyWeek: true });
  await office.put('plans/change', { planIds: [plans[6], plans[8], plans[9]], crewId: office.elm });
  assert.deepEqual(await office.steps(29, 'Elm'), [9, 8, 6]);
});
