import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POSITIONS_PER_REQUEST } from '../../server/forms/lookups.js';
import { mapboxOf, mapOrigins } from '../../server/services/mapbox.js';
import { call, signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';
import { startMapbox } from '../support/mapbox.js';
import { until } from '../support/until.js';

const yard = (Customer, Address, row) => ({ Customer, Address, City: 'Anytown', ...row });
const ROWS = [
  yard('Given', '1 Sample St', { Latitude: 30.25, Longitude: -97.75 }),
  yard('Weekly', '2 Sample St'),
  yard('Weekly', '2 Sample St', { day: 7 }),
  yard('Former', '3 Sample St', { day: -7 }),
  yard('Unknown', '4 Nowhere Rd'),
  yard('Doubtful', '5 Vague Ave'),
  yard('Townless', '6 Main St', { City: '' }),
];

async function start(t, rows = ROWS, env = {}) {
  const mapbox = await startMapbox(t);
  const server = await startServer(t, { rows, env: { ...mapbox.env, ...env } });
  const admin = await signedInAs(server, 'admin');
  const missing = async () => (await admin.request('GET', '/office/positions')).body;
  const send = (propertyIds) => admin.request('PUT', '/office/positions', { propertyIds });
  const find = async () => send((await missing()).waiting);
  const asked = () => mapbox.requests.geocoding.flatMap(({ body }) => body.map(({ q }) => q));
  const correct = (name, streetLine) =>
    admin.request('PUT', `/office/stops/${server.stop(name).id}`, { streetLine });
  return { ...server, mapbox, admin, missing, send, find, asked, correct };
}

test('the token reaches signed-in phones only', async (t) => {
  const server = await start(t);
  const member = await signedInAs(server, 'member');
  assert.deepEqual((await member.request('GET', '/map')).body, {
    mapbox: { url: server.mapbox.origin, token: server.mapbox.env.MAPBOX_TOKEN },
  });
  assert.equal((await call(server.origin, 'GET', '/map')).status, 401);
  assert.equal((await member.request('GET', '/office/positions')).status, 403);
});

test('a secret token and a wrong address are refused without being repeated', () => {
  assert.throws(
    () => mapboxOf({ MAPBOX_TOKEN: 'sk.made-up-secret' }),
    ({ message }) => message.includes('public token') && !message.includes('made-up'),
  );
  assert.throws(() => mapOrigins({ MAPBOX_URL: 'localhost:9' }), /MAPBOX_URL must be an address/);
  assert.deepEqual(mapOrigins({ MAPBOX_URL: 'http://127.0.0.1:9/' }), ['http://127.0.0.1:9']);
});

test('without a token there is no map service and nothing to find', async (t) => {
  const { admin, missing, send, asked } = await start(t, ROWS, { MAPBOX_TOKEN: '' });
  assert.deepEqual((await admin.request('GET', '/map')).body, { mapbox: null });
  assert.deepEqual(await missing(), { available: false, waiting: [], notFound: [] });
  assert.equal((await send(['any'])).status, 409);
  assert.deepEqual(asked(), []);
});

test('each property is asked about once, permanently, and only a sure match is kept', async (t) => {
  const { mapbox, missing, send, asked, stop, load } = await start(t);
  const { waiting } = await missing();
  assert.equal(waiting.length, 4);
  assert.deepEqual(asked(), []);

  const replies = await Promise.all([send(waiting), send(waiting)]);
  assert.deepEqual(replies.map(({ body }) => `${body.found} ${body.notFound}`).sort(), [
    '0 0',
    '1 3',
  ]);
  assert.deepEqual(asked().sort(), [
    '2 Sample St, Anytown',
    '4 Nowhere Rd, Anytown',
    '5 Vague Ave, Anytown',
    '6 Main St',
  ]);
  assert.equal(mapbox.requests.geocoding[0].query.permanent, 'true');

  load(ROWS);
  const after = await missing();
  assert.deepEqual(after.waiting, []);
  assert.deepEqual(
    after.notFound.map(({ customerName }) => customerName),
    ['Doubtful', 'Townless', 'Unknown'],
  );
  assert.ok(stop('Weekly').positionFound && stop('Weekly').lat > 30 && stop('Weekly').lng < -97);
  assert.deepEqual([stop('Given').positionFound, stop('Given').lat], [false, 30.25]);
  assert.equal(stop('Doubtful').lat, null);
});

test("the office's largest request is a batch that Mapbox takes", async (t) => {
  const rows = Array.from({ length: 120 }, (_, n) => yard(`Yard ${n}`, `${n + 1} Sample St`));
  const { missing, send } = await start(t, rows);
  const { body } = await send((await missing()).waiting.slice(0, POSITIONS_PER_REQUEST));
  assert.equal(body.found, POSITIONS_PER_REQUEST);
});

test('a corrected address drops its position, and can be looked up again', async (t) => {
  const { find, missing, correct, stop } = await start(t);
  await find();
  await correct('Weekly', '22 Sample St');
  await correct('Unknown', '4 Somewhere Rd');
  assert.deepEqual([stop('Weekly').lat, stop('Weekly').positionFound], [null, false]);
  assert.equal((await missing()).waiting.length, 2);
  assert.deepEqual((await find()).body, { found: 2, notFound: 0 });
});

test("an address corrected while Mapbox answers does not get the old one's position", async (t) => {
  const { mapbox, find, missing, correct, stop } = await start(t);
  mapbox.faults.geocoding = async () => void (await correct('Weekly', '22 Sample St'));
  assert.deepEqual((await find()).body, { found: 0, notFound: 3 });
  assert.equal(stop('Weekly').lat, null);
  assert.equal((await missing()).waiting.length, 1);
});

test('an address that Mapbox would refuse does not spoil the others', async (t) => {
  const rows = [yard('Semicolon', '7 Sample St; rear'), yard('Long', `8 ${'a '.repeat(25)}St`)];
  const { find } = await start(t, rows);
  assert.deepEqual((await find()).body, { found: 1, notFound: 1 });
});

test('a refusal or a strange reply is explained, and leaves every address waiting', async (t) => {
  const { mapbox, find, missing } = await start(t);
  for (const [fault, message] of [
    [401, /does not accept MAPBOX_TOKEN/],
    [403, /permanent geocoding/],
    [429, /too many requests/],
    [500, /no usable answer/],
    [{ batch: [{ features: [] }] }, /no usable answer/],
    ['<h1>Proxy</h1>', /no usable answer/],
  ]) {
    mapbox.faults.geocoding = fault;
    assert.match((await find()).body.error.message, message);
    assert.equal((await missing()).waiting.length, 4);
  }
});

test('a hang holds up no crew, and is given up', async (t) => {
  const deadlines = [];
  const clock = {
    now: Date.now,
    after: (ms, action) => (deadlines.push(action), () => {}),
  };
  const mapbox = await startMapbox(t);
  const server = await startServer(t, { rows: ROWS, env: mapbox.env, clock });
  const [admin, lead] = await Promise.all(['admin', 'lead'].map((who) => signedInAs(server, who)));
  const { waiting } = (await admin.request('GET', '/office/positions')).body;
  mapbox.faults.geocoding = 'hang';
  const finding = admin.request('PUT', '/office/positions', { propertyIds: waiting });
  await until(() => mapbox.requests.geocoding.length === 1);
  const giveUp = deadlines.at(-1);
  assert.equal(await lead.send('complete', server.stop('Given')), null);
  giveUp();
  assert.match((await finding).body.error.message, /no usable answer/);
});
