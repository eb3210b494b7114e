import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { signedInAs } from '../support/apiClient.js';
import { ROWS, sheetOf, startServer } from '../support/business.js';

const named = (...names) =>
  names.map((name) => ROWS.find(({ Customer }) => Customer.startsWith(name)) ?? { Customer: name });
const namesOf = (stops) => stops.map(({ customerName }) => customerName);
const allStops = ({ business }) => business.db.all('SELECT * FROM stops ORDER BY id');

test('a sheet replaces the crew-days that it names, and stops that remain keep their identity', async (t) => {
  const server = await startServer(t);
  const [alder, , cedar] = server.route();

  const result = server.load([
    ...named('Cedar', 'Fir Lane'),
    { ...ROWS[0], Crew: 'OAK', Customer: 'ALDER COURT', Services: 'Hedges' },
  ]);

  assert.deepEqual(result, { stops: 3, routes: 1, added: 1, changed: 2, removed: 1, newCrews: [] });
  const [first, , third] = server.route();
  assert.deepEqual([first.id, third.id, third.services], [cedar.id, alder.id, ['Hedges']]);
  assert.equal(server.business.db.all('SELECT * FROM stops WHERE NOT removed').length, 5);
});

test('a sheet never removes recorded work', async (t) => {
  const server = await startServer(t);
  const [lead, admin] = [await signedInAs(server, 'lead'), await signedInAs(server, 'admin')];
  const officeDay = async () =>
    (await admin.request('GET', `/office/day?date=${server.today}`)).body.crews[0];
  await lead.send('complete', server.stop('Birch Library'));
  await lead.send('note', server.stop('Cedar Dental'), { text: 'Hedge needs a ladder' });

  server.load(named('Fir Lane'));

  assert.deepEqual(namesOf((await officeDay()).stops), ['Birch Library', 'Fir Lane']);
  assert.deepEqual(namesOf((await officeDay()).removedStops), ['Cedar Dental']);
  server.load(named('Cedar'));
  assert.equal(server.route()[1].notes[0].text, 'Hedge needs a ladder');
});

test('of two visits to one place, each keeps its own work', async (t) => {
  const visits = ['07:00', '15:00'].map((time) => ({ Customer: 'Twice', 'Window start': time }));
  const server = await startServer(t, { rows: visits });
  await (await signedInAs(server, 'lead')).send('complete', server.route()[0]);

  server.load(visits.reverse());

  assert.deepEqual(
    server.route().map(({ windowStart, status }) => `${windowStart} ${status}`),
    ['15:00 scheduled', '07:00 completed'],
  );
});

test('loading any sheet twice changes nothing', async (t) => {
  const server = await startServer(t);
  await (await signedInAs(server, 'lead')).send('complete', server.stop('Birch Library'));
  const row = fc.record({
    Customer: fc.constantFrom('Birch Library', 'birch library', 'Fir Lane'),
    Address: fc.constantFrom('34 Example Ave', '1 Sample St'),
    Services: fc.constantFrom('Mow', 'Trim'),
    Minutes: fc.constantFrom(10, 20),
  });

  const property = fc.property(fc.array(row, { minLength: 1 }), (rows) => {
    server.load(rows);
    const before = allStops(server);
    const { added, changed, removed } = server.load(rows);
    assert.deepEqual([added, changed, removed, allStops(server)], [0, 0, 0, before]);
  });
  fc.assert(property, { seed: 1 });
});

test('a bad or oversized sheet names its fault and changes nothing', async (t) => {
  const server = await startServer(t);
  const admin = await signedInAs(server, 'admin');
  const upload = async (text) =>
    (await admin.request('PUT', '/office/sheet', text, { 'content-type': 'text/csv' })).body.error
      .message;
  const before = allStops(server);

  assert.match(
    await upload(sheetOf([{ Customer: 'Fine' }, { Customer: 'Bad', Minutes: 'soon' }])),
    /Row 3.*Minutes/,
  );
  assert.equal(await upload('x'.repeat(10 * 1024 * 1024 + 1)), 'This is over the limit of 10 MB.');
  assert.deepEqual(allStops(server), before);
});

test('a reorder made from an outdated list is refused', async (t) => {
  const server = await startServer(t);
  const [lead, admin] = [await signedInAs(server, 'lead'), await signedInAs(server, 'admin')];
  const [a, b] = server.route().map(({ id }) => id);

  for (const stopIds of [
    [b, a],
    [b, a, a],
    [b, a, server.stop('Elm Crew Yard').id],
  ]) {
    const reply = await admin.request('PUT', '/office/order', {
      crewId: lead.user.crewId,
      date: server.today,
      stopIds,
    });
    assert.equal(reply.status, 409);
  }
  assert.deepEqual(namesOf(server.route()), ['Alder Court', 'Birch Library', 'Cedar Dental']);
});
