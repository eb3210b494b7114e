/** The office page as a whole: its session, its connection, and its first day. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { openBusiness } from '../../server/db/business.js';
import { addUser, changeUser } from '../../server/accounts/accounts.js';
import { signedInAs } from '../support/apiClient.js';
import {
  businessHelpers,
  scratchDir,
  credentialsOf,
  emailOf,
  PASSWORD,
  ROWS,
  startServer,
} from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';

const complete = async (server, name) =>
  (await signedInAs(server, 'member')).send('complete', server.stop(name));

test('the office reopens a stop by name, and still sees what was done before', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const lead = await signedInAs(server, 'lead');
  await lead.send('skip', server.stop('Alder Court'), { reason: 'Weather' });

  await office.tap('Reopen Alder Court');
  await office.sees('Reopen Alder Court?');
  await office.confirm('Yes, reopen');

  const entry = office.entry('Alder Court');
  await entry.getByText(/Reopened at .* by Test Admin/).waitFor();
  await entry.getByText(/Earlier: Skipped at .* by Test Lead \(Weather\)/).waitFor();
  assert.equal(server.stop('Alder Court').status, 'scheduled');
});

test('the day points to a deletion request, and shows the work as unattributed after it', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await complete(server, 'Alder Court');
  await (await signedInAs(server, 'member')).send('deletionRequest');

  await office.page.getByText('1 data deletion request to answer').getByRole('link').click();
  await office.tap('Erase account');
  await office.confirm('Yes, erase account');
  await office.go('Day');

  await office
    .entry('Alder Court')
    .getByText(/by Erased account/)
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
  await office.tap('Move Alder Court later');
  await office.page.getByRole('alert').waitFor();
  await until(async () => (await office.names())[0] === 'Alder Court');

  await server.setFault();
  await complete(server, 'Alder Court');

  await office.sees('1 of 3 done');
  await office.page.getByText(/Not up to date|Can't reach/).waitFor({ state: 'detached' });
  await office.signOut();
  await office.sees('Password');
  await office.page.reload();
  await office.sees('Password');
  assert.equal(await office.page.getByText(/Alder Court|ended/).count(), 0);
});

test('a server that hangs is reported, and the page catches up afterwards', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server, 'admin', {
    beforeLoad: (page) => page.clock.install(),
  });
  await office.sees('Alder Court');
  const listeners = server.app.server.listeners('request');
  server.app.server.removeAllListeners('request');

  const warning = office.page.getByText("Not up to date. Can't reach the server.");
  await until(async () => {
    await office.page.clock.fastForward(5_000);
    return warning.isVisible();
  });
  for (const listener of listeners) server.app.server.on('request', listener);
  await complete(server, 'Alder Court');

  await until(async () => {
    await office.page.clock.runFor(100);
    return (await office.text('1 of 3 done').isVisible()) && !(await warning.isVisible());
  });
});

test('eight tabs stay live on one stream, also after the tab that held it is closed', async (t) => {
  const server = await startServer(t);
  let streams = 0;
  server.app.server.on('request', ({ url }, response) => {
    if (!url.endsWith('/office/changes')) return;
    streams++;
    response.on('close', () => streams--);
  });
  const office = await openOffice(t, server);
  const tabs = [];
  for (let n = 0; n < 7; n++) {
    tabs.push(await office.page.context().newPage());
    await tabs[n].goto(`${server.origin}/office`);
  }
  const allShow = (words) => Promise.all(tabs.map((tab) => tab.getByText(words).waitFor()));

  await complete(server, 'Alder Court');
  await allShow('1 of 3 done');
  assert.equal(streams, 1);
  await office.page.close();
  await complete(server, 'Birch Library');
  await allShow('2 of 3 done');
  await until(() => streams === 1);

  for (const name of ['More', 'Sign out']) await tabs[3].getByRole('button', { name }).click();
  await allShow('Sign in to the office');
});

test('an ended session is explained, and signing in returns to the same day', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tap('Next day');
  await office.sees('Dogwood School');

  await changeUser(server.business, emailOf('admin'), { password: `new-${PASSWORD}` });
  await complete(server, 'Alder Court');

  await office.page.getByText(/session has ended/).waitFor();
  await office.checkAccess();
  await office.signIn('admin');
  await office.page.getByRole('alert').waitFor();
  await office.signIn('admin', `new-${PASSWORD}`);
  await office.sees('Dogwood School');
});

test('a late refusal of a read from before the sign-in does not end the new session', async (t) => {
  const server = await startServer(t);
  let deliver;
  const holdReply = async (route) => {
    const response = await route.fetch();
    deliver = () => route.fulfill({ response });
  };
  const office = await openOffice(t, server, null, {
    beforeLoad: (page) => page.route('**/api/office/settings', holdReply, { times: 1 }),
  });
  await until(() => deliver);
  await office.signIn('admin');
  await office.sees('Alder Court');

  const [refusal] = await Promise.all([
    office.page.waitForResponse((reply) => reply.status() === 401),
    deliver(),
  ]);
  await refusal.finished();
  await complete(server, 'Alder Court');

  await office.sees('1 of 3 done');
});

test('a form that is open when the session ends keeps its text, and saves after a sign-in', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tap('Edit Alder Court');
  await office.field('Instructions').fill('Mind the new roses');
  await office.field('This visit only').check();

  await changeUser(server.business, emailOf('admin'), { password: `new-${PASSWORD}` });
  await office.field('Password').waitFor();
  await office.page.keyboard.press('Escape');
  await office.checkAccess();
  await office.signIn('admin', `new-${PASSWORD}`);
  await office.field('Password').waitFor({ state: 'detached' });
  await office.confirm('Save');

  await office.tap('Details of Alder Court');
  await office.entry('Alder Court').getByText('Mind the new roses').waitFor();
});

test('discarding the form of an ended session takes the schedule off the page', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tap('Edit Alder Court');
  await changeUser(server.business, emailOf('admin'), { password: `new-${PASSWORD}` });
  await complete(server, 'Alder Court');

  await office.tap('Discard');

  await office.page.getByRole('heading', { level: 1, name: 'Sign in to the office' }).waitFor();
  assert.equal(await office.page.getByText('Alder Court').count(), 0);
});

test("a proxy's error in JSON is not taken for success", async (t) => {
  const office = await openOffice(t, await startServer(t));
  await office.page.route('**/api/office/people/*', (route) =>
    route.fulfill({ status: 502, json: { message: 'Bad gateway' } }),
  );
  await office.go('People');
  await office.button('Deactivate').first().click();
  await office.tap('Yes, deactivate');

  await office.page.getByText(/may not have been saved/).waitFor();
});

test('an empty office leads through a sheet, then people', async (t) => {
  const server = businessHelpers(openBusiness(scratchDir(t)));
  await addUser(server.business, { ...credentialsOf('admin'), name: 'Test Admin', admin: true });
  const app = await buildApp(server.business);
  server.origin = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());
  const office = await openOffice(t, server);
  await office.link('Load a sheet').waitFor();
  assert.equal(await office.link('Add people').count(), 0);
  await office.checkAccess();

  server.load(ROWS);
  await office.link('Add people').waitFor();
  await office.sees('Alder Court');
  await addUser(server.business, { ...credentialsOf('lead'), name: 'Test Lead', crew: 'Oak' });

  await office.link('Add people').waitFor({ state: 'detached' });
});
