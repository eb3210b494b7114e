/** Two phones and the office, acting on one stop. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { HOUR, MINUTE, startDay } from '../simulation/world.js';
import { emailOf } from '../support/business.js';

async function reconnect({ world, phone }) {
  phone.setSignal(true);
  await world.clock.pass(1_000);
  await world.clock.finish(phone.crew.refetch());
}

for (const clockErrorMs of [0, 5 * HOUR, -5 * HOUR]) {
  for (const [later, status] of [
    ['reopen', 'scheduled'],
    ['completion', 'completed'],
  ]) {
    test(`a later ${later} wins, with the phone's clock ${clockErrorMs / HOUR} h off`, async (t) => {
      const day = await startDay(t);
      const { world, phone, act, alder } = day;
      const member = await world.phoneOf('member');
      phone.clockErrorMs = clockErrorMs;
      phone.setSignal(false);
      await world.clock.finish(member.crew.complete(alder));
      const moves = [
        () => act.complete(alder),
        () => world.office('PUT', `/stops/${alder}/reopen`),
      ];
      for (const move of later === 'reopen' ? moves : moves.reverse()) {
        await world.clock.pass(MINUTE);
        await move();
      }
      await world.clock.pass(MINUTE);

      await reconnect(day);

      assert.equal(world.stop('Alder Court').status, status);
      assert.deepEqual(phone.stop('Alder Court').changes, world.stop('Alder Court').changes);
    });
  }
}

test('a reopened stop shows as completed again at once, though the phone is hours behind', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.clockErrorMs = -5 * HOUR;
  await act.complete(alder);
  await world.clock.pass(MINUTE);
  await world.office('PUT', `/stops/${alder}/reopen`);
  await act.refetch();
  phone.setSignal(false);

  await act.complete(alder);

  assert.equal(phone.stop('Alder Court').status, 'completed');
});

test('a reorder cannot beat an offline completion', async (t) => {
  const day = await startDay(t);
  const { world, phone, act, alder } = day;
  phone.setSignal(false);
  await act.complete(alder);
  await world.clock.pass(MINUTE);
  const stopIds = world
    .route()
    .map(({ id }) => id)
    .reverse();
  await world.office('PUT', '/order', {
    crewId: phone.shown.user.crewId,
    date: world.today,
    stopIds,
  });

  await reconnect(day);

  assert.deepEqual(
    phone.shown.stopsByDate
      .get(world.today)
      .map(({ customerName, status }) => `${customerName} ${status}`),
    ['Cedar Dental scheduled', 'Birch Library scheduled', 'Alder Court completed'],
  );
});

test("Undo cancels only the completion that it names, not a crewmate's", async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const member = await world.phoneOf('member');
  phone.setSignal(false);
  await world.clock.finish(member.crew.complete(alder));
  await world.clock.pass(MINUTE);

  await act.undo(alder, await act.complete(alder));
  await reconnect({ world, phone });
  assert.equal(world.operationCount(), 3);

  assert.equal(world.stop('Alder Court').completedBy, world.user('member').id);
});

test("Undo's 10 s are judged at the tap, not on arrival", async (t) => {
  const day = await startDay(t);
  const { world, phone, act, alder, birch } = day;
  const [first, second] = [await act.complete(alder), await act.complete(birch)];
  await world.clock.pass(9_000);
  phone.setSignal(false);
  await act.undo(alder, first);
  await world.clock.pass(2_000);
  await assert.rejects(act.undo(birch, second), /undoTooLate/);
  await world.clock.pass(10 * MINUTE);

  await reconnect(day);

  assert.deepEqual(
    world.route().map(({ status }) => status),
    ['scheduled', 'completed', 'scheduled'],
  );
});

test('a stop on a future date cannot change status', async (t) => {
  const { phone, act } = await startDay(t);
  const { id } = phone.stop('Dogwood School');

  await assert.rejects(act.complete(id), /futureStop/);
  await assert.rejects(act.skip(id, { reason: 'weather', detail: '' }), /futureStop/);
  assert.deepEqual(phone.outboxKeys(), []);
});

test('work by someone since moved to another crew is kept, and their reads follow the new crew', async (t) => {
  const day = await startDay(t);
  const { world, phone, act, photo, alder } = day;
  phone.setSignal(false);
  await changeUser(world.business, emailOf('lead'), { crew: 'Elm' });
  await photo(alder);
  await act.complete(alder);

  await reconnect(day);

  assert.deepEqual(
    [world.stop('Alder Court').status, world.stop('Alder Court').photos.length],
    ['completed', 1],
  );
  assert.deepEqual(
    [...phone.shown.stopsById.values()].map((stop) => stop.customerName),
    ['Elm Crew Yard'],
  );
});
