/** The office page and the app, side by side. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { emailOf, startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { linesOf } from './support/pages.js';
import { openPhone } from './support/phone.js';

test('a reorder reaches an open Today, and leaves pending work as it is', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await server.setFault({ path: '/api/operations', status: 503 });
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await phone.tap('Back');

  await office.tap('Move Alder Court later');
  await until(() => server.route()[0].customerName === 'Birch Library');

  await until(async () => (await linesOf(phone.row('Alder Court')))[0].startsWith('2 |'));
  const [birch, alder] = await Promise.all(
    ['Birch Library', 'Alder Court'].map((name) => phone.row(name).boundingBox()),
  );
  assert.ok(birch.y < alder.y);
  await phone.row('Alder Court').getByText('Completed').waitFor();
  await phone.sees('1 unsent');
});

test('a phone that was offline completes a stop that the office cancelled', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.setOffline(true);
  await office.tick('Alder Court');
  await office.tap('Cancel');
  await office.confirm('Yes, cancel');
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await phone.sees('Completed Alder Court');

  await phone.setOffline(false);

  await office
    .entry('Alder Court')
    .getByText(/Completed.* by Test Member/)
    .waitFor();
  await office.sees('Done after it was cancelled');
  await office.page.getByAltText('After photo 1 of Alder Court').waitFor();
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
