/** Work that waits while its author's account changes, or the server is restored. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser, eraseUser } from '../../server/accounts/accounts.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { createWorld, DAY, MINUTE, seedWorld, startDay } from '../simulation/world.js';
import { emailOf, ROWS } from '../support/business.js';

const change = (world, changes) => changeUser(world.business, emailOf('lead'), changes);

async function reconnect(world, phone) {
  phone.setSignal(true);
  await world.clock.pass(MINUTE);
}

test('notes from a lead who is made a member arrive, until the phone knows of it', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.addNote(alder, 'Before');
  await change(world, { role: 'member' });
  await world.clock.pass(MINUTE);
  await act.addNote(alder, 'After, not knowing');

  await reconnect(world, phone);

  assert.equal(world.stop('Alder Court').notes.length, 2);
  await assert.rejects(act.addNote(alder, 'Knowing'), /leadsNote/);
});

test('someone signs out with work waiting, and is taken off the crew: it arrives', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  await world.clock.finish(phone.session.signOut());
  await change(world, { crew: null });

  await reconnect(world, phone);

  assert.deepEqual([world.stop('Alder Court').status, phone.secret], ['completed', null]);
});

test('a sign-in that is turned away for having no crew still sends waiting work', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  revokeAllTokens(world.business, world.user('lead').id);
  await change(world, { crew: null });
  await reconnect(world, phone);
  assert.equal(world.operationCount(), 0);

  await assert.rejects(phone.signIn('lead'), /noCrew/);
  await world.clock.pass(1_000);

  assert.deepEqual([world.stop('Alder Court').status, phone.secret], ['completed', null]);
});

for (const [days, arriving] of [
  [6, 6],
  [8, 0],
]) {
  test(`an erased account's phone, back after ${days} days, sends ${arriving} photos and wipes itself`, async (t) => {
    const { world, phone, act, photo, alder } = await startDay(t);
    phone.setSignal(false);
    for (let n = 0; n < 6; n++) await photo(alder);
    await act.saveDraft(alder, 'Half a note');
    phone.kill();
    const { id } = world.user('lead');
    await eraseUser(world.business, id);
    await world.clock.pass(days * DAY);

    await world.clock.finish(phone.launch());
    await reconnect(world, phone);

    const full = world.stop('Alder Court').photos.filter(({ received }) => received === 'full');
    assert.deepEqual([full.length, phone.tracesOf(id)], [arriving, []]);
    assert.deepEqual(phone.session.store.getState(), {
      phase: 'signedOut',
      problem: { code: 'accountErased' },
      waiting: [],
    });
  });
}

test('a deactivated account sends its work, and its phone drops the route', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  await change(world, { active: false });

  await reconnect(world, phone);

  assert.deepEqual([world.stop('Alder Court').status, phone.secret], ['completed', null]);
  assert.doesNotMatch([...phone.storage.values()].join(), /Gate code/);
  assert.equal(phone.session.store.getState().problem.code, 'accountDeactivated');
});

test("after last night's backup is restored, waiting work finds its stop once the sheet is loaded again", async (t) => {
  const lastNight = await seedWorld(t, [{ Customer: 'Yesterday', day: -1 }]);
  const world = await createWorld(t, { seedDir: lastNight });
  world.load(ROWS);
  const phone = await world.phoneOf('lead');
  phone.setSignal(false);
  await world.clock.finish(phone.crew.complete(phone.stop('Alder Court').id));

  await world.restore(lastNight);
  await reconnect(world, phone);
  assert.equal(phone.phase, 'signedOut', 'a restore ends every session');
  await phone.signIn('lead');
  assert.equal((await world.office('GET', '/refill')).json().missingStops.length, 1);

  world.load(ROWS);
  await world.clock.pass(1_000);
  assert.deepEqual([world.stop('Alder Court').status, phone.shown.unsent], ['completed', []]);
});

test('waiting work finds its stop though its author has been moved since', async (t) => {
  const lastNight = await seedWorld(t, [{ Customer: 'Yesterday', day: -1 }]);
  const world = await createWorld(t, { seedDir: lastNight });
  world.load([ROWS[0]]);
  const phone = await world.phoneOf('lead');
  phone.setSignal(false);
  await world.clock.finish(phone.crew.complete(phone.stop('Alder Court').id));
  await world.restore(lastNight);
  await change(world, { crew: 'Elm' });
  await reconnect(world, phone);
  await phone.signIn('lead');

  world.load([ROWS[0]]);
  await world.clock.pass(6 * MINUTE);

  assert.deepEqual([world.stop('Alder Court').status, phone.shown.unsent], ['completed', []]);
});
