import assert from 'node:assert/strict';
import { test } from 'node:test';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { answering, FATES } from '../simulation/radio.js';
import { MINUTE, startDay } from '../simulation/world.js';
import { credentialsOf } from '../support/business.js';

const tokenCount = ({ business }) =>
  business.db.all("SELECT * FROM tokens WHERE kind <> 'office'").length;

test('a 401 triggers one refresh, however many requests meet it', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.setSignal(false);
  await photo(alder);
  await photo(alder);
  world.business.db.run("DELETE FROM tokens WHERE kind = 'access'");

  phone.setSignal(true);
  await world.clock.pass(1_000);

  assert.equal(phone.radio.sent('/auth/refresh').length, 1);
  assert.equal(world.operationCount(), 2);
});

test('with a stale access token, completions still arrive in the first request', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  await world.clock.pass(20 * MINUTE);
  phone.radio.fail('/auth/refresh', FATES.requestStalls);

  phone.setSignal(true);
  await world.clock.pass(100);

  assert.equal(world.operationCount(), 1);
});

for (const [trouble, fate] of [
  ['a lost refresh reply', FATES.replyLost],
  ['a 5xx on refresh', answering(503)],
  ["a stranger's 401 on refresh", FATES.proxyAsksPassword],
]) {
  test(`${trouble} signs nobody out`, async (t) => {
    const { world, phone, photo, alder } = await startDay(t);
    await world.clock.pass(20 * MINUTE);
    phone.radio.fail('/auth/refresh', fate, 2);

    await photo(alder);
    await world.clock.pass(MINUTE);

    assert.deepEqual([phone.phase, world.operationCount()], ['signedIn', 1]);
  });
}

test('a refused refresh holds the writes and leads to Sign-in; only the same user sends them', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.setSignal(false);
  await photo(alder);
  await act.complete(alder);
  revokeAllTokens(world.business, world.user('lead').id);

  phone.setSignal(true);
  await world.clock.pass(MINUTE);
  assert.deepEqual(phone.session.store.getState(), {
    phase: 'signedOut',
    problem: { code: 'sessionEnded' },
    waiting: [{ name: 'Test Lead', count: 2, needsSignIn: true }],
  });

  await phone.signIn('member');
  await world.clock.pass(20 * MINUTE);
  assert.deepEqual(
    [phone.shown.unsent, phone.stop('Alder Court').status, world.operationCount()],
    [[], 'scheduled', 0],
  );

  await world.clock.finish(phone.session.signOut());
  await phone.signIn('lead');
  assert.deepEqual(
    [world.stop('Alder Court').completedBy, world.operationCount()],
    [world.user('lead').id, 2],
  );
});

test('sign-out wipes gate codes at once; with signal, waiting work arrives and the token is revoked', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.setSignal(false);
  await photo(alder);
  assert.match([...phone.storage.values()].join(), /Gate code/);

  await world.clock.finish(phone.session.signOut());
  await world.clock.finish(phone.launch());
  await world.clock.pass(MINUTE);
  assert.doesNotMatch([...phone.storage.values()].join(), /Gate code|example\.test/);
  assert.deepEqual(phone.session.store.getState(), {
    phase: 'signedOut',
    problem: null,
    waiting: [{ name: 'Test Lead', count: 1, needsSignIn: false }],
  });

  phone.radio.heal();
  await world.clock.pass(MINUTE);
  assert.equal(world.stop('Alder Court').photos[0].received, 'full');
  assert.deepEqual(
    [phone.secret, tokenCount(world), phone.session.store.getState().waiting],
    [null, 0, []],
  );
  assert.deepEqual([phone.outboxKeys(), phone.copyIds().length, phone.files.size], [[], 1, 1]);
  assert.doesNotMatch([...phone.storage.values()].join(), /Test Lead/);
});

test('a sign-out without signal or work revokes the token when signal returns', async (t) => {
  const { world, phone } = await startDay(t);
  phone.setSignal(false);
  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(MINUTE);

  phone.setSignal(true);
  await world.clock.pass(1_000);

  assert.deepEqual([phone.secret, tokenCount(world)], [null, 0]);
});

test('a typed note survives an ended session, for its author alone', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  await act.saveDraft(alder, 'Half a tho');
  revokeAllTokens(world.business, world.user('lead').id);
  await world.clock.pass(2 * MINUTE);

  await phone.signIn('member');
  assert.equal(await act.readDraft(alder), '');
  await world.clock.finish(phone.session.signOut());
  await phone.signIn('lead');
  assert.equal(await act.readDraft(alder), 'Half a tho');
});

test('the log tells what happened, with no token or gate code', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/operations', answering(507, 'diskFull'), 1);
  await act.addNote(alder, 'Gate code 2468');
  await world.clock.pass(MINUTE);
  const { refreshToken } = JSON.parse(phone.secret);
  const detail = `Bad "Gate code oak" near 2468 and ${refreshToken}`;
  phone.session.log.note('crash', { code: 'unexpected', params: { detail } });

  const lines = phone.session.log
    .text()
    .split('\n')
    .map((line) => line.replace(/^\S+ /, ''));

  assert.deepEqual(lines.slice(-2), [
    'records not sent diskFull',
    'crash unexpected Bad … near … and …',
  ]);
});

test('a read that arrives after sign-out stores nothing', async (t) => {
  const { world, phone } = await startDay(t);
  phone.radio.fail('/changes', FATES.slowReply);
  phone.crew.refetch();

  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(MINUTE);

  assert.deepEqual(
    [...phone.storage.keys()].filter((key) => !key.startsWith('clock/')),
    [],
  );
});

test('a keychain entry that outlived the app signs nobody in', async (t) => {
  const { world, phone } = await startDay(t);
  phone.storage.clear();

  await world.clock.finish(phone.launch());
  await world.clock.pass(1_000);

  assert.deepEqual([phone.phase, phone.secret, tokenCount(world)], ['signedOut', null, 0]);
});

test('a sign-in that is cut short does not revive the token that a full phone left stored', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const signIn = () => phone.session.signIn(credentialsOf('lead'));
  await act.complete(alder);
  phone.diskFull = true;
  const stored = phone.secret;
  const ending = phone.session.signOut();
  await assert.rejects(world.clock.finish(ending.then(signIn)));
  await world.clock.pass(1_000);
  assert.equal(phone.secret, stored);

  Object.assign(phone, { diskFull: false, writesUntilKilled: 1 });
  signIn();
  await world.clock.pass(1_000);
  assert.equal(phone.phase, 'killed');
  await world.clock.finish(phone.launch());
  assert.equal(phone.phase, 'signedOut');
  await world.clock.pass(MINUTE);

  assert.deepEqual([phone.secret, tokenCount(world), world.operationCount()], [null, 0, 1]);
});
