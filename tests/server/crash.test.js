import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { credentialsOf, seedBusiness } from '../support/business.js';
import { startCommand } from '../support/commandLine.js';
import { startLink } from '../support/link.js';
import { startNodePhone } from '../support/nodePhone.js';
import { until } from '../support/until.js';

test('the server process is killed mid-upload and restarted', async (t) => {
  const { business, stop } = await seedBusiness(t);
  const serve = ['serve', '--data', business.dir];
  const server = await startCommand(t, serve);
  const link = await startLink({ targetPort: server.port, upBps: 8e6, downBps: 8e6 });
  t.after(() => link.close());
  const phone = await startNodePhone(t, `http://127.0.0.1:${link.port}`, credentialsOf('lead'));
  const incoming = path.join(business.dir, 'incoming');
  const sizeOf = (name) => statSync(path.join(incoming, name), { throwIfNoEntry: false })?.size;
  const stopId = stop('Alder Court').id;
  const photos = new Map();
  await phone.crew.complete(stopId);
  for (let n = 0; n < 5; n++) {
    const bytes = Buffer.concat([await jpeg(n)], 500_000);
    photos.set(
      await phone.crew.addPhoto(stopId, 'after', { bytes, preview: await jpeg(n) }),
      bytes,
    );
  }
  const isPartial = (name) => sizeOf(name) > 50_000 && sizeOf(name) < 400_000;
  await until(() => phone.shown().unsent.length < 5 && readdirSync(incoming).some(isPartial));

  await server.stop('SIGKILL');
  assert.ok(phone.fullPhotos().length > 0 && readdirSync(incoming).length > 0);
  await until(() => !phone.shown().online);
  const { origin } = await startCommand(t, serve, { port: server.port });

  await until(() => phone.shown().unsent.length === 0);
  const lead = await signedInAs({ origin, business }, 'lead');
  assert.equal(stop('Alder Court').status, 'completed');
  assert.deepEqual(
    stop('Alder Court')
      .photos.map(({ id }) => id)
      .sort(),
    [...photos.keys()].sort(),
  );
  for (const [id, bytes] of photos)
    assert.ok(bytes.equals((await lead.request('GET', `/photos/${id}`)).body));
  assert.deepEqual(readdirSync(incoming), []);
});
