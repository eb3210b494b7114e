/** What a crew finds on a stop, and what it can put right there. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { ROWS, startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';
import { beforeMidnight, moveStop, serverWithLastVisit } from './support/phoneScenes.js';

const picture = (phone, name) => phone.page.getByRole('img', { name }).locator('img');
const openPhoto = (phone, name) => phone.page.getByRole('button', { name }).click();

test("another crew's last visit shows without signal: date, result, notes and after photo", async (t) => {
  const server = await serverWithLastVisit(t, ROWS);
  let fetchedAhead;
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => void (fetchedAhead = page.waitForResponse(/thumbnail/)),
  });
  await (await fetchedAhead).finished();
  await phone.row('Alder Court').getByText('1 note').waitFor();
  await phone.setOffline(true);

  await phone.openStop('Alder Court');

  await phone.sees(/^Last visit · \w+day, \w{3} \d+$/);
  await phone.sees('Completed');
  await phone.sees('Sprinkler head broken, dog out back');
  assert.equal(await loadedWidth(picture(phone, 'After photo of the last visit')), 320);
});

test('a note marks its row, and stands beside the gate notes on the first screenful', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  await lead.send('note', server.stop('Alder Court'), { text: 'Dog out back' });
  const phone = await openPhone(t, server, 'member', { viewport: { width: 360, height: 640 } });

  await phone.row('Alder Court').getByText('1 note').waitFor();
  assert.equal(await phone.row('Birch Library').getByText('note').count(), 0);
  await phone.openStop('Alder Court');

  const [gate, note, services, footer] = await Promise.all(
    ['Gate code 2468', 'Dog out back', 'Mow · Edge', 'Complete'].map(
      async (words) => (await phone.text(words).boundingBox()).y,
    ),
  );
  assert.ok(gate < note && note < services && note < footer - 50);
});

test('the camera names the customer, and shows the last shot', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.tap('Add before photo');
  await phone.sees('Before · 0 of 10');
  assert.equal(await phone.text('Alder Court').count(), 1);
  assert.equal(await picture(phone, 'Last photo taken').count(), 0);

  await phone.tap('Take photo');

  assert.equal(await loadedWidth(picture(phone, 'Last photo taken')), 320);
});

test('a row shows its count, and an arrow for as long as it scrolls', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  for (let n = 0; n < 5; n++) await lead.upload(server.stop('Alder Court'), await jpeg(n));
  await lead.upload(server.stop('Alder Court'), await jpeg(9), { phase: 'after' });
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.sees('Before · 5 photos');
  await phone.sees('After · 1 photo');

  await phone.tap('More photos');

  await phone.button('More photos').waitFor({ state: 'detached' });
  const last = await phone.page.getByRole('img', { name: 'Before photo 5' }).boundingBox();
  assert.ok(last.x + last.width <= 390);
});

test('without signal, a photo is opened, moved to After and removed; the office hears later', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.setOffline(true);
  await phone.takePhotos('before', 2);

  await openPhoto(phone, 'Before photo 1');
  await until(async () => (await loadedWidth(picture(phone, 'Before photo 1'))) === 1920);
  await phone.tap('Move to After');
  await phone.sees('After photo 1');
  await phone.tap('Back');
  await openPhoto(phone, 'Before photo 1');
  await phone.tap('Remove');
  await phone.tap('Remove photo');

  await phone.sees('Photo removed');
  await phone.sees('After · 1 photo');
  await phone.sees('Before');
  await phone.setOffline(false);
  await until(() => server.stop('Alder Court').removedPhotos.length === 1);
  assert.deepEqual(
    server.stop('Alder Court').photos.map(({ phase }) => phase),
    ['after'],
  );
});

test("a member can open a crewmate's photo but not change it; a lead can", async (t) => {
  const server = await startServer(t);
  for (const [who, phase] of [
    ['lead', 'before'],
    ['member', 'after'],
  ]) {
    const author = await signedInAs(server, who);
    await author.upload(server.stop('Alder Court'), await jpeg(1, 800, 600), { phase });
  }
  const member = await openPhone(t, server, 'member');
  await member.openStop('Alder Court');
  await openPhoto(member, 'Before photo 1');
  await until(async () => (await loadedWidth(picture(member, 'Before photo 1'))) === 800);
  assert.deepEqual(await member.page.getByRole('button').allTextContents(), ['Back']);

  const lead = await openPhone(t, server, 'lead');
  await lead.openStop('Alder Court');
  await openPhoto(lead, 'After photo 1');
  await lead.tap('Move to Before');

  await member.tap('Back');
  await member.sees('Before · 2 photos');
});

test("a photo that is still on a crewmate's phone says so, and shows when it arrives", async (t) => {
  const server = await startServer(t);
  const [lead, stop, bytes] = [
    await signedInAs(server, 'lead'),
    server.stop('Alder Court'),
    await jpeg(),
  ];
  const record = lead.operation('photo', stop, {
    phase: 'before',
    size: bytes.length,
    width: 64,
    height: 48,
  });
  await lead.sendBatch([record]);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.sees('On its way');
  await openPhoto(phone, 'Before photo 1');
  await phone.sees("This photo isn't here yet.");

  await lead.upload(stop, bytes, { id: record.id, takenAt: record.tappedAt });

  await until(async () => (await loadedWidth(picture(phone, 'Before photo 1'))) === 64);
  await phone.tap('Back');
  await phone.sees('Uploaded');
});

test('a photo cannot be moved into a row that is full', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  for (let n = 0; n <= 10; n++) {
    await lead.upload(server.stop('Alder Court'), await jpeg(n), { phase: n ? 'after' : 'before' });
  }
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await openPhoto(phone, 'Before photo 1');

  await phone.tap('Move to After');

  await phone.sees('Limit of 10 reached');
  await phone.sees('Before photo 1');
});

test('a skip has Undo for 10 s, and then Back on the route for a lead on that day', async (t) => {
  const { server, options, passMinutes } = await beforeMidnight(t);
  const lead = await openPhone(t, server, 'lead', options);
  const statusIs = (status) => until(() => server.stop('Alder Court').status === status);
  await lead.openStop('Alder Court');
  await lead.skip('Weather');
  await statusIs('skipped');
  await lead.tap('Undo');
  await statusIs('scheduled');

  await lead.skip('Weather');
  await statusIs('skipped');
  await passMinutes(lead, 1 / 6);
  await lead.button('Undo').waitFor({ state: 'detached' });
  const member = await openPhone(t, server, 'member', options);
  await member.openStop('Alder Court');
  await member.sees('Skip reason');
  assert.equal(await member.button('Back on the route').count(), 0);
  await lead.tap('Back on the route');
  await statusIs('scheduled');

  await lead.skip('Weather');
  await lead.button('Back on the route').waitFor();
  await passMinutes(lead, 10);
  await lead.button('Back on the route').waitFor({ state: 'detached' });
});

test('Call and Text show for a customer with a number', async (t) => {
  const rows = [
    { Customer: 'Listed', Phone: '(512) 555-0100 x12' },
    { Customer: 'Hidden', Phone: 'ask at the desk' },
  ];
  const phone = await openPhone(t, await startServer(t, { rows }), 'member', {
    beforeLoad: (page) => page.addInitScript(() => (window.open = (url) => (window.opened = url))),
  });

  await phone.openStop('Listed');
  await phone.tap('Text');

  assert.equal(await phone.page.evaluate(() => window.opened), 'sms:5125550100');
  assert.ok(await phone.button('Call').isVisible());
  await phone.tap('Back');
  await phone.openStop('Hidden');
  await phone.sees('ask at the desk');
  assert.equal(await phone.button('Call').count(), 0);
});

test('a stop that the office moves to tomorrow while it is open can no longer be completed', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.button('Complete').waitFor();

  await moveStop(server, 'Alder Court', { day: 1 });

  await phone.sees('This stop was moved to another day.');
  assert.deepEqual(await phone.page.getByRole('button').allTextContents(), [
    'Back',
    'Navigate',
    "Today's stops",
  ]);
});
