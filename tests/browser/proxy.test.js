/** The acceptance checks for offline work and live updates, through Caddy with TLS and HTTP/2. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { behindCaddy } from '../support/proxy.js';
import { until } from '../support/until.js';
import { restartableServer } from './support/installed.js';
import { openOffice } from './support/office.js';
import { loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';
import { inSight } from './support/sight.js';

const SELF_SIGNED = { ignoreHTTPSErrors: true };

test('offline work arrives, and the office sees it', async (t) => {
  const server = await behindCaddy(t, await startServer(t));
  const office = await openOffice(t, server, 'admin', SELF_SIGNED);
  const phone = await openPhone(t, server, 'member', SELF_SIGNED);
  await phone.sees('0 of 3 done');
  await phone.setOffline(true);
  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await phone.tap('Back');
  await phone.tap('3 unsent');
  assert.equal(server.operationCount(), 0);

  await phone.setOffline(false);

  await phone.sees('Everything is sent.');
  await office
    .entry('Alder Court')
    .getByText(/by Test Member/)
    .waitFor();
  assert.equal(await loadedWidth(office.page.getByAltText(/After photo 1 of Alder Court/)), 320);
  const { photos } = server.stop('Alder Court');
  assert.deepEqual(
    photos.map(({ received }) => received),
    ['full', 'full'],
  );
  const [cookie] = await office.page.context().cookies();
  assert.equal(cookie.secure, true);
  const protocol = () => performance.getEntriesByType('navigation')[0].nextHopProtocol;
  assert.equal(await phone.page.evaluate(protocol), 'h2');
});

test("a crewmate's tap and the office's change reach an open phone", async (t) => {
  const server = await behindCaddy(t, await startServer(t));
  const [lead, member] = await Promise.all(
    ['lead', 'member'].map((who) => openPhone(t, server, who, SELF_SIGNED)),
  );
  const office = await openOffice(t, server, 'admin', SELF_SIGNED);

  await lead.openStop('Birch Library');
  await lead.completeAnyway();
  await member.sees('1 of 3 done');

  await office.tap('Move Cedar Dental earlier');
  await until(async () => /^2\b/.test(await member.row('Cedar Dental').innerText()));
});

test("the proxy's 502 is told as the server's trouble, and work arrives when it is back", async (t) => {
  const server = await behindCaddy(t, await restartableServer(t));
  const phone = await openPhone(t, server, 'member', SELF_SIGNED);
  await phone.openStop('Alder Court');
  await server.shutDown();
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await inSight(phone.text(phone.say('serverDown')));
  await phone.tap('Back');
  await phone.tap('2 unsent');
  await inSight(phone.text('Waiting for the server').first());
  assert.equal(await phone.text('Offline — changes will sync.').count(), 0);

  await server.startUp();

  await phone.sees('Everything is sent.');
  assert.equal(server.stop('Alder Court').status, 'completed');
});
