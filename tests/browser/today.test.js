/** Today on a small phone: where it opens, and what it says about the route and the sending. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { signedInAs } from '../support/apiClient.js';
import { emailOf, startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { beforeMidnight, moveStop } from './support/phoneScenes.js';
import { inSight } from './support/sight.js';

async function completeFirst(server, count) {
  const lead = await signedInAs(server, 'lead');
  for (const stop of server.route().slice(0, count)) {
    if (stop.status === 'scheduled') await lead.send('complete', stop);
  }
}

test('Today opens at the next stop, under its progress, and its main action opens that stop', async (t) => {
  const server = await startServer(t, { rows: yards(27) });
  await completeFirst(server, 12);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await inSight(phone.row('Yard 13'));

  await completeFirst(server, 18);
  await inSight(phone.row('Yard 19'));

  await phone.openTab('Week');
  await Promise.all([phone.page.waitForResponse('**/api/changes*'), completeFirst(server, 25)]);
  await phone.openTab('Today');
  await inSight(phone.row('Yard 26'));
  await phone.page.reload();
  await inSight(phone.row('Yard 26'));
  await inSight(phone.text('25 of 27 done'));

  await phone.page.getByTestId('main-action').click();
  await phone.page.getByRole('heading', { name: 'Yard 26' }).waitFor();
});

test('four stops fit on a small phone', async (t) => {
  const rows = yards(9, { Services: 'Mow; Edge', 'Window start': '07:00', 'Window end': '08:30' });
  const phone = await openPhone(t, await startServer(t, { rows }), 'member', SMALL_PHONE);

  for (const n of [1, 2, 3, 4]) await inSight(phone.row(`Yard ${n}`));
});

test('news of the route is in sight far down the list, and names only a few stops', async (t) => {
  const server = await startServer(t, { rows: yards(27) });
  await completeFirst(server, 15);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await inSight(phone.row('Yard 16'));

  for (const n of [23, 24, 25, 26, 27]) await moveStop(server, `Yard ${n}`, { day: 1 });

  await inSight(phone.text('Taken off today: Yard 23, Yard 24, Yard 25 and 2 more'));
  await inSight(phone.row('Yard 16'));
  await phone.tap('Got it');
  await phone.button('Got it').waitFor({ state: 'detached' });
});

test('a change of crew is told as that, and not as stops added and taken off', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await phone.sees('0 of 3 done');

  await changeUser(server.business, emailOf('member'), { crew: 'Elm' });

  await inSight(phone.text('The office moved you to the crew Elm. This is its route.'));
  assert.equal(await phone.page.getByText(/Added to today|Taken off/).count(), 0);
});

test("yesterday's unfinished stops outlast a restart, until they are done or the office moves them", async (t) => {
  const { server, options, passMinutes } = await beforeMidnight(t);
  const phone = await openPhone(t, server, 'member', { ...options, ...SMALL_PHONE });
  await phone.openStop('Cedar Dental');
  await phone.takePhotos('before');
  await passMinutes(phone, 10);
  await phone.page.reload();

  await inSight(phone.text('3 stops unfinished yesterday'));
  await inSight(phone.row('Cedar Dental'));
  await phone.tap("All of yesterday's stops");
  await phone.openStop('Birch Library');
  await phone.completeAnyway();
  await until(() => server.stop('Birch Library').status === 'completed');
  await phone.page.reload();
  await phone.sees('2 stops unfinished yesterday');
  await moveStop(server, 'Alder Court', { day: 3 });
  await phone.sees('1 stop unfinished yesterday');
  await phone.openStop('Cedar Dental');
  await phone.completeAnyway();
  await until(() => server.stop('Cedar Dental').status === 'completed');
  await phone.page.reload();

  await inSight(phone.row('Dogwood School'));
  assert.equal(await phone.page.getByText(/unfinished/).count(), 0);
});

test("a stop of today's that is opened through Week can be completed", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openTab('Week');
  await phone.page.getByRole('button', { name: /Today, / }).click();
  await phone.openStop('Birch Library');

  await phone.completeAnyway();

  await until(() => server.stop('Birch Library').status === 'completed');
});

test('photos that failed in an outage are sent from Today in one tap', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', {
    ...SMALL_PHONE,
    beforeLoad: (page) => page.clock.install(),
  });
  await server.setFault({ path: '/api/photos', status: 503 });
  await phone.openStop('Alder Court');
  await phone.takePhotos('before', 2);
  await phone.tap('Back');
  const offer = phone.text("2 photos weren't sent.");
  await until(async () => {
    await phone.page.clock.fastForward(60_000);
    return offer.isVisible();
  });
  await server.setFault();

  await inSight(offer);
  await phone.tap('Retry');

  const received = () => server.stop('Alder Court').photos.map((photo) => photo.received);
  await until(() => received().join() === 'full,full');
  assert.equal(await offer.count(), 0);
});

test('Retry all without signal keeps the reasons, and says why nothing was sent', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await server.setFault({ path: '/api/photos', status: 422 });
  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await phone.tap('Back');
  await phone.tap('1 unsent, 1 failed');
  await phone.setOffline(true);

  await phone.tap('Retry all');

  await inSight(phone.text(phone.say('problems.unreachable')));
  await inSight(phone.text('Failed'));
  await inSight(phone.text('The fault switch is set to answer 422.'));
});

test('a link that hangs shows the banner before any request has given up', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', {
    ...SMALL_PHONE,
    beforeLoad: (page) => page.clock.install(),
  });
  await phone.openStop('Alder Court');
  await phone.page.clock.pauseAt(Date.now() + 5_000);
  const hanging = [];
  await phone.page.route('**/api/**', (route) => hanging.push(route));
  await phone.completeAnyway();
  await until(() => hanging.length > 0);

  await phone.page.clock.runFor(5_000);

  await inSight(phone.text('Offline — changes will sync.'));
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.page.clock.resume();
  await Promise.allSettled(hanging.map((route) => route.continue()));
  await phone.text('Offline — changes will sync.').waitFor({ state: 'detached' });
});

test("a server that is only slow is not blamed on the phone's signal", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => page.clock.install(),
  });
  await phone.openStop('Alder Court');
  await server.setFault({ path: '/api/operations', delayMs: 15_000 });
  const checked = phone.page.waitForResponse('**/api/health');
  await phone.completeAnyway();
  await (await checked).finished();

  await phone.page.clock.runFor(5_000);

  assert.equal(await phone.text('Offline — changes will sync.').count(), 0);
});
