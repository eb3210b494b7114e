/** What the phone stores, and what it shows from it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../src/utils/rules/dates.js';
import { FATES } from '../simulation/radio.js';
import { HOUR, MINUTE, startDay } from '../simulation/world.js';

test('every write goes to the local store first, survives a restart offline, and syncs later', async (t) => {
  const { world, phone, act, photo, alder, birch } = await startDay(t);
  phone.setSignal(false);
  await photo(alder);
  await act.complete(alder);
  await act.addNote(alder, 'Latch is loose');
  await act.skip(birch, { reason: 'weather', detail: '' });
  await act.requestDeletion();
  assert.equal(phone.outboxKeys().length, 5);

  await world.clock.finish(phone.launch());
  const { status, notes, photos } = phone.stop('Alder Court');
  assert.deepEqual([status, notes.length, photos.length], ['completed', 1, 1]);
  assert.equal(phone.stop('Birch Library').skipReason, 'Weather');

  await world.clock.pass(MINUTE);
  phone.setSignal(true);
  await world.clock.pass(1_000);
  assert.equal(world.operationCount(), 5);
});

test('a full phone is an error, never a success', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.diskFull = true;

  await assert.rejects(act.complete(alder), /notSaved/);
  await assert.rejects(photo(alder), /notSaved/);

  await world.clock.pass(MINUTE);
  assert.deepEqual([phone.stop('Alder Court').status, world.operationCount()], ['scheduled', 0]);
});

test('a double tap completes once', async (t) => {
  const { world, phone, alder } = await startDay(t);

  const taps = await world.clock.finish(
    Promise.allSettled([phone.crew.complete(alder), phone.crew.complete(alder)]),
  );

  assert.deepEqual(
    taps.map(({ status }) => status),
    ['fulfilled', 'rejected'],
  );
  assert.equal(phone.outboxKeys().length, 1);
});

test('an entry that cannot be read is kept with its photo, and blocks no other', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.setSignal(false);
  await photo(alder);
  const [key] = phone.outboxKeys();
  const fromTheFuture = phone.storage.get(key).replace('"format":3', '"format":4');
  phone.storage.set(key, fromTheFuture);
  phone.radio.heal();

  await world.clock.finish(phone.launch());
  await act.complete(alder);
  await world.clock.pass(MINUTE);
  await act.refetch();

  assert.equal(phone.shown.unreadableCount, 1);
  assert.deepEqual([phone.storage.get(key), phone.files.size], [fromTheFuture, 2]);
  assert.equal(world.stop('Alder Court').status, 'completed');
});

test('a read that left before a confirmation neither hides the work nor replaces a newer read', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/changes', FATES.slowReply, 2);
  phone.crew.refetch();
  await world.clock.pass(5_000);
  phone.crew.refetch();
  await world.clock.pass(1_000);
  await act.complete(alder);

  await world.clock.pass(7_000);
  assert.equal(phone.stop('Alder Court').status, 'completed');
  await act.refetch();
  assert.deepEqual(phone.outboxKeys(), []);
  await world.clock.pass(MINUTE);
  assert.equal(phone.stop('Alder Court').status, 'completed');
});

test('a completion changes its own stop and no other', async (t) => {
  const { phone, act, photo, alder, birch } = await startDay(t);
  phone.setSignal(false);
  await photo(birch);
  const before = phone.shown.stopsByDate.get(phone.shown.today);

  await act.complete(alder);

  const after = phone.shown.stopsByDate.get(phone.shown.today);
  assert.deepEqual(
    after.map((stop, n) => stop === before[n]),
    [false, true, true],
  );
});

test("today follows the phone's date at midnight, and yesterday's work still syncs", async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  await world.clock.pass(15 * HOUR + 58 * MINUTE);
  phone.setSignal(false);
  await photo(alder);
  await act.complete(alder);

  await world.clock.pass(3 * MINUTE);
  const { today, stopsByDate } = phone.shown;
  assert.equal(today, addDays(world.today, 1));
  assert.deepEqual(
    stopsByDate.get(today).map((stop) => stop.customerName),
    ['Dogwood School'],
  );
  assert.equal(
    stopsByDate.get(addDays(today, 6)),
    undefined,
    'a day not fetched is not an empty day',
  );

  phone.setSignal(true);
  await world.clock.pass(1_000);
  await act.refetch();
  assert.equal(world.stop('Alder Court').status, 'completed');
  await world.clock.pass(1_000);
  await world.backUp();
  await act.refetch();
  await world.clock.pass(1_000);
  assert.equal(phone.files.size, 1, 'yesterday stays');
  await world.clock.pass(24 * HOUR);
  assert.equal(phone.files.size, 0, 'the thumbnail goes with its day');
});

test("today is the phone's date, not the server's, and is recomputed on foreground", async (t) => {
  const { world, phone } = await startDay(t);
  phone.clockErrorMs = -9 * HOUR;

  phone.foreground();

  assert.equal(phone.shown.today, addDays(world.today, -1));
});

test('the camera stops at ten a phase, but the server keeps what two offline phones overshoot', async (t) => {
  const { world, phone, photo, alder, picture } = await startDay(t);
  const second = await world.phoneOf('member');
  second.setSignal(false);
  for (let n = 0; n < 10; n++) await photo(alder);
  await assert.rejects(photo(alder), /photoLimit/);

  await world.clock.finish(second.crew.addPhoto(alder, 'before', picture));
  second.setSignal(true);
  await world.clock.pass(MINUTE);

  assert.equal(world.stop('Alder Court').photos.length, 11);
  assert.deepEqual(phone.shown.unsent, []);
});
