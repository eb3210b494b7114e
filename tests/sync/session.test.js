import assert from 'node:assert/strict';
import { test } from 'node:test';
import { revokeAllTokens } from '../../server/data/tokens.js';
import { answering, FATES } from '../simulation/radio.js';
import { MINUTE, startDay } from '../simulation/world.js';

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
  assert.deepEqual(phone.session.store.getState(), { phase: 'signedOut', expired: true });
  assert.equal(phone.radio.sent('/auth/refresh').length, 1);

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

test('sign-out wipes tokens and gate codes, revokes the session, and keeps unsent work', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  await photo(alder);
  await world.clock.pass(1_000);
  await world.clock.finish(phone.crew.refetch());
  phone.radio.fail('/photos', answering(503));
  await photo(alder);
  assert.match([...phone.storage.values()].join(), /Gate code/);

  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(1_000);

  assert.doesNotMatch([...phone.storage.values()].join(), /Gate code|example\.test/);
  assert.deepEqual([phone.secret, tokenCount(world)], [null, 0]);
  assert.deepEqual([phone.storage.size, phone.files.size], [1, 2]);
});

test('a read that arrives after sign-out stores nothing', async (t) => {
  const { world, phone } = await startDay(t);
  phone.radio.fail('/days', FATES.slowReply);
  phone.crew.refetch();

  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(MINUTE);

  assert.equal(phone.storage.size, 0);
});

test('a keychain entry that outlived the app signs nobody in', async (t) => {
  const { world, phone } = await startDay(t);
  phone.storage.clear();

  await world.clock.finish(phone.launch());

  assert.deepEqual([phone.phase, phone.secret], ['signedOut', null]);
});
