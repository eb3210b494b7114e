/** What a crew member meets beyond the acceptance checks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';
import { endSession } from './support/phoneScenes.js';

const cutApi = (page) => page.route('**/api/**', (route) => route.abort());

test('empty fields, a wrong password and an unreachable server each get their own message', async (t) => {
  const phone = await openPhone(t, await startServer(t), null);

  await phone.tap('Sign in');
  await phone.sees(/^Enter your email/);
  await phone.sees('Enter your password');
  await phone.signIn('lead', 'not the password');
  await phone.sees('Email or password is wrong');
  await cutApi(phone.page);
  await phone.signIn('lead');
  await phone.sees("Can't reach the server. Check your signal and try again.");

  await phone.page.unrouteAll();
  await phone.field('Password').press('Enter');
  await phone.sees('0 of 3 done');
});

test('completing without an after photo warns, and does not block', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');

  await phone.tap('Complete');
  await phone.sees('No after photo — complete anyway?');
  await phone.tap('Cancel');
  await phone.sees('Scheduled');
  await phone.tap('Complete');
  await phone.button('Complete anyway').dblclick();

  await until(() => server.stop('Alder Court').status === 'completed');
  assert.equal(server.operationCount(), 1);
});

test('after quick completions one Undo shows: that of the stop on screen, else the newest', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', {
    beforeLoad: (page) => page.clock.install(),
  });
  await phone.sees('0 of 3 done');
  await phone.page.clock.pauseAt(Date.now() + 30_000);
  for (const name of ['Alder Court', 'Birch Library']) {
    await phone.openStop(name);
    await phone.completeAnyway();
    await phone.tap('Back');
  }
  await phone.sees('Completed Birch Library');
  assert.equal(await phone.button('Undo').count(), 1);

  await phone.openStop('Alder Court');
  await phone.sees('Completed Alder Court');
  await phone.page.clock.runFor(1_000);
  await phone.tap('Undo');

  await phone.sees('Scheduled');
  await phone.sees('Completed Birch Library');
});

test('Navigate needs no location permission: it hands off coordinates, else the address', async (t) => {
  const rows = [
    { Customer: 'Pinned', Lat: 30.25, Lon: -97.75 },
    { Customer: 'No Coordinates', Address: '5 Mill & Ferry Rd #2', City: 'Anytown' },
  ];
  const phone = await openPhone(t, await startServer(t, { rows }), 'member', {
    beforeLoad: (page) => page.addInitScript(() => (window.open = (url) => (window.opened = url))),
  });
  const destinations = [];

  for (const { Customer } of rows) {
    await phone.openStop(Customer);
    await phone.tap('Navigate');
    destinations.push(
      new URL(await phone.page.evaluate(() => window.opened)).searchParams.get('destination'),
    );
    await phone.tap('Back');
  }

  assert.deepEqual(destinations, ['30.25,-97.75', '5 Mill & Ferry Rd #2, Anytown']);
});

test('the app opens from its cache without the server, and its photos survive the reload', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await cutApi(phone.page);
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await phone.sees('Completed Alder Court');

  await phone.page.reload();

  await phone.sees('1 of 3 done');
  await phone.sees('Offline — changes will sync.');
  await phone.openStop('Alder Court');
  assert.equal(
    await loadedWidth(phone.page.getByRole('img', { name: 'After photo 1' }).locator('img')),
    320,
  );
  await phone.page.unrouteAll();
  await phone.sees('Uploaded');
  const [{ id }] = server.stop('Alder Court').photos;
  const { body } = await (await signedInAs(server, 'member')).request('GET', `/photos/${id}`);
  const { format, width, exif } = await sharp(body).metadata();
  assert.deepEqual([format, width, exif], ['jpeg', 1920, undefined]);
});

test("the whole crew sees a lead's note and photo, and a long note is kept until it is mended", async (t) => {
  const server = await startServer(t);
  const lead = await openPhone(t, server, 'lead');
  await lead.openStop('Alder Court');
  await lead.takePhotos('before');
  await lead.addNote('x'.repeat(501));
  await lead.sees('501 of 500');
  await lead.sees('Keep it to 500 characters');
  await lead.tap('Back');
  await lead.tap('Cancel');
  assert.equal((await lead.field('Note').inputValue()).length, 501);
  await lead.field('Note').fill('Dog in the yard');
  await lead.tap('Save note');
  await until(() => server.operationCount() === 2);

  const member = await openPhone(t, server, 'member');
  await member.openStop('Alder Court');

  await member.sees('Dog in the yard');
  assert.equal(
    await loadedWidth(member.page.getByRole('img', { name: 'Before photo 1' }).locator('img')),
    320,
  );
});

test('a full phone shows an error and no confirmation', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await phone.tap('Complete');
  await phone.tap('Complete anyway');

  await phone.page
    .getByRole('alert')
    .getByText(/^Not saved/)
    .waitFor();
  await phone.sees('Scheduled');
  assert.equal(await phone.button('Undo').count(), 0);
});

test('the Sync queue shows a refusal with its reason, and Retry sends it with real progress', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await server.setFault({ path: '/api/photos', status: 422 });
  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await phone.sees('Failed');
  await phone.tap('Back');
  await phone.tap('1 unsent, 1 failed');
  await phone.sees('The fault switch is set to answer 422.');
  await server.setFault();
  const browser = await phone.page.context().newCDPSession(phone.page);
  await browser.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 6_000,
  });

  await phone.tap('Retry');

  await phone.page
    .locator(
      '[role=progressbar][aria-label$=upload]:not([aria-valuenow="0"], [aria-valuenow="100"])',
    )
    .waitFor();
  await phone.sees('Everything is sent.');
  assert.equal(server.stop('Alder Court').photos.length, 1);
});

test("an expired session leads to Sign-in, and only the same user's return sends the held work", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.setOffline(true);
  await phone.completeAnyway();
  await endSession(server, phone, 'lead');
  await phone.page.getByText('Your session has ended').waitFor();

  await phone.signIn('member');
  await phone.sees('0 of 3 done');
  assert.equal(await phone.page.getByRole('button', { name: /unsent|Undo/ }).count(), 0);
  await phone.openTab('Account');
  await Promise.all(['Test Member', 'Oak', 'Crew member'].map(phone.sees));
  await phone.tap('Sign out');
  await phone.sees('Email');
  assert.equal(server.operationCount(), 0);

  await phone.signIn('lead');
  await phone.sees('1 of 3 done');
  await until(() => server.stop('Alder Court').status === 'completed');
});

test('a second tab waits until the first is closed', async (t) => {
  const server = await startServer(t);
  const { page, sees } = await openPhone(t, server, 'member');
  await sees('0 of 3 done');
  const second = await page.context().newPage();

  await second.goto(server.origin);

  await second.getByText('open in another tab').waitFor();
  await page.close();
  await second.getByText('0 of 3 done').waitFor();
});
