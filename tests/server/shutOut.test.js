/** What a phone may still do once the office has acted, and what a wrong clock may not do. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { call, signedInAs } from '../support/apiClient.js';
import { credentialsOf, emailOf, PASSWORD, startServer } from '../support/business.js';
import { runCommand } from '../support/commandLine.js';
import { outcomeOf, post, refresh, signIn, tokenIn } from '../support/sessions.js';

const DAY_MS = 86_400_000;
const CHOSEN = 'a chosen password';

async function openOffice(server) {
  const { headers } = await post(server, '/office/session', credentialsOf('admin'));
  const [cookie] = headers.get('set-cookie').split(';');
  return (method, path, body) =>
    call(server.origin, method, `/office${path}`, { body, headers: { cookie } });
}

async function start(t) {
  const time = { now: Date.now() };
  const server = await startServer(t, { now: () => time.now });
  server.app.log.level = 'silent';
  const [lead, office] = [await signedInAs(server, 'lead'), await openOffice(server)];
  const list = async () => (await office('GET', '/people')).body;
  const note = lead.operation('note', server.stop('Alder Court'), { text: 'Waiting' });
  const authorization = `Refresh ${lead.refreshToken}`;
  time.now += 1000;
  return {
    time,
    server,
    lead,
    office,
    list,
    leadPath: `/people/${lead.user.id}`,
    person: async (who) => (await list()).people.find(({ email }) => email === emailOf(who)),
    reads: async () => [
      outcomeOf(await lead.request('GET', `/days?from=${server.today}`)),
      outcomeOf(await refresh(server, lead)),
    ],
    sendWork: async () =>
      outcomeOf(await post(server, '/operations', { operations: [note] }, { authorization })),
    notes: () => server.stop('Alder Court').notes.map(({ text }) => text),
  };
}

const ENDINGS = {
  'a reset': ({ office, leadPath }) => office('PUT', `${leadPath}/reset`),
  async 'a reset and a new password'({ server, office, leadPath }) {
    const token = tokenIn((await office('PUT', `${leadPath}/reset`)).body.link.path);
    await post(server, '/auth/invitation', { token, password: CHOSEN });
  },
  async 'a deactivation and a reactivation'({ office, leadPath }) {
    for (const active of [false, true]) await office('PUT', leadPath, { active });
  },
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`after ${ending}, the old phone reads nothing, and its work arrives`, async (t) => {
    const scene = await start(t);
    await end(scene);

    assert.deepEqual(await scene.reads(), ['sessionEnded', 'sessionEnded']);
    assert.deepEqual([await scene.sendWork(), scene.notes()], ['ok', ['Waiting']]);
    assert.notEqual((await scene.person('lead')).sendsUntil, null);

    await scene.office('DELETE', `${scene.leadPath}/sessions`);
    assert.equal(await scene.sendWork(), 'sessionEnded');
  });
}

test('a phone that was signed out sends its work once the account is erased, and learns of that', async (t) => {
  const { lead, office, list, leadPath, reads, sendWork, notes } = await start(t);
  await lead.send('deletionRequest');
  await office('DELETE', `${leadPath}/sessions`);
  assert.equal(await sendWork(), 'sessionEnded');

  await office('PUT', `/deletion-requests/${(await list()).deletionRequests[0].id}/done`);

  assert.deepEqual([await sendWork(), notes()], ['ok', ['Waiting']]);
  assert.deepEqual(await reads(), ['accountErased', 'accountErased']);
});

test('the office erases only a deactivated person, and that gives an old phone no new week', async (t) => {
  const { time, server, office, leadPath, sendWork } = await start(t);
  assert.match((await office('DELETE', leadPath)).body.error.message, /Deactivate Test Lead first/);
  await office('PUT', leadPath, { active: false });
  time.now += 8 * DAY_MS;
  const later = await openOffice(server);

  for (let tries = 0; tries < 2; tries++)
    assert.deepEqual((await later('DELETE', leadPath)).body, { purged: true });

  assert.equal(await sendWork(), 'accountErased');
  assert.equal(outcomeOf(await later('DELETE', '/people/nobody')), 'notFound');
});

test('a declined deletion request is gone, and the person can ask again', async (t) => {
  const { time, server, lead, office, list } = await start(t);
  const hasAsked = async () =>
    (await lead.request('GET', `/changes?today=${server.today}`)).body.user.deletionRequested;
  await lead.send('deletionRequest');
  await lead.send('deletionRequest');
  const path = `/deletion-requests/${(await list()).deletionRequests[0].id}`;

  await office('PUT', `${path}/declined`);
  assert.deepEqual([(await list()).deletionRequests, await hasAsked()], [[], false]);
  assert.equal(outcomeOf(await office('PUT', `${path}/done`)), 'notFound');

  time.now += 1000;
  await lead.send('deletionRequest');
  assert.equal(outcomeOf(await office('PUT', `${path}/declined`)), 'ok');
  assert.deepEqual([(await list()).deletionRequests.length, await hasAsked()], [1, true]);
});

test("a new hire takes a leaver's login, and the leaver's work keeps its name", async (t) => {
  const { server, lead, office, leadPath } = await start(t);
  await lead.send('complete', server.stop('Alder Court'));
  const hire = (more) =>
    office('PUT', '/people', { email: emailOf('lead'), name: 'New Hire', ...more });
  assert.equal(outcomeOf(await hire({ takeLogin: true })), 'conflict');
  await office('PUT', leadPath, { active: false });
  assert.deepEqual((await hire()).body.error.params, { leaver: 'Test Lead' });

  const { user } = (await hire({ takeLogin: true })).body;

  assert.notEqual(user.id, lead.user.id);
  assert.equal(server.stop('Alder Court').changes[0].authorName, 'Test Lead');
  assert.equal(outcomeOf(await signIn(server, credentialsOf('lead'))), 'wrongPassword');
  assert.equal(runCommand(['user', 'remove', 'former-1', '--data', server.business.dir]).status, 0);
});

test('a lost phone that has only the office open shows in People, and can be signed out', async (t) => {
  const { server, office, person } = await start(t);
  assert.equal((await person('admin')).officeSessions, 0);
  const lostPhone = await openOffice(server);
  const { id, officeSessions } = await person('admin');
  assert.equal(officeSessions, 1);

  await office('DELETE', `/people/${id}/sessions`);

  assert.equal(outcomeOf(await lostPhone('GET', '/people')), 'sessionEnded');
  assert.equal((await person('admin')).officeSessions, 0);
});

test('the only administrator who can sign in is neither reset nor stepped down', async (t) => {
  const { server, office, person } = await start(t);
  const own = `/people/${(await person('admin')).id}`;
  const refusals = async () => [
    outcomeOf(await office('PUT', `${own}/reset`)),
    outcomeOf(await office('PUT', own, { active: false })),
    outcomeOf(await office('PUT', own, { admin: false })),
  ];
  assert.deepEqual(await refusals(), ['conflict', 'conflict', 'conflict']);
  const { link } = (await office('PUT', '/people', { email: 'desk', name: 'Desk', admin: true }))
    .body;
  assert.deepEqual(await refusals(), ['conflict', 'conflict', 'conflict']);

  await post(server, '/office/invitation', { token: tokenIn(link.path), password: CHOSEN });
  assert.equal(outcomeOf(await office('PUT', own, { admin: false })), 'ok');
});

test('a password change whose reply was lost can be sent again, in the app and in the office', async (t) => {
  const { server, lead, office } = await start(t);
  const body = { currentPassword: PASSWORD, password: CHOSEN };

  for (let tries = 0; tries < 2; tries++) {
    assert.equal(outcomeOf(await lead.request('POST', '/auth/password', body)), 'ok');
    assert.equal(outcomeOf(await office('PUT', '/password', body)), 'ok');
  }

  const another = { ...body, password: 'yet another one' };
  assert.equal(outcomeOf(await office('PUT', '/password', another)), 'currentPasswordWrong');
  assert.equal(
    outcomeOf(await signIn(server, { email: emailOf('admin'), password: CHOSEN })),
    'ok',
  );
});

test('a server clock that is a year ahead signs nobody out, and the office is told', async (t) => {
  const { time, server, lead, office } = await start(t);
  const trueTime = time.now;
  const aheadMs = async (page) => (await page('GET', '/server')).body.clockAheadMs;
  const { refreshToken } = lead;
  time.now += 365 * DAY_MS;

  const [member, officeInFuture] = [await signedInAs(server, 'member'), await openOffice(server)];
  const invited = await officeInFuture('PUT', '/people', { email: 'rosa', name: 'Rosa' });
  const asked = await post(server, '/auth/refresh', { refreshToken }, { 'x-phone-time': trueTime });
  assert.equal(asked.status, 503);
  // A phone that does not give its time is covered by the others' word.
  assert.equal((await refresh(server, lead)).status, 503);
  assert.equal(await aheadMs(officeInFuture), 365 * DAY_MS);

  time.now = trueTime;
  for (const phone of [lead, member]) assert.equal(outcomeOf(await refresh(server, phone)), 'ok');
  assert.equal(await aheadMs(office), 0);
  // What was issued in that year does not last until then.
  assert.equal(outcomeOf(await officeInFuture('GET', '/people')), 'sessionEnded');
  const token = tokenIn(invited.body.link.path);
  assert.equal(outcomeOf(await post(server, '/auth/invitation/check', { token })), 'linkExpired');
});

test('a phone that refreshed while the server was a year behind stays signed in', async (t) => {
  const { time, server, lead } = await start(t);

  for (const days of [-365, 365]) {
    time.now += days * DAY_MS;
    assert.equal(outcomeOf(await refresh(server, lead)), 'ok');
  }
});

test("one phone's wrong clock does not put the server's in doubt", async (t) => {
  const { time, server, lead, office } = await start(t);
  const member = await signedInAs(server, 'member');

  await lead.request('GET', `/days?from=${server.today}`, undefined, {
    'x-phone-time': time.now - DAY_MS,
  });
  await member.request('GET', `/days?from=${server.today}`, undefined, {
    'x-phone-time': time.now,
  });

  assert.equal((await office('GET', '/server')).body.clockAheadMs, 0);
});
