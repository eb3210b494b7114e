/** The office changes the schedule without a spreadsheet. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { officeStops } from '../../server/reports/days.js';
import { stopsOnDays } from '../../server/schedule/stops.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { signedInAs } from '../support/apiClient.js';
import { ROWS, startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';

const visitsOf = ({ business, today }, name) =>
  officeStops(
    business,
    stopsOnDays(business, { from: addDays(today, -60), to: addDays(today, 60) }),
  )
    .filter(({ customerName }) => customerName === name)
    .sort((a, b) => a.date.localeCompare(b.date));
const routeOf = (server) => server.route().map(({ customerName }) => customerName);
const OAK = ['Alder Court', 'Birch Library', 'Cedar Dental'];

test('Move says what it will do before it does it, and Undo puts the route back', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const saturday = addDays(server.today, 2);

  await office.tick('Alder Court', 'Cedar Dental');
  await office.sees('2 stops ticked');
  await office.tap('Move');
  await office.field('To day').fill(saturday);
  await office.choose('To crew', 'Elm');
  await office
    .dialog()
    .getByText(/Oak → .* · Elm/)
    .waitFor();
  await office.sees('Alder Court · Cedar Dental');
  await office.checkAccess();
  assert.deepEqual(routeOf(server), OAK);
  await office.confirm('Move');

  assert.deepEqual(await office.names(), ['Birch Library', 'Elm Crew Yard']);
  assert.equal(server.stop('Cedar Dental').date, saturday);
  await server.setFault({ path: '/api/office/undo', status: 503 });
  await office.tap('Undo');
  await office.page.getByRole('alert').waitFor();
  await server.setFault();
  await office.tap('Undo');
  await office.button('Undo').waitFor({ state: 'detached' });
  assert.deepEqual(routeOf(server), OAK);
  assert.equal(await office.text('2 stops ticked').count(), 0);
});

test('a move to a past day is refused before it can be made', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tick('Alder Court');
  await office.tap('Move');

  await office.field('To day').fill(addDays(server.today, -1));

  await office
    .dialog()
    .getByRole('alert')
    .getByText(/past|passed/)
    .waitFor();
  assert.ok(await office.dialog().getByRole('button', { name: 'Move' }).isDisabled());
});

test('cancelling a whole day leaves finished work, and can be undone', async (t) => {
  const server = await startServer(t);
  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));
  const office = await openOffice(t, server);

  await office.tick('all');
  await office.tap('Cancel');
  await office
    .dialog()
    .getByText(/Left as is/)
    .waitFor();
  await office.confirm('Yes, cancel');
  assert.deepEqual(routeOf(server), ['Alder Court']);
  await office.sees(/^Cancelled 3 stops/);

  await office.tap('Undo');
  await office.button('Undo').waitFor({ state: 'detached' });
  await until(async () => (await office.names()).join() === [...OAK, 'Elm Crew Yard'].join());
});

test('a stop that is finished between the preview and the click is named afterwards', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server, 'admin', {
    beforeLoad: (page) => page.route('**/api/office/changes', () => {}),
  });
  await office.tick('all of Oak');
  await office.tap('Cancel');
  await office.sees(OAK.join(' · '));

  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));
  await office.confirm('Yes, cancel');

  await office.sees(/^Cancelled 2 stops.* Left as is: Alder Court, .*. It is completed.$/);
});

test('an Undo that comes too late says so, and changes nothing', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tick('Alder Court');
  await office.tap('Move');
  await office.choose('To crew', 'Elm');
  await office.confirm('Move');
  const later = { stopIds: [server.stop('Alder Court').id], date: addDays(server.today, 3) };
  await (await signedInAs(server, 'admin')).request('PUT', '/office/move', later);

  await office.tap('Undo');

  await office.sees(/^Test Admin has changed this since: Moved .* Undo that first.$/);
  assert.equal(server.stop('Alder Court').date, later.date);
});

test('work done after a cancellation is marked, and work on a cancelled stop stays in sight', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  const office = await openOffice(t, server);
  await office.tick('all of Oak');
  await office.tap('Cancel');
  await office.confirm('Yes, cancel');

  await lead.send('complete', server.stop('Alder Court'));
  await lead.send('note', server.stop('Birch Library'), { text: 'Half done' });

  await office.entry('Alder Court').getByText('Done after it was cancelled').waitFor();
  await office.entry('Birch Library').getByText('Half done').waitFor();
  await office.entry('Birch Library').getByText('Cancelled').waitFor();

  await office.tick('Birch Library');
  await office.tap('Move');
  await office.field('To day').fill(server.today);
  await office.confirm('Move');
  assert.deepEqual(routeOf(server), ['Alder Court', 'Birch Library']);
});

test("Repeat copies a crew's day every two weeks", async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);

  await office.tick('all of Oak');
  await office.tap('Repeat');
  await office.field('Every how many weeks').fill('2');
  await office.field('Until').fill(addDays(server.today, 30));
  await office.sees(/^This will repeat 3 stops every 2 weeks until/);
  await office.checkAccess();
  await office.confirm('Repeat');

  assert.deepEqual(
    visitsOf(server, 'Birch Library').map(({ date }) => date),
    [0, 14, 28].map((days) => addDays(server.today, days)),
  );
});

test('the week is pushed back in one action, and lists the customers to tell', async (t) => {
  const monday = moment().isoWeekday(8);
  const on = (days) => addDays(monday.format('YYYY-MM-DD'), days);
  const rows = [0, 1, 3].map((days) => ({ Customer: `Day ${days}`, Date: on(days) }));
  const server = await startServer(t, { rows });
  const office = await openOffice(t, server);
  const dates = () => rows.map(({ Customer }) => server.stop(Customer).date);

  await office.tap('Push the week');
  await office.field('Starting with').fill(on(0));
  await office.field("The last day's stops go to").fill(on(5));
  await office
    .dialog()
    .getByText(/Thu, .* → Sat, /)
    .waitFor();
  await office.checkAccess();
  await office.confirm('Push back');
  assert.deepEqual(dates(), [on(1), on(2), on(5)]);
  assert.match(
    await office.field('Their numbers and new days').inputValue(),
    /^Day 0, no number: Tue/,
  );
  await office.tap('Close');

  await office.tap('Undo');
  await office.button('Undo').waitFor({ state: 'detached' });
  assert.deepEqual(dates(), [on(0), on(1), on(3)]);
});

test('a new customer needs an address and a crew, and nothing typed is lost unasked', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tap('Add a stop');
  await office.field('Customer').fill('Fir Bakery');

  await office.tap('Add stop');
  await office.sees('Enter the street address.');
  await office.page.locator('.field-error', { hasText: 'Choose a crew.' }).waitFor();
  for (let n = 0; n < 3; n++) await office.page.keyboard.press('Escape');
  await office.confirm('Keep editing');
  await office.field('Address').fill('9 Made Up Rd');
  await office.choose('Crew', 'Oak');
  await office.sees(/^This will add Fir Bakery/);
  await server.setFault({ path: '/api/office/stops', status: 502 });
  await office.tap('Add stop');
  await office.dialog().getByRole('alert').waitFor();
  await server.setFault();
  await office.confirm('Add stop');

  assert.deepEqual(routeOf(server), [...OAK, 'Fir Bakery']);
});

test('an edit is for one visit, or for later ones too, and only of what was changed', async (t) => {
  const rows = [0, 7, 14].map((day) => ({ ...ROWS[0], day, Minutes: 30 + day }));
  const server = await startServer(t, { rows });
  const office = await openOffice(t, server);
  const all = (field) => visitsOf(server, 'Alder Court').map((stop) => stop[field]);

  await office.tap('Edit Alder Court');
  await office.field('Instructions').fill('Bag the clippings');
  await office.field('This visit only').check();
  await office.checkAccess();
  await office.confirm('Save');
  await office.tap('Edit Alder Court');
  await office.field('Access notes').fill('Gate code 1357');
  await office.field('This and later visits').check();
  await office.confirm('Save');

  assert.deepEqual(all('instructions'), [
    'Bag the clippings',
    'Cut at 3 inches',
    'Cut at 3 inches',
  ]);
  assert.deepEqual(all('accessNotes'), Array(3).fill('Gate code 1357'));
  assert.deepEqual(all('estMinutes'), [30, 37, 44]);
  await office.tap('Details of Alder Court');
  await office.entry('Alder Court').getByText('Gate code 1357').waitFor();
  await office.entry('Alder Court').getByText('Bag the clippings').waitFor();
});

test('an open form outlives its stop leaving the page', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tap('Edit Alder Court');
  await office.field('Access notes').fill('Dog out back');
  await office.field('This and later visits').check();

  const move = { stopIds: [server.stop('Alder Court').id], date: addDays(server.today, 1) };
  await (await signedInAs(server, 'admin')).request('PUT', '/office/move', move);
  await office.page.locator('li.stop', { hasText: 'Alder Court' }).waitFor({ state: 'detached' });
  await office.confirm('Save');

  assert.equal(server.stop('Alder Court').accessNotes, 'Dog out back');
});

test("Not done holds past days' stops, to move or to mark complete", async (t) => {
  const rows = [...OAK.map((Customer) => ({ Customer, day: -2 })), { Customer: 'Today Yard' }];
  const server = await startServer(t, { rows });
  const [[alder], [birch]] = OAK.map((name) => visitsOf(server, name));
  const lead = await signedInAs(server, 'lead');
  await lead.send('complete', alder);
  await lead.send('skip', birch, { reason: 'gateLocked' });
  const office = await openOffice(t, server);

  await office.go('Not done');
  await office.entry('Birch Library').getByText('Gate locked').waitFor();
  assert.deepEqual(await office.names(), ['Birch Library', 'Cedar Dental']);
  // The skip was made on another day than the stop's, so its time has a date.
  await office.entry('Birch Library').getByText(moment().format('MMM D,')).waitFor();
  await office.checkAccess();
  await office.tap('Complete Cedar Dental');
  await office.field('Done on').fill(addDays(server.today, -1));
  await office.confirm('Yes, mark complete');
  await office.tick('Birch Library');
  await office.tap('Move');
  await office.confirm('Move');

  await office.sees('Nothing is left over from earlier days.');
  assert.deepEqual(routeOf(server), ['Today Yard', 'Birch Library']);
  assert.equal(server.stop('Birch Library').status, 'scheduled');
  const [{ status, date }] = visitsOf(server, 'Cedar Dental');
  assert.deepEqual([status, date], ['completed', addDays(server.today, -1)]);
});
