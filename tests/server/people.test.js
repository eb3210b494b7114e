import assert from 'node:assert/strict';
import { test } from 'node:test';
import { call, signedInAs } from '../support/apiClient.js';
import { credentialsOf, emailOf, PASSWORD, scratchDir, startServer } from '../support/business.js';
import { runCommand, startCommand } from '../support/commandLine.js';
import { databaseBytes } from '../support/databaseBytes.js';
import { outcomeOf, post, refresh, signIn, tokenIn } from '../support/sessions.js';
import { until } from '../support/until.js';

const CHOSEN = 'a chosen password';

async function startOffice(t) {
  const time = { now: Date.now() };
  const server = await startServer(t, { now: () => time.now });
  const office = async (method, path, body) =>
    (await signedInAs(server, 'admin')).request(method, `/office${path}`, body);
  const list = async () => (await office('GET', '/people')).body;
  const person = async (login) => (await list()).people.find(({ email }) => email === login);
  const crewId = async (name) => (await list()).crews.find((crew) => crew.name === name).id;
  const invite = async (fields) =>
    office('PUT', '/people', {
      email: 'rosa',
      name: 'Rosa',
      crewId: await crewId('Oak'),
      ...fields,
    });
  return {
    server,
    time,
    office,
    person,
    crewId,
    invite,
    inviteToken: async (fields) => tokenIn((await invite(fields)).body.link.path),
    change: async (login, changes) => office('PUT', `/people/${(await person(login)).id}`, changes),
    reset: async (login) => office('PUT', `/people/${(await person(login)).id}/reset`),
    check: (token, headers) => post(server, '/auth/invitation/check', { token }, headers),
    accept: (token, password = CHOSEN) => post(server, '/auth/invitation', { token, password }),
    user: (args, input) => runCommand(['user', ...args, '--data', server.business.dir], input),
  };
}

test('an invitation is stored hashed, is not spent by a look, and signs its owner in once', async (t) => {
  const { server, invite, check, accept, person } = await startOffice(t);
  const { link } = (await invite({ role: 'lead' })).body;
  const token = tokenIn(link.path);

  assert.equal(link.path, `/#invite=${token}`);
  assert.ok(!databaseBytes(server).includes(token));
  assert.equal((await person('rosa')).linkExpiresAt, link.expiresAt);
  assert.equal(
    outcomeOf(await signIn(server, { email: 'rosa', password: CHOSEN })),
    'wrongPassword',
  );
  assert.equal((await check(token)).body.user.displayName, 'Rosa');
  assert.equal(outcomeOf(await accept(token, 'short')), 'passwordTooShort');

  const passwords = [CHOSEN, 'a rival password'];
  const replies = await Promise.all(passwords.map((password) => accept(token, password)));
  assert.deepEqual(replies.map(outcomeOf).sort(), ['linkUsed', 'ok']);
  const won = replies.findIndex(({ status }) => status === 200);
  const session = replies[won].body;
  assert.deepEqual([session.user.crewName, session.user.role], ['Oak', 'lead']);
  assert.equal(outcomeOf(await refresh(server, session)), 'ok');
  assert.equal(outcomeOf(await signIn(server, { email: 'Rosa', password: passwords[won] })), 'ok');
  assert.equal((await person('rosa')).linkExpiresAt, null);
});

test('an altered, replaced or expired link says so, and changes nothing', async (t) => {
  const { time, inviteToken, reset, check, accept, person } = await startOffice(t);
  const first = await inviteToken();
  const second = tokenIn((await reset('rosa')).body.link.path);

  assert.equal(outcomeOf(await accept(second.slice(0, -1))), 'linkInvalid');
  assert.equal(outcomeOf(await accept(first)), 'linkExpired');
  time.now += 3 * 86_400_000 - 1;
  assert.equal(outcomeOf(await check(second)), 'ok');
  time.now += 1;
  assert.equal(outcomeOf(await accept(second)), 'linkExpired');

  const { hasPassword, linkExpiresAt, phones } = await person('rosa');
  assert.deepEqual([hasPassword, linkExpiresAt, phones], [false, null, []]);
});

test('guessing at links is limited, but opening one broken link again and again is not', async (t) => {
  const { inviteToken, check } = await startOffice(t);
  const token = await inviteToken();

  for (let n = 0; n < 30; n++) assert.equal(outcomeOf(await check('cut-off')), 'linkInvalid');
  assert.equal(outcomeOf(await check(token)), 'ok');

  for (let n = 0; n < 19; n++) assert.equal(outcomeOf(await check(`guess${n}`)), 'linkInvalid');
  assert.equal(outcomeOf(await check(token)), 'tooManyAttempts');
  assert.equal(outcomeOf(await check(token, { 'x-forwarded-for': '192.0.2.7' })), 'ok');
});

test("only an administrator's invitation opens the office", async (t) => {
  const { server, inviteToken, check } = await startOffice(t);
  const member = await inviteToken();
  const admin = await inviteToken({ email: 'desk', crewId: null, admin: true });
  const enter = (token) => post(server, '/office/invitation', { token, password: CHOSEN });

  assert.equal(outcomeOf(await enter(member)), 'forbidden');
  assert.equal(outcomeOf(await check(member)), 'ok');
  const [cookie] = (await enter(admin)).headers.get('set-cookie').split(';');
  const people = await call(server.origin, 'GET', '/office/people', { headers: { cookie } });
  assert.equal(people.status, 200);
});

test('a reset ends the password and the phone at once', async (t) => {
  const { server, reset, accept } = await startOffice(t);
  const phone = await signedInAs(server, 'lead');

  const token = tokenIn((await reset(emailOf('lead'))).body.link.path);
  assert.equal(outcomeOf(await signIn(server, credentialsOf('lead'))), 'wrongPassword');
  assert.equal(outcomeOf(await refresh(server, phone)), 'sessionEnded');

  await accept(token);
  assert.equal(outcomeOf(await refresh(server, phone)), 'sessionEnded');
});

test('the office changes crew, role and rights, and a crew can only be picked', async (t) => {
  const { server, invite, change, crewId, person } = await startOffice(t);
  const login = emailOf('member');

  await change(login, { crewId: await crewId('Elm'), role: 'lead', admin: true });
  await change(login, { email: '512-555-0199' });
  const { user } = (await signIn(server, { email: '5125550199', password: PASSWORD })).body;
  assert.deepEqual([user.crewName, user.role, user.isAdmin], ['Elm', 'lead', true]);

  assert.equal(outcomeOf(await change(user.email, { crew: 'Oka' })), 'invalid');
  assert.equal(outcomeOf(await change(user.email, { crewId: 'Oka', name: 'X' })), 'notFound');
  assert.equal(outcomeOf(await change(user.email, { email: emailOf('lead') })), 'conflict');
  assert.equal((await person(user.email)).displayName, 'Test Member');
  assert.equal(outcomeOf(await invite({ name: 'Two\nlines' })), 'invalid');
  assert.equal(outcomeOf(await invite({ crewId: '' })), 'notFound');
  assert.equal(await person('rosa'), undefined);
});

test('no crew member may see or change people', async (t) => {
  const { server } = await startOffice(t);
  const lead = await signedInAs(server, 'lead');
  const own = `/office/people/${lead.user.id}`;

  for (const [method, path, body] of [
    ['GET', '/office/people'],
    ['PUT', '/office/people', { email: 'friend', name: 'Friend' }],
    ['PUT', own, { admin: true }],
    ['PUT', `${own}/reset`],
    ['DELETE', `${own}/sessions`],
  ]) {
    assert.equal(outcomeOf(await lead.request(method, path, body)), 'forbidden', path);
  }
});

test('a leaver is shut out, keeps their name on their work, and can come back', async (t) => {
  const { server, invite, inviteToken, change, reset, check } = await startOffice(t);
  const login = emailOf('member');
  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));
  const unusedLink = await inviteToken();

  await change(login, { active: false });
  await change('rosa', { active: false });

  assert.equal(outcomeOf(await signIn(server, credentialsOf('member'))), 'accountDeactivated');
  assert.equal(outcomeOf(await signIn(server, { email: login, password: 'x' })), 'wrongPassword');
  assert.equal(server.stop('Alder Court').changes[0].authorName, 'Test Member');
  assert.equal(outcomeOf(await check(unusedLink)), 'linkExpired');
  assert.match((await reset(login)).body.error.message, /Reactivate them first/);
  assert.match((await invite({ email: login })).body.error.message, /reactivate it instead/);

  await change(login, { active: true });
  assert.equal((await signIn(server, credentialsOf('member'))).body.user.crewName, 'Oak');
});

test('each person shows when their phones last synced, and a lost one can be signed out', async (t) => {
  const { server, time, office, person } = await startOffice(t);
  const phone = await signedInAs(server, 'lead');
  const sync = () =>
    phone.request('GET', `/days?from=${server.today}`, undefined, { 'x-app-version': '0.2.0' });
  const seen = async () =>
    (await person(emailOf('lead'))).phones.map((one) => [Date.parse(one.seenAt), one.appVersion]);

  const firstAt = time.now;
  await sync();
  time.now += 59_000;
  await sync();
  assert.deepEqual(await seen(), [[firstAt, '0.2.0']]);
  time.now += 1_000;
  await sync();
  assert.deepEqual(await seen(), [[time.now, '0.2.0']]);

  await office('DELETE', `/people/${phone.user.id}/sessions`);
  assert.equal(outcomeOf(await sync()), 'sessionEnded');
  const takesWork = { authorization: `Refresh ${phone.refreshToken}` };
  assert.equal(
    outcomeOf(await post(server, '/operations', { operations: [] }, takesWork)),
    'sessionEnded',
  );
  assert.deepEqual(await seen(), []);
});

test('a phone reads its route even when its last sync cannot be noted', async (t) => {
  const { server } = await startOffice(t);
  const phone = await signedInAs(server, 'lead');
  server.business.db.exec('PRAGMA query_only = ON');

  assert.equal(outcomeOf(await phone.request('GET', `/days?from=${server.today}`)), 'ok');
  server.business.db.exec('PRAGMA query_only = OFF');
});

test('the last administrator cannot be demoted, deactivated or erased', async (t) => {
  const { change, user, person } = await startOffice(t);
  const login = emailOf('admin');
  await change(emailOf('lead'), { admin: true, active: false });

  for (const changes of [{ admin: false }, { active: false }]) {
    assert.match((await change(login, changes)).body.error.message, /last administrator/);
  }
  for (const args of [
    ['change', login, '--no-admin'],
    ['deactivate', login],
    ['remove', login],
  ]) {
    const { status, stderr } = user(args);
    assert.deepEqual([status, /last administrator/.test(stderr)], [1, true], args[0]);
  }
  assert.equal((await person(login)).isAdmin, true);

  await change(emailOf('lead'), { active: true });
  assert.equal(outcomeOf(await change(login, { admin: false })), 'ok');
});

test('user invites, resets, signs out, deactivates and reactivates', async (t) => {
  const { server, user, accept } = await startOffice(t);
  const url = ['--url', 'https://crew.example.test/'];
  const login = { email: '512 555 0142', password: CHOSEN };

  const added = user(['add', login.email, '--name', 'Rosa', '--crew', 'oak', '--invite', ...url]);
  assert.match(added.stdout, /^https:\/\/crew\.example\.test\/#invite=/m);
  assert.match(user(['list']).stdout, /^5125550142 +Rosa, member on Oak, invited$/m);
  const session = (await accept(tokenIn(added.stdout))).body;
  const headers = { authorization: `Bearer ${session.accessToken}`, 'x-app-version': '0.2.0' };
  await call(server.origin, 'GET', `/days?from=${server.today}`, { headers });
  assert.match(user(['list']).stdout, /Rosa, member on Oak, last synced .* UTC, app 0\.2\.0$/m);

  user(['sign-out', login.email]);
  assert.equal(outcomeOf(await refresh(server, session)), 'sessionEnded');
  user(['deactivate', login.email]);
  assert.equal(outcomeOf(await signIn(server, login)), 'accountDeactivated');
  user(['reactivate', login.email]);
  assert.match(user(['reset', login.email, '--url', 'crew']).stderr, /no address of a server/);
  assert.equal(outcomeOf(await signIn(server, login)), 'ok');

  const reset = user(['reset', login.email, ...url]);
  assert.equal(outcomeOf(await signIn(server, login)), 'wrongPassword');
  assert.equal(outcomeOf(await accept(tokenIn(reset.stdout))), 'ok');
});

test('user makes no crew out of a typo in silence', async (t) => {
  const { user, person } = await startOffice(t);
  const login = emailOf('member');

  const typo = user(['change', login, '--crew', 'Oka']);
  assert.equal(typo.status, 1);
  assert.match(typo.stderr, /no crew called Oka\. The crews are: Oak, Elm\..*--new-crew/);
  assert.equal((await person(login)).crewName, 'Oak');
  assert.match(user(['change', login, '--crew', 'Ash', '--new-crew']).stderr, /new crew, Ash/);

  const beforeAnySheet = runCommand(
    ['user', 'add', 'rosa', '--name', 'Rosa', '--crew', 'Oak', '--data', scratchDir(t)],
    PASSWORD,
  );
  assert.deepEqual([beforeAnySheet.status, /new crew, Oak/.test(beforeAnySheet.stderr)], [0, true]);
});

async function serveUntilSetup(t, data, options) {
  const server = await startCommand(t, ['serve', '--data', data], options);
  await until(() => /Setup: .*\n/.test(server.output()));
  const setUp = (token, email = 'owner') =>
    post(server, '/office/setup', { token, email, name: 'Owner', password: CHOSEN });
  return { ...server, setUp, token: tokenIn(server.output()) };
}

test('only the link of the latest start makes the first administrator, and only once', async (t) => {
  const data = scratchDir(t);
  const earlier = await serveUntilSetup(t, data);
  await earlier.stop('SIGTERM');
  const server = await serveUntilSetup(t, data, {
    env: { PUBLIC_URL: 'https://crew.example.test' },
  });
  const { setUp, token } = server;

  assert.ok(server.output().includes(`https://crew.example.test/office/setup#${token}`));
  assert.equal(outcomeOf(await setUp(undefined)), 'invalid');
  assert.equal(outcomeOf(await setUp('')), 'linkInvalid');
  assert.equal(outcomeOf(await setUp(earlier.token)), 'linkExpired');
  assert.equal(outcomeOf(await post(server, '/auth/invitation/check', { token })), 'linkInvalid');
  assert.equal(outcomeOf(await setUp(token, 'two words')), 'invalid');

  const replies = await Promise.all([setUp(token), setUp(token, 'rival')]);
  assert.deepEqual(replies.map(outcomeOf).sort(), ['linkUsed', 'ok']);
  assert.match(
    runCommand(['user', 'list', '--data', data]).stdout,
    /^\w+ +Owner, no crew, administrator\n$/,
  );
});

test('the setup link is dead once the command line has made an administrator', async (t) => {
  const data = scratchDir(t);
  const { setUp, token } = await serveUntilSetup(t, data);

  runCommand(['user', 'add', 'desk', '--name', 'Desk', '--admin', '--data', data], PASSWORD);

  assert.equal(outcomeOf(await setUp(token)), 'linkUsed');
});
