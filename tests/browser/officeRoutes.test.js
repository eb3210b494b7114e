/** Shorten, the week, best slots and the map, as an owner uses them. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, SHOP } from '../routing/town.js';
import { startServer } from '../support/business.js';
import { startMapbox } from '../support/mapbox.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { inWords, startWithPlans } from './support/plans.js';

const planAt = (steps, plan) => ({ customerName: `Y${steps}`, ...at(steps), ...plan });
const EVERY_DAY = { workingDays: [1, 2, 3, 4, 5, 6, 7] };

async function start(t, plans, options) {
  const server = await startWithPlans(t, plans);
  await server.change('/settings', EVERY_DAY);
  const office = await openOffice(t, server, 'admin', options);
  async function oakOn(days) {
    const { crews } = await server.ask('GET', `/day?date=${server.day(days)}`);
    return crews.find(({ name }) => name === 'Oak').stops.map(({ customerName }) => customerName);
  }
  return { server, office, oakOn };
}

test('three clicks shorten the season, after a preview with both lines', async (t) => {
  const { server, office, oakOn } = await start(
    t,
    [3, 1, 4, 2].map((steps) => planAt(steps)),
  );
  await office.go('Week');
  await office.tap('Shorten routes');
  await office.sees(/^This will shorten Oak's \w+, every week .*: from 4\.8 mi to 2\.1 mi a week/);
  const lines = office.page.getByRole('group', { name: /now and after/ }).locator('polyline');
  await until(async () => (await lines.count()) === 2);
  await office.checkAccess();
  await office.confirm('Shorten');
  assert.match((await oakOn(21)).join(), /^(Y1,Y2,Y3,Y4|Y4,Y3,Y2,Y1)$/);

  await office.tap('Undo');
  await until(async () => (await oakOn(21)).join() === 'Y3,Y1,Y4,Y2');
  assert.match((await server.history())[0], /^Undid "Shortened/);
});

test('a push warns of the day that it overloads, and then lists whom to tell', async (t) => {
  const monday = 8 - (new Date().getDay() || 7);
  const { server, office } = await start(
    t,
    [
      planAt(1, { estMinutes: 400, phone: '555-0101', on: monday - 1 }),
      planAt(2, { estMinutes: 395, on: monday }),
    ],
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  const [from, to] = [monday - 1, monday].map((days) => inWords(server.day(days)));
  await office.page.goto(`${server.origin}/office?date=${server.day(monday - 1)}`);
  await office.tap('Push the week');
  await office.sees(`More than a full day: Oak will have 13 h 15 on ${to}.`);
  await office.sees('was 6 h 35');
  await office.checkAccess();
  await office.confirm('Push back');

  await office.tap('Copy the list');
  await office.sees('Copied.');
  const copied = await office.page.evaluate(() => navigator.clipboard.readText());
  assert.ok(copied.includes(`Y1, 555-0101: ${to} (was ${from})`), copied);
  await office.tap('Close');

  await office.go('Week');
  await office.link('Next week').click();
  await office.sees('1 overloaded day');
  await office.checkAccess();
  await office.page.getByRole('link', { name: /Overloaded 13 h 15/ }).click();
  await until(async () => (await office.names()).join() === 'Y2,Y1');
});

test('a new customer takes the slot that was offered', async (t) => {
  const { server, office, oakOn } = await start(
    t,
    [1, 2, 4, 5].map((steps) => planAt(steps, { on: 2 })),
  );
  await office.go('Customers');
  await office.tap('Add a customer');
  await office.field('Customer').fill('Y3');
  await office.field('Address').fill('3 Long Rd');
  await office.field('Minutes').fill('40');
  await office.field('Position').fill('30.03, -91');
  const name = `Oak, ${server.weekdayName(2)}, after Y2: 0.0 mi more, 2 h 40 in all`;
  await office.page.getByRole('radio', { name }).check();
  await office.confirm('Add customer');
  assert.deepEqual(await oakOn(30), ['Y1', 'Y2', 'Y3', 'Y4', 'Y5']);
});

test('the map is fetched only when asked for, and a position is set by hand', async (t) => {
  const { server, office } = await start(t, [planAt(1), planAt(2), { customerName: 'Unplaced' }]);
  await server.change('/settings', { shop: SHOP });
  const fetchedMap = () =>
    office.page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('DrawnMap')),
    );
  await office.button('Map of Oak').waitFor();
  assert.equal(await fetchedMap(), false);
  await office.tap('Map of Oak');
  await office.page.getByRole('img', { name: 'The shop' }).waitFor();
  assert.equal(await fetchedMap(), true);
  await office.checkAccess();

  await office.tap('Set position of Unplaced');
  await office.field('Position').fill('30.03; -91');
  await office.field('Position').blur();
  await office.sees(/^Enter a latitude and a longitude/);
  await office.field('Position').fill('30.03, -91');
  await office.confirm('Save position');
  await office.page.getByRole('img', { name: 'Stop 3, Unplaced, scheduled' }).waitFor();
  assert.equal((await server.customer('Unplaced')).lat, 30.03);

  await office.choose('Correct a position', '2. Y2');
  assert.equal(await office.field('Position').inputValue(), '30.02, -91');
});

test('with Mapbox, the shop is found from its address and corrected on the streets', async (t) => {
  const mapbox = await startMapbox(t);
  const server = await startServer(t, { env: mapbox.env });
  const office = await openOffice(t, server);
  await office.go('Settings');
  await office.field('Shop address').fill('1 Nowhere Rd, Anytown');
  await office.tap('Find from the address');
  await office.sees(/^Mapbox was not sure of this address/);
  await office.field('Shop address').fill('7 Depot Rd, Anytown');
  await office.tap('Find from the address');
  await office.link('© Mapbox').waitFor();
  const found = await office.field('Shop').inputValue();
  assert.match(found, /^30\.\d+, -97\.\d+$/);

  const map = office.page.getByRole('group', { name: 'Map of the position' });
  await map.click({ position: { x: 40, y: 40 } });
  await until(async () => (await office.field('Shop').inputValue()) !== found);
  const clicked = await office.field('Shop').inputValue();
  await office.tap('Save');
  await office.sees('Changed the shop in the settings.');
  await office.page.reload();
  assert.equal(await office.field('Shop').inputValue(), clicked);
});
