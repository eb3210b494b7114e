/** Every read and write is checked against crew and role. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { call, jpeg, signedInAs } from '../support/apiClient.js';
import { credentialsOf, emailOf, startServer } from '../support/business.js';

const CREW_ROUTES = [
  'GET /days',
  'POST /operations',
  'POST /photos',
  'POST /copies',
  'GET /photos/x',
  'GET /photos/x/thumbnail.json',
];
const OFFICE_ROUTES = [
  'GET /office/day',
  'GET /office/changes',
  'GET /office/photos/x',
  'GET /office/photos/x/thumbnail',
  'GET /office/refill',
  'PUT /office/missing-stops/x',
  'DELETE /office/pinned-notes/x',
  'PUT /office/sheet',
  'PUT /office/order',
  'PUT /office/stops/x/reopen',
  'PUT /office/deletion-requests/x/done',
];

test('every route turns a stranger away, and the office turns a lead away', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');

  for (const route of [...CREW_ROUTES, ...OFFICE_ROUTES]) {
    assert.equal((await call(server.origin, ...route.split(' '))).status, 401, route);
  }
  for (const route of OFFICE_ROUTES) {
    assert.equal((await lead.request(...route.split(' '))).status, 403, route);
  }
});

test("the office's cookie is hidden from scripts and other sites, and ends at sign-out", async (t) => {
  const { origin, today } = await startServer(t);
  const session = await call(origin, 'POST', '/office/session', {
    body: credentialsOf('admin'),
    headers: { 'x-forwarded-proto': 'https' },
  });
  const [cookie, ...attributes] = session.headers.get('set-cookie').split('; ');
  const status = async (method, path) =>
    (await call(origin, method, path, { headers: { cookie } })).status;

  assert.deepEqual(attributes.sort(), [
    'HttpOnly',
    'Max-Age=43200',
    'Path=/api/office',
    'SameSite=Strict',
    'Secure',
  ]);
  assert.equal(await status('GET', `/office/day?date=${today}`), 200);
  await status('DELETE', '/office/session');
  assert.equal(await status('GET', `/office/day?date=${today}`), 401);
});

test("only the stops of the user's own crew are visible", async (t) => {
  const server = await startServer(t);
  async function visibleTo(who) {
    const { body } = await (
      await signedInAs(server, who)
    ).request('GET', `/days?from=${server.today}`);
    return body.days.flatMap(({ stops }) => stops.map((stop) => stop.customerName));
  }

  assert.deepEqual(await visibleTo('member'), [
    'Alder Court',
    'Birch Library',
    'Cedar Dental',
    'Dogwood School',
  ]);
  assert.deepEqual(await visibleTo('other'), ['Elm Crew Yard']);
  assert.deepEqual(await visibleTo('nocrew'), []);
});

test("another crew's stop and photos are refused", async (t) => {
  const server = await startServer(t);
  const [lead, other] = [await signedInAs(server, 'lead'), await signedInAs(server, 'other')];
  const stop = server.stop('Alder Court');
  const { id } = (await lead.upload(stop, await jpeg())).body;

  assert.equal(await other.send('complete', stop), "This stop is on another crew's route.");
  assert.equal((await other.upload(stop, await jpeg(1))).status, 403);
  for (const path of [`/photos/${id}`, `/photos/${id}/thumbnail.json`]) {
    assert.equal(
      (await other.request('GET', path)).body.error.message,
      "This photo is from another crew's route.",
    );
    assert.equal((await lead.request('GET', path)).status, 200);
  }
  assert.equal(server.operationCount(), 1);
});

test("a member's skip, note and reopen are refused, whatever the request claims", async (t) => {
  const server = await startServer(t);
  const member = await signedInAs(server, 'member');
  const stop = server.stop('Alder Court');
  const claims = { role: 'lead', authorId: 'someone-else' };

  assert.equal(
    await member.send('skip', stop, { reason: 'Weather', ...claims }),
    'Only a crew lead can skip a stop.',
  );
  assert.equal(
    await member.send('note', stop, { text: 'Hello', ...claims }),
    'Only a crew lead can add a note.',
  );
  assert.equal(await member.send('complete', stop, claims), null);
  assert.match(await member.send('reopen', stop), /does not know this kind of work/);
  assert.equal(server.stop('Alder Court').completedBy, member.user.id);
});

test("a former crew's stops take work only for the week after leaving, and show nothing", async (t) => {
  let now = Date.now();
  const rows = [
    { Customer: 'Soon', day: 6 },
    { Customer: 'Later', day: 10 },
  ];
  const server = await startServer(t, { rows, now: () => now });
  await changeUser(server.business, emailOf('member'), { crew: 'Elm' });
  now += 11 * 86_400_000;
  const member = await signedInAs(server, 'member');

  const { id } = (await member.upload(server.stop('Soon'), await jpeg())).body;

  assert.equal(server.stop('Soon').photos[0].id, id);
  assert.equal((await member.request('GET', `/photos/${id}`)).status, 403);
  assert.equal(
    await member.send('complete', server.stop('Later')),
    "This stop is on another crew's route.",
  );
});
