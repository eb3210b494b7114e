import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { visitsCsv } from '../../server/reports/visitsCsv.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { startServer, yards } from '../support/business.js';
import { runCommand } from '../support/commandLine.js';

async function start(t, rows) {
  const server = await startServer(t, { rows });
  const [admin, lead] = await Promise.all(['admin', 'lead'].map((who) => signedInAs(server, who)));
  const get = (path, query) => admin.request('GET', `/office${path}?${new URLSearchParams(query)}`);
  const search = async (q) => (await get('/properties', { q })).body;
  const day = { from: server.today, to: server.today };
  const csv = async (query) => String((await get('/visits.csv', { ...day, ...query })).body);
  return { ...server, admin, lead, get, search, csv };
}

const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

test('a search forgives case, accents, punctuation, short forms and word order', async (t) => {
  const { search } = await start(t, [
    { Customer: 'José Núñez', Address: '12 Peña Blvd', City: 'Anytown' },
    { Customer: "Ann O'Neil-Roanoak", Address: '34 Example Ave' },
    { Customer: 'Zed Oakley', Address: '56 Demo Lane' },
  ]);
  const names = async (q) => (await search(q)).properties.map(({ customerName }) => customerName);
  for (const q of ['jose nunez', 'NÚÑEZ, JOSÉ', 'Jose\u0301', '12 pena', 'anytown', 'nun']) {
    assert.deepEqual(await names(q), ['José Núñez'], q);
  }
  for (const q of ['oneil', 'O’Neil', 'neil roanoak']) {
    assert.deepEqual(await names(q), ["Ann O'Neil-Roanoak"], q);
  }
  assert.deepEqual(await names('12 Pena Boulevard'), ['José Núñez']);
  assert.deepEqual(await names('56 demo ln'), ['Zed Oakley']);
  assert.deepEqual(await names('oak'), ['Zed Oakley', "Ann O'Neil-Roanoak"]);
  for (const q of ['', '%', '_', "' OR 1=1 --", 'jose example'])
    assert.deepEqual(await names(q), []);
});

test('a search finds a corrected name, and gives the latest gate notes and services', async (t) => {
  const { search, admin, stop, today } = await start(t, [
    { Customer: 'Jon Smiht', day: -7, Services: 'Mow', 'Access notes': 'Code 1111' },
    { Customer: 'Jon Smiht', day: 1, Services: 'Edge', 'Access notes': 'Code 2222' },
  ]);
  await admin.request('PUT', `/office/stops/${stop('Jon Smiht').id}`, {
    customerName: 'Jon Smith',
  });
  assert.deepEqual((await search('smiht')).properties, []);
  const [{ services, accessNotes, lastDate }] = (await search('smith')).properties;
  assert.deepEqual([services, accessNotes, lastDate], [['Edge'], 'Code 2222', addDays(today, -7)]);
});

test('a search says when there are more matches, and refuses an endless query', async (t) => {
  const { search, get } = await start(t, yards(21));
  const { properties, more } = await search('yard');
  assert.deepEqual([properties.length, more], [20, true]);
  assert.equal((await get('/properties', { q: 'x'.repeat(201) })).status, 422);
});

test('a property gives its coming visits, and its past ones a few at a time', async (t) => {
  const weeks = [-7, -6, -5, -4, -3, -2, -1, 0, 1, 2];
  const rows = weeks.map((week) => ({ Customer: 'Weekly', day: week * 7 }));
  const { search, get, today, admin } = await start(t, [...rows, { Customer: 'Other', day: -7 }]);
  const [{ id }] = (await search('weekly')).properties;
  const open = async (query) => (await get(`/properties/${id}`, query)).body;
  const weeksOf = (visits) =>
    visits.map(({ date }) => weeks.find((week) => addDays(today, week * 7) === date));

  const first = await open();
  assert.deepEqual(weeksOf(first.coming), [0, 1, 2]);
  assert.deepEqual([weeksOf(first.past), first.more], [[-1, -2, -3, -4, -5], true]);
  const all = await open({ days: 7 });
  assert.deepEqual([all.past.length, all.more], [7, false]);
  assert.deepEqual(weeksOf((await open({ until: addDays(today, -42) })).past), [-6, -7]);
  assert.deepEqual((await open({ until: '2001-01-01' })).past, []);

  await admin.request('PUT', '/office/cancel', { stopIds: [first.coming[1].id] });
  assert.deepEqual(
    (await open()).coming.map(({ cancelled }) => cancelled),
    [false, true, false],
  );
  assert.equal((await get('/properties/unknown')).status, 404);
});

test('a proof holds no gate code, note or price, and no removed or erased photo', async (t) => {
  const secrets = { 'Access notes': 'SECRET gate', Instructions: 'SECRET cut', Price: '45.67' };
  const { get, lead, admin, stop } = await start(t, [
    { Customer: 'Alder', Services: 'Mow; Edge', ...secrets },
  ]);
  for (const [n, phase] of ['before', 'after', 'after', 'after'].entries()) {
    await lead.upload(stop('Alder'), await jpeg(n), { phase });
  }
  const [before, removed, erased, after] = stop('Alder').photos;
  assert.equal(await lead.send('removePhoto', stop('Alder'), { photoId: removed.id }), null);
  assert.equal((await admin.request('DELETE', `/office/photos/${erased.id}`)).status, 200);
  await lead.send('note', stop('Alder'), { text: 'SECRET dog' });
  await lead.send('complete', stop('Alder'));

  const { body } = await get(`/stops/${stop('Alder').id}/proof`);
  assert.doesNotMatch(JSON.stringify(body), /SECRET|4567/);
  assert.deepEqual(
    body.photos.map(({ id }) => id),
    [before.id, after.id],
  );
  assert.deepEqual([body.services, body.completedAt], [['Mow', 'Edge'], stop('Alder').completedAt]);
});

test('only an administrator reads the records', async (t) => {
  const { lead, stop, today } = await start(t, yards(1));
  for (const path of [
    '/properties?q=yard',
    '/properties/any',
    `/stops/${stop('Yard 1').id}/proof`,
    ...['visits.csv', 'totals.csv', 'hours.csv', 'billing', 'hours', 'yard-times'].map(
      (name) => `/${name}?from=${today}&to=${today}`,
    ),
  ]) {
    assert.equal((await lead.request('GET', `/office${path}`)).status, 403, path);
  }
});

test("the export has a row a visit, with its work and the sheet's own columns", async (t) => {
  const { csv, lead, admin, stop, today } = await start(t, [
    { Customer: 'Peña', Services: 'Mow; Edge', Price: '45.00', Latitude: 30.5, Longitude: -97.5 },
    { Customer: 'Skipped', 'Customer ID': 'C-7' },
    { Customer: 'Untouched' },
    { Customer: 'Called off' },
    { Customer: 'Done anyway' },
    { Customer: 'Noted, called off' },
    { Customer: 'First by crew', Crew: 'Elm' },
    { Customer: 'Tomorrow', day: 1 },
  ]);
  for (const [n, phase] of ['before', 'after', 'after'].entries()) {
    await lead.upload(stop('Peña'), await jpeg(n), { phase });
  }
  for (const text of ['Dog, "big"', 'Césped mojado'])
    await lead.send('note', stop('Peña'), { text });
  await lead.send('complete', stop('Peña'));
  await lead.send('skip', stop('Skipped'), { reason: 'gateLocked', detail: 'new padlock' });
  await lead.send('note', stop('Noted, called off'), { text: 'Nobody home' });
  const stopIds = ['Called off', 'Done anyway', 'Noted, called off'].map((name) => stop(name).id);
  await admin.request('PUT', '/office/cancel', { stopIds });
  await lead.send('complete', stop('Done anyway'));

  const text = await csv({ timeZone: 'Asia/Tokyo' });
  assert.ok(text.startsWith('\uFEFFDate,Crew,Customer,Address,'));
  const rows = rowsOf(text);
  assert.deepEqual(
    rows.map((row) => [row.Customer, row.Status, row['Done after cancellation']].join('|')),
    [
      'First by crew|Scheduled|',
      'Peña|Completed|',
      'Skipped|Skipped|',
      'Untouched|Scheduled|',
      'Done anyway|Completed|Yes',
      'Noted, called off|Cancelled|',
    ],
  );
  const inTokyo = new Date(Date.parse(stop('Peña').completedAt) + 9 * 3_600_000).toISOString();
  assert.deepEqual(rows[1], {
    ...rows[1],
    Date: today,
    Crew: 'Oak',
    Services: 'Mow; Edge',
    Longitude: '-97.5',
    When: inTokyo.slice(0, 16).replace('T', ' '),
    'Time zone': 'Asia/Tokyo',
    By: 'Test Lead',
    'Crew notes': 'Dog, "big"\nCésped mojado',
    'Before photos': '1',
    'After photos': '2',
    Price: '45.00',
    'Customer ID': '',
  });
  assert.equal(rows[2]['Skip reason'], 'Gate locked: new padlock');
  assert.equal(rows[2]['Customer ID'], 'C-7');
  const phonesRead = await lead.request('GET', `/days?from=${today}`);
  assert.doesNotMatch(JSON.stringify(phonesRead.body), /45\.00|C-7/);
});

test('no cell becomes a formula, and a credit stays a number', async (t) => {
  const { csv, lead, stop } = await start(t, [
    { Customer: '=1+1', Instructions: '@SUM(A1)', '=Header': '-2+3', Credit: '-12.50', By: '＝1' },
  ]);
  await lead.send('note', stop('=1+1'), { text: '+cmd' });
  const [row] = rowsOf(await csv());
  assert.deepEqual(
    [row.Customer, row.Instructions, row["'=Header"], row['Crew notes'], row['By (sheet)']],
    ["'=1+1", "'@SUM(A1)", "'-2+3", "'+cmd", "'＝1"],
  );
  assert.deepEqual([row.Credit, row.By], ['-12.5', '']);
});

test('visits that move during an export are each in it once, and crews are served', async (t) => {
  const rows = [0, 1, 2].flatMap((day) =>
    Array.from({ length: 90 }, (_, n) => ({ Customer: `Yard ${day}-${n}`, day })),
  );
  const { business, today, admin, lead, stop } = await start(t, rows);
  const move = (name, day) =>
    admin.request('PUT', '/office/move', { stopIds: [stop(name).id], date: addDays(today, day) });
  const pieces = [];
  for await (const piece of visitsCsv(business, { from: today, to: addDays(today, 2) })) {
    if (pieces.push(piece) !== 2) continue;
    assert.equal((await move('Yard 0-0', 2)).status, 200);
    assert.equal((await move('Yard 2-89', 0)).status, 200);
    assert.equal(await lead.send('complete', stop('Yard 0-1')), null);
  }
  assert.ok(pieces.length > 2);
  assert.deepEqual(
    rowsOf(pieces.join('')).map(({ Customer }) => Customer),
    rows.map(({ Customer }) => Customer),
  );
});

test('the command prints what the page downloads, and both refuse a wrong range', async (t) => {
  const { get, csv, business, today, lead, stop } = await start(t, yards(3));
  await lead.send('complete', stop('Yard 1'));
  const run = (from, to) =>
    runCommand(['export', '--from', from, '--to', to, '--data', business.dir]);
  assert.equal(run(today, today).stdout, await csv());
  assert.equal(run('2020-01-01', '2021-01-01').stdout.trim().split('\n').length, 1);

  for (const [from, to, message] of [
    ['2027-01-05', '2027-01-04', /last day is before the first/],
    ['2026-01-04', '2027-01-05', /at most one year/],
    ['2027-02-30', '2027-03-01', /first day must be a real date/],
    ['2027-01-05', '1/6/2027', /last day must be a real date/],
  ]) {
    const { status, stdout, stderr } = run(from, to);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, message);
    assert.match((await get('/visits.csv', { from, to })).body.error.message, message);
  }
  const wrongZone = await get('/visits.csv', { from: today, to: today, timeZone: 'Mars/Base' });
  assert.match(wrongZone.body.error.message, /must name a time zone/);
});
