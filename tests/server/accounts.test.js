import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import { addUser, changeUser, eraseUser } from '../../server/accounts/accounts.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { credentialsOf, emailOf, PASSWORD, startServer } from '../support/business.js';
import { runCommand } from '../support/commandLine.js';
import { databaseBytes } from '../support/databaseBytes.js';
import { outcomeOf, post, refresh, signIn } from '../support/sessions.js';
import { until } from '../support/until.js';

const DAY_MS = 86_400_000;

const readRoute = (server, client) => client.request('GET', `/days?from=${server.today}`);
const tries = (count, attempt) => Promise.all(Array.from({ length: count }, (_, n) => attempt(n)));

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
  const requests = async () => (await admin.request('GET', '/office/people')).body.deletionRequests;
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

test('a phone number signs in however it is punctuated, and a user name whatever its case and accents', async (t) => {
  const server = await startServer(t);
  const add = (email) => addUser(server.business, { email, name: 'Made Up', password: PASSWORD });
  const whoIs = async (email) =>
    (await signIn(server, { email, password: PASSWORD })).body.user?.id;
  const [byPhone, byName] = [await add('(512) 555-0142'), await add('José.R')];

  const fromContacts = '\u202a+1 (512) 555\u20110142\u202c';
  for (const typed of ['5125550142', '512.555.0142', ' 1-512-555-0142', fromContacts]) {
    assert.equal(await whoIs(typed), byPhone.id, typed);
  }
  for (const typed of ['jose.r', 'JOSÉ.R ']) assert.equal(await whoIs(typed), byName.id, typed);
  for (const typed of ['5125550143', 'joser']) assert.equal(await whoIs(typed), undefined, typed);

  await assert.rejects(add('+1 512 555 0142'), /already has an account/);
  for (const typed of ['two words', '555-01', 'half@', '', '<b>']) {
    await assert.rejects(add(typed), /Use an email, a whole phone number, or a user name/, typed);
  }
});

test("one person's wrong passwords lock out nobody else in the yard", async (t) => {
  const server = await startServer(t);
  const wrong = (email) => signIn(server, { email, password: 'wrong' });

  await tries(310, () => wrong(emailOf('lead')));
  assert.equal(outcomeOf(await signIn(server, credentialsOf('member'))), 'ok');

  const manyNames = await tries(300, (n) => wrong(`name${n}`));
  assert.equal(manyNames.filter(({ status }) => status === 429).length, 10);
  assert.equal(outcomeOf(await signIn(server, credentialsOf('member'))), 'ok');

  // The address has used up its tries, so one wrong password now locks the account that it was for.
  assert.equal(outcomeOf(await wrong(emailOf('other'))), 'tooManyAttempts');
  assert.equal(outcomeOf(await signIn(server, credentialsOf('other'))), 'tooManyAttempts');
});

test("a new password from the command line lifts that account's lock", async (t) => {
  const server = await startServer(t);
  const email = emailOf('lead');
  await tries(10, () => signIn(server, { email, password: 'wrong' }));
  const locked = await signIn(server, credentialsOf('lead'));
  assert.deepEqual([locked.status, locked.body.error.params], [429, { count: 15 }]);

  runCommand(['user', 'change', email, '--password', '--data', server.business.dir], 'a new one');

  assert.equal(outcomeOf(await signIn(server, { email, password: 'a new one' })), 'ok');
});

test('changing your own password keeps this phone signed in, and ends the others', async (t) => {
  const server = await startServer(t);
  const [here, elsewhere] = [await signedInAs(server, 'lead'), await signedInAs(server, 'lead')];
  const change = async (currentPassword, password) =>
    here.request('POST', '/auth/password', { currentPassword, password });

  const wrong = await change('not it', 'a new password');
  assert.deepEqual([wrong.status, outcomeOf(wrong)], [422, 'currentPasswordWrong']);
  assert.equal(outcomeOf(await change(PASSWORD, 'short')), 'passwordTooShort');
  assert.equal(outcomeOf(await refresh(server, elsewhere)), 'ok');

  assert.equal(outcomeOf(await change(PASSWORD, 'a new password')), 'ok');
  assert.equal(outcomeOf(await readRoute(server, here)), 'ok');
  assert.equal(outcomeOf(await refresh(server, here)), 'ok');
  assert.equal(outcomeOf(await readRoute(server, elsewhere)), 'sessionEnded');
  assert.equal(outcomeOf(await signIn(server, credentialsOf('lead'))), 'wrongPassword');

  await tries(10, () => change('a guess', 'one more password'));
  assert.equal(outcomeOf(await change('a new password', 'one more password')), 'tooManyAttempts');
});

const ENDINGS = {
  accountDeactivated: ({ business }, { email }) => changeUser(business, email, { active: false }),
  accountErased: ({ business }, { id }) => eraseUser(business, id),
};

for (const [code, end] of Object.entries(ENDINGS)) {
  test(`after ${code}, a phone reads nothing, and hands in earlier work for seven days`, async (t) => {
    let now = Date.now();
    const server = await startServer(t, { now: () => now });
    const lead = await signedInAs(server, 'lead');
    const stop = server.stop('Alder Court');
    const notes = ['First', 'Too late'].map((text) => lead.operation('note', stop, { text }));
    const { tappedAt: takenAt } = notes[0];
    const authorization = `Refresh ${lead.refreshToken}`;
    const takesWork = (note) =>
      post(server, '/operations', { operations: [note] }, { authorization });
    now += 60_000;

    await end(server, lead.user);

    assert.equal(outcomeOf(await readRoute(server, lead)), code);
    assert.equal(outcomeOf(await refresh(server, lead)), code);
    assert.equal(outcomeOf(await lead.upload(stop, await jpeg(), { takenAt })), 'ok');
    now += 7 * DAY_MS - 1;
    assert.equal((await takesWork(notes[0])).body.results[0].refusal, null);
    now += 1;
    assert.equal(outcomeOf(await takesWork(notes[1])), code);
    const { notes: arrived, photos } = server.stop('Alder Court');
    assert.deepEqual([arrived.map(({ text }) => text), photos.length], [['First'], 1]);
  });
}

async function readInAnotherProcess(t, server) {
  const holdRead = `const db = new (require('libsql'))(process.argv[1]);
    db.exec('BEGIN; SELECT count(*) FROM users');
    console.log('reading');
    setInterval(() => db, 1000);`;
  const file = path.join(server.business.dir, 'business.db');
  const reader = spawn(process.execPath, ['-e', holdRead, file]);
  t.after(() => reader.kill());
  await once(reader.stdout, 'data');
  return reader;
}

test('an erasure does not wait for a reader, and the name leaves the files when it ends', async (t) => {
  const server = await startServer(t);
  const [member, admin] = [await signedInAs(server, 'member'), await signedInAs(server, 'admin')];
  await member.send('deletionRequest');
  const [{ id }] = (await admin.request('GET', '/office/people')).body.deletionRequests;
  const reader = await readInAnotherProcess(t, server);

  const erased = await admin.request('PUT', `/office/deletion-requests/${id}/done`);
  assert.deepEqual(erased.body, { purged: false });
  assert.equal(outcomeOf(await refresh(server, member)), 'accountErased');

  reader.kill();
  await until(() => !/Test Member|member@example/.test(databaseBytes(server)));
});

test('the server finishes an erasure that a reader kept the command line from finishing', async (t) => {
  const server = await startServer(t);
  const reader = await readInAnotherProcess(t, server);

  const removed = runCommand(['user', 'remove', emailOf('member'), '--data', server.business.dir]);
  assert.match(removed.stderr, /the name is still in the database's files/);

  reader.kill();
  await until(() => !/Test Member|member@example/.test(databaseBytes(server)));
});
