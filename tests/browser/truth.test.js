/** What the screens say when sending, reading or someone else does not go the crew's way. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { english } from '../../server/forms/english.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { PASSWORD, startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { linesOf, loadedWidth } from './support/pages.js';
import { openPhone } from './support/phone.js';
import {
  beforeMidnight,
  endSession,
  failReads,
  moveStop,
  reverseRoute,
} from './support/phoneScenes.js';
import { inSight } from './support/sight.js';

const answer = (page, url, status, error) =>
  page.route(url, (route) => route.fulfill({ status, json: { error } }));

test('a waiting item shows its last reason, and can be sent now', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => page.clock.install(),
  });
  await phone.openStop('Alder Court');
  await phone.page.clock.pauseAt(Date.now() + 30_000);
  await answer(phone.page, '**/api/operations', 507, { code: 'diskFull', message: 'Full.' });
  await phone.completeAnyway();
  await phone.tap('Back');
  await phone.tap('1 unsent');
  await phone.sees('Queued');
  await phone.sees(english('problems.diskFull'));
  await phone.page.unrouteAll();

  await phone.tap('Send now');

  await phone.sees('Everything is sent.');
  assert.equal(server.stop('Alder Court').status, 'completed');
});

test("a proxy's 413 is named; Discard asks first and frees the limit, and Retry all sends the rest", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.page.route('**/api/photos', (route) =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Too large</h1>' }),
  );
  await phone.openStop('Alder Court');
  await phone.takePhotos('before', 3);
  await phone.sees('3 failed');
  await phone.tap('Sync queue');
  await phone.sees(english('problems.proxyTooLarge'));

  await phone.button('Discard').first().click();
  await phone.tap('Cancel');
  await phone.sees('3 items to send');
  await phone.button('Discard').first().click();
  await phone.tap('Discard for good');
  await phone.page.unrouteAll();
  await phone.tap('Retry all');

  await phone.sees('Everything is sent.');
  await phone.tap('Back');
  await phone.sees('Before · 2 photos');
  assert.equal(server.stop('Alder Court').photos.length, 2);
});

test('a refused skip shows on its stop and its row, and its message goes', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead', { beforeLoad: (page) => page.clock.install() });
  await phone.openStop('Alder Court');
  await phone.page.clock.pauseAt(Date.now() + 30_000);
  await server.setFault({ path: '/api/operations', status: 422 });

  await phone.skip('Weather');

  await phone.hasInSight('Alder Court: Skip not sent. The fault switch is set to answer 422.');
  await phone.sees('Scheduled');
  assert.equal(await phone.text('Skipped Alder Court').count(), 0);
  await phone.tap('Back');
  await phone.row('Alder Court').getByText('Not sent').waitFor();
});

test("a crewmate's overruling change shows on the stop, and takes the Undo with it", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.skip('Weather');
  await until(() => server.stop('Alder Court').status === 'skipped');

  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));

  await phone.hasInSight(/^Alder Court: Your skip was overruled\. Completed at .* by Test Member$/);
  assert.equal(await phone.button('Undo').count(), 0);
});

test('a route that cannot be refreshed says since when, until it can', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  const stale = phone.text(/^Route not updated since \d+:\d\d [AP]M$/);
  await phone.sees('0 of 3 done');
  assert.equal(await stale.count(), 0);

  await failReads(server, 500);

  await stale.first().waitFor();
  await phone.openTab('Week');
  await phone.sees('The week ahead');
  const inFront = stale.and(phone.page.locator(':not([aria-hidden="true"] *)'));
  await inFront.waitFor();
  await server.setFault();
  await inFront.waitFor({ state: 'detached' });
  await phone.openTab('Today');
  await stale.waitFor({ state: 'detached' });
});

test('a phone that is too old is told to update, and keeps its route', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.sees('0 of 3 done');
  await answer(phone.page, '**/api/changes*', 426, { code: 'updateApp', message: 'Update.' });

  await phone.page.reload();

  await phone.sees(english('problems.updateApp'));
  await phone.row('Alder Court').waitFor();
});

test('Today names the stops that it gained and lost, until that is seen', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.sees('0 of 3 done');

  await moveStop(server, 'Elm Crew Yard', { crew: 'Oak' });
  await moveStop(server, 'Birch Library', { day: 1 });

  const news = phone.text(/^Added to today: Elm Crew Yard\sTaken off today: Birch Library$/);
  await news.waitFor();
  await phone.page.reload();
  await news.waitFor();
  await phone.tap('Got it');
  await news.waitFor({ state: 'detached' });
});

test('a long list scrolls up to the news of its route', async (t) => {
  const server = await startServer(t, { rows: yards(30) });
  const phone = await openPhone(t, server, 'member');
  await phone.row('NEXT STOP').hover();
  await phone.page.mouse.wheel(0, 10_000);
  await phone.openStop('Yard 30');

  await moveStop(server, 'Yard 2', { day: 1 });
  await phone.page.getByText('Taken off today: Yard 2').waitFor({ state: 'attached' });
  await phone.tap('Back');

  await until(async () => (await phone.button('Got it').boundingBox())?.y > 0);
});

test('after a reorder, rows are read out in their new order', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.row('Cedar Dental').waitFor();

  await reverseRoute(server);

  await phone.row('Cedar Dental').getByText('NEXT STOP').waitFor();
  assert.deepEqual(
    (await linesOf(phone.rows())).map((line) => line.match(/Alder|Birch|Cedar/)[0]),
    ['Cedar', 'Birch', 'Alder'],
  );
});

test('Sign out without signal warns, and Sign-in says that work is waiting', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.sees('0 of 3 done');
  await phone.setOffline(true);
  await phone.sees('Offline — changes will sync.');
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await phone.sees(/^Signing in needs signal/);
  await phone.tap('Cancel');

  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');
  await phone.tap('Sign out');
  await phone.sees('Sign out with 1 unsent item?');
  await phone.tap('Sign out anyway');

  await phone.sees(/^1 unsent item from Test Member is sent when/);
});

test('Account shows an open deletion request, and whether it has been sent', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openTab('Account');
  await phone.setOffline(true);

  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');

  await phone.sees('Your data deletion request has not been sent yet.');
  await phone.setOffline(false);
  await phone.sees(/^The office has your data deletion request/);
  await phone.page.reload();
  await phone.openTab('Account');
  await phone.sees(/^The office has your data deletion request/);
  assert.equal(await phone.button('Request data deletion').count(), 0);
});

test('Week marks a partial total, and shows none where there is none', async (t) => {
  const phone = await openPhone(
    t,
    await startServer(t, {
      rows: [...yards(2), { Customer: 'Timed', day: 1, Minutes: 25 }, { Customer: 'Not', day: 1 }],
    }),
    'member',
  );

  await phone.openTab('Week');

  await phone.sees('2 stops');
  await phone.sees('2 stops · at least 25 min');
});

test('a typed note survives an ended session, and a saved or discarded one is gone', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  const noteIs = (text) => until(async () => (await phone.field('Note').inputValue()) === text);
  await phone.openStop('Alder Court');
  await phone.tap('Note');
  await phone.field('Note').fill('Dog in the yard');

  await endSession(server, phone, 'lead');
  await phone.signIn('lead');
  await phone.openStop('Alder Court');
  await phone.tap('Note');

  await noteIs('Dog in the yard');
  await phone.tap('Save note');
  await phone.tap('Note');
  await phone.field('Note').pressSequentially('Never mind');
  await noteIs('Never mind');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Note');
  await phone.field('Note').pressSequentially('Fresh');
  await noteIs('Fresh');
});

test('a thumbnail that failed once is tried again', async (t) => {
  const server = await startServer(t);
  await (await signedInAs(server, 'lead')).upload(server.stop('Alder Court'), await jpeg());
  const phone = await openPhone(t, server, 'member');
  await phone.page.route('**/thumbnail*', (route) => route.fulfill({ status: 500 }), { times: 1 });

  await phone.openStop('Alder Court');

  const picture = phone.page.getByRole('img', { name: 'Before photo 1' }).locator('img');
  assert.equal(await loadedWidth(picture), 320);
});

test("Skip's error scrolls into view, and clears when the reason changes", async (t) => {
  const phone = await openPhone(t, await startServer(t), 'lead', {
    viewport: { width: 320, height: 360 },
  });
  await phone.tap('Next stop');
  await phone.skip('Other');
  const error = phone.text('Say what the reason is');
  await inSight(error);
  await phone.text('Skip this stop').scrollIntoViewIfNeeded();
  const [{ y, height }, footer] = [
    await error.boundingBox(),
    await phone.button('Skip stop').boundingBox(),
  ];
  assert.ok(y + height > footer.y - 10);
  await phone.tap('Skip stop');
  await inSight(error);

  await phone.tap('Other');
  await phone.tap('Weather');

  await error.waitFor({ state: 'detached' });
});

test("an overlong sign-in gets our words, not the validator's", async (t) => {
  const phone = await openPhone(t, await startServer(t), null);

  await phone.signIn('x'.repeat(300), 'x'.repeat(2000));

  await phone.sees('That is too long');
  assert.deepEqual(await linesOf(phone.page.getByRole('alert')), Array(2).fill('That is too long'));
});

test('a stop, its camera and its note can be finished after midnight, Undo included', async (t) => {
  const { server, options, passMinutes } = await beforeMidnight(t);
  const phone = await openPhone(t, server, 'lead', options);
  await phone.openStop('Alder Court');
  await phone.tap('Add after photo');

  await passMinutes(phone, 10);

  await phone.tap('Take photo');
  await phone.addNote('Finished by the porch light');
  await phone.tap('Complete');
  await phone.tap('Undo');
  await phone.isAt('Alder Court');
  await phone.tap('Complete');
  await until(() => server.operationCount() === 5);
  const { status, photos, notes } = server.stop('Alder Court');
  assert.deepEqual([status, photos.length, notes.length], ['completed', 1, 1]);
  await phone.isAt('Birch Library');
});

test('a Day screen survives midnight, and says so once its day has left the phone', async (t) => {
  const { server, options, passMinutes } = await beforeMidnight(t);
  const phone = await openPhone(t, server, 'member', options);
  await phone.openTab('Week');
  await phone.page.getByRole('button', { name: /Today, .*3 stops/ }).click();

  await passMinutes(phone, 10);
  await phone.openStop('Cedar Dental');
  await phone.tap('Back');
  await passMinutes(phone, 24 * 60);

  await phone.sees('This day is over.');
});

test('a screen that throws says that the work is safe, and the shared log holds no secrets', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.setOffline(true);
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await phone.tap('Back');
  await phone.page.evaluate(() => {
    const { getDay } = Date.prototype;
    window.mend = () => (Date.prototype.getDay = getDay);
    Date.prototype.getDay = () => {
      throw new Error('Made-up fault');
    };
  });

  await phone.openTab('Week');

  await phone.sees('Something went wrong. Your work is safe.');
  await phone.page.evaluate(() => void window.mend());
  await phone.setOffline(false);
  await until(() => server.stop('Alder Court').status === 'completed');
  await phone.tap('Try again');
  await phone.sees('1 of 3 done');
  await phone.openTab('Account');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share the log'),
  ]);
  const log = readFileSync(await download.path(), 'utf8');
  assert.match(log, /crash/);
  assert.doesNotMatch(log, new RegExp(`Gate code|Alder|${PASSWORD}|[\\w-]{43}`));
});
