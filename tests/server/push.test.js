import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { changeUser, eraseUser } from '../../server/accounts/accounts.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { createVirtualClock } from '../simulation/virtualClock.js';
import { call, signedInAs } from '../support/apiClient.js';
import { emailOf, scratchDir, seedBusiness, startServer } from '../support/business.js';
import { fcmError, startFcm } from '../support/fcm.js';
import { until } from '../support/until.js';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const BURST = 2 * SECOND;

/** A server with Firebase, on a clock that the test moves, and the member's phone registered. */
async function setUp(t, settings = (env) => env) {
  const fcm = await startFcm(t);
  const clock = createVirtualClock(new Date().setHours(9, 0, 0, 0));
  const server = await startServer(t, { clock, env: settings(fcm.env) });
  const logged = [];
  server.app.log.error = (text) => logged.push(text);

  async function phoneOf(who, token = fcm.newToken()) {
    const client = await signedInAs(server, who);
    const { body } = await client.request('PUT', '/push-token', { token });
    assert.deepEqual(body, { enabled: true });
    return { ...client, token, heard: () => heardBy(token) };
  }
  const heardBy = (token) =>
    fcm.delivered.filter((message) => message.token === token).map(({ data }) => data);

  const lead = await signedInAs(server, 'lead');
  const { crewId } = lead.user;
  return {
    ...server,
    ...{ fcm, clock, logged, phoneOf, heardBy, crewId },
    member: await phoneOf('member'),
    dayId: (day = 0) => `${crewId}/${addDays(server.today, day)}`,
    async addNote(name = 'Alder Court') {
      assert.equal(await lead.send('note', server.stop(name), { text: 'Dog out back' }), null);
    },
    async move(name, day, toCrew = crewId) {
      const admin = await signedInAs(server, 'admin');
      const to = { crewId: toCrew, date: addDays(server.today, day) };
      const stopIds = [server.stop(name).id];
      assert.equal((await admin.request('PUT', '/office/move', { stopIds, ...to })).status, 200);
    },
    storedTokens: () =>
      server.business.db
        .all('SELECT push_token FROM tokens WHERE push_token IS NOT NULL')
        .map((row) => row.push_token),
  };
}

describe('who is told what', () => {
  test('work on a stop reaches the crew, but not the phone that did it or another crew', async (t) => {
    const { clock, fcm, member, phoneOf, stop, dayId } = await setUp(t);
    const [lead, leadsTablet] = [await phoneOf('lead'), await phoneOf('lead')];
    await phoneOf('other');
    await lead.send('complete', stop('Alder Court'));
    await clock.pass(10 * MINUTE);

    const expected = [{ type: 'stopChanged', routeDayId: dayId() }];
    assert.deepEqual([member.heard(), leadsTablet.heard()], [expected, expected]);
    assert.equal(fcm.attempts, 2);
    assert.equal(fcm.signIns, 1);
  });

  test('a message shows nothing, wakes an iPhone, and names no customer', async (t) => {
    const { clock, fcm, addNote } = await setUp(t);
    await addNote();
    await clock.pass(BURST);

    const [{ token, ...message }] = fcm.delivered;
    assert.deepEqual(Object.keys(message), ['data', 'android', 'apns']);
    assert.deepEqual(message.apns.payload, { aps: { 'content-available': 1 } });
    assert.doesNotMatch(JSON.stringify(message), /Alder|Sample|Gate|Dog/);
  });

  test("the office's change has high priority, even among a crewmate's taps, which have not", async (t) => {
    const { clock, fcm, addNote, move } = await setUp(t);
    await addNote();
    await clock.pass(BURST);
    await addNote();
    await move('Dogwood School', 3);
    await addNote();
    await clock.pass(MINUTE);
    await addNote();
    await clock.pass(MINUTE);

    assert.deepEqual(
      fcm.delivered.map(({ android }) => `${android.priority} ${android.collapseKey}`),
      ['NORMAL work', 'HIGH route', 'NORMAL work'],
    );
  });

  test('a stop that moves to another crew is news to both', async (t) => {
    const { clock, member, phoneOf, move, today } = await setUp(t);
    const other = await phoneOf('other');
    await move('Alder Court', 1, other.user.crewId);
    await clock.pass(BURST);

    const days = [member, other].map((phone) => phone.heard().map((data) => data.routeDayId));
    assert.deepEqual(days, [
      [`${member.user.crewId}/${today}`],
      [`${other.user.crewId}/${addDays(today, 1)}`],
    ]);
  });

  test('a burst is one message, and what follows waits a minute but is not lost', async (t) => {
    const { clock, member, addNote, move, dayId } = await setUp(t);
    await move('Dogwood School', 3);
    await addNote('Alder Court');
    await addNote('Birch Library');
    await clock.pass(BURST);
    assert.deepEqual(member.heard(), [{ type: 'routeDayChanged', routeDayId: dayId() }]);

    await addNote();
    await addNote();
    await clock.pass(MINUTE - 1);
    assert.equal(member.heard().length, 1);
    await clock.pass(10 * MINUTE);
    assert.deepEqual(member.heard().slice(1), [{ type: 'stopChanged', routeDayId: dayId() }]);
  });

  test('a day that no phone holds wakes nobody', async (t) => {
    const { clock, fcm, move } = await setUp(t);
    await move('Dogwood School', 20);
    await clock.pass(10 * MINUTE);
    assert.equal(fcm.attempts, 1);
    await move('Dogwood School', 21);
    await clock.pass(10 * MINUTE);
    assert.equal(fcm.attempts, 1);
  });
});

describe('the token', () => {
  const endings = {
    'a sign-out': ({ origin, member: { refreshToken } }) =>
      call(origin, 'POST', '/auth/sign-out', { body: { refreshToken } }),
    'a new password': ({ business }) =>
      changeUser(business, emailOf('member'), { password: 'another-made-up-password' }),
    deactivation: ({ business }) => changeUser(business, emailOf('member'), { active: false }),
    erasure: ({ business, member }) => eraseUser(business, member.user.id),
  };
  for (const [name, end] of Object.entries(endings)) {
    test(`goes with ${name}, and so does a message that was waiting`, async (t) => {
      const world = await setUp(t);
      await world.addNote();
      await end(world);
      await world.clock.pass(10 * MINUTE);
      assert.deepEqual([world.storedTokens(), world.fcm.attempts], [[], 0]);
    });
  }

  test('is replaced by a newer one', async (t) => {
    const { fcm, member, storedTokens } = await setUp(t);
    const token = fcm.newToken();
    await member.request('PUT', '/push-token', { token });
    assert.deepEqual(storedTokens(), [token]);
  });

  test("leaves the last person's session when someone else signs in on the phone", async (t) => {
    const { clock, fcm, member, phoneOf, addNote } = await setUp(t);
    await phoneOf('other', member.token);
    await addNote();
    await clock.pass(10 * MINUTE);
    assert.equal(fcm.attempts, 0);
  });

  test('is refused from a stranger, or when it is not a token', async (t) => {
    const { origin, member, storedTokens } = await setUp(t);
    assert.equal((await call(origin, 'PUT', '/push-token', { body: { token: 'a' } })).status, 401);
    for (const token of [undefined, '', 7, 'two words', 'a'.repeat(4097)]) {
      assert.equal((await member.request('PUT', '/push-token', { token })).status, 422);
    }
    assert.deepEqual(storedTokens(), [member.token]);
  });

  test('is dropped when FCM says that it is dead or malformed, and for nothing else', async (t) => {
    const { clock, fcm, logged, member, phoneOf, addNote, storedTokens } = await setUp(t);
    fcm.unregister((await phoneOf('member')).token);
    await phoneOf('member', 'never-issued');
    const foreign = await phoneOf('member', fcm.newToken('foreign'));
    await addNote();
    await clock.pass(10 * MINUTE);

    assert.deepEqual(storedTokens().sort(), [member.token, foreign.token].sort());
    assert.deepEqual([member.heard().length, fcm.attempts], [1, 4]);
    assert.match(logged.join(), /403 SENDER_ID_MISMATCH/);
  });

  const refusals = {
    'a message that FCM finds wrong': fcmError(400, 'INVALID_ARGUMENT', 'Message is too big'),
    'a project that is not there': { status: 404, body: { error: { message: 'Not found' } } },
    'a missing APNs key': fcmError(401, 'THIRD_PARTY_AUTH_ERROR'),
  };
  for (const [name, refusal] of Object.entries(refusals)) {
    test(`outlives ${name}, which is logged and not tried again`, async (t) => {
      const { clock, fcm, logged, member, addNote, storedTokens } = await setUp(t);
      fcm.failSends = refusal;
      await addNote();
      await clock.pass(60 * MINUTE);
      assert.deepEqual([storedTokens(), fcm.attempts, logged.length], [[member.token], 1, 1]);
      assert.match(logged[0], new RegExp(refusal.body.error.message));
    });
  }
});

describe('when Google is in trouble', () => {
  const quota = fcmError(429, 'QUOTA_EXCEEDED');
  const troubles = {
    'a 503': [fcmError(503, 'UNAVAILABLE'), 10 * SECOND],
    "a proxy's 502 page": [{ status: 502, body: '<h1>Bad Gateway</h1>' }, 10 * SECOND],
    'a dropped connection': ['drop', 10 * SECOND],
    'a 429': [quota, MINUTE],
    'a 429 with Retry-After': [{ ...quota, headers: { 'retry-after': '300' } }, 5 * MINUTE],
  };
  for (const [name, [trouble, wait]] of Object.entries(troubles)) {
    test(`${name} pauses every phone's message for ${wait / SECOND} s`, async (t) => {
      const { clock, fcm, member, phoneOf, addNote } = await setUp(t);
      const second = await phoneOf('member');
      fcm.failSends = trouble;
      await addNote();
      await clock.pass(BURST);
      fcm.failSends = null;

      await clock.pass(wait - 1);
      assert.equal(fcm.attempts, 1);
      await clock.pass(wait / 4 + 1);
      assert.deepEqual([member.heard().length, second.heard().length], [1, 1]);
    });
  }

  test('the waits grow, a message is given up, and the next change is sent', async (t) => {
    const { clock, fcm, member, addNote } = await setUp(t);
    fcm.failSends = fcmError(500, 'INTERNAL');
    await addNote();
    await clock.pass(BURST + MINUTE);
    assert.equal(fcm.attempts, 3);
    await clock.pass(10 * MINUTE);
    assert.equal(fcm.attempts, 6);

    fcm.failSends = null;
    await addNote();
    await clock.pass(BURST);
    assert.equal(member.heard().length, 1);
  });

  const hangs = {
    'a send that hangs': { failSends: 'hang' },
    'a reply that stops halfway': { failSends: { status: 200, stall: true } },
    'a sign-in that hangs': { failSignIns: 'hang' },
  };
  for (const [name, hang] of Object.entries(hangs)) {
    test(`${name} holds up no write, and is tried again`, async (t) => {
      const { clock, fcm, logged, member, addNote } = await setUp(t);
      Object.assign(fcm, hang);
      await addNote();
      const stuck = clock.pass(BURST);
      await until(() => (hang.failSends ? fcm.attempts : fcm.signIns) === 1);
      await addNote('Birch Library');

      Object.assign(fcm, { failSends: null, failSignIns: null });
      await clock.pass(15 * SECOND);
      await stuck;
      await clock.pass(5 * MINUTE);
      assert.deepEqual(
        member.heard().map(({ type }) => type),
        ['routeDayChanged'],
      );
      assert.match(logged.join(), /did not answer in time/);
    });
  }

  test('a hanging send does not keep the server from stopping', async (t) => {
    const { app, clock, fcm, logged, addNote } = await setUp(t);
    fcm.failSends = 'hang';
    await addNote();
    const stuck = clock.pass(BURST);
    await until(() => fcm.attempts === 1);
    await app.close();
    await stuck;
    await clock.pass(10 * MINUTE);
    assert.deepEqual([fcm.attempts, logged], [1, []]);
  });

  test('an access token that stops working is replaced', async (t) => {
    const { clock, fcm, member, addNote } = await setUp(t);
    await addNote();
    await clock.pass(BURST);
    fcm.revokeAccess();
    await addNote();
    await clock.pass(5 * MINUTE);
    assert.deepEqual([member.heard().length, fcm.signIns], [2, 2]);
  });

  test('a key that Google does not know is logged, without the key', async (t) => {
    const { env: another } = await startFcm(t);
    const { clock, fcm, logged, addNote } = await setUp(t, (env) => ({
      ...env,
      FIREBASE_SERVICE_ACCOUNT: another.FIREBASE_SERVICE_ACCOUNT,
    }));
    await addNote();
    await clock.pass(BURST);
    assert.equal(fcm.attempts, 0);
    assert.deepEqual(logged, ['Firebase took no message: invalid_grant: Invalid JWT.']);
  });
});

describe('the settings', () => {
  test('without a service account, a token is kept and nothing is sent', async (t) => {
    const fcm = await startFcm(t);
    const clock = createVirtualClock(Date.now());
    const server = await startServer(t, { clock, env: { FIREBASE_URL: fcm.url } });
    const [lead, member] = [await signedInAs(server, 'lead'), await signedInAs(server, 'member')];
    const { body } = await member.request('PUT', '/push-token', { token: fcm.newToken() });
    await lead.send('complete', server.stop('Alder Court'));
    await clock.pass(MINUTE);
    assert.deepEqual([body, fcm.signIns, fcm.attempts], [{ enabled: false }, 0, 0]);
  });

  test('the server does not start on settings that cannot work', async (t) => {
    const { env } = await startFcm(t);
    const { business } = await seedBusiness(t);
    const start = (settings) => buildApp(business, { env: { ...env, ...settings } });
    const account = JSON.parse(readFileSync(env.FIREBASE_SERVICE_ACCOUNT, 'utf8'));
    const file = join(scratchDir(t), 'key.json');

    await assert.rejects(start({ FIREBASE_URL: 'nowhere' }), /FIREBASE_URL must be/);
    await assert.rejects(start({ FIREBASE_SERVICE_ACCOUNT: file }), /cannot be read \(ENOENT\)/);
    const appsFile = { project_info: { project_id: account.project_id } };
    for (const content of ['', appsFile, { ...account, private_key: 'cut short' }]) {
      writeFileSync(file, JSON.stringify(content));
      await assert.rejects(
        start({ FIREBASE_SERVICE_ACCOUNT: file }),
        /not a service account's key/,
      );
    }
  });
});
