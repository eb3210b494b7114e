/** The order and timing of sending, and what each kind of failure means. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answering, FATES } from '../simulation/radio.js';
import { MINUTE, startDay } from '../simulation/world.js';

const gapsInSeconds = (requests) =>
  requests.slice(1).map(({ at }, n) => Math.floor((at - requests[n].at) / 1000));
const statesOf = (phone) => phone.shown.unsent.map(({ state }) => state);
const slowUpload = (lateMs) => ({ deliveries: 1, lateMs, progressEveryMs: 10_000 });

test('all waiting records go first in one request, then photos two at a time', async (t) => {
  const { world, phone, act, photo, alder, birch } = await startDay(t);
  phone.setSignal(false);
  for (let n = 0; n < 5; n++) await photo(alder);
  await act.complete(alder);
  await act.addNote(birch, 'Dog in the yard');
  await act.complete(birch);
  phone.radio.fail('/photos', slowUpload(20_000));

  phone.setSignal(true);
  await world.clock.pass(10_000);

  const [batch, ...laterBatches] = phone.radio.sent('/operations');
  assert.deepEqual(
    JSON.parse(batch.payload).operations.map(({ type }) => type),
    ['complete', 'note', 'complete'],
  );
  assert.deepEqual(laterBatches, []);
  assert.deepEqual(
    phone.radio.sent('/photos').map(({ at }) => at > batch.at),
    [true, true],
  );
  await world.clock.pass(MINUTE);
  assert.equal(world.operationCount(), 8);
});

test('a stop completed during a slow upload does not wait for it', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', slowUpload(5 * MINUTE));
  const photoId = await photo(alder);
  await photo(alder);
  await world.clock.pass(30_500);

  await act.complete(alder);
  await world.clock.pass(200);

  assert.equal(world.stop('Alder Court').status, 'completed');
  assert.equal(world.stop('Alder Court').photos.length, 0);
  assert.equal(phone.shown.uploading[photoId], 0.1);
  await world.clock.pass(5 * MINUTE);
  assert.equal(world.stop('Alder Court').photos.length, 2);
  assert.equal(world.stop('Alder Court').status, 'completed');
  assert.equal(
    phone.radio.sent('/photos').length,
    2,
    'an upload that keeps moving never times out',
  );
});

for (const [outage, fate, announced] of [
  ['airplane mode', FATES.requestLost, true],
  ['a link that the system still calls connected', FATES.requestStalls, false],
  ['a Wi-Fi login page', FATES.loginPage, false],
  ['a login page that answers in JSON', FATES.jsonLoginPage, false],
  ["a proxy's own 401", FATES.proxyAsksPassword, false],
]) {
  test(`20 minutes offline, then signal returns and nobody touches the phone: ${outage}`, async (t) => {
    const { world, phone, act, photo, alder } = await startDay(t);
    phone.radio.fate = fate;
    if (announced) phone.announce(false);
    await photo(alder);
    await act.complete(alder);
    await world.clock.pass(20 * MINUTE);
    assert.equal(phone.shown.online, false);
    assert.deepEqual(statesOf(phone), ['queued', 'queued']);
    assert.equal(phone.fullPhotos().length, 1);

    phone.radio.heal();
    await world.clock.pass(15_000);

    assert.equal(phone.shown.online, true);
    assert.equal(world.operationCount(), 2);
    assert.deepEqual([phone.shown.unsent, phone.fullPhotos()], [[], []]);
  });
}

test('a photo retries after 5 s, 30 s, 2 min and 10 min, then fails and stays until Retry', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', answering(503));
  const id = await photo(alder);
  await world.clock.pass(60 * MINUTE);

  assert.deepEqual(gapsInSeconds(phone.radio.sent('/photos')), [5, 30, 120, 600]);
  phone.radio.heal();
  await world.clock.finish(phone.launch());
  await world.clock.pass(60 * MINUTE);
  assert.deepEqual(
    phone.shown.unsent.map(({ state, reason }) => [state, reason]),
    [['failed', 'Answered 503']],
  );
  assert.equal(phone.fullPhotos().length, 1);

  await act.retry(id);
  await world.clock.pass(1_000);
  assert.equal(world.stop('Alder Court').photos[0].id, id);
  assert.deepEqual([...phone.files.keys()], [`${phone.shown.user.id}/${id}.thumb.jpg`]);
});

test('a 5xx keeps a record queued, at the last interval for as long as it takes', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/operations', answering(500), 6);
  await act.complete(alder);
  await world.clock.pass(60 * MINUTE);

  assert.deepEqual(gapsInSeconds(phone.radio.sent('/operations')), [5, 30, 120, 600, 600, 600]);
  assert.equal(world.stop('Alder Court').status, 'completed');
});

test('a timeout keeps the item queued on the backoff schedule, and the repeat is not doubled', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', FATES.replyStalls, 2);
  await photo(alder);
  await world.clock.pass(5 * MINUTE);

  assert.deepEqual(gapsInSeconds(phone.radio.sent('/photos')), [60 + 5, 60 + 30]);
  assert.deepEqual([world.operationCount(), statesOf(phone)], [1, []]);
});

for (const status of [409, 422]) {
  test(`a ${status} marks the item failed at once, and blocks no other`, async (t) => {
    const { world, phone, photo, alder } = await startDay(t);
    phone.radio.fail('/photos', answering(status), 1);
    await photo(alder);
    const second = await photo(alder);
    await world.clock.pass(60 * MINUTE);

    assert.deepEqual(
      phone.shown.unsent.map(({ state, reason }) => [state, reason]),
      [['failed', `Answered ${status}`]],
    );
    assert.deepEqual(
      world.stop('Alder Court').photos.map(({ id }) => id),
      [second],
    );
    assert.equal(phone.fullPhotos().length, 1);
  });
}

test('a refused record stays visible with its reason, and the rest of its batch lands', async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  phone.setSignal(false);
  await act.skip(alder, { reason: 'Weather', detail: '' });
  await act.complete(birch);
  world.business.db.run("UPDATE users SET role = 'member'");

  phone.setSignal(true);
  await world.clock.pass(1_000);

  assert.deepEqual(
    phone.shown.unsent.map(({ customerName, reason }) => [customerName, reason]),
    [['Alder Court', 'Only a crew lead can skip a stop.']],
  );
  assert.equal(phone.stop('Alder Court').status, 'scheduled');
  assert.equal(world.stop('Birch Library').status, 'completed');
});

for (const [event, wake] of [
  ['coming to the foreground', (phone) => phone.foreground()],
  ['reconnecting', (phone) => phone.announce(true)],
]) {
  test(`${event} cuts a backoff short`, async (t) => {
    const { world, phone, act, alder } = await startDay(t);
    phone.radio.fail('/operations', answering(503), 4);
    await act.complete(alder);
    await world.clock.pass(5 * MINUTE);
    assert.equal(world.operationCount(), 0);

    wake(phone);
    await world.clock.pass(100);

    assert.equal(world.operationCount(), 1);
  });
}

test('a reply that names another id or size confirms nothing', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const replying = (body) => ({
    deliveries: 0,
    instead: { status: 200, body: JSON.stringify(body) },
  });
  phone.setSignal(false);
  await act.complete(alder);
  const id = await photo(alder);
  phone.radio.fail('/operations', replying({ results: [{ id, refusal: null }] }));
  phone.radio.fail('/photos', replying({ id, size: 1 }));

  phone.setSignal(true);
  await world.clock.pass(MINUTE);

  assert.deepEqual(statesOf(phone), ['queued', 'queued']);
  assert.equal(phone.fullPhotos().length, 1);
});
