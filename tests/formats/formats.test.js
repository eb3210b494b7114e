/**
 * Each numbered folder is a made-up business and a phone's unsent work, as that format stored them.
 * The folders never change: a later release must open them all.
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createPhone } from '../simulation/phone.js';
import { FATES } from '../simulation/radio.js';
import { createWorld, MINUTE } from '../simulation/world.js';

// The samples were made in UTC.
process.env.TZ = 'UTC';

const readSample = (file) => JSON.parse(readFileSync(new URL(file, import.meta.url)));

async function openSample(t, sample) {
  const world = await createWorld(t, {
    seedDir: fileURLToPath(new URL(`${sample}/data`, import.meta.url)),
    start: Date.parse('2027-06-01T09:00:00Z'),
  });
  const { storage, files, secret = null } = readSample(`${sample}/phone.json`);
  const phone = Object.assign(createPhone(world), { secret });
  phone.storage = new Map(Object.entries(storage));
  phone.files = new Map(
    Object.entries(files).map(([name, base64]) => [name, Buffer.from(base64, 'base64')]),
  );
  return { world, phone, files };
}

/** `value` without the fields that it has gained over `former`. */
function asFormerly(value, former) {
  if (Array.isArray(value)) return value.map((item, n) => asFormerly(item, former?.[n]));
  if (!value || !former || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.keys(former).map((key) => [key, asFormerly(value[key], former[key])]),
  );
}

for (const sample of ['1-signed-in', '2']) {
  test(`${sample}: every stop, note and photo of the data folder reads as before`, async (t) => {
    const { world, files } = await openSample(t, sample);

    for (const day of readSample(`${sample}/office.json`)) {
      // A cancelled stop no longer has a place in the route.
      for (const stop of day.crews.flatMap((crew) => crew.removedStops)) stop.sequence = 0;
      const now = (await world.office('GET', `/day?date=${day.date}`)).json();
      assert.deepEqual(asFormerly(now, day), day);
    }
    const [{ id }] = world.stop('Alder Court').photos;
    const { rawPayload } = await world.office('GET', `/photos/${id}`);
    assert.equal(rawPayload.toString('base64'), Object.values(files)[0]);
  });

  test(`${sample}: the phone opens without signal, still signed in, and its work then arrives once`, async (t) => {
    const { world, phone } = await openSample(t, sample);
    phone.radio.fate = FATES.requestLost;
    await world.clock.finish(phone.launch());

    assert.deepEqual(
      phone.shown.stopsByDate
        .get('2027-06-01')
        .map((stop) => [stop.status, stop.skip, stop.photos.length]),
      [
        ['completed', null, 1],
        ['skipped', { reason: 'gateLocked', detail: 'Try: the side' }, 0],
        ['completed', null, 2],
      ],
    );
    assert.deepEqual([phone.shown.unsent.length, phone.shown.unreadableCount], [4, 0]);

    await world.clock.pass(1_000);
    phone.setSignal(true);
    await world.clock.pass(1_000);
    await world.clock.finish(phone.crew.retryAll());
    await world.clock.pass(1_000);

    const { changes, notes, photos } = world.stop('Cedar Dental');
    assert.deepEqual(
      [changes.length, notes.map(({ text }) => text), photos.map(({ received }) => received)],
      [1, ['Refused note'], ['full', 'full']],
    );
    assert.deepEqual(phone.shown.unsent, []);
    assert.deepEqual(
      [...phone.storage.keys()].filter((key) => /day\/\d$/.test(key)),
      [],
    );
  });
}

test("format 1, with a signed-out phone's work of every kind, opens whole", async (t) => {
  const { world, phone, files } = await openSample(t, '1');

  await world.clock.finish(phone.launch());
  await phone.signIn('lead');

  const { crews, deletionRequests } = (await world.office('GET', '/day?date=2027-06-01')).json();
  const worked = crews[0].stops.slice(0, 2);
  assert.deepEqual(
    worked.map((stop) => [stop.customerName, stop.status, stop.skipReason, stop.notes[0].text]),
    [
      ['Alder Court', 'completed', null, 'Sent note'],
      ['Birch Library', 'skipped', 'Weather: Hail', 'Waiting note'],
    ],
  );
  for (const { photos } of worked) {
    const { rawPayload } = await world.office('GET', `/photos/${photos[0].id}`);
    assert.equal(rawPayload.toString('base64'), Object.values(files)[0]);
  }
  assert.deepEqual(
    [deletionRequests.length, world.operationCount(), phone.shown.unsent],
    [1, 9, []],
  );
});

test('3: the plans, history, hours and prices of the data folder read as before', async (t) => {
  const { world } = await openSample(t, '3');

  for (const [url, former] of Object.entries(readSample('3/office.json'))) {
    const now = (await world.office('GET', url)).json();
    assert.deepEqual(asFormerly(now, former), former, url);
  }
});

test('3: a change in the stored history can still be undone', async (t) => {
  const { world } = await openSample(t, '3');
  const { changes } = (await world.office('GET', '/history')).json();
  const move = changes.find(({ summary }) => summary.startsWith('Moved Fir House'));

  await world.office('PUT', '/undo', { changeId: move.id });

  assert.equal(world.stop('Fir House').date, '2027-06-03');
});

test('3: the phone opens without signal, and its hours, pins and extra work then arrive once', async (t) => {
  const { world, phone } = await openSample(t, '3');
  const workOn = ({ status, pinnedNotes, extraWork, photos }) => [
    status,
    pinnedNotes.map(({ text }) => text),
    extraWork.map(({ service }) => service),
    photos.length,
  ];
  const work = [
    ['completed', ['Dog in the back yard'], ['Leaves'], 1],
    ['scheduled', [], [], 0],
  ];
  const recorded = world.operationCount();
  phone.radio.fate = FATES.requestLost;
  await world.clock.finish(phone.launch());

  const { stopsByDate, unsent, unreadableCount } = phone.shown;
  assert.deepEqual(stopsByDate.get('2027-06-01').map(workOn), work);
  assert.deepEqual(stopsByDate.get('2027-06-04').map(workOn), [
    ['scheduled', ['New sod by the gate'], [], 0],
  ]);
  assert.deepEqual([unsent.length, unreadableCount], [10, 0]);

  phone.setSignal(true);
  await world.clock.pass(MINUTE);

  assert.deepEqual(world.route().map(workOn), work);
  assert.equal(world.stop('Alder Court').photos[0].received, 'full');
  const { days } = (await world.office('GET', '/hours?from=2027-06-01&to=2027-06-01')).json();
  assert.deepEqual(
    days.map(({ name, start }) => [name, start.slice(11, 16)]),
    [
      ['Test Lead', '08:02'],
      ['Test Member', '08:02'],
    ],
  );
  assert.deepEqual([world.operationCount() - recorded, phone.shown.unsent], [10, []]);
});

test("3: the phone's kept copies give a server back the work that it lost", async (t) => {
  const { world, phone, files } = await openSample(t, '3');
  const workOfMonday = async () => {
    const { crews } = (await world.office('GET', '/day?date=2027-05-31')).json();
    const [{ changes, notes, photos, extraWork }] = crews[0].stops;
    return { changes, notes, photos, extraWork };
  };
  const before = await workOfMonday();
  world.business.db.exec('DELETE FROM photos; DELETE FROM operations');
  assert.deepEqual(Object.values(await workOfMonday()).flat(), []);

  await world.clock.finish(phone.launch());
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual(await workOfMonday(), before);
  const { rawPayload } = await world.office('GET', `/photos/${before.photos[0].id}`);
  assert.equal(rawPayload.toString('base64'), Object.values(files)[0]);
});
