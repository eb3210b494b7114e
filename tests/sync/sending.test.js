/** The order and timing of sending, and what each kind of failure means. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answering, FATES, PROXY_REFUSES_SIZE } from '../simulation/radio.js';
import { MINUTE, startDay } from '../simulation/world.js';

const gapsInSeconds = (requests) =>
  requests.slice(1).map(({ at }, n) => Math.floor((at - requests[n].at) / 1000));
const statesOf = (phone) => phone.shown.unsent.map(({ state }) => state);
const receivedOf = (world) => world.stop('Alder Court').photos.map(({ received }) => received);
const slowUpload = (lateMs) => ({ deliveries: 1, lateMs, progressEveryMs: 10_000 });

test('all waiting records go first in one request, then all previews in one, then photos four at a time', async (t) => {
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
  assert.deepEqual([laterBatches, phone.radio.sent('/previews').length], [[], 1]);
  assert.deepEqual(receivedOf(world), Array(5).fill('preview'));
  assert.deepEqual(
    phone.radio.sent('/photos').map(({ at }) => at > batch.at),
    [true, true, true, true],
  );
  await world.clock.pass(MINUTE);
  assert.deepEqual([world.operationCount(), receivedOf(world)], [8, Array(5).fill('full')]);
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
  assert.deepEqual(receivedOf(world), ['preview', 'preview']);
  assert.equal(phone.shown.uploading[photoId], 0.1);
  await world.clock.pass(5 * MINUTE);
  assert.deepEqual(receivedOf(world), ['full', 'full']);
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
    assert.deepEqual(phone.shown.unsent, []);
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
    phone.shown.unsent.map(({ state, problem }) => [state, problem.message]),
    [['failed', 'Answered 503']],
  );
  assert.equal(phone.fullPhotos().length, 1);

  await act.retry(id);
  await world.clock.pass(1_000);
  assert.deepEqual(receivedOf(world), ['full']);
  await world.backUp();
  await world.clock.pass(2 * MINUTE);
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
    await photo(alder);
    await world.clock.pass(60 * MINUTE);

    assert.deepEqual(
      phone.shown.unsent.map(({ state, problem }) => [state, problem.message]),
      [['failed', `Answered ${status}`]],
    );
    assert.deepEqual(receivedOf(world).sort(), ['full', 'preview']);
    assert.equal(phone.fullPhotos().length, 2);
  });
}

test('a refused record stays visible with its reason, and the rest of its batch lands', async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  phone.setSignal(false);
  await act.skip(alder, { reason: 'weather', detail: '' });
  await act.complete(birch);
  world.business.db.run("UPDATE users SET role = 'member'");

  phone.setSignal(true);
  await world.clock.pass(1_000);

  assert.deepEqual(
    phone.shown.unsent.map(({ customerName, problem }) => [customerName, problem]),
    [['Alder Court', { code: 'leadsSkip' }]],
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

test('under 503s, returning to the app four times takes nothing from the 12.5 minutes', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', answering(503));
  await photo(alder);
  for (let n = 0; n < 4; n++) {
    await world.clock.pass(2_000);
    phone.foreground();
  }

  await world.clock.pass(12 * MINUTE);
  assert.deepEqual(statesOf(phone), ['queued']);
  await world.clock.pass(MINUTE);
  assert.deepEqual(statesOf(phone), ['failed']);
});

test('a suspension spends no retry', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', slowUpload(20_000));
  await photo(alder);
  for (let n = 0; n < 8; n++) {
    await world.clock.pass(8_000);
    phone.suspend();
    await world.clock.pass(15 * MINUTE);
    phone.foreground();
  }
  assert.deepEqual(statesOf(phone), ['queued']);

  await world.clock.pass(30_000);
  assert.deepEqual(statesOf(phone), []);
});

test('a waiting item shows its last reason, and can be sent now', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/operations', answering(507, 'diskFull'), 4);
  const id = await act.complete(alder);
  await world.clock.pass(5 * MINUTE);
  assert.deepEqual(phone.shown.unsent[0].problem, { code: 'diskFull' });

  await act.retry(id);
  await world.clock.pass(200);

  assert.deepEqual([world.operationCount(), phone.shown.unsent], [1, []]);
});

test('a lost preview holds nothing up', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/previews', answering(500));
  await photo(alder);
  await world.clock.pass(1_000);

  assert.deepEqual([receivedOf(world), phone.shown.unsent], [['full'], []]);
});

for (const [code, cause] of [
  ['fileMissing', ({ phone }) => phone.files.delete(phone.fullPhotos()[0])],
  ['proxyTooLarge', ({ phone }) => phone.radio.fail('/photos', PROXY_REFUSES_SIZE)],
]) {
  test(`a photo that can never be sent says why, and Discard frees its place: ${code}`, async (t) => {
    const day = await startDay(t);
    const { world, phone, act, photo, alder } = day;
    phone.setSignal(false);
    const id = await photo(alder);
    cause(day);
    phone.setSignal(true);
    await world.clock.pass(1_000);
    assert.deepEqual([statesOf(phone), phone.shown.unsent[0].problem], [['failed'], { code }]);

    await act.discard(id);
    await world.clock.pass(1_000);
    await act.refetch();

    assert.deepEqual([phone.stop('Alder Court').photos, receivedOf(world)], [[], []]);
    assert.deepEqual([phone.shown.unsent, phone.outboxKeys(), phone.files.size], [[], [], 0]);
  });
}

test('a phone too full to save a confirmation says so, and keeps the photo', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  await photo(alder);
  phone.diskFull = true;
  await world.clock.pass(1_000);

  assert.deepEqual(
    [phone.shown.unsent[0].problem.code, phone.fullPhotos().length],
    ['notSaved', 1],
  );
});

test('completing again and then retrying a refused completion records one', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.radio.fail('/operations', answering(422), 1);
  const refused = await act.complete(alder);
  await world.clock.pass(1_000);

  await act.complete(alder);
  await act.retry(refused);
  await act.retryAll();
  await world.clock.pass(1_000);

  assert.deepEqual([world.stop('Alder Court').changes.length, phone.shown.unsent], [1, []]);
});

test('a phone that is too old for the server is told to update, and keeps its work', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const { serve } = world;
  world.serve = (request) =>
    serve({ ...request, headers: { ...request.headers, 'x-wire-version': '0' } });
  await photo(alder);
  await act.complete(alder);
  await world.clock.pass(60 * MINUTE);
  assert.deepEqual(
    [phone.shown.readProblem, statesOf(phone)],
    [{ code: 'updateApp' }, ['queued', 'queued']],
  );

  world.serve = serve;
  await world.clock.finish(phone.launch());
  await world.clock.pass(1_000);
  assert.deepEqual([world.operationCount(), statesOf(phone)], [2, []]);
});
