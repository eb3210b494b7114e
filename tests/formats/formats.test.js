/**
 * Each numbered folder is a made-up business and a phone's unsent work, as that format stored them.
 * The folders never change: a later release must open them all.
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createPhone } from '../simulation/phone.js';
import { createWorld } from '../simulation/world.js';

test('a data folder and an outbox of format 1 open whole', async (t) => {
  const world = await createWorld(t, {
    seedDir: fileURLToPath(new URL('1/data', import.meta.url)),
    start: Date.parse('2027-06-01T09:00:00Z'),
  });
  const { storage, files } = JSON.parse(readFileSync(new URL('1/phone.json', import.meta.url)));
  const phone = createPhone(world);
  phone.storage = new Map(Object.entries(storage));
  phone.files = new Map(
    Object.entries(files).map(([name, base64]) => [name, Buffer.from(base64, 'base64')]),
  );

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
