/** What a crew finds on a stop, and what it can put right there. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { businessHelpers, ROWS, startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { loadedWidth } from './support/pages.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { beforeMidnight, endSession, serverWithLastVisit } from './support/phoneScenes.js';

const picture = (phone, name) => phone.page.getByRole('img', { name }).locator('img');
const openPhoto = (phone, name) => phone.page.getByRole('button', { name }).click();

test("another crew's note and last mown photo show without signal, and the photo opens", async (t) => {
  const server = await serverWithLastVisit(t, ROWS);
  let fetchedAhead;
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => void (fetchedAhead = page.waitForResponse(/thumbnail/)),
  });
  await (await fetchedAhead).finished();
  await phone.row('Alder Court').getByText('1 note').waitFor();
  await phone.setOffline(true);

  await phone.openStop('Alder Court');

  await phone.sees(/^Last mown · \w+day, \w{3} \d+$/);
  await phone.hasInSight('Sprinkler head broken, dog out back');
  assert.equal(await loadedWidth(picture(phone, 'Photo from when it was last mown')), 320);
  await openPhoto(phone, 'Photo from when it was last mown');
  await phone.sees(/^This is a small preview/);
  await phone.setOffline(false);
  await until(async () => (await loadedWidth(picture(phone, 'Last mown'))) === 640);
});

/** A server at whose first row's yard each of `weeks` has happened, one a week, up to last week. */
async function serverAfter(t, weeks) {
  let weeksAgo = weeks.length;
  const server = await startServer(t, { now: () => Date.now() - weeksAgo * 7 * 86_400_000 });
  for (const week of weeks) {
    const stop = businessHelpers(server.business).stop('Alder Court');
    await week(await signedInAs(server, 'lead'), stop);
    weeksAgo--;
    businessHelpers(server.business).load(ROWS);
  }
  return { ...server, ...businessHelpers(server.business) };
}

test('a rain skip hides neither the note of an unfinished visit nor the last mown photo', async (t) => {
  const server = await serverAfter(t, [
    async (lead, stop) => {
      await lead.upload(stop, await jpeg(), { phase: 'after' });
      await lead.send('complete', stop);
    },
    (lead, stop) => lead.send('note', stop, { text: 'New sod: DO NOT MOW' }),
    (lead, stop) => lead.send('skip', stop, { reason: 'weather' }),
  ]);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);

  await phone.openStop('Alder Court');

  await phone.hasInSight('New sod: DO NOT MOW');
  await phone.sees(/^Last visit skipped · /);
  await phone.sees('Weather');
  await picture(phone, 'Photo from when it was last mown').waitFor();
});

test('a lead pins a note to the yard, where the next visit shows it until it is unpinned', async (t) => {
  const server = await startServer(t, { rows: [ROWS[0], { ...ROWS[0], day: 2 }] });
  const lead = await openPhone(t, server, 'lead');
  await lead.openStop('Alder Court');
  await lead.tap('Note');
  await lead.field('Note').fill('Bees in the shed');
  await lead.page.getByRole('checkbox', { name: 'Pin it to this yard' }).click();
  await lead.tap('Save note');
  await lead.sees('Pinned to this yard');
  assert.equal(await lead.text('Bees in the shed').count(), 1);

  const member = await openPhone(t, server, 'member', SMALL_PHONE);
  await member.openTab('Week');
  await member.page
    .getByRole('button', { name: /1 stop/ })
    .last()
    .click();
  await member.openStop('Alder Court');
  await member.hasInSight('Bees in the shed');
  await member.sees('Pinned to this yard');
  assert.equal(await member.button('Unpin').count(), 0);

  await lead.tap('Unpin');
  await lead.tap('Unpin note');

  await member.text('Pinned to this yard').waitFor({ state: 'detached' });
});

test('a note marks its row, and stands beside the gate notes on the first screenful', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  await lead.send('note', server.stop('Alder Court'), { text: 'Dog out back' });
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);

  await phone.row('Alder Court').getByText('1 note').waitFor();
  assert.equal(await phone.row('Birch Library').getByText('note').count(), 0);
  await phone.openStop('Alder Court');

  for (const words of ['Mow · Edge', 'Gate code 2468', 'Cut at 3 inches', 'Dog out back']) {
    await phone.hasInSight(words);
  }
});

test('the camera names the customer, and shows the last shot', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.tap('Add before photo');
  await phone.sees('Before · 0 of 10');
  assert.equal(await phone.text('Alder Court').count(), 1);
  assert.equal(await picture(phone, 'Last photo taken').count(), 0);

  await phone.tap('Take several');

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

  await phone.sees('Photo removed from Alder Court');
  await phone.sees('After · 1 photo');
  await phone.sees('Before · No photos');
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

test('each number in a phone cell has its own Call and Text', async (t) => {
  const rows = [
    { Customer: 'Listed', Phone: 'Ana 614/555-0102, Luis +1 614-555-0105 (8-5)' },
    { Customer: 'Hidden', Phone: 'ask at the desk' },
  ];
  const phone = await openPhone(t, await startServer(t, { rows }), 'member');
  await phone.page.evaluate(() => {
    window.opened = [];
    window.navigation.addEventListener('navigate', (event) => {
      if (!/^(sms|tel):/.test(event.destination.url)) return;
      window.opened.push(event.destination.url);
      event.preventDefault();
    });
  });

  await phone.openStop('Listed');
  await phone.button('Call').first().click();
  await phone.button('Text').last().click();

  assert.deepEqual(await phone.page.evaluate(() => window.opened), [
    'tel:6145550102',
    'sms:+16145550105',
  ]);
  await phone.tap('Back');
  await phone.openStop('Hidden');
  await phone.sees('ask at the desk');
  assert.equal(await phone.button('Call').count(), 0);
});

test('a Skip draft comes back with its reason', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.tap('Skip');
  await phone.tap('Choose a reason');
  await phone.tap('Gate locked');
  await phone.field('Details').fill('New padlock');

  await endSession(server, phone, 'lead');
  await phone.signIn('lead');
  await phone.openStop('Alder Court');
  await phone.tap('Skip');
  await until(async () => (await phone.field('Details').inputValue()) === 'New padlock');
  await phone.tap('Skip stop');

  await until(() => server.stop('Alder Court').skipReason === 'Gate locked: New padlock');
});

test('an open list of skip reasons stays readable when the phone turns dark', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'lead');
  const colorOf = (words) => phone.text(words).evaluate((text) => getComputedStyle(text).color);
  await phone.openStop('Alder Court');
  await phone.tap('Skip');
  await phone.tap('Choose a reason');
  const byDay = await colorOf('Reason');

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await until(async () => (await colorOf('Reason')) !== byDay);
  assert.equal(await colorOf('Weather'), await colorOf('Reason'));
});
