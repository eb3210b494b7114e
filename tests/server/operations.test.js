import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { addDays, localTimestamp } from '../../src/utils/rules/dates.js';
import { signedInAs } from '../support/apiClient.js';
import { emailOf, startServer } from '../support/business.js';

const NOON = new Date(2027, 5, 1, 12).getTime();
const HOUR = 3_600_000;

async function start(t) {
  const server = await startServer(t, { now: () => NOON });
  return { server, lead: await signedInAs(server, 'lead'), stop: server.stop('Alder Court') };
}

test('a repeat gets the same answer and has no second effect; other work under its id is refused', async (t) => {
  const { server, lead, stop } = await start(t);
  const note = lead.operation('note', stop, { text: 'Once' });

  assert.deepEqual(await lead.sendBatch([note, note]), [null, null]);
  assert.deepEqual(await lead.sendBatch([note]), [null]);
  assert.match((await lead.sendBatch([{ ...note, text: 'Twice' }]))[0], /already recorded/);
  assert.deepEqual(
    server.stop('Alder Court').notes.map(({ text }) => text),
    ['Once'],
  );
});

test('bad records are refused one by one, with the reason', async (t) => {
  const { server, lead, stop } = await start(t);
  const future = server.stop('Dogwood School');
  const cases = [
    ['note', stop, { text: 'x'.repeat(501) }, 'Text: Keep it to 500 characters'],
    ['note', stop, { text: '🌱'.repeat(500) }, null],
    ['note', stop, { text: ' \n' }, 'Text: Write the note first'],
    ['skip', stop, { reason: 'Bored' }, 'Reason: Choose a reason'],
    ['skip', stop, { reason: 'Other' }, 'Detail: Say what the reason is'],
    ['complete', stop, { tappedAt: 'noon' }, 'Tapped at: Invalid ISO datetime'],
    ['complete', { id: 'no-such-stop-anywhere' }, {}, 'The server does not know this stop.'],
    ['complete', future, {}, 'This stop is on a later day, so it cannot be changed yet.'],
    [
      'skip',
      future,
      { reason: 'Weather' },
      'This stop is on a later day, so it cannot be changed yet.',
    ],
    ['complete', stop, {}, null],
  ];

  const refusals = await lead.sendBatch(
    cases.map(([type, on, fields]) => lead.operation(type, on, fields)),
  );

  assert.deepEqual(
    refusals,
    cases.map((one) => one[3]),
  );
  assert.equal(server.operationCount(), 2);
});

test('a stop days ahead is refused even if the phone claims that day has come', async (t) => {
  const { server, lead } = await start(t);
  server.load([{ Customer: 'Far Off', day: 3 }]);

  const tappedAt = `${addDays(server.today, 3)}T09:00:00Z`;

  assert.match(await lead.send('complete', server.stop('Far Off'), { tappedAt }), /later day/);
});

test("tap times are corrected by the phone's clock error, and never lie in the future", async (t) => {
  const { server, lead } = await start(t);
  const complete = (name, tappedAt, sentAt) =>
    lead.sendBatch(
      [lead.operation('complete', server.stop(name), { tappedAt: localTimestamp(tappedAt) })],
      localTimestamp(sentAt),
    );

  await complete('Alder Court', NOON + 2 * HOUR, NOON + 3 * HOUR);
  await complete('Birch Library', NOON - 5 * HOUR, NOON - 3 * HOUR);
  await complete('Cedar Dental', NOON + HOUR, NOON);

  assert.deepEqual(
    server.route().map(({ completedAt }) => (Date.parse(completedAt) - NOON) / HOUR),
    [-1, -2, 0],
  );
});

test('after 10 s, or for anyone else, only the administrator can reopen', async (t) => {
  const { server, lead, stop } = await start(t);
  const [member, admin] = [await signedInAs(server, 'member'), await signedInAs(server, 'admin')];
  const completion = member.operation('complete', stop);
  await member.sendBatch([completion]);
  const undo = { completionId: completion.id };

  assert.match(
    await member.send('undo', stop, { ...undo, tappedAt: localTimestamp(NOON + 10_001) }),
    /too late/,
  );
  assert.match(await lead.send('undo', stop, undo), /Only your own/);
  assert.equal(server.stop('Alder Court').status, 'completed');
  await admin.request('PUT', `/office/stops/${stop.id}/reopen`);

  const { status, completedAt, completedBy } = server.stop('Alder Court');
  assert.deepEqual([status, completedAt, completedBy], ['scheduled', null, null]);
});

test('a batch that is too long, too large or not JSON is refused whole', async (t) => {
  const { server, lead, stop } = await start(t);
  const refusal = async (body) => {
    const reply = await lead.request('POST', '/operations', body, {
      'content-type': 'application/json',
    });
    return `${reply.status} ${reply.body.error.message}`;
  };
  const operations = Array.from({ length: 501 }, () => lead.operation('complete', stop));

  assert.equal(
    await refusal({ operations }),
    '422 Operations: Send at most 500 operations at a time',
  );
  assert.equal(
    await refusal(JSON.stringify('x'.repeat(2.1 * 1024 * 1024))),
    '413 This is over the limit of 2 MB.',
  );
  assert.match(await refusal('{"operations":'), /^400 .*not valid JSON/);
  assert.equal(server.operationCount(), 0);
});

test('a stop takes 500 operations, and then refuses clearly', async (t) => {
  const { lead, stop } = await start(t);
  const notes = Array.from({ length: 500 }, () => lead.operation('note', stop, { text: 'Again' }));

  assert.deepEqual(new Set(await lead.sendBatch(notes)), new Set([null]));
  assert.equal(
    await lead.send('note', stop, { text: 'More' }),
    'A stop holds at most 500 photos, notes and changes.',
  );
  assert.deepEqual(await lead.sendBatch(notes.slice(-1)), [null]);
});

test('a full database is an error that records nothing, and the same batch lands later', async (t) => {
  const { server, lead, stop } = await start(t);
  const { db } = server.business;
  server.app.log.level = 'silent';
  const operations = Array.from({ length: 100 }, () =>
    lead.operation('note', stop, { text: 'x'.repeat(500) }),
  );
  db.all('PRAGMA max_page_count = 1');

  const { status, body } = await lead.request('POST', '/operations', { operations });

  assert.deepEqual([status, body.error.code, server.operationCount()], [507, 'diskFull', 0]);
  db.all('PRAGMA max_page_count = 100000');
  await lead.sendBatch(operations);
  assert.equal(server.operationCount(), 100);
});

test('a repeat is known by its meaning, however it is spelt', async (t) => {
  const { server, lead, stop } = await start(t);
  const skip = lead.operation('skip', stop, { reason: 'Gate locked' });
  const respelt = {
    follows: null,
    detail: '',
    context: { placement: 1 },
    ...skip,
    reason: 'gateLocked',
    tappedAt: new Date(skip.tappedAt).toISOString(),
  };

  assert.deepEqual(await lead.sendBatch([skip, respelt]), [null, null]);
  assert.deepEqual(
    [server.operationCount(), server.stop('Alder Court').skipReason],
    [1, 'Gate locked'],
  );
});

test('an unknown type is refused by code, and never taken for another', async (t) => {
  const { server, lead, stop } = await start(t);
  const operations = ['archive', 'constructor', undefined].map((type) =>
    lead.operation(type, stop),
  );

  const { results } = (await lead.request('POST', '/operations', { operations })).body;

  assert.deepEqual(
    results.map(({ code }) => code),
    Array(3).fill('unknownType'),
  );
  assert.equal(server.operationCount(), 0);
});

test('time in transit is not taken for clock error', async (t) => {
  const { server, lead, stop } = await start(t);
  const tappedAt = localTimestamp(NOON - 6_000);

  await lead.sendBatch([lead.operation('complete', stop, { tappedAt })], tappedAt);

  assert.equal(Date.parse(server.stop('Alder Court').completedAt), NOON - 6_000);
});

test("a former lead's note is judged by the role at the tap", async (t) => {
  const { server, lead, stop } = await start(t);
  await changeUser(server.business, emailOf('lead'), { role: 'member' });
  const note = (time) => lead.send('note', stop, { text: 'Latch', tappedAt: localTimestamp(time) });

  assert.deepEqual(
    [await note(NOON - 1), await note(NOON)],
    [null, 'Only a crew lead can add a note.'],
  );
});
