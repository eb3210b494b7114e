/** Customers and their plans, as an owner changes them through a season. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { addDays } from '../../src/utils/rules/dates.js';
import { signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { inWords, startWithPlans } from './support/plans.js';

const ALDER = { customerName: 'Alder Court', accessNotes: 'Gate code 2468' };
const BIRCH = { customerName: 'Birch Library', priceCents: 12000, every: 2, crew: 'Elm' };
const datesOf = (visits) => visits.map(({ date }) => date);

async function start(t, plans = [ALDER, BIRCH]) {
  const server = await startWithPlans(t, plans);
  const office = await openOffice(t, server);
  await office.go('Customers');
  const listed = () => office.page.getByRole('rowheader').getByRole('link').allTextContents();
  return {
    server,
    office,
    lists: (names) => until(async () => (await listed()).join() === names.join()),
    previews: (dates) => office.sees(`Visits: ${dates.map(inWords).join(' · ')}`),
  };
}

test('a view waits for the list of crews, however slow', async (t) => {
  const server = await startWithPlans(t, [BIRCH]);
  await server.setFault({ path: '/api/office/crews', delayMs: 2_000 });
  const office = await openOffice(t, server);

  await office.go('Customers');

  assert.match(await office.page.getByRole('row', { name: /Birch Library/ }).innerText(), /Elm/);
});

test('the table is searched and sorted, and Back returns to it as it was', async (t) => {
  const jose = { customerName: 'José Núñez', streetLine: '12 Peña Blvd', priceCents: 900 };
  const { server, office, lists } = await start(t, [jose, BIRCH, ALDER]);
  await lists(['Alder Court', 'Birch Library', 'Elm Crew Yard', 'José Núñez']);
  const row = office.page.getByRole('row', { name: /Birch Library/ });
  assert.deepEqual((await row.getByRole('cell').allInnerTexts()).slice(2), [
    server.weekdayName(0).slice(0, 3),
    'Elm',
    '$120.00',
    inWords(server.today),
  ]);
  await office.checkAccess();

  await office.tap('Price');
  await lists(['José Núñez', 'Alder Court', 'Birch Library', 'Elm Crew Yard']);
  await office.tap('Price');
  await office.field('Search').fill('oak');
  await lists(['Alder Court', 'José Núñez']);
  await office.field('Search').fill('nobody');
  await office.sees(/No customer matches/);
  await office.field('Search').fill('NUNEZ pena');
  await office.field('Search').press('Enter');
  await office.page.getByRole('heading', { level: 1, name: 'José Núñez' }).waitFor();

  await office.page.goBack();
  await lists(['José Núñez']);
});

test("the table follows another administrator's change, and not each tap of a crew", async (t) => {
  const { server, office, lists } = await start(t, [ALDER]);
  await lists(['Alder Court', 'Elm Crew Yard']);
  let reads = 0;
  office.page.on('request', (request) => request.url().endsWith('/office/customers') && reads++);

  const heard = office.page.waitForResponse('**/office/crews');
  await (await signedInAs(server, 'lead')).send('note', server.stop('Alder Court'), { text: 'Hi' });
  await heard;
  await server.change('/properties', { customerName: 'Ash Mews', streetLine: '5 Sample St' });

  await lists(['Alder Court', 'Ash Mews', 'Elm Crew Yard']);
  assert.equal(reads, 1);
});

test('a customer and a plan are added in one form, whose preview names the dates', async (t) => {
  const { server, office, previews } = await start(t);
  await office.tap('Add a customer');
  await office.field('Customer').fill('Fir Bakery');
  await office.field('Price').fill('forty');
  await office.tap('Add customer');
  for (const error of ['Enter an amount of money, such as 45 or 52.50.', 'Choose a crew.']) {
    await office.page.locator('.field-error', { hasText: error }).waitFor();
  }
  await office.checkAccess();

  await office.field('Address').fill('9 Made Up Rd');
  await office.choose('How often', 'Every 2 weeks');
  await office.field(server.weekdayName(1)).check();
  await office.choose('Crew', 'Oak');
  await office.field('Price').fill('$52.50');
  const dates = [1, 15, 29, 43].map(server.day);
  await previews(dates);
  await office.confirm('Add customer');

  const visits = await server.visits('Fir Bakery');
  assert.deepEqual(datesOf(visits), dates);
  assert.equal(visits[0].priceCents, 5250);
  await office.link('Fir Bakery').waitFor();
});

test('the best slot gives a new plan its crew, day and place in the route', async (t) => {
  const yard = (customerName, lng) => ({ customerName, lat: 30, lng, on: 1 });
  const { server, office } = await start(t, [yard('West Yard', -91.2), yard('East Yard', -91)]);
  await server.change('/settings', { workingDays: [1, 2, 3, 4, 5, 6, 7] });
  await office.tap('Add a customer');
  await office.field('Customer').fill('Middle Yard');
  await office.field('Address').fill('9 Made Up Rd');
  await office.field('Position').fill('30, -91.1');

  await office.page.getByRole('radio', { name: /^Oak, .*, after West Yard/ }).check();
  await office.confirm('Add customer');

  const { crews } = await server.ask('GET', `/day?date=${server.day(8)}`);
  assert.deepEqual(
    crews[0].stops.map(({ customerName }) => customerName),
    ['West Yard', 'Middle Yard', 'East Yard'],
  );
});

test('a customer can be added with no plan yet', async (t) => {
  const { server, office } = await start(t);
  await office.tap('Add a customer');
  await office.field('Customer').fill('Fir Bakery');
  await office.field('Address').fill('9 Made Up Rd');
  await office.choose('How often', 'No plan yet');
  await office.confirm('Add customer');

  assert.deepEqual((await server.customer('Fir Bakery')).plans, []);
});

test('ticked customers move to Fridays, each on its own weeks and at its own price', async (t) => {
  const { server, office } = await start(t);
  const monday = moment(server.today).isoWeekday(8).format('YYYY-MM-DD');
  const weeksOf = async (name) =>
    (await server.visits(name, 8)).map(({ date }) => moment(date).format('GGGG-WW'));
  const before = [await weeksOf('Alder Court'), await weeksOf('Birch Library')];
  const target = server.weekdayName(0) === 'Friday' ? 'Thursday' : 'Friday';

  await office.tick('all');
  await office.tap('Change');
  await office.field('From').fill(monday);
  await office.field(target).check();
  await office.sees(/^This will change the day of 2 plans/);
  await office.checkAccess();
  await office.confirm('Change');

  assert.deepEqual([await weeksOf('Alder Court'), await weeksOf('Birch Library')], before);
  const [, ...later] = await server.visits('Birch Library');
  assert.deepEqual(
    later.map(({ date, priceCents }) => [moment(date).format('dddd'), priceCents]),
    Array(3).fill([target, 12000]),
  );
});

test("choosing another weekday moves a plan's visits, and adds none unasked", async (t) => {
  const { server, office } = await start(t);
  await office.link('Alder Court').click();
  await office.tap('Change');

  await office.field(server.weekdayName(1)).check();
  await office.sees(new RegExp(`Comes every week on ${server.weekdayName(1)}\\.`));
  await office.field('On several days of the week').check();
  await office.field(server.weekdayName(3)).check();
  await office.confirm('Change');

  const [{ rhythm, later }] = (await server.customer('Alder Court')).plans;
  assert.equal((later[0]?.rhythm ?? rhythm).weekdays.length, 2);
});

test('a plan is paused, resumed, ended and started again', async (t) => {
  const { server, office, previews } = await start(t);
  const days = (...numbers) => numbers.map(server.day);
  await office.link('Alder Court').click();

  await office.tap('Pause');
  await office.field('From').fill(server.day(3));
  await office.field('To').fill(server.day(1));
  await office.sees('The pause ends before it starts.');
  await office.field('To').fill(server.day(20));
  await previews(days(21, 28, 35, 42));
  await office.confirm('Pause');
  assert.deepEqual(datesOf(await server.visits('Alder Court', 2)), days(0, 21));
  await office.checkAccess();

  await office.tap('Resume');
  await office.confirm('Resume');
  await office.tap('End');
  await office.field('Last day').fill(server.day(10));
  await office.confirm('End');
  assert.deepEqual(datesOf(await server.visits('Alder Court')), days(0, 7));

  await office.tap('Next season');
  await office.field('First day').fill(server.day(100));
  await previews(days(105, 112, 119, 126));
  await office.confirm('Start season');
  assert.deepEqual(datesOf(await server.visits('Alder Court')), days(0, 7, 105, 112));
});

test('every ticked price is raised in one action, which History can undo', async (t) => {
  const { server, office } = await start(t);
  const prices = async () =>
    (await server.customers()).flatMap(({ plans }) => plans.map((one) => one.priceCents)).sort();

  await office.tick('all');
  await office.tap('Raise prices');
  await office.field('Percent').fill('5');
  await office.choose('Round to', 'The dollar');
  await office.page.getByText('$45.00 becomes $47.00.').waitFor();
  await office.checkAccess();
  await office.confirm('Raise prices');
  await office.sees('$126.00');
  assert.deepEqual(await prices(), [12600, 4700]);

  await office.page.reload();
  await office.go('History');
  await office.page.getByRole('button', { name: /^Undo: Raised the price of 2 plans/ }).click();
  await office.confirm('Undo');
  await office.sees('Undone');
  await office.checkAccess();
  assert.deepEqual(await prices(), [12000, 4500]);
});

test("an extra visit offers the usual job, and an earlier one is the office's record", async (t) => {
  const { server, office } = await start(t);
  await office.link('Alder Court').click();
  await office.tap('Extra visit');
  assert.equal(await office.field('Services').inputValue(), 'Mow');
  assert.equal(await office.field('Price').inputValue(), '45.00');

  await office.field('On day').fill(server.day(-3));
  await office.confirm('Record as done');

  await office.sees('Entered in the office by Test Admin');
  const [visit] = (await server.record('Alder Court')).past;
  assert.deepEqual(
    [visit.date, visit.status, visit.priceCents],
    [server.day(-3), 'completed', 4500],
  );
});

test('a new name is either from now on or a correction, and never assumed', async (t) => {
  const { server, office } = await start(t);
  const { id, plans } = await server.customer('Alder Court');
  const past = { propertyId: id, crewId: plans[0].crewId, date: server.day(-7), done: true };
  await server.change('/stops', past);
  const namesOnVisits = async () => {
    const record = await server.ask('GET', `/properties/${id}`);
    return [record.past[0].customerName, record.coming[1].customerName];
  };
  async function rename(name, answer) {
    await office.tap('Edit');
    await office.field('Customer').fill(name);
    await office.tap('Save');
    await office.sees('Say whether this is a correction.');
    await office.page.getByRole('radio', { name: answer }).check();
    await office.confirm('Save');
  }
  await office.link('Alder Court').click();

  await rename('Alders Court', /A correction/);
  assert.deepEqual(await namesOnVisits(), ['Alders Court', 'Alders Court']);
  await rename('New Owner', /From now on/);
  assert.deepEqual(await namesOnVisits(), ['Alders Court', 'New Owner']);
});

test('one name and street in two towns are two customers, until they are joined', async (t) => {
  const twin = { ...ALDER, streetLine: '1 Main St' };
  const { server, office, lists } = await start(t, [
    { ...twin, locality: 'Anytown' },
    { ...twin, locality: 'Otherville', on: 1 },
  ]);
  await office.page
    .getByRole('row', { name: /Anytown/ })
    .getByRole('link')
    .click();
  await office.tap('Edit');
  await office.field('Access notes').fill('Gate code 1357');
  await office.confirm('Save');
  const notes = (await server.customers()).map(({ accessNotes }) => accessNotes);
  assert.deepEqual(notes.filter(Boolean).sort(), ['Gate code 1357', 'Gate code 2468']);

  await office.tap('Join');
  await office.field('The other customer').fill('alder');
  await office.page.getByRole('button', { name: /Otherville/ }).click();
  await office.sees(/"Gate code 1357" stays, and "Gate code 2468" goes/);
  await office.checkAccess();
  await office.confirm('Join');
  assert.equal((await server.customer('Alder Court')).plans.length, 2);

  await office.tap('Undo');
  await office.go('Customers');
  await lists(['Alder Court', 'Alder Court', 'Elm Crew Yard']);
  await until(async () => (await server.customers()).length === 3);
});

test("a customer's page has numbers to dial, and pinned notes to remove", async (t) => {
  const { server, office } = await start(t, [{ ...ALDER, phone: '614/555-0102, 614-555-0103' }]);
  const lead = await signedInAs(server, 'lead');
  await lead.send('note', server.stop('Alder Court'), { text: 'New sod', pinned: true });
  await office.link('Alder Court').click();

  assert.match(await office.link('614/555-0102').getAttribute('href'), /^tel:(\+1)?6145550102$/);
  await office.sees('Pinned note');
  await office.tap('Unpin');
  await office.confirm('Yes, unpin');

  assert.equal(await office.text('Pinned note').count(), 0);
  await office.sees('New sod');
});

test("a customer's page goes back through past visits, and cancels a far one", async (t) => {
  const rows = Array.from({ length: 14 }, (_, n) => ({ Customer: 'Old Yard', day: (n - 8) * 7 }));
  const server = await startServer(t, { rows });
  const office = await openOffice(t, server);
  const visits = (name) => office.page.getByRole('region', { name }).locator('ol > li');
  const shows = (name, count) => until(async () => (await visits(name).count()) === count);
  await office.link('Old Yard').click();

  await shows('Past visits', 5);
  await office.tap('Show earlier visits');
  await shows('Past visits', 8);
  await office.field('Up to').fill(addDays(server.today, -49));
  await shows('Past visits', 2);

  await office.tap('Show all 6');
  const last = visits('Today and coming').last();
  await last.getByRole('checkbox').check();
  await office.tap('Cancel');
  await office.confirm('Yes, cancel');
  await last.getByText('Cancelled').waitFor();
});
