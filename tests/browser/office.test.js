import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/data/accounts.js';
import { signedInAs } from '../support/apiClient.js';
import { emailOf, sheetOf, startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { linesOf } from './support/pages.js';
import { openPhone } from './support/phone.js';

test('a reorder reaches an open Today within 60 s, and leaves pending work as it is', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member', {
    beforeLoad: (page) => page.clock.install(),
  });
  await server.setFault({ path: '/api/operations', status: 503 });
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await phone.tap('Back');

  await office.tap('Move Alder Court later');
  await until(() => server.route()[0].customerName === 'Birch Library');
  await phone.page.clock.fastForward(60_000);

  await until(async () => (await linesOf(phone.row('Alder Court')))[0].startsWith('2 |'));
  const [birch, alder] = await Promise.all(
    ['Birch Library', 'Alder Court'].map((name) => phone.row(name).boundingBox()),
  );
  assert.ok(birch.y < alder.y);
  await phone.row('Alder Court').getByText('Completed').waitFor();
  await phone.sees('1 unsent');
});

test('the office reopens a stop, and still sees what was done before', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await (
    await signedInAs(server, 'lead')
  ).send('skip', server.stop('Alder Court'), { reason: 'Weather' });

  await office.tap('Reopen');
  await office.tap('Yes, reopen');

  await office
    .entry('Alder Court')
    .getByText(/Scheduled Reopened at .* by Test Admin/)
    .waitFor();
  await office
    .entry('Alder Court')
    .getByText(/Earlier: Skipped at .* by Test Lead \(Weather\)/)
    .waitFor();
  assert.equal(server.stop('Alder Court').status, 'scheduled');
});

test('late work on a stop that a new sheet removed is shown', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.setOffline(true);
  await office.upload(sheetOf(yards(2)));
  await office.page
    .getByText('Loaded 2 stops on 1 route: 2 added, 0 changed, 3 removed.')
    .waitFor();
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await phone.sees('Completed');

  await phone.setOffline(false);

  await office.sees('Work on stops that were removed from this route');
  await office
    .entry('Alder Court')
    .getByText(/Completed .* by Test Member/)
    .waitFor();
  await office.page.getByAltText('After photo 1 of Alder Court').waitFor();
  await phone.sees('This stop is no longer on your route.');
});

test('a bad sheet names its row and column, and unclear dates are asked about', async (t) => {
  const office = await openOffice(t, await startServer(t));

  await office.upload(sheetOf([{ Customer: 'Yard', Latitude: 'north', Longitude: 1 }]));
  await office.page.getByText(/routes.csv was not loaded.*Row 2.*Latitude/s).waitFor();
  await office.upload('Date;Crew;Customer;Address\n01/02/2030;Oak;February Yard;1 Sample St');
  await office.tap('Day comes first');
  await office.page.getByText('Loaded 1 stop').waitFor();
  await office.field('Day').fill('2030-02-01');

  await office.sees('February Yard');
  assert.equal(await office.page.getByRole('listitem').count(), 1);
});

test('the office carries out a deletion request', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const member = await signedInAs(server, 'member');
  await member.send('complete', server.stop('Alder Court'));
  await member.send('deletionRequest');

  await office.tap('Erase account');
  await office.tap('Yes, erase account');

  await office
    .entry('Alder Court')
    .getByText(/Completed .* by Erased account/)
    .waitFor();
  assert.doesNotMatch(await office.page.content(), /Test Member|member@/);
});

test('the page says when it is out of date, recovers by itself, and signs out', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.sees('Alder Court');
  await server.setFault({ status: 502 });
  server.app.server.closeAllConnections();
  await office.page.getByText('Not up to date').waitFor();

  await server.setFault();
  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));

  await office.sees('1 of 3 done');
  await office.tap('Sign out');
  await office.sees('Password');
  await office.page.reload();
  await office.sees('Password');
  assert.equal(await office.text('Alder Court').count(), 0);
});

test('markup, quotes, emoji and accents show as typed, in the app and on the office page', async (t) => {
  const typed = (label) => `${label} <img src=x onerror=alert(1)> "O'Peña" &amp; 🌱 %s`;
  const server = await startServer(t, { rows: [{ Customer: typed('Yard') }] });
  await changeUser(server.business, emailOf('lead'), { name: typed('Lead') });
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'lead');

  await phone.openStop(typed('Yard'));
  await phone.addNote(typed('Note'));
  await phone.skip('Other', typed('Reason'));

  for (const { sees, page } of [phone, office]) {
    for (const words of [typed('Yard'), typed('Note'), `Other: ${typed('Reason')}`])
      await sees(words);
    await page.getByText(`by ${typed('Lead')}`).waitFor();
    assert.equal(await page.locator('img').count(), 0);
  }
});
