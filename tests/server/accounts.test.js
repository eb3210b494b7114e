import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { changeUser } from '../../server/data/accounts.js';
import { call, signedInAs } from '../support/apiClient.js';
import { credentialsOf, emailOf, PASSWORD, startServer } from '../support/business.js';

const signIn = ({ origin }, body, headers) =>
  call(origin, 'POST', '/auth/sign-in', { body, headers });
const refresh = ({ origin }, { refreshToken }) =>
  call(origin, 'POST', '/auth/refresh', { body: { refreshToken } });
const databaseBytes = ({ business: { dir } }) =>
  readdirSync(dir)
    .filter((name) => name.startsWith('business.db') && !name.endsWith('-shm'))
    .map((name) => readFileSync(path.join(dir, name), 'latin1'))
    .join();

test('an email signs in whatever its case and spaces; a wrong one reads like a wrong password', async (t) => {
  const server = await startServer(t);

  const typed = await signIn(server, { email: ' Lead@Example.TEST ', password: PASSWORD });
  const wrong = await signIn(server, { email: emailOf('lead'), password: 'wrong' });
  const unknown = await signIn(server, credentialsOf('nobody'));

  assert.deepEqual([typed.body.user.crewName, typed.body.user.role], ['Oak', 'lead']);
  assert.deepEqual([wrong.status, wrong.body.error.message], [401, 'Email or password is wrong']);
  assert.deepEqual(unknown.body, wrong.body);
});

test('the database holds Argon2 hashes, and no password or token', async (t) => {
  const server = await startServer(t);
  const { accessToken, refreshToken } = await signedInAs(server, 'lead');

  const bytes = databaseBytes(server);
  assert.ok(bytes.includes('$argon2id$'));
  assert.deepEqual(
    [PASSWORD, accessToken, refreshToken].filter((secret) => bytes.includes(secret)),
    [],
  );
});

test('guessing is limited, but a whole company behind one address is not', async (t) => {
  const server = await startServer(t);
  const wrong = { email: emailOf('lead'), password: 'wrong' };

  const guesses = await Promise.all(Array.from({ length: 30 }, () => signIn(server, wrong)));
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  const locked = await signIn(server, credentialsOf('lead'));
  assert.deepEqual(
    [locked.status, locked.body.error.message],
    [429, 'Too many wrong tries. Try again in 15 minutes.'],
  );

  for (let n = 0; n < 40; n++) {
    await signIn(server, { email: emailOf('member'), password: 'gloves' });
    assert.equal((await signIn(server, credentialsOf('member'))).status, 200);
  }
  const throughProxyFromElsewhere = await signIn(server, credentialsOf('lead'), {
    'x-forwarded-for': '192.0.2.7',
  });
  assert.equal(throughProxyFromElsewhere.status, 200);
});

test('an access token lasts 15 minutes, and a refresh token 90 days from its last use', async (t) => {
  let now = Date.now();
  const server = await startServer(t, { now: () => now });
  const lead = await signedInAs(server, 'lead');
  const statusAfter = async (ms, request) => ((now += ms), (await request()).status);
  const read = () => lead.request('GET', `/days?from=${server.today}`);
  const days = 86_400_000;

  assert.equal(await statusAfter(14 * 60_000, read), 200);
  assert.equal(await statusAfter(60_000, read), 401);
  assert.equal(await statusAfter(89 * days, () => refresh(server, lead)), 200);
  assert.equal(await statusAfter(89 * days, () => refresh(server, lead)), 200);
  assert.equal(await statusAfter(90 * days, () => refresh(server, lead)), 401);
});

test('a refresh token reads nothing, and an access token refreshes nothing', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');

  for (const scheme of ['Bearer', 'Refresh']) {
    const headers = { authorization: `${scheme} ${lead.refreshToken}` };
    assert.equal(
      (await lead.request('GET', `/days?from=${server.today}`, undefined, headers)).status,
      401,
    );
  }
  assert.equal((await refresh(server, { refreshToken: lead.accessToken })).status, 401);
});

test('sign-out ends one session, and a new password ends them all', async (t) => {
  const server = await startServer(t);
  const [first, second] = [await signedInAs(server, 'lead'), await signedInAs(server, 'lead')];
  const standing = async (client) => [
    (await client.request('GET', `/days?from=${server.today}`)).status,
    (await refresh(server, client)).status,
  ];

  await first.request('POST', '/auth/sign-out', { refreshToken: first.refreshToken });
  assert.deepEqual(
    [await standing(first), await standing(second)],
    [
      [401, 401],
      [200, 200],
    ],
  );

  await changeUser(server.business, emailOf('lead'), { password: 'another-password' });
  assert.deepEqual(await standing(second), [401, 401]);
});

test('carrying out a deletion request erases the person and keeps the work, unattributed', async (t) => {
  const server = await startServer(t);
  const [member, admin] = [await signedInAs(server, 'member'), await signedInAs(server, 'admin')];
  const requests = async () =>
    (await admin.request('GET', `/office/day?date=${server.today}`)).body.deletionRequests;
  await member.send('complete', server.stop('Alder Court'));
  await member.send('deletionRequest');
  await member.send('deletionRequest');
  const [request, ...repeats] = await requests();
  assert.deepEqual([request.state, repeats], ['open', []]);

  await admin.request('PUT', `/office/deletion-requests/${request.id}/done`);

  assert.deepEqual(await requests(), [
    { ...request, state: 'done', displayName: null, email: null },
  ]);
  const { status, changes } = server.stop('Alder Court');
  assert.deepEqual([status, changes[0].authorName], ['completed', null]);
  assert.equal((await signIn(server, credentialsOf('member'))).status, 401);
  assert.equal((await refresh(server, member)).status, 401);
  assert.doesNotMatch(databaseBytes(server), /Test Member|member@example/);
});
