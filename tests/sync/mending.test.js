/** Putting a wrong photo or a wrong skip right, and late work against the office's changes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../src/utils/rules/dates.js';
import { overruledChange } from '../../src/utils/rules/stops.js';
import { answering } from '../simulation/radio.js';
import { HOUR, MINUTE, startDay } from '../simulation/world.js';

const WEATHER = { reason: 'weather', detail: '' };

async function reconnect(world, phone) {
  phone.setSignal(true);
  await world.clock.pass(1_000);
}

test("a lead's removal beats the author's late upload, and the office can still see the photo", async (t) => {
  const { world, act, alder, picture } = await startDay(t);
  const member = await world.phoneOf('member');
  member.radio.fail('/photos', { deliveries: 1, lateMs: 30_000 });
  const id = await world.clock.finish(member.crew.addPhoto(alder, 'before', picture));
  await world.clock.pass(1_000);

  await act.removePhoto(alder, id);
  await world.clock.pass(MINUTE);

  const { photos, removedPhotos } = world.stop('Alder Court');
  assert.deepEqual([photos, removedPhotos[0].received], [[], 'full']);
  assert.deepEqual([member.stop('Alder Court').photos, member.shown.unsent], [[], []]);
  assert.deepEqual((await world.office('GET', `/photos/${id}`)).rawPayload, picture);
});

test('a photo is mended without signal by its author or a lead, on its day only', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const member = await world.phoneOf('member');
  phone.setSignal(false);
  const id = await photo(alder);
  await act.setPhotoPhase(alder, id, 'after');
  await reconnect(world, phone);
  assert.equal(world.stop('Alder Court').photos[0].phase, 'after');

  await assert.rejects(world.clock.finish(member.crew.removePhoto(alder, id)), /notYourPhoto/);
  await world.clock.pass(17 * HOUR);
  await assert.rejects(act.removePhoto(alder, id), /notItsDay/);
});

test('a lead puts a skipped stop back on its day, without touching a completion', async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  const member = await world.phoneOf('member');
  phone.setSignal(false);
  await world.clock.finish(member.crew.complete(birch));
  for (const stopId of [alder, birch]) await act.skip(stopId, WEATHER);
  await reconnect(world, phone);
  assert.equal(overruledChange(phone.stop('Birch Library'), phone.shown.user.id).status, 'skipped');
  await assert.rejects(world.clock.finish(member.crew.unskip(alder)), /leadsUnskip/);
  await world.clock.pass(HOUR);

  await act.unskip(alder);
  await assert.rejects(act.unskip(birch), /notASkip/);
  await world.clock.pass(1_000);

  assert.deepEqual(
    world.route().map(({ status }) => status),
    ['scheduled', 'completed', 'scheduled'],
  );
});

test('a move beats a late skip, and never a late completion', async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  const later = addDays(world.today, 2);
  phone.setSignal(false);
  await world.office('PUT', '/move', { stopIds: [alder, birch], date: later });
  await world.clock.pass(MINUTE);
  await act.skip(alder, WEATHER);
  await act.complete(birch);

  await reconnect(world, phone);

  assert.deepEqual(
    ['Alder Court', 'Birch Library'].map(phone.stop).map(({ date, status }) => [date, status]),
    [
      [later, 'scheduled'],
      [world.today, 'completed'],
    ],
  );
});

test('a late completion keeps the services that the crew saw', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.setSignal(false);
  await act.complete(alder);
  await world.office('PUT', `/stops/${alder}`, { services: ['Aerate'] });

  await reconnect(world, phone);

  assert.deepEqual(world.stop('Alder Court').services, ['Mow', 'Edge']);
});

test('a photo that failed before the server had even its record can be removed', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  for (const path of ['/operations', '/previews', '/photos'])
    phone.radio.fail(path, answering(503));
  const id = await photo(alder);
  await world.clock.pass(13 * MINUTE);
  assert.equal(phone.shown.unsent[0].state, 'failed');
  phone.radio.heal();

  await act.removePhoto(alder, id);
  await world.clock.pass(1_000);

  assert.deepEqual(
    world.stop('Alder Court').removedPhotos.map((removed) => removed.id),
    [id],
  );
});

test('Undo also takes back a completion or a skip that was refused, so no retry records it', async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  phone.radio.fail('/operations', answering(404, 'unknownStop'), 2);
  const completion = await act.complete(alder);
  await world.clock.pass(1_000);
  await act.skip(birch, WEATHER);
  await world.clock.pass(1_000);

  await act.undo(alder, completion);
  await act.unskip(birch);
  await act.retryAll();
  await world.clock.pass(1_000);

  assert.deepEqual([world.operationCount(), phone.shown.unsent], [0, []]);
});

test("a removal after the stop's day is refused at the tap, though the photo is still unsent", async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.setSignal(false);
  const id = await photo(alder);
  await world.clock.pass(17 * HOUR);

  await assert.rejects(act.removePhoto(alder, id), /notItsDay/);
});
