/** Account and Sign-in: what signing out promises, and the links that lead out of the app. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser, userByEmail } from '../../server/accounts/accounts.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { writeSettings } from '../../server/db/settings.js';
import { emailOf, PASSWORD, startServer } from '../support/business.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { inSight } from './support/sight.js';

async function addressOpenedBy(phone, name) {
  await phone.page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await phone.tap(name);
  return phone.page.evaluate(() => window.opened);
}

test('Sign out warns on a link that hangs', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', SMALL_PHONE);
  await phone.sees('0 of 3 done');
  // Before Account opens, since an answer to its own request would show that the link works.
  await phone.page.route('**/api/**', () => {});
  await phone.openTab('Account');

  await phone.tap('Sign out');

  await inSight(phone.text("Signing in needs signal. Until then, you won't see your route."));
});

test('Sign out does not promise to send failed work, and Sign-in says who must come back for it', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await server.setFault({ path: '/api/photos', status: 422 });
  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await phone.tap('Back');
  await phone.sees('1 unsent, 1 failed');
  await phone.openTab('Account');

  await phone.tap('Sign out');
  await inSight(phone.text('1 item has failed. It may wait until you sign in here again.'));
  await phone.tap('Sign out anyway');

  await inSight(phone.text('1 unsent item waits until Test Member signs in on this phone again.'));
});

test('Sign-in says whose work is still being sent, and when that needs them after all', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead', SMALL_PHONE);
  await phone.openStop('Alder Court');
  await phone.setOffline(true);
  await phone.completeAnyway();
  await phone.tap('Back');
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await phone.tap('Sign out anyway');
  await inSight(
    phone.text('1 unsent item from Test Lead is sent when this app is open with signal.'),
  );

  revokeAllTokens(server.business, userByEmail(server.business, emailOf('lead')).id);
  await phone.setOffline(false);

  await inSight(phone.text('1 unsent item waits until Test Lead signs in on this phone again.'));
});

test('Change password ends well when it is pressed again after a lost reply', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openTab('Account');
  await phone.tap('Change password');
  await phone.field('Current password').fill(PASSWORD);
  await phone.field('New password').fill('another made-up one');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/api/auth/password', loseReply, { times: 1 });
  await phone.tap('Save password');
  await phone.sees(phone.say('problems.passwordUnconfirmed'));

  await phone.tap('Save password');

  await phone.sees('Password changed');
});

test("Sign-in and Account link to the business's privacy policy, if it has one", async (t) => {
  const server = await startServer(t);
  const privacyUrl = `${server.origin}/privacy`;
  const without = await openPhone(t, server, null);
  await Promise.all([without.page.waitForResponse('**/api/about'), without.page.reload()]);
  await without.sees('Email');
  assert.equal(await without.button('Privacy policy').count(), 0);

  writeSettings(server.business, { privacyUrl });
  const phone = await openPhone(t, server, null);
  assert.equal(await addressOpenedBy(phone, 'Privacy policy'), privacyUrl);
  await phone.signIn('member');
  await phone.sees('0 of 3 done');
  await phone.setOffline(true);
  await phone.openTab('Account');
  assert.equal(await addressOpenedBy(phone, 'Privacy policy'), privacyUrl);
  await phone.tap('Request data deletion');
  await inSight(phone.text(/within 30 days/));
});

test("only an administrator's Account links to the office", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openTab('Account');
  await phone.sees('Crew lead');
  assert.equal(await phone.button('Open the office').count(), 0);

  await changeUser(server.business, emailOf('lead'), { admin: true });

  assert.equal(await addressOpenedBy(phone, 'Open the office'), `${server.origin}/office`);
});
