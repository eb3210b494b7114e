/** The business sign-in through a real provider's page, in the app and in the office. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { english } from '../../server/forms/english.js';
import { emailOf, startServer } from '../support/business.js';
import { startWithOpenid } from '../support/openid.js';
import { openOffice } from './support/office.js';
import { openPhone } from './support/phone.js';

const BUTTON = 'Sign in with your business account';
const problem = (code) => english(`problems.${code}`);

async function choose({ page, tap }, label) {
  await tap(BUTTON);
  await page.getByRole('link', { name: label }).click();
}

test('a server without a provider shows no button', async (t) => {
  let answered;
  const phone = await openPhone(t, await startServer(t), null, {
    beforeLoad: (page) => void (answered = page.waitForResponse('**/auth/business')),
  });
  await answered;
  await phone.signIn('lead', 'wrong-password');
  await phone.sees(problem('wrongPassword'));
  assert.equal(await phone.button(BUTTON).count(), 0);
});

test('the app explains each refusal, and then signs in', async (t) => {
  const server = await startWithOpenid(t);
  server.provider.people.member.email_verified = false;
  const phone = await openPhone(t, server, null);
  const refusals = {
    Cancel: 'signInCancelled',
    [emailOf('stranger')]: 'noAccount',
    [emailOf('nocrew')]: 'noCrew',
    [emailOf('member')]: 'emailUnverified',
  };
  for (const [label, code] of Object.entries(refusals)) {
    await choose(phone, label);
    await phone.sees(problem(code));
  }
  server.provider.fail('/', 503);
  await phone.tap(BUTTON);
  await phone.sees(problem('providerDown'));
  server.provider.fail();
  await phone.signIn('lead', 'wrong-password');
  await phone.sees(problem('wrongPassword'));

  await choose(phone, emailOf('lead'));

  await phone.sees('0 of 3 done');
  assert.equal(phone.page.url(), `${server.origin}/`);
});

test("going back from the provider cancels, and another sign-in's link is refused", async (t) => {
  const server = await startWithOpenid(t);
  const phone = await openPhone(t, server, null);
  await phone.tap(BUTTON);
  await phone.sees('Made-up provider');

  await phone.page.goBack();
  await phone.sees(problem('signInCancelled'));

  await phone.page.goto(`${server.origin}/#code=made-up&state=not-this-phones`);
  await phone.sees(problem('signInRefused'));
});

test('the office page lets an administrator in, and nobody else', async (t) => {
  const server = await startWithOpenid(t);
  const office = await openOffice(t, server, null);
  await choose(office, 'Cancel');
  await office.sees(problem('signInCancelled'));
  await choose(office, emailOf('lead'));
  await office.sees('Only an administrator can use the office.');

  await choose(office, emailOf('admin'));

  await office.entry('Alder Court').first().waitFor();
  assert.equal(new URL(office.page.url()).hash, '');
});
