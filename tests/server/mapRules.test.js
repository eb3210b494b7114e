import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fetchDrive } from '../../src/utils/api/directions.js';
import { driveFigures } from '../../src/utils/rules/drive.js';
import {
  heightForPins,
  pointAt,
  positionAt,
  spread,
  viewOf,
  waypointsOf,
} from '../../src/utils/rules/geography.js';
import { createRouteMap } from '../../src/utils/state/routeMap.js';
import { madeUpRoute, startMapbox } from '../support/mapbox.js';

const TOUCH_SIZE = 44;
const zigzag = (count) =>
  Array.from({ length: count }, (_, n) => [-97.75 + (n % 2) / 64, 30.25 + n / 64]);

async function start(t) {
  const mapbox = await startMapbox(t);
  return { ...mapbox, settings: { url: mapbox.origin, token: mapbox.env.MAPBOX_TOKEN } };
}

test('every pin is inside the map and clear of the others, however the stops crowd', () => {
  const near = fc.integer({ min: 0, max: 3 }).map((n) => n / 1e4);
  const offset = fc.oneof(near, fc.double({ min: -0.3, max: 0.3, noNaN: true }));
  const position = fc.tuple(offset, offset).map(([east, north]) => [-97 + east, 30 + north]);
  const positions = fc.array(position, { minLength: 1, maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(positions, fc.integer({ min: 320, max: 520 }), (route, width) => {
      const size = { width, height: Math.max(260, heightForPins(route.length, width)) };
      const view = viewOf(route, size);
      const pins = spread(
        route.map((one) => pointAt(one, view)),
        size,
      );
      for (const [n, { x, y }] of pins.entries()) {
        assert.ok(Math.abs(x) * 2 + TOUCH_SIZE <= size.width);
        assert.ok(Math.abs(y) * 2 + TOUCH_SIZE <= size.height);
        for (const other of pins.slice(0, n)) {
          assert.ok(Math.hypot(x - other.x, y - other.y) >= TOUCH_SIZE);
        }
      }
    }),
    { seed: 9, numRuns: 150 },
  );
});

test('north is up and east is right, and a pin with room stays on its place', () => {
  const size = { width: 320, height: 300 };
  const route = [
    [-97.8, 30.2],
    [-97.7, 30.3],
  ];
  const view = viewOf(route, size);
  const points = route.map((position) => pointAt(position, view));
  assert.ok(points[1].x > points[0].x && points[1].y < points[0].y);
  const shown = spread(points, size).map((point) => positionAt(point, view));
  assert.deepEqual(
    shown.map((position) => position.map((degrees) => Number(degrees.toFixed(4)))),
    route,
  );
});

test('a route drives once to two stops in a row at one place, and again on coming back', () => {
  const stops = [1, 1, null, 2, 1].map((lat) => ({ lat, lng: lat && 0 }));
  assert.equal(waypointsOf(stops).join(' '), '0,1 0,2 0,1');
});

test("distance is in the units of the phone's region, whatever its language", () => {
  const shown = (locale, meters = 37_000) => {
    const { distance, unit } = driveFigures({ seconds: 60, meters }, locale);
    return `${distance} ${unit}`;
  };
  for (const locale of ['en-US', 'es-US', 'en-GB', 'en', 'en-US-#u-fw-mon']) {
    assert.equal(shown(locale), '23 mi', locale);
  }
  for (const locale of ['es-MX', 'en-CA', 'zh-CN-#Hans']) assert.equal(shown(locale), '37 km');
  assert.equal(shown('es-ES', 2340), '2,3 km');
  const { hours, minutes } = driveFigures({ seconds: 7190, meters: 1 }, 'en-US');
  assert.deepEqual([hours, minutes], [2, 0]);
});

for (const [count, requests] of [
  [2, 1],
  [25, 1],
  [26, 2],
  [36, 2],
  [49, 2],
  [50, 3],
]) {
  test(`${count} places take ${requests} Directions requests, which sum to the whole`, async (t) => {
    const mapbox = await start(t);
    const drive = await fetchDrive(mapbox.settings, zigzag(count));
    const whole = madeUpRoute(zigzag(count));
    assert.equal(mapbox.requests.directions.length, requests);
    assert.equal(Math.round(drive.meters), Math.round(whole.distance));
    assert.equal(Math.round(drive.seconds), Math.round(whole.duration));
    assert.deepEqual([drive.line[0], drive.line.at(-1)], [zigzag(1)[0], zigzag(count).at(-1)]);
  });
}

test('half a drive is never given as the whole', async (t) => {
  const { settings, faults } = await start(t);
  const inSecondPart = (fault) => async (request) =>
    request.params['*'].split(';').length < 25 ? fault : undefined;
  for (const code of ['NoRoute', 'NoSegment']) {
    faults.directions = inSecondPart({ code, routes: [] });
    assert.equal(await fetchDrive(settings, zigzag(36)), null);
  }
  for (const fault of [429, 500, { code: 'Ok', routes: [] }, '<h1>Wi-Fi login</h1>']) {
    faults.directions = inSecondPart(fault);
    await assert.rejects(fetchDrive(settings, zigzag(36)));
  }
});

test('an answer is kept while the places stay the same, without signal too', async (t) => {
  const { settings, requests } = await start(t);
  let server = async () => ({ mapbox: settings });
  const { store, show } = createRouteMap({ call: () => server(), fetchDrive });
  await Promise.all([show(zigzag(3)), show(zigzag(3))]);
  const { drive } = store.getState();

  server = async () => ({ mapbox: { ...settings, token: 'pk.new' } });
  await show(zigzag(3));
  assert.equal(store.getState().mapbox.token, 'pk.new');

  server = () => Promise.reject(new Error('No signal'));
  await show(zigzag(3));
  assert.equal(store.getState().drive, drive);
  assert.equal(requests.directions.length, 1);

  await show(zigzag(4));
  assert.deepEqual([store.getState().phase, store.getState().drive], ['failed', null]);
});

test('the return of signal brings an answer, also while a request from before is still failing', async (t) => {
  const { settings } = await start(t);
  let server = () => Promise.reject(new Error('No signal'));
  const { store, show } = createRouteMap({ call: () => server(), fetchDrive });
  const failing = show(zigzag(3));

  server = async () => ({ mapbox: settings });
  await Promise.all([show(zigzag(3)), failing]);

  assert.equal(store.getState().phase, 'answered');
});

test("a slow answer about the old order does not replace the new order's", async (t) => {
  const { settings, faults } = await start(t);
  const { store, show } = createRouteMap({ call: async () => ({ mapbox: settings }), fetchDrive });
  faults.directions = async ({ params }) => {
    if (params['*'].split(';').length === 3) await newOrder;
  };
  const oldOrder = show(zigzag(3));
  const newOrder = show(zigzag(2));
  await oldOrder;
  assert.deepEqual(store.getState().drive.line.at(-1), zigzag(2).at(-1));
});
