/** In the browser build, the system's Back does what the app's own does. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openPhone } from './support/phone.js';

const onExtraEntry = ({ page }) => page.evaluate(() => history.state?.extraEntry === true);

async function pressBack(phone) {
  await until(() => onExtraEntry(phone));
  await phone.page.evaluate(() => history.back());
}

test('Back closes a sheet, a screen or a tab, and only on Today leaves the app', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openTab('Account');
  await phone.tap('Request data deletion');
  await phone.button('Request deletion').waitFor();
  await pressBack(phone);
  await phone.button('Request deletion').waitFor({ state: 'detached' });
  await phone.sees('Crew member');

  await phone.openTab('Week');
  await phone.page.getByRole('button', { name: /Today, / }).click();
  await phone.openStop('Alder Court');
  await phone.sees('Gate code 2468');
  await pressBack(phone);
  await phone.row('Birch Library').waitFor();
  await pressBack(phone);
  await phone.sees('The week ahead');
  await pressBack(phone);
  await phone.page.getByRole('tab', { name: 'Today', selected: true }).waitFor();

  await until(async () => !(await onExtraEntry(phone)));
  await phone.page.goBack();
  assert.equal(phone.page.url(), 'about:blank');
});

test('Back asks before it drops typed text, and asks again the next time', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openTab('Account');
  await phone.tap('Change password');
  await phone.field('Current password').fill('typed');

  await pressBack(phone);
  await phone.tap('Cancel');
  assert.equal(await phone.field('Current password').inputValue(), 'typed');
  await pressBack(phone);
  await phone.tap('Discard');

  await phone.button('Sign out').waitFor();
});
