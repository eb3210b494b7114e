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
import { createWorld } from '../simulation/world.js';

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
