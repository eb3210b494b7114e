/** Whatever changes the stop in hand is said in sight, by name, and takes no work away. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { emailOf, ROWS, startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { loadedWidth } from './support/pages.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { beforeMidnight, moveStop } from './support/phoneScenes.js';

const ALDER = 'Alder Court';

async function atAlderCourt(t, who, options) {
  const server = await startServer(t);
  const phone = await openPhone(t, server, who, { ...SMALL_PHONE, ...options });
  await phone.openStop(ALDER);
  const statusIs = (status) => until(() => server.stop(ALDER).status === status);
  return { server, phone, statusIs };
}

const send = async (server, who, type, fields) =>
  assert.equal(await (await signedInAs(server, who)).send(type, server.stop(ALDER), fields), null);

async function cancel(server) {
  const admin = await signedInAs(server, 'admin');
  const { status } = await admin.request('PUT', '/office/cancel', {
    stopIds: [server.stop(ALDER).id],
  });
  assert.equal(status, 200);
}

for (const [what, happen, news] of [
  [
    'moved to tomorrow',
    (server) => moveStop(server, ALDER, { day: 1 }),
    /^Alder Court: The office moved it to \w+day, \w{3} \d+\. If you have done it, Complete still counts\.$/,
  ],
  [
    'given to another crew',
    (server) => moveStop(server, ALDER, { crew: 'Elm' }),
    /^Alder Court: The office gave it to crew Elm\./,
  ],
  ['cancelled', cancel, /^Alder Court: The office cancelled it\./],
  [
    'left behind by a change of crew',
    (server) => changeUser(server.business, emailOf('member'), { crew: 'Elm' }),
    /^Alder Court: It is off your route, as you are now on crew Elm\./,
  ],
  [
    'skipped by a lead',
    (server) => send(server, 'lead', 'skip', { reason: 'weather' }),
    /^Alder Court: Skipped at .* by Test Lead\. Weather$/,
  ],
]) {
  test(`a stop that is ${what} mid-mow says so in sight, and can be completed`, async (t) => {
    const { server, phone, statusIs } = await atAlderCourt(t, 'member');
    await phone.takePhotos('before');
    await until(() => server.stop(ALDER).photos[0]?.received === 'full');
    await phone.text('After · No photos').scrollIntoViewIfNeeded();

    await happen(server);

    await phone.hasInSight(news);
    await phone.page.getByRole('button', { name: 'Before photo 1' }).click();
    const photo = phone.page.getByRole('img', { name: 'Before photo 1' }).locator('img');
    assert.ok((await loadedWidth(photo)) >= 320);
    await phone.hasInSight(news);
    await phone.tap('Back');
    await phone.tap('Add after photo');
    await phone.sees('After · 0 of 10');
    await phone.hasInSight(news);
    await phone.tap('Take photo');
    await phone.tap('Complete');
    await phone.hasInSight('Completed Alder Court');
    await statusIs('completed');
    await until(() => server.stop(ALDER).photos[1]?.received === 'full');
  });
}

for (const [button, title] of [
  ['Note', 'Add a note'],
  ['Skip', 'Skip this stop'],
  ['Extra work', 'What you did'],
]) {
  test(`the ${button} form says that its stop was cancelled`, async (t) => {
    const { server, phone } = await atAlderCourt(t, 'lead');
    await phone.tap(button);
    await phone.sees(title);

    await cancel(server);

    await phone.hasInSight(/^Alder Court: The office cancelled it\./);
  });
}

test("a lead's buttons come with a promotion, but not on a stop that had left the route", async (t) => {
  const { server, phone } = await atAlderCourt(t, 'member');
  await phone.takePhotos('before');
  await cancel(server);
  await phone.hasInSight(/^Alder Court: The office cancelled it\./);

  await changeUser(server.business, emailOf('member'), { role: 'lead' });
  // Reads come one at a time, so a phone that hears of a later change has taken in the promotion.
  for (const crew of ['Oak', 'Elm']) {
    await Promise.all([
      phone.page.waitForResponse('**/api/changes*'),
      moveStop(server, 'Elm Crew Yard', { crew }),
    ]);
  }

  const leadsButtons = phone.page.getByRole('button', { name: /^(Note|Extra work)$/ });
  assert.equal(await leadsButtons.count(), 0);
  await phone.tap('Back');
  await phone.openStop('Birch Library');
  assert.equal(await leadsButtons.count(), 2);
});

test('the main action does not lead to a yard that was cancelled before its work began', async (t) => {
  const { server, phone } = await atAlderCourt(t, 'member');

  await cancel(server);

  await phone.mainAction().getByText('Next stop').waitFor();
  await phone.hasInSight('Complete');
  await phone.mainAction().click();
  await phone.isAt('Birch Library');
});

test('a stop that was skipped before it was opened has no Complete', async (t) => {
  const server = await startServer(t);
  await send(server, 'lead', 'skip', { reason: 'weather' });
  const phone = await openPhone(t, server, 'member');

  await phone.openStop(ALDER);

  await phone.mainAction().getByText('Next stop').waitFor();
  assert.equal(await phone.button('Complete').count(), 0);
});

test("a new gate code and a lead's new note reach a member who has the camera open", async (t) => {
  const { server, phone } = await atAlderCourt(t, 'member');
  await phone.tap('Add before photo');

  server.load([{ ...ROWS[0], 'Access notes': 'Gate code 1357' }, ...ROWS.slice(1)]);
  await send(server, 'lead', 'note', { text: 'Leave the back' });

  await phone.hasInSight('Alder Court: The gate notes are now: Gate code 1357');
  await phone.hasInSight('Alder Court: New note from Test Lead: Leave the back');
});

test('the message of a skip names its stop, also at the next one', async (t) => {
  const { phone, statusIs } = await atAlderCourt(t, 'lead');
  await phone.skip('Weather');
  await statusIs('skipped');

  await phone.tap('Next stop');

  await phone.isAt('Birch Library');
  await phone.hasInSight('Skipped Alder Court');
});

for (const [status, act, who, type, fields, stands] of [
  ['completed', (phone) => phone.completeAnyway(), 'member', 'complete', {}, 'Test Member'],
  [
    'skipped',
    (phone) => phone.skip('Weather'),
    'other',
    'skip',
    { reason: 'hazard' },
    'Test Outsider',
  ],
]) {
  test(`Undo of a stop that a crewmate ${status} too takes back only one's own, and says so`, async (t) => {
    const { server, phone, statusIs } = await atAlderCourt(t, 'lead', {
      beforeLoad: (page) => page.clock.install(),
    });
    await changeUser(server.business, emailOf('other'), { crew: 'Oak' });
    const crewmate = await signedInAs(server, who);
    await phone.page.clock.pauseAt(Date.now() + 30_000);
    await act(phone);
    await statusIs(status);
    const heard = phone.page.waitForResponse(
      async (reply) => reply.url().includes('/changes') && (await reply.text()).includes(stands),
    );
    assert.equal(await crewmate.send(type, server.stop(ALDER), fields), null);
    await phone.page.clock.runFor(2_000);
    await heard;

    await phone.tap('Undo');

    await phone.hasInSight(
      new RegExp(`^Yours is undone, but Alder Court stays as it is.*${stands}$`),
    );
    await until(() => server.stop(ALDER).changes.some(({ undone }) => undone));
    assert.equal(server.stop(ALDER).status, status);
  });
}

test('after midnight, Skip no longer promises that the stop can be put back', async (t) => {
  const { server, options, passMinutes } = await beforeMidnight(t);
  const phone = await openPhone(t, server, 'lead', options);
  await phone.openStop(ALDER);
  await phone.tap('Skip');
  const promise = phone.text('A crew lead can put it back on the route today.');
  await promise.waitFor();

  await passMinutes(phone, 10);

  await promise.waitFor({ state: 'detached' });
  await phone.sees('Skip this stop');
});

test('twelve photos from two phones are not counted as "12 of 10"', async (t) => {
  const { server, phone } = await atAlderCourt(t, 'member');
  await phone.setOffline(true);
  await phone.takePhotos('before', 2);
  const lead = await signedInAs(server, 'lead');
  for (let n = 0; n < 10; n++) await lead.upload(server.stop(ALDER), await jpeg(n));
  await phone.tap('Add before photo');
  await phone.sees('Before · 2 of 10');

  await phone.setOffline(false);

  await phone.hasInSight('Before · 12 photos');
  await phone.hasInSight('Limit of 10 reached');
});
