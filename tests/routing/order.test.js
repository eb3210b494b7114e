import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metersBetween } from '../../server/routing/distance.js';
import { bestSlot, metersOf, shortestOrder } from '../../server/routing/order.js';
import { DRIVING_MPH } from '../../server/routing/Route.js';
import { fourWeeksOf, madeUpStops, seeded, SHOP, timeOf } from '../support/madeUpStops.js';

const SETTINGS = { seed: 17, numRuns: 80, endOnFailure: true };
const NOWHERE = { lat: null, lng: null };

const north = (hundredths, rest) => ({ lat: SHOP.lat + hundredths / 100, lng: SHOP.lng, ...rest });
const minutesOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 60_000;

const place = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: -40, max: 40 }))
  .map(([up, across]) => ({ lat: SHOP.lat + up / 400, lng: SHOP.lng + across / 400 }));
const window = fc
  .tuple(fc.integer({ min: 480, max: 780 }), fc.integer({ min: 0, max: 180 }))
  .map(([opens, span]) => ({ windowStart: timeOf(opens), windowEnd: timeOf(opens + span) }));
const anyStop = fc
  .tuple(
    fc.option(place, { nil: NOWHERE, freq: 12 }),
    fc.oneof(fc.constant({}), window),
    fc.integer({ min: 5, max: 45 }),
  )
  .map(([position, times, estMinutes]) => ({ ...position, ...times, estMinutes }));
const anyDay = fc.record({
  shop: fc.option(place, { freq: 3 }),
  from: fc.option(place, { freq: 2 }),
  leaveAt: fc.constantFrom('07:30', '09:10'),
});
const stopsUpTo = (maxLength) => fc.array(anyStop, { maxLength, size: 'max' });

/** Drives the day without the search's own measures. */
function lateIn(order, { shop, from, leaveAt }) {
  let [here, clock] = [from ?? shop, minutesOf(leaveAt)];
  return order.filter((stop) => {
    clock += metersBetween(here, stop) / ((DRIVING_MPH * 1609.344) / 60);
    if (stop.lat !== null) here = stop;
    const begins = stop.windowStart ? Math.max(clock, minutesOf(stop.windowStart)) : clock;
    clock = begins + stop.estMinutes;
    return stop.windowEnd && begins > minutesOf(stop.windowEnd);
  });
}

function* ordersOf(stops) {
  if (stops.length === 0) yield [];
  for (const stop of stops) {
    for (const rest of ordersOf(stops.filter((other) => other !== stop))) yield [stop, ...rest];
  }
}

function bruteForce(stops, day) {
  const [lateBefore, metersBefore] = [lateIn(stops, day), metersOf(stops, day)];
  let best = { missed: lateBefore.length, meters: metersBefore };
  for (const order of ordersOf(stops)) {
    const meters = metersOf(order, day);
    if (meters > metersBefore) continue;
    const late = lateIn(order, day);
    if (!late.every((stop) => lateBefore.includes(stop))) continue;
    if ((late.length - best.missed || meters - best.meters) < 0) {
      best = { missed: late.length, meters };
    }
  }
  return best;
}

test('a degree of latitude is 111,195 metres', () => {
  assert.equal(metersBetween(SHOP, north(100)), 111_195);
});

test('up to eight stops, the order is as good as the best of all orders', () => {
  const property = fc.property(stopsUpTo(8), anyDay, (stops, day) => {
    const { order } = shortestOrder(stops, day);

    assert.deepEqual(
      { missed: lateIn(order, day).length, meters: metersOf(order, day) },
      bruteForce(stops, day),
    );
  });
  fc.assert(property, SETTINGS);
});

test('every week keeps its stops and the windows that it kept, and is no longer', () => {
  const property = fc.property(stopsUpTo(20), anyDay, fc.nat(99), (stops, day, seed) => {
    const mix = { weekly: 0.5, fortnightly: 0.3 };
    const weeks = seed % 2 ? fourWeeksOf(stops, mix, seeded(seed)) : [stops];

    const { order, meters, late } = shortestOrder(stops, { ...day, weeks });

    assert.equal(order.length, stops.length);
    assert.ok(stops.every((stop) => order.includes(stop)));
    const driven = weeks.map((week) => order.filter((stop) => week.includes(stop)));
    for (const [n, week] of weeks.entries()) {
      assert.ok(metersOf(driven[n], day) <= metersOf(week, day));
      assert.ok(lateIn(driven[n], day).every((stop) => lateIn(week, day).includes(stop)));
    }
    assert.equal(
      meters,
      driven.reduce((sum, week) => sum + metersOf(week, day), 0),
    );
    assert.deepEqual(new Set(late), new Set(driven.flatMap((week) => lateIn(week, day))));
  });
  fc.assert(property, { ...SETTINGS, numRuns: 25 });
});

test('the same stops get the same order, and a shortest order is left as it is', () => {
  const stops = madeUpStops(40, seeded(1));

  const { order } = shortestOrder(stops, { shop: SHOP });

  assert.deepEqual(shortestOrder(stops, { shop: SHOP }).order, order);
  assert.deepEqual(shortestOrder(order, { shop: SHOP }).order, order);
});

test('a standing order drives its fourth week within 5% of that day ordered alone', () => {
  const random = seeded(2);
  const stops = madeUpStops(30, random);
  const weeks = fourWeeksOf(stops, { weekly: 0.5, fortnightly: 0.4 }, random);

  const { order } = shortestOrder(stops, { shop: SHOP, weeks });

  const fourth = order.filter((stop) => weeks[3].includes(stop));
  const alone = shortestOrder(weeks[3], { shop: SHOP });
  assert.ok(metersOf(fourth, { shop: SHOP }) <= alone.meters * 1.05);
});

test('no stops and one stop are left as they are', () => {
  assert.deepEqual(shortestOrder([], { shop: SHOP }).order, []);
  assert.equal(shortestOrder([north(100)], { shop: SHOP }).meters, 2 * 111_195);
  assert.equal(shortestOrder([north(100)]).meters, 0);
});

test('stops at one point go together, a far one at the end, and one with no position last', () => {
  const [near, twin, next, far] = [north(1), north(1), north(2), north(900)];

  const { order, unplaced } = shortestOrder([near, NOWHERE, far, twin, next], { from: SHOP });

  assert.deepEqual(order, [near, twin, next, far, NOWHERE]);
  assert.deepEqual(unplaced, [NOWHERE]);
});

test('of two windows that contradict each other, the one that was kept stays kept', () => {
  const times = { estMinutes: 60, windowStart: '09:00', windowEnd: '09:15' };
  const [kept, missed] = [north(5, times), north(1, times)];

  assert.deepEqual(shortestOrder([kept, missed], { from: SHOP }).late, [missed]);
});

test('a new stop goes where it misses the fewest windows, and then adds the least', () => {
  const property = fc.property(stopsUpTo(10), anyStop, anyDay, (stops, stop, day) => {
    const slots = [...stops, stop].map((_, index) => {
      const order = stops.toSpliced(index, 0, stop);
      return {
        index,
        addedMeters: Math.max(0, metersOf(order, day) - metersOf(stops, day)),
        addedLate: lateIn(order, day).length - lateIn(stops, day).length,
      };
    });
    slots.reverse().sort((a, b) => a.addedLate - b.addedLate || a.addedMeters - b.addedMeters);

    assert.deepEqual(bestSlot(stops, stop, day), slots[0]);
  });
  fc.assert(property, SETTINGS);
});
