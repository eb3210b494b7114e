/** Single visits of plans: their own changes, their order, and bringing them back. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signedInAs } from '../support/apiClient.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { inWords, startWithPlans } from './support/plans.js';

const NAMES = ['Alder Court', 'Birch Library', 'Cedar Dental'];

async function start(t) {
  const plans = NAMES.map((customerName) => ({ customerName, accessNotes: 'Gate code 2468' }));
  const server = await startWithPlans(t, plans);
  return { server, office: await openOffice(t, server) };
}

test('an edit asks which visits it is for, and a visit shows its own changes', async (t) => {
  const { server, office } = await start(t);
  await office.tap('Edit Alder Court');
  await office.field('Price').fill('60');
  await office.tap('Save');
  await office.sees('Choose which visits this is for.');
  await office.field('This visit only').check();
  await office.checkAccess();
  await office.confirm('Save');
  await office.entry('Alder Court').getByText('This visit only: price').waitFor();

  await office.tap('Edit Alder Court');
  await office.field('Access notes').fill('Gate code 1357');
  await office.field('This and later visits').check();
  await office.confirm('Save');
  await office.tap('Add a stop');
  await office.field('Customer').fill('alder');
  await office.page.getByRole('button', { name: /^Alder Court 1 Sample/ }).click();
  await office.field('On day').fill(server.day(2));
  await office.choose('Crew', 'Elm');
  await office.confirm('Add stop');

  assert.deepEqual(
    (await server.visits('Alder Court', 3)).map((one) => [one.priceCents, one.accessNotes]),
    [6000, 4500, 4500].map((cents) => [cents, 'Gate code 1357']),
  );
});

test('repeating again adds only the new weeks, and can be undone', async (t) => {
  const server = await startWithPlans(t, []);
  const office = await openOffice(t, server);
  const visits = () => server.visits('Elm Crew Yard', 20);
  async function repeatFor(days) {
    await office.tick('Elm Crew Yard');
    await office.tap('Repeat');
    await office.field('Until').fill(server.day(days));
    await office.confirm('Repeat');
  }
  await repeatFor(21);
  const [, cancelled, moved, edited] = await visits();
  await server.change('/cancel', { stopIds: [cancelled.id] });
  await server.change('/move', { stopIds: [moved.id], date: server.day(15) });
  await server.change(`/stops/${edited.id}`, { services: 'Hedges' });
  await office.page.reload();

  await repeatFor(35);

  const dates = async () => (await visits()).map(({ date }) => date);
  assert.deepEqual(await dates(), [0, 15, 21, 28, 35].map(server.day));
  await office.tap('Undo');
  await office.sees(/^Undid/);
  assert.deepEqual(await dates(), [0, 15, 21].map(server.day));
});

test("a finished visit's price can be corrected, and nothing else of it", async (t) => {
  const { server, office } = await start(t);
  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));
  await office.link('Proof for Alder Court').waitFor();

  await office.tap('Edit Alder Court');
  await office.field('Price').fill('50');
  assert.equal(await office.field('Services').count(), 0);
  await office.confirm('Save');

  await office.entry('Alder Court').getByText('$50.00').waitFor();
  assert.equal((await server.visits('Alder Court'))[1].priceCents, 4500);
});

test('a new order is for this day only or for every week, and waits for that answer', async (t) => {
  const { server, office } = await start(t);
  const orderOn = async (days) =>
    (await server.ask('GET', `/day?date=${server.day(days)}`)).crews
      .find(({ name }) => name === 'Oak')
      .stops.map(({ customerName }) => customerName[0])
      .join('');

  await office.tap('Move Alder Court later');
  await office.checkAccess();
  assert.equal(await orderOn(0), 'ABC');
  await office.tap('This day only');
  await office.button('Undo').waitFor();
  assert.deepEqual([await orderOn(0), await orderOn(7)], ['BAC', 'ABC']);

  await office.button('Move Cedar Dental earlier').press('Enter');
  await office.go('Customers');
  await office.tap(`Every ${server.weekdayName(0)}`);
  await until(async () => (await orderOn(7)) === 'BCA');
  assert.equal(await orderOn(0), 'BCA');
});

test('a cancelled day shows after a reload, credits no lead, and is brought back', async (t) => {
  const { server, office } = await start(t);
  const lead = await signedInAs(server, 'lead');
  await lead.send('skip', server.stop('Birch Library'), { reason: 'weather' });
  await office.tick('all of Oak');
  await office.tap('Cancel');
  await office.confirm('Yes, cancel');
  await office.page.reload();

  await office.sees('3 cancelled');
  const status = office.entry('Birch Library').locator('.stop-status');
  assert.equal((await status.innerText()).trim(), 'Cancelled');
  await office.checkAccess();
  await office.link('Alder Court').click();
  await office.entry(inWords(server.today)).getByText('Cancelled').waitFor();
  await office.tap('Bring back Alder Court');
  await office.confirm('Bring back');
  await office.go('Day');
  await office.tick('the cancelled stops of Oak');
  await office.tap('Bring back');
  await office.confirm('Bring back');

  assert.deepEqual(
    server.route().map(({ customerName }) => customerName),
    NAMES,
  );
});
