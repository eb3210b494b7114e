/** The guide that an iPhone's browser shows before Sign-in. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteUser } from '../../server/accounts/invitations.js';
import { PASSWORD, startServer } from '../support/business.js';
import { openPhone } from './support/phone.js';

const GUIDE = 'Install the app first';

/** Apple's browsers say whether they were opened from the Home Screen. */
const apple = (standalone) => ({
  beforeLoad: (page) => page.addInitScript((value) => (navigator.standalone = value), standalone),
});

test('Safari on an iPhone is told to install, and may go on without', async (t) => {
  const phone = await openPhone(t, await startServer(t), null, apple(false));
  await phone.sees(GUIDE);

  await phone.tap('Continue in the browser');
  await phone.signIn('member');
  await phone.sees('0 of 3 done');

  await phone.page.reload();
  await phone.sees('0 of 3 done');
});

test("the installed app and a Mac's Safari go straight to Sign-in", async (t) => {
  const server = await startServer(t);
  for (const options of [apple(true), { ...apple(false), hasTouch: false }]) {
    const phone = await openPhone(t, server, null, options);
    await phone.button('Sign in').waitFor();
    assert.equal(await phone.text(GUIDE).count(), 0);
  }
});

test('an invitation is used first, and its password opens the installed app', async (t) => {
  const server = await startServer(t);
  const email = 'invited@example.test';
  const { link } = inviteUser(server.business, { email, name: 'Test Invitee', crew: 'Oak' });

  const origin = server.origin + link.path;
  const safari = await openPhone(t, { origin }, null, apple(false));
  await safari.field('New password').fill(PASSWORD);
  await safari.tap('Save and sign in');
  await safari.sees(GUIDE);

  const installed = await openPhone(t, server, email, apple(true));
  await installed.sees('0 of 3 done');
});
