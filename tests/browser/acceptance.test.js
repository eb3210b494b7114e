/** The twelve acceptance checks. Their limits in seconds are measured by the benchmarks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDeletionRequests } from '../../server/work/deletionRequests.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { english } from '../../server/forms/english.js';
import { longDate } from '../../src/utils/words/times.js';
import { startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { linesOf, loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';

test('1. Signed-out sign-in', async (t) => {
  const phone = await openPhone(t, await startServer(t), null);
  await phone.signIn('member');

  await phone.sees('0 of 3 done');
  await phone.sees('Oak');
  await phone.row('Cedar Dental').waitFor();
  assert.deepEqual(await linesOf(phone.rows()), [
    '1 | NEXT STOP | Alder Court | Scheduled | 12 Sample St | 0 before · 0 after | 7:00 AM – 8:30 AM · Mow, Edge',
    '2 | Birch Library | Scheduled | 34 Example Ave | 0 before · 0 after | Any time · Trim',
    '3 | Cedar Dental | Scheduled | 56 Demo Ln | 0 before · 0 after | Any time',
  ]);
});

test('2. Account without a crew', async (t) => {
  const phone = await openPhone(t, await startServer(t), null);
  await phone.signIn('nocrew');

  await phone.sees("Your account isn't on a crew yet — ask your admin.");
  assert.equal(await phone.page.getByRole('tab').count(), 0);
});

test('3. One-tap complete', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.takePhotos('after');

  await phone.tap('Complete');

  await phone.sees('Completed Alder Court');
  await phone.sees('Stop 2 · 1 of 3 done');
  await phone.tap('Back');
  await phone.row('Alder Court').getByText('Completed').waitFor();
  await phone.sees('1 of 3 done');
  await office
    .entry('Alder Court')
    .getByText(/Completed.*\d+:\d\d [AP]M by Test Member/)
    .waitFor();
  assert.match(server.stop('Alder Court').completedAt, /^\d{4}-.*Z$/);
});

test('4. Undo', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => page.clock.install(),
  });
  const { clock } = phone.page;
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await until(() => server.stop('Alder Court').status === 'completed');

  await phone.tap('Back');
  await phone.tap('Undo');
  await phone.sees('0 of 3 done');
  await until(() => server.stop('Alder Court').status === 'scheduled');

  await phone.openStop('Alder Court');
  await phone.tap('Complete');
  await clock.pauseAt(Date.now() + 60_000);
  await phone.tap('Complete anyway');
  await phone.button('Undo').waitFor();
  await clock.runFor(9_900);
  assert.ok(await phone.button('Undo').isVisible());
  await clock.runFor(100);
  await phone.button('Undo').waitFor({ state: 'detached' });
  await phone.sees('Stop 2 · 1 of 3 done');
});

test('5. Before photo', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');

  await phone.takePhotos('before');

  assert.equal(
    await loadedWidth(phone.page.getByRole('img', { name: 'Before photo 1' }).locator('img')),
    320,
  );
  await phone.sees('Uploaded');
  const thumbnail = office.page.getByAltText('Before photo 1 of Alder Court');
  assert.equal(await loadedWidth(thumbnail), 320);
  await office.entry('Alder Court').getByText('Preview').waitFor({ state: 'detached' });
  const [fullSize] = await Promise.all([office.page.waitForEvent('popup'), thumbnail.click()]);
  assert.equal(await loadedWidth(fullSize.locator('img')), 1920);
});

test('6. Offline completion', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await phone.sees('0 of 3 done');
  await phone.setOffline(true);

  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await phone.takePhotos('after', 2);
  await phone.sees('Offline — changes will sync.');
  assert.equal(await phone.text('Queued').count(), 3);
  await phone.tap('Complete');
  await phone.isAt('Birch Library');
  await phone.completeAnyway();
  await phone.tap('Back');
  await phone.sees('2 of 3 done');
  await phone.tap('5 unsent');
  assert.equal(server.operationCount(), 0);

  await phone.setOffline(false);

  await phone.sees('Everything is sent.');
  assert.equal(await phone.text('Offline — changes will sync.').count(), 0);
  await office.sees('2 of 3 done');
  await until(async () => (await office.entry('Alder Court').getByRole('img').count()) === 3);
  assert.equal(server.operationCount(), 5);
});

test('7. Photo limit', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.takePhotos('after', 10);

  await phone.tap('Add after photo');

  await phone.sees('Limit of 10 reached');
  await phone.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  assert.ok(await phone.button('Take photo').isDisabled());
  await phone.tap('Done');
  await phone.takePhotos('before');
});

test('8. Camera permission denied', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', { permissions: [] });
  await phone.openStop('Alder Court');

  await phone.tap('Add before photo');

  await phone.sees('Camera access is off');
  assert.ok(await phone.button('Open settings').isEnabled());
  assert.equal(await phone.button('Take photo').count(), 0);
});

test('9. Week view', async (t) => {
  const rows = [
    ...yards(2, { day: 1, Minutes: 25 }),
    ...yards(1, { day: 3, Minutes: 40 }),
    ...yards(4, { day: 6, Minutes: 30 }),
    ...yards(9, { day: 7, Minutes: 30 }),
  ];
  const server = await startServer(t, { rows });
  const day = (n) => longDate(english, addDays(server.today, n));
  const phone = await openPhone(t, server, 'lead');
  await phone.sees('No stops scheduled today.');
  await phone.setOffline(true);

  await phone.openTab('Week');

  const days = phone.page.getByRole('button', { name: /stop/ });
  assert.deepEqual(
    (await linesOf(days)).map((line) => line.replace(/^\d+ \| /, '')),
    [
      `Today, ${day(0)} | No stops`,
      `${day(1)} | 2 stops · 50 min`,
      `${day(2)} | No stops`,
      `${day(3)} | 1 stop · 40 min`,
      `${day(4)} | No stops`,
      `${day(5)} | No stops`,
      `${day(6)} | 4 stops · 120 min`,
    ],
  );
  await days.nth(1).click();
  await phone.openStop('Yard 2');
  await phone.button('Navigate').waitFor();
  assert.deepEqual(await phone.page.getByRole('button').allTextContents(), ['Back', 'Navigate']);
});

test('10. Lead skip', async (t) => {
  const server = await startServer(t);
  const member = await openPhone(t, server, 'member');
  await member.openStop('Alder Court');
  await member.button('Complete').waitFor();
  assert.equal(await member.button('Skip').count(), 0);
  assert.equal(await member.button('Note').count(), 0);

  const lead = await openPhone(t, server, 'lead');
  await lead.openStop('Alder Court');
  await lead.skip('Gate locked', 'New padlock');

  await lead.sees('Skipped');
  await lead.tap('Back');
  await lead.sees('0 of 3 done · 1 skipped');
  await until(() => server.stop('Alder Court').status === 'skipped');
  assert.equal(server.stop('Alder Court').skipReason, 'Gate locked: New padlock');
});

test('11. Empty day', async (t) => {
  const phone = await openPhone(t, await startServer(t, { rows: yards(2, { day: 1 }) }), 'member');

  await phone.sees('No stops scheduled today.');
  assert.equal(await phone.rows().count(), 0);
});

test('12. Deletion request', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openTab('Account');

  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');

  await phone.sees('Data deletion requested');
  await until(() => listDeletionRequests(server.business).length > 0);
  const [{ email, state }] = listDeletionRequests(server.business);
  assert.deepEqual({ email, state }, { email: 'member@example.test', state: 'open' });
});
