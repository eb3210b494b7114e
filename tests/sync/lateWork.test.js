/** Late work counts only for what the server knows that its phone held. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { addDays, utcTimestamp } from '../../src/utils/rules/dates.js';
import { actionsOf, createWorld, DAY, MINUTE, seedWorld, startDay } from '../simulation/world.js';
import { emailOf, ROWS } from '../support/business.js';

const change = (world, changes) => changeUser(world.business, emailOf('lead'), changes);
const OLD_SKIP = { reason: 'weather', context: { readAt: utcTimestamp(0) } };

async function withLastMonth(t) {
  const seedDir = await seedWorld(t, [...ROWS, { ...ROWS[0], Customer: 'Old', day: -30 }]);
  const world = await createWorld(t, { seedDir });
  const phone = await world.phoneOf('lead');
  const { accessToken, refreshToken } = await world.signIn('lead');
  const headers = { authorization: `Bearer ${accessToken}` };
  const read = await world.app.inject({
    url: `/api/days?from=${addDays(world.today, -30)}`,
    headers,
  });
  return { world, phone, old: read.json().days[0].stops[0], send: world.apiWith(refreshToken) };
}

for (const [what, changes] of [
  ['deactivated', { active: false }],
  ['demoted', { role: 'member' }],
  ['moved', { crew: 'Elm' }],
]) {
  test(`a ${what} lead's old token can skip today's stop, but not last month's`, async (t) => {
    const { world, old, send } = await withLastMonth(t);
    await change(world, changes);

    assert.match(await send('skip', old.id, OLD_SKIP), /otherCrew|leadsSkip/);
    assert.equal(await send('skip', world.stop('Alder Court').id, OLD_SKIP), undefined);
  });
}

test('a former role ends for good a week after its phone was told', async (t) => {
  const { world, phone, send } = await withLastMonth(t);
  await change(world, { role: 'member' });
  await world.clock.pass(MINUTE);
  phone.kill();
  await world.clock.pass(8 * DAY);

  assert.equal(await send('skip', world.stop('Alder Court').id, OLD_SKIP), 'leadsSkip');
});

test('a phone that was away for twelve days still delivers its work after a move', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  phone.kill();
  await world.clock.pass(12 * DAY);
  await change(world, { crew: 'Elm' });
  phone.radio.heal();
  await world.clock.finish(phone.launch());
  await world.clock.pass(MINUTE);

  assert.equal(world.stop('Alder Court').status, 'completed');
});

for (const [what, ...changes] of [
  ['a new password', { password: 'another-made-up-one' }],
  ['being deactivated and reactivated', { active: false }, { active: true }],
]) {
  test(`after ${what}, a phone that had no signal reads nothing more`, async (t) => {
    const { world, phone, act, alder } = await startDay(t);
    phone.setSignal(false);
    await act.complete(alder);
    for (const one of changes) await change(world, one);
    phone.setSignal(true);
    await world.clock.pass(MINUTE);

    assert.equal(phone.phase, 'signedOut');
    assert.doesNotMatch([...phone.storage.values()].join(), /Gate code/);
    if (changes[0].password)
      await world.clock.finish(phone.session.signIn({ email: emailOf('lead'), ...changes[0] }));
    await world.clock.pass(MINUTE);
    assert.equal(world.stop('Alder Court').status, 'completed');
  });
}

test('a crew reads no gate codes beyond its present days', async (t) => {
  const { phone, old } = await withLastMonth(t);

  assert.deepEqual(
    [old.customerName, old.accessNotes, phone.stop('Alder Court').accessNotes],
    ['Old', '', 'Gate code 2468'],
  );
});

test('completing a finished stop again changes neither its proof nor its services', async (t) => {
  const { world, phone, alder } = await startDay(t);
  await actionsOf(world, phone).complete(alder);
  await world.clock.pass(MINUTE);
  const proof = ({ completedAt, completedBy, services }) => [completedAt, completedBy, services];
  const before = proof(world.stop('Alder Court'));
  const send = await world.apiOf('member');

  await send('complete', alder, { context: { services: ['Regrade'] } });
  assert.deepEqual(proof(world.stop('Alder Court')), before);
  await send('complete', alder, { context: { services: ['Regrade'], clockErrorMs: DAY } });
  assert.deepEqual(proof(world.stop('Alder Court')), before);
  const readAt = new Date(world.clock.now()).toISOString();
  await send('complete', alder, { context: { readAt, clockErrorMs: DAY } });
  assert.deepEqual(proof(world.stop('Alder Court')), before);
});
