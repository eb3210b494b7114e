/** A change of the office is made once, and never over someone else's. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { signedInAs } from '../support/apiClient.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { startWithPlans } from './support/plans.js';

async function start(t, options) {
  const plans = [{ customerName: 'Alder Court', accessNotes: 'Gate code 2468' }];
  const server = await startWithPlans(t, plans);
  await server.change('/settings', { workingDays: [1, 2, 3, 4, 5, 6, 7] });
  return { server, office: await openOffice(t, server, 'admin', options) };
}

/** The next change reaches the server, and its reply is lost. */
const loseReply = ({ page }, path) =>
  page.route(
    (url) => url.pathname === `/api/office${path}` && url.search === '',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

const pushes = async (server) => (await server.history()).filter((one) => /^Pushed/.test(one));
const mainButton = (office, name) => office.dialog().getByRole('button', { name, exact: true });

test('a push whose reply was lost is made once when pressed again, and Undo undoes it', async (t) => {
  const { server, office } = await start(t);
  await loseReply(office, '/push-week');
  await office.tap('Push the week');
  await mainButton(office, 'Push back').click();
  await office.sees(/may not have been saved/);

  await office.confirm('Push back');

  assert.equal((await pushes(server)).length, 1);
  assert.equal(server.stop('Alder Court').date, server.day(1));
  await office.tap('Close');
  await office.tap('Undo');
  await until(() => server.stop('Alder Court').date === server.today);
});

test('a double click pushes once, and the second of two administrators is told', async (t) => {
  const { server, office } = await start(t);
  const second = await openOffice(t, server);
  for (const one of [office, second]) {
    await one.tap('Push the week');
    await one.sees(/^This will push/);
  }

  await mainButton(office, 'Push back').evaluate((button) => [button.click(), button.click()]);
  await office.sees(/^Pushed/);
  await mainButton(second, 'Push back').click();

  await second.sees(/^Test Admin has changed this since: Pushed/);
  assert.equal((await pushes(server)).length, 1);
});

test('a form that is edited after a lost reply does not add a second stop', async (t) => {
  const { server, office } = await start(t);
  await loseReply(office, '/stops');
  await office.link('Alder Court').click();
  await office.tap('Extra visit');
  await office.field('On day').fill(server.day(2));
  await mainButton(office, 'Add stop').click();
  await office.sees(/may not have been saved/);

  await office.field('On day').fill(server.day(3));
  await mainButton(office, 'Add stop').click();

  await office.sees(/^Your first try was saved after all/);
  const dates = (await server.visits('Alder Court', 3)).map(({ date }) => date);
  assert.deepEqual(dates, [0, 2, 7].map(server.day));
});

test("the second editor of a gate code is shown the first's, and goes on only by saying so", async (t) => {
  const { server, office } = await start(t);
  const { id } = await server.customer('Alder Court');
  const notes = async () => (await server.customer('Alder Court')).accessNotes;
  await office.link('Alder Court').click();
  await office.tap('Edit');
  await office.field('Access notes').fill('Gate code 2222');
  await office.sees(/^This will change the access notes/);
  await server.change(`/properties/${id}`, { accessNotes: 'Gate code 1111' });

  await mainButton(office, 'Save').click();

  await office.sees(/^Test Admin has changed this since: Changed the access notes/);
  await office.dialog().getByText('Access notes: Gate code 1111').waitFor();
  await mainButton(office, 'Save').click();
  await office.checkAccess();
  await office.tap('I have seen that');
  assert.equal(await notes(), 'Gate code 1111');
  await office.confirm('Save');
  assert.equal(await notes(), 'Gate code 2222');
});

test('moving a stop that someone cancelled after it was ticked says so first', async (t) => {
  const { server, office } = await start(t);
  await office.tick('Alder Court');
  await server.change('/cancel', { stopIds: [server.stop('Alder Court').id] });
  await office.sees('1 cancelled');

  await office.tap('Move');
  await office.field('To day').fill(server.day(2));

  await office.sees(/^Test Admin has changed this since: Cancelled/);
  assert.equal(server.stop('Alder Court').cancelled, true);
});

test("an open preview is not worked out again for a crew's writes, or as time passes", async (t) => {
  const { server, office } = await start(t, { beforeLoad: (page) => page.clock.install() });
  let previews = 0;
  office.page.on('request', (request) => request.url().includes('preview=true') && previews++);
  await office.tap('Push the week');
  await office.sees(/^This will push/);

  const lead = await signedInAs(server, 'lead');
  for (const text of ['First note', 'Second note']) {
    await lead.send('note', server.stop('Alder Court'), { text });
    await office.page.getByText(text).waitFor();
    await office.page.clock.fastForward(31_000);
  }

  assert.equal(previews, 1);
});

test("the first browser's choice of a time zone is not in the way of its first Save", async (t) => {
  const { server, office } = await start(t, {
    beforeLoad: (page) =>
      page.addInitScript(() => history.replaceState(null, '', '/office/settings')),
  });

  await office.field('Business name').fill('Made-up Lawns');
  await until(async () => (await server.ask('GET', '/settings')).timeZoneChosen);
  await office.tap('Save');

  await office.link('Made-up Lawns').waitFor();
});

test("Settings that show someone else's change can be saved, though another read lags", async (t) => {
  const { server, office } = await start(t);
  await office.go('Settings');
  const name = office.field('Business name');
  await name.waitFor();
  await server.setFault({ path: '/api/office/crews', delayMs: 2_000 });
  await server.change('/settings', { name: 'Other Lawns' });
  await until(async () => (await name.inputValue()) === 'Other Lawns');

  await name.fill('Made-up Lawns');
  await office.tap('Save');

  await office.link('Made-up Lawns').waitFor();
});

test('a business whose time zone cannot be saved is shown in that of the browser', async (t) => {
  const full = { status: 507, json: { error: { code: 'diskFull', message: 'Full.' } } };
  const { server, office } = await start(t, {
    beforeLoad: (page) =>
      page.route('**/api/office/settings', (route) =>
        route.request().method() === 'PUT' ? route.fulfill(full) : route.fallback(),
      ),
  });

  await office.entry('Alder Court').waitFor();

  assert.equal((await server.ask('GET', '/settings')).timeZoneChosen, false);
});

test("the first browser gives the business its time zone, and Settings' then rules", async (t) => {
  const [east, west] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const headingIn = (timeZone) =>
    moment(new Date().toLocaleDateString('sv', { timeZone })).format('dddd, MMM D, YYYY');
  const { server, office } = await start(t, { timezoneId: east });
  const settings = () => server.ask('GET', '/settings');
  await office.sees(headingIn(east));
  await until(async () => (await settings()).timeZone === east);

  await office.go('Settings');
  await office.field('Business name').fill('Made-up Lawns');
  await office.choose('Time zone', 'Pacific/Pago Pago');
  await office.field('Sunday').uncheck();
  await office.field('Crews record their hours in the app').check();
  await office.field('Privacy policy').fill('example.test');
  await office.tap('Save');
  await office.sees(/^Enter a whole address/);
  await office.checkAccess();
  await office.go('Day');
  await office.confirm('Keep editing');
  await office.field('Privacy policy').fill('https://example.test/privacy');
  await office.tap('Save');
  await office.link('Made-up Lawns').click();

  await office.sees(headingIn(west));
  const { timeZone, workingDays, trackHours, privacyUrl } = await settings();
  assert.deepEqual(
    [timeZone, workingDays, trackHours, privacyUrl],
    [west, [1, 2, 3, 4, 5, 6], true, 'https://example.test/privacy'],
  );
});
