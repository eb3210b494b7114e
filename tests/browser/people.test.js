import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser, findUser, userByEmail } from '../../server/accounts/accounts.js';
import { inviteUser, resetPassword } from '../../server/accounts/invitations.js';
import { makeBackup } from '../../server/backup/makeBackup.js';
import { signedInAs } from '../support/apiClient.js';
import {
  credentialsOf,
  emailOf,
  PASSWORD,
  ROWS,
  scratchDir,
  startServer,
} from '../support/business.js';
import { outcomeOf, signIn } from '../support/sessions.js';
import { until } from '../support/until.js';
import { inspector, LOOKS, optionsFor } from './support/look.js';
import { openOffice } from './support/office.js';
import { openPhone } from './support/phone.js';

const CHOSEN = 'a chosen password';

async function openPeople(t, server) {
  const office = await openOffice(t, server);
  await office.go('People');
  return {
    ...office,
    row: (name) => office.page.getByRole('listitem').filter({ hasText: name }),
    act: (name, action) =>
      office.page.getByRole('group', { name }).getByRole('button', { name: action }).click(),
  };
}

const linkFor = ({ origin, business }, account) =>
  origin + inviteUser(business, { email: 'rosa', name: 'Rosa', ...account }).link.path;

const openLink = (t, link, options) => openPhone(t, { origin: link }, null, options);

async function choosePassword(phone) {
  await phone.field('New password').fill(CHOSEN);
  await phone.tap('Save and sign in');
}

test('an invitation shows a name as text, and opens in Spanish without its token reaching a URL', async (t) => {
  const server = await startServer(t);
  const urls = [];
  server.app.server.on('request', ({ url, headers }) => urls.push(url, headers.referer));
  const name = '<img src=x> $t(entry.leave) Ñ';
  const office = await openPeople(t, server);

  await office.tap('Add someone');
  await office.field('Name').fill(name);
  await office.field('Email, user name or phone').fill('two words');
  await office.tap('Add and invite');
  await office.sees('Use an email, a whole phone number, or a user name without spaces');
  await office.field('Email, user name or phone').fill(emailOf('lead'));
  await office.choose('Crew', 'Oak');
  await office.tap('Add and invite');
  await office.sees('lead@example.test already has an account.');
  await office.checkAccess();
  await office.field('Email, user name or phone').fill('rosa');
  await office.tap('Add and invite');
  await office.sees(`Invitation for ${name}`);
  await office.checkAccess();
  const link = await office.field('Link').inputValue();

  const phone = await openLink(t, link, { locale: 'es-MX' });
  await phone.sees(`Hola, ${name}`);
  await phone.field('Contraseña nueva').fill(CHOSEN);
  await phone.tap('Guardar y entrar');
  await phone.sees('Alder Court');

  assert.equal(phone.page.url(), `${server.origin}/`);
  assert.ok(!urls.join().includes(link.split('=')[1]));
  await office.tap('Done');
  await office
    .row(name)
    .getByText(/^Synced .* version\s\d/)
    .waitFor();
  await office.checkAccess();

  await phone.page.goto(link);
  await phone.page.getByText(/^Este enlace ya se/).waitFor();
  await phone.tap('Ir a la app');
  await phone.sees('Alder Court');
});

test('an invitation that could not be checked or saved can be tried again', async (t) => {
  const server = await startServer(t);
  await server.setFault({ status: 503 });
  const phone = await openLink(t, linkFor(server, { crew: 'Oak' }));
  await phone.button('Try again').waitFor();
  await server.setFault();
  await phone.tap('Try again');
  await phone.sees('Welcome, Rosa');

  await phone.setOffline(true);
  await choosePassword(phone);
  await phone.page.getByText(/^Can't reach the server/).waitFor();
  await phone.setOffline(false);
  await phone.tap('Save and sign in');

  await phone.sees('Alder Court');
});

test('without a crew, an administrator arrives at the office and anyone else is told to ask', async (t) => {
  const server = await startServer(t);

  const admin = await openLink(t, linkFor(server, { email: 'desk', admin: true }));
  await choosePassword(admin);
  await admin.page.getByRole('navigation', { name: 'Office' }).waitFor();
  await admin.sees('Alder Court');

  const newcomer = await openLink(t, linkFor(server));
  await choosePassword(newcomer);
  await newcomer.sees('Your password is saved');
  assert.equal(outcomeOf(await signIn(server, { email: 'rosa', password: CHOSEN })), 'ok');
});

test("an invitation on a phone that is in use replaces its user, and keeps that user's work", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.page.route('**/api/operations', (route) => route.abort());
  await phone.completeAnyway();

  await phone.page.goto(linkFor(server, { crew: 'Elm' }));
  await phone.page.getByText(/^This phone is signed in as Test Lead/).waitFor();
  await choosePassword(phone);
  await phone.sees('Elm Crew Yard');

  await phone.page.unroute('**/api/operations');
  await phone.page.reload();
  await until(() => server.stop('Alder Court').status === 'completed');
  assert.equal(server.stop('Alder Court').changes[0].authorName, 'Test Lead');
});

test('work that waited through a reset arrives once the new password is chosen', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.page.route('**/api/operations', (route) => route.abort());
  await phone.completeAnyway();

  const { id } = userByEmail(server.business, emailOf('lead'));
  await phone.page.goto(server.origin + resetPassword(server.business, id).link.path);
  await choosePassword(phone);
  await phone.page.getByRole('tab', { name: 'Today' }).waitFor();

  await phone.page.unroute('**/api/operations');
  await phone.page.reload();
  await until(() => server.stop('Alder Court').status === 'completed');
});

test('Account changes the password, and the phone works on', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openTab('Account');
  await phone.tap('Change password');

  await phone.field('Current password').fill('not it');
  await phone.field('New password').fill(CHOSEN);
  await phone.tap('Save password');
  await phone.sees('Your current password is wrong.');
  await phone.field('Current password').fill(PASSWORD);
  await phone.tap('Save password');
  await phone.sees('Password changed');

  await phone.openTab('Today');
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await until(() => server.stop('Alder Court').status === 'completed');
  assert.equal(
    outcomeOf(await signIn(server, { email: emailOf('member'), password: CHOSEN })),
    'ok',
  );
});

test("an edit keeps another administrator's change, and the last administrator stays", async (t) => {
  const server = await startServer(t);
  const office = await openPeople(t, server);

  await office.act('Test Member', 'Edit');
  await changeUser(server.business, emailOf('member'), { name: 'Test Member Renamed', crew: null });
  await office.page.getByRole('region', { name: 'On no crew' }).getByText('Test Member').waitFor();
  await office.choose('Crew', 'Elm');
  await office.choose('Role', 'Crew lead');
  await office.tap('Save');
  await office.sees('Saved Test Member Renamed.');
  const { crewName, role } = userByEmail(server.business, emailOf('member'));
  assert.deepEqual([crewName, role], ['Elm', 'lead']);
  await office.page.getByRole('region', { name: 'Elm' }).getByText('Test Member Renamed').waitFor();

  await office.act('Test Admin', 'Deactivate');
  await office.tap('Yes, deactivate');
  await office.page.getByText(/^Test Admin is the last administrator/).waitFor();
});

test('the office signs out a lost phone, resets a password, and deactivates and reactivates', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  const office = await openPeople(t, server);
  const leadsSignIn = async () => outcomeOf(await signIn(server, credentialsOf('lead')));

  await office.act('Test Lead', 'Sign out phone');
  await office.tap('Yes, sign out phone');
  await office.row('Test Lead').getByText('No phone signed in').waitFor();
  await phone.button('Sign in').waitFor();

  await office.act('Test Lead', 'Deactivate');
  await office.tap('Yes, deactivate');
  await office.sees('Deactivated Test Lead.');
  assert.equal(await leadsSignIn(), 'accountDeactivated');
  await office.act('Test Lead', 'Reactivate');
  await office.sees('Reactivated Test Lead.');
  assert.equal(await leadsSignIn(), 'ok');

  await office.act('Test Lead', 'Reset password');
  await office.tap('Yes, reset password');
  await phone.page.goto(await office.field('Link').inputValue());
  await phone.sees('Welcome, Test Lead');
  assert.equal(await leadsSignIn(), 'wrongPassword');
});

test('the office carries out a deletion request', async (t) => {
  const server = await startServer(t);
  const office = await openPeople(t, server);
  await (await signedInAs(server, 'member')).send('deletionRequest');

  await office.tap('Erase account');
  await office.tap('Yes, erase account');

  await office.sees('The account is erased.');
  assert.equal(findUser(server.business, emailOf('member')), undefined);
});

test("the office declines a request, passes a leaver's login on, and erases the leaver", async (t) => {
  const server = await startServer(t);
  const office = await openPeople(t, server);
  await (await signedInAs(server, 'member')).send('deletionRequest');

  await office.tap('Decline');
  await office.confirm('Yes, decline');
  await office.sees('The request is declined. The account stays as it is.');

  await changeUser(server.business, emailOf('member'), { active: false });
  await office.tap('Add someone');
  await office.field('Name').fill('New Hire');
  await office.field('Email, user name or phone').fill(emailOf('member'));
  await office.tap('Add and invite');
  await office.page.getByLabel(/pass the login on. Test Member keeps/).check();
  await office.checkAccess();
  await office.tap('Add and invite');
  await office.tap('Done');
  assert.equal(userByEmail(server.business, emailOf('member')).displayName, 'New Hire');

  await office.act('Test Member', 'Erase account');
  await office.tap('Yes, erase account');
  await office.sees('The account is erased.');
  assert.equal(findUser(server.business, 'former-1'), undefined);
});

test('an administrator signs out a phone that has only the office open, and changes their password', async (t) => {
  const server = await startServer(t);
  const lost = await openOffice(t, server);
  await lost.sees('Alder Court');
  const office = await openPeople(t, server);

  await office.sees('Office open on 1 other device');
  await office.act('Test Admin', 'Sign out phone');
  await office.tap('Yes, sign out phone');
  await lost.button('Sign in').waitFor();
  assert.doesNotMatch(await lost.page.content(), /2468/);

  await office.act('Test Admin', 'Change password');
  await office.field('Current password').fill('not it');
  await office.field('New password').fill(CHOSEN);
  await office.tap('Save password');
  await office.sees('Your current password is wrong.');
  await office.checkAccess();
  await office.field('Current password').fill(PASSWORD);
  await office.confirm('Save password');
  assert.equal(
    outcomeOf(await signIn(server, { email: emailOf('admin'), password: CHOSEN })),
    'ok',
  );
});

test('a crew is added, renamed, and merged only when that is asked for', async (t) => {
  const server = await startServer(t, { rows: [...ROWS, { Customer: 'Stray', Crew: 'Oka' }] });
  const office = await openPeople(t, server);

  await office.tap('Add a crew');
  await office.field('Name').fill('Pine');
  await office.confirm('Save');
  await office.tap('Rename Elm');
  await office.field('Name').fill('Oak');
  await office.tap('Save');
  await office.dialog().getByRole('alert').waitFor();
  await office.field('Name').fill('Ash');
  await office.confirm('Save');
  await office.checkAccess();
  await office.tap('Merge Oka');
  await office.choose('Into', 'Oak');
  await office.confirm('Merge');

  const groups = await office.page.getByRole('heading', { level: 2 }).allTextContents();
  assert.deepEqual(groups, ['Oak', 'Ash', 'Pine', 'On no crew']);
  assert.equal(server.stop('Stray').crewId, server.stop('Alder Court').crewId);
});

test("the office shows the backup's age and the disk's room, and warns of a late backup", async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.sees('No backup has been made yet');
  await office.page.getByText(/^[\d.]+ [kMGT]B free on the disk$/).waitFor();

  await makeBackup(server.business.dir, scratchDir(t), Date.now() - 3 * 86_400_000);
  await office.page.reload();

  await office.sees("Last backup 3 days ago. Have the server's nightly backup checked.");
  await office.checkAccess();
});

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every state of an invitation holds at ${look}`, async (t) => {
    const server = await startServer(t);
    const link = linkFor(server, { email: 'maria.guadalupe.hernandez@example.test' });
    const phone = await openLink(t, link, optionsFor(settings));
    const { inspect, faults } = inspector(look, 48);
    async function see(key, state) {
      await phone.sees(phone.say(key));
      await inspect(phone, `invitation-${state}`);
    }

    await see('entry.choosePassword', 'form');
    await phone.tap(phone.say('entry.saveAndSignIn'));
    await see('problems.passwordTooShort', 'short-password');
    await phone.field(phone.say('entry.newPassword')).fill(CHOSEN);
    await phone.tap(phone.say('entry.saveAndSignIn'));
    await see('entry.savedWithoutCrew', 'no-crew');
    await phone.page.reload();
    await see('problems.linkUsed', 'used');

    assert.deepEqual(faults, []);
  });
}
