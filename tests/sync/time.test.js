/** A tap is dated when it happened, whatever the phone's clock and the link do. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { trueTapTime } from '../../server/work/tapTime.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { FATES } from '../simulation/radio.js';
import { HOUR, MINUTE, startDay } from '../simulation/world.js';

const completedAt = (world) => Date.parse(world.stop('Alder Court').completedAt);

for (const [when, isKnownBefore, restarts] of [
  ['it was slow before the signal went', true, false],
  ['it was slow before the signal went, and the app restarts', true, true],
  ['it went slow without signal', false, false],
  ['it went slow without signal, and the app restarts', false, true],
]) {
  test(`a completion beats an earlier skip, though a clock an hour slow corrects itself: ${when}`, async (t) => {
    const { world, act, alder } = await startDay(t);
    const member = await world.phoneOf('member');
    if (isKnownBefore) {
      member.clockErrorMs = -HOUR;
      await world.clock.finish(member.launch());
      await world.clock.pass(1_000);
    }
    member.setSignal(false);
    member.clockErrorMs = -HOUR;
    await act.skip(alder, { reason: 'weather', detail: '' });
    await world.clock.pass(30 * MINUTE);
    const tappedAt = world.clock.now();
    await world.clock.finish(member.crew.complete(alder));

    member.clockErrorMs = 0;
    if (restarts) await world.clock.finish(member.launch());
    member.setSignal(true);
    await world.clock.pass(MINUTE);

    assert.equal(world.stop('Alder Court').status, 'completed');
    assert.ok(Math.abs(completedAt(world) - tappedAt) <= 100);
  });
}

test('a clock that corrected itself before the tap is not corrected twice', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.clockErrorMs = -HOUR;
  await act.refetch();
  phone.setSignal(false);
  phone.clockErrorMs = 0;
  const tappedAt = world.clock.now();
  await act.complete(alder);
  await world.clock.pass(2 * HOUR);

  phone.setSignal(true);
  await world.clock.pass(1_000);

  assert.ok(Math.abs(completedAt(world) - tappedAt) <= 100);
});

test('a request that takes 6 s to arrive keeps its time, and does not beat a later tap', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const member = await world.phoneOf('member');
  phone.radio.fail('/operations', FATES.slowRequest);
  await act.skip(alder, { reason: 'weather', detail: '' });
  await world.clock.pass(2_000);
  const tappedAt = world.clock.now();
  await world.clock.finish(member.crew.complete(alder));
  await world.clock.pass(MINUTE);

  assert.deepEqual([world.operationCount(), completedAt(world)], [2, tappedAt]);
});

test("an upload that a proxy buffers for minutes keeps the photo's time", async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', { deliveries: 1, lateMs: 5 * MINUTE, progressEveryMs: 10_000 });
  const tappedAt = world.clock.now();
  await photo(alder);
  await world.clock.pass(6 * MINUTE);

  const [{ at, received }] = world.stop('Alder Court').photos;
  assert.deepEqual([Date.parse(at), received], [tappedAt, 'full']);
});

test('a stop in hand at midnight can be finished, and its Undo works', async (t) => {
  const { world, phone, act, photo, alder, birch } = await startDay(t);
  await world.clock.pass(new Date(2027, 5, 1, 23, 59, 57).getTime() - world.clock.now());
  const completion = await act.complete(birch);
  await world.clock.pass(5_000);
  assert.notEqual(phone.shown.today, world.today);

  await act.undo(birch, completion);
  await photo(alder);
  await act.addNote(alder, 'Finished by headlight');
  await act.complete(alder);
  await world.clock.pass(1_000);

  const { status, date, photos, notes } = world.stop('Alder Court');
  assert.deepEqual([status, date, photos.length, notes.length], ['completed', world.today, 1, 1]);
  assert.equal(world.stop('Birch Library').status, 'scheduled');
});

test('a tap keeps its time when its request is held up for minutes', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/operations', { deliveries: 1, lateMs: 3 * MINUTE }, 1);
  const tappedAt = world.clock.now();
  await act.complete(alder);
  phone.suspend();
  await world.clock.pass(4 * MINUTE);

  assert.equal(completedAt(world), tappedAt);
});

for (const [when, leave] of [
  ['closed', (phone) => phone.kill()],
  ['asleep', (phone) => phone.suspend()],
]) {
  test(`a fast clock is put right while the app is ${when}; work offline; restart`, async (t) => {
    const { world, phone, act, alder } = await startDay(t);
    phone.clockErrorMs = HOUR;
    await act.refetch();
    phone.setSignal(false);
    await world.clock.pass(1_000);
    leave(phone);
    await world.clock.pass(2 * HOUR);
    phone.clockErrorMs = 0;
    if (phone.isSuspended) phone.foreground();
    else await world.clock.finish(phone.launch());
    const tappedAt = world.clock.now();
    await act.complete(alder);
    await world.clock.pass(HOUR);

    phone.radio.heal();
    await world.clock.finish(phone.launch());
    await world.clock.pass(MINUTE);

    assert.equal(completedAt(world), tappedAt);
  });
}

test("a server whose clock is a year ahead does not move a tap's time", () => {
  const tappedAt = '2027-06-01T08:00:00.000Z';
  const [at, yearMs] = [Date.parse(tappedAt), 365 * 24 * HOUR];
  const receivedAt = at + yearMs;

  assert.equal(trueTapTime(tappedAt, { clockErrorMs: -yearMs }, { receivedAt }), at);
  const unmeasured = { clockErrorMs: 0, clockSteady: true };
  assert.equal(trueTapTime(tappedAt, unmeasured, { receivedAt, sentAt: tappedAt }), at);
});

test('a fast clock is put right during a short sleep; work offline; restart', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.clockErrorMs = HOUR;
  await act.refetch();
  phone.setSignal(false);
  phone.suspend();
  await world.clock.pass(20 * MINUTE);
  phone.clockErrorMs = 0;
  phone.foreground();
  const tappedAt = world.clock.now();
  await act.complete(alder);

  phone.radio.heal();
  await world.clock.finish(phone.launch());
  await world.clock.pass(MINUTE);

  assert.equal(completedAt(world), tappedAt);
});

test("a full phone whose date jumps ahead and back holds the right date's days", async (t) => {
  const { world, phone, act } = await startDay(t);
  const dates = () => [...phone.shown.stopsByDate.keys()];
  const before = dates();
  phone.diskFull = true;
  phone.clockErrorMs = 24 * HOUR;
  await act.refetch();

  Object.assign(phone, { diskFull: false, clockErrorMs: 0 });
  await act.refetch();
  await world.clock.pass(1_000);

  assert.deepEqual(dates(), before);
});

test('a slow refresh does not blur the measure of a clock that was set while the app was closed', async (t) => {
  const { world, phone, alder } = await startDay(t);
  phone.kill();
  phone.clockErrorMs = HOUR;
  phone.radio.fail('/auth/refresh', FATES.slowReply, 1);
  await world.clock.finish(phone.launch());
  await world.clock.pass(15_000);

  phone.radio.fail('/operations', FATES.slowRequest, 1);
  const tappedAt = world.clock.now();
  await world.clock.finish(phone.crew.complete(alder));
  await world.clock.pass(MINUTE);

  assert.ok(Math.abs(completedAt(world) - tappedAt) <= 100);
});

test("a clock that is set back over midnight does not put today's stop on yesterday", async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  await world.office('PUT', '/move', { stopIds: [alder], date: addDays(world.today, 1) });
  await world.clock.pass(MINUTE);
  phone.setSignal(false);
  await world.clock.pass(16 * HOUR);
  phone.clockErrorMs = -3 * HOUR;
  await act.addNote(birch, 'New sod');

  assert.equal(phone.shown.today, addDays(world.today, 1));
  await assert.rejects(act.complete(alder), /futureStop/);
});
